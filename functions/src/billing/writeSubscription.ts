import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

import type { Subscription } from '../../../src/domain/plans/subscription';
import { withUpdatedAt } from '../core/userDocuments';

/** An update, never a set, so that it cannot recreate a deleted user. */
export function writeSubscription(
  transaction: Transaction,
  userReference: DocumentReference,
  { plan, planRenewsAtMs, isPlanCanceled }: Subscription,
): void {
  transaction.update(
    userReference,
    withUpdatedAt({
      plan,
      planRenewsAtMs: planRenewsAtMs ?? FieldValue.delete(),
      isPlanCanceled: isPlanCanceled ?? FieldValue.delete(),
    }),
  );
}
