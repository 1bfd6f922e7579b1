import { constants, inflateSync } from 'node:zlib';

import { MAX_STATEMENT_UNZIPPED_BYTES } from '../../../../../src/domain/statements/parseResult';
import { StatementParseError } from '../StatementParseError';

const DICTIONARY_LENGTH = 600;

/** 0 for a stream that is not plain deflate data. */
function measureInflatedBytes(stream: Buffer, maxByteCount: number): number {
  try {
    return inflateSync(stream, {
      maxOutputLength: maxByteCount,
      finishFlush: constants.Z_SYNC_FLUSH,
    }).length;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE' ? Infinity : 0;
  }
}

/** PDF.js inflates streams without a limit. Images do not count, because reading text never decodes them. */
export function assertStreamSizes(bytes: Uint8Array): void {
  const file = Buffer.from(bytes);
  const text = file.toString('latin1');
  let remainingByteCount = MAX_STATEMENT_UNZIPPED_BYTES;
  for (const { 0: keyword, index } of text.matchAll(/(?<!end)stream\r?\n(?=[\x08\x18(8HXhx])/g)) {
    const dictionary =
      text
        .slice(Math.max(0, index - DICTIONARY_LENGTH), index)
        .split('endobj')
        .at(-1) ?? '';
    if (/\/Subtype\s*\/Image/.test(dictionary)) continue;
    remainingByteCount -= measureInflatedBytes(
      file.subarray(index + keyword.length),
      remainingByteCount,
    );
    if (remainingByteCount <= 0) throw new StatementParseError('file-too-large');
  }
}
