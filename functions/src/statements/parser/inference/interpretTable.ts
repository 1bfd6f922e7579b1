import { fromEpochDay } from '../../../../../src/domain/dates/day';
import {
  type DateOrder,
  type LayoutDoubt,
  MAX_STATEMENT_ROWS,
  type ParsedStatement,
  type ParsedTransaction,
} from '../../../../../src/domain/statements/parseResult';
import { StatementParseError } from '../StatementParseError';
import { joinCells, type ParseContext, type StatementTable } from '../statementTable';
import { type DateReadings, findDatesInText, parseDateCell } from '../values/dateCell';
import { checkCurrency } from './checkCurrency';
import { createLayoutId, createQuestion } from './createQuestion';
import { findCardLast4, findInstalment, readInstalmentCell } from './describeRow';
import { inferLayout, type Layout } from './inferLayout';
import { profileColumns } from './profileColumns';
import { readEntries } from './readEntries';
import { findLastEpochDay, type SignedEntry } from './reconcileBalances';
import { resolveDateOrder } from './resolveDateOrder';
import { createDateResolver, type DateResolver } from './resolveDates';
import { type Reading, selectReading } from './selectReading';
import { findStatedBalances } from './statedBalances';

interface TableDates {
  rowDates: (DateReadings | undefined)[];
  resolveDate: DateResolver;
  order: DateOrder;
  isUncertain: boolean;
}

const MAX_UNREADABLE_TEXT_LENGTH = 300;

function readTableDates(
  table: StatementTable,
  { dateColumns }: Layout,
  context: ParseContext,
  hintedOrder?: DateOrder,
): TableDates {
  const readingsByCell = new Map<string, DateReadings | undefined>();
  const parseCachedDate = (cell = ''): DateReadings | undefined => {
    if (!readingsByCell.has(cell)) readingsByCell.set(cell, parseDateCell(cell, true));
    return readingsByCell.get(cell);
  };
  const rowDates = table.rows.map(({ cells }) =>
    dateColumns.map(({ index }) => parseCachedDate(cells[index])).find(Boolean),
  );
  const printedDates = rowDates.filter((date) => date !== undefined);
  const undatedLines = table.rows
    .filter((_, index) => !rowDates[index])
    .map(({ cells }) => joinCells(cells));
  const contextLines = [
    ...table.contextLines,
    ...undatedLines.filter((_, index) => index === 0 || index === undatedLines.length - 1),
  ];
  const allCellDates = [...readingsByCell.values()].filter((date) => date !== undefined);
  const otherDates = [...allCellDates, ...contextLines.flatMap(findDatesInText)];
  const { order, isUncertain } = resolveDateOrder(
    { rowDates: printedDates, otherDates, header: dateColumns[0]?.header ?? '', hintedOrder },
    context,
  );
  const datesWithYear = allCellDates.filter((date) => date[order]?.year !== undefined);
  return {
    rowDates,
    order,
    isUncertain,
    resolveDate: createDateResolver(
      [...printedDates, ...datesWithYear],
      contextLines,
      order,
      context.today,
    ),
  };
}

function createTransaction(
  { entry, amountMinor }: SignedEntry,
  layout: Layout,
  context: ParseContext,
): ParsedTransaction {
  const { description, row } = entry;
  const cardLast4 = findCardLast4(
    description,
    layout.cardColumn && row.cells[layout.cardColumn.index],
  );
  const instalment =
    (layout.instalmentColumn && readInstalmentCell(row.cells, layout.instalmentColumn)) ??
    findInstalment(description, context);
  return {
    date: fromEpochDay(entry.epochDay),
    amountMinor,
    description,
    ...(cardLast4 && { cardLast4 }),
    ...(instalment && { instalment }),
  };
}

function selectBalanceFields({
  rows,
  reconciliation,
}: Reading): Pick<
  ParsedStatement,
  'balanceCheck' | `${'opening' | 'closing'}BalanceMinor` | 'closingBalanceDate'
> {
  const { check, openingMinor, closingMinor, closingEpochDay = 0 } = reconciliation;
  return {
    balanceCheck: check,
    ...(openingMinor !== undefined && { openingBalanceMinor: openingMinor }),
    ...(closingMinor !== undefined && {
      closingBalanceMinor: closingMinor,
      closingBalanceDate: fromEpochDay(Math.max(closingEpochDay, findLastEpochDay(rows))),
    }),
  };
}

/** The step that every tabular format shares: infers the layout, reads the rows and checks them against the balances. */
export function interpretTable(table: StatementTable, context: ParseContext): ParsedStatement {
  const columns = profileColumns(table);
  const layoutId = createLayoutId(columns);
  const hints = context.layoutHints?.layoutId === layoutId ? context.layoutHints : undefined;
  const layout = inferLayout(table, columns, context, hints?.columnRoles);
  const { fileCurrency, isForeignRow } = checkCurrency(columns, layout, context.currency);
  const dates = readTableDates(table, layout, context, hints?.dateOrder);

  const tableEntries = readEntries({
    table,
    layout,
    isForeignRow,
    isLiability: context.isLiability,
    ...dates,
  });
  if (tableEntries.entries.length > MAX_STATEMENT_ROWS)
    throw new StatementParseError('too-many-rows');
  const contextBalances = table.contextLines.flatMap((line) =>
    findStatedBalances(line, layout.numberFormat, dates.resolveDate),
  );
  const reading = selectReading(
    { ...tableEntries, statedBalances: [...contextBalances, ...tableEntries.statedBalances] },
    {
      layout,
      isLiability: context.isLiability,
      country: context.country,
      hintedConvention: hints?.signConvention,
    },
  );
  const rows = reading?.rows.filter(({ amountMinor }) => amountMinor !== 0) ?? [];
  if (!reading || rows.length === 0) throw new StatementParseError('no-rows');

  const { isComplete } = reading.reconciliation;
  const isMostlyUnreadable =
    tableEntries.unreadableLines.length > rows.length && !hints?.columnRoles;
  const doubts: LayoutDoubt[] = [];
  if (!isComplete && (layout.certainty === 'guess' || isMostlyUnreadable)) doubts.push('columns');
  if (dates.isUncertain) doubts.push('date-order');
  if (reading.isSignUncertain) doubts.push('sign');
  if (doubts.length > 0) {
    const guesses = { layoutId, dateOrder: dates.order, signConvention: reading.convention };
    throw new StatementParseError('layout-unclear', {
      question: createQuestion(doubts, { table, columns, layout }, guesses),
    });
  }

  const unreadableLines = [
    ...tableEntries.unreadableLines,
    ...reading.rejectedEntries.map(({ row }) => joinCells(row.cells)),
    ...(isComplete ? [] : [...tableEntries.undatedLines, ...table.unmappedLines]),
  ];
  return {
    status: 'parsed',
    transactions: rows.map((row) => createTransaction(row, layout, context)),
    unreadableRows: unreadableLines.map((line) => ({
      text: line.slice(0, MAX_UNREADABLE_TEXT_LENGTH),
    })),
    pendingRowCount: tableEntries.pendingRowCount,
    ...selectBalanceFields(reading),
    ...(fileCurrency && { fileCurrency }),
    layoutId,
    signConvention: reading.convention,
  };
}
