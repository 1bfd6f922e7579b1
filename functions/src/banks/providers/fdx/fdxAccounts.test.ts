import { fdxBalanceSchema, toBalanceMinor, toProviderAccounts } from './fdxAccounts';

const ACCOUNT = { accountId: '1', productName: 'Product', currency: { currencyCode: 'USD' } };

test.each([
  ['DEPOSIT_ACCOUNT', 'CHECKING', ['checking']],
  ['DEPOSIT_ACCOUNT', 'MONEYMARKET', ['savings']],
  ['LOC_ACCOUNT', 'CHARGE', ['card']],
  ['LOC_ACCOUNT', 'HOMELINEOFCREDIT', ['loan']],
  ['LOAN_ACCOUNT', 'MORTGAGE', ['loan']],
  ['INVESTMENT_ACCOUNT', 'IRA', ['investment']],
  ['INSURANCE_ACCOUNT', 'TERM', []],
])('%s of type %s gives %p', (accountCategory, accountType, expected) => {
  const accounts = toProviderAccounts([{ ...ACCOUNT, accountCategory, accountType }]);

  expect(accounts.map((account) => account.type)).toEqual(expected);
});

test('an FDX 5 account takes its category from the wrapper', () => {
  const accounts = toProviderAccounts([{ locAccount: { ...ACCOUNT, accountType: 'CREDITCARD' } }]);

  expect(accounts).toMatchObject([{ id: '1', type: 'card' }]);
});

test("a loan's principal is a negative balance", () => {
  const balance = fdxBalanceSchema.parse({ loanAccount: { principalBalance: 1500.25 } });

  expect(toBalanceMinor(balance, { id: '1', name: 'Loan', type: 'loan', currency: 'USD' })).toBe(
    -150_025,
  );
});
