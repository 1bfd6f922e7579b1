import { createAutomaticMatchWrites } from '../bills/matchWrites';
import { matchPayments } from '../bills/matchPayments';
import { runSteps } from '../bills/testing/runSteps';
import { setPaid } from '../calendar/occurrenceData';
import { applyItemWrites, createBill } from '../calendar/testing/calendarFixtures';
import { buildTransaction } from '../testing/ledgerBuilders';
import { getLeftToSpend } from './getLeftToSpend';
import { projectBalances } from './projectBalances';
import { buildFundedAccount, buildPayday, buildSource } from './testing/buildSource';

const PAID_AT_MS = Date.parse('2027-01-11T10:00Z');
const checking = buildFundedAccount(200_000);
const card = buildFundedAccount(-30_000, { id: 'card', name: 'Sapphire Visa', type: 'card' });
const rent = createBill();
const markedRent = setPaid(rent, '2027-01-15', {
  paidAtMs: PAID_AT_MS,
  amountMinor: 90_000,
  currency: 'USD',
});

function getResult(fields, plan = 'free') {
  return getLeftToSpend(buildSource({ accounts: [checking, card], ...fields }), plan);
}

function getTotalMinor(fields) {
  return getResult(fields).total.amountMinor;
}

function linkPayment(item, transaction) {
  const payment = {
    paidAtMs: PAID_AT_MS,
    amountMinor: -transaction.amountMinor,
    currency: 'USD',
    transactionId: transaction.id,
  };
  return setPaid(item, '2027-01-15', payment);
}

function applyMatches(fields) {
  const source = buildSource(fields);
  const writes = runSteps(matchPayments(source)).clear.flatMap((match) =>
    createAutomaticMatchWrites(source.items, match, PAID_AT_MS),
  );
  return { ...fields, items: applyItemWrites(fields.items, writes) };
}

test('checking 2,000, card -300 and rent 900 leave 800', () => {
  expect(getTotalMinor({ items: [rent] })).toBe(80_000);
});

test('cash counts, and savings, business and archived accounts do not', () => {
  const accounts = [
    checking,
    buildFundedAccount(5000, { id: 'cash', type: 'cash' }),
    buildFundedAccount(900_000, { id: 'savings', type: 'savings' }),
    buildFundedAccount(900_000, { id: 'business', isBusiness: true }),
    buildFundedAccount(900_000, { id: 'archived', isArchived: true }),
  ];

  expect(getTotalMinor({ accounts })).toBe(205_000);
});

test('a business bill is left out', () => {
  expect(getTotalMinor({ items: [createBill({ isBusiness: true })] })).toBe(170_000);
});

test('there is no figure without a checking or cash account', () => {
  expect(getResult({ accounts: [card] })).toBeNull();
});

describe('the period', () => {
  test('ends with the month when there is no payday', () => {
    expect(getResult({ items: [rent] })).toMatchObject({
      nextPayday: undefined,
      lastDay: '2027-01-31',
    });
  });

  test('leaves out a bill that is due on the payday', () => {
    const payday = buildPayday({ start: '2027-01-15', rrule: 'FREQ=MONTHLY' });

    expect(getTotalMinor({ items: [rent, payday] })).toBe(170_000);
  });

  test('is not ended by a payday into savings', () => {
    const accounts = [checking, buildFundedAccount(0, { id: 'savings', type: 'savings' })];

    expect(
      getResult({ accounts, items: [buildPayday({ accountId: 'savings' })] }).nextPayday,
    ).toBeUndefined();
  });

  test('includes every overdue bill', () => {
    const overdueRent = createBill({ start: '2026-10-15', createdDate: '2026-10-01' });

    expect(getTotalMinor({ items: [overdueRent] })).toBe(-190_000);
  });
});

describe('marking the rent paid', () => {
  test.each(['2027-01-11', '2027-01-15'])('with a transaction dated %s leaves 800', (date) => {
    const transaction = buildTransaction({ date, amountMinor: -90_000 });

    expect(
      getTotalMinor({ items: [linkPayment(rent, transaction)], transactions: [transaction] }),
    ).toBe(80_000);
  });

  test('without a transaction leaves 800', () => {
    expect(getTotalMinor({ items: [markedRent] })).toBe(80_000);
  });

  test('leaves 800 when the matching transaction arrives', () => {
    const transactions = [
      buildTransaction({
        date: '2027-01-12',
        amountMinor: -90_000,
        description: 'OAKWOOD',
        category: 'other',
        source: 'live',
      }),
    ];

    expect(
      getTotalMinor(applyMatches({ items: [markedRent], transactions, today: '2027-01-13' })),
    ).toBe(80_000);
  });

  test('leaves 800 when a newer balance arrives', () => {
    const balance = { amountMinor: 110_000, date: '2027-01-11', recordedAtMs: PAID_AT_MS + 1 };

    expect(getTotalMinor({ accounts: [{ ...checking, balance }, card], items: [markedRent] })).toBe(
      80_000,
    );
  });

  test('stays settled when another checking account becomes the larger one', () => {
    const balance = { amountMinor: 110_000, date: '2027-01-11', recordedAtMs: PAID_AT_MS + 1 };
    const accounts = [{ ...checking, balance }, buildFundedAccount(150_000, { id: 'joint' })];

    expect(getTotalMinor({ accounts, items: [markedRent] })).toBe(260_000);
  });

  test('leaves 800 when a statement that ends before the payment is imported', () => {
    const balance = { amountMinor: 200_000, date: '2027-01-10', recordedAtMs: PAID_AT_MS + 1 };

    expect(getTotalMinor({ accounts: [{ ...checking, balance }, card], items: [markedRent] })).toBe(
      80_000,
    );
  });
});

