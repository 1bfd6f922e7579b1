import path from 'node:path';

import { buildIssuedInvoice } from '../../src/domain/business/testing/invoiceBuilders';
import { expect, OUTPUT_DIRECTORY, test } from './support/fixtures';

const SAMPLES = [
  {
    language: 'en',
    homeCountry: 'US',
    currency: 'USD',
    clientName: '<b>A&B</b> Studio',
    work: 'Interface design and prototyping. ',
  },
  {
    language: 'ja',
    homeCountry: 'JP',
    currency: 'JPY',
    clientName: '株式会社みなと製作所',
    work: 'ウェブサイトのデザインと試作。',
  },
] as const;

for (const { language, homeCountry, currency, clientName, work } of SAMPLES) {
  test(`invoice PDFs in ${language}`, async ({ app, page }) => {
    const invoices = [1, 200].map((lineCount) =>
      buildIssuedInvoice({
        id: `invoice-${lineCount}-${language}`,
        language,
        currency,
        clientName,
        clientDetails: '480 Pine Street\nSeattle, WA 98101',
        taxPercent: 10,
        note: work,
        lines: Array.from({ length: lineCount }, (_, index) => ({
          description: work.repeat(index % 7 === 6 ? 5 : 1),
          quantity: 1.5 + index,
          unitPriceMinor: 12_345,
        })),
      }),
    );
    await app.open({ user: { plan: 'business', homeCountry }, documents: { invoices } });

    for (const { id } of invoices) {
      await app.navigate('InvoiceDetail', { invoiceId: id });
      const popupPromise = page.waitForEvent('popup');
      await page.getByRole('button', { name: 'Send PDF' }).click();
      const popup = await popupPromise;
      await expect(popup.getByText(clientName)).toBeVisible();
      await popup.pdf({ path: path.join(OUTPUT_DIRECTORY, `${id}.pdf`), preferCSSPageSize: true });
      await popup.close();
    }
  });
}
