import type { z } from 'zod';

/** Validates rows one by one, so that a malformed row does not block the others. */
export function parseRows<Row>(
  rows: unknown[],
  schema: z.ZodType<Row>,
): { validRows: Row[]; rejectedCount: number } {
  const validRows = rows.flatMap((row) => {
    const result = schema.safeParse(row);
    return result.success ? [result.data] : [];
  });
  return { validRows, rejectedCount: rows.length - validRows.length };
}
