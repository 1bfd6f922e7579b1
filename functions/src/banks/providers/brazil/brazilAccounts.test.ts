import { cardBalanceSchema, depositBalanceSchema } from './brazilAccounts';

function createAmount(amount: string) {
  return { amount, currency: 'BRL' };
}

function createLimit(
  consolidationType: string,
  amount: string,
  creditLineLimitType = 'LIMITE_CREDITO_TOTAL',
) {
  return { creditLineLimitType, consolidationType, usedAmount: createAmount(amount) };
}

test.each([
  ['100.00', '0.00', 10_000],
  ['-100.00', '0.00', -10_000],
  ['100.00', '900.00', 90_000],
])('%s available with %s automatically invested is %i', (available, invested, expected) => {
  const data = {
    availableAmount: createAmount(available),
    automaticallyInvestedAmount: createAmount(invested),
  };

  expect(depositBalanceSchema.parse({ data })).toBe(expected);
});

test("a card's consolidated limit replaces its individual ones", () => {
  const data = [createLimit('INDIVIDUAL', '30.00'), createLimit('CONSOLIDADO', '50.00')];

  expect(cardBalanceSchema.parse({ data })).toBe(-5_000);
});

test("a card's individual total limits are added", () => {
  const data = [
    createLimit('INDIVIDUAL', '30.00'),
    createLimit('INDIVIDUAL', '20.00'),
    createLimit('INDIVIDUAL', '9.00', 'LIMITE_CREDITO_MODALIDADE_OPERACAO'),
  ];

  expect(cardBalanceSchema.parse({ data })).toBe(-5_000);
});

test('a card without a total limit has no balance', () => {
  expect(cardBalanceSchema.parse({ data: [] })).toBeUndefined();
});
