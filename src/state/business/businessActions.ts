import { BUSINESS_PROFILE_ID, type BusinessProfile } from '../../domain/business/businessProfile';
import type { DraftInvoice, Invoice, InvoiceContent } from '../../domain/business/invoice';
import {
  issueInvoiceCallable,
  type PaymentRequest,
  recordInvoicePaymentCallable,
  removeInvoicePaymentCallable,
  voidInvoiceCallable,
} from '../../domain/business/invoiceCallables';
import { getTotalMinor } from '../../domain/business/invoiceTotals';
import { getPaperFormat } from '../../domain/business/paperFormat';
import type { ProfileFields } from '../../domain/business/profileForm';
import { renderInvoiceHtml } from '../../domain/business/renderInvoiceHtml';
import { AppError } from '../../domain/errors/AppError';
import {
  createDocument,
  deleteDocument,
  diffFields,
  patchDocument,
} from '../../domain/sync/writes';
import type { Language } from '../../domain/users/user';
import { createInvoiceDocument } from '../../i18n/createInvoiceDocument';
import {
  callServer,
  commitUndoableWrites,
  commitWrites,
  type UndoableChange,
} from '../dataActions';
import { useDataStore } from '../dataStore';
import { getServices } from '../serviceRegistry';
import { selectBusinessProfile, selectHasBusinessPlan } from './businessSelectors';

/** Refuses at once what the rules would refuse after the change was queued. */
function assertBusinessPlan(): void {
  if (!selectHasBusinessPlan(useDataStore.getState())) {
    throw new AppError('common/plan-limit', { limit: 'business' });
  }
}

/** `stored` is the profile as the editor first showed it, so that concurrent edits merge. */
export async function saveBusinessProfile(
  fields: ProfileFields,
  stored: BusinessProfile | undefined,
): Promise<void> {
  assertBusinessPlan();
  const profile: BusinessProfile = { ...fields, id: BUSINESS_PROFILE_ID };
  await commitWrites(profile.name, [
    stored
      ? patchDocument('businessProfiles', profile.id, diffFields(stored, profile))
      : createDocument('businessProfiles', profile),
  ]);
}

/**
 * Works offline and resolves with the draft's id. When another device has issued or deleted
 * `stored` meanwhile, the content becomes a new draft.
 */
export async function saveDraftInvoice(
  content: InvoiceContent,
  stored?: DraftInvoice,
): Promise<string> {
  assertBusinessPlan();
  if (stored && useDataStore.getState().invoices[stored.id]?.status === 'draft') {
    const patch = diffFields(stored, { ...stored, ...content });
    await commitWrites(content.clientName, [patchDocument('invoices', stored.id, patch)]);
    return stored.id;
  }
  const { createId, clock } = getServices();
  const draft: DraftInvoice = {
    ...content,
    id: createId(),
    status: 'draft',
    createdAtMs: clock.getNowMs(),
  };
  await commitWrites(content.clientName, [createDocument('invoices', draft)]);
  return draft.id;
}

export async function deleteDraftInvoice({
  id,
  clientName,
}: DraftInvoice): Promise<UndoableChange> {
  assertBusinessPlan();
  return commitUndoableWrites(clientName, [deleteDocument('invoices', id)]);
}

/** Resolves with the number that the server assigned. */
export async function issueInvoice(draft: DraftInvoice): Promise<number> {
  const request = { invoiceId: draft.id, totalMinor: getTotalMinor(draft) };
  return (await callServer(issueInvoiceCallable, request)).number;
}

export function recordInvoicePayment(request: PaymentRequest): Promise<void> {
  return callServer(recordInvoicePaymentCallable, request);
}

export function removeInvoicePayment(invoiceId: string, paymentId: string): Promise<void> {
  return callServer(removeInvoicePaymentCallable, { invoiceId, paymentId });
}

export function voidInvoice(invoiceId: string): Promise<void> {
  return callServer(voidInvoiceCallable, { invoiceId });
}

/** Works offline and on every plan. */
export async function shareInvoicePdf(invoice: Invoice, language: Language): Promise<void> {
  const data = useDataStore.getState();
  const country = data.user?.homeCountry ?? '';
  const content = createInvoiceDocument(invoice, {
    language,
    country,
    profile: selectBusinessProfile(data),
  });
  const paper = getPaperFormat(country);
  await getServices().printer.sharePdf({
    html: renderInvoiceHtml(content, paper),
    fileName: `${content.title} ${content.number || content.stamp}.pdf`,
    paper,
  });
}
