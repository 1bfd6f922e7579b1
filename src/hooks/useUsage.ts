import { getMonth } from '../domain/dates/day';
import {
  getCurrentCounter,
  getUsage,
  type MeteredFeature,
  type Usage,
} from '../domain/usage/usageCounter';
import { useDataStore } from '../state/dataStore';
import { useDeviceStore } from '../state/deviceStore';

/** This month's use of a metered feature, as of the last pull. */
export function useUsage(feature: MeteredFeature): Usage {
  const counters = useDataStore((state) => state.usageCounters);
  const plan = useDataStore((state) => state.user?.plan ?? 'free');
  const month = useDeviceStore((state) => getMonth(state.today));
  return getUsage(getCurrentCounter(counters, month), plan, feature);
}
