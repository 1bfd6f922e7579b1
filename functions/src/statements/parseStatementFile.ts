import type { Account } from '../../../src/domain/accounts/account';
import type { Day } from '../../../src/domain/dates/day';
import {
  type LayoutHints,
  MAX_STATEMENT_BYTES,
  type ParsedStatement,
  type ParseResult,
} from '../../../src/domain/statements/parseResult';
import { detectFormat } from './parser/formats/detectFormat';
import { StatementParseError } from './parser/StatementParseError';
import type { ParseContext } from './parser/statementTable';

export interface ParseStatementInput {
  fileName: string;
  bytes: Uint8Array;
  account: Pick<Account, 'country' | 'currency' | 'type'>;
  password?: string;
  /** Resolves dates without a year when the file states no year at all. Defaults to today in UTC. */
  today?: Day;
  layoutHints?: LayoutHints;
}

/** Every reader is imported on demand, because all functions share one bundle and its cold start. */
async function parseBytes(
  { fileName, bytes, password }: ParseStatementInput,
  context: ParseContext,
): Promise<ParsedStatement> {
  if (bytes.length === 0) throw new StatementParseError('empty-file');
  if (bytes.length > MAX_STATEMENT_BYTES) throw new StatementParseError('file-too-large');

  const format = detectFormat(bytes);
  if (format === 'pdf') {
    const { parsePdf } = await import('./parser/pdf/parsePdf');
    return parsePdf(bytes, password, context);
  }
  if (format === 'xlsx') {
    const { parseWorkbook } = await import('./parser/formats/parseWorkbook');
    return parseWorkbook(bytes, context);
  }
  const { parseTextFile } = await import('./parser/formats/parseTextFile');
  return parseTextFile(fileName, bytes, context);
}

/** Reads a bank's CSV, TSV, XLSX, OFX, QFX or text PDF statement. A file that cannot be read gives a failed result. */
export async function parseStatementFile(input: ParseStatementInput): Promise<ParseResult> {
  const { account, layoutHints, today = new Date().toISOString().slice(0, 10) } = input;
  const isLiability = account.type === 'card' || account.type === 'loan';
  try {
    return await parseBytes(input, {
      country: account.country,
      currency: account.currency,
      isLiability,
      today,
      layoutHints,
    });
  } catch (error) {
    if (error instanceof StatementParseError) return error.failure;
    throw error;
  }
}
