import { dequal } from 'dequal/lite';

import { AppError } from '../domain/errors/AppError';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type StoredDocument,
} from '../domain/sync/collections';
import type { DocumentKey } from '../domain/sync/writes';
import { getPartitionName, parsePartitionName, type PartitionName } from './partitions';
import type { PartitionStorage } from './PartitionStorage';
import { INITIAL_PULL_POSITION, type PullPosition } from './pullPosition';

type DocumentMap = Map<string, StoredDocument>;

function getOrCreateMap<Key>(maps: Map<Key, DocumentMap>, key: Key): DocumentMap {
  let documents = maps.get(key);
  if (!documents) maps.set(key, (documents = new Map()));
  return documents;
}

/**
 * The documents that the server has confirmed, in memory and in storage. Queued operations are not
 * applied here, so removing one from the queue is all that a rollback takes.
 */
export class OfflineCopy {
  private readonly documentsByCollection = new Map<CollectionName, DocumentMap>();
  private readonly documentsByPartition = new Map<PartitionName, DocumentMap>();
  private readonly loads = new Map<PartitionName, Promise<DocumentKey[]>>();
  private readonly changedPartitionNames = new Set<PartitionName>();
  private positions: Record<string, PullPosition>;

  constructor(
    private readonly partitionStorage: PartitionStorage,
    private readonly logError: (error: unknown) => void,
  ) {
    this.positions = partitionStorage.getPositions();
  }

  /** Reads a partition into memory, once, and returns the keys of its documents. */
  loadPartition(name: PartitionName): Promise<DocumentKey[]> {
    const load = this.loads.get(name) ?? this.readPartition(name);
    this.loads.set(name, load);
    return load;
  }

  getDocument({ collection, id }: DocumentKey): StoredDocument | undefined {
    return this.documentsByCollection.get(collection)?.get(id);
  }

  listDocuments(collection: CollectionName): Iterable<StoredDocument> {
    return getOrCreateMap(this.documentsByCollection, collection).values();
  }

  /** Stores or removes a document and returns whether it changed. Every partition must be loaded. */
  setDocument(key: DocumentKey, document: StoredDocument | undefined): boolean {
    const previous = this.getDocument(key);
    if (dequal(previous, document)) return false;

    const documents = getOrCreateMap(this.documentsByCollection, key.collection);
    if (previous) {
      documents.delete(key.id);
      this.editPartition(getPartitionName(key.collection, previous)).delete(key.id);
    }
    if (document) {
      documents.set(key.id, document);
      this.editPartition(getPartitionName(key.collection, document)).set(key.id, document);
    }
    return true;
  }

  getPosition(collection: CollectionName): PullPosition {
    return this.positions[collection] ?? INITIAL_PULL_POSITION;
  }

  setPosition(collection: CollectionName, position: PullPosition): void {
    this.positions = { ...this.positions, [collection]: position };
  }

  /** Whether every collection has been read to its end at least once. */
  isComplete(): boolean {
    return COLLECTION_NAMES.every((collection) => this.getPosition(collection).isComplete);
  }

  /** Persists what changed since the last save. The copy must not change until this settles. */
  async save(): Promise<void> {
    const hasMoved = !dequal(this.positions, this.partitionStorage.getPositions());
    if (this.changedPartitionNames.size === 0 && !hasMoved) return;

    const changedPartitions = new Map<PartitionName, StoredDocument[]>();
    for (const name of this.changedPartitionNames) {
      changedPartitions.set(name, [...getOrCreateMap(this.documentsByPartition, name).values()]);
    }
    try {
      await this.partitionStorage.save(changedPartitions, this.positions);
    } catch (error) {
      throw new AppError('common/storage-failed', {}, error);
    }
    this.changedPartitionNames.clear();
  }

  private editPartition(name: PartitionName): DocumentMap {
    this.changedPartitionNames.add(name);
    return getOrCreateMap(this.documentsByPartition, name);
  }

  /** An unreadable partition counts as empty, and its collection is pulled again from the start. */
  private async readPartition(name: PartitionName): Promise<DocumentKey[]> {
    const { collection } = parsePartitionName(name);
    try {
      const documents = await this.partitionStorage.readPartition(name);
      const collectionDocuments = getOrCreateMap(this.documentsByCollection, collection);
      const partitionDocuments = getOrCreateMap(this.documentsByPartition, name);
      return documents.map((document) => {
        collectionDocuments.set(document.id, document);
        partitionDocuments.set(document.id, document);
        return { collection, id: document.id };
      });
    } catch (error) {
      this.logError(error);
      this.changedPartitionNames.add(name);
      this.setPosition(collection, INITIAL_PULL_POSITION);
      return [];
    }
  }
}
