import type { Day } from '../dates/day';
import { sumByCurrency } from '../money/sumByCurrency';
import type { ConvertedTotal, CurrencyConverter } from '../rates/createCurrencyConverter';
import type { Invoice, IssuedInvoice } from './invoice';
import { getRemainderMinor } from './invoiceTotals';

/** In the order in which lists show them. */
export const INVOICE_STATUSES = ['overdue', 'sent', 'draft', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export function getInvoiceStatus(invoice: Invoice, today: Day): InvoiceStatus {
  if (invoice.status !== 'sent') return invoice.status;
  if (getRemainderMinor(invoice) === 0) return 'paid';
  return invoice.dueDate < today ? 'overdue' : 'sent';
}

/** Whether `invoice` is sent and has a remainder. */
export function isOpenInvoice(invoice: Invoice): invoice is IssuedInvoice {
  return getRemainderMinor(invoice) > 0;
}

export function compareDueDates(left: Invoice, right: Invoice): number {
  if (left.dueDate === right.dueDate) return 0;
  return left.dueDate < right.dueDate ? -1 : 1;
}

/** Orders open invoices by due date, and the others newest first. */
export function groupInvoicesByStatus(
  invoices: readonly Invoice[],
  today: Day,
): Record<InvoiceStatus, Invoice[]> {
  const getSequence = (invoice: Invoice): number =>
    invoice.status === 'draft' ? invoice.createdAtMs : invoice.number;

  const groups: Record<InvoiceStatus, Invoice[]> = {
    overdue: [],
    sent: [],
    draft: [],
    paid: [],
    void: [],
  };
  for (const invoice of invoices) groups[getInvoiceStatus(invoice, today)].push(invoice);
  for (const status of INVOICE_STATUSES) {
    const isOpen = status === 'overdue' || status === 'sent';
    groups[status].sort(
      isOpen ? compareDueDates : (left, right) => getSequence(right) - getSequence(left),
    );
  }
  return groups;
}

/** Returns what is still owed on `invoices`, in `converter.currency`. */
export function sumRemainders(
  invoices: readonly Invoice[],
  converter: CurrencyConverter,
): ConvertedTotal {
  const remainders = invoices.map((invoice) => ({
    currency: invoice.currency,
    amountMinor: getRemainderMinor(invoice),
  }));
  return converter.convertTotal(sumByCurrency(remainders));
}

export function indexOpenInvoicesByDueDate(
  invoices: readonly Invoice[],
): Record<Day, IssuedInvoice[]> {
  const invoicesByDay: Record<Day, IssuedInvoice[]> = {};
  for (const invoice of invoices.filter(isOpenInvoice))
    (invoicesByDay[invoice.dueDate] ??= []).push(invoice);
  return invoicesByDay;
}
