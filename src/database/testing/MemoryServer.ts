import { AppError } from '../../domain/errors/AppError';
import { applyWrite } from '../../domain/sync/applyWrite';
import type { CollectionName, StoredDocument } from '../../domain/sync/collections';
import type { DocumentKey, Write } from '../../domain/sync/writes';
import type {
  Cursor,
  DeviceState,
  RemoteDatabase,
  RemoteDocument,
  WriteBatch,
} from '../../services/firebase/remoteDatabase';

function compareCursors(first: Cursor, second: Cursor): number {
  const [firstId, secondId] = [first.id ?? '', second.id ?? ''];
  return first.seconds - second.seconds || (firstId === secondId ? 0 : firstId < secondId ? -1 : 1);
}

/** One user's Firestore data in memory, with the sequence and tombstone checks of the rules. */
export class MemoryServer implements RemoteDatabase {
  /** Counted as Firestore bills them: a query reads at least one document. */
  readCount = 0;
  nowSeconds = 1_000_000;
  /** The operations whose batch was committed, in order. */
  readonly committedOperationIds: string[] = [];
  private readonly collections = new Map<CollectionName, Map<string, RemoteDocument>>();
  private readonly devices = new Map<string, DeviceState>();

  /** Writes as a Cloud Function does, without the rules. */
  applyWrites(writes: readonly Write[], seconds = (this.nowSeconds += 1)): void {
    for (const write of writes) {
      const document = applyWrite(this.findDocument(write), write) ?? null;
      const cursor = { seconds, nanoseconds: 0, id: write.id };
      this.getCollection(write.collection).set(write.id, { id: write.id, document, cursor });
    }
  }

  eraseDocument({ collection, id }: DocumentKey): void {
    this.getCollection(collection).delete(id);
  }

  findDocument({ collection, id }: DocumentKey): StoredDocument | undefined {
    return this.getCollection(collection).get(id)?.document ?? undefined;
  }

  listDocuments(collection: CollectionName): StoredDocument[] {
    return [...this.getCollection(collection).values()].flatMap(({ document }) => document ?? []);
  }

  async commitBatch(
    _userId: string,
    { deviceId, sequence, operationId, writes }: WriteBatch,
  ): Promise<void> {
    const isReplay = sequence <= (this.devices.get(deviceId)?.sequence ?? 0);
    const editsMissingDocument = writes.some(
      (write, index) =>
        write.type !== 'create' &&
        write.type !== 'delete' &&
        !this.findDocument(write) &&
        !writes.slice(0, index).some(({ id }) => id === write.id),
    );
    if (isReplay || editsMissingDocument) throw new AppError('common/forbidden');
    this.devices.set(deviceId, { sequence, operationId });
    this.committedOperationIds.push(operationId);
    this.applyWrites(writes);
  }

  async getDeviceState(_userId: string, deviceId: string): Promise<DeviceState | undefined> {
    return this.devices.get(deviceId);
  }

  async getDocument(
    _userId: string,
    { collection, id }: DocumentKey,
  ): Promise<RemoteDocument | undefined> {
    this.readCount += 1;
    return this.getCollection(collection).get(id);
  }

  async listChanges(
    _userId: string,
    collection: CollectionName,
    after: Cursor | undefined,
    maxCount: number,
  ): Promise<RemoteDocument[]> {
    const page = [...this.getCollection(collection).values()]
      .filter(({ cursor }) => !after || compareCursors(cursor, after) > 0)
      .sort((first, second) => compareCursors(first.cursor, second.cursor))
      .slice(0, maxCount);
    this.readCount += Math.max(1, page.length);
    return page;
  }

  async listLatestTransactions(_userId: string, maxCount: number): Promise<RemoteDocument[]> {
    const getDate = ({ document }: RemoteDocument): string => String(document?.date);
    return [...this.getCollection('transactions').values()]
      .filter(({ document }) => document)
      .sort(
        (first, second) =>
          Number(getDate(first) < getDate(second)) - Number(getDate(first) > getDate(second)),
      )
      .slice(0, maxCount);
  }

  async countTransactions(): Promise<number> {
    return this.getCollection('transactions').size;
  }

  async listRates(): Promise<never[]> {
    return [];
  }

  private getCollection(name: CollectionName): Map<string, RemoteDocument> {
    const documents = this.collections.get(name) ?? new Map<string, RemoteDocument>();
    this.collections.set(name, documents);
    return documents;
  }
}
