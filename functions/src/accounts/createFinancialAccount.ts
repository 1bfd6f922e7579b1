import type { Firestore } from 'firebase-admin/firestore';

import type { NewAccount } from '../../../src/domain/accounts/accountCallables';
import { AppError } from '../../../src/domain/errors/AppError';
import { isCountryCode } from '../../../src/domain/money/countries';
import { isCurrencyCode } from '../../../src/domain/money/currencies';
import { PLAN_LIMITS } from '../../../src/domain/plans/planLimits';
import { getUserCollection, lockActiveUser, withUpdatedAt } from '../core/userDocuments';
import { enforceAccountLimit } from './enforceAccountLimit';

/** Does nothing when `account.id` is in use or was deleted, so a repeated request is harmless. */
export async function createFinancialAccount(
  firestore: Firestore,
  userId: string,
  account: NewAccount,
): Promise<void> {
  if (!isCurrencyCode(account.currency))
    throw new AppError('common/invalid-input', { field: 'currency' });
  if (!isCountryCode(account.country))
    throw new AppError('common/invalid-input', { field: 'country' });

  const reference = getUserCollection(firestore, userId, 'accounts').doc(account.id);
  await firestore.runTransaction(async (transaction) => {
    const user = await lockActiveUser(transaction, firestore, userId);
    if ((await transaction.get(reference)).exists) return;
    if (account.isBusiness && !PLAN_LIMITS[user.plan].business) {
      throw new AppError('common/plan-limit', { limit: 'business' });
    }
    await enforceAccountLimit(transaction, firestore, user);
    transaction.create(reference, withUpdatedAt({ ...account, isArchived: false }));
  });
}
