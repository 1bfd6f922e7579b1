import { createCurrencyConverter } from '../rates/createCurrencyConverter';
import { createRateTable } from '../rates/testing/createRateTable';
import { buildVoiceTransaction } from './buildVoiceTransaction';

const entry = {
  amountMinor: -1200,
  currency: 'EUR',
  category: 'food',
  date: '2027-01-11',
  description: 'Lunch',
};
const converter = createCurrencyConverter({
  rates: createRateTable({ USD: 1, EUR: 1.1 }),
  currency: 'USD',
  currentMonth: '2027-01',
});

function buildFor(currency) {
  return buildVoiceTransaction(entry, {
    id: 'lunch',
    createdAtMs: 1,
    account: { id: 'account', currency },
    converter,
  });
}

test("an entry in the account's currency is stored as it was said", () => {
  expect(buildFor('EUR')).toEqual({
    ...entry,
    id: 'lunch',
    createdAtMs: 1,
    accountId: 'account',
    source: 'voice',
  });
});

test('an entry in another currency is converted and keeps its original amount', () => {
  expect(buildFor('USD')).toMatchObject({
    amountMinor: -1320,
    currency: 'USD',
    original: { amountMinor: -1200, currency: 'EUR' },
  });
});

test('a missing rate is an error', () => {
  expect(() => buildFor('BRL')).toThrow('voice/missing-rate');
});
