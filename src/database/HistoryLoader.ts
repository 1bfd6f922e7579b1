import type { Month } from '../domain/dates/day';
import { getMonthPartitionName, parsePartitionName } from './partitions';
import type { PartitionStorage } from './PartitionStorage';
import type { SyncContext } from './syncContext';
import type { TransactionIndex } from './TransactionIndex';
import { yieldToEventLoop } from './yieldToEventLoop';

const MONTHS_PER_SLICE = 3;

/** Loads the stored months of transactions into memory. */
export class HistoryLoader {
  /** Newest first. */
  private unloadedMonths: Month[];
  private fullLoad: Promise<void> | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly partitionStorage: PartitionStorage,
    private readonly transactions: TransactionIndex,
  ) {
    const months = partitionStorage
      .listPartitionNames()
      .flatMap((name) => parsePartitionName(name).month ?? []);
    this.unloadedMonths = months.sort().reverse();
  }

  listUnloadedMonths(): readonly Month[] {
    return this.unloadedMonths;
  }

  async loadMonths(requestedMonths: readonly Month[]): Promise<void> {
    const months = this.unloadedMonths.filter((month) => requestedMonths.includes(month));
    if (months.length === 0) return;

    const { copy, publishChanges } = this.context;
    const keys = await Promise.all(
      months.map((month) => copy.loadPartition(getMonthPartitionName(month))),
    );
    this.unloadedMonths = this.unloadedMonths.filter((month) => !months.includes(month));
    this.transactions.removeStoredTotals(months);
    publishChanges(keys.flat());
  }

  /** Loads the remaining months in slices, once. */
  loadAll(): Promise<void> {
    this.fullLoad ??= this.loadSlices();
    return this.fullLoad;
  }

  private async loadSlices(): Promise<void> {
    while (this.unloadedMonths.length > 0) {
      await yieldToEventLoop();
      await this.loadMonths(this.unloadedMonths.slice(0, MONTHS_PER_SLICE));
    }
    await this.partitionStorage
      .removeUnusedChunks()
      .catch((error) => this.context.services.logger.logError(error));
  }
}
