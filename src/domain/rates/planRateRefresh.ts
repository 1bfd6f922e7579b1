import { MS_PER_DAY, MS_PER_MINUTE } from '../dates/day';

const CURRENCY_REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;
const TABLE_REFRESH_INTERVAL_MS = MS_PER_DAY;

/** When this device last read the rates from the server. */
export interface RefreshTimes {
  /** Absent until the first read that returned rates. */
  tableMs?: number;
  currenciesMs: Record<string, number>;
}

/** Returns `all` when the whole table is due, and otherwise the due ones of `currenciesInUse`. */
export function planRateRefresh(
  { tableMs, currenciesMs }: RefreshTimes,
  currenciesInUse: readonly string[],
  nowMs: number,
): 'all' | string[] {
  // The absolute difference also covers a device clock that was set back.
  const isDue = (refreshedAtMs: number, intervalMs: number): boolean =>
    Math.abs(nowMs - refreshedAtMs) >= intervalMs;
  if (tableMs === undefined || isDue(tableMs, TABLE_REFRESH_INTERVAL_MS)) return 'all';
  return [...new Set(currenciesInUse)].filter((currency) =>
    isDue(currenciesMs[currency] ?? tableMs, CURRENCY_REFRESH_INTERVAL_MS),
  );
}
