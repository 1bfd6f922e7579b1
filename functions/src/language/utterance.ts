import type { Language } from '../../../src/domain/users/user';
import { foldText } from './foldText';
import { getVocabulary } from './getVocabulary';
import { findSpokenNumbers, type Replacement } from './numbers/findSpokenNumbers';
import type { Vocabulary } from './vocabulary';

/** Replaces each character that a `consume…` function has used, so nothing is read twice. */
export const CONSUMED_MARK = '\u0000';

export interface Span {
  start: number;
  end: number;
}

/** A sentence that is being read. The `consume…` functions change `text`. */
export interface Utterance {
  readonly vocabulary: Vocabulary;
  /** The user's own spelling. */
  readonly source: string;
  /** Folded, with number words as digits. */
  text: string;
  /** For each index of `text`, and for its end, the index in `source`. */
  readonly sourceIndexes: readonly number[];
}

const SPACE_BETWEEN_DIGIT_AND_CJK = /(?<=[0-9]) (?=[぀-鿿])|(?<=[぀-鿿]) (?=[0-9]+ ?[分角毛日号])/g;
const SPACE_IN_GROUPED_DIGITS = /(?<=(?<![0-9.,:h])[0-9]{1,3}) (?=[0-9]{3}(?![0-9]))/g;
/** Swiss grouping: 6'200. */
const APOSTROPHE_IN_GROUPED_DIGITS = /(?<=[0-9])['’](?=[0-9]{3}(?![0-9]))/g;
const SPACE_BEFORE_ZERO_GROUP = /(?<=[0-9]) (?=000(?![0-9]))/g;
/** A clause boundary that NFKC would turn into a decimal comma: 电费180，18号交. */
const FULL_WIDTH_COMMA_BETWEEN_NUMBERS = /(?<=\p{Nd})，(?=\p{Nd})(?!\p{Nd}{3}(?!\p{Nd}))/gu;

function normalizeSource(sentence: string, { numbers }: Vocabulary): string {
  return sentence
    .replace(FULL_WIDTH_COMMA_BETWEEN_NUMBERS, '、')
    .normalize('NFKC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(SPACE_BETWEEN_DIGIT_AND_CJK, '')
    .replace(APOSTROPHE_IN_GROUPED_DIGITS, '')
    .replace(numbers.hasSpaceGrouping ? SPACE_IN_GROUPED_DIGITS : SPACE_BEFORE_ZERO_GROUP, '');
}

function applyReplacements(
  foldedText: string,
  replacements: Replacement[],
): Pick<Utterance, 'text' | 'sourceIndexes'> {
  const sourceIndexes: number[] = [];
  let text = '';
  let cursor = 0;
  const terminator = { start: foldedText.length, end: foldedText.length, text: '' };
  for (const replacement of [...replacements, terminator]) {
    text += foldedText.slice(cursor, replacement.start) + replacement.text;
    for (; cursor < replacement.start; cursor += 1) sourceIndexes.push(cursor);
    sourceIndexes.push(...Array<number>(replacement.text.length).fill(replacement.start));
    cursor = replacement.end;
  }
  sourceIndexes.push(foldedText.length);
  return { text, sourceIndexes };
}

export function createUtterance(sentence: string, language: Language): Utterance {
  const vocabulary = getVocabulary(language);
  const source = normalizeSource(sentence, vocabulary);
  const foldedText = foldText(source);
  const replacements = findSpokenNumbers(foldedText, vocabulary);
  return { vocabulary, source, ...applyReplacements(foldedText, replacements) };
}

export function consumeSpan(utterance: Utterance, { start, end }: Span): void {
  const { text } = utterance;
  utterance.text = text.slice(0, start) + CONSUMED_MARK.repeat(end - start) + text.slice(end);
}

/** Returns the user's own spelling of a span of `utterance.text`. */
export function getSourceText({ source, sourceIndexes }: Utterance, { start, end }: Span): string {
  return source.slice(sourceIndexes[start], sourceIndexes[end]);
}
