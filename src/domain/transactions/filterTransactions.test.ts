import { buildAccount, buildLedger, buildTransaction } from '../testing/ledgerBuilders';
import {
  filterTransactions,
  listCardNumbers,
  listFirstTransactions,
  type TransactionFilter,
} from './filterTransactions';

// prettier-ignore
const { transactionsByMonth } = buildLedger([
  buildTransaction({ id: 'bakery', date: '2027-03-12', description: 'Padaria São João', amountMinor: -12_50 }),
  buildTransaction({ id: 'burger', date: '2027-03-02', description: 'McDonald’s', amountMinor: -12_00, accountId: 'card', note: 'With Zoë' }),
  buildTransaction({ id: 'salary', date: '2027-02-28', description: 'Payroll', amountMinor: 2_650_00, category: 'income' }),
  buildTransaction({ id: 'store', date: '2027-01-05', description: 'ﾛｰｿﾝ', amountMinor: -480, currency: 'JPY', category: 'groceries', cardLast4: '7730', isBusiness: true }),
]);
const accounts = {
  checking: buildAccount(),
  card: buildAccount({ id: 'card', cardLast4: '4821' }),
};
const ledger = { transactionsByMonth, accounts };

function listIds(filter: TransactionFilter, text = '', locale = 'en-US') {
  const query = { text, locale, categoryNames: { groceries: 'Groceries' } };
  const months = filterTransactions(ledger, filter, query);
  return listFirstTransactions(months, Infinity).map((transaction) => transaction.id);
}

test.each([
  ['', ['bakery', 'burger', 'salary', 'store']],
  ['SAO joao', ['bakery']],
  ['joão padaria', ['bakery']],
  ['mcdonalds', ['burger']],
  ['zoe', ['burger']],
  ['ローソン', ['store']],
  ['grocer', ['store']],
  ['12', ['bakery', 'burger']],
  ['12.00', ['burger']],
  ['-12.5', ['bakery']],
  ['2,650', ['salary']],
  ['480', ['store']],
  ['padaria 12', ['bakery']],
  ['.*', []],
])('searching for %j finds %j', (text, expectedIds) => {
  expect(listIds({}, text)).toEqual(expectedIds);
});

test('an amount is read in the locale', () => {
  expect(listIds({}, '12,50', 'pt-BR')).toEqual(['bakery']);
});

test('a description that contains the index separator does not shift other rows', () => {
  const source = buildLedger([
    buildTransaction({ id: 'first', description: 'a\u001eb' }),
    buildTransaction({ id: 'second', description: 'Taxi' }),
  ]);

  const [month] = filterTransactions(
    { ...source, accounts },
    {},
    { text: 'taxi', locale: 'en-US' },
  );

  expect(month?.transactions.map((transaction) => transaction.id)).toEqual(['second']);
});

test.each<[TransactionFilter, string[]]>([
  [{ range: { start: '2027-02-28', end: '2027-03-02' } }, ['burger', 'salary']],
  [{ categories: ['income', 'groceries'] }, ['salary', 'store']],
  [{ accountIds: ['card'] }, ['burger']],
  [{ cardLast4: '4821' }, ['burger']],
  [{ cardLast4: '7730' }, ['store']],
  [{ cardLast4: null }, ['bakery', 'salary']],
  [{ isSpendingOnly: true, scope: 'personal' }, ['bakery', 'burger']],
])('the filter %j keeps %j', (filter, expectedIds) => {
  expect(listIds(filter)).toEqual(expectedIds);
});

test('the first transactions continue across months', () => {
  const transactions = listFirstTransactions(filterTransactions(ledger, {}), 3);

  expect(transactions.map((transaction) => transaction.id)).toEqual(['bakery', 'burger', 'salary']);
});

test('card numbers come from accounts and from transactions', () => {
  expect(listCardNumbers(ledger)).toEqual(['4821', '7730']);
});
