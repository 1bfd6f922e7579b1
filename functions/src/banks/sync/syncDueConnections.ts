import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { AppError } from '../../../../src/domain/errors/AppError';
import { logError } from '../../core/logError';
import { CREDENTIALS_COLLECTION } from '../bankDocuments';
import type { BankServices } from '../bankServices';
import { syncConnection } from './syncConnection';

/** The number of connections that sync in parallel. */
const PAGE_SIZE = 25;

/** No page starts later than this; what remains is still due at the next run. */
const TIME_BUDGET_MS = 240_000;

async function syncDocument(services: BankServices, { ref }: QueryDocumentSnapshot): Promise<void> {
  const userId = ref.parent.parent?.id ?? '';
  try {
    await syncConnection(services, userId, ref.id);
  } catch (error) {
    // An AppError is an expected outcome, which the connection's status already shows.
    if (!(error instanceof AppError)) logError('bankScheduledSync', error);
  }
}

/** Syncs the connections in `credentials` that are due, longest overdue first; by default, all users'. */
export async function syncDueConnections(
  services: BankServices,
  credentials: Query = services.firestore.collectionGroup(CREDENTIALS_COLLECTION),
): Promise<void> {
  if (!(await services.banks.loadConfiguration())) return;
  const startedAtMs = services.getNowMs();
  const dueQuery = credentials
    .where('nextSyncAtMs', '<=', startedAtMs)
    .orderBy('nextSyncAtMs')
    .select('nextSyncAtMs')
    .limit(PAGE_SIZE);

  let pageQuery = dueQuery;
  while (services.getNowMs() - startedAtMs < TIME_BUDGET_MS) {
    const { docs } = await pageQuery.get();
    await Promise.all(docs.map((document) => syncDocument(services, document)));
    if (docs.length < PAGE_SIZE) return;
    pageQuery = dueQuery.startAfter(docs.at(-1));
  }
}
