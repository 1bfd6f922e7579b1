import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Account } from '../../../src/domain/accounts/account';
import { canAddAccount } from '../../../src/domain/accounts/accountLimit';
import { AppError } from '../../../src/domain/errors/AppError';
import type { User } from '../../../src/domain/users/user';
import { getUserCollection, readDocuments } from '../core/userDocuments';

/**
 * Throws `common/plan-limit` unless the plan allows one more account. It must be the last read of
 * `transaction`. Every caller reads and writes one lock document, so a user's parallel requests
 * commit one at a time; a query inside the transaction would lock far more and abort under load.
 */
export async function enforceAccountLimit(
  transaction: Transaction,
  firestore: Firestore,
  user: User,
): Promise<void> {
  const lockReference = getUserCollection(firestore, user.id, 'serverState').doc('accountLimit');
  await transaction.get(lockReference);
  const query = getUserCollection(firestore, user.id, 'accounts').where('isArchived', '==', false);
  const accounts = readDocuments<Account>(await query.get());
  if (!canAddAccount(accounts, user.plan))
    throw new AppError('common/plan-limit', { limit: 'accounts' });
  transaction.set(lockReference, { accountCount: accounts.length + 1 });
}
