import { MS_PER_DAY } from '../dates/day';
import type { RateTable } from './fxRate';

const STALE_RATE_AGE_MS = MS_PER_DAY;

export interface RateStatus {
  /** The source's time of the oldest rate involved. */
  sourceTimeMs: number;
  isStale: boolean;
}

/**
 * Returns the age of the rates behind a conversion among `currencies`, or null when no rate is
 * involved: `currencies` are all the same, or none is in `rates`.
 */
export function getRateStatus(
  rates: RateTable,
  currencies: readonly string[],
  nowMs: number,
): RateStatus | null {
  if (new Set(currencies).size < 2) return null;
  const sourceTimesMs = currencies.flatMap((currency) => rates[currency]?.sourceTimeMs ?? []);
  if (sourceTimesMs.length === 0) return null;
  const sourceTimeMs = Math.min(...sourceTimesMs);
  return { sourceTimeMs, isStale: nowMs - sourceTimeMs > STALE_RATE_AGE_MS };
}
