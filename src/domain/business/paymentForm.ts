import { z } from 'zod';

import type { Account } from '../accounts/account';
import { type Day, daySchema } from '../dates/day';
import { parseAmountInput } from '../money/parseAmountInput';
import type { InvoicePayment, IssuedInvoice } from './invoice';
import type { PaymentRequest } from './invoiceCallables';
import { getRemainderMinor } from './invoiceTotals';

export const TRANSACTION_MODES = ['link', 'record', 'none'] as const;

const paymentFormFields = z.object({
  amountText: z.string(),
  date: daySchema,
  mode: z.enum(TRANSACTION_MODES),
  /** For the mode `link`. */
  transactionId: z.string(),
  /** For the mode `record`. */
  accountId: z.string(),
  /** What arrived, when the account is in another currency than the invoice. */
  receivedText: z.string(),
});
export type PaymentFormValues = z.infer<typeof paymentFormFields>;

export interface PaymentDraft {
  payment: Omit<InvoicePayment, 'id' | 'isRecorded'>;
  deposit?: PaymentRequest['deposit'];
}

export function createPaymentFormSchema(
  invoice: IssuedInvoice,
  accounts: Readonly<Record<string, Account>>,
  locale: string,
  today: Day,
): z.ZodType<PaymentDraft, PaymentFormValues> {
  return paymentFormFields.transform((values, context) => {
    const { mode, date, transactionId, accountId } = values;
    function rejectField(field: keyof PaymentFormValues): never {
      context.issues.push({ code: 'custom', path: [field], input: values[field] });
      return z.NEVER;
    }

    const amountMinor =
      parseAmountInput({ text: values.amountText, currency: invoice.currency, locale }) ?? 0;
    if (amountMinor <= 0 || amountMinor > getRemainderMinor(invoice))
      return rejectField('amountText');
    // A future payment would leave the forecast before it is part of the cash.
    if (date > today) return rejectField('date');
    const payment = { date, amountMinor };
    if (mode === 'none') return { payment };
    if (mode === 'link') {
      return transactionId === ''
        ? rejectField('transactionId')
        : { payment: { ...payment, transactionId } };
    }

    const currency = accounts[accountId]?.currency;
    if (currency === undefined) return rejectField('accountId');
    const receivedMinor =
      currency === invoice.currency
        ? amountMinor
        : (parseAmountInput({ text: values.receivedText, currency, locale }) ?? 0);
    if (receivedMinor <= 0) return rejectField('receivedText');
    return { payment, deposit: { accountId, amountMinor: receivedMinor } };
  });
}
