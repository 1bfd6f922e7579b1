import ICAL from 'ical.js';
import { tzlib_get_ical_block as getTimeZoneBlock } from 'timezones-ical-library';

import type { CalendarItem } from '../../../src/domain/calendar/calendarItem';
import { listSeries } from '../../../src/domain/calendar/series';
import { listItemEvents, type JcalComponent } from './listItemEvents';

function createTimeZoneComponent(timeZone: string): JcalComponent | undefined {
  const [block] = getTimeZoneBlock(timeZone);
  if (!block) return undefined;
  const component = ICAL.Component.fromString(block);
  // The library resolves an alias such as Asia/Calcutta, and the events use the stored name.
  component.updatePropertyWithValue('tzid', timeZone);
  return component.toJSON();
}

function listTimeZones(events: readonly JcalComponent[]): string[] {
  const properties = events.flatMap(([, eventProperties]) => eventProperties);
  return [...new Set(properties.flatMap(([, { tzid }]) => tzid ?? []))];
}

/** Returns the RFC 5545 text of the calendar. */
export function formatCalendar(storedItems: readonly CalendarItem[], nowMs: number): string {
  const events = listSeries(storedItems)
    .flat()
    .flatMap((item) => listItemEvents(item, nowMs));
  const timeZones = listTimeZones(events).flatMap((timeZone) => {
    const component = createTimeZoneComponent(timeZone);
    return component ? [component] : [];
  });
  const calendar: JcalComponent = [
    'vcalendar',
    [
      ['version', {}, 'text', '2.0'],
      ['prodid', {}, 'text', '-//Kalends//Export//EN'],
    ],
    [...timeZones, ...events],
  ];
  return ICAL.stringify(calendar);
}
