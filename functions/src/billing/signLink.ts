import { createHmac } from 'node:crypto';

/** Appends `signature`: the base64url HMAC-SHA256 of the whole query string that precedes it. */
export function signLink(url: URL, linkSecret: string): string {
  const signedUrl = new URL(url);
  const signature = createHmac('sha256', linkSecret)
    .update(url.searchParams.toString())
    .digest('base64url');
  signedUrl.searchParams.append('signature', signature);
  return signedUrl.href;
}
