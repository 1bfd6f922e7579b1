import { parseAmountCell } from '../values/amountCell';
import { classifyHeader, isAmountHeader } from '../vocabulary/classifyHeader';

function isWord(cell = ''): boolean {
  return /\p{L}/u.test(cell) && !parseAmountCell(cell);
}

/** Returns a function that rejoins a description which an unquoted delimiter split, shifting the amounts right. */
export function createDescriptionJoiner(headerCells: string[]): (cells: string[]) => string[] {
  const roles = headerCells.map(classifyHeader);
  const amountIndex = roles.findIndex(isAmountHeader);
  const descriptionIndex = roles.findLastIndex(
    ({ text }, index) => index < amountIndex && (text === 'description' || text === 'payee'),
  );

  return (cells) => {
    const surplusCount = cells.length - headerCells.length;
    if (descriptionIndex === -1 || surplusCount <= 0 || !isWord(cells[amountIndex])) return cells;
    const endIndex = descriptionIndex + 1 + surplusCount;
    const parts = cells.slice(descriptionIndex, endIndex);
    return parts.every((part) => isWord(part))
      ? [...cells.slice(0, descriptionIndex), parts.join(', '), ...cells.slice(endIndex)]
      : cells;
  };
}
