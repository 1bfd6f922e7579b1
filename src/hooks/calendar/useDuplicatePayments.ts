import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  type DuplicatePayment,
  listDuplicatePayments,
} from '../../domain/calendar/duplicatePayments';
import { listLinkedTransactionIds } from '../../domain/calendar/linkCandidates';
import { addMonths, getMonth } from '../../domain/dates/day';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { useCalendarItems } from './useCalendarItems';

/** Searches this month and the last, which are loaded from the first frame. */
export function useDuplicatePayments(): DuplicatePayment[] {
  const items = useCalendarItems();
  const accounts = useDataStore((state) => state.accounts);
  const dismissals = useDataStore((state) => state.dismissals);
  const month = useDeviceStore((state) => getMonth(state.today));
  const monthLists = useDataStore(
    useShallow(({ transactionsByMonth }) => [
      transactionsByMonth[month],
      transactionsByMonth[addMonths(month, -1)],
    ]),
  );
  const linkedTransactionIds = useMemo(() => listLinkedTransactionIds(items), [items]);

  return useMemo(() => {
    const transactions = monthLists.flatMap((monthTransactions) => monthTransactions ?? []);
    return listDuplicatePayments({
      items,
      transactions,
      linkedTransactionIds,
      accounts,
      dismissals,
    });
  }, [items, monthLists, linkedTransactionIds, accounts, dismissals]);
}
