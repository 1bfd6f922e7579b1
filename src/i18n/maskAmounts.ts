import { formatMoney } from '../domain/money/formatMoney';

const MASK = '••••';
/** A number with its sign, separators and, in the capture group, a percent sign. */
const NUMBER_PATTERN = /[-−+]?[\d０-９]+(?:[.,'’\u00a0\u202f][\d０-９]+)*(\s?[%％])?/g;

/** Returns `$••••` or `•••• €`, which reveals neither the sign nor the digit count. */
export function formatMaskedMoney(currency: string, locale: string): string {
  return formatMoney({ amountMinor: 0, currency, locale, precision: 'whole' }).replace('0', MASK);
}

/** Masks every number except percentages, because free text does not mark which are amounts. */
export function maskNumbers(text: string): string {
  return text.replace(NUMBER_PATTERN, (match, percentSign) => (percentSign ? match : MASK));
}
