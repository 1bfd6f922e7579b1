import type { ParsedStatement } from '../../../../../src/domain/statements/parseResult';
import { interpretTable } from '../inference/interpretTable';
import { StatementParseError } from '../StatementParseError';
import type { ParseContext } from '../statementTable';
import { createGridTable } from './createGridTable';
import { decodeText } from './decodeText';
import { parseOfx } from './parseOfx';
import { readDelimitedText } from './readDelimitedText';

const START_LENGTH = 4096;
const PROBE_LENGTH = 128 * 1024;
const MAX_CONTROL_CHARACTER_SHARE = 0.02;
/** HTML, XML and JSON, and the bank formats QIF and MT940. */
const OTHER_TEXT_FORMAT = /^\s*(?:<[?!a-z]|[{[]\s*["{]|!Type:|:20:|\{1:)/i;

function isBinary(text: string): boolean {
  return (text.match(/[^\P{Cc}\s]/gu)?.length ?? 0) > text.length * MAX_CONTROL_CHARACTER_SHARE;
}

export function parseTextFile(
  fileName: string,
  bytes: Uint8Array,
  context: ParseContext,
): ParsedStatement {
  const text = decodeText(bytes);
  const start = text.slice(0, START_LENGTH);
  if (isBinary(start)) throw new StatementParseError('corrupt-file');
  if (/<OFX[\s>]|OFXHEADER/i.test(start)) return parseOfx(text, context);
  if (OTHER_TEXT_FORMAT.test(start)) {
    // Banks serve HTML tables as .xls; the remedy is the same as for a binary .xls.
    throw new StatementParseError(/\.xls$/i.test(fileName) ? 'legacy-xls' : 'unsupported-format');
  }
  // A large file with no table near its start is refused before the rest is split into cells.
  if (text.length > 8 * PROBE_LENGTH)
    createGridTable(readDelimitedText(text.slice(0, PROBE_LENGTH)));
  return interpretTable(createGridTable(readDelimitedText(text)), context);
}
