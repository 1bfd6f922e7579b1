import type { ParsedStatement } from '../../../../../src/domain/statements/parseResult';
import { interpretTable } from '../inference/interpretTable';
import type { ParseContext } from '../statementTable';
import { createGridTable } from './createGridTable';
import { readWorkbook } from './readWorkbook';

export async function parseWorkbook(
  bytes: Uint8Array,
  context: ParseContext,
): Promise<ParsedStatement> {
  return interpretTable(createGridTable(await readWorkbook(bytes)), context);
}
