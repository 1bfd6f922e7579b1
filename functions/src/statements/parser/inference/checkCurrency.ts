import { StatementParseError } from '../StatementParseError';
import { findCurrencyCode, findHeaderCurrency } from '../values/currencyMarks';
import type { RowAmount } from './amountPlans';
import type { Layout } from './inferLayout';
import type { Column } from './profileColumns';

export interface CurrencyCheck {
  /** The account's currency, if the file states it. */
  fileCurrency?: string;
  /** True for a row in another currency, as a multi-currency account exports them. */
  isForeignRow: (cells: string[], amount: RowAmount) => boolean;
}

function listCodes({ sampleCells }: Column): string[] {
  return sampleCells.flatMap((cell) => findCurrencyCode(cell) ?? []);
}

/** Undefined when the only currency column may belong to a column of original amounts instead. */
function findCurrencyColumn(
  columns: Column[],
  { plan }: Layout,
  currency: string,
): Column | undefined {
  const candidates = columns.filter(
    (column) =>
      (column.roles.text === 'currency' || column.header === '') &&
      listCodes(column).length > column.sampleCells.length / 2,
  );
  const isOtherAmount = (column: Column | undefined): boolean =>
    column !== undefined &&
    column.kind === 'number' &&
    column.roles.money !== 'balance' &&
    column.roles.money !== 'fee' &&
    !plan.terms.some((term) => term.column === column);
  const isAfterAmount = ({ index }: Column): boolean =>
    plan.terms.some(({ column }) => column.index === index - 1);
  const isBilled = plan.terms.some(({ column }) => column.roles.isBilled);
  return (
    candidates.find((column) => listCodes(column).every((code) => code === currency)) ??
    candidates.find(
      (column) =>
        isAfterAmount(column) ||
        !(
          isBilled ||
          isOtherAmount(columns[column.index - 1]) ||
          isOtherAmount(columns[column.index + 1])
        ),
    )
  );
}

/** Throws `currency-mismatch` when the file's amounts are stated to be in other currencies only. */
export function checkCurrency(columns: Column[], layout: Layout, currency: string): CurrencyCheck {
  const amountColumns = layout.plan.terms.map(({ column }) => column);
  const headerCodes = amountColumns.flatMap(({ header }) => findHeaderCurrency(header) ?? []);
  const currencyColumn =
    headerCodes.length > 0 ? undefined : findCurrencyColumn(columns, layout, currency);
  const cellCodes = amountColumns.flatMap(({ sampleAmounts }) =>
    sampleAmounts.map((amount) => amount.currency),
  );
  const statedCodes = [
    ...headerCodes,
    ...(currencyColumn ? listCodes(currencyColumn) : []),
    ...(cellCodes.every(Boolean) ? cellCodes : []),
  ];
  if (statedCodes.length > 0 && !statedCodes.includes(currency)) {
    throw new StatementParseError('currency-mismatch', { fileCurrency: statedCodes[0] });
  }
  return {
    fileCurrency: statedCodes.length > 0 ? currency : undefined,
    isForeignRow: (cells, amount) =>
      (amount.currency ??
        findCurrencyCode(cells[currencyColumn?.index ?? -1] ?? '') ??
        currency) !== currency,
  };
}
