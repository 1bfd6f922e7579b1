import type { Account } from '../accounts/account';
import type { Occurrence } from '../calendar/occurrences';
import type { CategoryId } from '../categories/categoryIds';
import { isPayingAccount } from '../projection/projectionSource';
import type { CurrencyConverter } from '../rates/createCurrencyConverter';
import { isInScope } from '../spending/moneyScope';
import { isImported, type Transaction } from '../transactions/transaction';
import { containsKey, type PayeeEntry } from './payeeIndex';

/** A weekend and a public holiday together move a payment by up to this many days. */
export const CLEAR_DISTANCE_DAYS = 5;
const FIXED_TOLERANCE = 0.25;
const VARIABLE_TOLERANCE = 0.5;
const CATEGORY_TOLERANCE = 0.2;
const VARIABLE_CATEGORIES: (CategoryId | undefined)[] = ['utilities', 'transfer'];
/** Categories so specific that an unknown payee in them may be the bill's. */
const BILL_CATEGORIES: CategoryId[] = ['housing', 'utilities', 'insurance', 'income'];
const PURCHASE_CATEGORIES: CategoryId[] = [
  'food',
  'groceries',
  'shopping',
  'cash',
  'travel',
  'gifts',
];

export type MatchConfidence = 'clear' | 'doubtful';

/** What is known about a series before its occurrences are matched. */
export interface SeriesProfile {
  /** The item's merchant key and the payees of its linked transactions. */
  payeeKeys: string[];
  titleKey: string;
  /** The payees in the ledger that are the same as, or similar to, those keys. */
  relatedKeys: ReadonlySet<string>;
  /** The accounts of its linked transactions. */
  accountIds: string[];
  /** The unsigned amount of the latest linked transaction. */
  lastPaidMinor: number | undefined;
}

export interface MatchInput {
  occurrence: Occurrence;
  entry: PayeeEntry;
  profile: SeriesProfile;
  distanceDays: number;
  /** Whether the payee also charges the account between this series' occurrences. */
  isSharedPayee: boolean;
  converter: CurrencyConverter;
  accountsById: ReadonlyMap<string | undefined, Account>;
}

export interface MatchRating {
  confidence: MatchConfidence;
  /** The relative difference from the expected amount. */
  deviation: number;
}

function getDeviation({ occurrence, entry, profile, converter }: MatchInput): number | undefined {
  const { amountMinor, currency } = occurrence.content;
  if (amountMinor === undefined || currency === undefined) return undefined;
  const { transaction } = entry;
  const paid = transaction.original?.currency === currency ? transaction.original : transaction;
  const paidMinor = Math.abs(paid.amountMinor);
  if (paidMinor === profile.lastPaidMinor && comparePayee(profile, entry) === 'same') return 0;
  const expectedMinor =
    paid.currency === currency
      ? amountMinor
      : converter.convert(amountMinor, currency, { targetCurrency: paid.currency });
  return expectedMinor ? Math.abs(paidMinor - expectedMinor) / expectedMinor : Infinity;
}

export function comparePayee(
  { payeeKeys, titleKey }: Pick<SeriesProfile, 'payeeKeys' | 'titleKey'>,
  { payeeKey }: Pick<PayeeEntry, 'payeeKey'>,
): 'same' | 'similar' | 'different' {
  if (payeeKey === '') return 'different';
  if (payeeKey === titleKey || payeeKeys.includes(payeeKey)) return 'same';
  const isSimilar = (key: string): boolean =>
    containsKey(payeeKey, key) || containsKey(key, payeeKey);
  return isSimilar(titleKey) || payeeKeys.some(isSimilar) ? 'similar' : 'different';
}

function isContradictoryPurchase({ content }: Occurrence, { category }: Transaction): boolean {
  return PURCHASE_CATEGORIES.includes(category) && category !== content.category;
}

function rateSamePayee(
  input: MatchInput,
  deviation: number | undefined,
): MatchConfidence | undefined {
  const { occurrence, entry, isSharedPayee } = input;
  if (deviation === 0) return 'clear';
  if (isSharedPayee)
    return deviation !== undefined && deviation <= FIXED_TOLERANCE ? 'doubtful' : undefined;
  const isVariable = VARIABLE_CATEGORIES.includes(
    occurrence.content.category ?? entry.transaction.category,
  );
  const tolerance = isVariable ? VARIABLE_TOLERANCE : FIXED_TOLERANCE;
  const isPlausible = deviation !== undefined && deviation <= tolerance;
  return isPlausible && !PURCHASE_CATEGORIES.includes(entry.transaction.category)
    ? 'clear'
    : 'doubtful';
}

