import type { TableRow } from '../statementTable';
import {
  convertToMinorUnits,
  hasFraction,
  isPlaceholder,
  type NumberFormat,
  parseAmountCell,
} from '../values/amountCell';

import type { Direction } from '../vocabulary/directionTerms';
import type { Column } from './profileColumns';

export interface AmountTerm {
  column: Column;
  role: 'amount' | 'debit' | 'credit';
  factor: Direction;
}

/** How a row's amount is computed: the sum of its terms' cells, each times its factor. */
export interface AmountPlan {
  terms: AmountTerm[];
  /** True when the headers say which way the money went. */
  isDirected: boolean;
}

export interface RowAmount {
  amountMinor: number;
  marker?: Direction;
  hasPlusSign: boolean;
  currency?: string;
}

const MAX_CANDIDATE_COLUMNS = 8;

/** Banks print debits with or without a minus sign; the minority sign in a column is a reversal. */
export function createDirectedTerm(column: Column, role: 'debit' | 'credit'): AmountTerm {
  const nonZeroAmounts = column.sampleAmounts.filter(({ numeral }) => /[1-9]/.test(numeral));
  const isPrintedNegative =
    nonZeroAmounts.filter(({ sign }) => sign === '-').length > nonZeroAmounts.length / 2;
  return { column, role, factor: (role === 'debit') === isPrintedNegative ? 1 : -1 };
}

export function createSinglePlan(column: Column): AmountPlan {
  return { terms: [{ column, role: 'amount', factor: 1 }], isDirected: false };
}

/** Alone, a column named "Debit" or "Credit" can hold the signed amounts of both directions. */
function createSingleColumnPlan(column: Column, role: 'debit' | 'credit'): AmountPlan {
  const isSigned = column.sampleAmounts.some(
    ({ sign, direction }) => sign === '-' || direction !== undefined,
  );
  return isSigned
    ? createSinglePlan(column)
    : { terms: [createDirectedTerm(column, role)], isDirected: true };
}

function createPairPlan(debit: Column, credit: Column, isDirected: boolean): AmountPlan {
  return {
    terms: [createDirectedTerm(debit, 'debit'), createDirectedTerm(credit, 'credit')],
    isDirected,
  };
}

export function readRowAmount(
  cells: string[],
  { terms }: AmountPlan,
  format: NumberFormat,
): RowAmount | 'empty' | 'unreadable' {
  let total: RowAmount | undefined;
  for (const { column, role, factor } of terms) {
    const cell = cells[column.index] ?? '';
    if (isPlaceholder(cell)) continue;
    const amount = parseAmountCell(cell);
    const amountMinor = amount && convertToMinorUnits(amount, format);
    if (!amount || amountMinor === undefined) return 'unreadable';
    total = {
      amountMinor: (total?.amountMinor ?? 0) + amountMinor * factor,
      marker: role === 'amount' ? amount.direction : undefined,
      hasPlusSign: amount.sign === '+',
      currency: amount.currency,
    };
  }
  return total ?? 'empty';
}

function hasNonZeroAmount(cell = ''): boolean {
  return /[1-9]/.test(cell) && parseAmountCell(cell) !== undefined;
}

/** True when both columns are used, but next to never in one row; a row of totals uses both. */
function areExclusive(left: Column, right: Column, rows: TableRow[]): boolean {
  const leftRows = rows.filter(({ cells }) => hasNonZeroAmount(cells[left.index]));
  const rightCount = rows.filter(({ cells }) => hasNonZeroAmount(cells[right.index])).length;
  const sharedCount = leftRows.filter(({ cells }) => hasNonZeroAmount(cells[right.index])).length;
  return sharedCount < Math.min(leftRows.length, rightCount) / 2;
}

function listPairs(lefts: Column[], rights: Column[]): [Column, Column][] {
  return lefts.flatMap((left) =>
    rights.filter((right) => right !== left).map((right): [Column, Column] => [left, right]),
  );
}

