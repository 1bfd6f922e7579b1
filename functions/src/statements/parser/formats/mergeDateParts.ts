import { compileTerms, foldLabel } from '../vocabulary/terms';

const PART_HEADERS = [
  compileTerms('year, jahr, annee, ano, anno, jaar, =年, 日年'),
  compileTerms('month, monat, mois, mes, mese, maand, =月, 日月'),
  compileTerms('day, tag, jour, dia, giorno, dag, =日, 日日'),
];
const MAX_HEADER_ROW_INDEX = 30;

function findPartIndexes(cells: string[]): number[] | undefined {
  const labels = cells.map(foldLabel);
  const indexes = PART_HEADERS.map((pattern) => labels.findIndex((label) => pattern.test(label)));
  return !indexes.includes(-1) && new Set(indexes).size === PART_HEADERS.length
    ? indexes
    : undefined;
}

/** Replaces separate year, month and day columns with one date column. */
export function mergeDateParts(grid: string[][]): string[][] {
  const headerIndex = grid.slice(0, MAX_HEADER_ROW_INDEX).findIndex(findPartIndexes);
  const partIndexes = findPartIndexes(grid[headerIndex] ?? []);
  const joinParts = (cells: string[]): string =>
    (partIndexes ?? []).map((index) => cells[index]).join('-');
  const isDate = (text: string): boolean => /^\d{4}-\d\d?-\d\d?$/.test(text);
  if (!partIndexes || !grid.some((cells) => isDate(joinParts(cells)))) return grid;

  return grid.map((cells, rowIndex) => {
    if (rowIndex < headerIndex) return cells;
    const otherCells = cells.filter((_, index) => !partIndexes.includes(index));
    if (rowIndex === headerIndex) return ['Date', ...otherCells];
    return [partIndexes.some((index) => cells[index]) ? joinParts(cells) : '', ...otherCells];
  });
}
