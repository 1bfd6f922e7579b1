import type { Month } from '../../domain/dates/day';
import { useCurrencyConverter } from '../rates/useCurrencyConverter';
import { useFormat } from '../useFormat';

/**
 * Returns an amount in the display currency, such as `≈ $13.20`. Undefined when `currency` is the
 * display currency or has no rate.
 */
export function useConvertedText(
  amountMinor: number | undefined,
  currency: string,
  month?: Month,
): string | undefined {
  const converter = useCurrencyConverter();
  const format = useFormat();
  if (amountMinor === undefined || currency === converter.currency) return undefined;
  const convertedMinor = converter.convert(amountMinor, currency, { month });
  if (convertedMinor === null) return undefined;
  return `≈ ${format.formatMoney(convertedMinor, converter.currency)}`;
}
