import { z } from 'zod';

import { defineCallable } from '../callables/defineCallable';
import { categoryIdSchema } from '../categories/categoryIds';
import { amountMinorSchema, idSchema, titleSchema } from '../validation/fields';
import { layoutHintsSchema, MAX_STATEMENT_ROWS, type FailedStatement } from './parseResult';
import { STATEMENT_TIMEOUT_MS } from './statement';
import type { StatementReview } from './statementReview';

const MAX_PASSWORD_LENGTH = 200;

/** Short enough that `{statementId}-{rowIndex}` is a valid transaction id. */
const statementRequestSchema = z.object({ statementId: idSchema.max(100) });

export const parseStatementInputSchema = statementRequestSchema.extend({
  accountId: idSchema,
  fileName: titleSchema,
  base64: z.string(),
  password: z.string().max(MAX_PASSWORD_LENGTH).optional(),
  layoutHints: layoutHintsSchema.optional(),
});
export type ParseStatementInput = z.infer<typeof parseStatementInputSchema>;
export type ParseStatementOutput = { status: 'parsed' } | FailedStatement;

/** To answer a question or give a password, send the file again under the same `statementId`. */
export const parseStatementCallable = defineCallable<ParseStatementOutput>()({
  name: 'parseStatement',
  inputSchema: parseStatementInputSchema,
  timeoutMs: STATEMENT_TIMEOUT_MS,
});

/** Compares the parsed rows with the account as it is now. It writes nothing. */
export const reviewStatementCallable = defineCallable<StatementReview>()({
  name: 'reviewStatement',
  inputSchema: statementRequestSchema.extend({ isFlipped: z.boolean().optional() }),
});

export const importStatementInputSchema = statementRequestSchema.extend({
  isFlipped: z.boolean(),
  selections: z
    .array(
      z.object({
        index: z.int().nonnegative(),
        category: categoryIdSchema,
        matchId: idSchema.optional(),
      }),
    )
    .max(MAX_STATEMENT_ROWS),
  /** Today's balance; used only when neither the account nor the file has one. */
  currentBalanceMinor: amountMinorSchema.optional(),
});
export type ImportStatementInput = z.infer<typeof importStatementInputSchema>;

export interface ImportCounts {
  addedCount: number;
  matchedCount: number;
}

export const importStatementCallable = defineCallable<ImportCounts>()({
  name: 'importStatement',
  inputSchema: importStatementInputSchema,
  timeoutMs: STATEMENT_TIMEOUT_MS,
});

export const undoImportCallable = defineCallable<null>()({
  name: 'undoImport',
  inputSchema: statementRequestSchema,
  timeoutMs: STATEMENT_TIMEOUT_MS,
});

/** Removes a statement that is not imported, with its parsed rows. */
export const deleteStatementCallable = defineCallable<null>()({
  name: 'deleteStatement',
  inputSchema: statementRequestSchema,
});
