import { addMonths, getMonth, type Day } from '../domain/dates/day';
import { COLLECTION_NAMES } from '../domain/sync/collections';
import type { DocumentKey, Write } from '../domain/sync/writes';
import type { Transaction } from '../domain/transactions/transaction';
import type { CallableRequest } from '../services/firebase/callableClient';
import type { DataSnapshot } from './dataSnapshot';
import { HistoryLoader } from './HistoryLoader';
import { OfflineCopy } from './OfflineCopy';
import { groupFailedOperations, type FailedOperation, type Operation } from './operation';
import { PartitionStorage } from './PartitionStorage';
import { prepareWrites } from './prepareWrites';
import type { DatabaseServices, SyncContext } from './syncContext';
import { SyncEngine } from './SyncEngine';
import { TransactionIndex } from './TransactionIndex';
import { VisibleDocuments } from './VisibleDocuments';
import { WriteQueue } from './WriteQueue';

/** A longer list of writes is split, and is atomic only within each part. */
const MAX_WRITES_PER_OPERATION = 400;

export interface DatabaseOptions {
  userId: string;
  today: Day;
  services: DatabaseServices;
  onChange(snapshot: DataSnapshot): void;
  onUserDeleted(): void;
}

export interface Change {
  label: string;
  writes: readonly Write[];
  /** Sent in place of `writes`. The callable must be idempotent. */
  call?: CallableRequest;
  /** The change is not sent, and can be cancelled, until this resolves. */
  release?: Promise<void>;
}

/** One user's data on this device: the offline copy, the write queue and their sync. */
export class UserDatabase {
  readonly sync: SyncEngine;
  private readonly copy: OfflineCopy;
  private readonly queue: WriteQueue;
  private readonly transactions: TransactionIndex;
  private readonly visible: VisibleDocuments;
  private readonly history: HistoryLoader;
  private failedGroups: { source: readonly Operation[]; groups: FailedOperation[] } = {
    source: [],
    groups: [],
  };
  private isOpen = false;

  private constructor(
    private readonly options: DatabaseOptions,
    partitionStorage: PartitionStorage,
  ) {
    const { userId, services, onUserDeleted } = options;
    this.copy = new OfflineCopy(partitionStorage, (error) => services.logger.logError(error));
    this.queue = new WriteQueue(services.storage, userId, () => services.createId());
    this.transactions = new TransactionIndex(partitionStorage.getAccountTotalsByMonth());
    this.visible = new VisibleDocuments(this.copy, this.queue, this.transactions);
    const context: SyncContext = {
      userId,
      services,
      copy: this.copy,
      queue: this.queue,
      publishChanges: (keys) => this.publishChanges(keys),
    };
    this.history = new HistoryLoader(context, partitionStorage, this.transactions);
    this.sync = new SyncEngine(context, {
      loadHistory: () => this.history.loadAll(),
      onUserDeleted,
    });
  }

  /** Loads what the first frame needs. Older months load with the first send or pull. */
  static async open(options: DatabaseOptions): Promise<UserDatabase> {
    const database = new UserDatabase(
      options,
      await PartitionStorage.open(options.services.storage, options.userId),
    );
    await database.loadFirstFrame();
    return database;
  }

  getTransaction(id: string): Transaction | undefined {
    return this.transactions.get(id);
  }

  /** Shows the change at once and resolves, with its operation ids, when it is durably queued. */
  async commit({ label, writes: requestedWrites, call, release }: Change): Promise<string[]> {
    const { services } = this.options;
    const { writes, months } = prepareWrites(requestedWrites, (key) =>
      this.visible.getDocument(key),
    );
    if (this.history.listUnloadedMonths().some((month) => months.includes(month))) {
      await this.history.loadMonths(months);
    }

    const partCount = call ? 1 : Math.ceil(writes.length / MAX_WRITES_PER_OPERATION);
    const drafts = Array.from({ length: partCount }, (_, index) => ({
      id: services.createId(),
      label,
      createdAtMs: services.clock.getNowMs(),
      writes: call
        ? writes
        : writes.slice(index * MAX_WRITES_PER_OPERATION, (index + 1) * MAX_WRITES_PER_OPERATION),
      call,
      months,
    }));
    await this.changeQueue(
      writes,
      drafts.map((draft) => this.queue.append(draft, release)),
    );
    return drafts.map(({ id }) => id);
  }

