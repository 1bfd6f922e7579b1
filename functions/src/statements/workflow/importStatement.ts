import type { Account, RecordedBalance } from '../../../../src/domain/accounts/account';
import { AppError } from '../../../../src/domain/errors/AppError';
import type { LayoutHints } from '../../../../src/domain/statements/parseResult';
import type {
  ImportCounts,
  ImportStatementInput,
} from '../../../../src/domain/statements/statementCallables';
import type { User } from '../../../../src/domain/users/user';
import { runUserTransactions } from '../../imports/writeInBatches';
import { getUserDay } from '../../core/getUserDay';
import type { CoreServices } from '../../core/serverServices';
import { lockActiveUser, withUpdatedAt } from '../../core/userDocuments';
import { getStatementBalances } from './getStatementBalances';
import { importChunk, type SelectedRow } from './importChunk';
import { loadStatementRows, type LoadedRows } from './loadStatementRows';
import { getChunkCollection, readImportRecords } from './statementChunks';
import { StatementStore, type ParseSummary, type StoredStatement } from './storedStatement';
import { withStatementLock } from './withStatementLock';

interface BalanceCandidates {
  closing: RecordedBalance | undefined;
  current: RecordedBalance | undefined;
}

/** A closing balance replaces one that is no newer. The typed one is used only in place of none. */
function chooseBalance(
  { balance }: Account,
  { closing, current }: BalanceCandidates,
): RecordedBalance | undefined {
  if (!balance) return closing ?? current;
  return closing && closing.date >= balance.date ? closing : undefined;
}

function getFlippedHints(
  { layoutId, signConvention }: ParseSummary,
  hints: LayoutHints | undefined,
): LayoutHints {
  const flipped =
    signConvention === 'positive-is-inflow' ? 'positive-is-outflow' : 'positive-is-inflow';
  return { ...hints, layoutId, signConvention: flipped };
}

/** Pairs each chunk with its selected rows. Duplicates are left out even when they were selected. */
function selectRowsByChunk(
  { chunks, rows, importedKeys }: LoadedRows,
  { selections }: ImportStatementInput,
): { chunkId: string; rows: SelectedRow[] }[] {
  const selectionsByIndex = new Map(selections.map((selection) => [selection.index, selection]));
  function selectRow({ index }: { index: number }): SelectedRow[] {
    const [row, selection] = [rows[index], selectionsByIndex.get(index)];
    return row && selection && !importedKeys.has(row.importKey) ? [{ ...row, ...selection }] : [];
  }
  return chunks
    .map((chunk) => ({ chunkId: chunk.id, rows: chunk.rows.flatMap(selectRow) }))
    .filter((chunk) => chunk.rows.length > 0);
}

async function finishImport(
  store: StatementStore,
  statement: StoredStatement,
  summary: ParseSummary,
  balances: BalanceCandidates,
): Promise<ImportCounts> {
  const { docs } = await getChunkCollection(store, statement.id).select('importRecords').get();
  const records = docs.flatMap(readImportRecords);
  const matchedCount = records.filter(({ dateChange }) => dateChange).length;
  const counts = { addedCount: records.length - matchedCount, matchedCount };

  await store.firestore.runTransaction(async (transaction) => {
    await lockActiveUser(transaction, store.firestore, store.userId);
    const account = await store.getWritableAccount(statement.accountId, transaction);
    const balance = chooseBalance(account, balances);
    if (balance)
      transaction.update(store.getAccountReference(account.id), withUpdatedAt({ balance }));
    const fields: Partial<StoredStatement> = {
      ...counts,
      status: 'imported',
      balanceChange: balance && { previous: account.balance, next: balance },
      layoutHints: statement.isFlipped
        ? getFlippedHints(summary, statement.layoutHints)
        : statement.layoutHints,
    };
    transaction.update(store.getStatementReference(statement.id), withUpdatedAt(fields));
  });
  return counts;
}

/** Imports the selected rows. Calling it again finishes an interrupted import and adds nothing twice. */
export async function importStatement(
  services: CoreServices,
  user: User,
  input: ImportStatementInput,
): Promise<ImportCounts> {
  const { statementId, currentBalanceMinor } = input;
  const store = new StatementStore(services.firestore, user.id);
  const {
    status,
    summary,
    accountId,
    addedCount = 0,
    matchedCount = 0,
  } = await store.getStatement(statementId);
  if (status === 'imported') return { addedCount, matchedCount };
  if (!summary) throw new AppError('common/not-found');

  const account = await store.getWritableAccount(accountId);
  const nowMs = services.getNowMs();
  function getLockFields(statement: StoredStatement): Partial<StoredStatement> {
    if (statement.status === 'parsed') return { status: 'importing', isFlipped: input.isFlipped };
    if (statement.status === 'importing') return {};
    throw new AppError('statements/import-in-progress');
  }

  return withStatementLock(
    store,
    { statementId, nowMs, getLockFields },
    async ({ statement, accountStatements }) => {
      const isFlipped = Boolean(statement.isFlipped);
      const loaded = await loadStatementRows(store, statement, accountStatements, isFlipped);
      await runUserTransactions(
        services.firestore,
        user.id,
        selectRowsByChunk(loaded, input),
        (transaction, chunk) =>
          importChunk(store, transaction, { ...chunk, statementId, account, nowMs }),
      );

      const { closingBalance } = getStatementBalances(summary, loaded.rows, isFlipped);
      return finishImport(store, statement, summary, {
        closing: closingBalance && { ...closingBalance, recordedAtMs: nowMs },
        current:
          currentBalanceMinor === undefined
            ? undefined
            : {
                amountMinor: currentBalanceMinor,
                date: getUserDay(user, nowMs),
                recordedAtMs: nowMs,
              },
      });
    },
  );
}
