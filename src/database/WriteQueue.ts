import { z } from 'zod';

import { AppError } from '../domain/errors/AppError';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { listDependentOperations, operationSchema, type Operation } from './operation';
import { SerialRunner } from './SerialRunner';
import { FORMAT_VERSION, getUserKeyPrefix, listKeys, parseStoredValue } from './storedFormat';

export type OperationDraft = Omit<Operation, 'formatVersion' | 'sequence' | 'failure'>;

const deviceSchema = z.object({ deviceId: z.string(), lastSequence: z.int() });

/** Stands in the "Not saved" list for a stored operation that cannot be read. */
function createUnreadableOperation(id: string, createdAtMs: number): Operation {
  const failure = { rootId: id, code: 'sync/unreadable-change', details: {} } as const;
  return {
    formatVersion: FORMAT_VERSION,
    id,
    sequence: 0,
    label: '',
    createdAtMs,
    writes: [],
    months: [],
    failure,
  };
}

/** The pending and failed operations of one user, each stored under its own key. */
export class WriteQueue {
  private readonly storageRunner = new SerialRunner();
  private readonly prefix: string;
  private readonly holds = new Map<string, Promise<unknown>>();
  private pending: Operation[] = [];
  private failed: Operation[] = [];
  private deviceId = '';
  private lastSequence = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly createId: () => string,
  ) {
    this.prefix = `${getUserKeyPrefix(userId)}queue/`;
  }

  async load(nowMs: number): Promise<void> {
    const operationPrefix = this.getOperationKey('');
    const [deviceText, keys] = await Promise.all([
      this.storage.getItem(`${this.prefix}device`),
      listKeys(this.storage, operationPrefix),
    ]);
    const entries = keys.length > 0 ? await this.storage.multiGet(keys) : [];
    const operations = entries
      .map(
        ([key, text]) =>
          parseStoredValue(text, operationSchema) ??
          createUnreadableOperation(key.slice(operationPrefix.length), nowMs),
      )
      .sort((first, second) => first.sequence - second.sequence);
    this.pending = operations.filter((operation) => !operation.failure);
    this.failed = operations.filter((operation) => operation.failure);

    const device = parseStoredValue(deviceText, deviceSchema);
    this.lastSequence = Math.max(device?.lastSequence ?? 0, operations.at(-1)?.sequence ?? 0);
    if (device) this.deviceId = device.deviceId;
    else await this.replaceDeviceId();
  }

  getDeviceId(): string {
    return this.deviceId;
  }

  listPending(): readonly Operation[] {
    return this.pending;
  }

  listFailed(): readonly Operation[] {
    return this.failed;
  }

  /** Starts a new sequence on the server; needed when a restored backup has copied the id. */
  async replaceDeviceId(): Promise<void> {
    this.deviceId = this.createId();
    await this.persist(() => this.writeDevice());
  }

  /**
   * Adds the operation at once, and takes it out again if it cannot be stored. It is not sent
   * until it is stored and `release` has resolved.
   */
  append(draft: OperationDraft, release?: Promise<void>): Promise<void> {
    this.lastSequence += 1;
    const operation: Operation = {
      ...draft,
      formatVersion: FORMAT_VERSION,
      sequence: this.lastSequence,
      failure: undefined,
    };
    this.pending = [...this.pending, operation];

    const stored = this.persist(() => this.writeOperation(operation)).catch((error: unknown) => {
      this.pending = this.pending.filter(({ id }) => id !== operation.id);
      throw error;
    });
    const hold = Promise.allSettled([stored, release]).then(() => this.holds.delete(operation.id));
    this.holds.set(operation.id, hold);
    return stored;
  }

  /** Returns the first pending operation once it may be sent, or `undefined` when there is none. */
  async waitForNext(): Promise<Operation | undefined> {
    const [operation] = this.pending;
    const hold = operation && this.holds.get(operation.id);
    if (!hold) return operation;
    await hold;
    return this.waitForNext();
  }

  async remove(ids: readonly string[]): Promise<void> {
    await this.persist(async () => {
      await this.storage.multiRemove(ids.map((id) => this.getOperationKey(id)));
      this.pending = this.pending.filter(({ id }) => !ids.includes(id));
      this.failed = this.failed.filter(({ id }) => !ids.includes(id));
    });
  }

  /** Removes a sent operation, first recording its sequence so that no later one reuses it. */
  async acknowledge(operation: Operation): Promise<void> {
    await this.persist(() => this.writeDevice());
    await this.remove([operation.id]);
  }

  /** Moves `root` and its dependents to the failed list, and returns them. */
  async fail(root: Operation, { code, details }: AppError): Promise<Operation[]> {
    const laterOperations = this.pending.filter(({ sequence }) => sequence > root.sequence);
    const operations = [root, ...listDependentOperations(root, laterOperations)].map(
      (operation) => ({
        ...operation,
        failure: { rootId: root.id, code, details },
      }),
    );
    await this.persist(async () => {
      for (const operation of operations) await this.writeOperation(operation);
    });
    const ids = new Set(operations.map(({ id }) => id));
    this.pending = this.pending.filter(({ id }) => !ids.has(id));
    this.failed = [...this.failed, ...operations];
    return operations;
  }

  /** Moves a failed operation to the end of the queue. */
  async requeue(operation: Operation): Promise<void> {
    const others = this.failed.filter(({ id }) => id !== operation.id);
    if (others.length === this.failed.length) return;
    this.failed = others;
    try {
      await this.append(operation);
    } catch (error) {
      this.failed = [...this.failed, operation].sort(
        (first, second) => first.sequence - second.sequence,
      );
      throw error;
    }
  }

  /** Resolves once every earlier change is in storage or has been taken back. */
  waitUntilStored(): Promise<void> {
    return this.storageRunner.waitUntilIdle();
  }

  private async persist(write: () => Promise<void>): Promise<void> {
    try {
      await this.storageRunner.run(write);
    } catch (error) {
      throw new AppError('common/storage-failed', {}, error);
    }
  }

  private writeOperation(operation: Operation): Promise<void> {
    return this.storage.setItem(this.getOperationKey(operation.id), JSON.stringify(operation));
  }

  private writeDevice(): Promise<void> {
    const device = { deviceId: this.deviceId, lastSequence: this.lastSequence };
    return this.storage.setItem(`${this.prefix}device`, JSON.stringify(device));
  }

  private getOperationKey(id: string): string {
    return `${this.prefix}operations/${id}`;
  }
}
