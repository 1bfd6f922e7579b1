import type { Query } from 'firebase-admin/firestore';

import { hasLapsed } from '../../../src/domain/plans/subscription';
import type { User } from '../../../src/domain/users/user';
import { applyConnectionLimit } from '../banks/connectionLimit';
import { logError } from '../core/logError';
import type { CoreServices } from '../core/serverServices';
import { getUserReference, readDocument, readDocuments } from '../core/userDocuments';
import { writeSubscription } from './writeSubscription';

const PAGE_SIZE = 100;

async function expirePlan(services: CoreServices, userId: string): Promise<void> {
  const userReference = getUserReference(services.firestore, userId);
  await services.firestore.runTransaction(async (transaction) => {
    // Read again, because a renewal or a deletion can commit after the query.
    const user = readDocument<User>(await transaction.get(userReference));
    if (!user || user.isDeleting || !hasLapsed(user, services.getNowMs())) return;
    writeSubscription(transaction, userReference, { plan: 'free' });
  });
  await applyConnectionLimit(services, userId);
}

/** Moves each of `users` whose plan has lapsed to Free; by default, all users are checked. */
export async function expireLapsedPlans(
  services: CoreServices,
  users: Query = services.firestore.collection('users'),
): Promise<void> {
  const nowMs = services.getNowMs();
  const dueQuery = users
    .where('planRenewsAtMs', '<=', nowMs)
    .orderBy('planRenewsAtMs')
    .limit(PAGE_SIZE);

  let page = await dueQuery.get();
  while (!page.empty) {
    const lapsedUsers = readDocuments<User>(page).filter((user) => hasLapsed(user, nowMs));
    await Promise.all(
      lapsedUsers.map(({ id }) =>
        expirePlan(services, id).catch((error) => logError('billingLapse', error)),
      ),
    );
    page = await dueQuery.startAfter(page.docs.at(-1)).get();
  }
}
