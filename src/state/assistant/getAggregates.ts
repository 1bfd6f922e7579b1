import type { Aggregates } from '../../domain/assistant/aggregates';
import { buildAggregates } from '../../domain/assistant/buildAggregates';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { getFormat } from '../getFormat';
import { getCurrencyConverter } from '../rates/getCurrencyConverter';

/** The result is complete only once the history is downloaded and loaded. */
export function getAggregates(): Aggregates {
  const data = useDataStore.getState();
  const { transactionsByMonth, accountTotalsByMonth } = data;
  const { today, timeZone } = useDeviceStore.getState();
  return buildAggregates({
    accounts: Object.values(data.accounts),
    ledger: { transactionsByMonth, accountTotalsByMonth },
    items: Object.values(data.calendarItems),
    budgets: Object.values(data.budgets),
    goals: Object.values(data.goals),
    plan: data.user?.plan ?? 'free',
    converter: getCurrencyConverter(),
    firstDayOfWeek: getFormat().firstDayOfWeek,
    today,
    timeZone,
  });
}
