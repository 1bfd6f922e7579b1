import { buildAccount } from '../testing/ledgerBuilders';
import { createPaymentFormSchema } from './paymentForm';
import { buildIssuedInvoice } from './testing/invoiceBuilders';

const ACCOUNTS = { euros: buildAccount({ id: 'euros', currency: 'EUR' }) };

function parsePayment(values) {
  return createPaymentFormSchema(buildIssuedInvoice(), ACCOUNTS, 'en-US', '2027-01-11').safeParse({
    amountText: '1,000',
    date: '2027-01-11',
    mode: 'none',
    transactionId: '',
    accountId: 'euros',
    receivedText: '',
    ...values,
  });
}

test('a deposit in another currency has the amount that arrived', () => {
  expect(parsePayment({ mode: 'record', receivedText: '905.10' }).data).toEqual({
    payment: { date: '2027-01-11', amountMinor: 1_000_00 },
    deposit: { accountId: 'euros', amountMinor: 905_10 },
  });
});

test.each([
  ['date', { date: '2027-01-12' }],
  ['amountText', { amountText: '1,000.01' }],
  ['transactionId', { mode: 'link' }],
  ['receivedText', { mode: 'record' }],
])('%s is refused for %j', (field, values) => {
  expect(parsePayment(values).error.issues).toMatchObject([{ path: [field] }]);
});
