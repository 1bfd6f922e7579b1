import type { Day } from '../../../../src/domain/dates/day';
import { AppError } from '../../../../src/domain/errors/AppError';
import {
  MAX_STATEMENT_BYTES,
  type LayoutHints,
  type ParseResult,
} from '../../../../src/domain/statements/parseResult';
import type {
  ParseStatementInput,
  ParseStatementOutput,
} from '../../../../src/domain/statements/statementCallables';
import type { User } from '../../../../src/domain/users/user';
import { getSha256Hex } from '../../core/getSha256Hex';
import { getUserDay } from '../../core/getUserDay';
import type { CoreServices } from '../../core/serverServices';
import { lockActiveUser, withUpdatedAt } from '../../core/userDocuments';
import { meterUsage } from '../../usage/meterUsage';
import { parseStatementFile } from '../parseStatementFile';
import { getDayRange, prepareRows } from './prepareRows';
import { deleteChunks, writeChunks } from './statementChunks';
import { StatementStore, type StoredStatement } from './storedStatement';

/** Returns the layout answers of the account's latest imported statement that has any. */
async function findRememberedHints(
  store: StatementStore,
  accountId: string,
): Promise<LayoutHints | undefined> {
  const statements = await store.listAccountStatements(accountId);
  return statements.findLast(({ status, layoutHints }) => status === 'imported' && layoutHints)
    ?.layoutHints;
}

/** Returns false, and writes nothing, when a parallel request for the same id has parsed the file. */
function writeUnparsedStatement(
  store: StatementStore,
  statement: StoredStatement,
): Promise<boolean> {
  return store.firestore.runTransaction(async (transaction) => {
    await lockActiveUser(transaction, store.firestore, store.userId);
    if ((await store.findStatement(statement.id, transaction))?.summary) return false;
    transaction.set(store.getStatementReference(statement.id), withUpdatedAt(statement));
    return true;
  });
}

/** Stores the rows of a parsed file, and returns the fields that `result` gives the statement. */
async function storeResult(
  store: StatementStore,
  statementId: string,
  result: ParseResult,
  today: Day,
): Promise<Partial<StoredStatement>> {
  if (result.status === 'failed')
    return { status: 'failed', errorCode: result.errorCode, fileCurrency: result.fileCurrency };

  const { status, transactions: _transactions, unreadableRows, ...summary } = result;
  const rows = prepareRows(result, today);
  await writeChunks(
    store,
    statementId,
    rows,
    unreadableRows.map(({ text }) => text),
  );
  const period = getDayRange(rows);
  // A file exported mid-period can date its balance at the period's end, which would absorb the days until then.
  const latestDay = period && period.end > today ? period.end : today;
  if (summary.closingBalanceDate && summary.closingBalanceDate > latestDay)
    summary.closingBalanceDate = latestDay;
  return { status, summary, period, rowCount: rows.length };
}

/** Parses an uploaded file and keeps its rows for review. The file is counted only if it parses. */
export async function parseStatement(
  services: CoreServices,
  user: User,
  input: ParseStatementInput,
): Promise<ParseStatementOutput> {
  const { statementId, accountId, fileName, password } = input;
  if (Buffer.byteLength(input.base64, 'base64') > MAX_STATEMENT_BYTES)
    throw new AppError('statements/file-too-large');

  const store = new StatementStore(services.firestore, user.id);
  const bytes = Buffer.from(input.base64, 'base64');
  const fileHash = getSha256Hex(bytes);
  const [account, existing, rememberedHints] = await Promise.all([
    store.getWritableAccount(accountId),
    store.findStatement(statementId),
    findRememberedHints(store, accountId),
  ]);
  if (existing?.summary) {
    if (existing.fileHash === fileHash && existing.accountId === accountId)
      return { status: 'parsed' };
    throw new AppError('common/invalid-input', { field: 'statementId' });
  }

  const nowMs = services.getNowMs();
  const today = getUserDay(user, nowMs);
  const pending: StoredStatement = {
    id: statementId,
    accountId,
    fileName,
    fileHash,
    status: 'pending',
    uploadedAtMs: nowMs,
    statusAtMs: nowMs,
    layoutHints: input.layoutHints,
  };

  // The hash is the request id, so an identical file is a retry and is never counted again.
  return meterUsage<ParseStatementOutput>(
    services,
    { userId: user.id, feature: 'statements', requestId: fileHash, input: fileHash },
    async () => {
      if (!(await writeUnparsedStatement(store, pending)))
        return { result: { status: 'parsed' }, isCounted: false };
      try {
        if (existing) await deleteChunks(store, statementId);
        const result = await parseStatementFile({
          fileName,
          bytes,
          account,
          password,
          today,
          layoutHints: input.layoutHints ?? rememberedHints,
        });
        const fields = await storeResult(store, statementId, result, today);
        const statement = {
          ...pending,
          ...fields,
          layoutHints: getAppliedHints(result, input.layoutHints ?? rememberedHints),
        };
        return {
          result: result.status === 'parsed' ? { status: 'parsed' } : result,
          isCounted: result.status === 'parsed',
          addWrites: (transaction) =>
            void transaction.set(
              store.getStatementReference(statementId),
              withUpdatedAt(statement),
            ),
        };
      } catch (error) {
        await writeUnparsedStatement(store, { ...pending, status: 'failed' });
        throw error;
      }
    },
  );
}

function getAppliedHints(
  result: ParseResult,
  hints: LayoutHints | undefined,
): LayoutHints | undefined {
  return result.status === 'parsed' && result.layoutId === hints?.layoutId ? hints : undefined;
}
