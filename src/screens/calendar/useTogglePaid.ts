import { useNavigation } from '@react-navigation/native';

import { showError, showUndoToast } from '../../components/feedback/toast';
import type { Occurrence } from '../../domain/calendar/occurrences';
import { i18n } from '../../i18n/i18n';
import { markPaid, markUnpaid } from '../../state/calendar/calendarActions';
import type { UndoableChange } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { getServices } from '../../state/serviceRegistry';

export function showPaidToast({ content }: Occurrence, { undo }: UndoableChange): void {
  const key = content.kind === 'payday' ? 'receivedToast' : 'paidToast';
  getServices().haptics.play('success');
  showUndoToast(i18n.t(`calendar.payment.${key}`, { title: content.title }), undo);
}

async function clearPayment(occurrence: Occurrence): Promise<void> {
  const { undo, isTransactionDeleted } = await markUnpaid(occurrence);
  const key = isTransactionDeleted ? 'clearedWithTransactionToast' : 'clearedToast';
  showUndoToast(i18n.t(`calendar.payment.${key}`, { title: occurrence.content.title }), undo);
}

/** Marking paid offers to record the transaction, unless there is no account to record it in. */
export function useTogglePaid(): (occurrence: Occurrence) => void {
  const navigation = useNavigation();

  return (occurrence) => {
    const { itemId, originalDay } = occurrence;
    const accounts = Object.values(useDataStore.getState().accounts);
    if (occurrence.isPaid) {
      clearPayment(occurrence).catch(showError);
    } else if (accounts.some(({ isArchived }) => !isArchived)) {
      navigation.navigate('MarkPaid', { itemId, originalDay });
    } else {
      markPaid(occurrence).then((change) => showPaidToast(occurrence, change), showError);
    }
  };
}
