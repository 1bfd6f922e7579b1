import { suggestTransferPairs } from './transferPairs';

const NOW_MS = Date.parse('2027-01-11T00:00:00Z');
const accounts = { checking: { isArchived: false }, savings: { isArchived: false } };
const outflow = {
  id: 'out',
  accountId: 'checking',
  date: '2026-12-30',
  amountMinor: -50_000,
  currency: 'USD',
  importId: 'a',
  createdAtMs: NOW_MS,
};
const inflow = {
  ...outflow,
  id: 'in',
  accountId: 'savings',
  date: '2027-01-03',
  amountMinor: 50_000,
};

function suggestPairs(inflows, dismissals = {}) {
  return suggestTransferPairs(
    { transactionsByMonth: { '2026-12': [outflow], '2027-01': inflows }, accounts, dismissals },
    NOW_MS,
  );
}

test('opposite imported amounts in two accounts within 4 days are a pair', () => {
  expect(suggestPairs([inflow])).toEqual([{ outflow, inflow }]);
});

test.each([
  ['5 days later', { date: '2027-01-04' }],
  ['in the same account', { accountId: 'checking' }],
  ['in another currency', { currency: 'EUR' }],
  ['entered by hand', { importId: undefined }],
  ['that is already linked', { transferPeerId: 'other' }],
])('an inflow %s is not suggested', (_name, fields) => {
  expect(suggestPairs([{ ...inflow, ...fields }])).toEqual([]);
});

test('an outflow pairs only with the closest inflow', () => {
  expect(suggestPairs([inflow, { ...inflow, id: 'closer', date: '2027-01-01' }])).toMatchObject([
    { inflow: { id: 'closer' } },
  ]);
});

test('a dismissed pair stays dismissed', () => {
  expect(suggestPairs([inflow], { 'transfer-out': {} })).toEqual([]);
});
