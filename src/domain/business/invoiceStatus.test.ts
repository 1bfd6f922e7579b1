import { buildSpendingSource } from '../spending/testing/buildSpendingSource';
import { getInvoiceStatus, groupInvoicesByStatus, sumRemainders } from './invoiceStatus';
import { buildDraftInvoice, buildIssuedInvoice } from './testing/invoiceBuilders';

const buildPayments = (amountMinor) => [{ id: 'payment', date: '2027-01-05', amountMinor }];

test.each([
  ['sent', 'on its due date', buildIssuedInvoice(), '2027-01-31'],
  ['overdue', 'the day after its due date', buildIssuedInvoice(), '2027-02-01'],
  [
    'overdue',
    'when part-paid and late',
    buildIssuedInvoice({ payments: buildPayments(999_99) }),
    '2027-02-01',
  ],
  [
    'paid',
    'without a remainder',
    buildIssuedInvoice({ payments: buildPayments(1_000_00) }),
    '2027-02-01',
  ],
  ['draft', 'until it is issued, however late', buildDraftInvoice(), '2027-02-01'],
  ['void', 'once voided, however late', buildIssuedInvoice({ status: 'void' }), '2027-02-01'],
])('an invoice is %s %s', (expectedStatus, _, invoice, today) => {
  expect(getInvoiceStatus(invoice, today)).toBe(expectedStatus);
});

test('open invoices are listed by due date', () => {
  const invoices = [
    buildIssuedInvoice({ id: 'later', dueDate: '2027-03-01' }),
    buildIssuedInvoice({ id: 'sooner' }),
  ];

  expect(groupInvoicesByStatus(invoices, '2027-01-11').sent.map(({ id }) => id)).toEqual([
    'sooner',
    'later',
  ]);
});

test('the open total converts remainders and names a currency without a rate', () => {
  const invoices = [
    buildIssuedInvoice({ payments: buildPayments(400_00) }),
    buildIssuedInvoice({ currency: 'BRL' }),
    buildIssuedInvoice({ currency: 'GBP' }),
    buildDraftInvoice(),
  ];

  expect(sumRemainders(invoices, buildSpendingSource([]).converter)).toEqual({
    totalMinor: 780_00,
    missingCurrencies: ['GBP'],
  });
});
