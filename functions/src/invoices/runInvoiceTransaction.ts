import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { Invoice } from '../../../src/domain/business/invoice';
import { AppError } from '../../../src/domain/errors/AppError';
import { PLAN_LIMITS } from '../../../src/domain/plans/planLimits';
import { getUserCollection, lockActiveUser, readDocument } from '../core/userDocuments';

export interface InvoiceTransaction {
  transaction: Transaction;
  invoice: Invoice;
  invoiceReference: DocumentReference;
  /** Returns a document under the invoice's owner. */
  getReference(collectionName: string, id: string): DocumentReference;
}

/** Parallel issues contend for one counter, which the default of 5 attempts does not cover. */
const MAX_ATTEMPT_COUNT = 25;

/** Runs `changeInvoice` in a transaction that commits only while the user's plan is Business. */
export function runInvoiceTransaction<Result>(
  firestore: Firestore,
  userId: string,
  invoiceId: string,
  changeInvoice: (context: InvoiceTransaction) => Promise<Result>,
): Promise<Result> {
  const getReference: InvoiceTransaction['getReference'] = (collectionName, id) =>
    getUserCollection(firestore, userId, collectionName).doc(id);
  const invoiceReference = getReference('invoices', invoiceId);

  return firestore.runTransaction(
    async (transaction) => {
      const user = await lockActiveUser(transaction, firestore, userId);
      if (!PLAN_LIMITS[user.plan].business) {
        throw new AppError('common/plan-limit', { limit: 'business' });
      }
      const invoice = readDocument<Invoice>(await transaction.get(invoiceReference));
      if (!invoice) throw new AppError('common/not-found', { invoiceId });
      return changeInvoice({ transaction, invoice, invoiceReference, getReference });
    },
    { maxAttempts: MAX_ATTEMPT_COUNT },
  );
}
