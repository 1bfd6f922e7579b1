import { appendToGroup } from '../../../../../src/domain/lists/groupBy';

/** Scripts in which a term matches inside a word, because words are not separated by spaces. */
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

/** Lower-case words without diacritics or punctuation, separated by one space. Splits camelCase. */
export function foldLabel(text: string): string {
  const splitText = text.replace(/(\p{Ll}{2})(\p{Lu}\p{Ll})/gu, '$1 $2');
  if (!/[^ -~]/.test(text))
    return splitText
      .toLowerCase()
      .replace(/[^a-z\d]+/g, ' ')
      .trim();
  return splitText
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/(?<=\p{sc=Han}) (?=\p{sc=Han})/gu, '')
    .trim();
}

/** The patterns that go before and after the text of `term`. */
function getBoundaries(term: string): [string, string] {
  if (term.startsWith('=')) return ['^', '$'];
  if (UNSPACED_SCRIPT.test(term)) return ['', ''];
  return [term.startsWith('*') ? '' : '(?<![^ ])', term.endsWith('*') ? '[^ ]*' : '(?![^ ])'];
}

/**
 * Compiles comma-separated terms to a pattern for the output of `foldLabel`. A term matches whole
 * words. A `*` lets the word continue on that side, and a leading `=` requires the whole label.
 */
export function compileTerms(termList: string, flags = ''): RegExp {
  const terms = termList.split(',').map((term) => term.trim());
  const longestFirst = terms.filter(Boolean).sort((left, right) => right.length - left.length);
  // Testing a boundary once for all terms that share it is faster than once a term.
  const labelsByTemplate = new Map<string, string[]>();
  for (const term of longestFirst) {
    const template = getBoundaries(term).join('(?:%)');
    appendToGroup(labelsByTemplate, template, foldLabel(term));
  }
  const patterns = [...labelsByTemplate].map(([template, labels]) =>
    template.replace('%', labels.join('|')),
  );
  return new RegExp(patterns.join('|'), flags);
}
