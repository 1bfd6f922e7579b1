import { CATEGORY_IDS, type CategoryId } from './categoryIds';
import { createTermMatcher, type TermMatch } from './createTermMatcher';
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

export interface CategoryTerm {
  kind: (typeof TERM_KINDS)[number] | 'refund';
  category: CategoryId;
  countries: readonly string[] | undefined;
}
export type CategoryTermMatch = TermMatch<CategoryTerm>;

function listTerms(table: TermTable): { term: string; value: CategoryTerm }[] {
  const parseList = (
    list: string | undefined,
    kind: CategoryTerm['kind'],
    category: CategoryId,
  ): { term: string; value: CategoryTerm }[] => {
    const value = { kind, category, countries: table.countries };
    return list?.split(',').map((term) => ({ term: term.trim(), value })) ?? [];
  };
  return [
    ...TERM_KINDS.flatMap((kind) =>
      CATEGORY_IDS.flatMap((category) => parseList(table[kind]?.[category], kind, category)),
    ),
    ...parseList(table.refundTerms, 'refund', 'other'),
  ];
}

// Built on first use, so that it adds nothing to the app's start.
let matchTerms: ((text: string) => CategoryTermMatch[]) | undefined;

/** Lists the table terms that occur in `description`, in order of position. */
export function findCategoryTerms(description: string): CategoryTermMatch[] {
  matchTerms ??= createTermMatcher(TERM_TABLES.flatMap(listTerms));
  return matchTerms(description);
}
