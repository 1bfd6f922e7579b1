import { useMemo } from 'react';

import type { PaymentMatch } from '../../domain/bills/matchPayments';
import { listAutomaticPayments } from '../../domain/bills/matchWrites';
import { compareOccurrences } from '../../domain/calendar/occurrences';
import { addDays, MS_PER_DAY, toEpochDay } from '../../domain/dates/day';
import { getTransaction } from '../../state/dataActions';
import { useProjectionSource } from '../projection/useProjectionSource';

const RECENT_DAY_COUNT = 7;

/** Returns the bills that matching marked paid in the last week, the latest due first. */
export function useRecentMatches(): PaymentMatch[] {
  const source = useProjectionSource();
  return useMemo(() => {
    const sinceMs = toEpochDay(addDays(source.today, -RECENT_DAY_COUNT)) * MS_PER_DAY;
    return listAutomaticPayments(source.items, ({ paidAtMs }) => paidAtMs >= sinceMs)
      .sort(compareOccurrences)
      .reverse()
      .flatMap((occurrence) => {
        const transaction = getTransaction(occurrence.payment?.transactionId ?? '');
        return transaction ? [{ occurrence, transaction }] : [];
      });
  }, [source]);
}
