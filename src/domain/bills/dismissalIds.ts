import { type CalendarItem, getSeriesId } from '../calendar/calendarItem';
import type { Day } from '../dates/day';
import { hashText } from '../text/hashText';

/** Covers the whole series, so that a refused transaction is not offered for a neighbouring month. */
export function getMatchDismissalId(item: CalendarItem, transactionId: string): string {
  return `match-${hashText(`${getSeriesId(item)} ${transactionId}`)}`;
}

/** Without `amountMinor`, it covers every recurring charge of the payee. */
export function getRecurringDismissalId(groupKey: string, amountMinor?: number): string {
  return `recurring-${hashText(`${groupKey} ${amountMinor ?? ''}`)}`;
}

export function getNoticeDismissalId(noticeKind: string, subjectId: string, day: Day): string {
  return `notice-${hashText(`${noticeKind} ${subjectId} ${day}`)}`;
}
