import { useMemo } from 'react';

import { getMatchDismissalId } from '../../domain/bills/dismissalIds';
import type { PaymentMatch } from '../../domain/bills/matchPayments';
import type { RecurringSuggestion } from '../../domain/bills/recurringSuggestion';
import { useBillStore } from '../../state/bills/billStore';
import { useDataStore } from '../../state/dataStore';

// The analysis follows a change after a delay, so both hooks drop what the user has just answered.

export function useRecurringSuggestions(): RecurringSuggestion[] {
  const suggestions = useBillStore((state) => state.suggestions);
  const dismissals = useDataStore((state) => state.dismissals);
  return useMemo(
    () => suggestions.filter(({ id, dismissalId }) => !dismissals[id] && !dismissals[dismissalId]),
    [suggestions, dismissals],
  );
}

export function useDoubtfulMatches(): PaymentMatch[] {
  const matches = useBillStore((state) => state.doubtfulMatches);
  const dismissals = useDataStore((state) => state.dismissals);
  const calendarItems = useDataStore((state) => state.calendarItems);
  return useMemo(
    () =>
      matches.filter(({ occurrence: { item, originalDay, payment }, transaction }) => {
        const storedItem = calendarItems[item.id];
        const isOpen =
          storedItem &&
          storedItem.payments?.[originalDay]?.transactionId === payment?.transactionId;
        return isOpen && !dismissals[getMatchDismissalId(item, transaction.id)];
      }),
    [matches, dismissals, calendarItems],
  );
}
