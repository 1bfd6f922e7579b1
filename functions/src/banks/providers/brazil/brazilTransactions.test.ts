import { toProviderTransactions } from './brazilTransactions';

const CARD = { id: 'card', name: 'Cartão', type: 'card', currency: 'BRL' } as const;
const ROW = {
  transactionId: '1',
  transactionName: 'LOJA',
  creditDebitType: 'DEBITO',
  transactionDateTime: '2027-02-01T01:30:00.000Z',
  brazilianAmount: { amount: '1000.0400', currency: 'BRL' },
  amount: { amount: '200.0000', currency: 'USD' },
};

function readRow(fields: object) {
  return toProviderTransactions([{ ...ROW, ...fields }], CARD).transactions[0];
}

test('a foreign purchase takes its amount in reais', () => {
  expect(readRow({})?.amountMinor).toBe(-100_004);
});

test('the date is the day in São Paulo', () => {
  expect(readRow({})?.date).toBe('2027-01-31');
});

test.each([
  [1, '2027-02', '2027-01-31', 'LOJA 1/6'],
  [2, '2027-2', '2027-02-28', 'LOJA 2/6'],
  [3, '2027-03', '2027-03-31', 'LOJA 3/6'],
])(
  'instalment %i, billed in %s, is dated %s',
  (chargeIdentificator, billForecastDate, date, description) => {
    expect(readRow({ chargeIdentificator, chargeNumber: 6, billForecastDate })).toMatchObject({
      date,
      description,
    });
  },
);

test('an instalment number that the bank already wrote is not repeated', () => {
  const row = readRow({ transactionName: 'LOJA 02/06', chargeIdentificator: 2, chargeNumber: 6 });

  expect(row?.description).toBe('LOJA 02/06');
});

test.each([
  ['PAGAMENTO_FATURA', true],
  ['PAGAMENTO', false],
])('the type %s is a bill payment: %p', (transactionType, expected) => {
  expect(readRow({ transactionType })?.isCardPayment).toBe(expected);
});

test('a row with an unreadable time is counted as rejected', () => {
  expect(toProviderTransactions([{ ...ROW, transactionDateTime: 'ontem' }], CARD)).toEqual({
    transactions: [],
    rejectedCount: 1,
  });
});
