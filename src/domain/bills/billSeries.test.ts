import { createBill, createRef, editItems, payItems } from '../calendar/testing/calendarFixtures';
import { buildPayday, buildSource } from '../projection/testing/buildSource';
import { getBillCosts, listBillSeries, listPaymentHistory } from './billSeries';

const TODAY = '2027-01-11';

test.each([
  ['FREQ=MONTHLY', 90_000, 1_080_000],
  ['FREQ=YEARLY', 7500, 90_000],
  ['FREQ=WEEKLY;INTERVAL=2', 195_000, 2_340_000],
  ['FREQ=MONTHLY;BYMONTHDAY=15,-1', 180_000, 2_160_000],
  ['FREQ=MONTHLY;BYMONTHDAY=28,29,30,31;BYSETPOS=-1', 90_000, 1_080_000],
  [undefined, 0, 0],
])('900.00 with the rule %s costs %i a month and %i a year', (rrule, monthlyMinor, yearlyMinor) => {
  const series = listBillSeries([createBill({ rrule }), buildPayday()], TODAY);

  expect(getBillCosts(series, buildSource())).toMatchObject({ monthlyMinor, yearlyMinor });
});

test('a series split by an edit is one bill, at the new price, with its earlier payments', () => {
  const paidItems = payItems([createBill()], createRef('2027-01-15'));
  const series = listBillSeries(
    editItems(paidItems, createRef('2027-02-15'), 'future', { amountMinor: 100_000 }),
    TODAY,
  );

  expect(series).toMatchObject([{ yearlyMinor: 1_200_000, next: { day: '2027-02-15' } }]);
  expect(listPaymentHistory(series[0].items)).toMatchObject([{ content: { amountMinor: 90_000 } }]);
});

test('the next payday skips one that was received early', () => {
  const items = payItems([buildPayday()], createRef('2027-01-25', 'salary'));

  expect(listBillSeries(items, TODAY)[0].next.day).toBe('2027-02-25');
});
