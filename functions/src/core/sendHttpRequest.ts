export interface HttpRequest {
  /** From operator configuration, never from a user's request. HTTPS, or HTTP on loopback. */
  url: string | URL;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | URLSearchParams | FormData;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
  /** Applies to the decompressed response body. */
  maxResponseBytes?: number;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  text: string;
}

export type HttpErrorReason =
  | 'invalid-url'
  | 'network'
  | 'timeout'
  | 'redirect'
  | 'response-too-large'
  | 'status'
  | 'invalid-json';

/** The message never contains the URL, a header or a body, any of which can hold a credential. */
export class HttpError extends Error {
  readonly reason: HttpErrorReason;
  readonly status: number | undefined;
  /** The delay that the response's `Retry-After` header asks for. */
  readonly retryAfterMs: number | undefined;

  constructor(reason: HttpErrorReason, message: string, status?: number, retryAfterMs?: number) {
    super(message);
    this.name = 'HttpError';
    this.reason = reason;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_MAX_RESPONSE_BYTES = 2 * 1024 * 1024;
const LOOPBACK_HOSTNAMES = new Set(['localhost', '127.0.0.1', '[::1]']);
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

/** Returns whether `url` is HTTPS, or HTTP on a loopback host. */
export function isSecureUrl(url: string | URL): boolean {
  if (!URL.canParse(String(url))) return false;
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAMES.has(hostname));
}

async function readText(response: Response, maxResponseBytes: number): Promise<string> {
  if (response.body === null) return '';
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > maxResponseBytes) {
      await reader.cancel();
      throw new HttpError('response-too-large', `Response exceeds ${maxResponseBytes} bytes`);
    }
    chunks.push(chunk.value);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/**
 * Sends the request of any adapter. Resolves for every status except a redirect, and otherwise
 * rejects with an `HttpError`.
 */
export async function sendHttpRequest(request: HttpRequest): Promise<HttpResponse> {
  const { url, method = 'GET', headers, body } = request;
  const { timeoutMs = DEFAULT_TIMEOUT_MS, maxResponseBytes = DEFAULT_MAX_RESPONSE_BYTES } = request;
  if (!isSecureUrl(url)) throw new HttpError('invalid-url', 'url must be HTTPS or loopback HTTP');

  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { method, headers, body, signal, redirect: 'manual' });
    const { status } = response;
    if (REDIRECT_STATUSES.has(status)) {
      await response.body?.cancel();
      throw new HttpError('redirect', `Redirect with status ${status} is not followed`, status);
    }
    return { status, headers: response.headers, text: await readText(response, maxResponseBytes) };
  } catch (error) {
    if (error instanceof HttpError) throw error;
    if (signal.aborted) throw new HttpError('timeout', `Request exceeded ${timeoutMs} ms`);
    throw new HttpError('network', 'Request failed before a complete response');
  }
}
