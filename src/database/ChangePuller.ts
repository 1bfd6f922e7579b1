import { AppError } from '../domain/errors/AppError';
import type { CollectionName } from '../domain/sync/collections';
import { advancePosition, rewindIfDue } from './pullPosition';
import { storeRemoteDocuments } from './storeRemoteDocuments';
import type { SyncContext } from './syncContext';
import { yieldToEventLoop } from './yieldToEventLoop';

const PAGE_SIZE = 500;

/** Reads the server's changes into the offline copy, one page at a time. */
export class ChangePuller {
  private expectedTransactionCount: number | undefined;
  private downloadedTransactionCount = 0;

  constructor(private readonly context: SyncContext) {}

  getDownloadProgress(): number {
    if (!this.expectedTransactionCount) return 0;
    return Math.min(1, this.downloadedTransactionCount / this.expectedTransactionCount);
  }

  /**
   * Pulls one page of each collection in parallel, and returns those that have more. Rejects with
   * `common/user-deleted` when the user document existed and no longer does.
   */
  async pullPages(collections: readonly CollectionName[]): Promise<CollectionName[]> {
    const results = await Promise.allSettled(
      collections.map((collection) =>
        collection === 'users' ? this.pullUser() : this.pullPage(collection),
      ),
    );
    return collections.filter((_collection, index) => {
      const result = results[index]!;
      if (result.status === 'rejected') throw result.reason;
      return !result.value.isLastPage;
    });
  }

  private async pullUser(): Promise<{ isLastPage: true }> {
    const { copy, services, userId } = this.context;
    const key = { collection: 'users', id: userId } as const;
    const remoteUser = await services.remoteDatabase.getDocument(userId, key);
    if (!remoteUser && copy.getDocument(key)) throw new AppError('common/user-deleted');
    if (remoteUser) storeRemoteDocuments(this.context, 'users', [remoteUser]);
    copy.setPosition('users', { isComplete: true });
    return { isLastPage: true };
  }

  private async pullPage(collection: CollectionName): Promise<{ isLastPage: boolean }> {
    const { copy, services, userId } = this.context;
    const requestedAtMs = services.clock.getNowMs();
    const position = rewindIfDue(copy.getPosition(collection), requestedAtMs);
    const page = await services.remoteDatabase.listChanges(
      userId,
      collection,
      position.cursor,
      PAGE_SIZE,
    );
    const receivedAtMs = services.clock.getNowMs();
    const isLastPage = page.length < PAGE_SIZE;

    if (collection === 'transactions' && !position.isComplete) {
      this.downloadedTransactionCount += page.length;
      if (!isLastPage) await this.startLongDownload();
    }
    // The SDK has just decoded the page, so storing it goes in a separate task.
    if (!isLastPage) await yieldToEventLoop();
    storeRemoteDocuments(this.context, collection, page);
    const lastCursor = page.at(-1)?.cursor;
    copy.setPosition(
      collection,
      advancePosition(position, { lastCursor, isLastPage, requestedAtMs, receivedAtMs }),
    );
    return { isLastPage };
  }

  /** Fetches the most recent transactions ahead of the rest, and the count for the progress. */
  private async startLongDownload(): Promise<void> {
    if (this.expectedTransactionCount !== undefined) return;
    const { services, userId } = this.context;
    const [latestTransactions, transactionCount] = await Promise.all([
      services.remoteDatabase.listLatestTransactions(userId, PAGE_SIZE),
      services.remoteDatabase.countTransactions(userId),
    ]);
    storeRemoteDocuments(this.context, 'transactions', latestTransactions);
    this.expectedTransactionCount = transactionCount;
  }
}
