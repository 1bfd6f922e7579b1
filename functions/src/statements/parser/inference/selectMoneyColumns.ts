import type { TableRow } from '../statementTable';
import { hasFraction, type NumberFormat, parseAmountCell } from '../values/amountCell';
import { AVAILABLE_HEADER } from '../vocabulary/headerTerms';
import { foldLabel } from '../vocabulary/terms';
import {
  type AmountPlan,
  createSinglePlan,
  listLabelledPlans,
  listUnlabelledMoneyColumns,
  listUnlabelledPlans,
  rankMoneyColumn,
  readRowAmount,
} from './amountPlans';
import type { Column } from './profileColumns';

export interface MoneyColumns {
  plan: AmountPlan;
  balanceColumn?: Column;
  /** `proven` by the running balance, `likely` from headers or values, or one `guess` among several. */
  certainty: 'proven' | 'likely' | 'guess';
}

interface Candidate {
  plan: AmountPlan;
  amounts: (number | undefined)[];
  nonZeroCount: number;
}

/** The share of the running balance's steps that must equal the amounts for the columns to count as proven. */
export const MIN_PROOF_SHARE = 0.6;
const MIN_COVERAGE_SHARE = 0.9;

function readAmounts(
  rows: TableRow[],
  plan: AmountPlan,
  format: NumberFormat,
): (number | undefined)[] {
  return rows.map(({ cells }) => {
    const amount = readRowAmount(cells, plan, format);
    if (typeof amount === 'string') return undefined;
    return amount.marker ? Math.abs(amount.amountMinor) * amount.marker : amount.amountMinor;
  });
}

/** Compares magnitudes only, because the signs are not known yet. */
function measureStepShare(
  amounts: (number | undefined)[],
  balances: (number | undefined)[],
): number {
  let [stepCount, matchedCount, sumMinor] = [0, 0, 0];
  let previousMinor: number | undefined;
  balances.forEach((balanceMinor, index) => {
    sumMinor += amounts[index] ?? 0;
    if (balanceMinor === undefined) return;
    if (previousMinor !== undefined && (sumMinor !== 0 || balanceMinor !== previousMinor)) {
      stepCount += 1;
      matchedCount += Number(Math.abs(balanceMinor - previousMinor) === Math.abs(sumMinor));
    }
    [previousMinor, sumMinor] = [balanceMinor, 0];
  });
  return stepCount === 0 ? 0 : matchedCount / stepCount;
}

function findProvenColumns(
  candidates: Candidate[],
  balanceColumns: Column[],
  rows: TableRow[],
  format: NumberFormat,
): MoneyColumns | undefined {
  let best: { share: number; columns?: MoneyColumns } = { share: 0 };
  for (const balanceColumn of balanceColumns) {
    const balances = readAmounts(rows, createSinglePlan(balanceColumn), format);
    for (const { plan, amounts } of candidates) {
      if (plan.terms.some(({ column }) => column === balanceColumn)) continue;
      const share = Math.max(
        measureStepShare(amounts, balances),
        measureStepShare(amounts.toReversed(), balances.toReversed()),
      );
      if (share >= MIN_PROOF_SHARE && share > best.share)
        best = { share, columns: { plan, balanceColumn, certainty: 'proven' } };
    }
  }
  return best.columns;
}

/** Drops the plans that leave rows without an amount which another plan fills. */
function selectWidestCoverage(candidates: Candidate[]): Candidate[] {
  const maxCount = Math.max(1, ...candidates.map(({ nonZeroCount }) => nonZeroCount));
  return candidates.filter(({ nonZeroCount }) => nonZeroCount >= maxCount * MIN_COVERAGE_SHARE);
}

/** Two columns that are both named "Amount", with different values and nothing to tell them apart. */
function hasCompetingCandidate(
  best: Candidate,
  candidates: Candidate[],
  currency: string,
): boolean {
  const describePlan = ({ plan }: Candidate): string =>
    plan.terms
      .map(({ column }) => `${column.roles.money ?? ''} ${rankMoneyColumn(column, currency)}`)
      .join();
  return candidates.some(
    (other) =>
      describePlan(other) === describePlan(best) && other.amounts.join() !== best.amounts.join(),
  );
}

/** Among unlabelled columns, only amounts come as a debit and credit pair, have both signs or have decimals alone. */
function findEvidentCandidate(candidates: Candidate[]): Candidate | undefined {
  const filters: ((candidate: Candidate) => boolean)[] = [
    () => true,
    ({ plan }) => plan.terms.length === 2,
    ({ plan }) => plan.terms.some(({ column }) => column.sampleAmounts.some(hasFraction)),
    ({ amounts }) => amounts.some((amountMinor) => amountMinor !== undefined && amountMinor < 0),
  ];
  return filters
    .map((filter) => candidates.filter(filter))
    .find((matches) => matches.length === 1)?.[0];
}

function listBalanceColumns(columns: Column[]): Column[] {
  const balanceColumns = columns.filter(
    ({ kind, roles }) => kind === 'number' && roles.money === 'balance',
  );
  const bookedColumns = balanceColumns.filter(
    ({ header }) => !AVAILABLE_HEADER.test(foldLabel(header)),
  );
  return bookedColumns.length > 0 ? bookedColumns : balanceColumns;
}

/** `rows` are consecutive rows of the table. Undefined when no column holds amounts. */
export function selectMoneyColumns(
  columns: Column[],
  rows: TableRow[],
  format: NumberFormat,
  currency: string,
): MoneyColumns | undefined {
  // Undated rows can itemize a dated one in a column of their own, so they do not count for coverage.
  const datedRows = rows.map(
    ({ cells }) =>
      columns.some(({ kind, index }) => kind === 'date' && cells[index]) &&
      cells.some(parseAmountCell),
  );
  const countedRows = datedRows.includes(true) ? datedRows : rows.map(() => true);
  const createCandidate = (plan: AmountPlan): Candidate => {
    const amounts = readAmounts(rows, plan, format);
    return {
      plan,
      amounts,
      nonZeroCount: amounts.filter((amountMinor, index) => amountMinor && countedRows[index])
        .length,
    };
  };
  const unlabelledColumns = listUnlabelledMoneyColumns(columns);
  const labelled = listLabelledPlans(columns, rows, currency).map(createCandidate);
  const unlabelled = listUnlabelledPlans(unlabelledColumns, rows).map(createCandidate);
  const balanceColumns = listBalanceColumns(columns);

  const [likely, ...otherLikely] = selectWidestCoverage(labelled);
  const provable = likely ? [likely, ...otherLikely, ...unlabelled] : unlabelled;
  // Of the balances before and after each row, the one after is printed last.
  const proven = findProvenColumns(
    provable,
    [...unlabelledColumns, ...balanceColumns].reverse(),
    rows,
    format,
  );
  if (proven) return proven;

  const balanceColumn = balanceColumns[0];
  if (likely)
    return {
      plan: likely.plan,
      balanceColumn,
      certainty: hasCompetingCandidate(likely, otherLikely, currency) ? 'guess' : 'likely',
    };
  const joinCountedAmounts = ({ amounts }: Candidate): string =>
    amounts.filter((_, index) => countedRows[index]).join();
  const widest = selectWidestCoverage(unlabelled).filter(
    (candidate, index, all) =>
      all.findIndex((other) => joinCountedAmounts(other) === joinCountedAmounts(candidate)) ===
      index,
  );
  const evident = findEvidentCandidate(widest);
  const plan = (evident ?? widest[0])?.plan;
  return plan && { plan, balanceColumn, certainty: evident ? 'likely' : 'guess' };
}
