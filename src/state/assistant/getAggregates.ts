import type { Aggregates } from '../../domain/assistant/aggregates';
import { buildAggregates } from '../../domain/assistant/buildAggregates';
import { runInSlices } from '../bills/runInSlices';
import { useDataStore } from '../dataStore';
import { getFormat } from '../getFormat';
import { getProjectionSource } from '../projection/getProjectionSource';

/**
 * Runs in slices, because a long history takes several frames. The result is complete only once the
 * history is downloaded and loaded, and undefined when the user signed out meanwhile.
 */
export async function getAggregates(): Promise<Aggregates | undefined> {
  const { transactionsByMonth, budgets, goals, user } = useDataStore.getState();
  const steps = buildAggregates({
    projectionSource: getProjectionSource(),
    transactionsByMonth,
    budgets: Object.values(budgets),
    goals: Object.values(goals),
    plan: user?.plan ?? 'free',
    firstDayOfWeek: getFormat().firstDayOfWeek,
  });
  return runInSlices(steps, () => useDataStore.getState().user?.id !== user?.id);
}
