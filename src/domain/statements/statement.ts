import { z } from 'zod';

import { daySchema } from '../dates/day';
import { currencySchema, epochMsSchema, idSchema, titleSchema } from '../validation/fields';
import { PARSE_ERROR_CODES } from './parseResult';

/** The timeout of the statement functions, after which an unfinished one can no longer be running. */
export const STATEMENT_TIMEOUT_MS = 120_000;

/** One uploaded file. Only the server writes it, and the file itself is not kept. */
export const statementSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  fileName: titleSchema,
  /** An undone import returns to `parsed`. */
  status: z.enum(['pending', 'parsed', 'failed', 'importing', 'imported', 'undoing']),
  uploadedAtMs: epochMsSchema,
  /** When `status` last changed. */
  statusAtMs: epochMsSchema,
  /** The cause of a `failed` status; absent when the function itself failed. */
  errorCode: z.enum(PARSE_ERROR_CODES).optional(),
  fileCurrency: currencySchema.optional(),
  period: z.object({ start: daySchema, end: daySchema }).optional(),
  rowCount: z.int().optional(),
  /** The transactions that the import added, and the manual entries that it matched. */
  addedCount: z.int().optional(),
  matchedCount: z.int().optional(),
});
export type Statement = z.infer<typeof statementSchema>;

/** Whether a function is working on the statement. One that crashed counts only until its timeout. */
export function isInProgress({ status, statusAtMs }: Statement, nowMs: number): boolean {
  const isTransient = status === 'pending' || status === 'importing' || status === 'undoing';
  return isTransient && nowMs - statusAtMs < STATEMENT_TIMEOUT_MS;
}

/** Returns the status to show: a statement whose function crashed does not stay `pending`. */
export function getEffectiveStatus(statement: Statement, nowMs: number): Statement['status'] {
  return statement.status === 'pending' && !isInProgress(statement, nowMs)
    ? 'failed'
    : statement.status;
}
