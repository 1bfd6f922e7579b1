import { HttpError, type HttpRequest, sendHttpRequest } from './sendHttpRequest';

/** `Retry-After` is a number of seconds or an HTTP date. */
function getRetryAfterMs(headers: Headers): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const delayMs = /^\d+(\.\d+)?$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.now();
  return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs);
}

/**
 * Returns the parsed JSON body of a 2xx response, for the caller to validate.
 * Rejects with an `HttpError`, which carries the `status` of any other response.
 */
export async function fetchJson(request: HttpRequest): Promise<unknown> {
  const { status, headers, text } = await sendHttpRequest(request);
  if (status < 200 || status > 299) {
    throw new HttpError(
      'status',
      `Response has status ${status}`,
      status,
      getRetryAfterMs(headers),
    );
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new HttpError('invalid-json', 'Response body is not valid JSON', status);
  }
}
