import type { Aggregates } from '../../../../src/domain/assistant/aggregates';

/** Monthly spending is 1,600, 3,130, 2,110 and 1,900, then 1,300 so far. Today is a Wednesday. */
export const SAMPLE_AGGREGATES: Aggregates = {
  today: '2027-02-10',
  currency: 'USD',
  months: [
    {
      month: '2026-10',
      incomeMinor: 400000,
      spendMinorByCategory: { food: 20000, groceries: 30000, transport: 10000, housing: 100000 },
    },
    {
      month: '2026-11',
      incomeMinor: 410000,
      spendMinorByCategory: {
        food: 21000,
        groceries: 31000,
        transport: 11000,
        housing: 100000,
        travel: 150000,
      },
    },
    {
      month: '2026-12',
      incomeMinor: 420000,
      spendMinorByCategory: {
        food: 22000,
        groceries: 32000,
        transport: 12000,
        housing: 100000,
        gifts: 40000,
        health: 5000,
      },
    },
    {
      month: '2027-01',
      incomeMinor: 430000,
      spendMinorByCategory: {
        food: 23000,
        groceries: 33000,
        transport: 13000,
        housing: 101000,
        subscriptions: 4000,
        utilities: 9000,
        entertainment: 7000,
      },
    },
    {
      month: '2027-02',
      incomeMinor: 200000,
      spendMinorByCategory: { food: 8000, groceries: 14000, transport: 6000, housing: 102000 },
    },
  ],
  dayRanges: [
    {
      start: '2027-01-01',
      end: '2027-01-10',
      incomeMinor: 0,
      spendMinorByCategory: { food: 7500, housing: 101000 },
    },
    {
      start: '2027-02-08',
      end: '2027-02-10',
      incomeMinor: 0,
      spendMinorByCategory: { food: 2500 },
    },
  ],
  netWorth: { assetsMinor: 900000, liabilitiesMinor: 150000 },
  budgets: [
    { category: 'food', limitMinor: 25000 },
    { category: 'groceries', limitMinor: 50000 },
  ],
  goals: [
    {
      name: 'Kyoto',
      targetMinor: 300000,
      savedMinor: 120000,
      deadline: '2027-08-10',
      monthlyMinor: 30000,
    },
    { name: 'New piano', targetMinor: 95000, savedMinor: 500 },
  ],
  upcomingBills: [
    { date: '2027-02-12', amountMinor: 4500 },
    { date: '2027-02-20', amountMinor: 6000 },
    { date: '2027-03-01', amountMinor: 102500 },
  ],
  nextPayday: '2027-02-25',
  leftToSpend: { endDay: '2027-02-24', amounts: [{ currency: 'USD', amountMinor: 80000 }] },
};
