import { Webhook, WebhookVerificationError } from 'standardwebhooks';

import { getCountryCurrency } from '../../../src/domain/money/countries';
import { BILLING_RETURN_LINK } from '../../../src/domain/plans/billingCallables';
import type { PriceList } from '../../../src/domain/plans/priceList';
import type { User } from '../../../src/domain/users/user';
import { HttpError, sendHttpRequest } from '../core/sendHttpRequest';
import type { BillingConfiguration } from './billingConfiguration';
import type { BillingLinkRequest, BillingProvider } from './billingProvider';
import { signLink } from './signLink';

const LINK_LIFETIME_SECONDS = 30 * 60;
const CANCELLATION_TIMEOUT_MS = 10_000;

/** A provider that hosts its own pages and reports changes by Standard Webhooks. */
export function createBillingProvider(
  configuration: BillingConfiguration,
  returnUrl: string = BILLING_RETURN_LINK,
): BillingProvider {
  const { priceLists, termsUrl, privacyUrl } = configuration;
  const webhook = new Webhook(configuration.webhookSecret);

  function getPriceList({ homeCountry }: User): PriceList {
    const homeCurrency = getCountryCurrency(homeCountry);
    return priceLists.find(({ currency }) => currency === homeCurrency) ?? priceLists[0];
  }

  function createSignedUrl(
    baseUrl: string,
    parameters: Record<string, string>,
    nowMs: number,
  ): string {
    const url = new URL(baseUrl);
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
    url.searchParams.set('expiresAt', String(Math.floor(nowMs / 1000) + LINK_LIFETIME_SECONDS));
    return signLink(url, configuration.linkSecret);
  }

  function createLink(
    pageUrl: string,
    { user, plan, interval, nowMs }: BillingLinkRequest,
  ): string {
    const parameters = {
      userId: user.id,
      plan,
      interval,
      currency: getPriceList(user).currency,
      language: user.language,
      returnUrl,
    };
    return createSignedUrl(pageUrl, parameters, nowMs);
  }

  return {
    getOffer: (user) => ({ priceList: getPriceList(user), termsUrl, privacyUrl }),
    createCheckoutUrl: (request) => createLink(configuration.checkoutUrl, request),
    createManageUrl: (request) => createLink(configuration.manageUrl, request),
    async cancelSubscription(userId, nowMs) {
      const { status } = await sendHttpRequest({
        url: createSignedUrl(configuration.cancelUrl, { userId, reason: 'user-deleted' }, nowMs),
        method: 'POST',
        timeoutMs: CANCELLATION_TIMEOUT_MS,
      });
      if (status >= 300) throw new HttpError('status', `cancelUrl answered HTTP ${status}`, status);
    },
    verifyWebhook({ rawBody, headers }) {
      // Node joins a repeated header into one string; only set-cookie is ever an array.
      const textHeaders = headers as Record<string, string>;
      try {
        webhook.verify(rawBody, textHeaders, { jsonParse: false });
        return textHeaders['webhook-id'];
      } catch (error) {
        if (error instanceof WebhookVerificationError) return undefined;
        throw error;
      }
    },
  };
}
