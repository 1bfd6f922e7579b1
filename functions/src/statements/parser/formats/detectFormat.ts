import { StatementParseError } from '../StatementParseError';

export type FileFormat = 'pdf' | 'xlsx' | 'text';

const SIGNATURE_BYTE_COUNT = 1024;
const OLE2_SIGNATURE = '\xd0\xcf\x11\xe0';
const UNSUPPORTED_SIGNATURE =
  /^(?:\x89PNG|\xff\xd8\xff|GIF8|RIFF|II\*|\x1f\x8b|Rar!|7z\xbc|\{\\rtf|.{4}ftyp)/s;

/** Decided by content, because banks serve CSV as .xls and phones rename downloads. */
export function detectFormat(bytes: Uint8Array): FileFormat {
  const start = Buffer.from(bytes.subarray(0, SIGNATURE_BYTE_COUNT)).toString('latin1');
  if (start.startsWith('PK\x03\x04')) return 'xlsx';
  if (start.startsWith(OLE2_SIGNATURE)) throw new StatementParseError('legacy-xls');
  if (UNSUPPORTED_SIGNATURE.test(start)) throw new StatementParseError('unsupported-format');
  return start.includes('%PDF-') ? 'pdf' : 'text';
}
