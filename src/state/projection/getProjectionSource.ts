import { shallow } from 'zustand/shallow';

import type { DataSnapshot } from '../../database/dataSnapshot';
import type { ProjectionSource } from '../../domain/projection/projectionSource';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { selectDisplayCurrency } from '../rates/currencySelectors';
import { getCurrencyConverter } from '../rates/getCurrencyConverter';
import { useRatesStore } from '../rates/ratesStore';

let cache: { inputs: unknown[]; source: ProjectionSource } | undefined;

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
  const inputs = selectProjectionInputs(data);
  if (cache && shallow(cache.inputs, inputs)) return cache.source;

  const { today, timeZone } = useDeviceStore.getState();
  const { transactionsByMonth, accountTotalsByMonth } = data;
  const source = {
    accounts: Object.values(data.accounts),
    ledger: { transactionsByMonth, accountTotalsByMonth },
    items: Object.values(data.calendarItems),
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
    useDeviceStore.subscribe(listener),
    useRatesStore.subscribe(listener),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
