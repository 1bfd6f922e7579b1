import type { ParsedStatement } from '../../../../../src/domain/statements/parseResult';
import { interpretTable } from '../inference/interpretTable';
import { StatementParseError } from '../StatementParseError';
import type { ParseContext } from '../statementTable';
import { assertStreamSizes } from './assertStreamSizes';
import { createPdfTable } from './createPdfTable';
import { readPdfLines } from './readPdfLines';

/** A scanner app may add a line of text, such as its name, to each page. */
const MAX_SCAN_LINES_PER_PAGE = 1;

export async function parsePdf(
  bytes: Uint8Array,
  password: string | undefined,
  context: ParseContext,
): Promise<ParsedStatement> {
  assertStreamSizes(bytes);
  const lines = await readPdfLines(bytes, password);
  const table = createPdfTable(lines);
  if (table) return interpretTable(table, context);
  const isScan = lines.length <= (lines.at(-1)?.pageNumber ?? 0) * MAX_SCAN_LINES_PER_PAGE;
  throw new StatementParseError(isScan ? 'scanned-pdf' : 'no-rows');
}
