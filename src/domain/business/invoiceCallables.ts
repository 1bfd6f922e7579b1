import { z } from 'zod';

import { defineCallable } from '../callables/defineCallable';
import { amountMinorSchema, idSchema } from '../validation/fields';
import { invoicePaymentSchema } from './invoice';

const invoiceKeySchema = z.object({ invoiceId: idSchema });

const issueRequestSchema = invoiceKeySchema.extend({
  /** The total that the user confirmed. Another device may have edited the draft since. */
  totalMinor: amountMinorSchema,
});
export type IssueRequest = z.infer<typeof issueRequestSchema>;

const paymentRequestSchema = invoiceKeySchema
  .extend({
    payment: invoicePaymentSchema.omit({ isRecorded: true }),
    /** Creates the payment's transaction. `amountMinor` is in the account's currency. */
    deposit: z
      .object({ accountId: idSchema, amountMinor: amountMinorSchema.positive() })
      .optional(),
  })
  .refine(({ payment, deposit }) => !(deposit && payment.transactionId));
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

const paymentKeySchema = invoiceKeySchema.extend({ paymentId: idSchema });

export const issueInvoiceCallable = defineCallable<{ number: number }>()({
  name: 'issueInvoice',
  inputSchema: issueRequestSchema,
});

export const recordInvoicePaymentCallable = defineCallable<void>()({
  name: 'recordInvoicePayment',
  inputSchema: paymentRequestSchema,
});

export const removeInvoicePaymentCallable = defineCallable<void>()({
  name: 'removeInvoicePayment',
  inputSchema: paymentKeySchema,
});

export const voidInvoiceCallable = defineCallable<void>()({
  name: 'voidInvoice',
  inputSchema: invoiceKeySchema,
});
