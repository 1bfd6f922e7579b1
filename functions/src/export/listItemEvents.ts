import ICAL from 'ical.js';

import type { CalendarItem, ItemContent } from '../../../src/domain/calendar/calendarItem';
import {
  getMinuteOfDay,
  MINUTES_PER_DAY,
  replaceDay,
  type DayOrTime,
} from '../../../src/domain/calendar/dayOrTime';
import { moveToDay } from '../../../src/domain/calendar/itemDetails';
import {
  getOccurrenceContent,
  isDeletedOccurrence,
} from '../../../src/domain/calendar/occurrences';
import { ALL_DAY_REMINDER_TIME } from '../../../src/domain/calendar/planReminders';
import {
  formatRrule,
  parseRrule,
  type RecurrenceRule,
} from '../../../src/domain/calendar/recurrenceRule';
import {
  findFirstScheduledDay,
  getScheduleEnd,
  isScheduledDay,
  listScheduledDays,
} from '../../../src/domain/calendar/schedule';
import { addDays, type Day } from '../../../src/domain/dates/day';
import { toEpochMs } from '../../../src/domain/dates/timeZone';
import { formatMoneyWithCode } from '../../../src/domain/money/formatMoney';

/** The jCal form (RFC 7265), which ical.js writes as iCalendar text. */
type JcalProperty = [name: string, parameters: { tzid?: string }, type: string, value: unknown];
export type JcalComponent = [name: string, properties: JcalProperty[], children: JcalComponent[]];

function formatUtcTime(epochMs: number): string {
  return `${new Date(epochMs).toISOString().slice(0, 19)}Z`;
}

function createTextProperty(name: string, text: string): JcalProperty {
  // ical.js escapes only line feeds, and a raw carriage return would end the content line.
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n')];
}

function createTimeProperty(name: string, value: DayOrTime, content: ItemContent): JcalProperty {
  return content.allDay
    ? [name, {}, 'date', value]
    : [name, { tzid: content.timeZone }, 'date-time', `${value}:00`];
}

/** Whole days are nominal in a duration, as they are in the app's reminders. */
function formatTrigger({ allDay, start }: ItemContent, offsetMinutes: number): string {
  const dayCount = Math.floor(offsetMinutes / MINUTES_PER_DAY);
  if (!allDay) return `-P${dayCount}DT${offsetMinutes % MINUTES_PER_DAY}M`;
  const fireMinute = getMinuteOfDay(`${start}T${ALL_DAY_REMINDER_TIME}`);
  return dayCount === 0
    ? `PT${fireMinute}M`
    : `-P${dayCount - 1}DT${MINUTES_PER_DAY - fireMinute}M`;
}

function listAlarms(content: ItemContent): JcalComponent[] {
  const triggers = new Set(content.reminderOffsets.map((offset) => formatTrigger(content, offset)));
  return [...triggers].map((trigger) => [
    'valarm',
    [
      createTextProperty('action', 'DISPLAY'),
      createTextProperty('description', content.title),
      ['trigger', {}, 'duration', trigger],
    ],
    [],
  ]);
}

function createEvent(content: ItemContent, extraProperties: JcalProperty[]): JcalComponent {
  const { title, start, end, allDay, amountMinor, currency, note } = content;
  const properties = [
    ...extraProperties,
    createTextProperty('summary', title),
    createTimeProperty('dtstart', start, content),
  ];
  // DTEND is exclusive, and must be later than DTSTART.
  const exclusiveEnd = allDay ? addDays(end ?? start, 1) : (end ?? start);
  if (exclusiveEnd > start) properties.push(createTimeProperty('dtend', exclusiveEnd, content));

  const amountText =
    amountMinor && currency && formatMoneyWithCode({ amountMinor, currency, locale: 'en' });
  const description = [amountText, note].filter(Boolean).join('\n');
  if (description) properties.push(createTextProperty('description', description));
  return ['vevent', properties, listAlarms(content)];
}

/** Some calendars ignore BYSETPOS with BYMONTHDAY, so the last day of a month is written as -1. */
function simplifyLastDayRule(rule: RecurrenceRule): RecurrenceRule {
  const lastDayList = rule.months.join() === '2' ? '28,29' : '28,29,30,31';
  const hasOneMonthPerPeriod = rule.frequency === 'monthly' || rule.months.length === 1;
  const isLastDay = rule.setPositions.join() === '-1' && rule.monthDays.join() === lastDayList;
  return hasOneMonthPerPeriod && isLastDay ? { ...rule, monthDays: [-1], setPositions: [] } : rule;
}

/** The stored UNTIL of a timed item is a local time, and RFC 5545 requires it in UTC. */
function getUntil(item: CalendarItem): string | undefined {
  const lastDay = getScheduleEnd(item) && listScheduledDays(item, {}).at(-1);
  if (!lastDay || item.allDay) return lastDay;
  return formatUtcTime(toEpochMs(replaceDay(item.start, lastDay), item.timeZone ?? 'UTC'));
}

function createRuleProperty(item: CalendarItem, rrule: string): JcalProperty {
  const rule = {
    ...simplifyLastDayRule(parseRrule(rrule)),
    count: undefined,
    until: getUntil(item),
  };
  return ['rrule', {}, 'recur', ICAL.Recur.fromString(formatRrule(rule)).toJSON()];
}

/** A paid occurrence has no reminders. */
function getExportedContent(item: CalendarItem, originalDay: Day): ItemContent {
  const content = getOccurrenceContent(item, originalDay);
  return item.paidOccurrences.includes(originalDay) ? { ...content, reminderOffsets: [] } : content;
}

/** Returns the event of a resolved `item`, then one override per edited or paid occurrence. */
export function listItemEvents(item: CalendarItem, nowMs: number): JcalComponent[] {
  // Calendars count DTSTART as an occurrence, even when it does not match the rule.
  const firstDay = findFirstScheduledDay(item);
  if (firstDay === undefined) return [];
  const identity: JcalProperty[] = [
    createTextProperty('uid', `${item.id}@kalends`),
    ['dtstamp', {}, 'date-time', formatUtcTime(nowMs)],
  ];
  if (item.rrule === undefined) {
    return isDeletedOccurrence(item, firstDay)
      ? []
      : [createEvent(getExportedContent(item, firstDay), identity)];
  }

  const createDayProperty = (name: string, day: Day): JcalProperty =>
    createTimeProperty(name, replaceDay(item.start, day), item);
  const changedDays = [...new Set([...Object.keys(item.exceptions ?? {}), ...item.paidOccurrences])]
    .filter((day) => isScheduledDay(item, day))
    .sort();
  const exclusions = changedDays
    .filter((day) => isDeletedOccurrence(item, day))
    .map((day) => createDayProperty('exdate', day));
  const overrides = changedDays
    .filter((day) => !isDeletedOccurrence(item, day))
    .map((day) =>
      createEvent(getExportedContent(item, day), [
        ...identity,
        createDayProperty('recurrence-id', day),
      ]),
    );
  const seriesProperties = [...identity, createRuleProperty(item, item.rrule), ...exclusions];
  return [createEvent(moveToDay(item, firstDay), seriesProperties), ...overrides];
}