describe("a card's own bill", () => {
  test.each([
    { title: 'Credit card bill' },
    { title: 'Visa' },
    { title: 'Fatura do cartão' },
    { title: 'Pagamento da fatura', category: 'transfer' },
    { title: 'カードの支払い' },
    { title: 'Chase Credit Crd Epay', category: 'transfer', accountId: 'checking' },
    { title: 'Monthly', category: 'transfer', accountId: 'card' },
    { title: 'Monthly', accountId: 'card' },
  ])('is not deducted on top of the debt: %o', (fields) => {
    expect(getTotalMinor({ items: [createBill({ amountMinor: 30_000, ...fields })] })).toBe(
      170_000,
    );
  });

  test.each([
    { title: 'Phone', accountId: 'card' },
    { title: 'Visa renewal' },
    { title: 'Amex card' },
    { title: 'Saving', category: 'transfer' },
  ])('is not confused with %o', (fields) => {
    expect(getTotalMinor({ items: [createBill({ amountMinor: 5000, ...fields })] })).toBe(165_000);
  });

  describe('paid from checking', () => {
    const debit = buildTransaction({ date: '2027-01-11', amountMinor: -30_000 });
    const items = [linkPayment(createBill({ title: 'Visa' }), debit)];

    test('counts once before the card shows the payment', () => {
      expect(getTotalMinor({ items, transactions: [debit] })).toBe(170_000);
    });

    test('counts once after the card shows the payment', () => {
      const credit = buildTransaction({
        accountId: 'card',
        date: '2027-01-11',
        amountMinor: 30_000,
      });

      expect(getTotalMinor({ items, transactions: [debit, credit] })).toBe(170_000);
    });
  });
});

test('a salary that arrives two days early is matched to its payday and is not projected again', () => {
  const salary = buildTransaction({
    date: '2027-01-23',
    amountMinor: 265_000,
    description: 'ACME CORP PAYROLL',
    category: 'income',
    source: 'live',
  });
  const source = buildSource(
    applyMatches({ items: [buildPayday()], transactions: [salary], today: '2027-01-23' }),
  );

  expect(projectBalances(source).accounts[0].balancesMinor[2]).toBe(465_000);
  expect(getLeftToSpend(source, 'free').nextPayday).toBe('2027-02-25');
});

describe('currencies', () => {
  const accounts = [buildFundedAccount(100_000, { id: 'nubank', currency: 'BRL' }), checking];

  test('stay separate on a plan without consolidation', () => {
    expect(getResult({ accounts }, 'pro')).toMatchObject({
      total: null,
      subtotals: [
        { currency: 'USD', amountMinor: 200_000 },
        { currency: 'BRL', amountMinor: 100_000 },
      ],
    });
  });

  test('are one total with consolidation', () => {
    expect(getResult({ accounts }, 'elite').total).toMatchObject({
      currency: 'USD',
      amountMinor: 220_000,
    });
  });

  test('a foreign bill is converted into the currency of the account that pays it', () => {
    expect(getTotalMinor({ items: [createBill({ currency: 'BRL' })] })).toBe(152_000);
  });

  test('a bill without a rate is named, not counted', () => {
    expect(getResult({ items: [createBill({ currency: 'EUR' })] })).toMatchObject({
      total: { amountMinor: 170_000 },
      unknownBills: [{ content: { title: 'Rent' } }],
    });
  });
});

test('a balance without activity for more than a week is old', () => {
  expect(getResult({ today: '2027-01-18' }).staleSince).toBe('2027-01-10');
});

test('a recent transaction keeps a manual balance current', () => {
  const transactions = [buildTransaction({ date: '2027-01-17' })];

  expect(
    getResult({ accounts: [checking], transactions, today: '2027-01-18' }).staleSince,
  ).toBeUndefined();
});
