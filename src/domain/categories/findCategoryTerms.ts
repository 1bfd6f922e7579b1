import { CATEGORY_IDS, type CategoryId } from './categoryIds';
import { createTermMatcher, type Term, type TermMatch } from './createTermMatcher';
import { CHINESE_TERMS } from './terms/chinese';
import { COMMONWEALTH_TERMS, NORTH_AMERICAN_TERMS } from './terms/english';
import { FRENCH_TERMS } from './terms/french';
import { GERMAN_TERMS } from './terms/german';
import { ITALIAN_TERMS } from './terms/italian';
import { JAPANESE_TERMS } from './terms/japanese';
import { PORTUGUESE_TERMS } from './terms/portuguese';
import { SPANISH_TERMS } from './terms/spanish';
import type { TermTable } from './terms/termTable';
import { WORLDWIDE_TERMS } from './terms/worldwide';

const TERM_TABLES = [
  NORTH_AMERICAN_TERMS,
  COMMONWEALTH_TERMS,
  PORTUGUESE_TERMS,
  SPANISH_TERMS,
  FRENCH_TERMS,
  GERMAN_TERMS,
  ITALIAN_TERMS,
  JAPANESE_TERMS,
  CHINESE_TERMS,
  WORLDWIDE_TERMS,
];
const TERM_KINDS = ['qualifiers', 'merchants', 'keywords', 'hints'] as const;
const MIN_TRUNCATED_LENGTH = 6;

export interface CategoryTerm {
  kind: (typeof TERM_KINDS)[number] | 'refund' | 'personPayment';
  category: CategoryId;
  countries: readonly string[] | undefined;
}
export type CategoryTermMatch = TermMatch<CategoryTerm>;

function listTerms(table: TermTable): Term<CategoryTerm>[] {
  const parseList = (
    list: string | undefined,
    kind: CategoryTerm['kind'],
    category: CategoryId,
  ): Term<CategoryTerm>[] => {
    const value = { kind, category, countries: table.countries };
    return list?.split(',').map((term) => ({ term: term.trim(), value })) ?? [];
  };
  return [
    ...TERM_KINDS.flatMap((kind) =>
      CATEGORY_IDS.flatMap((category) => parseList(table[kind]?.[category], kind, category)),
    ),
    ...parseList(table.refundTerms, 'refund', 'other'),
    ...parseList(table.personPaymentTerms, 'personPayment', 'other'),
  ];
}

/** Banks cut names short, so the start of a one-word keyword (`restauran`, `superm`) is a hint. */
function listTruncations({ term, value }: Term<CategoryTerm>): Term<CategoryTerm>[] {
  if (value.kind !== 'keywords' || !/^[a-z]+\*?$/.test(term)) return [];
  const hint: CategoryTerm = { ...value, kind: 'hints' };
  return Array.from({ length: Math.max(0, term.length - MIN_TRUNCATED_LENGTH) }, (_, index) => ({
    term: term.slice(0, MIN_TRUNCATED_LENGTH + index),
    isWholeWord: true,
    value: hint,
  }));
}

function listAllTerms(): Term<CategoryTerm>[] {
  const terms = TERM_TABLES.flatMap(listTerms);
  return [...terms, ...terms.flatMap(listTruncations)];
}

// Built on first use, so that it adds nothing to the app's start.
let matchTerms: ((text: string) => CategoryTermMatch[]) | undefined;

/** Lists the table terms that occur in `description`, in order of position. */
export function findCategoryTerms(description: string): CategoryTermMatch[] {
  matchTerms ??= createTermMatcher(listAllTerms());
  return matchTerms(description);
}
