import type { Query } from 'firebase-admin/firestore';

import { readDocuments } from '../../functions/src/core/userDocuments';
import type { User } from '../../src/domain/users/user';
import { adminFirestore } from '../seed/emulatorAdmin';
import { PERIOD_MS } from './localBillingConfiguration';
import { sendBillingEvent } from './sendBillingEvent';

/** Renews each due subscription of `users` that is not canceled, as a provider would. */
export async function renewSubscriptions(
  users: Query = adminFirestore.collection('users'),
): Promise<void> {
  const nowMs = Date.now();
  const renewsAt = new Date(nowMs + PERIOD_MS.month).toISOString();
  const dueUsers = readDocuments<User>(await users.where('planRenewsAtMs', '<=', nowMs).get());
  for (const { id, plan } of dueUsers.filter(({ isPlanCanceled }) => !isPlanCanceled)) {
    await sendBillingEvent({ type: 'subscription.updated', data: { userId: id, plan, renewsAt } });
  }
}
