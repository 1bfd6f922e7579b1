import { buildAccount } from '../testing/ledgerBuilders';
import { suggestAccountLinks } from './suggestAccountLinks';
import { createBankAccount } from './testing/bankFixtures';

function suggestAccountIds(accounts, bankAccounts = [createBankAccount()]) {
  return suggestAccountLinks(bankAccounts, accounts, 'Banco Ipê').map(({ accountId }) => accountId);
}

test('the only account of that type at that bank is proposed', () => {
  expect(suggestAccountIds([buildAccount({ institution: 'banco ipe' })])).toEqual(['checking']);
});

test('a card with the same last digits is proposed, whatever its bank is called', () => {
  const card = buildAccount({ id: 'card', type: 'card', cardLast4: '4821' });

  expect(suggestAccountIds([card], [createBankAccount({ type: 'card' })])).toEqual(['card']);
});

test.each([
  { institution: 'Other Bank' },
  { currency: 'EUR' },
  { type: 'savings' },
  { source: 'live' },
  { isArchived: true },
  { cardLast4: '0007' },
] as const)('an account with %j is not proposed', (fields) => {
  expect(suggestAccountIds([buildAccount({ institution: 'Banco Ipê', ...fields })])).toEqual([
    undefined,
  ]);
});

test('an account that fits two bank accounts is proposed for neither', () => {
  const bankAccounts = [createBankAccount({ id: 'a' }), createBankAccount({ id: 'b' })];

  expect(suggestAccountIds([buildAccount({ institution: 'Banco Ipê' })], bankAccounts)).toEqual([
    undefined,
    undefined,
  ]);
});

test('of two fitting accounts, the one with the same name is proposed', () => {
  const accounts = [
    buildAccount({ id: 'a', institution: 'Banco Ipê' }),
    buildAccount({ id: 'b', institution: 'Banco Ipê', name: 'Everyday Checking' }),
  ];

  expect(suggestAccountIds(accounts)).toEqual(['b']);
});
