import { z } from 'zod';

import type { Month } from '../domain/dates/day';
import type { StoredDocument } from '../domain/sync/collections';
import { sumByAccount, type AccountTotals } from '../domain/transactions/sumByAccount';
import type { Transaction } from '../domain/transactions/transaction';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { parsePartitionName, type PartitionName } from './partitions';
import { pullPositionSchema, type PullPosition } from './pullPosition';
import { FORMAT_VERSION, getUserKeyPrefix, listKeys, parseStoredValue } from './storedFormat';
import { yieldToEventLoop } from './yieldToEventLoop';

/** At 3 bytes a character, this stays below Android's 2 MB limit on one value. */
const MAX_CHUNK_LENGTH = 500_000;

const partitionEntrySchema = z.object({
  revision: z.int(),
  /** The length of each chunk's JSON text, which detects truncation. */
  chunkLengths: z.array(z.int()),
  accountTotals: z.record(z.string(), z.number()).optional(),
});
type PartitionEntry = z.infer<typeof partitionEntrySchema>;

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  revision: z.int(),
  partitions: z.record(z.string(), partitionEntrySchema),
  positions: z.record(z.string(), pullPositionSchema),
});
type Manifest = z.infer<typeof manifestSchema>;

const EMPTY_MANIFEST: Manifest = {
  formatVersion: FORMAT_VERSION,
  revision: 0,
  partitions: {},
  positions: {},
};

function serializeChunks(documents: StoredDocument[]): string[] {
  const text = JSON.stringify(documents);
  if (text.length <= MAX_CHUNK_LENGTH || documents.length === 1) return [text];
  const middleIndex = Math.floor(documents.length / 2);
  return [
    ...serializeChunks(documents.slice(0, middleIndex)),
    ...serializeChunks(documents.slice(middleIndex)),
  ];
}

/**
 * Stores partitions and pull positions. A save writes new chunks under new keys and then replaces
 * the manifest that names them, so an interrupted save leaves the previous state whole.
 */
export class PartitionStorage {
  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private manifest: Manifest,
  ) {}

  static async open(storage: KeyValueStorage, userId: string): Promise<PartitionStorage> {
    const prefix = `${getUserKeyPrefix(userId)}copy/`;
    const manifest = parseStoredValue(await storage.getItem(`${prefix}manifest`), manifestSchema);
    return new PartitionStorage(storage, prefix, manifest ?? EMPTY_MANIFEST);
  }

  listPartitionNames(): PartitionName[] {
    return Object.keys(this.manifest.partitions);
  }

  getPositions(): Record<string, PullPosition> {
    return this.manifest.positions;
  }

  getAccountTotalsByMonth(): Record<Month, AccountTotals> {
    const totalsByMonth: Record<Month, AccountTotals> = {};
    for (const [name, { accountTotals }] of Object.entries(this.manifest.partitions)) {
      const { month } = parsePartitionName(name);
      if (month && accountTotals) totalsByMonth[month] = accountTotals;
    }
    return totalsByMonth;
  }

  /** Rejects when a chunk is missing, truncated or not JSON. */
  async readPartition(name: PartitionName): Promise<StoredDocument[]> {
    const entry = this.manifest.partitions[name];
    if (!entry) return [];
    const keys = this.listChunkKeys(name, entry);
    const textByKey = new Map(await this.storage.multiGet(keys));
    return keys.flatMap((key, index) => {
      const text = textByKey.get(key);
      if (!text || text.length !== entry.chunkLengths[index]) {
        throw new Error(`Chunk ${index} of partition ${name} is missing or truncated`);
      }
      return JSON.parse(text) as StoredDocument[];
    });
  }

  /** Replaces `changedPartitions` and `positions` atomically. Calls must not overlap. */
  async save(
    changedPartitions: Map<PartitionName, StoredDocument[]>,
    positions: Record<string, PullPosition>,
  ): Promise<void> {
    const revision = this.manifest.revision + 1;
    const partitions = { ...this.manifest.partitions };
    const replacedKeys: string[] = [];
    for (const [name, documents] of changedPartitions) {
      if (partitions[name]) replacedKeys.push(...this.listChunkKeys(name, partitions[name]));
      if (documents.length === 0) delete partitions[name];
      else partitions[name] = await this.writePartition(name, revision, documents);
      if (changedPartitions.size > 1) await yieldToEventLoop();
    }

    const manifest: Manifest = { formatVersion: FORMAT_VERSION, revision, partitions, positions };
    await this.storage.setItem(`${this.prefix}manifest`, JSON.stringify(manifest));
    this.manifest = manifest;
    if (replacedKeys.length > 0) await this.storage.multiRemove(replacedKeys);
  }

  /** Removes the chunks that an interrupted save left behind. Must not overlap with `save`. */
  async removeUnusedChunks(): Promise<void> {
    const usedKeys = new Set(
      Object.entries(this.manifest.partitions).flatMap(([name, entry]) =>
        this.listChunkKeys(name, entry),
      ),
    );
    const unusedKeys = (await listKeys(this.storage, `${this.prefix}chunks/`)).filter(
      (key) => !usedKeys.has(key),
    );
    if (unusedKeys.length > 0) await this.storage.multiRemove(unusedKeys);
  }

  private async writePartition(
    name: PartitionName,
    revision: number,
    documents: StoredDocument[],
  ): Promise<PartitionEntry> {
    const chunks = serializeChunks(documents);
    for (const [index, chunk] of chunks.entries()) {
      await this.storage.setItem(this.getChunkKey(name, revision, index), chunk);
    }
    const accountTotals = parsePartitionName(name).month
      ? sumByAccount(documents as Transaction[])
      : undefined;
    return { revision, chunkLengths: chunks.map((chunk) => chunk.length), accountTotals };
  }

  private listChunkKeys(name: PartitionName, entry: PartitionEntry): string[] {
    return entry.chunkLengths.map((_length, index) =>
      this.getChunkKey(name, entry.revision, index),
    );
  }

  private getChunkKey(name: PartitionName, revision: number, index: number): string {
    return `${this.prefix}chunks/${name}/${revision}/${index}`;
  }
}
