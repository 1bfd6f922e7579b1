import { useMemo } from 'react';

import type { Alert } from '../../domain/alerts/alert';
import { useDataStore } from '../../state/dataStore';

/** Returns every alert, newest first. */
export function useAlerts(): Alert[] {
  const alerts = useDataStore((state) => state.alerts);
  return useMemo(
    () => Object.values(alerts).sort((a, b) => b.createdAtMs - a.createdAtMs),
    [alerts],
  );
}
