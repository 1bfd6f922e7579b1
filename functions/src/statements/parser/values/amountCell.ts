import { MAX_AMOUNT_MINOR } from '../../../../../src/domain/validation/fields';
import type { Direction } from '../vocabulary/directionTerms';
import { findCurrencyCode, isCurrencyMark } from './currencyMarks';

export type DecimalSeparator = '.' | ',';

export interface AmountCell {
  /** Digits with their points and commas, whose meaning depends on the file. */
  numeral: string;
  /** Parentheses and the Japanese triangle count as a minus sign. */
  sign?: '+' | '-';
  /** Stated by a marker such as CR or DR. */
  direction?: Direction;
  currency?: string;
}

export interface NumberFormat {
  decimalSeparator?: DecimalSeparator;
  currencyExponent: number;
}

const MAX_CELL_LENGTH = 40;
const PLAIN_AMOUNT = /^(-?)(\d+(?:[.,]\d{1,2})?)$/;
const AFFIXED_AMOUNT =
  /^(\D{0,10}?)((?:(?<!\p{L})[.,])?\d(?:[\d.,'’ ]*\d)?)(?:[.,]-{1,2}|\.)?(\D{0,12})$/u;
const GROUPED_INTEGER = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3})$/;
const SIGN_CHARACTERS = /[-+()△▲]/g;
const DIRECTIONS_BY_MARKER: Record<string, Direction> = {
  CR: 1,
  C: 1,
  H: 1,
  BIJ: 1,
  DR: -1,
  DB: -1,
  D: -1,
  S: -1,
  OD: -1,
  AF: -1,
};
const PLACEHOLDER = /^(?:[-_*./ ]*|n\/?a|null|nil|none|blank\.?|\p{Sc} ?-+|-+ ?\p{Sc})$/iu;

/** True for an empty cell and for what banks print in one. */
export function isPlaceholder(cell: string): boolean {
  return cell === '' || (cell.length <= 8 && PLACEHOLDER.test(cell));
}

/** The index of the decimal separator if `numeral` alone shows it, -1 if it has none, undefined for "1,234". */
function findDecimalIndex(numeral: string): number | undefined {
  const index = Math.max(numeral.lastIndexOf('.'), numeral.lastIndexOf(','));
  if (index === -1 || numeral.indexOf(numeral.charAt(index)) < index) return -1;
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(numeral) ? undefined : index;
}

function isValidNumeral(numeral: string): boolean {
  const decimalIndex = findDecimalIndex(numeral) ?? -1;
  if (decimalIndex === -1) return GROUPED_INTEGER.test(numeral);
  return (
    GROUPED_INTEGER.test(numeral.slice(0, decimalIndex)) &&
    /^\d+$/.test(numeral.slice(decimalIndex + 1))
  );
}

/** Undefined when `cell` is anything but one number with a sign, a currency and a marker. */
export function parseAmountCell(cell: string): AmountCell | undefined {
  if (cell.length > MAX_CELL_LENGTH) return undefined;
  const plain = PLAIN_AMOUNT.exec(cell);
  if (plain) return { numeral: plain[2] ?? '', sign: plain[1] ? '-' : undefined };

  const [, prefix = '', digits, suffix = ''] = AFFIXED_AMOUNT.exec(cell) ?? [];
  const numeral = digits?.replaceAll('’', "'");
  if (numeral === undefined || !isValidNumeral(numeral)) return undefined;
  const affixes = `${prefix} ${suffix}`;
  const amount: AmountCell = { numeral };
  if (/[-△▲]|\(.* .*\)/.test(affixes.replace(/\(\p{L}+\)/u, ''))) amount.sign = '-';
  else if (affixes.includes('+')) amount.sign = '+';

  // Shift_JIS stores the yen sign at the code point of the backslash.
  for (const mark of affixes
    .replace(SIGN_CHARACTERS, ' ')
    .split(/[\s.|*\\]+/)
    .filter(Boolean)) {
    const direction = DIRECTIONS_BY_MARKER[mark.toUpperCase()];
    if (direction !== undefined) amount.direction = direction;
    else if (isCurrencyMark(mark)) amount.currency ??= findCurrencyCode(mark);
    else return undefined;
  }
  return amount;
}

export function hasFraction({ numeral }: AmountCell): boolean {
  return (findDecimalIndex(numeral) ?? -1) >= 0;
}

/** The separator that most of the unambiguous `amounts` use or, by their grouping, imply. */
export function detectDecimalSeparator(amounts: AmountCell[]): DecimalSeparator | undefined {
  let pointLead = 0;
  for (const { numeral } of amounts) {
    const index = findDecimalIndex(numeral);
    if (index === undefined) continue;
    if (index >= 0) pointLead += numeral.charAt(index) === '.' ? 1 : -1;
    else pointLead += Number(numeral.includes(',')) - Number(numeral.includes('.'));
  }
  if (pointLead === 0) return undefined;
  return pointLead > 0 ? '.' : ',';
}

function resolveDecimalIndex(
  numeral: string,
  { decimalSeparator, currencyExponent }: NumberFormat,
): number {
  const knownIndex = findDecimalIndex(numeral);
  if (knownIndex !== undefined) return knownIndex;
  if (decimalSeparator !== undefined) return numeral.indexOf(decimalSeparator);
  return currencyExponent === 3 ? numeral.length - 4 : -1;
}

/** The amount in minor units, negative with a minus sign. Undefined when it is finer than the currency. */
export function convertToMinorUnits(amount: AmountCell, format: NumberFormat): number | undefined {
  const { numeral } = amount;
  const decimalIndex = resolveDecimalIndex(numeral, format);
  const integerDigits = (decimalIndex === -1 ? numeral : numeral.slice(0, decimalIndex)).replace(
    /\D/g,
    '',
  );
  const fractionDigits = decimalIndex === -1 ? '' : numeral.slice(decimalIndex + 1);
  const truncatedMinor = Number(
    integerDigits +
      fractionDigits.padEnd(format.currencyExponent, '0').slice(0, format.currencyExponent),
  );
  // Long runs of 0 or 9 are the rounding error of a binary float, as in 12.339999999999.
  const excessDigits = fractionDigits.slice(format.currencyExponent);
  if (!/^(?:0*$|0{5}|9{5})/.test(excessDigits) || truncatedMinor >= MAX_AMOUNT_MINOR)
    return undefined;
  const magnitude = truncatedMinor + Number(excessDigits.startsWith('9'));
  return amount.sign === '-' && magnitude > 0 ? -magnitude : magnitude;
}
