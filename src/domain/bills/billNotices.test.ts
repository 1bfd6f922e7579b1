import { setPaid } from '../calendar/occurrenceData';
import { createBill } from '../calendar/testing/calendarFixtures';
import { buildFundedAccount, buildPayday, buildSource } from '../projection/testing/buildSource';
import { buildTransaction } from '../testing/ledgerBuilders';
import { listBillNotices } from './billNotices';

const accounts = [buildFundedAccount(200_000, { source: 'statement' })];
const payday = buildPayday({ accountId: 'checking' });
const laterRow = buildTransaction({ date: '2027-01-28', source: 'statement' });

function listNotices(fields) {
  const source = buildSource({ accounts, today: '2027-01-29', ...fields });
  return listBillNotices(source, source.dismissals);
}

function buildPaidBill(amountsMinor) {
  return ['2026-11-15', '2026-12-15', '2027-01-15'].reduce(
    (item, day, index) =>
      setPaid(item, day, {
        paidAtMs: 1,
        amountMinor: amountsMinor[index],
        currency: 'USD',
        transactionId: day,
      }),
    createBill({ start: '2026-11-15', amountMinor: 1549 }),
  );
}

test('a higher payment after a steady price is a price rise', () => {
  expect(listNotices({ items: [buildPaidBill([1549, 1549, 1799])] })).toMatchObject([
    { kind: 'price-rise', previousMinor: 1549, currentMinor: 1799 },
  ]);
});

test('a bill that differs every month has no price rise', () => {
  expect(listNotices({ items: [buildPaidBill([1400, 1549, 1799])] })).toEqual([]);
});

test('a payday that later transactions do not include is late', () => {
  expect(listNotices({ items: [payday], transactions: [laterRow] })).toMatchObject([
    { kind: 'late-payday', occurrence: { day: '2027-01-25' } },
  ]);
});

test('a payday is not late before its statement is imported', () => {
  expect(listNotices({ items: [payday] })).toEqual([]);
});

test('a shortfall is the most urgent notice', () => {
  const items = [
    buildPaidBill([1549, 1549, 1799]),
    payday,
    createBill({ id: 'tax', amountMinor: 300_000 }),
  ];

  expect(listNotices({ items, transactions: [laterRow] }).map(({ kind }) => kind)).toEqual([
    'shortfall',
    'late-payday',
    'price-rise',
  ]);
});

test('a dismissed notice stays dismissed on later days', () => {
  const items = [buildPaidBill([1549, 1549, 1799])];
  const dismissalIds = listNotices({ items }).map(({ dismissalId }) => dismissalId);

  expect(listNotices({ items, dismissalIds, today: '2027-02-02' })).toEqual([]);
});
