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
const HABIT_CATEGORIES: CategoryId[] = ['food', 'groceries', 'gifts', 'travel'];
const MAX_CONTRACT_SPREAD = 4;
const MAX_UNKNOWN_SPREAD = 2.5;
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

/** Whether the payments are evidence enough of a series, and not of similar purchases by chance. */
export function isRecurring(
  fit: ScheduleFit,
  category: CategoryId,
  history: AccountHistory,
): boolean {
  const { repeat, payments, irregularityCount, meanOffsetDays } = fit;
  const amounts = listAmounts(fit);
  const [minMinor, maxMinor] = [Math.min(...amounts), Math.max(...amounts)];
  if (payments.length === 0 || category === 'cash') return false;
  if (irregularityCount > Math.floor(payments.length / 4)) return false;
  if (category === 'income' && maxMinor < history.monthlyOutflowMinor * MIN_PAYDAY_SHARE)
    return false;
  if (payments.length === 1) return isPlausibleOnce(category, maxMinor, history);

  const isFixed = hasFixedAmount(fit);
  const isContract = CONTRACT_CATEGORIES.includes(category);
  const isWeekly = repeat.frequency === 'weekly';
  if (HABIT_CATEGORIES.includes(category)) {
    return isFixed && meanOffsetDays <= 0.5 && payments.length >= (isWeekly ? 6 : 3);
  }
  if (payments.length === 2) {
    const isLongPeriod = repeat.frequency === 'yearly' || (!isWeekly && (repeat.interval ?? 1) > 1);
    const isComplete = isLongPeriod || history.dayCount < TWO_PAYMENT_HISTORY_DAYS;
    if (isWeekly && category !== 'income') return false;
    if (isContract)
      return isFixed || (isComplete && maxMinor <= minMinor * 1.5 && meanOffsetDays <= 1);
    return isFixed && isComplete && meanOffsetDays <= 0.5;
  }
  if (isFixed) return isContract || meanOffsetDays <= 1.5;
  if (isContract) return maxMinor <= minMinor * MAX_CONTRACT_SPREAD;
  return (
    category === 'other' &&
    !isWeekly &&
    maxMinor <= minMinor * MAX_UNKNOWN_SPREAD &&
    meanOffsetDays <= 0.7
  );
}
