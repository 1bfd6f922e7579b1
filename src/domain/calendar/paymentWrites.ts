import type { Account } from '../accounts/account';
import type { CategoryId } from '../categories/categoryIds';
import type { Day } from '../dates/day';
import { AppError } from '../errors/AppError';
import { createDocument, deleteDocument, type Write } from '../sync/writes';
import type { Transaction } from '../transactions/transaction';
import {
  type CalendarItem,
  getSeriesId,
  isPayableKind,
  type ItemContent,
  type Payment,
} from './calendarItem';
import type { EditInput } from './editWrites';
import { omitUndefined } from './itemDetails';
import { clearPaid, getPaymentRevision, setPaid } from './occurrenceData';
import { getOccurrenceContent, type OccurrenceRef } from './occurrences';
import { isScheduledDay } from './schedule';
import { createItemWrites, getSeriesContext, type SeriesContext } from './seriesWrites';

export interface PaymentInput {
  items: readonly CalendarItem[];
  ref: OccurrenceRef;
  nowMs: number;
}

export interface PaymentRecord {
  account: Pick<Account, 'id' | 'currency' | 'isBusiness'>;
  /** Unsigned, in the account's currency. */
  amountMinor: number;
  date: Day;
}

function createPaymentWrites(
  { items, ref, nowMs }: PaymentInput,
  details: Omit<Payment, 'paidAtMs'>,
): Write[] {
  return createItemWrites(items, ref, (item) =>
    setPaid(item, ref.originalDay, omitUndefined({ paidAtMs: nowMs, ...details })),
  );
}

/** Marks the occurrence paid at its expected amount, without a transaction. */
export function createMarkPaidWrites(input: PaymentInput): Write[] {
  const { item } = getSeriesContext(input.items, input.ref);
  const { amountMinor, currency } = getOccurrenceContent(item, input.ref.originalDay);
  return createPaymentWrites(input, { amountMinor, currency });
}

/** Marks the occurrence paid by an existing transaction. */
export function createLinkPaymentWrites(
  input: PaymentInput,
  transaction: Transaction,
  { isAutomatic }: Pick<Payment, 'isAutomatic'> = {},
): Write[] {
  return createPaymentWrites(input, {
    amountMinor: Math.abs(transaction.amountMinor),
    currency: transaction.currency,
    transactionId: transaction.id,
    isAutomatic,
  });
}

function getPaymentCategory({ category, kind }: ItemContent): CategoryId {
  if (category !== undefined) return category;
  if (kind === 'payday') return 'income';
  return kind === 'subscription' ? 'subscriptions' : 'other';
}

/**
 * Two devices that record the same occurrence write the same document, so it counts once. The
 * revision gives a new id after the payment was cleared, since its transaction may have been kept.
 */
function getRecordedTransactionId({ earlierItems, item }: SeriesContext, originalDay: Day): string {
  // A series that was moved backward can have one day twice.
  const isRepeatedDay = earlierItems.some((earlier) => isScheduledDay(earlier, originalDay));
  const ownerId = isRepeatedDay ? item.id : getSeriesId(item);
  return `${ownerId}_${originalDay}_${getPaymentRevision(item, originalDay)}`;
}

/** Marks the occurrence paid and creates its transaction, with the item's business override. */
export function createRecordPaymentWrites(
  input: PaymentInput & Pick<EditInput, 'hasBusinessPlan'>,
  { account, amountMinor, date }: PaymentRecord,
): Write[] {
  const context = getSeriesContext(input.items, input.ref);
  const { item } = context;
  // Another device may have linked or recorded the payment since the user opened the form.
  if (item.payments?.[input.ref.originalDay]?.transactionId !== undefined) {
    throw new AppError('calendar/already-paid');
  }
  const content = getOccurrenceContent(item, input.ref.originalDay);
  const { isBusiness = account.isBusiness } = content;
  const hasOverride = isBusiness !== account.isBusiness && (!isBusiness || input.hasBusinessPlan);
  const transaction: Transaction = {
    id: getRecordedTransactionId(context, input.ref.originalDay),
    accountId: account.id,
    date,
    amountMinor: isPayableKind(item.kind) ? -amountMinor : amountMinor,
    currency: account.currency,
    description: content.title,
    category: getPaymentCategory(content),
    source: 'manual',
    createdAtMs: input.nowMs,
    ...(hasOverride && { isBusiness }),
  };
  const payment = { amountMinor, currency: account.currency, transactionId: transaction.id };
  return [
    createDocument('transactions', transaction),
    ...createPaymentWrites(input, { ...payment, isRecorded: true }),
  ];
}

/**
 * Clears the payment. `transaction`, the one that it refers to, is deleted with it only if it was
 * recorded for this payment and no bank has reported it since.
 */
export function createMarkUnpaidWrites(
  items: readonly CalendarItem[],
  ref: OccurrenceRef,
  transaction?: Transaction,
): Write[] {
  const payment = getSeriesContext(items, ref).item.payments?.[ref.originalDay];
  const writes = createItemWrites(items, ref, (item) => clearPaid(item, ref.originalDay));
  return transaction && payment?.isRecorded && transaction.importId === undefined
    ? [...writes, deleteDocument('transactions', transaction.id)]
    : writes;
}
