import { getRateStatus, type RateStatus } from '../../domain/rates/getRateStatus';
import { useDeviceStore } from '../../state/deviceStore';
import { useRatesStore } from '../../state/rates/ratesStore';

/** Returns the age of the rates among `currencies`, or null when no rate is involved. */
export function useRateStatus(currencies: readonly string[]): RateStatus | null {
  const rates = useRatesStore((state) => state.rates);
  const nowMs = useDeviceStore((state) => state.nowMs);
  return getRateStatus(rates, currencies, nowMs);
}
