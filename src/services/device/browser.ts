import { dismissAuthSession, openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

export interface Browser {
  /**
   * Opens `url` and resolves with the full URL of its redirect to `returnUrl`, a `kalends://` link.
   * Resolves with null when the user closes the browser first.
   */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
  openUrl(url: string): Promise<void>;
  /** The link that started the app, if one did. */
  getLaunchUrl(): Promise<string | null>;
}

export const phoneBrowser: Browser = {
  async openAuthSession(url, returnUrl) {
    // When the page hands over to another app, such as a bank's, the redirect arrives as an ordinary
    // link. expo-web-browser waits for that on Android only.
    let receivedUrl: string | null = null;
    const subscription = Linking.addEventListener('url', (event) => {
      if (!event.url.startsWith(returnUrl)) return;
      receivedUrl = event.url;
      if (Platform.OS === 'ios') dismissAuthSession();
    });
    try {
      const result = await openAuthSessionAsync(url, returnUrl);
      return result.type === 'success' ? result.url : receivedUrl;
    } finally {
      subscription.remove();
    }
  },
  getLaunchUrl: () => Linking.getInitialURL(),
  async openUrl(url) {
    await openBrowserAsync(url);
  },
};
