import { COLLECTION_SCHEMAS, type CollectionName } from '../domain/sync/collections';
import type { DocumentKey } from '../domain/sync/writes';
import type { RemoteDocument } from '../services/firebase/remoteDatabase';
import type { SyncContext } from './syncContext';

/**
 * Validates documents from the server, puts them in the offline copy and publishes the changes.
 * Unknown fields are kept, because a newer release on another device may have written them.
 */
export function storeRemoteDocuments(
  { copy, services, publishChanges }: SyncContext,
  collection: CollectionName,
  remoteDocuments: readonly RemoteDocument[],
): void {
  const changedKeys: DocumentKey[] = [];
  for (const { id, document } of remoteDocuments) {
    if (document && !COLLECTION_SCHEMAS[collection].safeParse(document).success) {
      services.logger.logError(new Error(`Document ${collection}/${id} does not match its schema`));
    } else if (copy.setDocument({ collection, id }, document ?? undefined)) {
      changedKeys.push({ collection, id });
    }
  }
  if (changedKeys.length > 0) publishChanges(changedKeys);
}
