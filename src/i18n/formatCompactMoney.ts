import { getCurrencyExponent } from '../domain/money/currencies';
import { formatMoney, type LocalizedAmount } from '../domain/money/formatMoney';
import { getNumberFormat } from '../domain/money/getNumberFormat';
import type { Language } from '../domain/users/user';

interface CompactUnits {
  /** The factor between one suffix and the next. */
  base: number;
  suffixes: readonly string[];
}

// Hermes on iOS has no `notation: 'compact'`.
const UNITS_BY_LANGUAGE: Record<Language, CompactUnits> = {
  en: { base: 1e3, suffixes: ['K', 'M', 'B', 'T'] },
  pt: { base: 1e3, suffixes: ['\u00a0mil', '\u00a0mi', '\u00a0bi', '\u00a0tri'] },
  es: { base: 1e3, suffixes: ['\u00a0mil', '\u00a0M', '\u00a0mil\u00a0M', '\u00a0B'] },
  fr: { base: 1e3, suffixes: ['\u00a0k', '\u00a0M', '\u00a0Md', '\u00a0Bn'] },
  de: { base: 1e3, suffixes: ['\u00a0Tsd.', '\u00a0Mio.', '\u00a0Mrd.', '\u00a0Bio.'] },
  it: { base: 1e3, suffixes: ['K', '\u00a0Mln', '\u00a0Mld', '\u00a0Bln'] },
  ja: { base: 1e4, suffixes: ['万', '億', '兆'] },
  zh: { base: 1e4, suffixes: ['万', '亿', '万亿'] },
};

const MIN_COMPACT_VALUE = 10_000;

/** Returns `$44.6K` or `¥4.5万`, and the whole amount below `MIN_COMPACT_VALUE`. */
export function formatCompactMoney(amount: LocalizedAmount, language: Language): string {
  const wholeText = formatMoney({ ...amount, precision: 'whole' });
  let value = Math.abs(amount.amountMinor) / 10 ** getCurrencyExponent(amount.currency);
  if (value < MIN_COMPACT_VALUE) return wholeText;

  const { base, suffixes } = UNITS_BY_LANGUAGE[language];
  let suffixIndex = -1;
  while (Math.round(value) >= base && suffixIndex < suffixes.length - 1) {
    value /= base;
    suffixIndex += 1;
  }
  const numberFormat = getNumberFormat(amount.locale, {
    maximumFractionDigits: value < 100 ? 1 : 0,
  });
  return wholeText.replace(/\d(.*\d)?/, numberFormat.format(value) + suffixes[suffixIndex]);
}
