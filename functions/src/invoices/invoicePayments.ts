import type { Account } from '../../../src/domain/accounts/account';
import { type InvoicePayment, MAX_PAYMENT_COUNT } from '../../../src/domain/business/invoice';
import type { PaymentRequest } from '../../../src/domain/business/invoiceCallables';
import { getRemainderMinor } from '../../../src/domain/business/invoiceTotals';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Transaction } from '../../../src/domain/transactions/transaction';
import { createTombstone, readDocument, withUpdatedAt } from '../core/userDocuments';
import type { InvoiceTransaction } from './runInvoiceTransaction';

async function readTransaction(
  { transaction, getReference }: InvoiceTransaction,
  transactionId: string,
): Promise<Transaction | undefined> {
  return readDocument(await transaction.get(getReference('transactions', transactionId)));
}

/** Creates the income transaction of `payment` under the payment's id, and links the two. */
async function recordDeposit(
  { transaction, invoice, getReference }: InvoiceTransaction,
  payment: InvoicePayment,
  { accountId, amountMinor }: NonNullable<PaymentRequest['deposit']>,
  nowMs: number,
): Promise<InvoicePayment> {
  const account = readDocument<Account>(await transaction.get(getReference('accounts', accountId)));
  if (!account || account.isArchived) throw new AppError('common/not-found', { accountId });

  const reference = getReference('transactions', payment.id);
  if ((await transaction.get(reference)).exists) {
    throw new AppError('common/invalid-input', { field: 'payment.id' });
  }
  const deposit: Transaction = {
    id: payment.id,
    accountId,
    date: payment.date,
    amountMinor,
    currency: account.currency,
    description: invoice.clientName,
    category: 'income',
    source: 'manual',
    createdAtMs: nowMs,
    ...(!account.isBusiness && { isBusiness: true }),
    ...(account.currency !== invoice.currency && {
      original: { amountMinor: payment.amountMinor, currency: invoice.currency },
    }),
  };
  transaction.create(reference, withUpdatedAt(deposit));
  return { ...payment, transactionId: deposit.id, isRecorded: true };
}

/** A repeated request does nothing; one that reuses `payment.id` for another amount is refused. */
export async function recordInvoicePayment(
  context: InvoiceTransaction,
  { payment, deposit }: PaymentRequest,
  nowMs: number,
): Promise<void> {
  const { transaction, invoice, invoiceReference } = context;
  if (invoice.status !== 'sent') throw new AppError('business/not-open');
  const storedPayment = invoice.payments.find(({ id }) => id === payment.id);
  if (storedPayment?.amountMinor === payment.amountMinor) return;
  if (storedPayment) throw new AppError('business/payment-exists');
  if (payment.amountMinor > getRemainderMinor(invoice)) throw new AppError('business/overpayment');
  if (invoice.payments.length >= MAX_PAYMENT_COUNT) {
    throw new AppError('business/too-many-payments', { limit: MAX_PAYMENT_COUNT });
  }

  if (payment.transactionId !== undefined) {
    const linked = await readTransaction(context, payment.transactionId);
    if (!linked || linked.amountMinor <= 0) throw new AppError('business/transaction-unavailable');
  }
  const newPayment = deposit ? await recordDeposit(context, payment, deposit, nowMs) : payment;
  transaction.update(
    invoiceReference,
    withUpdatedAt({ payments: [...invoice.payments, newPayment] }),
  );
}

/** Also deletes the transaction that the payment created, unless a bank has since confirmed it. */
export async function removeInvoicePayment(
  context: InvoiceTransaction,
  paymentId: string,
): Promise<void> {
  const { transaction, invoice, invoiceReference, getReference } = context;
  if (invoice.status === 'draft') throw new AppError('business/not-open');
  const payment = invoice.payments.find(({ id }) => id === paymentId);
  if (!payment) return;

  const deposit = payment.isRecorded ? await readTransaction(context, payment.id) : undefined;
  if (deposit && deposit.importId === undefined) {
    transaction.set(getReference('transactions', deposit.id), createTombstone());
  }
  const payments = invoice.payments.filter(({ id }) => id !== paymentId);
  transaction.update(invoiceReference, withUpdatedAt({ payments }));
}
