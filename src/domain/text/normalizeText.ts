const ASCII_PATTERN = /^[ -~]*$/;
const LATIN_DIACRITIC_PATTERN = /[\u0300-\u036f]/g;

/** Folds case, Latin accents and character width, so that `Café` and `ＣＡＦＥ` both give `cafe`. */
export function normalizeText(text: string): string {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(LATIN_DIACRITIC_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ß', 'ss');
}
