import type { CategoryId } from '../categoryIds';

/**
 * Comma-separated terms per category. Case, accents, spaces and punctuation are ignored.
 * A term matches whole words; a leading or trailing `*` lifts the word boundary on that side.
 * Terms of 7 or more characters also match as a prefix, and Chinese and Japanese terms anywhere.
 * Terms under `other` assign no category: they mask shorter terms inside them ("apple pay").
 */
export type TermsByCategory = Partial<Record<CategoryId, string>>;

export interface TermTable {
  /** ISO 3166 codes where every term applies; omitted for worldwide terms. */
  countries?: readonly string[];
  /** Bank operations and store departments, which outrank a merchant ("Tesco petrol"). */
  qualifiers?: TermsByCategory;
  merchants?: TermsByCategory;
  /** Trades and kinds of bill. */
  keywords?: TermsByCategory;
  /** Ambiguous terms, used only when nothing else matches. */
  hints?: TermsByCategory;
  /** Wording that marks a credit as a refund. */
  refundTerms?: string;
  /** Ways of paying a person, whose name must not be read as a hint ("Zelle to J Church"). */
  personPaymentTerms?: string;
}
