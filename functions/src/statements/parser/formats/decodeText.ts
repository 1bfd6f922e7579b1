import { isUtf8 } from 'node:buffer';

import { detect } from 'chardet';
import { decode, encodingExists } from 'iconv-lite';

import { StatementParseError } from '../StatementParseError';

const SAMPLE_BYTE_COUNT = 16 * 1024;

export function decodeText(bytes: Uint8Array): string {
  // Detection is slow on a whole file, and only bytes outside ASCII tell encodings apart.
  const sampleStart = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - SAMPLE_BYTE_COUNT / 2);
  // chardet takes a short UTF-8 file with few accents for a single-byte encoding.
  const encoding = isUtf8(bytes)
    ? 'utf8'
    : (detect(bytes.subarray(sampleStart, sampleStart + SAMPLE_BYTE_COUNT)) ?? '');
  if (!encodingExists(encoding)) throw new StatementParseError('corrupt-file');
  return decode(Buffer.from(bytes), encoding);
}
