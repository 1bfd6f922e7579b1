import type { Account } from '../../src/domain/accounts/account';
import {
  BUSINESS_PROFILE_ID,
  type BusinessProfile,
  type Issuer,
} from '../../src/domain/business/businessProfile';
import type {
  DraftInvoice,
  Invoice,
  InvoiceContent,
  IssuedInvoice,
} from '../../src/domain/business/invoice';
import { getInvoiceTotals } from '../../src/domain/business/invoiceTotals';
import type { CalendarItem } from '../../src/domain/calendar/calendarItem';
import { createCalendarItem } from '../../src/domain/calendar/createCalendarItem';
import { buildRrule } from '../../src/domain/calendar/repeat';
import {
  addDays,
  addMonths,
  getFirstDay,
  getMonth,
  listMonths,
  MS_PER_DAY,
} from '../../src/domain/dates/day';
import type { Transaction } from '../../src/domain/transactions/transaction';
import type { SeedContext, SeedDocuments } from './seedTypes';

const TERM_DAYS = 30;
const HISTORY_MONTH_COUNT = 4;
const ACCOUNT_IDS: Record<string, string> = { USD: 'business-checking', EUR: 'business-euro' };

const ISSUER: Issuer = {
  name: 'Alder Design LLC',
  address: '12 Alder Street, Suite 4\nPortland, OR 97205',
  taxId: '12-3456789',
  paymentDetails: 'USD: routing 000000000, account 000123456\nEUR: IBAN BE00 0000 1234 5678',
};

// prettier-ignore
const MONTHLY_EXPENSES = [
  { description: 'Studio rent',       category: 'housing',       dayOffset: 0,  amountMinor: 1_450_00, kind: 'bill' },
  { description: 'Figma',             category: 'subscriptions', dayOffset: 7,  amountMinor: 90_00,    kind: 'subscription' },
  { description: 'Contract developer', category: 'other',        dayOffset: 24, amountMinor: 3_600_00, kind: 'bill' },
  { description: 'Print shop',        category: 'shopping',      dayOffset: 4,  amountMinor: 238_40 },
  { description: 'Amtrak',            category: 'travel',        dayOffset: 16, amountMinor: 412_00 },
] as const;

type Client = Pick<
  InvoiceContent,
  'clientName' | 'clientDetails' | 'currency' | 'language' | 'taxPercent'
>;

// prettier-ignore
const CLIENTS = {
  northwind: { clientName: 'Northwind Studio', clientDetails: '480 Pine Street\nSeattle, WA 98101', currency: 'USD', language: 'en', taxPercent: 0 },
  harbor: { clientName: 'Harbor Labs', clientDetails: '77 Dock Road\nBoston, MA 02210', currency: 'USD', language: 'en', taxPercent: 0 },
  atelier: { clientName: 'Atelier Norte', clientDetails: 'Rua das Flores 21\n4050-265 Porto', currency: 'EUR', language: 'pt', taxPercent: 23 },
} satisfies Record<string, Client>;

// prettier-ignore
const INVOICES = [
  { client: CLIENTS.northwind, ageDays: 95, work: 'Brand guidelines',  hours: 32,   paidRatio: 1 },
  { client: CLIENTS.atelier,   ageDays: 66, work: 'Design de embalagem', hours: 18.5, paidRatio: 1 },
  { client: CLIENTS.harbor,    ageDays: 39, work: 'Dashboard redesign', hours: 14,  paidRatio: 1 },
  { client: CLIENTS.northwind, ageDays: 37, work: 'Website design',    hours: 19,   paidRatio: 0 },
  { client: CLIENTS.atelier,   ageDays: 13, work: 'Catálogo de primavera', hours: 30, paidRatio: 0.25 },
];

function createAccounts({ today, nowMs }: SeedContext): Account[] {
  // prettier-ignore
  const samples = [
    { id: 'business-checking', name: 'Studio checking', institution: 'Mercury', country: 'US', currency: 'USD', amountMinor: 36_240_18 },
    { id: 'business-euro', name: 'Studio euros', institution: 'Wise', country: 'PT', currency: 'EUR', amountMinor: 5_782_40 },
  ];
  return samples.map(({ amountMinor, ...fields }) => ({
    ...fields,
    type: 'checking',
    source: 'manual',
    isBusiness: true,
    isArchived: false,
    balance: { amountMinor, date: today, recordedAtMs: nowMs },
    createdAtMs: nowMs,
  }));
}

