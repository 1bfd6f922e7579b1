import type { Account } from '../../domain/accounts/account';
import { AppError } from '../../domain/errors/AppError';
import { createDocument, type Write } from '../../domain/sync/writes';
import { TEST_USER_FIELDS } from '../../domain/testing/testUserFields';
import type { Transaction } from '../../domain/transactions/transaction';
import type { User } from '../../domain/users/user';
import type { CallableClient } from '../../services/firebase/callableClient';
import type { RemoteDatabase } from '../../services/firebase/remoteDatabase';
import type { KeyValueStorage } from '../../services/storage/keyValueStorage';
import { createEmptySnapshot, type DataSnapshot } from '../dataSnapshot';
import { UserDatabase } from '../UserDatabase';
import { createMemoryStorage } from './createMemoryStorage';
import { MemoryServer } from './MemoryServer';

export const TEST_USER: User = { ...TEST_USER_FIELDS, id: 'user' };

export const TEST_ACCOUNT: Account = {
  id: 'checking',
  name: 'Checking',
  institution: '',
  country: 'US',
  currency: 'USD',
  type: 'checking',
  source: 'manual',
  isBusiness: false,
  isArchived: false,
  createdAtMs: 0,
};

export function createTransactionWrite(id: string, fields: Partial<Transaction> = {}): Write {
  return createDocument('transactions', {
    id,
    accountId: TEST_ACCOUNT.id,
    date: '2027-01-10',
    amountMinor: -100,
    currency: 'USD',
    description: id,
    category: 'food',
    source: 'manual',
    createdAtMs: 0,
    ...fields,
  });
}

/** Returns a server that holds the test user, the test account and `writes`. */
export function createTestServer(writes: readonly Write[] = []): MemoryServer {
  const server = new MemoryServer();
  server.applyWrites([
    createDocument('users', TEST_USER),
    createDocument('accounts', TEST_ACCOUNT),
    ...writes,
  ]);
  return server;
}

let createdIdCount = 0;

/** A device whose network, storage and process can fail on demand. */
export class TestDevice {
  snapshot: DataSnapshot = createEmptySnapshot();
  database!: UserDatabase;
  storage = createMemoryStorage();
  callables: CallableClient = { call: async () => null };
  onChange = (snapshot: DataSnapshot): void => void (this.snapshot = snapshot);
  nowMs = 0;
  isOnline = true;
  isStorageFull = false;
  isUserDeleted = false;
  /** The number of coming commits that reach the server but whose response is lost. */
  lostResponseCount = 0;
  /** The process dies after this many more changes to storage. */
  remainingStorageWriteCount = Infinity;
  private process = { isAlive: false };

  constructor(private readonly server: RemoteDatabase) {}

  /** Starts the app, killing the previous process wherever it was. */
  async launch(): Promise<void> {
    this.kill();
    const process = (this.process = { isAlive: true });
    this.remainingStorageWriteCount = Infinity;
    this.database = await UserDatabase.open({
      userId: TEST_USER.id,
      today: '2027-01-11',
      services: {
        storage: this.connectStorage(process),
        remoteDatabase: this.connectServer(process),
        callables: {
          call: (request) => this.sendRequest(process, () => this.callables.call(request)),
        },
        clock: { getNowMs: () => this.nowMs },
        logger: { logError: () => undefined },
        createId: () => `id-${(createdIdCount += 1)}`,
      },
      onChange: (snapshot) => this.onChange(snapshot),
      onUserDeleted: () => (this.isUserDeleted = true),
    });
  }

  kill(): void {
    if (this.process.isAlive) void this.database.close();
    this.process.isAlive = false;
  }

  isAlive(): boolean {
    return this.process.isAlive;
  }

  async commit(...writes: Write[]): Promise<void> {
    await this.database.commit({ label: writes[0]?.id ?? '', writes });
  }

  /** Sends and pulls once, ignoring a failure. */
  async sync(): Promise<void> {
    await this.database.sync.pull().catch(() => undefined);
  }

  listTransactions(): Transaction[] {
    return Object.values(this.snapshot.transactionsByMonth).flat();
  }

  private async sendRequest<Result>(
    process: { isAlive: boolean },
    send: () => Promise<Result>,
  ): Promise<Result> {
    if (!this.isOnline || !process.isAlive) throw new AppError('common/offline');
    return send();
  }

  private connectServer(process: { isAlive: boolean }): RemoteDatabase {
    const { server } = this;
    return {
      commitBatch: async (...request) => {
        await this.sendRequest(process, () => server.commitBatch(...request));
        if (this.lostResponseCount === 0) return;
        this.lostResponseCount -= 1;
        throw new AppError('common/offline');
      },
      getDeviceState: (...request) =>
        this.sendRequest(process, () => server.getDeviceState(...request)),
      getDocument: (...request) => this.sendRequest(process, () => server.getDocument(...request)),
      listChanges: (...request) => this.sendRequest(process, () => server.listChanges(...request)),
      listLatestTransactions: (...request) =>
        this.sendRequest(process, () => server.listLatestTransactions(...request)),
      countTransactions: (...request) =>
        this.sendRequest(process, () => server.countTransactions(...request)),
      listRates: (...request) => this.sendRequest(process, () => server.listRates(...request)),
    };
  }

  private connectStorage(process: { isAlive: boolean }): KeyValueStorage {
    const changeStorage = async (change: () => Promise<void>): Promise<void> => {
      if (process.isAlive && this.remainingStorageWriteCount <= 0) this.kill();
      if (!process.isAlive) throw new Error('The process is dead');
      this.remainingStorageWriteCount -= 1;
      await change();
    };
    return {
      ...this.storage,
      setItem: (key, value) =>
        this.isStorageFull
          ? Promise.reject(new Error('Storage is full'))
          : changeStorage(() => this.storage.setItem(key, value)),
      multiRemove: (keys) => changeStorage(() => this.storage.multiRemove(keys)),
    };
  }
}
