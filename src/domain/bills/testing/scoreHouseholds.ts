import { applyItemWrites } from '../../calendar/testing/calendarFixtures';
import { addDays, addMonths, diffDays, getFirstDay, getLastDay } from '../../dates/day';
import { buildSource } from '../../projection/testing/buildSource';
import { detectRecurring } from '../detectRecurring';
import { matchPayments } from '../matchPayments';
import { createAcceptWrites, type RecurringSuggestion } from '../recurringSuggestion';
import { generateHousehold, type Household } from './generateHousehold';
import { type HouseholdProfile, US_PROFILE } from './householdProfiles';
import { runSteps } from './runSteps';

const MAX_DUE_DAY_ERROR = 5;

export interface HouseholdScore {
  seriesCount: number;
  foundCount: number;
  suggestionCount: number;
  /** The payments of accepted series in the following month, and how they were matched. */
  paymentCount: number;
  clearCount: number;
  doubtfulCount: number;
  wrongSuggestions: string[];
  missedSeries: string[];
  wrongMatches: string[];
}

/** A suggestion is right when all its evidence is one series and it predicts the next due day. */
function findSeriesName(
  { payments, followingDay }: RecurringSuggestion,
  { truthById }: Household,
): string | undefined {
  const truths = payments.map(({ entry }) => truthById.get(entry.transaction.id));
  const last = truths.at(-1);
  if (!last || truths.some((truth) => truth?.name !== last.name)) return undefined;
  const next = [...truthById.values()].find(
    ({ name, dueDay }) => name === last.name && dueDay > last.dueDay,
  );
  return next && Math.abs(diffDays(next.dueDay, followingDay)) <= MAX_DUE_DAY_ERROR
    ? last.name
    : undefined;
}

/** Imports `monthCount` months, accepts the right suggestions, then imports one more month. */
function scoreHousehold(
  seed: number,
  monthCount: number,
  profile: HouseholdProfile,
  score: HouseholdScore,
): void {
  const firstMonth = addMonths('2026-01', seed % 12);
  const importEnd = getLastDay(addMonths(firstMonth, monthCount - 1));
  const nextImportEnd = getLastDay(addMonths(firstMonth, monthCount));
  const household = generateHousehold(
    seed,
    getFirstDay(firstMonth),
    addDays(nextImportEnd, 14),
    profile,
  );
  const { accounts, truthById } = household;
  const [history = [], transactions = []] = [importEnd, nextImportEnd].map((end) =>
    household.transactions.filter(({ date }) => date <= end),
  );

  const today = addDays(importEnd, 1);
  const namesByItemId = new Map<string, string>();
  const suggestions = runSteps(
    detectRecurring(buildSource({ accounts, transactions: history, today }), []),
  );
  const writes = suggestions.flatMap((suggestion) => {
    const name = findSeriesName(suggestion, household);
    if (name === undefined || [...namesByItemId.values()].includes(name)) {
      score.wrongSuggestions.push(
        `${seed}: ${suggestion.content.title} ${suggestion.content.rrule}`,
      );
      return [];
    }
    namesByItemId.set(suggestion.id, name);
    return createAcceptWrites(suggestion, { nowMs: 0, today, billReminderOffsets: [] });
  });
  const foundNames = new Set(namesByItemId.values());
  const names = new Set(history.flatMap(({ id }) => truthById.get(id)?.name ?? []));
  score.seriesCount += names.size;
  score.foundCount += foundNames.size;
  score.suggestionCount += suggestions.length;
  score.missedSeries.push(
    ...[...names].filter((name) => !foundNames.has(name)).map((name) => `${seed}: ${name}`),
  );

  const items = applyItemWrites([], writes);
  const { clear, doubtful } = runSteps(
    matchPayments(buildSource({ accounts, items, transactions, today: addDays(nextImportEnd, 1) })),
  );
  score.paymentCount += transactions.filter(
    ({ id, date }) => date > importEnd && foundNames.has(truthById.get(id)?.name ?? ''),
  ).length;
  score.clearCount += clear.filter(({ transaction }) => transaction.date > importEnd).length;
  score.doubtfulCount += doubtful.length;
  for (const { occurrence, transaction } of clear) {
    const truth = truthById.get(transaction.id);
    const isSameSeries = truth !== undefined && truth.name === namesByItemId.get(occurrence.itemId);
    if (!isSameSeries || Math.abs(diffDays(truth.dueDay, occurrence.day)) > MAX_DUE_DAY_ERROR) {
      score.wrongMatches.push(
        `${seed}: ${occurrence.content.title} ${occurrence.day} ${transaction.description} ${transaction.amountMinor}`,
      );
    }
  }
}

export function scoreHouseholds(
  firstSeed: number,
  householdCount: number,
  monthCount: number,
  profile = US_PROFILE,
): HouseholdScore {
  const score: HouseholdScore = {
    seriesCount: 0,
    foundCount: 0,
    suggestionCount: 0,
    paymentCount: 0,
    clearCount: 0,
    doubtfulCount: 0,
    wrongSuggestions: [],
    missedSeries: [],
    wrongMatches: [],
  };
  for (let index = 0; index < householdCount; index += 1)
    scoreHousehold(firstSeed + index, monthCount, profile, score);
  return score;
}