  /** Takes back operations whose `release` has not resolved yet. */
  async cancel(operationIds: readonly string[]): Promise<void> {
    const operations = this.queue.listPending().filter(({ id }) => operationIds.includes(id));
    await this.queue.remove(operationIds);
    this.publishChanges(operations.flatMap(({ writes }) => writes));
  }

  async retryFailed(rootId: string): Promise<void> {
    await this.history.loadAll();
    const operations = this.listFailedGroup(rootId);
    const writes = operations.flatMap((operation) => operation.writes);
    await this.changeQueue(
      writes,
      operations.map((operation) => this.queue.requeue(operation)),
    );
  }

  async discardFailed(rootId: string): Promise<void> {
    await this.queue.remove(this.listFailedGroup(rootId).map(({ id }) => id));
    this.publishChanges([]);
  }

  /** Stops publishing at once, and resolves when nothing more will be written to storage. */
  async close(): Promise<void> {
    this.isOpen = false;
    await Promise.all([this.sync.stop(), this.queue.waitUntilStored()]);
  }

  private listFailedGroup(rootId: string): Operation[] {
    return this.queue.listFailed().filter(({ failure }) => failure?.rootId === rootId);
  }

  /** Shows `writes` while `appends` are being stored, and rolls back those that fail. */
  private async changeQueue(writes: readonly Write[], appends: Promise<void>[]): Promise<void> {
    this.publishChanges(writes);
    const failure = (await Promise.allSettled(appends)).find(
      (result) => result.status === 'rejected',
    );
    if (failure) this.publishChanges(writes);
    this.sync.sendInBackground();
    if (failure) throw failure.reason;
  }

  private async loadFirstFrame(): Promise<void> {
    const collections = COLLECTION_NAMES.filter((name) => name !== 'transactions');
    const [keys] = await Promise.all([
      Promise.all(collections.map((name) => this.copy.loadPartition(name))),
      this.queue.load(this.options.services.clock.getNowMs()),
    ]);
    const pending = this.queue.listPending();
    const pendingWrites = pending.flatMap(({ writes }) => writes);
    this.visible.refresh([...keys.flat(), ...pendingWrites]);

    const previousMonth = addMonths(getMonth(this.options.today), -1);
    const accounts = Object.values(this.visible.getData().accounts);
    await this.history.loadMonths([
      ...this.history.listUnloadedMonths().filter((month) => month >= previousMonth),
      ...accounts.flatMap(({ balance }) => (balance ? getMonth(balance.date) : [])),
      ...pending.flatMap(({ months }) => months),
    ]);
    this.isOpen = true;
    this.publishChanges([]);
  }

  private publishChanges(keys: readonly DocumentKey[]): void {
    if (keys.length > 0) this.visible.refresh(keys);
    if (!this.isOpen) return;

    const failed = this.queue.listFailed();
    if (
      failed.length + this.failedGroups.source.length > 0 &&
      failed !== this.failedGroups.source
    ) {
      this.failedGroups = { source: failed, groups: groupFailedOperations(failed) };
    }
    try {
      this.options.onChange(this.createSnapshot());
    } catch (error) {
      // Rethrowing would report a queued change as failed, and the user would enter it again.
      this.options.services.logger.logError(error);
    }
  }

  private createSnapshot(): DataSnapshot {
    const isDownloadComplete = this.copy.isComplete();
    return {
      ...this.visible.getData(),
      isDownloadComplete,
      downloadProgress: this.sync.puller.getDownloadProgress(),
      isHistoryLoaded: isDownloadComplete && this.history.listUnloadedMonths().length === 0,
      hasPulled: this.sync.hasPulled,
      pendingCount: this.queue.listPending().length,
      failedOperations: this.failedGroups.groups,
      syncStatus: this.sync.status,
    };
  }
}
