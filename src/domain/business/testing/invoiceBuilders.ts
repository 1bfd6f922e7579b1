import type { BusinessProfile } from '../businessProfile';
import type { DraftInvoice, IssuedInvoice } from '../invoice';
import { getInvoiceTotals } from '../invoiceTotals';

export const TEST_ISSUER = {
  name: 'Alder Design',
  address: '12 Alder Street\nPortland, OR 97205',
  taxId: '12-3456789',
  paymentDetails: 'Routing 000000000 · Account 000123456',
};

export function buildBusinessProfile(fields: Partial<BusinessProfile> = {}): BusinessProfile {
  return { id: 'profile', ...TEST_ISSUER, termDays: 30, firstNumber: 1, ...fields };
}

/** Returns a draft of USD 1,000.00 that is due on 2027-01-31. */
export function buildDraftInvoice(fields: Partial<DraftInvoice> = {}): DraftInvoice {
  return {
    id: 'invoice',
    status: 'draft',
    clientName: 'Northwind Studio',
    clientDetails: '',
    lines: [{ description: 'Design', quantity: 10, unitPriceMinor: 100_00 }],
    taxPercent: 0,
    currency: 'USD',
    issueDate: '2027-01-01',
    dueDate: '2027-01-31',
    note: '',
    language: 'en',
    createdAtMs: 0,
    ...fields,
  };
}

/** Returns that draft as sent invoice number 1. */
export function buildIssuedInvoice(fields: Partial<IssuedInvoice> = {}): IssuedInvoice {
  const content = { ...buildDraftInvoice(), ...fields };
  return {
    number: 1,
    totalMinor: getInvoiceTotals(content).totalMinor,
    issuer: TEST_ISSUER,
    issuedAtMs: 0,
    payments: [],
    ...content,
    status: fields.status ?? 'sent',
  };
}
