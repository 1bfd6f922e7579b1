const MAX_CELL_LENGTH = 1000;

/**
 * Text with one form of each character: full-width digits, the minus sign and no-break spaces become
 * ASCII. Also removes what exports add to keep a value as text in a spreadsheet: ="…" and a leading '.
 */
export function cleanCell(rawCell: string): string {
  let cell = rawCell.slice(0, MAX_CELL_LENGTH);
  if (/[^ -~]/.test(cell)) {
    cell = cell
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Cc}/gu, ' ')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
  }
  return cell
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'([-+\d][^']*)'?$/, '$1$2');
}
