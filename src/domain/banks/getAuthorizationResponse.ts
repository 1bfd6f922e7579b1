/** Returns the bank's parameters in a return link: its fragment in Brazil, its query in the US. */
export function getAuthorizationResponse(returnUrl: string): string {
  const [, query = '', fragment = ''] = /^[^?#]*\??([^#]*)#?(.*)$/.exec(returnUrl) ?? [];
  return /(^|&)state=/.test(fragment) ? fragment : query;
}
