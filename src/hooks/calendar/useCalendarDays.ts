import { useMemo } from 'react';

import type { IssuedInvoice } from '../../domain/business/invoice';
import { indexOpenInvoicesByDueDate } from '../../domain/business/invoiceStatus';
import { listDays } from '../../domain/calendar/calendarPeriod';
import { listOccurrencesByDay, type Occurrence } from '../../domain/calendar/occurrences';
import type { Day, DayRange } from '../../domain/dates/day';
import { useDeviceStore } from '../../state/deviceStore';
import { useInvoices } from '../business/useInvoices';
import { useCalendarItems } from './useCalendarItems';

/** Everything that the calendar shows for one day. */
export interface CalendarDay {
  day: Day;
  occurrences: Occurrence[];
  /** The open invoices that are due on `day`. */
  invoices: IssuedInvoice[];
}

export function useCalendarDays({ start, end }: DayRange): CalendarDay[] {
  const items = useCalendarItems();
  const timeZone = useDeviceStore((state) => state.timeZone);
  const invoices = useInvoices();
  const invoicesByDay = useMemo(() => indexOpenInvoicesByDueDate(invoices), [invoices]);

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
      invoices: invoicesByDay[day] ?? [],
    }));
  }, [items, invoicesByDay, start, end, timeZone]);
}
