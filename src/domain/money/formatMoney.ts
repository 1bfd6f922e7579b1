import { getCurrencyExponent } from './currencies';
import { getDecimalSeparator, getNumberFormat } from './getNumberFormat';
import { createDecimalRatio, multiplyByRatio } from './ratio';

export interface LocalizedAmount {
  amountMinor: number;
  currency: string;
  /** A BCP 47 tag such as `pt-BR`. */
  locale: string;
}

export interface MoneyFormat extends LocalizedAmount {
  /** `always` adds a plus sign to a positive amount; `never` formats the absolute value. */
  sign?: 'auto' | 'always' | 'never';
  /** `whole` rounds to major units. */
  precision?: 'exact' | 'whole';
}

/** The three consecutive segments of a formatted amount: `44.612`, `,80` and ` €`. */
export interface MoneySegments {
  leadingText: string;
  fractionText: string;
  trailingText: string;
}

const MINUS_SIGN = '−';

/**
 * Formats an amount with its currency symbol and ISO 4217 decimals. The result is exact up to
 * 10^15 minor units, because a double keeps 15 significant digits.
 */
export function formatMoney(format: MoneyFormat): string {
  const { amountMinor, currency, locale, sign = 'auto', precision = 'exact' } = format;
  const exponent = getCurrencyExponent(currency);
  const fractionDigits = precision === 'whole' ? 0 : exponent;
  // Rounded here, so that the result does not depend on the rounding mode of the platform.
  const magnitude =
    precision === 'whole'
      ? multiplyByRatio(Math.abs(amountMinor), createDecimalRatio(1, -exponent))
      : Math.abs(amountMinor) / 10 ** exponent;
  const numberFormat = getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });

  const isSigned = sign === 'always' || (sign === 'auto' && amountMinor < 0);
  if (!isSigned || magnitude === 0) return numberFormat.format(magnitude);
  // Hermes on iOS has no `signDisplay`, so the negative pattern positions either sign.
  return numberFormat.format(-magnitude).replace(/[-−]/, amountMinor < 0 ? MINUS_SIGN : '+');
}

/** Splits the result of `formatMoney` around its decimals, which a large figure draws smaller. */
export function formatMoneySegments(format: MoneyFormat): MoneySegments {
  const text = formatMoney(format);
  const hasFraction = format.precision !== 'whole' && getCurrencyExponent(format.currency) > 0;
  const match = hasFraction ? /^(.*\d)(\D\d+)(\D*)$/.exec(text) : null;
  const [, leadingText = text, fractionText = '', trailingText = ''] = match ?? [];
  return { leadingText, fractionText, trailingText };
}

/** Formats an amount with its currency code, such as `500.00 BRL`, where a symbol is ambiguous. */
export function formatMoneyWithCode({ amountMinor, currency, locale }: LocalizedAmount): string {
  const exponent = getCurrencyExponent(currency);
  const numberFormat = getNumberFormat(locale, { minimumFractionDigits: exponent });
  return `${numberFormat.format(amountMinor / 10 ** exponent)} ${currency}`;
}

/** Returns the text of an amount field: no symbol and no grouping, such as `1234,50`. */
export function formatAmountInput({ amountMinor, currency, locale }: LocalizedAmount): string {
  const exponent = getCurrencyExponent(currency);
  return (amountMinor / 10 ** exponent).toFixed(exponent).replace('.', getDecimalSeparator(locale));
}

/** Returns the symbol that `formatMoney` uses for `currency` in `locale`. */
export function getCurrencySymbol(currency: string, locale: string): string {
  return formatMoney({ amountMinor: 0, currency, locale, precision: 'whole' })
    .replace('0', '')
    .trim();
}
