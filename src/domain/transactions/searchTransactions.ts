import { CATEGORY_IDS, type CategoryId } from '../categories/categoryIds';
import { getCurrencyExponent } from '../money/currencies';
import { parseAmountInput } from '../money/parseAmountInput';
import { getSearchTexts, normalizeSearchText } from './searchIndex';
import type { Transaction } from './transaction';

export interface SearchQuery {
  text: string;
  /** Decides how an amount in `text` is read. */
  locale: string;
  /** Translated labels, which the search also matches. */
  categoryNames?: Partial<Record<CategoryId, string>>;
}

type WordMatcher = (transaction: Transaction, searchText: string) => boolean;

interface AmountRange {
  minMinor: number;
  maxMinor: number;
}

const MIN_CATEGORY_PREFIX_LENGTH = 3;
const EMPTY_RANGE: AmountRange = { minMinor: 1, maxMinor: 0 };

/** `12` matches 12.00 to 12.99, and `12.50` only itself. The sign is ignored. */
function getAmountRange(word: string, currency: string, locale: string): AmountRange {
  const minMinor = parseAmountInput({ text: word.replace(/^[-+−]/, ''), currency, locale });
  if (minMinor === null) return EMPTY_RANGE;
  const minorPerMajor = 10 ** getCurrencyExponent(currency);
  const isWhole = minMinor % minorPerMajor === 0 && !/[.,]\d{1,2}$/.test(word);
  return { minMinor, maxMinor: isWhole ? minMinor + minorPerMajor - 1 : minMinor };
}

function createWordMatcher(word: string, { locale, categoryNames = {} }: SearchQuery): WordMatcher {
  if (/\d/.test(word)) {
    const rangesByCurrency: Record<string, AmountRange> = {};
    return ({ amountMinor, currency }, searchText) => {
      const range = (rangesByCurrency[currency] ??= getAmountRange(word, currency, locale));
      const magnitude = amountMinor < 0 ? -amountMinor : amountMinor;
      return (
        (magnitude >= range.minMinor && magnitude <= range.maxMinor) || searchText.includes(word)
      );
    };
  }
  const categories = CATEGORY_IDS.filter((category) => {
    const name = normalizeSearchText(categoryNames[category] ?? '');
    return word.length >= MIN_CATEGORY_PREFIX_LENGTH ? name.startsWith(word) : name === word;
  });
  if (categories.length === 0) return (_, searchText) => searchText.includes(word);
  return ({ category }, searchText) => searchText.includes(word) || categories.includes(category);
}

/**
 * Returns a function that keeps the rows in which every word of the query occurs: in the
 * description or note, ignoring case and accents, or as the amount or the category's name.
 */
export function createTransactionSearch(
  query: SearchQuery,
): (transactions: readonly Transaction[]) => readonly Transaction[] {
  const words = normalizeSearchText(query.text).split(/\s+/).filter(Boolean);
  if (words.length === 0) return (transactions) => transactions;
  const isMatch = words
    .map((word) => createWordMatcher(word, query))
    .reduce(
      (left, right) => (transaction, searchText) =>
        left(transaction, searchText) && right(transaction, searchText),
    );

  return (transactions) => {
    const searchTexts = getSearchTexts(transactions);
    return transactions.filter((transaction, index) =>
      isMatch(transaction, searchTexts[index] ?? ''),
    );
  };
}
