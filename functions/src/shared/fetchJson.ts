import { HttpError, type HttpRequest, sendHttpRequest } from './sendHttpRequest';

/**
 * Returns the parsed JSON body of a 2xx response, for the caller to validate.
 * Rejects with an `HttpError`, which carries the `status` of any other response.
 */
export async function fetchJson(request: HttpRequest): Promise<unknown> {
  const { status, text } = await sendHttpRequest(request);
  if (status < 200 || status > 299) {
    throw new HttpError('status', `Response has status ${status}`, status);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new HttpError('invalid-json', 'Response body is not valid JSON', status);
  }
}
