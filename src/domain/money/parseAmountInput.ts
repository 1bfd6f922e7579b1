import { MAX_AMOUNT_MINOR } from '../validation/fields';
import { getCurrencyExponent, listCurrencySymbols } from './currencies';
import { getCurrencySymbol } from './formatMoney';
import { getDecimalSeparator } from './getNumberFormat';

export interface AmountInput {
  text: string;
  currency: string;
  /** A BCP 47 tag such as `pt-BR`. */
  locale: string;
}

interface DecimalDigits {
  integerDigits: string;
  fractionDigits: string;
}

const MAX_TEXT_LENGTH = 64;

/** Digits in groups of three (`1,234,567`), or in the Indian grouping (`12,34,567`). */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?(?:,\d{2})+,\d{3}$/;

/** Ways of writing a currency that its locale data lacks. */
const INFORMAL_SYMBOLS: Partial<Record<string, string[]>> = {
  BRL: ['$', 'real', 'reais'],
  CHF: ['Fr.', 'Fr', 'SFr.'],
  CNY: ['块'],
  EUR: ['euro', 'euros'],
  HKD: ['元'],
  INR: ['Rs.', 'Rs'],
  TWD: ['元'],
};

/** Maps the output of full-width, Arabic and Persian keypads to ASCII. */
function normalizeCharacters(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Both Arabic-Indic digit blocks start at a multiple of 16.
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[\u200e\u200f]/g, '')
      .replace(/[−–—ー]/g, '-')
      .replace(/[’‘٬]/g, "'")
      .replace(/[。٫]/g, '.')
      .replace(/、/g, ',')
      .toUpperCase()
  );
}

/**
 * Removes the code and one symbol of `currency`, as in `$12 MXN`. Another currency's symbol stays
 * and fails the parse.
 */
function removeCurrencySymbol(text: string, currency: string, locale: string): string {
  const textWithoutCode = text.replace(
    new RegExp(`^\\s*([-+]?)${currency}(?![A-Z])|${currency}\\s*$`),
    '$1',
  );
  const symbol = [
    getCurrencySymbol(currency, locale),
    ...listCurrencySymbols(currency),
    ...(INFORMAL_SYMBOLS[currency] ?? []),
  ]
    .map(normalizeCharacters)
    .sort((a, b) => b.length - a.length)
    .find((candidate) => textWithoutCode.includes(candidate));
  if (symbol === undefined) return textWithoutCode;
  const symbolIndex = textWithoutCode.indexOf(symbol);
  const prefix = textWithoutCode.slice(0, symbolIndex);
  const suffix = textWithoutCode.slice(symbolIndex + symbol.length);
  return /\d/.test(prefix) && /\d/.test(suffix) ? text : prefix + suffix;
}

/** Rewrites regional ways of writing an amount with plain separators. */
function normalizeNotation(text: string, exponent: number): string {
  const plainText = text
    .trim()
    // `12,-`, `12.--` and `500/-` are whole amounts.
    .replace(/(\d)[.,/]-{1,2}$/, '$1')
    // In Spain, `12'50` is 12.50.
    .replace(/^([\d.]+)'(\d{2})$/, '$1,$2');
  // In Colombia and Mexico, `1'500.000` is 1,500,000.
  return exponent < 3 ? plainText.replace(/'(?=\d{3}([.,])\d{3}(?!\d))/, '$1') : plainText;
}

function parseIntegerDigits(text: string): string | null {
  return /^\d*$/.test(text) || GROUPED_INTEGER.test(text) ? text.replace(/\D/g, '') : null;
}

/**
 * Either `.` or `,` can be the decimal separator, because a keypad follows the device's region and
 * not the app's language. Only `1.234` and `1,234` are ambiguous, and `locale` decides those.
 */
function splitDigits(text: string, exponent: number, locale: string): DecimalDigits | null {
  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  if (isAmbiguous && text.includes(getDecimalSeparator(locale))) {
    return exponent < 3
      ? null
      : { integerDigits: text.slice(0, -4), fractionDigits: text.slice(-3) };
  }
  const wholeDigits = parseIntegerDigits(text);
  if (wholeDigits !== null) return { integerDigits: wholeDigits, fractionDigits: '' };

  const [, integerText = '', separator, fractionDigits = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (separator === undefined || integerText.includes(separator)) return null;
  const integerDigits = parseIntegerDigits(integerText);
  return integerDigits === null ? null : { integerDigits, fractionDigits };
}

/**
 * Parses typed or pasted `text` into signed minor units of `currency`. Returns null when `text` is
 * not an amount, has more decimals than `currency`, or exceeds `MAX_AMOUNT_MINOR`. It never rounds.
 */
export function parseAmountInput({ text, currency, locale }: AmountInput): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const exponent = getCurrencyExponent(currency);
  // In France and Portugal, `12€50` is 12.50.
  const amountText = normalizeCharacters(text).replace(/(\d) ?€ ?(\d{2})$/, '$1,$2€');
  const numberText = removeCurrencySymbol(amountText, currency, locale);
  return parseScaledInteger(normalizeNotation(numberText, exponent), exponent, locale);
}

/** Parses a typed number that is not money, such as a quantity, by the rules of `parseAmountInput`. */
export function parseDecimalInput(
  text: string,
  maxFractionDigits: number,
  locale: string,
): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const scaledValue = parseScaledInteger(normalizeCharacters(text), maxFractionDigits, locale);
  return scaledValue === null ? null : scaledValue / 10 ** maxFractionDigits;
}

/** Returns the number in `text` × 10^`exponent`, or null when that is not an integer. */
function parseScaledInteger(text: string, exponent: number, locale: string): number | null {
  const signedText = text.trim();
  const unsignedText = signedText.replace(/^[-+]\s*/, '');
  if (!/\d/.test(unsignedText)) return null;

  const digits = splitDigits(unsignedText, exponent, locale);
  if (digits === null) return null;
  const fractionDigits = digits.fractionDigits.replace(/0+$/, '');
  if (fractionDigits.length > exponent) return null;

  const magnitudeMinor = Number(digits.integerDigits + fractionDigits.padEnd(exponent, '0'));
  if (magnitudeMinor > MAX_AMOUNT_MINOR) return null;
  return signedText.startsWith('-') && magnitudeMinor > 0 ? -magnitudeMinor : magnitudeMinor;
}
