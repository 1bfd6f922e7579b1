import type { CategoryId } from '../categories/categoryIds';
import type { ScheduleFit } from './fitSchedule';

/** Categories in which a repeated charge is usually a contract. */
const CONTRACT_CATEGORIES: CategoryId[] = [
  'housing',
  'utilities',
  'insurance',
  'subscriptions',
  'income',
  'education',
  'taxes',
  'fees',
  'transfer',
];
/** Categories in which people repeat purchases out of habit. */
const FREQUENT_PURCHASE_CATEGORIES: CategoryId[] = [
  'food',
  'groceries',
  'gifts',
  'travel',
  'transport',
  'shopping',
];
const MAX_CONTRACT_SPREAD = 4;
const MAX_UNKNOWN_SPREAD = 2.5;
/** A subscription varies only with an exchange rate or tax. More means several subscriptions. */
const MAX_SUBSCRIPTION_SPREAD = 1.3;
const MAX_PAIR_SPREAD = 2;
/** Mean offsets from the schedule: weekend shifts only, and a posting delay too. */
const EXACT_OFFSET_DAYS = 0.15;
const CLOSE_OFFSET_DAYS = 0.7;
const LOOSE_OFFSET_DAYS = 1.5;
/** With less history than this, an account cannot show two, or three, monthly payments. */
const ONE_PAYMENT_HISTORY_DAYS = 62;
const TWO_PAYMENT_HISTORY_DAYS = 92;
/** The share of the account's monthly spending from which one payment passes as rent or salary. */
const MAJOR_SHARE = 0.15;
/** Smaller income, such as interest, would end the "left to spend" period without refilling it. */
const MIN_PAYDAY_SHARE = 0.05;

export interface AccountHistory {
  dayCount: number;
  monthlyOutflowMinor: number;
}

function listAmounts({ payments }: ScheduleFit): number[] {
  return payments.map(({ entry }) => Math.abs(entry.transaction.amountMinor));
}

/** Whether the amount is a price: it repeats exactly, apart from an occasional change. */
export function hasFixedAmount(fit: ScheduleFit): boolean {
  const amounts = listAmounts(fit);
  const changeCount = amounts.filter(
    (amount, index) => index > 0 && amount !== amounts[index - 1],
  ).length;
  return changeCount <= Math.floor(amounts.length / 3);
}

function isPlausibleOnce(
  category: CategoryId,
  amountMinor: number,
  history: AccountHistory,
): boolean {
  if (history.dayCount >= ONE_PAYMENT_HISTORY_DAYS) return false;
  if (category === 'subscriptions' || category === 'utilities' || category === 'insurance')
    return true;
  const isMajor = amountMinor >= history.monthlyOutflowMinor * MAJOR_SHARE;
  return isMajor && (category === 'housing' || category === 'income');
}

function getSpread(fit: ScheduleFit): number {
  const amounts = listAmounts(fit);
  return Math.max(...amounts) / Math.min(...amounts);
}

function isPlausibleTwice(
  fit: ScheduleFit,
  category: CategoryId,
  history: AccountHistory,
): boolean {
  const { frequency, interval = 1 } = fit.repeat;
  if (
    FREQUENT_PURCHASE_CATEGORIES.includes(category) ||
    (frequency === 'weekly' && category !== 'income')
  )
    return false;
  const isLongPeriod = frequency === 'yearly' || (frequency === 'monthly' && interval > 1);
  const isComplete = isLongPeriod || history.dayCount < TWO_PAYMENT_HISTORY_DAYS;
  const isClose = fit.meanOffsetDays <= CLOSE_OFFSET_DAYS;
  if (!CONTRACT_CATEGORIES.includes(category)) return hasFixedAmount(fit) && isComplete && isClose;
  const maxSpread = category === 'subscriptions' ? MAX_SUBSCRIPTION_SPREAD : MAX_PAIR_SPREAD;
  return (
    hasFixedAmount(fit) ||
    (isComplete && fit.meanOffsetDays <= LOOSE_OFFSET_DAYS && getSpread(fit) <= maxSpread)
  );
}

function isPlausibleSeries(fit: ScheduleFit, category: CategoryId): boolean {
  const { repeat, payments, meanOffsetDays } = fit;
  const isFixed = hasFixedAmount(fit);
  if (category === 'subscriptions') return isFixed || getSpread(fit) <= MAX_SUBSCRIPTION_SPREAD;
  if (CONTRACT_CATEGORIES.includes(category))
    return isFixed || getSpread(fit) <= MAX_CONTRACT_SPREAD;

  // People shop on the same weekday out of habit, but not on the same day of the month.
  const isFrequentPurchase = FREQUENT_PURCHASE_CATEGORIES.includes(category);
  if (repeat.frequency === 'weekly') {
    return (
      isFixed &&
      meanOffsetDays <= CLOSE_OFFSET_DAYS &&
      payments.length >= (isFrequentPurchase ? 6 : 4)
    );
  }
  if (isFixed)
    return meanOffsetDays <= (isFrequentPurchase ? CLOSE_OFFSET_DAYS : LOOSE_OFFSET_DAYS);
  const maxOffsetDays = category === 'other' ? CLOSE_OFFSET_DAYS : EXACT_OFFSET_DAYS;
  return getSpread(fit) <= MAX_UNKNOWN_SPREAD && meanOffsetDays <= maxOffsetDays;
}

/** Whether the payments are evidence enough of a series, and not of similar purchases by chance. */
export function isRecurring(
  fit: ScheduleFit,
  category: CategoryId,
  history: AccountHistory,
): boolean {
  const paymentCount = fit.payments.length;
  const maxMinor = Math.max(...listAmounts(fit));
  if (paymentCount === 0 || category === 'cash') return false;
  if (fit.irregularityCount > Math.floor(paymentCount / 4)) return false;
  if (category === 'income' && maxMinor < history.monthlyOutflowMinor * MIN_PAYDAY_SHARE)
    return false;
  if (paymentCount === 1) return isPlausibleOnce(category, maxMinor, history);
  return paymentCount === 2
    ? isPlausibleTwice(fit, category, history)
    : isPlausibleSeries(fit, category);
}
