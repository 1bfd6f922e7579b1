import { createHash } from 'node:crypto';

import {
  addDays,
  addMonths,
  getDayOfMonth,
  getLastDay,
  getMonth,
  type Day,
  type DayRange,
} from '../../../../src/domain/dates/day';
import type {
  ParsedStatement,
  ParsedTransaction,
} from '../../../../src/domain/statements/parseResult';
import { normalizeText } from '../../../../src/domain/text/normalizeText';
import { truncateText } from '../../../../src/domain/text/truncateText';
import { MAX_TITLE_LENGTH } from '../../../../src/domain/validation/fields';

/** A card's billing date can follow its last purchase by about this long. */
const BILLING_DELAY_DAYS = 15;
/** A billing cycle can start this long before its first purchase. */
const CYCLE_LEAD_DAYS = 5;

export interface StatementRow {
  /** The row's position among the file's transactions. */
  index: number;
  /** The day on which the transaction counts. */
  date: Day;
  /** Present when the file prints another day: the purchase date of an instalment. */
  printedDate?: Day;
  amountMinor: number;
  description: string;
  descriptionHash: string;
  cardLast4?: string;
}

export function getDayRange(rows: readonly { date: Day }[]): DayRange | undefined {
  const days = rows.map(({ date }) => date).sort();
  return days[0] ? { start: days[0], end: days.at(-1)! } : undefined;
}

/** Ignores case, accents and spacing, which differ between two exports of the same row. */
function hashDescription({ description, instalment }: ParsedTransaction): string {
  const text = `${normalizeText(description).replace(/\s+/g, '')}|${instalment?.number ?? ''}`;
  return createHash('sha256').update(text).digest('base64url').slice(0, 12);
}

function getInstalmentDay(purchaseDay: Day, instalmentNumber: number): Day {
  const month = addMonths(getMonth(purchaseDay), instalmentNumber - 1);
  const lastDay = getLastDay(month);
  return getDayOfMonth(purchaseDay) < getDayOfMonth(lastDay)
    ? `${month}${purchaseDay.slice(7)}`
    : lastDay;
}

function getPurchaseKey({ date, amountMinor, instalment }: ParsedTransaction): string {
  return `${date}|${amountMinor}|${instalment?.count}`;
}

/**
 * Returns a function that gives the day on which a row is billed. Some banks print an instalment
 * under its purchase date and others under its billing date, often the first day of the cycle. It is
 * the purchase date when the purchase's first instalment has the same date, or when it precedes the
 * other rows in a file that dates some instalment well before them.
 */
function createBillingDayReader(
  { transactions, closingBalanceDate }: ParsedStatement,
  today: Day,
): (row: ParsedTransaction) => Day {
  const isFirstCharge = ({ instalment }: ParsedTransaction): boolean =>
    (instalment?.number ?? 1) === 1;
  const getShiftedDay = ({ date, instalment }: ParsedTransaction): Day =>
    getInstalmentDay(date, instalment?.number ?? 1);
  const firstCharges = transactions.filter(isFirstCharge);
  const period = getDayRange(firstCharges);
  const latestBillingDay = addDays(closingBalanceDate ?? period?.end ?? today, BILLING_DELAY_DAYS);
  const precedesPeriod = (row: ParsedTransaction, leadDays: number): boolean =>
    (!period || row.date < addDays(period.start, -leadDays)) &&
    getShiftedDay(row) <= latestBillingDay;
  const printsPurchaseDates = transactions.some(
    (row) => !isFirstCharge(row) && precedesPeriod(row, CYCLE_LEAD_DAYS),
  );
  const purchaseKeys = new Set(
    firstCharges.filter(({ instalment }) => instalment).map(getPurchaseKey),
  );

  return (row) => {
    if (isFirstCharge(row)) return row.date;
    const hasPurchaseDate =
      purchaseKeys.has(getPurchaseKey(row)) || (printsPurchaseDates && precedesPeriod(row, 0));
    if (!hasPurchaseDate) return row.date;
    const billingDay = getShiftedDay(row);
    // A row after the closing date would be added to a balance that already includes it.
    return closingBalanceDate && billingDay > closingBalanceDate ? closingBalanceDate : billingDay;
  };
}

export function prepareRows(statement: ParsedStatement, today: Day): StatementRow[] {
  const getBillingDay = createBillingDayReader(statement, today);
  return statement.transactions.map((row, index) => {
    const date = getBillingDay(row);
    return {
      index,
      date,
      printedDate: date === row.date ? undefined : row.date,
      amountMinor: row.amountMinor,
      description: truncateText(row.description, MAX_TITLE_LENGTH),
      descriptionHash: hashDescription(row),
      cardLast4: row.cardLast4,
    };
  });
}
