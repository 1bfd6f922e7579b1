import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { fixedRateSource } from '../../dev/functions/fixedRateSource';
import { createRateFunctions } from '../../functions/src/rates/createRateFunctions';
import type { RateSource } from '../../functions/src/rates/rateSource';
import { CURRENCY_CODES } from '../../src/domain/money/currencies';

const DECEMBER_30_MS = Date.UTC(2026, 11, 30);
const DECEMBER_31_MS = Date.UTC(2026, 11, 31);
const JANUARY_1_MS = Date.UTC(2027, 0, 1);

let app: App;

// Rates are shared by all users, so each test has its own project.
beforeEach(() => {
  app = initializeApp({ projectId: `demo-rates-${randomUUID().slice(0, 8)}` }, 'rates');
});

afterEach(() => deleteApp(app));

function runRefresh(rateSource: RateSource | undefined, nowMs = JANUARY_1_MS) {
  const { fxRefresh } = createRateFunctions({
    firestore: getFirestore(app),
    rateSource,
    getNowMs: () => nowMs,
  });
  return fxRefresh.run({ scheduleTime: new Date(nowMs).toISOString() });
}

function createSource(rateUsd: number, sourceTimeMs: number, codes = CURRENCY_CODES): RateSource {
  return { fetchQuotes: async () => codes.map((code) => ({ code, rateUsd, sourceTimeMs })) };
}

async function readRate(code: string) {
  return (await getFirestore(app).doc(`fxRates/${code}`).get()).data();
}

test('stores the rate with the time of the source and of the fetch', async () => {
  await runRefresh(createSource(0.2, DECEMBER_31_MS));

  expect(await readRate('BRL')).toEqual({
    code: 'BRL',
    rateUsd: 0.2,
    sourceTimeMs: DECEMBER_31_MS,
    fetchedAtMs: JANUARY_1_MS,
    monthlyRatesUsd: { '2026-12': 0.2 },
  });
});

test('the last rate of a month stays as its closing rate', async () => {
  await runRefresh(createSource(0.21, DECEMBER_30_MS));
  await runRefresh(createSource(0.2, DECEMBER_31_MS));
  await runRefresh(createSource(0.18, JANUARY_1_MS));

  expect((await readRate('BRL'))?.monthlyRatesUsd).toEqual({ '2026-12': 0.2, '2027-01': 0.18 });
});

test.each([
  ['is down', { fetchQuotes: () => Promise.reject(new Error('Response has status 503')) }],
  ['is partial', createSource(9, JANUARY_1_MS, ['USD', 'BRL'])],
])('keeps the previous rates when the source %s', async (_description, rateSource) => {
  await runRefresh(createSource(0.2, DECEMBER_31_MS));

  await expect(runRefresh(rateSource)).rejects.toThrow();

  expect((await readRate('BRL'))?.rateUsd).toBe(0.2);
});

test('an older quote does not replace a newer rate', async () => {
  await runRefresh(createSource(0.2, DECEMBER_31_MS));
  await runRefresh(createSource(9, DECEMBER_30_MS));

  expect((await readRate('BRL'))?.rateUsd).toBe(0.2);
});

test('a source time in the future is clamped to the time of the fetch', async () => {
  await runRefresh(createSource(0.2, JANUARY_1_MS), DECEMBER_30_MS);

  expect((await readRate('BRL'))?.sourceTimeMs).toBe(DECEMBER_30_MS);
});

test('ignores a code that is not a current currency', async () => {
  await runRefresh(createSource(0.2, JANUARY_1_MS, [...CURRENCY_CODES, 'BTC']));

  expect(await readRate('BTC')).toBeUndefined();
});

test('writes nothing when no source is configured', async () => {
  await runRefresh(undefined);

  expect(await readRate('USD')).toBeUndefined();
});

test('the development table has every currency', async () => {
  await runRefresh(fixedRateSource);

  const snapshot = await getFirestore(app).collection('fxRates').get();

  expect(snapshot.docs.map((document) => document.id)).toEqual(CURRENCY_CODES);
});
