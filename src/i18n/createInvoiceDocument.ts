import type { Issuer } from '../domain/business/businessProfile';
import {
  formatInvoiceNumber,
  FRACTION_DIGIT_COUNT,
  type Invoice,
} from '../domain/business/invoice';
import type { InvoiceDocument, LabelledText } from '../domain/business/invoiceDocument';
import { getInvoiceStatus } from '../domain/business/invoiceStatus';
import {
  getInvoiceTotals,
  getLineTotalMinor,
  getPaidMinor,
} from '../domain/business/invoiceTotals';
import type { Language } from '../domain/users/user';
import { createFormat } from './createFormat';
import { i18n } from './i18n';

export interface DocumentOptions {
  language: Language;
  /** The region whose conventions for numbers and dates apply. */
  country: string | undefined;
  /** Used for a draft only: an issued invoice has its own copy. */
  profile: Issuer | undefined;
  /** For the preview. A PDF never sets it. */
  areAmountsHidden?: boolean;
}

/** The result does not depend on the app's language. */
export function createInvoiceDocument(
  invoice: Invoice,
  { language, country, profile, areAmountsHidden }: DocumentOptions,
): InvoiceDocument {
  const t = i18n.getFixedT(language);
  const format = createFormat({
    language,
    country,
    today: invoice.issueDate,
    timeZone: 'UTC',
    areAmountsHidden,
  });
  const formatMoney = (amountMinor: number): string =>
    format.formatMoney(amountMinor, invoice.currency);

  const isDraft = invoice.status === 'draft';
  const issuer = isDraft ? profile : invoice.issuer;
  const taxIdText = issuer?.taxId && t('business.document.taxId', { taxId: issuer.taxId });
  const status = getInvoiceStatus(invoice, invoice.issueDate);
  const { subtotalMinor, taxMinor, totalMinor } = getInvoiceTotals(invoice);
  const paidMinor = invoice.status === 'sent' ? getPaidMinor(invoice) : 0;

  const subtotals: LabelledText[] = [];
  if (invoice.taxPercent > 0) {
    const percent = format.formatPercent(invoice.taxPercent / 100, FRACTION_DIGIT_COUNT);
    subtotals.push(
      { label: t('business.document.subtotal'), text: formatMoney(subtotalMinor) },
      { label: t('business.document.tax', { percent }), text: formatMoney(taxMinor) },
    );
  }
  if (paidMinor > 0) {
    subtotals.push(
      { label: t('business.document.total'), text: formatMoney(totalMinor) },
      { label: t('business.document.paid'), text: formatMoney(-paidMinor) },
    );
  }
  const totalLabel = t(paidMinor > 0 ? 'business.document.amountDue' : 'business.document.total');

  return {
    language,
    title: t('business.document.title'),
    number: isDraft ? '' : formatInvoiceNumber(invoice.number),
    stamp: status === 'sent' || status === 'overdue' ? '' : t(`business.status.${status}`),
    issuer: {
      name: issuer?.name ?? '',
      details: [issuer?.address, taxIdText].filter(Boolean).join('\n'),
    },
    client: {
      label: t('business.document.billTo'),
      name: t('business.document.addressee', { name: invoice.clientName }),
      details: invoice.clientDetails,
    },
    dates: [
      {
        label: t('business.document.issueDate'),
        text: format.formatDay(invoice.issueDate, 'withYear'),
      },
      {
        label: t('business.document.dueDate'),
        text: format.formatDay(invoice.dueDate, 'withYear'),
      },
    ],
    columns: {
      description: t('business.document.description'),
      quantity: t('business.document.quantity'),
      unitPrice: t('business.document.unitPrice'),
      amount: t('common.amount.label'),
    },
    lines: invoice.lines.map((line) => ({
      description: line.description,
      quantity: format.formatNumber(line.quantity, FRACTION_DIGIT_COUNT),
      unitPrice: formatMoney(line.unitPriceMinor),
      amount: formatMoney(getLineTotalMinor(line)),
    })),
    subtotals,
    // A symbol such as $ or ¥ is ambiguous to a client abroad.
    total: {
      label: `${totalLabel} (${invoice.currency})`,
      text: formatMoney(totalMinor - paidMinor),
    },
    sections: [
      { label: t('business.document.paymentDetails'), text: issuer?.paymentDetails ?? '' },
      { label: t('business.document.notes'), text: invoice.note },
    ].filter(({ text }) => text !== ''),
  };
}
