import { useMemo } from 'react';

import { getLeftToSpend, type LeftToSpend } from '../../domain/projection/getLeftToSpend';
import { useDataStore } from '../../state/dataStore';
import { useProjectionSource } from './useProjectionSource';

export function useLeftToSpend(): LeftToSpend | null {
  const source = useProjectionSource();
  const plan = useDataStore((state) => state.user?.plan ?? 'free');
  return useMemo(() => getLeftToSpend(source, plan), [source, plan]);
}
