import type { Month } from '../dates/day';
import { convertAmount, convertParts, type Conversion } from '../money/convertAmount';
import type { FxRate, RateTable } from './fxRate';

/** Minor units by currency code. */
export type AmountsByCurrency = Readonly<Record<string, number>>;

export interface ConvertedTotal {
  totalMinor: number;
  /** The currencies that have no rate and are left out of `totalMinor`, in alphabetical order. */
  missingCurrencies: string[];
}

export interface ConversionOptions {
  /** A closed month converts at its closing rate. Any other month, or none, uses the latest rate. */
  month?: Month;
  /** Defaults to the converter's `currency`. */
  targetCurrency?: string;
}

export interface CurrencyConverter {
  /** The default target currency. */
  currency: string;
  /** Returns null when a rate is missing. */
  convert(amountMinor: number, sourceCurrency: string, options?: ConversionOptions): number | null;
  /** Returns parts that add up to `convert` of their sum, or null when a rate is missing. */
  convertParts(
    partsMinor: readonly number[],
    sourceCurrency: string,
    options?: ConversionOptions,
  ): readonly number[] | null;
  /** Converts each currency's subtotal once and adds the results. */
  convertTotal(amounts: AmountsByCurrency, options?: ConversionOptions): ConvertedTotal;
}

interface ConverterInput {
  rates: RateTable;
  currency: string;
  currentMonth: Month;
}

/** A month without its own rate uses the previous known one, or the earliest before the history. */
function getClosingRateUsd({ monthlyRatesUsd, rateUsd }: FxRate, month: Month): number {
  const closingRateUsd = monthlyRatesUsd[month];
  if (closingRateUsd !== undefined) return closingRateUsd;
  const knownMonths = Object.keys(monthlyRatesUsd).sort();
  const nearestMonth = knownMonths.findLast((knownMonth) => knownMonth < month) ?? knownMonths[0];
  return (nearestMonth === undefined ? undefined : monthlyRatesUsd[nearestMonth]) ?? rateUsd;
}

export function createCurrencyConverter(input: ConverterInput): CurrencyConverter {
  const { rates, currency, currentMonth } = input;

  function getRateUsd(code: string, month: Month): number | undefined {
    const rate = rates[code];
    return rate && (month < currentMonth ? getClosingRateUsd(rate, month) : rate.rateUsd);
  }

  function getConversion(sourceCurrency: string, options: ConversionOptions = {}): Conversion {
    const { month = currentMonth, targetCurrency = currency } = options;
    const ratesUsd: Record<string, number | undefined> = {};
    if (sourceCurrency !== targetCurrency) {
      ratesUsd[sourceCurrency] = getRateUsd(sourceCurrency, month);
      ratesUsd[targetCurrency] = getRateUsd(targetCurrency, month);
    }
    return { sourceCurrency, targetCurrency, ratesUsd };
  }

  const convert: CurrencyConverter['convert'] = (amountMinor, sourceCurrency, options) => {
    const { targetCurrency, ratesUsd } = getConversion(sourceCurrency, options);
    return convertAmount({ amountMinor, sourceCurrency, targetCurrency, ratesUsd });
  };

  return {
    currency,
    convert,
    convertParts: (partsMinor, sourceCurrency, options) =>
      convertParts({ partsMinor, ...getConversion(sourceCurrency, options) }),
    convertTotal(amounts, options) {
      let totalMinor = 0;
      const missingCurrencies: string[] = [];
      for (const sourceCurrency in amounts) {
        const amountMinor = amounts[sourceCurrency] ?? 0;
        if (amountMinor === 0) continue;
        const convertedMinor = convert(amountMinor, sourceCurrency, options);
        if (convertedMinor === null) missingCurrencies.push(sourceCurrency);
        else totalMinor += convertedMinor;
      }
      return { totalMinor, missingCurrencies: missingCurrencies.sort() };
    },
  };
}
