import type { Account } from '../../accounts/account';
import { suggestCategory } from '../../categories/suggestCategory';
import {
  addDays,
  getClampedDay,
  getMonth,
  getWeekday,
  listMonths,
  type Day,
} from '../../dates/day';
import { buildAccount } from '../../testing/ledgerBuilders';
import type { Transaction } from '../../transactions/transaction';
import { type HouseholdProfile, type SeriesProfile, US_PROFILE } from './householdProfiles';

export interface Household {
  accounts: Account[];
  transactions: Transaction[];
  /** The ground truth: the series name and due day of each recurring transaction, by its id. */
  truthById: Map<string, { name: string; dueDay: Day }>;
}

type Random = () => number;
type Row = Pick<Transaction, 'date' | 'amountMinor' | 'accountId'> & { pattern: string };

const HOLIDAYS = ['01-01', '07-04', '11-11', '12-25'];

/** A Park-Miller generator that returns a number from 0 to below 1. */
function createRandom(seed: number): Random {
  let state = ((seed * 7919) % 2_147_483_646) + 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

function moveToBusinessDay(day: Day, direction: 1 | -1): Day {
  const isClosed = [0, 6].includes(getWeekday(day)) || HOLIDAYS.includes(day.slice(5));
  return isClosed ? moveToBusinessDay(addDays(day, direction), direction) : day;
}

function listDueDays(random: Random, { cadence }: SeriesProfile, start: Day, end: Day): Day[] {
  const days: Day[] = [];
  if (cadence === 'weekly' || cadence === 'biweekly') {
    const stepDays = cadence === 'weekly' ? 7 : 14;
    let day = moveToBusinessDay(addDays(start, pickInteger(random, 0, stepDays - 1)), 1);
    for (; day <= end; day = addDays(day, stepDays)) days.push(day);
    return days;
  }
  const monthDays =
    cadence === 'monthly' ? [pickInteger(random, 1, 31)] : random() < 0.5 ? [1, 15] : [15, 31];
  return listMonths(getMonth(start), getMonth(end)).flatMap((month) =>
    monthDays.map((monthDay) => getClampedDay(month, monthDay)),
  );
}

function listSeriesRows(
  random: Random,
  profile: SeriesProfile,
  start: Day,
  end: Day,
): (Row & { dueDay: Day })[] {
  const { pattern, accountId, variation = 0, lagDays = 0 } = profile;
  const baseMinor =
    variation === 0 && Math.abs(profile.amountMinor) < 5000
      ? profile.amountMinor
      : Math.round(profile.amountMinor * (0.7 + random() * 0.6));
  const dueDays = listDueDays(random, profile, start, end);
  const riseIndex = random() < 0.2 ? pickInteger(random, 1, dueDays.length) : Infinity;
  const riseFactor = 1.03 + random() * 0.2;
  return dueDays.map((dueDay, index) => {
    const postedDay = addDays(dueDay, pickInteger(random, 0, lagDays));
    const factor = (index >= riseIndex ? riseFactor : 1) * (1 + (random() * 2 - 1) * variation);
    const date =
      accountId === 'card' ? postedDay : moveToBusinessDay(postedDay, baseMinor > 0 ? -1 : 1);
    return { pattern, accountId, date, dueDay, amountMinor: Math.round(baseMinor * factor) };
  });
}

function listPurchaseRows(
  random: Random,
  shops: HouseholdProfile['shops'],
  start: Day,
  end: Day,
): Row[] {
  const rows: Row[] = [];
  for (const [pattern, countPerMonth, prices] of shops) {
    const dailyChance = (countPerMonth * (0.4 + random() * 1.2)) / 30;
    const accountId = random() < 0.7 ? 'card' : 'checking';
    for (let date = start; date <= end; date = addDays(date, 1)) {
      if (random() >= dailyChance) continue;
      const amountMinor = Array.isArray(prices)
        ? (prices[pickInteger(random, 0, prices.length - 1)] ?? 0)
        : pickInteger(random, prices.min, prices.max);
      rows.push({ pattern, accountId, date, amountMinor: -amountMinor });
    }
  }
  return rows;
}

/** Fills `#` with digits, `@` with letters and digits, and `%` with the month's name. */
function fillPattern(random: Random, { pattern, date }: Row): string {
  const characters = 'ABCDEFGHJKLMNPQRSTUVWXYZ0123456789';
  return pattern
    .replace(/#/g, () => String(pickInteger(random, 0, 9)))
    .replace(/@/g, () => characters.charAt(pickInteger(random, 0, characters.length - 1)))
    .replace('%', () => new Date(date).toUTCString().slice(8, 11).toUpperCase());
}

/** Generates the statements of one household, categorised as an import would, from `start` to `end`. */
export function generateHousehold(
  seed: number,
  start: Day,
  end: Day,
  { country, currency, series, shops } = US_PROFILE,
): Household {
  const random = createRandom(seed);
  const accounts = [
    buildAccount({ source: 'statement', country, currency }),
    buildAccount({
      id: 'card',
      name: 'Card',
      type: 'card',
      source: 'statement',
      country,
      currency,
    }),
  ];
  const household: Household = { accounts, transactions: [], truthById: new Map() };

  function addRow(row: Row): string {
    const { accountId, date, amountMinor } = row;
    const id = `row-${household.transactions.length}`;
    const description = fillPattern(random, row);
    const accountType = accountId === 'card' ? 'card' : 'checking';
    const category = suggestCategory({ description, amountMinor, country, accountType });
    household.transactions.push({
      id,
      accountId,
      date,
      amountMinor,
      description,
      category,
      currency,
      source: 'statement',
      createdAtMs: 0,
    });
    return id;
  }

  for (const alternatives of series) {
    const profile = alternatives[pickInteger(random, 0, alternatives.length - 1)];
    if (!profile || random() < 0.25) continue;
    for (const row of listSeriesRows(random, profile, start, end)) {
      if (row.date < start || row.date > end) continue;
      household.truthById.set(addRow(row), {
        name: `${profile.pattern} ${profile.amountMinor}`,
        dueDay: row.dueDay,
      });
    }
  }
  listPurchaseRows(random, shops, start, end).forEach(addRow);
  return household;
}
