import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Account } from '../../../src/domain/accounts/account';
import { canAddAccount } from '../../../src/domain/accounts/accountLimit';
import { AppError } from '../../../src/domain/errors/AppError';
import type { User } from '../../../src/domain/users/user';
import { getUserCollection, readDocuments } from '../shared/userDocuments';

/**
 * Throws `common/plan-limit` unless the plan allows one more account. The count is read inside
 * `transaction`, so parallel requests cannot exceed the limit.
 */
export async function enforceAccountLimit(
  transaction: Transaction,
  firestore: Firestore,
  user: User,
): Promise<void> {
  const query = getUserCollection(firestore, user.id, 'accounts').where('isArchived', '==', false);
  const accounts = readDocuments<Account>(await transaction.get(query));
  if (!canAddAccount(accounts, user.plan))
    throw new AppError('common/plan-limit', { limit: 'accounts' });
}
