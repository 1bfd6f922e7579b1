import { zipSync } from 'fflate';

import type { CalendarItem } from '../../../src/domain/calendar/calendarItem';
import { formatCalendar } from './formatCalendar';
import { formatCsv, type DecimalSeparator } from './formatCsv';
import type { ExportRecord, UserData } from './readUserData';
import { splitIntoTables } from './splitIntoTables';

/** One record per line. */
function formatJson(records: readonly ExportRecord[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`;
}

function compareDates(left: ExportRecord, right: ExportRecord): number {
  const [leftDate, rightDate] = [String(left.date ?? ''), String(right.date ?? '')];
  if (leftDate !== rightDate) return leftDate < rightDate ? -1 : 1;
  return Number(left.createdAtMs ?? 0) - Number(right.createdAtMs ?? 0);
}

/** Returns a zip file with `json/<entity>.json`, `csv/<entity>.csv` and `calendar.ics`. */
export function createArchive(
  data: UserData,
  decimalSeparator: DecimalSeparator,
  nowMs: number,
): Uint8Array {
  const accountNames = new Map(data.accounts?.map(({ id, name }) => [id, name]));
  const files: Record<string, Uint8Array> = {};
  for (const [entityName, unsortedRecords] of Object.entries(data)) {
    const records = [...unsortedRecords].sort(compareDates);
    const csvRecords = records.map((record) => ({
      account: accountNames.get(record.accountId),
      ...record,
    }));
    files[`json/${entityName}.json`] = Buffer.from(formatJson(records));
    for (const [tableName, rows] of splitIntoTables(entityName, csvRecords)) {
      files[`csv/${tableName}.csv`] = Buffer.from(formatCsv(rows, decimalSeparator));
    }
  }
  if (data.calendarItems) {
    files['calendar.ics'] = Buffer.from(
      formatCalendar(data.calendarItems as CalendarItem[], nowMs),
    );
  }
  return zipSync(files);
}
