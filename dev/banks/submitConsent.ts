/**
 * Acts as a browser on a local bank's consent page, for tests, seeds and benchmarks. Returns the
 * parameters of the bank's redirect, which is not followed.
 */
export async function submitConsent(
  authorizationUrl: string,
  username: string,
  decision: 'allow' | 'deny' = 'allow',
): Promise<string> {
  const cookies: string[] = [];

  async function getRedirectUrl(url: URL, body?: URLSearchParams): Promise<URL> {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: { cookie: cookies.join('; ') },
      redirect: 'manual',
      body,
    });
    const text = await response.text();
    const location = response.headers.get('location');
    if (!location) throw new Error(`Expected a redirect, got HTTP ${response.status}: ${text}`);
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.replace(/;.*/, '')));
    return new URL(location, url);
  }

  const consentUrl = await getRedirectUrl(new URL(authorizationUrl));
  const resumeUrl = await getRedirectUrl(consentUrl, new URLSearchParams({ username, decision }));
  const responseUrl = await getRedirectUrl(resumeUrl);
  return (responseUrl.hash || responseUrl.search).slice(1);
}
