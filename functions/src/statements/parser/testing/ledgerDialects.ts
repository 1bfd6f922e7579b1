import fc from 'fast-check';

import { addDays, type Day } from '../../../../../src/domain/dates/day';
import type { ParsedTransaction } from '../../../../../src/domain/statements/parseResult';

const MERCHANTS = [
  'Bakery',
  'Café Müller',
  'Smith, Jones & Co',
  'TOTAL WINE 042',
  'The "Oak"; Leeds',
  '7-ELEVEN 1234',
  'ACME',
];

const HEADERS = [
  {
    date: 'Date',
    text: 'Description',
    amount: 'Amount',
    debit: 'Paid out',
    credit: 'Paid in',
    sign: 'Dr/Cr',
    balance: 'Balance',
  },
  {
    date: 'Buchungstag',
    text: 'Text',
    amount: 'Betrag',
    debit: 'Soll',
    credit: 'Haben',
    sign: 'S/H',
    balance: 'Saldo',
  },
  {
    date: 'Data',
    text: 'Histórico',
    amount: 'Valor',
    debit: 'Débito',
    credit: 'Crédito',
    sign: 'D/C',
    balance: 'Saldo',
  },
  {
    date: 'Siku',
    text: 'Maelezo',
    amount: 'Kiasi',
    debit: 'Kutoa',
    credit: 'Kuweka',
    sign: 'Aina',
    balance: 'Salio',
  },
];

/** Templates over Y, y, M and D, each with a country in which it is the usual order. */
const DATE_STYLES = [
  { template: 'Y-M-D', country: 'US' },
  { template: 'YMD', country: 'NL' },
  { template: 'M/D/Y', country: 'US' },
  { template: 'M/D/y', country: 'US' },
  { template: 'D/M/Y', country: 'GB' },
  { template: 'D.M.y', country: 'DE' },
  { template: 'Y年M月D日', country: 'CN' },
];

export const ledgerArbitrary: fc.Arbitrary<ParsedTransaction[]> = fc
  .array(
    fc.record({
      dayOffset: fc.nat(90),
      magnitudeMinor: fc.integer({ min: 1, max: 50_000_000 }),
      isInflow: fc.boolean(),
      description: fc.constantFrom(...MERCHANTS),
    }),
    { minLength: 3, maxLength: 25 },
  )
  .map((rows) =>
    rows
      .map(({ dayOffset, magnitudeMinor, isInflow, description }, index) => ({
        date: addDays('2025-11-20', dayOffset),
        // Two in three rows or more are spending, as in real accounts.
        amountMinor: isInflow && index % 3 === 2 ? magnitudeMinor : -magnitudeMinor,
        description,
      }))
      .sort((left, right) => left.date.localeCompare(right.date)),
  );

export const dialectArbitrary = fc.record({
  header: fc.option(fc.constantFrom(...HEADERS), { nil: undefined }),
  dateStyle: fc.constantFrom(...DATE_STYLES),
  separators: fc.constantFrom(['', '.'], ['', ','], [',', '.'], ['.', ','], [' ', ','], ["'", '.']),
  negativeTemplate: fc.constantFrom('-#', '#-', '(#)', '# DR'),
  amountColumns: fc.constantFrom('signed', 'debit-credit', 'sign-column'),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  hasBalance: fc.boolean(),
  hasTitle: fc.boolean(),
  isNewestFirst: fc.boolean(),
});

export type Dialect = typeof dialectArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function formatDate(day: Day, { dateStyle }: Dialect): string {
  const parts: Record<string, string> = {
    Y: day.slice(0, 4),
    y: day.slice(2, 4),
    M: day.slice(5, 7),
    D: day.slice(8),
  };
  return dateStyle.template.replace(/[YyMD]/g, (letter) => parts[letter] ?? '');
}

function formatAmount(
  amountMinor: number,
  { separators: [group, decimal], negativeTemplate }: Dialect,
): string {
  const digits = String(Math.abs(amountMinor)).padStart(3, '0');
  const magnitude = `${digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, group)}${decimal}${digits.slice(-2)}`;
  return amountMinor < 0 ? negativeTemplate.replace('#', magnitude) : magnitude;
}

function formatAmountCells(amountMinor: number, dialect: Dialect): string[] {
  const magnitude = formatAmount(Math.abs(amountMinor), dialect);
  if (dialect.amountColumns === 'signed') return [formatAmount(amountMinor, dialect)];
  if (dialect.amountColumns === 'sign-column') return [magnitude, amountMinor < 0 ? 'D' : 'C'];
  return amountMinor < 0 ? [magnitude, ''] : ['', magnitude];
}

function formatHeader({ header, amountColumns, hasBalance }: Dialect): string[][] {
  if (!header) return [];
  const { date, text, amount, debit, credit, sign, balance } = header;
  const amountLabels = {
    signed: [amount],
    'debit-credit': [debit, credit],
    'sign-column': [amount, sign],
  }[amountColumns];
  return [[date, text, ...amountLabels, ...(hasBalance ? [balance] : [])]];
}

/** The cells of a statement of `ledger`, which is sorted oldest first. */
export function formatGrid(ledger: ParsedTransaction[], dialect: Dialect): string[][] {
  let balanceMinor = 100_000;
  const rows = ledger.map(({ date, amountMinor, description }) => {
    balanceMinor += amountMinor;
    const balanceCells = dialect.hasBalance ? [formatAmount(balanceMinor, dialect)] : [];
    return [
      formatDate(date, dialect),
      description,
      ...formatAmountCells(amountMinor, dialect),
      ...balanceCells,
    ];
  });
  const titleRows = dialect.hasTitle ? [['Example Bank'], ['Account', '12345678']] : [];
  return [
    ...titleRows,
    ...formatHeader(dialect),
    ...(dialect.isNewestFirst ? rows.reverse() : rows),
  ];
}
