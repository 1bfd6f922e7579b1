const MAX_CELL_LENGTH = 1000;

/** PDF fonts map these characters to radicals of the same shape, which Unicode normalization does not map back. */
const RADICALS = '⺠⻄⻑⻓⻘⻝⻢⻔⻋⻅⻉⻚⻛⻜⻥⻦⻨⻩⻬⻰⻤⻣⻯⻭⻲⻫';
const CHARACTERS = '民西長长青食马门车见贝页风飞鱼鸟麦黄齐龙鬼骨竜歯亀斉';

/**
 * Text with one form of each character: full-width digits, the minus sign and no-break spaces become
 * ASCII. Also removes what exports add to keep a value as text in a spreadsheet: ="…" and a leading '.
 */
export function cleanCell(rawCell: string): string {
  let cell = rawCell.slice(0, MAX_CELL_LENGTH);
  if (/[^ -~]/.test(cell)) {
    cell = cell
      .normalize('NFKC')
      .replace(/[\u2e80-\u2ef3]/g, (radical) => CHARACTERS[RADICALS.indexOf(radical)] ?? radical)
      .replace(/(?!\p{Join_Control})\p{Cf}/gu, '')
      .replace(/\p{Cc}/gu, ' ')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
  }
  return cell
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'([^']*)'?$/, '$1$2');
}
