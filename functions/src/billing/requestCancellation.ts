import { logError } from '../core/logError';
import { getUserCollection } from '../core/userDocuments';
import type { BillingServices } from './billingProvider';

/**
 * For user deletion, before the records go: asks the provider to stop billing a user for whom it
 * has sent an event. A provider's failure is logged and does not block the deletion. The calling
 * function needs the option `secrets: services.billing.secretNames`.
 */
export async function requestCancellation(
  services: BillingServices,
  userId: string,
): Promise<void> {
  const events = await getUserCollection(services.firestore, userId, 'billingEvents')
    .limit(1)
    .get();
  if (events.empty) return;
  try {
    await services.billing.loadProvider()?.cancelSubscription(userId, services.getNowMs());
  } catch (error) {
    logError('billingCancellation', error);
  }
}
