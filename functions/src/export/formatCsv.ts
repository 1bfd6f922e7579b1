import { stringify, type Options } from 'csv-stringify/sync';

import { getCurrencyExponent } from '../../../src/domain/money/currencies';
import type { ExportRecord } from './readUserData';
import { hasFixedFields } from './splitIntoTables';

export type DecimalSeparator = '.' | ',';

/** A number with a fixed digit count. It is not a string, so its minus sign is not escaped. */
interface DecimalCell {
  decimalText: string;
}
type Row = Record<string, string | boolean | DecimalCell>;

const LEADING_COLUMNS = ['date', 'description', 'name', 'title', 'amount', 'currency'];

/** Adds one cell per field: `amountMinor` becomes `amount` in major units, `paidAtMs` `paidAt`. */
function addCells(row: Row, record: ExportRecord, prefix: string, parentCurrency?: string): Row {
  const currency = typeof record.currency === 'string' ? record.currency : parentCurrency;
  for (const [field, value] of Object.entries(record)) {
    const column = prefix + field;
    if (typeof value === 'string' || typeof value === 'boolean') {
      row[column] = value;
    } else if (typeof value === 'number' && field.endsWith('Minor') && currency) {
      const exponent = getCurrencyExponent(currency);
      row[column.replace(/Minor$/, '')] = {
        decimalText: (value / 10 ** exponent).toFixed(exponent),
      };
    } else if (typeof value === 'number' && field.endsWith('AtMs')) {
      row[column.replace(/Ms$/, '')] = new Date(value).toISOString();
    } else if (typeof value === 'number') {
      row[column] = { decimalText: String(value) };
    } else if (typeof value === 'object' && value !== null) {
      if (hasFixedFields(value)) addCells(row, value, `${column}.`, currency);
      else if (Object.keys(value).length > 0) row[column] = JSON.stringify(value);
    }
  }
  return row;
}

function listColumns(rows: readonly Row[]): string[] {
  const columns = new Set<string>();
  for (const row of rows) for (const column in row) columns.add(column);
  const leadingColumns = LEADING_COLUMNS.filter((column) => columns.has(column));
  return [...new Set([...leadingColumns, ...[...columns].sort()])];
}

/** Returns UTF-8 CSV text with the byte order mark that Excel needs to read accents. */
export function formatCsv(
  records: readonly ExportRecord[],
  decimalSeparator: DecimalSeparator,
): string {
  const rows = records.map((record) => addCells({}, record, ''));
  const columns = listColumns(rows);
  const options: Options = {
    bom: true,
    delimiter: decimalSeparator === ',' ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    // A spreadsheet that splits on another delimiter must not find a formula inside a field.
    quoted_match: /[,;\t\r\n]/,
    cast: {
      boolean: String,
      object: ({ decimalText }) => ({
        value: String(decimalText).replace('.', decimalSeparator),
        escape_formulas: false,
        quoted_match: [],
      }),
    },
  };
  return stringify([columns, ...rows.map((row) => columns.map((column) => row[column]))], options);
}
