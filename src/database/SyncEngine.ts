import { AppError, hasErrorCode } from '../domain/errors/AppError';
import { COLLECTION_NAMES } from '../domain/sync/collections';
import { ChangePuller } from './ChangePuller';
import type { SyncStatus } from './dataSnapshot';
import { QueueSender } from './QueueSender';
import { SerialRunner } from './SerialRunner';
import type { SyncContext } from './syncContext';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** A long download is saved this often, so that an interruption repeats little of it. */
const PAGES_PER_SAVE = 20;

function getFailureStatus(error: unknown): SyncStatus {
  if (hasErrorCode(error, 'common/offline')) return 'offline';
  // The rules let the owner read everything, so a refused read means that the token is missing.
  return hasErrorCode(error, 'common/unauthenticated', 'common/forbidden')
    ? 'unauthenticated'
    : 'retrying';
}

export interface SyncEngineOptions {
  /** Must resolve before the offline copy is changed. */
  loadHistory(): Promise<void>;
  onUserDeleted(): void;
}

/**
 * Schedules sending and pulling. They never overlap, and a page is pulled only when the queue has
 * been sent, so a pulled document is never older than a write that this device has confirmed.
 */
export class SyncEngine {
  status: SyncStatus = 'idle';
  hasPulled = false;
  readonly puller: ChangePuller;
  private readonly sender: QueueSender;
  private readonly stepRunner = new SerialRunner();
  private readonly pullRunner = new SerialRunner();
  private waitingPull: Promise<void> | undefined;
  private isPullNeeded = false;
  private activeTaskCount = 0;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly options: SyncEngineOptions,
  ) {
    this.puller = new ChangePuller(context);
    this.sender = new QueueSender(context);
  }

  /** Resolves when the queue is empty. On failure it rejects, and retries in the background. */
  async send(): Promise<void> {
    await this.track(() => this.runStep(() => this.sendQueue()));
    if (this.isPullNeeded) this.pullInBackground();
  }

  /** Sends the queue and pulls every change. Calls made before that pull starts share it. */
  pull(): Promise<void> {
    this.waitingPull ??= this.pullRunner.run(() => {
      this.waitingPull = undefined;
      return this.track(() => this.pullAll());
    });
    return this.waitingPull;
  }

  /** Leaves the queue to the pending retry, if there is one, so that the backoff holds. */
  sendInBackground(): void {
    if (this.retryTimer === undefined) this.send().catch(() => undefined);
  }

  /** A failure shows in `status`. */
  pullInBackground(): void {
    this.pull().catch(() => undefined);
  }

  /** Resolves once nothing more will be written to storage. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    await this.stepRunner.waitUntilIdle();
  }

  private runStep<Result>(step: () => Promise<Result>): Promise<Result> {
    return this.stepRunner.run(async () => {
      await this.options.loadHistory();
      return step();
    });
  }

  private async sendQueue(): Promise<void> {
    while (!this.isStopped) {
      const outcome = await this.sender.sendNext();
      if (outcome === 'empty') return;
      if (outcome !== 'committed') this.isPullNeeded = true;
    }
    throw new AppError('common/unauthenticated');
  }

  private async pullAll(): Promise<void> {
    let collections = COLLECTION_NAMES;
    for (let pageNumber = 1; collections.length > 0; pageNumber += 1) {
      collections = await this.runStep(async () => {
        await this.sendQueue();
        const requested = this.isPullNeeded ? COLLECTION_NAMES : collections;
        this.isPullNeeded = false;
        const remaining = await this.puller.pullPages(requested);
        if (remaining.length === 0 || pageNumber % PAGES_PER_SAVE === 0)
          await this.context.copy.save();
        return remaining;
      });
      this.context.publishChanges([]);
    }
    this.hasPulled = true;
    this.clearFailure();
  }

  /** Keeps `status` and the retry timer up to date with the outcome of `task`. */
  private async track(task: () => Promise<void>): Promise<void> {
    this.activeTaskCount += 1;
    if (this.status === 'idle') this.setStatus('syncing');
    try {
      await task();
    } catch (error) {
      this.handleFailure(error);
      throw error;
    } finally {
      this.activeTaskCount -= 1;
      this.setStatus(
        this.activeTaskCount === 0 && this.status === 'syncing' ? 'idle' : this.status,
      );
    }
  }

  private clearFailure(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.failureCount = 0;
    this.status = 'syncing';
    if (this.context.queue.listPending().length > 0) this.sendInBackground();
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped) return;
    if (hasErrorCode(error, 'common/user-deleted')) return this.options.onUserDeleted();

    this.status = getFailureStatus(error);
    if (this.status === 'retrying') this.context.services.logger.logError(error);
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** this.failureCount);
    this.failureCount += 1;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(
      () => {
        this.retryTimer = undefined;
        this.pullInBackground();
      },
      delayMs * (0.5 + Math.random() / 2),
    );
  }

  private setStatus(status: SyncStatus): void {
    this.status = status;
    this.context.publishChanges([]);
  }
}
