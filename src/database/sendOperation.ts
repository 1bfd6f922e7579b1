import { AppError, hasErrorCode } from '../domain/errors/AppError';
import type { Write } from '../domain/sync/writes';
import type { DeviceState, RemoteDocument } from '../services/firebase/remoteDatabase';
import type { Operation } from './operation';
import { storeRemoteDocuments } from './storeRemoteDocuments';
import type { SyncContext } from './syncContext';

function isBatchRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'common/forbidden', 'common/not-found', 'common/invalid-input');
}

/** The owner can always read this, so a refusal here means that the request had no valid token. */
async function readDeviceState({
  services,
  userId,
  queue,
}: SyncContext): Promise<DeviceState | undefined> {
  try {
    return await services.remoteDatabase.getDeviceState(userId, queue.getDeviceId());
  } catch (error) {
    throw isBatchRefusal(error) ? new AppError('common/unauthenticated', {}, error) : error;
  }
}

/** Reads the server's version of each write's document into the offline copy. */
async function pullWrittenDocuments(
  context: SyncContext,
  writes: readonly Write[],
): Promise<(RemoteDocument | undefined)[]> {
  const remoteDocuments = await Promise.all(
    writes.map((write) => context.services.remoteDatabase.getDocument(context.userId, write)),
  );
  for (const collection of new Set(writes.map((write) => write.collection))) {
    const found = writes.flatMap(
      (write, index) => (write.collection === collection && remoteDocuments[index]) || [],
    );
    storeRemoteDocuments(context, collection, found);
  }
  return remoteDocuments;
}

/** Another device's deletion wins over an edit, and its creation of the same id over ours. */
function isSuperseded(write: Write, remote: RemoteDocument | undefined): boolean {
  if (!remote) return false;
  return write.type === 'create' ? remote.document !== null : remote.document === null;
}

async function commitWrites(
  context: SyncContext,
  operation: Operation,
  writes: readonly Write[],
): Promise<readonly Write[]> {
  const { services, userId, queue } = context;
  const { id: operationId, sequence } = operation;
  try {
    await services.remoteDatabase.commitBatch(userId, {
      deviceId: queue.getDeviceId(),
      sequence,
      operationId,
      writes,
    });
    return writes;
  } catch (error) {
    if (!isBatchRefusal(error)) throw error;

    const device = await readDeviceState(context);
    if (device?.operationId === operationId) {
      // An earlier attempt was committed and its acknowledgement was lost.
      await pullWrittenDocuments(context, writes);
      return [];
    }
    if (device && device.sequence >= sequence) {
      await queue.replaceDeviceId();
      return commitWrites(context, operation, writes);
    }

    const remoteDocuments = await pullWrittenDocuments(context, writes);
    const remainingWrites = writes.filter(
      (write, index) => !isSuperseded(write, remoteDocuments[index]),
    );
    if (remainingWrites.length === writes.length) throw error;
    return remainingWrites.length > 0 ? commitWrites(context, operation, remainingWrites) : [];
  }
}

/** Sends one operation and returns the writes that the offline copy has yet to apply. */
export async function sendOperation(
  context: SyncContext,
  operation: Operation,
): Promise<readonly Write[]> {
  if (!operation.call) return commitWrites(context, operation, operation.writes);
  await context.services.callables.call(operation.call);
  return operation.writes;
}
