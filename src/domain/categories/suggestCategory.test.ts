import fc from 'fast-check';

import { CATEGORY_IDS } from './categoryIds';
import { indexCategoryRules } from './categoryRule';
import { suggestCategory } from './suggestCategory';

test.each([
  ['US', 'KING SOOPERS #0112 DENVER CO', 'groceries'],
  ['US', 'UBER *TRIP', 'transport'],
  ['US', 'UBER *EATS', 'food'],
  ['US', 'KROGER FUEL #221', 'transport'],
  ['US', 'STARBUCKS UNIVERSITY AVE', 'food'],
  ['US', 'ELECTRIC CITY COFFEE', 'food'],
  ['US', 'LA FITNESS MONTHLY FEE', 'health'],
  ['US', 'NON-NETWORK ATM FEE', 'fees'],
  ['US', 'ONLINE TRANSFER TO SAVINGS', 'transfer'],
  ['US', 'APPLE PAY JOHNSON LLC', 'other'],
  ['US', 'PINGO DOCE LISBOA', 'groceries'],
  ['GB', 'LEEDS CC COUNCIL TAX', 'taxes'],
  ['BR', 'MERCADOPAGO*LOJADOZE', 'other'],
  ['BR', 'Farmácia São Judas', 'health'],
  ['ES', 'RECIBO COMUNIDAD DE PROPIETARIOS', 'housing'],
  ['FR', 'PRLV SEPA ORANGE', 'utilities'],
  ['US', 'ORANGE LLC', 'other'],
  ['DE', 'Stadtbäckerei Kamm', 'food'],
  ['IT', 'ATM MILANO', 'transport'],
  ['IT', 'PRELIEVO ATM', 'cash'],
  ['JP', 'ﾌｱﾐﾘ-ﾏ-ﾄ ｼﾌﾞﾔ', 'groceries'],
  ['CN', '财付通-瑞幸咖啡', 'food'],
])('money out in %s to %s is %s', (country, description, expectedCategory) => {
  expect(suggestCategory({ description, amountMinor: -10_00, country })).toBe(expectedCategory);
});

test.each([
  ['US', 'ZELLE PAYMENT TO ANA LIMA'],
  ['US', 'WIRE TRANSFER JOHN DOE'],
  ['GB', 'FASTER PAYMENT J CHURCH'],
  ['DE', 'Ueberweisung Thomas Mueller'],
  ['BR', 'PIX TRANSFERENCIA MARIA SILVA'],
])('a payment to a person in %s (%s) is spending, not a transfer', (country, description) => {
  expect(suggestCategory({ description, amountMinor: -10_00, country })).toBe('other');
});

test.each([
  ['US', 'LUCKY DRAGON RESTAURAN', 'food'],
  ['US', 'SUNRISE SUPERMARKE', 'groceries'],
  ['BR', 'SUPERM BOA VISTA', 'groceries'],
  ['BR', 'SILVA CONSULTORIA', 'other'],
])('a truncated trade in %s (%s) is %s', (country, description, expectedCategory) => {
  expect(suggestCategory({ description, amountMinor: -10_00, country })).toBe(expectedCategory);
});

test.each([
  ['US', 'JOHNSON LLC SAN JOSE CA'],
  ['US', 'JOHNSON LLC BETHESDA MD'],
  ['ES', 'GARCIA SL MADRID ES'],
  ['US', 'ACH WITHDRAWAL JOHNSON LLC'],
  ['US', 'JOHNSON LLC AUTOPAY'],
  ['US', 'CASH APP*JOHN DOE'],
  ['BR', 'PIX MARIA DAS DORES'],
  ['IT', 'PAGAMENTO BANCOMAT ROSSI SNC'],
])(
  'a region code, name or payment method in %s (%s) assigns no category',
  (country, description) => {
    expect(suggestCategory({ description, amountMinor: -10_00, country })).toBe('other');
  },
);

test('two initials match when they are written apart', () => {
  const query = { description: 'C&A MODE 0231', amountMinor: -10_00, country: 'DE' };

  expect(suggestCategory(query)).toBe('shopping');
});

test.each([
  ['checking', 'JOHNSON LLC', 'income'],
  ['checking', 'TARGET CORP PAYROLL', 'income'],
  ['checking', 'RENT FLAT 2', 'income'],
  ['checking', 'ZARA 0231', 'shopping'],
  ['checking', 'REFUND CITY DENTAL', 'health'],
  ['checking', 'TRANSFER FROM SAVINGS', 'transfer'],
  ['card', 'JOHNSON LLC', 'transfer'],
  ['card', 'REFUND JOHNSON LLC', 'other'],
  ['card', 'NETFLIX.COM', 'subscriptions'],
] as const)('money into a %s account from %s is %s', (accountType, description, expected) => {
  const query = { description, amountMinor: 10_00, country: 'US', accountType };

  expect(suggestCategory(query)).toBe(expected);
});

test('the latest remembered category overrides the tables', () => {
  const rememberedCategories = indexCategoryRules([
    { id: 'b', merchantKey: 'target', category: 'groceries', createdAtMs: 2 },
    { id: 'a', merchantKey: 'target', category: 'gifts', createdAtMs: 1 },
  ]);
  const query = { description: 'TARGET 00231', amountMinor: -10_00, country: 'US' };

  expect(suggestCategory({ ...query, rememberedCategories })).toBe('groceries');
});

test.each([
  ['loan', 'PAYMENT RECEIVED', 90_000, 'transfer'],
  ['loan', 'PRINCIPAL AND INTEREST', 90_000, 'transfer'],
  ['loan', 'LATE FEE', -2_500, 'fees'],
  ['investment', 'BOUGHT 10 STARBUCKS CORP', -90_000, 'transfer'],
  ['investment', 'SOLD 10 VTI', 90_000, 'transfer'],
  ['investment', 'DIVIDEND VTI', 1_200, 'income'],
  ['investment', 'ACCOUNT MAINTENANCE FEE', -2_500, 'fees'],
])('on a %s account, %s of %d is %s', (accountType, description, amountMinor, expected) => {
  expect(suggestCategory({ description, amountMinor, country: 'US', accountType })).toBe(expected);
});

test('money out is never income, even to a remembered payer', () => {
  const rememberedCategories = new Map([['acme inc', 'income' as const]]);
  const query = { description: 'Acme Inc', amountMinor: -10_00, country: 'GB' };

  expect(suggestCategory({ ...query, rememberedCategories })).toBe('other');
});

test('any text gives a known category', () => {
  const property = fc.property(
    fc.string({ unit: 'binary' }),
    fc.integer(),
    (description, amountMinor) => {
      expect(CATEGORY_IDS).toContain(suggestCategory({ description, amountMinor, country: 'JP' }));
    },
  );

  fc.assert(property, { seed: 1 });
});
