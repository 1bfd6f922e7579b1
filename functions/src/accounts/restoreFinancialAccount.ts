import type { Firestore } from 'firebase-admin/firestore';

import type { Account } from '../../../src/domain/accounts/account';
import { AppError } from '../../../src/domain/errors/AppError';
import {
  getUserCollection,
  lockActiveUser,
  readDocument,
  withUpdatedAt,
} from '../core/userDocuments';
import { enforceAccountLimit } from './enforceAccountLimit';

export async function restoreFinancialAccount(
  firestore: Firestore,
  userId: string,
  accountId: string,
): Promise<void> {
  const reference = getUserCollection(firestore, userId, 'accounts').doc(accountId);
  await firestore.runTransaction(async (transaction) => {
    const user = await lockActiveUser(transaction, firestore, userId);
    const account = readDocument<Account>(await transaction.get(reference));
    if (!account) throw new AppError('common/not-found', { accountId });
    if (!account.isArchived) return;
    if (account.source !== 'live') await enforceAccountLimit(transaction, firestore, user);
    transaction.update(reference, withUpdatedAt({ isArchived: false }));
  });
}
