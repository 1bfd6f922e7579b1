import { APP_URL, LOOPBACK_HOST } from './addresses';

/** The host at which the device reaches this machine. `npm run dev:phone` sets KALENDS_LAN_HOST. */
export function getPublicHost(): string {
  return process.env.KALENDS_LAN_HOST ?? LOOPBACK_HOST;
}

/** Where a web page redirects to end an auth session: `appLink`, or its browser preview stand-in. */
export function getAuthReturnUrl(appLink: string): string {
  return process.env.KALENDS_LAN_HOST ? appLink : `${APP_URL}/auth-return.html`;
}
