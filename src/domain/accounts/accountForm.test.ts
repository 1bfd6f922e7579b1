import { createAccountFormSchema, parseBalanceInput, type AccountFormValues } from './accountForm';

const values: AccountFormValues = {
  name: ' Cartão ',
  institution: '',
  type: 'card',
  country: 'BR',
  currency: 'BRL',
  isBusiness: false,
  cardLast4: '4821',
  balanceText: '1.800,50',
  isBalanceReversed: false,
};
const schema = createAccountFormSchema('pt-BR');

test.each([
  ['the amount owed on a card is negative', 'card', '1800', false, -1_800_00],
  ['the amount owed on a loan is negative', 'loan', '1800', false, -1_800_00],
  ['an overpaid card is positive', 'card', '25', true, 25_00],
  ['a debt copied with its minus sign stays a debt', 'card', '-25', false, -25_00],
  ['an overdrawn account is negative', 'checking', '25', true, -25_00],
  ['an empty field is zero', 'card', '', false, 0],
  ['text that is not an amount is refused', 'cash', 'ten', false, null],
] as const)('%s', (_, type, balanceText, isBalanceReversed, expectedMinor) => {
  const input = { type, currency: 'USD', balanceText, isBalanceReversed };

  expect(parseBalanceInput(input, 'en-US')).toBe(expectedMinor);
});

test('the form trims the name and reads the amount in the locale', () => {
  expect(schema.parse(values)).toMatchObject({ name: 'Cartão', balanceMinor: -1_800_50 });
});

test('a type without a card drops the card number', () => {
  expect(schema.parse({ ...values, type: 'cash' })).not.toHaveProperty('cardLast4');
});

test.each([
  ['name', '  '],
  ['cardLast4', '48'],
  ['balanceText', '1,2,3,'],
])('the form refuses the %s %j', (field, text) => {
  expect(schema.safeParse({ ...values, [field]: text }).error?.issues[0]?.path).toEqual([field]);
});
