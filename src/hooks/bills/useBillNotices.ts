import { useMemo } from 'react';

import { type BillNotice, listBillNotices } from '../../domain/bills/billNotices';
import { useDataStore } from '../../state/dataStore';
import { useProjectionSource } from '../projection/useProjectionSource';
import { useAreFiguresReady } from '../useAreFiguresReady';
import { useDoubtfulMatches } from './useBillSuggestions';

/** Returns the open notices, the most urgent first. */
export function useBillNotices(): BillNotice[] {
  const source = useProjectionSource();
  const dismissals = useDataStore((state) => state.dismissals);
  const areFiguresReady = useAreFiguresReady();
  const doubtfulMatches = useDoubtfulMatches();

  return useMemo(() => {
    if (!areFiguresReady) return [];
    // A payday that may have arrived is asked about, not reported as missing.
    const matchedKeys = doubtfulMatches.map(({ occurrence }) => occurrence.key);
    return listBillNotices(source, dismissals).filter(
      (notice) => notice.kind !== 'late-payday' || !matchedKeys.includes(notice.occurrence.key),
    );
  }, [source, dismissals, areFiguresReady, doubtfulMatches]);
}
