import { getCurrentBalances } from '../accounts/balances';
import type { Steps } from '../bills/steps';
import type { Budget } from '../budgets/budget';
import { listBudgetStatuses } from '../budgets/budgetStatus';
import { isPayableKind } from '../calendar/calendarItem';
import { listOverdue } from '../calendar/dueBills';
import { listOccurrences } from '../calendar/occurrences';
import {
  addDays,
  addMonths,
  getLastDay,
  getMonth,
  listMonths,
  type Day,
  type DayRange,
} from '../dates/day';
import type { Goal } from '../goals/goal';
import { listGoalProgress } from '../goals/goalProgress';
import { getNetWorth, listAccountBalances } from '../netWorth/getNetWorth';
import { sumBalancesByCurrency } from '../netWorth/summarizeBalances';
import type { PlanId } from '../plans/planLimits';
import { getLeftToSpend } from '../projection/getLeftToSpend';
import type { ProjectionSource } from '../projection/projectionSource';
import { getCashFlow } from '../spending/getCashFlow';
import { getSpendingByCategory } from '../spending/getSpendingBreakdown';
import {
  createMonthPeriod,
  createWeekPeriod,
  getComparisonRange,
  getElapsedRange,
  shiftPeriod,
} from '../spending/period';
import type { SpendingSource } from '../spending/spendingSource';
import { MAX_LIST_LENGTH, MAX_MONTH_COUNT, type Aggregates, type Totals } from './aggregates';
import { redactAccountNumbers } from './redactAccountNumbers';

export interface AggregateInput {
  /** Passed on unchanged, because results are cached for it. */
  projectionSource: ProjectionSource;
  /** The whole history. */
  transactionsByMonth: SpendingSource['transactionsByMonth'];
  budgets: readonly Budget[];
  goals: readonly Goal[];
  plan: PlanId;
  firstDayOfWeek: number;
}

type AggregateSource = AggregateInput & ProjectionSource;

/** Each `sum…` function adds the currencies that it had to leave out. */
type MissingCurrencies = Set<string>;

function sumRange(source: SpendingSource, range: DayRange, missing: MissingCurrencies): Totals {
  const { incomeMinor, missingCurrencies } = getCashFlow(source, range);
  for (const currency of missingCurrencies) missing.add(currency);
  const { parts } = getSpendingByCategory(source, range);
  return {
    incomeMinor,
    spendMinorByCategory: Object.fromEntries(
      parts.map(({ category, spentMinor }) => [category, spentMinor]),
    ),
  };
}

function listRecentRanges({ today, firstDayOfWeek }: AggregateSource): DayRange[] {
  const week = createWeekPeriod(today, firstDayOfWeek);
  return [
    getComparisonRange(createMonthPeriod(getMonth(today)), today),
    getComparisonRange(week, today),
    getElapsedRange(week, today),
    getElapsedRange(shiftPeriod(week, -1), today),
    { start: addDays(today, -6), end: today },
    { start: addDays(today, -29), end: today },
  ];
}

function sumNetWorth(
  source: AggregateSource,
  missing: MissingCurrencies,
): Pick<Aggregates, 'netWorth' | 'netWorthByCurrency'> {
  const { total, subtotals } = getNetWorth(source, source.plan);
  if (total) {
    for (const currency of total.missingCurrencies) missing.add(currency);
    return { netWorth: { assetsMinor: total.assetsMinor, liabilitiesMinor: total.debtsMinor } };
  }
  const assetsByCurrency = sumBalancesByCurrency(
    listAccountBalances(source).filter(
      ({ account, balanceMinor }) => !account.isArchived && balanceMinor > 0,
    ),
  );
  return {
    netWorthByCurrency: subtotals.map(({ currency, amountMinor }) => {
      const assetsMinor = assetsByCurrency[currency] ?? 0;
      return { currency, assetsMinor, liabilitiesMinor: assetsMinor - amountMinor };
    }),
  };
}

