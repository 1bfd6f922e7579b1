import type { Aggregates } from '../../domain/assistant/aggregates';
import { buildAggregates } from '../../domain/assistant/buildAggregates';
import { useDataStore } from '../dataStore';
import { getFormat } from '../getFormat';
import { getProjectionSource } from '../projection/getProjectionSource';

/** The result is complete only once the history is downloaded and loaded. */
export function getAggregates(): Aggregates {
  const { transactionsByMonth, budgets, goals, user } = useDataStore.getState();
  return buildAggregates({
    projectionSource: getProjectionSource(),
    transactionsByMonth,
    budgets: Object.values(budgets),
    goals: Object.values(goals),
    plan: user?.plan ?? 'free',
    firstDayOfWeek: getFormat().firstDayOfWeek,
  });
}