function createExpenses({ today }: SeedContext): Transaction[] {
  const months = listMonths(addMonths(getMonth(today), -HISTORY_MONTH_COUNT), getMonth(today));
  return months
    .flatMap((month) =>
      MONTHLY_EXPENSES.map(({ description, category, dayOffset, amountMinor }): Transaction => ({
        id: `business-${month}-${dayOffset}`,
        accountId: 'business-checking',
        date: addDays(getFirstDay(month), dayOffset),
        amountMinor: -amountMinor,
        currency: 'USD',
        description,
        category,
        source: 'manual',
        createdAtMs: 0,
      })),
    )
    .filter(({ date }) => date <= today);
}

/** Each series starts on its first day after today, so none is overdue or paid yet. */
function createItems({ today, nowMs }: SeedContext): CalendarItem[] {
  return MONTHLY_EXPENSES.flatMap((expense) => {
    if (!('kind' in expense)) return [];
    const { kind, description, category, dayOffset, amountMinor } = expense;
    const dayThisMonth = addDays(getFirstDay(getMonth(today)), dayOffset);
    const start =
      dayThisMonth > today
        ? dayThisMonth
        : addDays(getFirstDay(addMonths(getMonth(today), 1)), dayOffset);
    const rrule = buildRrule({ frequency: 'monthly' }, start);
    return createCalendarItem({
      id: `business-item-${dayOffset}`,
      content: {
        kind,
        title: description,
        start,
        allDay: true,
        rrule,
        amountMinor,
        currency: 'USD',
        accountId: 'business-checking',
        category,
        reminderOffsets: [],
      },
      nowMs,
      today,
    });
  });
}

function createDraft(
  { client, ageDays, work, hours }: Omit<(typeof INVOICES)[number], 'paidRatio'>,
  { today, nowMs }: SeedContext,
): DraftInvoice {
  return {
    ...client,
    id: `invoice-${ageDays}`,
    status: 'draft',
    lines: [
      { description: work, quantity: hours, unitPriceMinor: 120_00 },
      {
        description: client.language === 'pt' ? 'Licenças de fontes' : 'Font licenses',
        quantity: 1,
        unitPriceMinor: 120_00,
      },
    ],
    issueDate: addDays(today, -ageDays),
    dueDate: addDays(today, TERM_DAYS - ageDays),
    note: '',
    createdAtMs: nowMs - ageDays * MS_PER_DAY,
  };
}

function createIssuedInvoices(context: SeedContext): IssuedInvoice[] {
  return INVOICES.map((sample, index) => {
    const draft = createDraft(sample, context);
    const { totalMinor } = getInvoiceTotals(draft);
    const id = `${draft.id}-payment`;
    const payment = {
      id,
      date: addDays(draft.issueDate, 9),
      amountMinor: Math.round(totalMinor * sample.paidRatio),
      transactionId: id,
    };
    const payments = sample.paidRatio > 0 ? [payment] : [];
    return {
      ...draft,
      status: 'sent',
      number: index + 1,
      totalMinor,
      issuer: ISSUER,
      issuedAtMs: draft.createdAtMs,
      payments,
    };
  });
}

function createDeposits({ payments, currency, clientName }: IssuedInvoice): Transaction[] {
  return payments.map(({ id, date, amountMinor }) => ({
    id,
    accountId: ACCOUNT_IDS[currency] ?? '',
    date,
    amountMinor,
    currency,
    description: clientName,
    category: 'income',
    source: 'manual',
    createdAtMs: 0,
  }));
}

export function createBusinessSeed(context: SeedContext): SeedDocuments {
  if (context.user.plan !== 'business') return {};
  const issuedInvoices = createIssuedInvoices(context);
  const draft = createDraft(
    { client: CLIENTS.harbor, ageDays: 0, work: 'Onboarding flow', hours: 12 },
    context,
  );
  const invoices: Invoice[] = [...issuedInvoices, draft];
  const profile: BusinessProfile = {
    ...ISSUER,
    id: BUSINESS_PROFILE_ID,
    termDays: TERM_DAYS,
    firstNumber: 1,
  };
  const counter = { id: 'invoiceCounter', lastNumber: issuedInvoices.length };

  return {
    accounts: createAccounts(context),
    transactions: [...createExpenses(context), ...issuedInvoices.flatMap(createDeposits)],
    calendarItems: createItems(context),
    businessProfiles: [profile],
    invoices,
    serverState: [counter],
  };
}
