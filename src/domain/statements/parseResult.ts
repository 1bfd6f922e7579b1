import { z } from 'zod';

import type { Day } from '../dates/day';

export const MAX_STATEMENT_BYTES = 10 * 1024 * 1024;
export const MAX_STATEMENT_UNZIPPED_BYTES = 50 * 1024 * 1024;
export const MAX_STATEMENT_ROWS = 20_000;
export const MAX_STATEMENT_PAGES = 200;
export const MAX_STATEMENT_COLUMNS = 100;

export const PARSE_ERROR_CODES = [
  'empty-file',
  'corrupt-file',
  /** An image, a word-processor document, an archive or another format that is not read. */
  'unsupported-format',
  /** A PDF without a text layer. */
  'scanned-pdf',
  /** A binary .xls or an encrypted .xlsx; both are OLE2 containers. */
  'legacy-xls',
  'file-too-large',
  'too-many-rows',
  'too-many-pages',
  'no-rows',
  'password-required',
  'wrong-password',
  /** `fileCurrency` names the currency that the file states. */
  'currency-mismatch',
  /** An OFX file with transactions of several accounts in the account's currency. */
  'multiple-accounts',
  /** `question` holds what the user has to confirm. */
  'layout-unclear',
] as const;
export type ParseErrorCode = (typeof PARSE_ERROR_CODES)[number];

export const COLUMN_ROLES = [
  'date',
  'description',
  'amount',
  'debit',
  'credit',
  'balance',
  'ignored',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What an amount without a minus sign means in a single amount column. */
export const SIGN_CONVENTIONS = ['positive-is-inflow', 'positive-is-outflow'] as const;
export type SignConvention = (typeof SIGN_CONVENTIONS)[number];

/** True when `columnRoles` has one date column and either one amount column or debit and credit columns. */
export function areColumnRolesComplete(columnRoles: readonly ColumnRole[]): boolean {
  const countRole = (role: ColumnRole): number =>
    columnRoles.filter((candidate) => candidate === role).length;
  const directionalCount = countRole('debit') + countRole('credit');
  const hasAmounts =
    countRole('amount') === 1
      ? directionalCount === 0
      : countRole('amount') === 0 && directionalCount > 0;
  return countRole('date') === 1 && hasAmounts && countRole('balance') <= 1;
}

/**
 * The user's answer to a `LayoutQuestion`. The parser ignores it for a file with another `layoutId`,
 * and ignores each field that the file's content contradicts, so it is safe to pass with every file.
 */
export const layoutHintsSchema = z.object({
  layoutId: z.string().min(1).max(64),
  columnRoles: z
    .array(z.enum(COLUMN_ROLES))
    .max(MAX_STATEMENT_COLUMNS)
    .refine(areColumnRolesComplete)
    .optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  signConvention: z.enum(SIGN_CONVENTIONS).optional(),
});
export type LayoutHints = z.infer<typeof layoutHintsSchema>;

export type LayoutDoubt = 'columns' | 'date-order' | 'sign';

export interface LayoutQuestion {
  doubts: LayoutDoubt[];
  /** Empty when the file has no header. */
  headerCells: string[];
  /** Objects, because Firestore cannot store an array in an array. Each has one cell per column role. */
  previewRows: { cells: string[] }[];
  /** The parser's best guess. With the user's corrections, it is the answer. */
  suggestedHints: Required<LayoutHints>;
}

export interface ParsedTransaction {
  /** For an instalment that is printed with its purchase date, this is the purchase date. */
  date: Day;
  /** Never zero. Money out is negative, on cards too. */
  amountMinor: number;
  /** Empty when the file has none. */
  description: string;
  cardLast4?: string;
  instalment?: { number: number; count?: number };
}

export interface UnreadableRow {
  text: string;
}

export type BalanceCheck =
  | { status: 'unavailable' }
  | { status: 'matched' }
  /** `differenceMinor` is the stated change in balance less the sum of the rows. */
  | { status: 'mismatched'; differenceMinor: number };

/** Balances are signed like an account's: a card's debt is negative. */
export interface ParsedStatement {
  status: 'parsed';
  /** In the file's order; at least one. */
  transactions: ParsedTransaction[];
  unreadableRows: UnreadableRow[];
  /** Pending, declined and reverted rows, which are left out. */
  pendingRowCount: number;
  openingBalanceMinor?: number;
  closingBalanceMinor?: number;
  /** Present with `closingBalanceMinor`: the balance holds at the end of this day. */
  closingBalanceDate?: Day;
  balanceCheck: BalanceCheck;
  fileCurrency?: string;
  /** For remembering a sign flip made in review: hints with this id and the opposite convention. */
  layoutId: string;
  signConvention: SignConvention;
}

export interface FailedStatement {
  status: 'failed';
  errorCode: ParseErrorCode;
  fileCurrency?: string;
  question?: LayoutQuestion;
}

export type ParseResult = ParsedStatement | FailedStatement;
