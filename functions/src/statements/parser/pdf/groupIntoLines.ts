import { MAX_STATEMENT_COLUMNS } from '../../../../../src/domain/statements/parseResult';
import { parseAmountCell } from '../values/amountCell';
import { cleanCell } from '../values/cleanCell';
import { isCurrencyMark } from '../values/currencyMarks';
import type { PdfCell, PdfLine } from './pdfLine';

export interface TextFragment extends PdfCell {
  y: number;
  fontSize: number;
}

// Distances are in font sizes.
const MAX_BASELINE_SHIFT = 0.42;
const MAX_LETTER_GAP = 0.13;
const MAX_WORD_GAP = 0.7;
const MAX_SIGN_GAP = 1.1;
/** Labels such as 摘要 are spread over their column. */
const MAX_IDEOGRAPH_GAP = 2.2;
const MAX_FINAL_SIGN_GAP = 4;
const CHARACTER_WIDTH = 0.5;

const DOT_LEADER = /(?:\. ?){5,}/;

/** Removes a run of dots that leads to an amount. The text on each side gets an estimated width. */
function splitAtLeader(fragment: TextFragment): TextFragment[] {
  const leader = DOT_LEADER.exec(fragment.text);
  if (!leader) return [fragment];
  const { text, left, right, fontSize } = fragment;
  const head = text.slice(0, leader.index).trim();
  const tail = text.slice(leader.index + leader[0].length).trim();
  const estimateWidth = ({ length }: string): number =>
    Math.min(length * CHARACTER_WIDTH * fontSize, right - left);
  return [
    { ...fragment, text: head, right: left + estimateWidth(head) },
    { ...fragment, text: tail, left: right - estimateWidth(tail) },
  ].filter((part) => part.text !== '');
}

function mergeWords(fragments: TextFragment[]): PdfCell[] {
  const cells: PdfCell[] = [];
  let previous: TextFragment | undefined;
  for (const fragment of fragments.sort((first, second) => first.left - second.left)) {
    const { text, left, right, fontSize } = fragment;
    // Some generators make text bold by printing it twice.
    if (previous?.text === text && left - previous.left < (right - left) / 4) continue;
    previous = fragment;
    const cell = cells.at(-1);
    const isSpreadLabel = cell && /^\p{sc=Han}{2}$/u.test(`${cell.text}${text}`.normalize('NFKC'));
    const gap = cell ? (left - cell.right) / fontSize : Infinity;
    if (!cell || gap > (isSpreadLabel ? MAX_IDEOGRAPH_GAP : MAX_WORD_GAP) || gap < -MAX_WORD_GAP) {
      cells.push({ text, left, right });
    } else {
      cell.text += gap > MAX_LETTER_GAP ? ` ${text}` : text;
      cell.right = right;
    }
  }
  return cells
    .map((cell) => ({ ...cell, text: cleanCell(cell.text) }))
    .filter(({ text }) => text !== '');
}

/** Joins an amount with a sign, a currency or a CR or DR marker that is set apart from it. The amount keeps its position. */
function mergeAmountAffixes(cells: PdfCell[], fontSize: number): PdfCell[] {
  const merged: PdfCell[] = [];
  for (const cell of cells) {
    const previous = merged.at(-1);
    const gap = previous ? (cell.left - previous.right) / fontSize : Infinity;
    const isSuffix = /^[-+€]$/.test(cell.text)
      ? gap <= (cell === cells.at(-1) ? MAX_FINAL_SIGN_GAP : MAX_SIGN_GAP)
      : /^\(?(?:CR|DR|DB|OD|[CDSH])\)?\.?$/i.test(cell.text);
    const isPrefix =
      previous &&
      gap <= MAX_SIGN_GAP &&
      /^[-+]/.test(previous.text) &&
      (previous.text.length === 1 || isCurrencyMark(previous.text.slice(1).trim()));
    if (previous && isSuffix && parseAmountCell(previous.text)) previous.text += ` ${cell.text}`;
    else if (isPrefix && parseAmountCell(cell.text))
      merged.splice(-1, 1, { ...cell, text: `${previous.text} ${cell.text}` });
    else merged.push(cell);
  }
  return merged;
}

/** Orders a page's text by position, because a PDF stores it in any order and in pieces of any size. */
export function groupIntoLines(fragments: TextFragment[], pageNumber: number): PdfLine[] {
  const groups: { y: number; fontSize: number; fragments: TextFragment[] }[] = [];
  for (const fragment of fragments.sort((first, second) => first.y - second.y)) {
    const group = groups.at(-1);
    if (
      group &&
      fragment.y - group.y <= Math.min(group.fontSize, fragment.fontSize) * MAX_BASELINE_SHIFT
    )
      group.fragments.push(fragment);
    else groups.push({ y: fragment.y, fontSize: fragment.fontSize, fragments: [fragment] });
  }
  return groups
    .map(({ y, fontSize, fragments: lineFragments }) => {
      const cells = mergeAmountAffixes(
        mergeWords(lineFragments.flatMap(splitAtLeader)),
        fontSize,
      ).slice(0, MAX_STATEMENT_COLUMNS);
      return { pageNumber, y, fontSize, cells };
    })
    .filter(({ cells }) => cells.length > 0);
}
