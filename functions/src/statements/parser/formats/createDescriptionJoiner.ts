import { parseAmountCell } from '../values/amountCell';
import { getMedian } from '../values/getMedian';
import { classifyHeader, isAmountHeader } from '../vocabulary/classifyHeader';

/** Returns a function that rejoins a description which an unquoted delimiter split, shifting the amounts right. */
export function createDescriptionJoiner(
  headerCells: string[],
  rows: string[][],
): (cells: string[]) => string[] {
  const roles = headerCells.map(classifyHeader);
  const descriptionIndex = roles
    .slice(0, roles.findIndex(isAmountHeader))
    .findLastIndex(({ text }) => text === 'description' || text === 'payee');
  const columnCount = Math.max(
    headerCells.length,
    getMedian(rows.map(({ length }) => length)) ?? 0,
  );

  return (cells) => {
    if (descriptionIndex === -1 || cells.length <= columnCount) return cells;
    const endIndex = descriptionIndex + 1 + cells.length - columnCount;
    const parts = cells.slice(descriptionIndex, endIndex);
    const isShifted = cells.slice(columnCount).some(Boolean);
    const areWords = parts.every((part) => /\p{L}/u.test(part) && !parseAmountCell(part));
    return isShifted && areWords
      ? [...cells.slice(0, descriptionIndex), parts.join(', '), ...cells.slice(endIndex)]
      : cells;
  };
}
