import { compilePatterns } from '../compilePatterns';
import { LETTERS, splitEntries } from '../foldText';
import { ORDINAL_MARK } from '../slots';
import type { Vocabulary } from '../vocabulary';
import { addNumberAtom, EMPTY_NUMBER, getNumberValue, type PartialNumber } from './addNumberAtom';
import { getNumberLexicon, splitIntoAtoms, type NumberAtom } from './numberAtom';

export interface Replacement {
  start: number;
  end: number;
  text: string;
}

interface Token {
  text: string;
  start: number;
  end: number;
}

interface NumberToken extends Token {
  atoms: NumberAtom[] | null;
}

/** "1k5" is 1,500. Two digits after the k are a name: "NBA 2k24". */
const INFIX_THOUSANDS = '([0-9]{1,3})k([0-9])(?![0-9])';
const INFIX_THOUSANDS_TOKEN = new RegExp(`^${INFIX_THOUSANDS}$`);
const TOKEN = new RegExp(`${INFIX_THOUSANDS}|[0-9]+(?:[.,:][0-9]+)*|[${LETTERS}]+|\\S`, 'g');
const MAX_WORD_LENGTH = 60;

/** Reads digits that may be multiplied: "5 mil", "1,5 mil", "12万8,000". */
function readDigits(text: string): NumberAtom[] | null {
  if (INFIX_THOUSANDS_TOKEN.test(text)) {
    return [
      { kind: 'digits', value: Number(text.replace('k', '.')) },
      { kind: 'multiplier', value: 1000 },
    ];
  }
  const digits = text.replace(/[.,](?=[0-9]{3}$)/, '').replace(',', '.');
  return /^[0-9]{1,6}(\.[0-9]{1,2})?$/.test(digits)
    ? [{ kind: 'digits', value: Number(digits) }]
    : null;
}

function hideExclusions(text: string, vocabulary: Vocabulary): string {
  return compilePatterns(vocabulary.numbers.exclusions ?? '', vocabulary).reduce(
    (result, expression) => result.replace(expression, (word) => '_'.repeat(word.length)),
    text,
  );
}

function listTokens(text: string, vocabulary: Vocabulary): NumberToken[] {
  const lexicon = getNumberLexicon(vocabulary.numbers);
  const tokens: NumberToken[] = [];
  for (const { 0: word, index: start } of hideExclusions(text, vocabulary).matchAll(TOKEN)) {
    const end = start + word.length;
    const previous = tokens.at(-1);
    const twoWordAtom = previous && lexicon.get(`${previous.text} ${word}`);
    if (previous && twoWordAtom) {
      tokens[tokens.length - 1] = { text: '', start: previous.start, end, atoms: [twoWordAtom] };
      continue;
    }
    const wordAtoms = word.length <= MAX_WORD_LENGTH ? splitIntoAtoms(word, lexicon) : null;
    tokens.push({ text: word, start, end, atoms: readDigits(word) ?? wordAtoms });
  }
  return tokens;
}

function addToken(
  partial: PartialNumber,
  token: NumberToken | undefined,
  { numbers }: Vocabulary,
): PartialNumber | null {
  if (!token?.atoms) return null;
  return token.atoms.reduce<PartialNumber | null>(
    (result, atom) => result && addNumberAtom(result, atom, numbers),
    partial,
  );
}

/** Reads the longest number that starts at `startIndex` and does not end in a connector. */
function readNumber(
  tokens: NumberToken[],
  startIndex: number,
  vocabulary: Vocabulary,
): { partial: PartialNumber; tokenCount: number } | null {
  let longest = null;
  let tokenCount = 1;
  let partial = addToken(EMPTY_NUMBER, tokens[startIndex], vocabulary);
  while (partial) {
    if (partial.lastAtom?.kind !== 'connector') longest = { partial, tokenCount };
    // The suffix k ends its number: "2k 3 days ago".
    if (tokenCount > 1 && tokens[startIndex + tokenCount - 1]?.text === 'k') break;
    partial = addToken(partial, tokens[startIndex + tokenCount], vocabulary);
    tokenCount += 1;
  }
  return longest;
}

/** Finds the numbers in folded text that are spelled with words, and gives each as digits. */
export function findSpokenNumbers(text: string, vocabulary: Vocabulary): Replacement[] {
  const { numbers } = vocabulary;
  const articles = splitEntries(numbers.articles ?? '').flatMap((forms) => forms.split('|'));
  const tokens = listTokens(text, vocabulary);
  const replacements: Replacement[] = [];

  let index = 0;
  while (index < tokens.length) {
    const number = readNumber(tokens, index, vocabulary);
    const first = tokens[index];
    index += number?.tokenCount ?? 1;
    const last = tokens[index - 1];
    if (!number || !first || !last) continue;

    const lastKind = number.partial.lastAtom?.kind;
    if (first === last && (lastKind === 'digits' || articles.includes(first.text))) continue;
    // A space keeps adjacent numbers apart where the script has none: 二三 is not 23,
    // and 一百八,18号 has no decimal comma.
    const separator = /[0-9,]/.test(text.charAt(first.start - 1)) ? ' ' : '';
    const suffix = /^,[0-9]/.test(text.slice(last.end, last.end + 2)) ? ' ' : '';
    const isAdjacent = replacements.at(-1)?.end === first.start;
    const mark = lastKind === 'ordinal' ? ORDINAL_MARK : '';
    const digits = `${isAdjacent ? ' ' : separator}${getNumberValue(number.partial, numbers)}`;
    replacements.push({ start: first.start, end: last.end, text: `${digits}${mark}${suffix}` });
  }
  return replacements;
}
