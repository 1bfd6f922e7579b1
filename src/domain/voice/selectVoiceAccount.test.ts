import { buildAccount, buildTransaction } from '../testing/ledgerBuilders';
import {
  getCashAccountCountry,
  NEW_CASH_ACCOUNT_ID,
  selectVoiceAccountId,
} from './selectVoiceAccount';

const checking = buildAccount({ id: 'checking', type: 'checking', currency: 'USD' });
const card = buildAccount({ id: 'card', type: 'card', currency: 'USD' });
const euroWallet = buildAccount({ id: 'wallet', type: 'cash', currency: 'EUR' });
const cardEntry = buildTransaction({ accountId: 'card', source: 'manual' });

function selectAccount(query, choices) {
  return selectVoiceAccountId(
    { currency: 'EUR', isIncome: false, chosenAccountId: null, ...query },
    {
      activeAccounts: [checking, card],
      recentTransactions: [],
      homeCountry: 'US',
      canAddAccount: true,
      ...choices,
    },
  );
}

test('picks an account in the currency of the draft', () => {
  expect(selectAccount({}, { activeAccounts: [checking, euroWallet] })).toBe('wallet');
});

test('an expense goes to the account of the latest entry', () => {
  expect(selectAccount({ currency: 'USD' }, { recentTransactions: [cardEntry] })).toBe('card');
});

test('income goes to a checking account', () => {
  expect(
    selectAccount({ currency: 'USD', isIncome: true }, { recentTransactions: [cardEntry] }),
  ).toBe('checking');
});

test('a personal account comes before a business one', () => {
  const businessAccount = { ...euroWallet, id: 'business', isBusiness: true };

  expect(selectAccount({}, { activeAccounts: [businessAccount, euroWallet] })).toBe('wallet');
});

test('offers a cash account when none has the currency', () => {
  expect(selectAccount()).toBe(NEW_CASH_ACCOUNT_ID);
});

test('falls back to an existing account when the plan allows no more', () => {
  expect(selectAccount({}, { canAddAccount: false })).toBe('checking');
});

test("the user's choice wins", () => {
  expect(selectAccount({ chosenAccountId: 'card' })).toBe('card');
});

test.each([
  ['BRL', 'BR'],
  ['EUR', 'US'],
])('a cash account in %s for a user in the US is in %s', (currency, expected) => {
  expect(getCashAccountCountry(currency, 'US')).toBe(expected);
});
