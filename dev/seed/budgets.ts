import { listDueBudgetAlerts } from '../../src/domain/alerts/listDueBudgetAlerts';
import { listBudgetStatuses } from '../../src/domain/budgets/budgetStatus';
import { buildBudget } from '../../src/domain/budgets/testing/buildBudget';
import {
  addMonths,
  getFirstDay,
  getLastDay,
  getMonth,
  MS_PER_HOUR,
} from '../../src/domain/dates/day';
import type { Goal } from '../../src/domain/goals/goal';
import { createCurrencyConverter } from '../../src/domain/rates/createCurrencyConverter';
import { buildLedger } from '../../src/domain/testing/ledgerBuilders';
import type { SeedContext, SeedDocuments } from './seedTypes';

/** Includes the alerts that the sample spending has already caused, so that none fires at sign-in. */
export function createBudgetSeed(context: SeedContext): SeedDocuments {
  const { accounts, transactions, today, nowMs } = context;
  const budgets = [
    buildBudget({ category: 'groceries', monthlyLimitMinor: 420_00 }),
    buildBudget({ category: 'food', monthlyLimitMinor: 550_00 }),
    buildBudget({ category: 'transport', monthlyLimitMinor: 160_00, alertAtPercent: 90 }),
    buildBudget({ category: 'insurance', monthlyLimitMinor: 135_00 }),
  ];
  const statuses = listBudgetStatuses(budgets, {
    ...buildLedger(transactions),
    accounts: Object.fromEntries(accounts.map((account) => [account.id, account])),
    converter: createCurrencyConverter({
      rates: {},
      currency: 'USD',
      currentMonth: getMonth(today),
    }),
    today,
  });
  return { budgets, alerts: listDueBudgetAlerts(statuses, [], nowMs - MS_PER_HOUR) };
}

export function createGoalSeed({ accounts, today, nowMs }: SeedContext): SeedDocuments {
  const month = getMonth(today);
  const startDate = getFirstDay(addMonths(month, -3));
  const hasSavingsAccount = accounts.some(({ id }) => id === 'us-savings');
  const goals: Goal[] = [
    {
      id: 'trip',
      name: 'Summer in Portugal',
      targetMinor: 3_000_00,
      currency: 'EUR',
      deadline: getLastDay(addMonths(month, 5)),
      manualProgressMinor: 1_350_00,
      baseline: { date: startDate, savedMinor: 200_00 },
      createdAtMs: nowMs,
    },
    {
      id: 'emergency-fund',
      name: 'Emergency fund',
      targetMinor: hasSavingsAccount ? 22_000_00 : 10_000_00,
      currency: 'USD',
      deadline: getLastDay(addMonths(month, 11)),
      accountId: hasSavingsAccount ? 'us-savings' : 'us-checking',
      manualProgressMinor: 0,
      baseline: { date: startDate, savedMinor: hasSavingsAccount ? 12_600_00 : 4_500_00 },
      createdAtMs: nowMs,
    },
  ];
  return { goals };
}