function sumCalendar(
  source: AggregateSource,
  missing: MissingCurrencies,
): Pick<Aggregates, 'upcomingBills' | 'nextPayday'> {
  const { items, today, timeZone, converter } = source;
  const rangeEnd = getLastDay(addMonths(getMonth(today), 1));
  const unpaid = listOccurrences({ items, rangeStart: today, rangeEnd, timeZone }).filter(
    ({ isPaid }) => !isPaid,
  );
  const bills = [
    ...listOverdue(items, today),
    ...unpaid.filter(({ content }) => isPayableKind(content.kind)),
  ];

  const subtotalsByDay: Record<Day, Record<string, number>> = {};
  for (const { day, content } of bills) {
    if (content.amountMinor === undefined || content.currency === undefined) continue;
    // Overdue bills share one entry, which keeps the list short.
    const subtotals = (subtotalsByDay[day < today ? (bills[0]?.day ?? day) : day] ??= {});
    subtotals[content.currency] = (subtotals[content.currency] ?? 0) + content.amountMinor;
  }
  const upcomingBills = Object.entries(subtotalsByDay).map(([date, subtotals]) => {
    const { totalMinor, missingCurrencies } = converter.convertTotal(subtotals);
    for (const currency of missingCurrencies) missing.add(currency);
    return { date, amountMinor: totalMinor };
  });
  const nextPayday = unpaid.find(({ content }) => content.kind === 'payday')?.day;
  return { upcomingBills, ...(nextPayday && { nextPayday }) };
}

function sumLeftToSpend(
  source: AggregateSource,
  missing: MissingCurrencies,
): Pick<Aggregates, 'leftToSpend' | 'nextPayday'> {
  const leftToSpend = getLeftToSpend(source.projectionSource, source.plan);
  if (!leftToSpend) return {};
  const { total, subtotals, lastDay, nextPayday } = leftToSpend;
  for (const currency of total?.missingCurrencies ?? []) missing.add(currency);
  const amounts = (total ? [total] : subtotals).map(({ currency, amountMinor }) => ({
    currency,
    amountMinor,
  }));
  // This payday skips one whose salary arrived early.
  return { leftToSpend: { endDay: lastDay, amounts }, ...(nextPayday && { nextPayday }) };
}

function listGoals(
  { goals, accounts, ledger, converter, today }: AggregateSource,
  accountsById: SpendingSource['accounts'],
): Aggregates['goals'] {
  const balances = getCurrentBalances(accounts, ledger, today);
  return listGoalProgress(goals, { accounts: accountsById, balances, converter, today })
    .flatMap((progress) => (progress.status === 'unknown' ? [] : [progress]))
    .slice(0, MAX_LIST_LENGTH)
    .map(
      ({ goal: { name, targetMinor, currency, deadline }, savedMinor, neededPerMonthMinor }) => ({
        name: redactAccountNumbers(name),
        targetMinor,
        savedMinor,
        currency,
        ...(deadline && { deadline }),
        ...(neededPerMonthMinor !== null && { monthlyMinor: neededPerMonthMinor }),
      }),
    );
}

/**
 * Computes what the assistant may see, with the functions behind the screens. An absent field is
 * omitted, never `undefined`, which a callable would send as `null`.
 */
export function* buildAggregates(input: AggregateInput): Steps<Aggregates> {
  const source = { ...input.projectionSource, ...input };
  const { today, converter, firstDayOfWeek } = source;
  const accounts = Object.fromEntries(source.accounts.map((account) => [account.id, account]));
  const spendingSource = {
    transactionsByMonth: source.transactionsByMonth,
    accounts,
    converter,
    today,
  };
  const missing: MissingCurrencies = new Set();

  const months: Aggregates['months'] = [];
  for (const month of listMonths(
    addMonths(getMonth(today), 1 - MAX_MONTH_COUNT),
    getMonth(today),
  )) {
    const totals = sumRange(spendingSource, createMonthPeriod(month), missing);
    if (totals.incomeMinor !== 0 || Object.keys(totals.spendMinorByCategory).length > 0)
      months.push({ month, ...totals });
    yield;
  }
  const dayRanges: NonNullable<Aggregates['dayRanges']> = [];
  for (const range of listRecentRanges(source)) {
    dayRanges.push({ ...range, ...sumRange(spendingSource, range, missing) });
    yield;
  }
  const budgets = listBudgetStatuses(source.budgets, spendingSource).map(
    ({ budget, spentMinor }) => ({
      category: budget.category,
      limitMinor: budget.monthlyLimitMinor,
      currency: budget.currency,
      spentMinor,
    }),
  );
  const goals = listGoals(source, accounts);
  const netWorth = sumNetWorth(source, missing);
  yield;
  const calendar = sumCalendar(source, missing);
  yield;

  return {
    today,
    currency: converter.currency,
    firstDayOfWeek,
    months,
    dayRanges,
    budgets,
    goals,
    ...netWorth,
    ...calendar,
    ...sumLeftToSpend(source, missing),
    missingCurrencies: [...missing].sort(),
  };
}
