import type { BankAccount } from '../../../../src/domain/banks/bankConnection';
import type { Day, Month } from '../../../../src/domain/dates/day';

/** How far back the first sync of an account reads. */
export const HISTORY_DAYS = 364;

/** How far before the last sync a later one starts, because banks post rows with earlier dates. */
export const OVERLAP_DAYS = 14;

/** Open Finance Brasil only: the consent that the tokens belong to. */
export interface BankConsent {
  id: string;
  permissions: string[];
}

/** Kept on the server between the two steps of an authorization. */
export interface PendingAuthorization {
  state: string;
  nonce: string;
  codeVerifier: string;
  consent?: BankConsent;
}

export interface BankCredentials {
  accessToken: string;
  refreshToken: string;
  consent?: BankConsent;
}

export type ProviderAccount = Omit<BankAccount, 'balanceMinor' | 'accountId'>;

/** A posted transaction. Money out is negative, on cards too. */
export interface ProviderTransaction {
  id: string;
  date: Day;
  amountMinor: number;
  description: string;
  cardLast4?: string;
  merchantCategoryCode?: number;
  isCardPayment?: boolean;
  /** An instalment after the first: `date` is derived from its billing month. */
  isLaterInstalment?: boolean;
}

/** An account's sync position. The caller stores it only after the transactions it covers. */
export interface SyncCursor {
  syncedThrough?: Day;
  /** Open Finance Brasil: the last day on which the full history was read. */
  historyReadOn?: Day;
  /** Open Finance Brasil: the month in which the history endpoint reached its call limit. */
  historySuspendedIn?: Month;
}

export interface TransactionBatch {
  transactions: ProviderTransaction[];
  /** Rows that violate the protocol, for example by having no direction. */
  rejectedCount: number;
  cursor: SyncCursor;
}

export interface BankSession {
  listAccounts(): Promise<ProviderAccount[]>;
  /** Signed minor units, negative for debt; `undefined` when the bank states no balance. */
  getBalance(account: ProviderAccount): Promise<number | undefined>;
  listTransactions(
    account: ProviderAccount,
    cursor: SyncCursor,
    today: Day,
  ): Promise<TransactionBatch>;
}

export type SaveCredentials = (credentials: BankCredentials) => Promise<void>;

/** One institution's protocol. Every method rejects with a `BankError`. */
export interface BankProvider {
  startAuthorization(cpf?: string): Promise<{ url: string; pending: PendingAuthorization }>;
  /** `response` holds the parameters that the bank sent to the redirect URI. */
  completeAuthorization(
    pending: PendingAuthorization,
    response: URLSearchParams,
  ): Promise<BankCredentials>;
  /** `saveCredentials` is awaited after each token refresh, before any further request. */
  openSession(credentials: BankCredentials, saveCredentials: SaveCredentials): Promise<BankSession>;
  revokeAccess(credentials: BankCredentials): Promise<void>;
}
