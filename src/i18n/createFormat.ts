import type { Day } from '../domain/dates/day';
import {
  formatAmountInput,
  formatMoney,
  formatMoneySegments,
  type MoneyFormat,
  type MoneySegments,
} from '../domain/money/formatMoney';
import { getNumberFormat } from '../domain/money/getNumberFormat';
import { parseAmountInput } from '../domain/money/parseAmountInput';
import type { Language } from '../domain/users/user';
import { createDateFormat, type DateFormat } from './createDateFormat';
import { formatCompactMoney } from './formatCompactMoney';
import { getFirstDayOfWeek } from './getFirstDayOfWeek';
import { getLocale } from './languages';
import { formatMaskedMoney, maskNumbers } from './maskAmounts';
import { getCountryName, getCurrencyName } from './regionNames';

export interface MoneyOptions extends Pick<MoneyFormat, 'sign' | 'precision'> {
  /** Ignores `areAmountsHidden`. For editors, invoices and other text that needs the real amount. */
  isAlwaysVisible?: boolean;
}

export interface FormatOptions {
  language: Language;
  country: string | undefined;
  today: Day;
  timeZone: string;
  /** Overrides the convention of `country`. */
  firstDayOfWeek?: number;
  /** Overrides the convention of `language` and `country`. */
  uses24HourClock?: boolean;
  areAmountsHidden?: boolean;
}

export interface Format extends DateFormat {
  language: Language;
  locale: string;
  /** 0 is Sunday. */
  firstDayOfWeek: number;
  formatMoney(amountMinor: number, currency: string, options?: MoneyOptions): string;
  formatMoneySegments(amountMinor: number, currency: string, options?: MoneyOptions): MoneySegments;
  formatCompactMoney(amountMinor: number, currency: string): string;
  /** Applies `areAmountsHidden` to stored text that may contain amounts. */
  maskAmountsInText(text: string): string;
  /** Returns the initial text of an amount field. */
  formatAmountInput(amountMinor: number, currency: string): string;
  /** Returns signed minor units, or null when `text` is not an amount in `currency`. */
  parseAmount(text: string, currency: string): number | null;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** `ratio` 0.08 gives 8%. */
  formatPercent(ratio: number, maximumFractionDigits?: number): string;
  getCurrencyName(code: string): string;
  getCountryName(code: string): string;
}

export function createFormat({
  language,
  country,
  today,
  timeZone,
  firstDayOfWeek,
  uses24HourClock,
  areAmountsHidden = false,
}: FormatOptions): Format {
  const locale = getLocale(language, country);
  const isMasked = (options?: MoneyOptions): boolean =>
    areAmountsHidden && !options?.isAlwaysVisible;

  return {
    ...createDateFormat({ language, locale, today, timeZone, uses24HourClock }),
    language,
    locale,
    firstDayOfWeek: firstDayOfWeek ?? getFirstDayOfWeek(country),
    formatMoney: (amountMinor, currency, options) =>
      isMasked(options)
        ? formatMaskedMoney(currency, locale)
        : formatMoney({ amountMinor, currency, locale, ...options }),
    formatMoneySegments: (amountMinor, currency, options) =>
      isMasked(options)
        ? { leadingText: formatMaskedMoney(currency, locale), fractionText: '', trailingText: '' }
        : formatMoneySegments({ amountMinor, currency, locale, ...options }),
    formatCompactMoney: (amountMinor, currency) =>
      isMasked()
        ? formatMaskedMoney(currency, locale)
        : formatCompactMoney({ amountMinor, currency, locale }, language),
    maskAmountsInText: (text) => (isMasked() ? maskNumbers(text) : text),
    formatAmountInput: (amountMinor, currency) =>
      formatAmountInput({ amountMinor, currency, locale }),
    parseAmount: (text, currency) => parseAmountInput({ text, currency, locale }),
    formatNumber: (value, maximumFractionDigits = 0) =>
      getNumberFormat(locale, { maximumFractionDigits }).format(value),
    formatPercent: (ratio, maximumFractionDigits = 0) =>
      getNumberFormat(locale, { style: 'percent', maximumFractionDigits }).format(ratio),
    getCurrencyName: (code) => getCurrencyName(code, language),
    getCountryName: (code) => getCountryName(code, language),
  };
}
