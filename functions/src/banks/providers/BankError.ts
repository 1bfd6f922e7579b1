export type BankErrorKind =
  /** The consent or refresh token is no longer valid; only the user can restore it. */
  | 'unauthorized'
  /** The user declined on the bank's page. */
  | 'denied'
  /** Network failure, timeout, 429, 5xx or an invalid body; a retry may succeed. */
  | 'unavailable'
  /** One account is closed, forbidden or unknown. */
  | 'account-unavailable'
  /** The monthly call limit of one endpoint is reached. */
  | 'call-limit'
  /** The bank refused the request itself; a retry would fail again. */
  | 'invalid-request';

/** The message is logged: it never holds a token, a URL or response data. */
export class BankError extends Error {
  constructor(
    readonly kind: BankErrorKind,
    message: string,
    /** The protocol's own error code, such as FDX 703. */
    readonly protocolCode?: string,
  ) {
    super(message);
    this.name = 'BankError';
  }
}

export function isBankError(error: unknown, ...kinds: BankErrorKind[]): error is BankError {
  return error instanceof BankError && kinds.includes(error.kind);
}
