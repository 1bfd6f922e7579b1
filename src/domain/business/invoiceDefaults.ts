import { addDays, type Day, diffDays } from '../dates/day';
import { normalizeText } from '../text/normalizeText';
import type { User } from '../users/user';
import { type BusinessProfile, DEFAULT_TERM_DAYS } from './businessProfile';
import { type Invoice, type InvoiceContent, invoiceContentSchema } from './invoice';

const MAX_SUGGESTION_COUNT = 5;

export function createBlankContent(
  user: Pick<User, 'displayCurrency' | 'language'>,
  profile: BusinessProfile | undefined,
  today: Day,
): InvoiceContent {
  return {
    clientName: '',
    clientDetails: '',
    lines: [],
    taxPercent: 0,
    currency: user.displayCurrency,
    issueDate: today,
    dueDate: addDays(today, profile?.termDays ?? DEFAULT_TERM_DAYS),
    note: '',
    language: user.language,
  };
}

/** Returns the content of `invoice` dated `issueDate`, with the same number of days to pay. */
export function copyContent(invoice: Invoice, issueDate: Day): InvoiceContent {
  const dueDate = addDays(issueDate, diffDays(invoice.dueDate, invoice.issueDate));
  return { ...invoiceContentSchema.parse(invoice), issueDate, dueDate };
}

/** Returns each client's latest invoice by normalized client name, most recent first. */
export function indexClients(invoices: readonly Invoice[]): [string, Invoice][] {
  const invoicesByName = new Map<string, Invoice>();
  for (const invoice of [...invoices].sort((left, right) => right.createdAtMs - left.createdAtMs)) {
    if (!invoicesByName.has(invoice.clientName)) invoicesByName.set(invoice.clientName, invoice);
  }
  return [...invoicesByName].map(([name, invoice]) => [normalizeText(name), invoice]);
}

/** Lists the latest invoice of the clients whose names contain `text`; none once it names one. */
export function suggestClients(clients: readonly [string, Invoice][], text: string): Invoice[] {
  if (clients.some(([, invoice]) => invoice.clientName === text)) return [];
  const query = normalizeText(text);
  return clients
    .filter(([name]) => name.includes(query))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, invoice]) => invoice);
}
