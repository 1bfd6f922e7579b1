import type { PriceRise } from '../../domain/bills/billNotices';
import type { PaymentMatch } from '../../domain/bills/matchPayments';
import { createUndoMatchWrites } from '../../domain/bills/matchWrites';
import {
  createAcceptWrites,
  type RecurringSuggestion,
} from '../../domain/bills/recurringSuggestion';
import { createDocument, patchDocument } from '../../domain/sync/writes';
import { i18n } from '../../i18n/i18n';
import { commitUndoableWrites, commitWrites, type UndoableChange } from '../dataActions';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { getServices } from '../serviceRegistry';

export function acceptSuggestions(
  suggestions: readonly RecurringSuggestion[],
): Promise<UndoableChange> {
  const { user, calendarItems } = useDataStore.getState();
  const context = {
    nowMs: getServices().clock.getNowMs(),
    today: useDeviceStore.getState().today,
    billReminderOffsets: user?.billReminderOffsets,
  };
  const writes = suggestions
    .filter(({ id }) => calendarItems[id] === undefined)
    .flatMap((suggestion) => createAcceptWrites(suggestion, context));
  return commitUndoableWrites(suggestions.map(({ content }) => content.title).join(', '), writes);
}

export async function undoMatches(matches: readonly PaymentMatch[]): Promise<void> {
  const items = Object.values(useDataStore.getState().calendarItems);
  const writes = createUndoMatchWrites(items, matches, getServices().clock.getNowMs());
  if (writes.length > 0) await commitWrites(i18n.t('common.undo'), writes);
}

/** Expects the new price from now on and closes its notice. Paid occurrences keep their amounts. */
export function adoptNewPrice(
  { item, currentMinor, currency }: PriceRise,
  dismissalId: string,
): Promise<UndoableChange> {
  return commitUndoableWrites(item.title, [
    patchDocument('calendarItems', item.id, { amountMinor: currentMinor, currency }),
    createDocument('dismissals', { id: dismissalId, createdAtMs: getServices().clock.getNowMs() }),
  ]);
}
