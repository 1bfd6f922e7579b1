import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

export interface Browser {
  /**
   * Opens `url` and resolves with the full URL of its redirect to `returnUrl`, a `kalends://` link.
   * Resolves with null when the user closes the browser first.
   */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
  openUrl(url: string): Promise<void>;
}

export const phoneBrowser: Browser = {
  async openAuthSession(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
  async openUrl(url) {
    await openBrowserAsync(url);
  },
};
