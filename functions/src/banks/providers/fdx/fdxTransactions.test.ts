import fc from 'fast-check';

import { toProviderTransactions } from './fdxTransactions';

const CARD = { id: 'card', name: 'Visa', type: 'card', currency: 'USD' } as const;
const ROW = {
  transactionId: '1',
  transactionTimestamp: '2027-02-27T00:00:00.000Z',
  postedTimestamp: '2027-03-01T00:00:00.000Z',
  description: 'CAFE',
  debitCreditMemo: 'DEBIT',
  status: 'POSTED',
  amount: 4.5,
};

function readRow(fields: object) {
  return toProviderTransactions([{ ...ROW, ...fields }], CARD).transactions[0];
}

test.each([
  ['DEBIT', 4.5, -450],
  ['DEBIT', -4.5, -450],
  ['MEMO', 4.5, -450],
  ['CREDIT', 4.5, 450],
  ['CREDIT', 1.005, 101],
  ['DEBIT', 0, 0],
])('a %s of %d is %i minor units', (debitCreditMemo, amount, expected) => {
  expect(readRow({ debitCreditMemo, amount })?.amountMinor).toBe(expected);
});

test('every amount in cents converts exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e13 }), (cents) => {
      expect(readRow({ amount: cents / 100 })?.amountMinor).toBe(-cents);
    }),
    { seed: 1 },
  );
});

test('midnight UTC stays on the posting day', () => {
  expect(readRow({})?.date).toBe('2027-03-01');
});

test.each(['PENDING', 'MEMO', 'AUTHORIZATION'])('a row with status %s is left out', (status) => {
  expect(toProviderTransactions([{ ...ROW, status }], CARD)).toEqual({
    transactions: [],
    rejectedCount: 0,
  });
});

test('a row without a direction is counted as rejected', () => {
  const batch = toProviderTransactions([{ ...ROW, debitCreditMemo: undefined }, ROW], CARD);

  expect(batch).toMatchObject({ transactions: [{ id: '1' }], rejectedCount: 1 });
});

test('an FDX 5 row is unwrapped', () => {
  const batch = toProviderTransactions([{ locTransaction: ROW }], CARD);

  expect(batch.transactions).toMatchObject([{ id: '1', amountMinor: -450 }]);
});
