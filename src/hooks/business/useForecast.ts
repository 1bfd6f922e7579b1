import { useMemo } from 'react';

import { type Forecast, getForecast } from '../../domain/business/forecast';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { useLedger } from '../accounts/useLedger';
import { useCalendarItems } from '../calendar/useCalendarItems';
import { useCurrencyConverter } from '../rates/useCurrencyConverter';
import { useAreFiguresReady } from '../useAreFiguresReady';
import { useInvoices } from './useInvoices';

/** Returns undefined until the history and the rates are loaded. */
export function useForecast(): Forecast | undefined {
  const isHistoryLoaded = useDataStore((state) => state.isHistoryLoaded);
  const isReady = useAreFiguresReady() && isHistoryLoaded;
  const accounts = useDataStore((state) => state.accounts);
  const ledger = useLedger();
  const items = useCalendarItems();
  const invoices = useInvoices();
  const converter = useCurrencyConverter();
  const today = useDeviceStore((state) => state.today);

  return useMemo(
    () =>
      isReady ? getForecast({ ...ledger, accounts, items, invoices, converter, today }) : undefined,
    [isReady, ledger, accounts, items, invoices, converter, today],
  );
}
