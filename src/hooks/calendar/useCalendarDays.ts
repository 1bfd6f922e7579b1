import { useMemo } from 'react';

import { listDays } from '../../domain/calendar/calendarPeriod';
import { listOccurrencesByDay, type Occurrence } from '../../domain/calendar/occurrences';
import type { Day, DayRange } from '../../domain/dates/day';
import { useDeviceStore } from '../../state/deviceStore';
import { useCalendarItems } from './useCalendarItems';

/** Everything that the calendar shows for one day. */
export interface CalendarDay {
  day: Day;
  occurrences: Occurrence[];
}

export function useCalendarDays({ start, end }: DayRange): CalendarDay[] {
  const items = useCalendarItems();
  const timeZone = useDeviceStore((state) => state.timeZone);

  return useMemo(() => {
    const occurrencesByDay = listOccurrencesByDay({
      items,
      rangeStart: start,
      rangeEnd: end,
      timeZone,
    });
    return listDays({ start, end }).map((day) => ({
      day,
      occurrences: occurrencesByDay.get(day) ?? [],
    }));
  }, [items, start, end, timeZone]);
}
