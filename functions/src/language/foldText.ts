/** The letters of folded text, as the body of a character class. */
export const LETTERS = 'a-zßœ';

const WORD_HYPHEN = new RegExp(`(?<=[${LETTERS}])-(?=[${LETTERS}])`, 'g');

/**
 * Lowers the case, strips Latin accents and turns apostrophes and word hyphens into spaces.
 * Unlike `normalizeText` it keeps the length, so an index in the result is an index in `text`.
 */
export function foldText(text: string): string {
  return text
    .replace(/[A-ZÀ-ɏ]/g, (letter) => letter.normalize('NFD').charAt(0).toLowerCase())
    .replace(/['’]/g, ' ')
    .replace(WORD_HYPHEN, ' ');
}

/** Splits a comma-separated vocabulary list into its folded entries. */
export function splitEntries(list: string): string[] {
  return list
    .split(',')
    .map((entry) => foldText(entry.trim()))
    .filter((entry) => entry !== '');
}
