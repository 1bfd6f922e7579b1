import { buildAccount, buildTransaction } from '../testing/ledgerBuilders';
import { rankCategories, selectDefaultAccount } from './entryDefaults';

const accounts = [
  buildAccount({ id: 'savings', type: 'savings' }),
  buildAccount({ id: 'abroad', country: 'BR' }),
  buildAccount({ id: 'card', type: 'card' }),
  buildAccount({ id: 'wallet', type: 'cash' }),
];

test('a new entry starts in the account of the latest entry by hand', () => {
  const transactions = [
    buildTransaction({ accountId: 'card', source: 'statement' }),
    buildTransaction({ accountId: 'wallet' }),
  ];

  expect(selectDefaultAccount(accounts, transactions, 'US')?.id).toBe('wallet');
});

test('the first entry starts in an everyday account in the home country', () => {
  expect(selectDefaultAccount(accounts, [], 'US')?.id).toBe('card');
});

test('the most used category comes first', () => {
  expect(rankCategories([buildTransaction({ category: 'health' })])[0]).toBe('health');
});
