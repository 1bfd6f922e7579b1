/**
 * Forwards the query and the fragment to `returnUrl`. It is done in the browser because Brazilian
 * banks answer in the fragment, which a server never receives. Nothing from the request is rendered.
 * The link is for browsers that open an app only after a tap.
 */
export function renderRedirectPage(returnUrl: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Kalends</title>
<style>
  body { display: grid; place-items: center; min-height: 90vh; font: 600 17px system-ui, sans-serif; }
  a { padding: 16px 28px; border-radius: 16px; color: Canvas; background: CanvasText; text-decoration: none; }
</style>
<a id="app-link">Kalends →</a>
<script>
  const target = ${JSON.stringify(returnUrl)} + location.search + location.hash;
  document.getElementById('app-link').href = target;
  location.replace(target);
</script>
</html>`;
}

export const REDIRECT_PAGE_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'content-security-policy':
    "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; frame-ancestors 'none'",
};
