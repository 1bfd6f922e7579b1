import { normalizeText } from '../text/normalizeText';
import type { Transaction } from './transaction';

const ROW_SEPARATOR = '\u001e';

const searchTextsByArray = new WeakMap<readonly Transaction[], readonly string[]>();

/** Also drops apostrophes, so that `mcdonalds` finds `McDonald’s`. */
export function normalizeSearchText(text: string): string {
  return normalizeText(text).replaceAll("'", '').replaceAll('’', '');
}

function getSearchableText({ description, note }: Transaction): string {
  return note === undefined ? description : `${description} ${note}`;
}

/** Returns each row's normalized description and note, cached for the life of `transactions`. */
export function getSearchTexts(transactions: readonly Transaction[]): readonly string[] {
  let searchTexts = searchTextsByArray.get(transactions);
  if (searchTexts === undefined) {
    const texts = transactions.map(getSearchableText);
    // Without a JIT, one call for the whole array is several times faster than one per row.
    searchTexts = normalizeSearchText(texts.join(ROW_SEPARATOR)).split(ROW_SEPARATOR);
    const containsSeparator = searchTexts.length !== texts.length;
    if (containsSeparator) searchTexts = texts.map(normalizeSearchText);
    searchTextsByArray.set(transactions, searchTexts);
  }
  return searchTexts;
}

/** Whether `getSearchTexts` has a cached result for `transactions`. */
export function hasSearchTexts(transactions: readonly Transaction[]): boolean {
  return searchTextsByArray.has(transactions);
}
