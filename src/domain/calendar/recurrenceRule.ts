import { type Day, daySchema } from '../dates/day';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** The subset of an RFC 5545 RRULE that the calendar supports. An empty list is an absent part. */
export interface RecurrenceRule {
  frequency: Frequency;
  interval: number;
  /** BYDAY: 0 is Sunday. */
  weekdays: number[];
  /** BYMONTH: 1 is January. */
  months: number[];
  /** BYMONTHDAY: negative values count from the end of the month. */
  monthDays: number[];
  /** BYSETPOS: 1-based indexes into each period's days, negative from the end. */
  setPositions: number[];
  count?: number;
  /** UNTIL, inclusive: `YYYY-MM-DD` or the local time `YYYY-MM-DDTHH:mm:ss`. */
  until?: string;
}

export const MAX_INTERVAL = 999;
const MAX_COUNT = 9999;
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const COMMON_PARTS = ['FREQ', 'INTERVAL', 'COUNT', 'UNTIL'];
const FREQUENCY_PARTS: Record<Frequency, string[]> = {
  daily: [],
  weekly: ['BYDAY'],
  monthly: ['BYMONTHDAY', 'BYSETPOS'],
  yearly: ['BYMONTH', 'BYMONTHDAY', 'BYSETPOS'],
};
const UNTIL_PATTERN = /^(\d{4})(\d{2})(\d{2})(?:T(\d{2})(\d{2})(\d{2}))?$/;

function parseInteger(text: string, min: number, max: number): number {
  const value = Number(text);
  if (!Number.isInteger(value) || value === 0 || value < min || value > max) {
    throw new RangeError(`RRULE value "${text}" must be a non-zero integer in ${min}..${max}`);
  }
  return value;
}

function parseIntegers(text: string | undefined, min: number, max: number): number[] {
  return text?.split(',').map((value) => parseInteger(value, min, max)) ?? [];
}

function parseWeekday(code: string): number {
  const weekday = WEEKDAY_CODES.indexOf(code);
  if (weekday === -1) throw new RangeError(`RRULE BYDAY value "${code}" is not supported`);
  return weekday;
}

function parseUntil(text: string): string {
  const [, year, month, dayOfMonth, hour, minute, second] = UNTIL_PATTERN.exec(text) ?? [];
  const day: Day = `${year}-${month}-${dayOfMonth}`;
  if (!daySchema.safeParse(day).success) {
    throw new RangeError(`RRULE UNTIL value "${text}" must be a date or a local time`);
  }
  return hour === undefined ? day : `${day}T${hour}:${minute}:${second}`;
}

function parseUncachedRrule(rrule: string): RecurrenceRule {
  const parts: Record<string, string | undefined> = {};
  for (const part of rrule.split(';')) {
    const [name = '', value = ''] = part.split('=');
    parts[name] = value;
  }

  const frequency = FREQUENCIES.find((candidate) => candidate === parts.FREQ?.toLowerCase());
  if (!frequency) throw new RangeError(`rrule "${rrule}" has no supported FREQ`);
  for (const name of Object.keys(parts)) {
    if (!COMMON_PARTS.includes(name) && !FREQUENCY_PARTS[frequency].includes(name)) {
      throw new RangeError(`RRULE part "${name}" is not supported with FREQ=${parts.FREQ}`);
    }
  }

  return {
    frequency,
    interval: parseInteger(parts.INTERVAL ?? '1', 1, MAX_INTERVAL),
    weekdays: parts.BYDAY?.split(',').map(parseWeekday) ?? [],
    months: parseIntegers(parts.BYMONTH, 1, 12),
    monthDays: parseIntegers(parts.BYMONTHDAY, -31, 31),
    setPositions: parseIntegers(parts.BYSETPOS, -366, 366),
    count: parts.COUNT === undefined ? undefined : parseInteger(parts.COUNT, 1, MAX_COUNT),
    until: parts.UNTIL === undefined ? undefined : parseUntil(parts.UNTIL),
  };
}

// A calendar has few distinct rules, and every view expands all of them.
const rulesByRrule = new Map<string, RecurrenceRule>();

/** Throws a RangeError for a malformed `rrule` and for a part outside the supported subset. */
export function parseRrule(rrule: string): Readonly<RecurrenceRule> {
  let rule = rulesByRrule.get(rrule);
  if (rule === undefined) {
    rule = parseUncachedRrule(rrule);
    rulesByRrule.set(rrule, rule);
  }
  return rule;
}

export function isSupportedRrule(rrule: string): boolean {
  try {
    parseRrule(rrule);
    return true;
  } catch {
    return false;
  }
}

export function formatRrule(rule: RecurrenceRule): string {
  const parts = {
    FREQ: rule.frequency.toUpperCase(),
    INTERVAL: rule.interval > 1 ? rule.interval : undefined,
    BYDAY: rule.weekdays.map((weekday) => WEEKDAY_CODES[weekday]).join(','),
    BYMONTH: rule.months.join(','),
    BYMONTHDAY: rule.monthDays.join(','),
    BYSETPOS: rule.setPositions.join(','),
    COUNT: rule.count,
    UNTIL: rule.until?.replace(/[-:]/g, ''),
  };
  return Object.entries(parts)
    .filter(([, value]) => Boolean(value))
    .map(([name, value]) => `${name}=${value}`)
    .join(';');
}
