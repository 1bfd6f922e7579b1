import { z } from 'zod';

import { daySchema } from '../dates/day';
import { languageSchema } from '../users/user';
import {
  amountMinorSchema,
  currencySchema,
  epochMsSchema,
  idSchema,
  noteSchema,
  titleSchema,
} from '../validation/fields';
import { issuerSchema, MAX_ADDRESS_LENGTH } from './businessProfile';

export const MAX_LINE_COUNT = 200;
export const MAX_PAYMENT_COUNT = 100;
export const MAX_QUANTITY = 1_000_000;
/** The decimals of a quantity and of a tax percentage. */
export const FRACTION_DIGIT_COUNT = 3;

export const invoiceLineSchema = z.object({
  description: titleSchema,
  quantity: z.number().positive().max(MAX_QUANTITY),
  /** Negative for a discount. */
  unitPriceMinor: amountMinorSchema,
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

/** The fields that the user chooses. Issuing fixes them. */
export const invoiceContentSchema = z.object({
  clientName: titleSchema,
  /** The client's address and tax id, as printed. */
  clientDetails: z.string().max(MAX_ADDRESS_LENGTH),
  lines: z.array(invoiceLineSchema).max(MAX_LINE_COUNT),
  taxPercent: z.number().min(0).max(100),
  currency: currencySchema,
  issueDate: daySchema,
  dueDate: daySchema,
  note: noteSchema,
  /** The language in which the document opens. */
  language: languageSchema,
});
export type InvoiceContent = z.infer<typeof invoiceContentSchema>;

export const invoicePaymentSchema = z.object({
  id: idSchema,
  date: daySchema,
  /** In the invoice's currency, whatever the currency of the transaction. */
  amountMinor: amountMinorSchema.positive(),
  transactionId: idSchema.optional(),
  /** The transaction was created for this payment, not linked to it. */
  isRecorded: z.boolean().optional(),
});
export type InvoicePayment = z.infer<typeof invoicePaymentSchema>;

export const draftInvoiceSchema = invoiceContentSchema.extend({
  id: idSchema,
  status: z.literal('draft'),
  createdAtMs: epochMsSchema,
});
export type DraftInvoice = z.infer<typeof draftInvoiceSchema>;

/** Only the server writes it. Paid and overdue are derived: see `getInvoiceStatus`. */
const issuedInvoiceSchema = draftInvoiceSchema.extend({
  status: z.enum(['sent', 'void']),
  number: z.int().positive(),
  totalMinor: amountMinorSchema.positive(),
  /** A copy of the business profile at `issuedAtMs`. */
  issuer: issuerSchema,
  issuedAtMs: epochMsSchema,
  payments: z.array(invoicePaymentSchema),
});
export type IssuedInvoice = z.infer<typeof issuedInvoiceSchema>;

export const invoiceSchema = z.discriminatedUnion('status', [
  draftInvoiceSchema,
  issuedInvoiceSchema,
]);
export type Invoice = z.infer<typeof invoiceSchema>;

export function formatInvoiceNumber(number: number): string {
  return String(number).padStart(4, '0');
}
