import { AppError } from '../../../src/domain/errors/AppError';
import { withUpdatedAt } from '../core/userDocuments';
import type { InvoiceTransaction } from './runInvoiceTransaction';

/** The invoice keeps its number, its content and its payments. */
export async function voidInvoice({
  transaction,
  invoice,
  invoiceReference,
}: InvoiceTransaction): Promise<void> {
  if (invoice.status === 'draft') throw new AppError('business/not-open');
  transaction.update(invoiceReference, withUpdatedAt({ status: 'void' }));
}
