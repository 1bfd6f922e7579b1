import type { BillingConfiguration } from '../../functions/src/billing/billingConfiguration';
import { MS_PER_DAY } from '../../src/domain/dates/day';
import { LOOPBACK_HOST, PORTS } from '../stack/addresses';
import { getPublicHost } from '../stack/publicAddresses';

const baseUrl = `http://${getPublicHost()}:${PORTS.checkout}`;

export const PERIOD_MS = { month: 30 * MS_PER_DAY, year: 365 * MS_PER_DAY };

/** Shared by the dev functions and the local checkout. The prices are examples. */
export const LOCAL_BILLING_CONFIGURATION: BillingConfiguration = {
  webhookSecret: `whsec_${Buffer.from('local-checkout-webhook-secret').toString('base64')}`,
  linkSecret: 'local-checkout-link-secret-for-development',
  checkoutUrl: `${baseUrl}/checkout`,
  manageUrl: `${baseUrl}/manage`,
  cancelUrl: `http://${LOOPBACK_HOST}:${PORTS.checkout}/cancel`,
  termsUrl: `${baseUrl}/terms`,
  privacyUrl: `${baseUrl}/privacy`,
  priceLists: [
    {
      currency: 'USD',
      month: { pro: 499, elite: 999, business: 1_999 },
      year: { pro: 4_790, elite: 9_590, business: 19_190 },
    },
    {
      currency: 'BRL',
      month: { pro: 1_990, elite: 3_990, business: 7_990 },
      year: { pro: 19_090, elite: 38_290, business: 76_690 },
    },
    { currency: 'EUR', month: { pro: 499, elite: 999, business: 1_999 } },
  ],
};
