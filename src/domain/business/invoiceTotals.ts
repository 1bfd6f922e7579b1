import { createDecimalRatio, multiplyByRatio } from '../money/ratio';
import { sumAmounts } from '../money/sumAmounts';
import { MAX_AMOUNT_MINOR } from '../validation/fields';
import type { Invoice, InvoiceContent, InvoiceLine, IssuedInvoice } from './invoice';

export interface InvoiceTotals {
  subtotalMinor: number;
  taxMinor: number;
  totalMinor: number;
}

type PricedContent = Pick<InvoiceContent, 'lines' | 'taxPercent'>;

/** Returns `quantity` × `unitPriceMinor` in exact arithmetic, rounded half away from zero. */
export function getLineTotalMinor({ quantity, unitPriceMinor }: InvoiceLine): number {
  return multiplyByRatio(unitPriceMinor, createDecimalRatio(quantity));
}

/** Each line is rounded first; the tax is rounded once, on their sum. */
export function getInvoiceTotals({ lines, taxPercent }: PricedContent): InvoiceTotals {
  const subtotalMinor = sumAmounts(lines.map(getLineTotalMinor));
  const taxMinor = multiplyByRatio(subtotalMinor, createDecimalRatio(taxPercent, -2));
  return { subtotalMinor, taxMinor, totalMinor: subtotalMinor + taxMinor };
}

/** Whether the lines and the total stay within `MAX_AMOUNT_MINOR`, so that every sum is exact. */
export function isWithinAmountLimit(content: PricedContent): boolean {
  const magnitudeMinor = sumAmounts(content.lines.map((line) => Math.abs(getLineTotalMinor(line))));
  return Math.max(magnitudeMinor, getInvoiceTotals(content).totalMinor) <= MAX_AMOUNT_MINOR;
}

export function getTotalMinor(invoice: Invoice): number {
  return invoice.status === 'draft' ? getInvoiceTotals(invoice).totalMinor : invoice.totalMinor;
}

export function getPaidMinor({ payments }: Pick<IssuedInvoice, 'payments'>): number {
  return sumAmounts(payments.map((payment) => payment.amountMinor));
}

/** Returns what the client still owes: zero for a draft and for a void invoice. */
export function getRemainderMinor(invoice: Invoice): number {
  return invoice.status === 'sent' ? invoice.totalMinor - getPaidMinor(invoice) : 0;
}
