import type { Transaction } from '../../src/domain/transactions/transaction';

interface Pattern {
  accountId: string;
  category: Transaction['category'];
}

interface MonthlyPattern extends Pattern {
  dayOfMonth: number;
  description: string;
  amountMinor: number;
}

interface PurchasePattern extends Pattern {
  countPerMonth: number;
  merchants: string[];
  minMinor: number;
  maxMinor: number;
}

interface TransferPattern {
  dayOfMonth: number;
  description: string;
  from: { accountId: string; amountMinor: number };
  to: { accountId: string; amountMinor: number };
}

// prettier-ignore
export const MONTHLY_PATTERNS: MonthlyPattern[] = [
  { dayOfMonth: 1,  accountId: 'us-checking', category: 'housing',       description: 'Rent',             amountMinor: -1_650_00 },
  { dayOfMonth: 1,  accountId: 'us-checking', category: 'income',        description: 'Salary',           amountMinor: 2_650_00 },
  { dayOfMonth: 15, accountId: 'us-checking', category: 'income',        description: 'Salary',           amountMinor: 2_650_00 },
  { dayOfMonth: 8,  accountId: 'us-checking', category: 'insurance',     description: 'Car insurance',    amountMinor: -112_40 },
  { dayOfMonth: 12, accountId: 'us-checking', category: 'utilities',     description: 'Electricity',      amountMinor: -86_20 },
  { dayOfMonth: 18, accountId: 'us-checking', category: 'utilities',     description: 'Internet',         amountMinor: -59_99 },
  { dayOfMonth: 22, accountId: 'us-card',     category: 'utilities',     description: 'Phone',            amountMinor: -45_00 },
  { dayOfMonth: 3,  accountId: 'us-card',     category: 'health',        description: 'Gym',              amountMinor: -39_00 },
  { dayOfMonth: 14, accountId: 'us-card',     category: 'subscriptions', description: 'Netflix',          amountMinor: -15_49 },
  { dayOfMonth: 26, accountId: 'us-card',     category: 'subscriptions', description: 'Spotify',          amountMinor: -11_99 },
  { dayOfMonth: 28, accountId: 'us-savings',  category: 'income',        description: 'Interest',         amountMinor: 41_18 },
  { dayOfMonth: 10, accountId: 'br-checking', category: 'housing',       description: 'Condomínio',       amountMinor: -680_00 },
  { dayOfMonth: 20, accountId: 'br-checking', category: 'utilities',     description: 'Enel',             amountMinor: -142_37 },
  { dayOfMonth: 6,  accountId: 'pt-checking', category: 'income',        description: 'Translation work', amountMinor: 240_00 },
  { dayOfMonth: 2,  accountId: 'pt-checking', category: 'fees',          description: 'Comissão de conta', amountMinor: -5_20 },
];

// prettier-ignore
export const PURCHASE_PATTERNS: PurchasePattern[] = [
  { countPerMonth: 5,   accountId: 'us-card',     category: 'groceries',     minMinor: 28_00, maxMinor: 118_00, merchants: ["Trader Joe's", 'Whole Foods', 'Costco'] },
  { countPerMonth: 9,   accountId: 'us-card',     category: 'food',          minMinor: 4_50,  maxMinor: 46_00,  merchants: ['Blue Bottle', 'Sweetgreen', 'Chipotle', 'Corner Bakery', 'Thai Basil'] },
  { countPerMonth: 4,   accountId: 'us-card',     category: 'transport',     minMinor: 9_00,  maxMinor: 48_00,  merchants: ['Uber', 'Shell', 'Lyft'] },
  { countPerMonth: 2,   accountId: 'us-card',     category: 'shopping',      minMinor: 14_00, maxMinor: 135_00, merchants: ['Amazon', 'Target', 'Uniqlo'] },
  { countPerMonth: 1.5, accountId: 'us-card',     category: 'entertainment', minMinor: 14_00, maxMinor: 62_00,  merchants: ['AMC Theatres', 'Ticketmaster'] },
  { countPerMonth: 1,   accountId: 'us-checking', category: 'health',        minMinor: 8_00,  maxMinor: 54_00,  merchants: ['CVS Pharmacy', 'Walgreens'] },
  { countPerMonth: 0.3, accountId: 'us-checking', category: 'travel',        minMinor: 240_00, maxMinor: 780_00, merchants: ['TAP Air Portugal', 'LATAM', 'Airbnb'] },
  { countPerMonth: 1.5, accountId: 'br-checking', category: 'gifts',         minMinor: 60_00, maxMinor: 220_00, merchants: ['Floricultura', 'Livraria da Vila'] },
  { countPerMonth: 2,   accountId: 'br-card',     category: 'food',          minMinor: 38_00, maxMinor: 130_00, merchants: ['iFood', 'Padaria Real'] },
  { countPerMonth: 1,   accountId: 'br-card',     category: 'shopping',      minMinor: 45_00, maxMinor: 190_00, merchants: ['Mercado Livre'] },
  { countPerMonth: 1.5, accountId: 'pt-checking', category: 'education',     minMinor: 15_00, maxMinor: 55_00,  merchants: ['Livraria Bertrand', 'Fnac'] },
];

// prettier-ignore
export const TRANSFER_PATTERNS: TransferPattern[] = [
  { dayOfMonth: 20, description: 'Card payment',        from: { accountId: 'us-checking', amountMinor: 1_020_00 }, to: { accountId: 'us-card',       amountMinor: 1_020_00 } },
  { dayOfMonth: 5,  description: 'Transfer to Brazil',  from: { accountId: 'us-checking', amountMinor: 300_00 },   to: { accountId: 'br-checking',   amountMinor: 1_500_00 } },
  { dayOfMonth: 16, description: 'Monthly saving',      from: { accountId: 'us-checking', amountMinor: 700_00 },   to: { accountId: 'us-savings',    amountMinor: 700_00 } },
  { dayOfMonth: 17, description: 'Index fund',          from: { accountId: 'us-checking', amountMinor: 900_00 },   to: { accountId: 'us-investment', amountMinor: 900_00 } },
  { dayOfMonth: 9,  description: 'Pagamento da fatura', from: { accountId: 'br-checking', amountMinor: 285_00 },   to: { accountId: 'br-card',       amountMinor: 285_00 } },
];
