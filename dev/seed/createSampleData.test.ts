import { PLAN_IDS, PLAN_LIMITS } from '../../src/domain/plans/planLimits';
import { COLLECTION_SCHEMAS } from '../../src/domain/sync/collections';
import { createSampleData } from './createSampleData';

const NOW_MS = Date.UTC(2027, 2, 15, 15);

function listSampleDocuments(plan, collectionName) {
  const user = {
    id: 'user',
    plan,
    language: 'en',
    homeCountry: 'US',
    displayCurrency: 'USD',
    timeZone: 'America/New_York',
    createdAtMs: NOW_MS,
  };
  return createSampleData(user, NOW_MS).flatMap((documents) => documents[collectionName] ?? []);
}

test.each(PLAN_IDS)("the %s login's documents match their schemas", (plan) => {
  const errors = Object.entries(COLLECTION_SCHEMAS).flatMap(([collectionName, schema]) =>
    listSampleDocuments(plan, collectionName).flatMap(
      (document) => schema.safeParse(document).error ?? [],
    ),
  );

  expect(errors).toEqual([]);
});

test('the Free login is below its account limit', () => {
  expect(listSampleDocuments('free', 'accounts').length).toBeLessThan(PLAN_LIMITS.free.accounts);
});

test('the transactions span 13 months and end today', () => {
  const dates = listSampleDocuments('free', 'transactions')
    .map(({ date }) => date)
    .sort();

  expect([dates[0], dates.at(-1)]).toEqual(['2026-03-01', '2027-03-15']);
});
