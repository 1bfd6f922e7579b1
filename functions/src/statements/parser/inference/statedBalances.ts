import { CELL_SEPARATOR } from '../statementTable';
import {
  convertToMinorUnits,
  hasFraction,
  type NumberFormat,
  parseAmountCell,
} from '../values/amountCell';
import { findDatesInText } from '../values/dateCell';
import { findSummaryLabel, type SummaryLabel } from '../vocabulary/summaryLabels';
import type { DateResolver } from './resolveDates';

export interface PrintedBalance {
  amountMinor: number;
  /** True when a marker or a label gives the sign. Otherwise a card's positive balance may be a debt. */
  isDirected: boolean;
}

export interface StatedBalance extends PrintedBalance {
  kind: 'opening' | 'closing' | 'interim';
  epochDay?: number;
}

const MAX_LINE_LENGTH = 300;
const MAX_AMOUNT_WORDS = 4;

export function parseBalanceCell(
  cell: string | undefined,
  format: NumberFormat,
): PrintedBalance | undefined {
  const amount = parseAmountCell(cell ?? '');
  const amountMinor = amount && convertToMinorUnits(amount, format);
  if (!amount || amountMinor === undefined) return undefined;
  return amount.direction
    ? { amountMinor: Math.abs(amountMinor) * amount.direction, isDirected: true }
    : { amountMinor, isDirected: false };
}

export function createStatedBalance(
  label: SummaryLabel,
  balance: PrintedBalance,
  epochDay: number | undefined,
): StatedBalance[] {
  if (label.kind === 'total' || !label.isBooked) return [];
  const overdraft = label.isOverdrawn && {
    amountMinor: -Math.abs(balance.amountMinor),
    isDirected: true,
  };
  return [{ ...balance, ...overdraft, kind: label.kind, epochDay }];
}

/** Splits "Closing balance: 1 234,56 €" into its label and its amount. A bare integer is taken for a year. */
function splitTrailingAmount(cell: string): string[] {
  if (parseAmountCell(cell)) return [cell];
  const words = cell.split(/(?<=:)(?!\d\d\b(?![.,]))| /).filter(Boolean);
  for (let wordCount = Math.min(MAX_AMOUNT_WORDS, words.length - 1); wordCount >= 1; wordCount--) {
    const amountText = words.slice(-wordCount).join(' ');
    const amount = parseAmountCell(amountText);
    if (amount && (hasFraction(amount) || !/^\d+$/.test(amountText)))
      return [words.slice(0, -wordCount).join(' '), amountText];
  }
  return [cell];
}

/** True for the 4 of "Ending balance  4  $2,021.80". */
function isRowCount(cell: string, nextCell = ''): boolean {
  const nextAmount = parseAmountCell(nextCell);
  return /^\d{1,3}$/.test(cell) && nextAmount !== undefined && hasFraction(nextAmount);
}

/** The balances in a line outside the table: each amount is labelled by the text before it. */
export function findStatedBalances(
  line: string,
  format: NumberFormat,
  resolveDate: DateResolver,
): StatedBalance[] {
  if (line.length > MAX_LINE_LENGTH || !/\d/.test(line)) return [];
  const balances: StatedBalance[] = [];
  let labelCells: string[] = [];
  const cells = line.split(CELL_SEPARATOR).flatMap(splitTrailingAmount);
  for (const [index, cell] of cells.entries()) {
    if (isRowCount(cell, cells[index + 1])) continue;
    const balance = parseBalanceCell(cell, format);
    if (!balance) {
      labelCells.push(cell);
      continue;
    }
    // Text further left can belong to another box on the page.
    const labelText = labelCells
      .slice(
        Math.max(
          0,
          labelCells.findLastIndex((text) => /\p{L}{4}|\p{sc=Han}/u.test(text)),
        ),
      )
      .join(' ');
    const label = findSummaryLabel(labelText);
    if (label)
      balances.push(
        ...createStatedBalance(
          label,
          balance,
          resolveDate(findDatesInText(labelCells.join(' ')).at(-1)),
        ),
      );
    labelCells = [];
  }
  return balances;
}
