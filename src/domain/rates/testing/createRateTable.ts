import type { FxRate, RateTable } from '../fxRate';

/** Builds a table from latest rates, or from partial documents. */
export function createRateTable(rates: Record<string, number | Partial<FxRate>>): RateTable {
  return Object.fromEntries(
    Object.entries(rates).map(([code, rate]) => [
      code,
      {
        code,
        rateUsd: 1,
        sourceTimeMs: 0,
        fetchedAtMs: 0,
        monthlyRatesUsd: {},
        ...(typeof rate === 'number' ? { rateUsd: rate } : rate),
      },
    ]),
  );
}
