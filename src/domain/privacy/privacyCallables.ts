import { z } from 'zod';

import { defineCallable } from '../callables/defineCallable';

/** The same in every language. */
export const DELETION_CONFIRMATION = 'DELETE';

const TIMEOUT_MS = 540_000;

export interface DataExport {
  fileName: string;
  /** The zip file. */
  base64: string;
}

export const exportDataCallable = defineCallable<DataExport>()({
  name: 'exportData',
  inputSchema: z.object({
    /** That of the user's spreadsheet. A comma also makes the CSV delimiter a semicolon. */
    decimalSeparator: z.enum(['.', ',']).optional(),
  }),
  timeoutMs: TIMEOUT_MS,
});

/** Idempotent: a repeated call finishes an interrupted deletion. */
export const deleteUserCallable = defineCallable<null>()({
  name: 'deleteAccount',
  inputSchema: z.object({ confirmation: z.literal(DELETION_CONFIRMATION) }),
  timeoutMs: TIMEOUT_MS,
});

/** Accepts the trailing space and the full-width letters that phone keyboards produce. */
export function isDeletionConfirmed(text: string): boolean {
  return text.normalize('NFKC').trim() === DELETION_CONFIRMATION;
}