/** 2 for the account's currency, 1 more for a billed amount, and below 0 for another currency. */
export function rankMoneyColumn({ currencies, roles }: Column, currency: string): number {
  if (currencies.some((code) => code !== currency)) return -1;
  return (currencies.length > 0 ? 2 : 0) + Number(roles.isBilled);
}

/** The plans that the headers suggest, the most likely first. */
export function listLabelledPlans(
  columns: Column[],
  rows: TableRow[],
  currency: string,
): AmountPlan[] {
  const moneyColumns = columns
    .filter(({ kind }) => kind === 'number' || kind === 'empty')
    .sort((left, right) => rankMoneyColumn(right, currency) - rankMoneyColumn(left, currency));
  const [amounts = [], debits = [], credits = [], payments = []] = [
    'amount',
    'debit',
    'credit',
    'payment',
  ].map((role) =>
    moneyColumns.filter(({ roles }) => roles.money === role).slice(0, MAX_CANDIDATE_COLUMNS / 2),
  );
  // The partner of a lone debit or credit column may have a header that the vocabulary lacks.
  const unlabelled =
    amounts.length + payments.length + Math.min(debits.length, credits.length) === 0
      ? listUnlabelledMoneyColumns(columns)
      : [];
  const pairs = [
    ...listPairs(debits, credits),
    ...listPairs(payments, credits),
    ...listPairs(debits, payments),
    ...[
      ...listPairs([...amounts, ...unlabelled], [...credits, ...payments]),
      ...listPairs(debits, [...amounts, ...unlabelled]),
    ].filter(([left, right]) => areExclusive(left, right, rows)),
  ];
  // With one amount column per currency, the account's is used however few rows it has.
  const isOtherCurrency = (column: Column): boolean =>
    amounts.some(
      (other) =>
        rankMoneyColumn(other, currency) > rankMoneyColumn(column, currency) &&
        other.currencies.length + column.currencies.length > 0 &&
        areExclusive(other, column, rows),
    );
  const singleColumns = [...amounts, ...payments]
    .filter((column) => !isOtherCurrency(column))
    .sort((left, right) => rankMoneyColumn(right, currency) - rankMoneyColumn(left, currency));
  return [
    ...pairs.map(([debit, credit]) => createPairPlan(debit, credit, true)),
    ...singleColumns.map(createSinglePlan),
    ...debits.map((column) => createSingleColumnPlan(column, 'debit')),
    ...credits.map((column) => createSingleColumnPlan(column, 'credit')),
  ];
}

/** Number columns without a known header, less the row numbers and identifiers among them. */
export function listUnlabelledMoneyColumns(columns: Column[]): Column[] {
  const numberColumns = columns.filter(
    ({ kind, roles }) => kind === 'number' && roles.money === undefined,
  );
  const hasFractions = ({ sampleAmounts }: Column): boolean => sampleAmounts.some(hasFraction);
  const isIdentifier = ({ sampleCells }: Column): boolean =>
    sampleCells.some((cell) => /^(?:0\d+|\d{11,})$/.test(cell));
  const isCounter = ({ sampleCells }: Column): boolean =>
    sampleCells.every((cell, index) => /^\d$/.test(cell) || cell === String(index + 1));
  const moneyColumns = numberColumns.some(hasFractions)
    ? numberColumns.filter(
        (column) =>
          hasFractions(column) || !column.sampleCells.every((cell) => /^\d{4,}$/.test(cell)),
      )
    : numberColumns;
  return moneyColumns
    .filter((column) => !isIdentifier(column) && !isCounter(column))
    .slice(0, MAX_CANDIDATE_COLUMNS);
}

export function listUnlabelledPlans(moneyColumns: Column[], rows: TableRow[]): AmountPlan[] {
  const pairs = listPairs(moneyColumns, moneyColumns).filter(
    ([left, right]) => left.index < right.index && areExclusive(left, right, rows),
  );
  return [
    ...pairs.map(([debit, credit]) => createPairPlan(debit, credit, false)),
    ...moneyColumns.map(createSinglePlan),
  ];
}
