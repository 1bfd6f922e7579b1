import { hasErrorCode, toAppError } from '../domain/errors/AppError';
import { applyWrite } from '../domain/sync/applyWrite';
import type { Write } from '../domain/sync/writes';
import type { Operation } from './operation';
import { sendOperation } from './sendOperation';
import type { SyncContext } from './syncContext';

const MAX_SERVER_FAILURE_COUNT = 5;

/** These say nothing about the operation itself, so it is retried for ever. */
function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'common/offline',
    'common/unauthenticated',
    'common/rate-limited',
    'common/storage-failed',
  );
}

/** Sends the queue in order. */
export class QueueSender {
  private readonly serverFailureCounts = new Map<string, number>();

  constructor(private readonly context: SyncContext) {}

  /**
   * Sends the first pending operation, or moves it to the failed list. Rejects, and leaves the
   * operation in the queue, when it should be tried again later.
   */
  async sendNext(): Promise<'empty' | 'committed' | 'called' | 'failed'> {
    const { copy, queue, publishChanges } = this.context;
    const operation = await queue.waitForNext();
    if (!operation) return 'empty';

    let confirmedWrites: readonly Write[];
    try {
      confirmedWrites = await sendOperation(this.context, operation);
    } catch (error) {
      if (this.shouldRetry(operation, error)) throw error;
      const failedOperations = await queue.fail(operation, toAppError(error));
      publishChanges(failedOperations.flatMap(({ writes }) => writes));
      return 'failed';
    }

    for (const write of confirmedWrites) {
      copy.setDocument(write, applyWrite(copy.getDocument(write), write));
    }
    await copy.save();
    await queue.acknowledge(operation);
    publishChanges(operation.writes);
    return operation.call ? 'called' : 'committed';
  }

  private shouldRetry({ id }: Operation, error: unknown): boolean {
    if (isTransientError(error)) return true;
    if (!hasErrorCode(toAppError(error), 'common/server-error', 'common/unknown')) return false;

    const failureCount = (this.serverFailureCounts.get(id) ?? 0) + 1;
    const hasAttemptsLeft = failureCount < MAX_SERVER_FAILURE_COUNT;
    if (hasAttemptsLeft) this.serverFailureCounts.set(id, failureCount);
    else this.serverFailureCounts.delete(id);
    return hasAttemptsLeft;
  }
}
