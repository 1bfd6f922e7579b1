import { strToU8, zipSync } from 'fflate';

import { MS_PER_DAY } from '../../../../../src/domain/dates/day';

export type WorkbookCell = string | number | Date | undefined;

const SPREADSHEET_UNIX_EPOCH = 25_569;
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function formatCell(cell: WorkbookCell, address: string): string {
  if (cell === undefined) return '';
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" s="1"><v>${cell.getTime() / MS_PER_DAY + SPREADSHEET_UNIX_EPOCH}</v></c>`;
}

/** A sheet's XML for `rows` of at most 26 cells. */
export function formatSheet(rows: WorkbookCell[][]): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, index) =>
      formatCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** An .xlsx file with one sheet for each XML text. */
export function createWorkbook(...sheets: string[]): Uint8Array {
  const repeatForSheets = (format: (sheetId: number) => string): string =>
    sheets.map((_, index) => format(index + 1)).join('');
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${repeatForSheets((id) => `<sheet name="S${id}" sheetId="${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="s" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>${repeatForSheets((id) => `<Relationship Id="r${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      sheets.map((sheet, index) => [`xl/worksheets/sheet${index + 1}.xml`, sheet]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])),
    { level: 1, mtime: '2026-01-01' },
  );
}
