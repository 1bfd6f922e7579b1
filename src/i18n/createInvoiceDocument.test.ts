import { getPaperFormat } from '../domain/business/paperFormat';
import { renderInvoiceHtml } from '../domain/business/renderInvoiceHtml';
import {
  buildBusinessProfile,
  buildDraftInvoice,
  buildIssuedInvoice,
} from '../domain/business/testing/invoiceBuilders';
import { createInvoiceDocument } from './createInvoiceDocument';

const OPTIONS = {
  language: 'en',
  country: 'US',
  profile: buildBusinessProfile({ name: 'Renamed' }),
} as const;

test('markup in any field prints as typed', () => {
  const text = '<b>A&B</b>';
  const invoice = buildIssuedInvoice({
    clientName: text,
    clientDetails: text,
    note: text,
    lines: [{ description: text, quantity: 1, unitPriceMinor: 1 }],
    issuer: { name: text, address: text, taxId: text, paymentDetails: text },
  });

  const html = renderInvoiceHtml(createInvoiceDocument(invoice, OPTIONS), getPaperFormat('US'));

  expect(html).not.toContain('<b>');
  expect(html.match(/&lt;b&gt;A&amp;B&lt;\/b&gt;/g)).toHaveLength(8);
});

test.each(['{{name}}', '$t(common.save)', '$& $1'])(
  'the client name %s is not read as a template',
  (clientName) => {
    expect(createInvoiceDocument(buildIssuedInvoice({ clientName }), OPTIONS).client.name).toBe(
      clientName,
    );
  },
);

test('an issued invoice prints its own copy of the profile', () => {
  expect(createInvoiceDocument(buildIssuedInvoice(), OPTIONS).issuer.name).toBe('Alder Design');
});

test('a draft prints the current profile, a stamp and no number', () => {
  expect(createInvoiceDocument(buildDraftInvoice(), OPTIONS)).toMatchObject({
    issuer: { name: 'Renamed' },
    stamp: 'Draft',
    number: '',
  });
});

test('a part-paid invoice asks for its remainder', () => {
  const invoice = buildIssuedInvoice({
    payments: [{ id: 'payment', date: '2027-01-05', amountMinor: 400_00 }],
  });

  expect(createInvoiceDocument(invoice, OPTIONS).total).toEqual({
    label: 'Amount due (USD)',
    text: '$600.00',
  });
});

test("the document's language is independent of the app's", () => {
  expect(createInvoiceDocument(buildIssuedInvoice(), { ...OPTIONS, language: 'ja' })).toMatchObject(
    { title: '請求書', dates: [{ text: '2027年1月1日' }, { text: '2027年1月31日' }] },
  );
});
