import { useMemo } from 'react';

import { MS_PER_DAY, toEpochDay } from '../../domain/dates/day';
import { suggestTransferPairs, type TransferPair } from '../../domain/imports/transferPairs';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';

export function useTransferPairs(): TransferPair[] {
  const transactionsByMonth = useDataStore((state) => state.transactionsByMonth);
  const accounts = useDataStore((state) => state.accounts);
  const dismissals = useDataStore((state) => state.dismissals);
  const isHistoryLoaded = useDataStore((state) => state.isHistoryLoaded);
  const todayMs = useDeviceStore((state) => toEpochDay(state.today) * MS_PER_DAY);
  return useMemo(
    () =>
      isHistoryLoaded
        ? suggestTransferPairs({ transactionsByMonth, accounts, dismissals }, todayMs)
        : [],
    [isHistoryLoaded, transactionsByMonth, accounts, dismissals, todayMs],
  );
}
