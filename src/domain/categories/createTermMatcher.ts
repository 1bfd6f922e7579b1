import { normalizeText } from '../text/normalizeText';

interface IndexedTerm<Value> {
  text: string;
  isCjk: boolean;
  needsStartBoundary: boolean;
  needsEndBoundary: boolean;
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

function parseTerm<Value>(term: string, value: Value): IndexedTerm<Value> {
  const text = splitTokens(term).join('');
  const isCjk = CJK_PATTERN.test(text);
  return {
    text,
    isCjk,
    needsStartBoundary: !isCjk && !term.startsWith('*'),
    needsEndBoundary: !isCjk && !term.endsWith('*') && text.length < MIN_PREFIX_LENGTH,
    value,
  };
}

/** Latin terms have at least 2 characters; a Chinese or Japanese term can be a single one. */
function getBucketKey(text: string, index: number): number {
  const firstCode = text.charCodeAt(index);
  return firstCode > 0x7f ? firstCode : -(firstCode * 0x10000 + text.charCodeAt(index + 1));
}

/**
 * Indexes `terms` (syntax: see `TermsByCategory`) and returns a function that lists their
 * occurrences in a text, in order of position.
 */
export function createTermMatcher<Value>(
  terms: readonly { term: string; value: Value }[],
): (text: string) => TermMatch<Value>[] {
  const wordStartBuckets = new Map<number, IndexedTerm<Value>[]>();
  const midWordBuckets = new Map<number, IndexedTerm<Value>[]>();
  for (const { term, value } of terms) {
    const indexedTerm = parseTerm(term, value);
    const key = getBucketKey(indexedTerm.text, 0);
    appendToBucket(wordStartBuckets, key, indexedTerm);
    if (!indexedTerm.needsStartBoundary) appendToBucket(midWordBuckets, key, indexedTerm);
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
        const end = start + term.text.length;
        if (!term.needsEndBoundary || boundaries.has(end)) {
          matches.push({ start, end, isCjk: term.isCjk, value: term.value });
        }
      }
    }
    return matches;
  };
}

function appendToBucket<Item>(buckets: Map<number, Item[]>, key: number, item: Item): void {
  const bucket = buckets.get(key);
  if (bucket) bucket.push(item);
  else buckets.set(key, [item]);
}
