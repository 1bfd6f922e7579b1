import { CsvError, parse } from 'csv-parse/sync';

import { MAX_STATEMENT_COLUMNS } from '../../../../../src/domain/statements/parseResult';
import { StatementParseError } from '../StatementParseError';
import { cleanCell } from '../values/cleanCell';
import { isDataRow, MAX_GRID_ROWS } from './createGridTable';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LINE_COUNT = 80;
const MAX_LINE_LENGTH = 10_000;

function splitLines(text: string): string[] {
  const lines: string[] = [];
  for (const [line] of text.matchAll(/[^\r\n]+/g)) {
    if (line.length > MAX_LINE_LENGTH) throw new StatementParseError('corrupt-file');
    if (lines.push(line) > MAX_GRID_ROWS) throw new StatementParseError('too-many-rows');
  }
  return lines;
}

/** Undefined when a quotation mark is never closed. */
function parseRecords(lines: string[], delimiter: string): string[][] | undefined {
  try {
    return parse(lines.join('\n'), {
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

function parseGrid(lines: string[], delimiter: string): string[][] | undefined {
  let records = parseRecords(lines, delimiter);
  if (
    !records ||
    records.some((cells) =>
      cells.some((cell) => cell.includes('\n') && containsDataRow(cell, delimiter)),
    )
  ) {
    const balancedLines = lines.map((line) =>
      line.split('"').length % 2 === 0 ? line.replaceAll('"', '') : line,
    );
    records = parseRecords(balancedLines, delimiter);
  }
  return records?.map((cells) => cells.slice(0, MAX_STATEMENT_COLUMNS).map(cleanCell));
}

/** The delimiter that yields the most rows with a date and an amount; then the one that yields the most cells. */
function detectDelimiter(lines: string[]): string {
  const sampleLines = lines.slice(0, SAMPLE_LINE_COUNT);
  const candidates = DELIMITERS.map((delimiter) => {
    const grid = sampleLines.some((line) => line.includes(delimiter))
      ? (parseGrid(sampleLines, delimiter) ?? [])
      : [];
    return {
      delimiter,
      dataRowCount: grid.filter(isDataRow).length,
      cellCount: grid.flat().length,
    };
  });
  candidates.sort(
    (left, right) => right.dataRowCount - left.dataRowCount || right.cellCount - left.cellCount,
  );
  return candidates[0]?.delimiter ?? ',';
}

export function readDelimitedText(text: string): string[][] {
  const lines = splitLines(text);
  const grid = parseGrid(lines, detectDelimiter(lines));
  if (!grid) throw new StatementParseError('corrupt-file');
  return grid;
}
