import { hasLapsed } from '../../../src/domain/plans/subscription';
import type { User } from '../../../src/domain/users/user';
import { applyConnectionLimit } from '../banks/connectionLimit';
import { getSha256Hex } from '../core/getSha256Hex';
import type { CoreServices } from '../core/serverServices';
import { getUserCollection, getUserReference, readDocument } from '../core/userDocuments';
import type { BillingEvent } from './billingEvent';
import { writeSubscription } from './writeSubscription';

type BillingEventOutcome = 'applied' | 'duplicate' | 'outdated' | 'unknown-user';

function commitEvent(
  { firestore, getNowMs }: CoreServices,
  eventId: string,
  { userId, occurredAtMs, subscription }: BillingEvent,
): Promise<BillingEventOutcome> {
  const userReference = getUserReference(firestore, userId);
  const events = getUserCollection(firestore, userId, 'billingEvents');
  // Hashed because the provider's id need not be a valid document id.
  const eventReference = events.doc(getSha256Hex(eventId));
  const laterEventsQuery = events.where('occurredAtMs', '>', occurredAtMs).limit(1);

  return firestore.runTransaction(async (transaction) => {
    const user = readDocument<User>(await transaction.get(userReference));
    if (!user || user.isDeleting) return 'unknown-user';
    if ((await transaction.get(eventReference)).exists) return 'duplicate';
    if (!(await transaction.get(laterEventsQuery)).empty) return 'outdated';

    const isLapsed = hasLapsed(subscription, getNowMs());
    writeSubscription(transaction, userReference, isLapsed ? { plan: 'free' } : subscription);
    transaction.create(eventReference, { occurredAtMs, ...subscription });
    return 'applied';
  });
}

/** Changes the plan and records `eventId` in one transaction, then applies the plan's limits. */
export async function applyBillingEvent(
  services: CoreServices,
  eventId: string,
  event: BillingEvent,
): Promise<BillingEventOutcome> {
  const outcome = await commitEvent(services, eventId, event);
  // Runs for a duplicate too, so that the provider's retry completes a delivery that failed here.
  await applyConnectionLimit(services, event.userId);
  return outcome;
}
