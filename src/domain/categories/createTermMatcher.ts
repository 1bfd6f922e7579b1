import { appendToGroup } from '../lists/groupBy';
import { normalizeText } from '../text/normalizeText';

interface IndexedTerm<Value> {
  text: string;
  isCjk: boolean;
  needsStartBoundary: boolean;
  needsEndBoundary: boolean;
  /** Two initials, such as `C&A`, which must not match the region code `CA`. */
  needsInnerBoundary: boolean;
  value: Value;
}

export interface Term<Value> {
  /** Syntax: see `TermsByCategory`. */
  term: string;
  /** Keeps a long term from matching as a prefix. */
  isWholeWord?: boolean;
  value: Value;
}

export interface TermMatch<Value> {
  start: number;
  end: number;
  /** Whether the term is Chinese or Japanese. */
  isCjk: boolean;
  value: Value;
}

const MIN_PREFIX_LENGTH = 7;
const CJK_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]/;
const TOKEN_PATTERN = /[a-z]+|\d+|[\u3041-\u30fa\u3400-\u9fff]+/g;
// Japanese banks print full-size kana and replace or drop the long vowel mark (U+30FC), which
// TOKEN_PATTERN therefore treats as a separator.
const SMALL_KANA = 'ァィゥェォッャュョ';
const FULL_SIZE_KANA = 'アイウエオツヤユヨ';
const SMALL_KANA_PATTERN = new RegExp(`[${SMALL_KANA}]`, 'g');

function splitTokens(text: string): string[] {
  return (
    normalizeText(text)
      .replace(SMALL_KANA_PATTERN, (kana) => FULL_SIZE_KANA.charAt(SMALL_KANA.indexOf(kana)))
      .match(TOKEN_PATTERN) ?? []
  );
}

function parseTerm<Value>({ term, isWholeWord = false, value }: Term<Value>): IndexedTerm<Value> {
  const tokens = splitTokens(term);
  const text = tokens.join('');
  const isCjk = CJK_PATTERN.test(text);
  return {
    text,
    isCjk,
    needsStartBoundary: !isCjk && !term.startsWith('*'),
    needsEndBoundary:
      isWholeWord || (!isCjk && !term.endsWith('*') && text.length < MIN_PREFIX_LENGTH),
    needsInnerBoundary: !isCjk && tokens.length === 2 && text.length === 2,
    value,
  };
}

/** Latin terms have at least 2 characters; a Chinese or Japanese term can be a single one. */
function getBucketKey(text: string, index: number): number {
  const firstCode = text.charCodeAt(index);
  return firstCode > 0x7f ? firstCode : -(firstCode * 0x10000 + text.charCodeAt(index + 1));
}

/** Indexes `terms` and returns a function that lists their occurrences in a text, by position. */
export function createTermMatcher<Value>(
  terms: readonly Term<Value>[],
): (text: string) => TermMatch<Value>[] {
  const wordStartBuckets = new Map<number, IndexedTerm<Value>[]>();
  const midWordBuckets = new Map<number, IndexedTerm<Value>[]>();
  for (const indexedTerm of terms.map(parseTerm)) {
    const key = getBucketKey(indexedTerm.text, 0);
    appendToGroup(wordStartBuckets, key, indexedTerm);
    if (!indexedTerm.needsStartBoundary) appendToGroup(midWordBuckets, key, indexedTerm);
  }

  return (text) => {
    const boundaries = new Set([0]);
    let joinedText = '';
    for (const token of splitTokens(text)) {
      joinedText += token;
      boundaries.add(joinedText.length);
    }
    const matches: TermMatch<Value>[] = [];
    for (let start = 0; start < joinedText.length; start++) {
      const buckets = boundaries.has(start) ? wordStartBuckets : midWordBuckets;
      for (const term of buckets.get(getBucketKey(joinedText, start)) ?? []) {
        if (!joinedText.startsWith(term.text, start)) continue;
        if (term.needsInnerBoundary && !boundaries.has(start + 1)) continue;
        const end = start + term.text.length;
        if (!term.needsEndBoundary || boundaries.has(end)) {
          matches.push({ start, end, isCjk: term.isCjk, value: term.value });
        }
      }
    }
    return matches;
  };
}
