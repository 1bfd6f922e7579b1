import type { Browser } from '../../../src/services/device/browser';

const POLL_INTERVAL_MS = 200;

/**
 * A browser cannot follow a `kalends://` link, so the dev functions redirect to
 * public/auth-return.html instead, which posts its query and fragment to the opener.
 */
export const popupBrowser: Browser = {
  openAuthSession(url, returnUrl) {
    const popup = window.open(url, '_blank', 'popup,width=420,height=760');
    if (!popup) return Promise.reject(new Error('The browser blocked the authorization popup.'));

    return new Promise((resolve) => {
      const pollTimer = setInterval(() => popup.closed && endSession(null), POLL_INTERVAL_MS);
      window.addEventListener('message', handleMessage);

      function handleMessage(event: MessageEvent<string>): void {
        if (event.source === popup) endSession(returnUrl + event.data);
      }

      function endSession(redirectUrl: string | null): void {
        clearInterval(pollTimer);
        window.removeEventListener('message', handleMessage);
        popup?.close();
        resolve(redirectUrl);
      }
    });
  },
  /** `/?launchUrl=LINK` simulates a start by that link. */
  getLaunchUrl: async () => new URLSearchParams(location.search).get('launchUrl'),
  async openUrl(url) {
    window.open(url);
  },
};
