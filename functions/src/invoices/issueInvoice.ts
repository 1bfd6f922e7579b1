import {
  BUSINESS_PROFILE_ID,
  type BusinessProfile,
  issuerSchema,
} from '../../../src/domain/business/businessProfile';
import { draftInvoiceSchema, type IssuedInvoice } from '../../../src/domain/business/invoice';
import type { IssueRequest } from '../../../src/domain/business/invoiceCallables';
import { getInvoiceTotals, isWithinAmountLimit } from '../../../src/domain/business/invoiceTotals';
import { AppError } from '../../../src/domain/errors/AppError';
import { readDocument, withUpdatedAt } from '../core/userDocuments';
import type { InvoiceTransaction } from './runInvoiceTransaction';

/** Assigns the next number and fixes the content. An issued invoice returns the number it has. */
export async function issueInvoice(
  { transaction, invoice, invoiceReference, getReference }: InvoiceTransaction,
  request: IssueRequest,
  nowMs: number,
): Promise<{ number: number }> {
  if (invoice.status !== 'draft') return { number: invoice.number };

  // The rules cannot iterate, so this is the first check of the lines that a client cannot skip.
  const draft = draftInvoiceSchema.safeParse(invoice).data;
  if (!draft || !isWithinAmountLimit(draft)) {
    throw new AppError('common/invalid-input', { field: 'lines' });
  }
  const { totalMinor } = getInvoiceTotals(draft);
  if (totalMinor !== request.totalMinor) throw new AppError('business/draft-changed');
  if (totalMinor <= 0) throw new AppError('business/nothing-to-bill');

  const profile = readDocument<BusinessProfile>(
    await transaction.get(getReference('businessProfiles', BUSINESS_PROFILE_ID)),
  );
  if (!profile) throw new AppError('business/missing-profile');

  const counterReference = getReference('serverState', 'invoiceCounter');
  const counter = readDocument<{ lastNumber: number }>(await transaction.get(counterReference));
  const number = Math.max((counter?.lastNumber ?? 0) + 1, profile.firstNumber);
  const issuedInvoice: IssuedInvoice = {
    ...draft,
    status: 'sent',
    number,
    totalMinor,
    issuer: issuerSchema.parse(profile),
    issuedAtMs: nowMs,
    payments: [],
  };
  transaction.set(counterReference, { lastNumber: number });
  transaction.set(invoiceReference, withUpdatedAt(issuedInvoice));
  return { number };
}
