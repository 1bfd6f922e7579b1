import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

import {
  MAX_STATEMENT_COLUMNS,
  MAX_STATEMENT_UNZIPPED_BYTES,
} from '../../../../../src/domain/statements/parseResult';
import { StatementParseError } from '../StatementParseError';
import { cleanCell } from '../values/cleanCell';
import { MAX_GRID_ROWS } from './createGridTable';

/** Deflate expands at most 1,032 times, so one chunk yields at most 17 MB. */
const CHUNK_BYTE_COUNT = 16 * 1024;
const MAX_ENTRY_COUNT = 1000;
const MAX_CELL_COUNT = MAX_GRID_ROWS * MAX_STATEMENT_COLUMNS;

/** Counts the bytes that are really inflated, because the sizes in an archive's headers can be false. */
function unzipWithinLimit(bytes: Uint8Array): Record<string, Buffer> {
  const chunksByName = new Map<string, Uint8Array[]>();
  let inflatedByteCount = 0;
  const unzip = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    chunksByName.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      inflatedByteCount += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    unzip.push(
      bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
      offset + CHUNK_BYTE_COUNT >= bytes.length,
    );
    if (inflatedByteCount > MAX_STATEMENT_UNZIPPED_BYTES || chunksByName.size > MAX_ENTRY_COUNT) {
      throw new StatementParseError('file-too-large');
    }
  }
  return Object.fromEntries(
    [...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]),
  );
}

/** The reader allocates every cell up to the largest address, however few cells the sheet has. */
function assertSheetSizes(entries: Buffer[]): void {
  let totalRowCount = 0;
  let totalCellCount = 0;
  for (const entry of entries) {
    let rowCount = 0;
    let columnCount = 0;
    for (const [, letters = '', digits] of entry
      .toString('latin1')
      .matchAll(/\sr\s?=\s?["']([A-Z]*)(\d+)["']/g)) {
      rowCount = Math.max(rowCount, Number(digits));
      columnCount = Math.max(
        columnCount,
        [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
      );
      if (totalRowCount + rowCount > MAX_GRID_ROWS) throw new StatementParseError('too-many-rows');
    }
    totalRowCount += rowCount;
    totalCellCount += rowCount * columnCount;
  }
  if (totalCellCount > MAX_CELL_COUNT) throw new StatementParseError('file-too-large');
}

function formatCell(value: unknown): string {
  if (value instanceof Date)
    return Number.isNaN(value.getTime()) ? '' : value.toISOString().slice(0, 10);
  // Four decimals keep 1.234 from being read as a grouped integer.
  if (typeof value === 'number') return Number.isInteger(value) ? String(value) : value.toFixed(4);
  return typeof value === 'string' ? cleanCell(value) : '';
}

/** The rows of all sheets, in order. */
export async function readWorkbook(bytes: Uint8Array): Promise<string[][]> {
  try {
    const entries = unzipWithinLimit(bytes);
    if (!('xl/workbook.xml' in entries)) {
      throw new StatementParseError(
        Object.keys(entries).some((name) => name.startsWith('xl/'))
          ? 'corrupt-file'
          : 'unsupported-format',
      );
    }
    assertSheetSizes(Object.values(entries));
    // The reader gets only the entries that were measured.
    const sheets = await readXlsxFile(Buffer.from(zipSync(entries, { level: 0 })));
    return sheets.flatMap(({ data }) =>
      data.map((row) => row.slice(0, MAX_STATEMENT_COLUMNS).map(formatCell)),
    );
  } catch (error) {
    throw error instanceof StatementParseError ? error : new StatementParseError('corrupt-file');
  }
}
