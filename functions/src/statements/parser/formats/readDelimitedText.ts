import { CsvError, parse } from 'csv-parse/sync';

import {
  MAX_STATEMENT_COLUMNS,
  MAX_STATEMENT_ROWS,
} from '../../../../../src/domain/statements/parseResult';
import { StatementParseError } from '../StatementParseError';
import { cleanCell } from '../values/cleanCell';
import { getMedian } from '../values/getMedian';
import { isDataRow, MAX_GRID_ROWS, MAX_TITLE_ROWS } from './createGridTable';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LINE_COUNT = 80;
const MAX_LINE_LENGTH = 10_000;
const NUMERIC_DATE = /\d[-/.]\d\d?[-/.]\d\d/;

interface Dialect {
  delimiter: string;
  typicalCellCount: number;
}

function splitLines(text: string): string[] {
  const lines: string[] = [];
  for (const [line] of text.matchAll(/[^\r\n]+/g)) {
    if (line.length > MAX_LINE_LENGTH) throw new StatementParseError('corrupt-file');
    if (lines.push(line) > MAX_GRID_ROWS) throw new StatementParseError('too-many-rows');
  }
  return lines;
}

/** Undefined when a quotation mark is never closed. */
function parseRecords(
  lines: string[],
  { delimiter, typicalCellCount }: Dialect,
): string[][] | undefined {
  // csv-parse builds an Error for each record whose length differs from the first one's, which is slow.
  const firstLine = delimiter.repeat(typicalCellCount - 1);
  try {
    return parse([firstLine, ...lines].join('\n'), {
      from: 2,
      delimiter,
      relax_column_count: true,
      relax_quotes: true,
      ltrim: delimiter !== '\t',
    });
  } catch (error) {
    if (error instanceof CsvError) return undefined;
    throw error;
  }
}

/** A stray quotation mark makes one cell of the rows that follow it. */
function containsDataRow(cell: string, delimiter: string): boolean {
  const [, ...laterLines] = cell.split('\n');
  return laterLines.some((line) =>
    isDataRow(line.replaceAll('"', '').split(delimiter).map(cleanCell)),
  );
}

function parseGrid(lines: string[], dialect: Dialect): string[][] | undefined {
  let records = parseRecords(lines, dialect);
  if (
    !records ||
    records.some((cells) =>
      cells.some((cell) => cell.includes('\n') && containsDataRow(cell, dialect.delimiter)),
    )
  ) {
    const balancedLines = lines.map((line) =>
      line.split('"').length % 2 === 0 ? line.replaceAll('"', '') : line,
    );
    records = parseRecords(balancedLines, dialect);
  }
  return records?.map((cells) => cells.slice(0, MAX_STATEMENT_COLUMNS).map(cleanCell));
}

/** The delimiter that yields the most rows with a date and an amount; then the one that yields the most cells. */
function detectDialect(lines: string[]): Dialect {
  const sampleLines = lines.slice(0, SAMPLE_LINE_COUNT);
  const candidates = DELIMITERS.map((delimiter) => {
    const grid = sampleLines.some((line) => line.includes(delimiter))
      ? (parseGrid(sampleLines, { delimiter, typicalCellCount: 1 }) ?? [])
      : [];
    const typicalCellCount = getMedian(grid.map(({ length }) => length)) ?? 1;
    return {
      delimiter,
      typicalCellCount,
      dataRowCount: grid.filter(isDataRow).length,
      cellCount: grid.flat().length,
    };
  });
  candidates.sort(
    (left, right) => right.dataRowCount - left.dataRowCount || right.cellCount - left.cellCount,
  );
  return candidates[0] ?? { delimiter: ',', typicalCellCount: 1 };
}

/** Refuses a file that is clearly over the limit before its lines are parsed, which is slow for wide rows. */
function assertRowCount(lines: string[], { delimiter, typicalCellCount }: Dialect): void {
  const maxLineCount = MAX_STATEMENT_ROWS + MAX_TITLE_ROWS;
  if (lines.length <= maxLineCount) return;
  const isFullRow = (line: string): boolean =>
    NUMERIC_DATE.test(line) && line.split(delimiter).length >= typicalCellCount;
  if (lines.filter(isFullRow).length > maxLineCount) throw new StatementParseError('too-many-rows');
}

export function readDelimitedText(text: string): string[][] {
  const lines = splitLines(text);
  const dialect = detectDialect(lines);
  assertRowCount(lines, dialect);
  const grid = parseGrid(lines, dialect);
  if (!grid) throw new StatementParseError('corrupt-file');
  return grid;
}
