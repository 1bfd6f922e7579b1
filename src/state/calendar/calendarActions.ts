import { createMatchRefusalWrites } from '../../domain/bills/matchWrites';
import type { CalendarItem, ItemContent } from '../../domain/calendar/calendarItem';
import { createCalendarItem } from '../../domain/calendar/createCalendarItem';
import {
  createMergePaymentWrites,
  type DuplicatePayment,
} from '../../domain/calendar/duplicatePayments';
import {
  createDeleteWrites,
  createEditWrites,
  type EditInput,
  type EditScope,
} from '../../domain/calendar/editWrites';
import type { Occurrence } from '../../domain/calendar/occurrences';
import {
  createLinkPaymentWrites,
  createMarkPaidWrites,
  createMarkUnpaidWrites,
  createRecordPaymentWrites,
  type PaymentInput,
  type PaymentRecord,
} from '../../domain/calendar/paymentWrites';
import { createDocument } from '../../domain/sync/writes';
import type { Transaction } from '../../domain/transactions/transaction';
import { selectHasBusinessPlan } from '../business/businessSelectors';
import {
  commitUndoableWrites,
  commitWrites,
  getTransaction,
  type UndoableChange,
} from '../dataActions';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { getServices } from '../serviceRegistry';

function listItems(): CalendarItem[] {
  return Object.values(useDataStore.getState().calendarItems);
}

export async function addCalendarItem(content: ItemContent): Promise<CalendarItem> {
  const { clock, createId } = getServices();
  const { today } = useDeviceStore.getState();
  const item = createCalendarItem({ id: createId(), content, nowMs: clock.getNowMs(), today });
  await commitWrites(item.title, [createDocument('calendarItems', item)]);
  return item;
}

export async function editOccurrence(
  edit: Pick<EditInput, 'ref' | 'scope' | 'initialContent' | 'content'>,
): Promise<void> {
  const { clock, createId } = getServices();
  const writes = createEditWrites({
    ...edit,
    items: listItems(),
    nowMs: clock.getNowMs(),
    createId,
    hasBusinessPlan: selectHasBusinessPlan(useDataStore.getState()),
  });
  if (writes.length > 0) await commitWrites(edit.content.title, writes);
}

export async function deleteOccurrence(
  occurrence: Occurrence,
  scope: EditScope,
): Promise<UndoableChange> {
  const writes = createDeleteWrites(listItems(), occurrence, scope);
  return commitUndoableWrites(occurrence.content.title, writes);
}

function createPaymentInput(occurrence: Occurrence): PaymentInput {
  return { items: listItems(), ref: occurrence, nowMs: getServices().clock.getNowMs() };
}

export async function markPaid(occurrence: Occurrence): Promise<UndoableChange> {
  const writes = createMarkPaidWrites(createPaymentInput(occurrence));
  return commitUndoableWrites(occurrence.content.title, writes);
}

export async function linkPayment(
  occurrence: Occurrence,
  transaction: Transaction,
): Promise<UndoableChange> {
  const writes = createLinkPaymentWrites(createPaymentInput(occurrence), transaction);
  return commitUndoableWrites(occurrence.content.title, writes);
}

export async function recordPayment(
  occurrence: Occurrence,
  record: PaymentRecord,
): Promise<UndoableChange> {
  const hasBusinessPlan = selectHasBusinessPlan(useDataStore.getState());
  const writes = createRecordPaymentWrites(
    { ...createPaymentInput(occurrence), hasBusinessPlan },
    record,
  );
  return commitUndoableWrites(occurrence.content.title, writes);
}

export async function mergeDuplicatePayment(duplicate: DuplicatePayment): Promise<UndoableChange> {
  const writes = createMergePaymentWrites(
    listItems(),
    duplicate,
    getServices().clock.getNowMs(),
    selectHasBusinessPlan(useDataStore.getState()),
  );
  return commitUndoableWrites(duplicate.recorded.description, writes);
}

/** Also deletes the transaction that was recorded for the payment, unless it is read-only. */
export async function markUnpaid(
  occurrence: Occurrence,
): Promise<UndoableChange & { isTransactionDeleted: boolean }> {
  const transactionId = occurrence.payment?.transactionId;
  const transaction = transactionId === undefined ? undefined : getTransaction(transactionId);
  const account = transaction && useDataStore.getState().accounts[transaction.accountId];
  const writes = createMarkUnpaidWrites(
    listItems(),
    occurrence,
    account?.isArchived ? undefined : transaction,
  );
  const isTransactionDeleted = writes.some(({ collection }) => collection === 'transactions');
  if (transaction && !isTransactionDeleted) {
    writes.push(...createMatchRefusalWrites(occurrence, getServices().clock.getNowMs()));
  }
  const { undo } = await commitUndoableWrites(occurrence.content.title, writes);
  return { undo, isTransactionDeleted };
}
