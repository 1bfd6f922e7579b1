import { useMemo } from 'react';

import type { CalendarItem } from '../../domain/calendar/calendarItem';
import { useDataStore } from '../../state/dataStore';

export function useCalendarItems(): CalendarItem[] {
  const calendarItems = useDataStore((state) => state.calendarItems);
  return useMemo(() => Object.values(calendarItems), [calendarItems]);
}
