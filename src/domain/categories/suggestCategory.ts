import type { AccountType } from '../accounts/account';
import { isSpendingCategory, type CategoryId } from './categoryIds';
import type { RememberedCategories } from './categoryRule';
import { findCategoryTerms, type CategoryTermMatch } from './findCategoryTerms';
import { getMerchantKey } from './getMerchantKey';

export interface CategoryQuery {
  description: string;
  /** Negative is money out. */
  amountMinor: number;
  /** The account's country. */
  country: string;
  accountType?: AccountType;
  rememberedCategories?: RememberedCategories;
}

/** Shorter Latin terms from another country's table collide with ordinary words and names. */
const MIN_FOREIGN_TERM_LENGTH = 6;
const RANK_BY_KIND = {
  qualifiers: 4,
  merchants: 3,
  keywords: 3,
  hints: 1,
  refund: 0,
  personPayment: 0,
};
const FOREIGN_TERM_RANK = 2;
/** Credits from these merchants are refunds even when the description does not say so. */
const RETAIL_CATEGORIES: readonly CategoryId[] = ['shopping', 'groceries', 'food', 'travel'];

/** When unsure, returns `other` for money out and `income` (on a card, `transfer`) for money in. */
export function suggestCategory(query: CategoryQuery): CategoryId {
  const isCredit = query.amountMinor > 0;
  const remembered = query.rememberedCategories?.get(getMerchantKey(query.description));
  if (remembered && (isCredit || remembered !== 'income')) return remembered;

  const matches = removeContainedMatches(
    findCategoryTerms(query.description).filter(
      (match) => isApplicable(match, query.country) && (isCredit || !hasCategory(match, 'income')),
    ),
  );
  const category = isCredit
    ? classifyCredit(matches, query)
    : classifyDebit(matches, query.country);
  return isPrincipalMovement(query, category, matches) ? 'transfer' : category;
}

/** A trade or a loan's repayment is neither spending nor income; fees, taxes and dividends are. */
function isPrincipalMovement(
  { accountType, amountMinor }: CategoryQuery,
  category: CategoryId,
  matches: CategoryTermMatch[],
): boolean {
  if (accountType === 'loan') return amountMinor > 0 || category === 'other';
  if (accountType !== 'investment' || category === 'fees' || category === 'taxes') return false;
  return !matches.some((match) => hasCategory(match, 'income'));
}

function classifyDebit(matches: CategoryTermMatch[], country: string): CategoryId {
  const isPersonPayment = matches.some((match) => match.value.kind === 'personPayment');
  const candidates = isPersonPayment ? matches.filter((match) => !isPossibleName(match)) : matches;
  const category = selectBestMatch(candidates, country)?.value.category ?? 'other';
  const isBankOperation = category === 'cash' || category === 'transfer';
  return isBankOperation && matches.some((match) => hasCategory(match, 'fees')) ? 'fees' : category;
}

function classifyCredit(matches: CategoryTermMatch[], query: CategoryQuery): CategoryId {
  if (matches.some((match) => hasCategory(match, 'income'))) return 'income';
  const isCard = query.accountType === 'card';
  const isRefund = matches.some((match) => match.value.kind === 'refund');
  const best = selectBestMatch(matches, query.country)?.value;
  if (best?.category === 'transfer') return 'transfer';
  if (best && isSpendingCategory(best.category) && best.category !== 'taxes') {
    const isRetailer = best.kind === 'merchants' && RETAIL_CATEGORIES.includes(best.category);
    if (isRefund || isRetailer || (isCard && best.kind !== 'hints')) return best.category;
  }
  if (!isCard) return 'income';
  return isRefund ? 'other' : 'transfer';
}

function hasCategory(match: CategoryTermMatch, category: CategoryId): boolean {
  return match.value.category === category;
}

/** Hints other than bank wording include surnames and given names. */
function isPossibleName(match: CategoryTermMatch): boolean {
  return (
    match.value.kind === 'hints' && !hasCategory(match, 'fees') && !hasCategory(match, 'transfer')
  );
}

function isLocal({ value }: CategoryTermMatch, country: string): boolean {
  return value.countries?.includes(country) ?? true;
}

function isApplicable(match: CategoryTermMatch, country: string): boolean {
  if (isLocal(match, country)) return true;
  if (match.value.kind === 'hints') return false;
  return match.isCjk || match.end - match.start >= MIN_FOREIGN_TERM_LENGTH;
}

/** Keeps "uber eats" and drops the "uber" inside it. A hint leaves a term of its category alone. */
function removeContainedMatches(matches: CategoryTermMatch[]): CategoryTermMatch[] {
  return matches.filter(
    (inner) =>
      !matches.some(
        (outer) =>
          (outer.value.kind !== 'hints' || !hasCategory(outer, inner.value.category)) &&
          outer.start <= inner.start &&
          outer.end >= inner.end &&
          outer.end - outer.start > inner.end - inner.start,
      ),
  );
}

/** Among equal ranks the first match wins, because a merchant's name precedes its location. */
function selectBestMatch(
  matches: CategoryTermMatch[],
  country: string,
): CategoryTermMatch | undefined {
  let bestMatch: CategoryTermMatch | undefined;
  let bestRank = 0;
  for (const match of matches) {
    if (hasCategory(match, 'other')) continue;
    const rank = isLocal(match, country) ? RANK_BY_KIND[match.value.kind] : FOREIGN_TERM_RANK;
    if (rank > bestRank) {
      bestMatch = match;
      bestRank = rank;
    }
  }
  return bestMatch;
}
