import type { CallableContract } from '../domain/callables/defineCallable';
import { AppError } from '../domain/errors/AppError';
import { patchDocument, type Patch, type Write } from '../domain/sync/writes';
import type { Transaction } from '../domain/transactions/transaction';
import type { UserPreferences } from '../domain/users/user';
import type { CallableRequest } from '../services/firebase/callableClient';
import { findActiveDatabase, getActiveDatabase } from './activeDatabase';
import { useDataStore } from './dataStore';
import { useDeviceStore } from './deviceStore';
import { getServices } from './serviceRegistry';

/** How long a change can be undone. A toast that offers Undo must not stay longer. */
export const UNDO_WINDOW_MS = 6_000;

export interface UndoableChange {
  /** Rejects with `common/not-found` after `UNDO_WINDOW_MS`, or once the app left the foreground. */
  undo(): Promise<void>;
}

function createRequest<Input>(
  { name, inputSchema, timeoutMs }: CallableContract<Input, unknown>,
  input: Input,
): CallableRequest {
  const { error } = inputSchema.safeParse(input);
  if (error) throw new AppError('common/invalid-input', { callable: name }, error);
  return { name, input, timeoutMs };
}

/**
 * Applies `writes` at once and resolves when they are durably queued; it never waits for the
 * network. `label` names the change in the "Not saved" list, in the user's words.
 */
export async function commitWrites(label: string, writes: readonly Write[]): Promise<void> {
  await getActiveDatabase().commit({ label, writes });
}

/** Like `commitWrites`, but nothing is sent until the Undo expires. */
export async function commitUndoableWrites(
  label: string,
  writes: readonly Write[],
): Promise<UndoableChange> {
  const database = getActiveDatabase();
  let releaseOperations = (): void => undefined;
  const release = new Promise<void>((resolve) => (releaseOperations = resolve));
  const operationIds = await database.commit({ label, writes, release }).catch((error: unknown) => {
    releaseOperations();
    throw error;
  });

  let canUndo = true;
  const timer = setTimeout(expireUndo, UNDO_WINDOW_MS);
  // Timers are suspended in the background, which would hold the queue until the app is reopened.
  const unsubscribe = useDeviceStore.subscribe(({ isForeground }) => {
    if (!isForeground) expireUndo();
  });

  function closeUndoWindow(): void {
    canUndo = false;
    clearTimeout(timer);
    unsubscribe();
  }

  function expireUndo(): void {
    closeUndoWindow();
    releaseOperations();
  }

  return {
    async undo() {
      if (!canUndo) throw new AppError('common/not-found');
      closeUndoWindow();
      await database.cancel(operationIds).finally(releaseOperations);
    },
  };
}

/** Queues an idempotent callable, and shows `optimisticWrites` as its effect until it has run. */
export async function queueCall<Input>(
  label: string,
  contract: CallableContract<Input, unknown>,
  input: Input,
  optimisticWrites: readonly Write[],
): Promise<void> {
  await getActiveDatabase().commit({
    label,
    writes: optimisticWrites,
    call: createRequest(contract, input),
  });
}

/**
 * Sends the queue, calls the function, then pulls what it wrote. A failed call can write too, such
 * as a statement's status. A failed pull does not fail the call; it is retried in the background.
 */
export async function callServer<Input, Output>(
  contract: CallableContract<Input, Output>,
  input: Input,
): Promise<Output> {
  const { sync } = getActiveDatabase();
  const request = createRequest(contract, input);
  await sync.send();
  try {
    return (await getServices().callables.call(request)) as Output;
  } finally {
    await sync.pull().catch(() => undefined);
  }
}

/** Sends the queue and pulls. It never rejects: a failure shows in `syncStatus`. */
export async function pullChanges(): Promise<void> {
  await findActiveDatabase()
    ?.sync.pull()
    .catch(() => undefined);
}

export function getTransaction(id: string): Transaction | undefined {
  return findActiveDatabase()?.getTransaction(id);
}

export function retryFailedOperation(id: string): Promise<void> {
  return getActiveDatabase().retryFailed(id);
}

export function discardFailedOperation(id: string): Promise<void> {
  return getActiveDatabase().discardFailed(id);
}

export async function updatePreferences(
  label: string,
  preferences: Patch<UserPreferences>,
): Promise<void> {
  const { user } = useDataStore.getState();
  if (!user) throw new AppError('common/unauthenticated');
  await commitWrites(label, [patchDocument('users', user.id, preferences)]);
}
