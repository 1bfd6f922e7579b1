import { FieldValue } from 'firebase-admin/firestore';

import type { BankConnection } from '../../../src/domain/banks/bankConnection';
import {
  canAddConnection,
  listOpenConnections,
  listSurplusConnections,
} from '../../../src/domain/banks/connectionRules';
import { AppError } from '../../../src/domain/errors/AppError';
import type { PlanId } from '../../../src/domain/plans/planLimits';
import type { User } from '../../../src/domain/users/user';
import type { CoreServices } from '../core/serverServices';
import {
  getUserReference,
  readDocument,
  readDocuments,
  withUpdatedAt,
} from '../core/userDocuments';
import { getBankCollections } from './bankDocuments';

/** Checks that `plan` covers `existingConnection`, or one more connection when there is none. */
export function assertWithinConnectionLimit(
  connections: BankConnection[],
  plan: PlanId,
  existingConnection?: BankConnection,
): void {
  const isCovered = existingConnection
    ? !listSurplusConnections(connections, plan).some(({ id }) => id === existingConnection.id)
    : canAddConnection(connections, plan);
  if (!isCovered) throw new AppError('common/plan-limit', { limit: 'connections' });
}

/**
 * Pauses the newest connections beyond the user's current plan and resumes those within it.
 * Call it after any plan change. It is idempotent, deletes nothing and contacts no bank.
 */
export function applyConnectionLimit(services: CoreServices, userId: string): Promise<void> {
  const { firestore } = services;
  const collections = getBankCollections(firestore, userId);

  return firestore.runTransaction(async (transaction) => {
    const user = readDocument<User>(await transaction.get(getUserReference(firestore, userId)));
    if (!user || user.isDeleting) return;
    const connections = readDocuments<BankConnection>(
      await transaction.get(collections.connections),
    );
    const surplusConnections = listSurplusConnections(connections, user.plan);

    for (const connection of listOpenConnections(connections)) {
      const isPaused = surplusConnections.includes(connection);
      if (isPaused === connection.isPaused) continue;
      const canSync = !isPaused && connection.status !== 'needs_reauth';
      transaction.update(collections.connections.doc(connection.id), withUpdatedAt({ isPaused }));
      transaction.update(collections.credentials.doc(connection.id), {
        nextSyncAtMs: canSync ? services.getNowMs() : FieldValue.delete(),
      });
    }
  });
}