function rateSimilarPayee(
  input: MatchInput,
  deviation: number | undefined,
): MatchConfidence | undefined {
  const { profile, entry } = input;
  // "Amazon" is not "Amazon Prime", while "Netflix Los Gatos" is "Netflix".
  const isBroaderPayee = profile.payeeKeys.some((key) => containsKey(key, entry.payeeKey));
  const isPurchase = isContradictoryPurchase(input.occurrence, entry.transaction);
  if (deviation === 0) return isBroaderPayee || isPurchase ? 'doubtful' : 'clear';
  if (deviation === undefined) return input.isSharedPayee ? undefined : 'doubtful';
  return deviation <= (input.isSharedPayee ? FIXED_TOLERANCE : VARIABLE_TOLERANCE) && !isPurchase
    ? 'doubtful'
    : undefined;
}

function rateDifferentPayee(
  input: MatchInput,
  deviation: number | undefined,
): MatchConfidence | undefined {
  const { occurrence, entry, profile } = input;
  const { category } = entry.transaction;
  if (deviation === undefined || isContradictoryPurchase(occurrence, entry.transaction))
    return undefined;
  const expectedCategory =
    occurrence.item.kind === 'payday' ? 'income' : occurrence.content.category;
  const isSameCategory = category === expectedCategory;
  if (profile.payeeKeys.length > 0)
    return deviation === 0 && isSameCategory ? 'doubtful' : undefined;
  if (deviation === 0) {
    // The exact amount is evidence enough for a salary, and for a bill that the user says is paid.
    return occurrence.isPaid || (isSameCategory && category === 'income') ? 'clear' : 'doubtful';
  }
  const isLikelyCategory =
    BILL_CATEGORIES.includes(category) && (expectedCategory ?? category) === category;
  return isLikelyCategory && deviation <= CATEGORY_TOLERANCE ? 'doubtful' : undefined;
}

/** Whether the transaction is in the account that pays the item or, without one, in a likely one. */
function isExpectedAccount({ occurrence, entry, profile, accountsById }: MatchInput): boolean {
  const { content } = occurrence;
  const { transaction } = entry;
  if (content.accountId === transaction.accountId) return true;
  const linked = accountsById.get(content.accountId);
  const isOwnCardBill = linked?.type === 'card' && content.category === 'transfer';
  if (linked && !linked.isArchived && isPayingAccount(linked) && !isOwnCardBill) return false;
  if (profile.accountIds.includes(transaction.accountId)) return true;

  // The same payee often charges a user's business, or their account in another country, too.
  const scope = isInScope('business', linked, content) ? 'business' : 'personal';
  const { currency = transaction.currency } = content;
  return (
    isInScope(scope, accountsById.get(transaction.accountId), transaction) &&
    (currency === transaction.currency || currency === transaction.original?.currency)
  );
}

const RATE_FUNCTIONS_BY_SIMILARITY = {
  same: rateSamePayee,
  similar: rateSimilarPayee,
  different: rateDifferentPayee,
};

/** Rates a transaction of the right sign as an occurrence's payment. Undefined when it is not one. */
export function rateMatch(input: MatchInput): MatchRating | undefined {
  const { occurrence, entry, profile, distanceDays } = input;
  const { transaction } = entry;
  const payee = profile.relatedKeys.has(entry.payeeKey)
    ? comparePayee(profile, entry)
    : 'different';
  const isNear = distanceDays <= CLEAR_DISTANCE_DAYS;
  if (payee === 'different' && !isNear) return undefined;
  const isOtherAccount = !isExpectedAccount(input);
  if (payee === 'different' && isOtherAccount) return undefined;

  const deviation = getDeviation(input);
  const confidence = RATE_FUNCTIONS_BY_SIMILARITY[payee](input, deviation);
  if (confidence === undefined) return undefined;
  // Only the bank's word marks a bill paid. A user's own entry can still explain their own tick.
  const isReliable = isNear && !isOtherAccount && (isImported(transaction) || occurrence.isPaid);
  return { confidence: isReliable ? confidence : 'doubtful', deviation: deviation ?? 1 };
}
