import { shallow } from 'zustand/shallow';

import type { DataSnapshot } from '../../database/dataSnapshot';
import type { ProjectionSource } from '../../domain/projection/projectionSource';
import { useBillStore } from '../bills/billStore';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { selectDisplayCurrency } from '../rates/currencySelectors';
import { getCurrencyConverter } from '../rates/getCurrencyConverter';
import { useRatesStore } from '../rates/ratesStore';

let cache: { inputs: unknown[]; source: ProjectionSource } | undefined;

/** Returns the stored data that the source is built from, without the results of bill analysis. */
export function selectProjectionInputs(data: DataSnapshot): unknown[] {
  const { today, timeZone } = useDeviceStore.getState();
  const { accounts, calendarItems, transactionsByMonth, accountTotalsByMonth } = data;
  const { rates } = useRatesStore.getState();
  return [
    accounts,
    calendarItems,
    transactionsByMonth,
    accountTotalsByMonth,
    selectDisplayCurrency(data),
    rates,
    today,
    timeZone,
  ];
}

/** Returns the same object until an input changes, so that every screen shares one projection. */
export function getProjectionSource(): ProjectionSource {
  const data = useDataStore.getState();
  const { unconfirmedPayments } = useBillStore.getState();
  const inputs = [...selectProjectionInputs(data), unconfirmedPayments];
  if (cache && shallow(cache.inputs, inputs)) return cache.source;

  const { today, timeZone } = useDeviceStore.getState();
  const { transactionsByMonth, accountTotalsByMonth } = data;
  const source = {
    accounts: Object.values(data.accounts),
    ledger: { transactionsByMonth, accountTotalsByMonth },
    items: Object.values(data.calendarItems),
    unconfirmedPayments,
    converter: getCurrencyConverter(),
    today,
    timeZone,
  };
  cache = { inputs, source };
  return source;
}

/** Calls `listener` whenever the source may have changed. Returns the unsubscribe function. */
export function subscribeToProjectionSource(listener: () => void): () => void {
  const subscriptions = [
    useDataStore.subscribe(listener),
    useBillStore.subscribe(listener),
    useDeviceStore.subscribe(listener),
    useRatesStore.subscribe(listener),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
