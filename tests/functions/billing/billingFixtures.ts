import { LOCAL_BILLING_CONFIGURATION } from '../../../dev/billing/localBillingConfiguration';
import { createWebhookHeaders } from '../../../dev/billing/sendBillingEvent';
import { createBillingGateway } from '../../../functions/src/billing/createBillingGateway';
import { handleBillingWebhook } from '../../../functions/src/billing/handleBillingWebhook';
import { getUserReference } from '../../../functions/src/core/userDocuments';
import { createBankConnection } from '../../../src/domain/banks/testing/bankFixtures';
import { createTestServices, listUserDocuments } from '../support/testUsers';

export const CONFIGURATION = {
  ...LOCAL_BILLING_CONFIGURATION,
  checkoutUrl: 'https://pay.example.com/checkout?store=kalends',
  manageUrl: 'https://pay.example.com/manage',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};

export function createBillingServices(configuration: object = CONFIGURATION) {
  const billing = createBillingGateway({ BILLING_CONFIGURATION: JSON.stringify(configuration) });
  return { ...createTestServices(), billing };
}

/** By default, an upgrade to Pro one hour before the test clock. */
export function buildEvent(
  userId: string,
  { type = 'subscription.updated', timestamp = '2027-01-11T14:00:00Z', ...data } = {},
) {
  return JSON.stringify({
    type,
    timestamp,
    data: { userId, plan: 'pro', renewsAt: '2027-02-11T14:00:00Z', ...data },
  });
}

export function postEvent(
  body: string,
  headers = createWebhookHeaders(body),
  services = createBillingServices(),
) {
  return handleBillingWebhook(services, { method: 'POST', rawBody: Buffer.from(body), headers });
}

export function getTestUserReference(userId: string) {
  return getUserReference(createTestServices().firestore, userId);
}

export async function readSubscription(userId: string) {
  const { plan, planRenewsAtMs, isPlanCanceled } =
    (await getTestUserReference(userId).get()).data() ?? {};
  return { plan, planRenewsAtMs, isPlanCanceled };
}

export function buildConnectionDocuments(count: number) {
  const ids = Array.from({ length: count }, (_, index) => `connection-${index}`);
  return {
    bankConnections: ids.map((id, createdAtMs) => createBankConnection({ id, createdAtMs })),
    bankCredentials: ids.map((id) => ({ id })),
  };
}

export async function listPausedFlags(userId: string) {
  return (await listUserDocuments(userId, 'bankConnections')).map(({ isPaused }) => isPaused);
}
