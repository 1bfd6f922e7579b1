import { useMemo } from 'react';

import {
  getLinkSearchRange,
  listLinkCandidates,
  listLinkedTransactionIds,
} from '../../domain/calendar/linkCandidates';
import type { Occurrence } from '../../domain/calendar/occurrences';
import { getMonth, listMonths } from '../../domain/dates/day';
import type { Transaction } from '../../domain/transactions/transaction';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { useCalendarItems } from './useCalendarItems';

export function useLinkCandidates(occurrence: Occurrence): Transaction[] {
  const items = useCalendarItems();
  const transactionsByMonth = useDataStore((state) => state.transactionsByMonth);
  const today = useDeviceStore((state) => state.today);

  return useMemo(() => {
    const { start, end } = getLinkSearchRange(occurrence, today);
    const months = listMonths(getMonth(start), getMonth(end));
    return listLinkCandidates({
      occurrence,
      transactions: months.flatMap((month) => transactionsByMonth[month] ?? []),
      linkedTransactionIds: listLinkedTransactionIds(items),
      today,
    });
  }, [occurrence, items, transactionsByMonth, today]);
}
