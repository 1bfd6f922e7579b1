import { z } from 'zod';

import { parseStoredValue } from '../../database/storedFormat';
import { fxRateSchema } from '../../domain/rates/fxRate';
import { getServices } from '../serviceRegistry';
import { useRatesStore } from './ratesStore';

/** Rates hold nothing of a user's, so the copy is shared and survives a sign-out. */
const STORAGE_KEY = 'kalends/rates/v1';

const cachedRatesSchema = z.object({
  rates: z.record(z.string(), fxRateSchema),
  refreshTimes: z.object({
    tableMs: z.number().optional(),
    currenciesMs: z.record(z.string(), z.number()),
  }),
});

/** Loads the device's copy of the rates. An unreadable copy is ignored and later replaced. */
export async function loadCachedRates(): Promise<void> {
  const cached = parseStoredValue(
    await getServices().storage.getItem(STORAGE_KEY),
    cachedRatesSchema,
  );
  if (cached) useRatesStore.setState({ ...cached, isLoading: false });
}

/**
 * Reads the rates of `currencies` from the server and caches them.
 * Rejects with an `AppError` and keeps the previous rates when the read fails.
 */
export async function pullRates(currencies: 'all' | readonly string[]): Promise<void> {
  const { clock, remoteDatabase, storage } = getServices();
  useRatesStore.setState({ isRefreshing: true });
  try {
    const documents = await remoteDatabase.listRates(currencies === 'all' ? undefined : currencies);
    const pulledRates = documents.flatMap((fields) => fxRateSchema.safeParse(fields).data ?? []);
    if (currencies === 'all' && pulledRates.length === 0) return;

    const nowMs = clock.getNowMs();
    const previous = useRatesStore.getState();
    const rates = {
      ...previous.rates,
      ...Object.fromEntries(pulledRates.map((rate) => [rate.code, rate])),
    };
    const refreshTimes =
      currencies === 'all'
        ? { tableMs: nowMs, currenciesMs: {} }
        : {
            ...previous.refreshTimes,
            currenciesMs: {
              ...previous.refreshTimes.currenciesMs,
              ...Object.fromEntries(currencies.map((currency) => [currency, nowMs])),
            },
          };
    useRatesStore.setState({ rates, refreshTimes });
    await storage.setItem(STORAGE_KEY, JSON.stringify({ rates, refreshTimes }));
  } finally {
    useRatesStore.setState({ isRefreshing: false, isLoading: false });
  }
}
