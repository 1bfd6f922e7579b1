import type { CalendarItem, ItemContent, ItemKind } from '../../src/domain/calendar/calendarItem';
import { createCalendarItem } from '../../src/domain/calendar/createCalendarItem';
import { MINUTES_PER_DAY } from '../../src/domain/calendar/dayOrTime';
import { setPaid } from '../../src/domain/calendar/occurrenceData';
import { buildRrule } from '../../src/domain/calendar/repeat';
import { getMerchantKey } from '../../src/domain/categories/getMerchantKey';
import { addDays, getDayOfMonth } from '../../src/domain/dates/day';
import type { SeedContext, SeedDocuments } from './seedTypes';

/** The monthly sample transactions that are on the calendar, by description. */
const KINDS_BY_DESCRIPTION: Record<string, ItemKind> = {
  Rent: 'bill',
  'Car insurance': 'bill',
  Electricity: 'bill',
  Internet: 'bill',
  Condomínio: 'bill',
  Gym: 'subscription',
  Netflix: 'subscription',
  Spotify: 'subscription',
  Salary: 'payday',
};

// prettier-ignore
const EVENTS = [
  { id: 'dentist',   kind: 'appointment', title: 'Dentist',           dayOffset: 0,   start: '15:00', end: '15:45' },
  { id: 'team-call', kind: 'appointment', title: 'Team call',         dayOffset: -28, start: '14:30', end: '15:30', frequency: 'weekly' },
  { id: 'passport',  kind: 'reminder',    title: 'Renew passport',    dayOffset: 1,   start: '18:00' },
  { id: 'dinner',    kind: 'appointment', title: 'Dinner with family', dayOffset: 4,  start: '19:30', end: '22:00' },
  { id: 'car',       kind: 'appointment', title: 'Car inspection',    dayOffset: 9,   start: '08:30', end: '09:30' },
  { id: 'tax',       kind: 'reminder',    title: 'Send tax documents', dayOffset: 16, start: '10:00' },
] as const;

/** Returns a series whose past occurrences are paid by the sample transactions. */
function createMoneyItem(
  title: string,
  kind: ItemKind,
  { transactions, nowMs }: SeedContext,
): CalendarItem[] {
  const payments = transactions.filter(({ description }) => description === title);
  const [first] = payments;
  if (!first) return [];

  const monthDays = [...new Set(payments.map(({ date }) => getDayOfMonth(date)))];
  const content: ItemContent = {
    kind,
    title,
    start: first.date,
    allDay: true,
    rrule: buildRrule({ frequency: 'monthly', monthDays }, first.date),
    amountMinor: Math.abs(first.amountMinor),
    currency: first.currency,
    accountId: first.accountId,
    category: first.category,
    merchantKey: getMerchantKey(title),
    reminderOffsets: [kind === 'payday' ? 0 : MINUTES_PER_DAY],
  };
  let item = createCalendarItem({ id: `series-${first.id}`, content, nowMs, today: first.date });
  for (const { id, date, amountMinor, currency, createdAtMs } of payments) {
    const payment = { amountMinor: Math.abs(amountMinor), currency, transactionId: id };
    item = setPaid(item, date, { ...payment, paidAtMs: createdAtMs });
  }
  return [item];
}

function createEvent(
  event: (typeof EVENTS)[number],
  { today, nowMs, user }: SeedContext,
): CalendarItem {
  const day = addDays(today, event.dayOffset);
  const start = `${day}T${event.start}`;
  const content: ItemContent = {
    kind: event.kind,
    title: event.title,
    start,
    end: 'end' in event ? `${day}T${event.end}` : undefined,
    allDay: false,
    timeZone: user.timeZone,
    rrule: 'frequency' in event ? buildRrule({ frequency: event.frequency }, start) : undefined,
    reminderOffsets: [60],
  };
  return createCalendarItem({ id: event.id, content, nowMs, today });
}

export function createCalendarSeed(context: SeedContext): SeedDocuments {
  const moneyItems = Object.entries(KINDS_BY_DESCRIPTION).flatMap(([title, kind]) =>
    createMoneyItem(title, kind, context),
  );
  return { calendarItems: [...moneyItems, ...EVENTS.map((event) => createEvent(event, context))] };
}
