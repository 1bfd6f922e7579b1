import { copyContent, indexClients, suggestClients } from './invoiceDefaults';
import { createInvoiceFormSchema, getInvoiceFormValues, parseTaxPercent } from './invoiceForm';
import { buildDraftInvoice, buildIssuedInvoice } from './testing/invoiceBuilders';

const CONTENT = copyContent(
  buildDraftInvoice({
    lines: [{ description: 'Work', quantity: 1.125, unitPriceMinor: -1_234_56 }],
    taxPercent: 8.875,
  }),
  '2027-01-01',
);

test.each(['en-US', 'de-DE', 'fr-FR', 'ja-JP'])(
  'an unedited form in %s saves the same content',
  (locale) => {
    expect(createInvoiceFormSchema(locale).parse(getInvoiceFormValues(CONTENT, locale))).toEqual(
      CONTENT,
    );
  },
);

test.each([
  ['clientName', { clientName: '  ' }],
  ['dueDate', { dueDate: '2026-12-31' }],
  ['taxText', { taxText: '101' }],
  ['lines', { currency: 'JPY' }],
])('%s is invalid after the change %j', (field, changes) => {
  const { error } = createInvoiceFormSchema('en-US').safeParse({
    ...getInvoiceFormValues(CONTENT, 'en-US'),
    ...changes,
  });

  expect(error.issues.map(({ path }) => path[0])).toEqual([field]);
});

test.each([
  ['', 0],
  ['7,7 %', 7.7],
  ['１０％', 10],
  ['-1', undefined],
])('the tax "%s" is %s', (text, expectedPercent) => {
  expect(parseTaxPercent(text, 'en-US')).toBe(expectedPercent);
});

test('a duplicate has new dates with the same terms, and no number', () => {
  const content = copyContent(buildIssuedInvoice(), '2027-03-01');

  expect(content).toMatchObject({ issueDate: '2027-03-01', dueDate: '2027-03-31' });
  expect(content).not.toHaveProperty('number');
});

test('a past client is suggested once, with its latest invoice, whatever the accents', () => {
  const clients = indexClients([
    buildDraftInvoice({ id: 'old', clientName: 'Café Sol', createdAtMs: 1 }),
    buildDraftInvoice({ id: 'new', clientName: 'Café Sol', createdAtMs: 2 }),
    buildDraftInvoice(),
  ]);

  expect(suggestClients(clients, 'cafe').map(({ id }) => id)).toEqual(['new']);
});
