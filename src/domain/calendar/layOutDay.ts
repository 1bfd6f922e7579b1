import type { Day } from '../dates/day';
import { getDayPart, getMinuteOfDay, MINUTES_PER_DAY } from './dayOrTime';
import type { Occurrence } from './occurrences';

/** A timed occurrence's position in one day of the time grid. */
export interface TimeBlock {
  occurrence: Occurrence;
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  /** The number of columns among the blocks that overlap this one, directly or not. */
  columnCount: number;
}

function createBlock(occurrence: Occurrence, day: Day, minDurationMinutes: number): TimeBlock {
  const { localStart, localEnd = localStart } = occurrence;
  const actualStart = getDayPart(localStart) < day ? 0 : getMinuteOfDay(localStart);
  const actualEnd = getDayPart(localEnd) > day ? MINUTES_PER_DAY : getMinuteOfDay(localEnd);
  const startMinute = Math.min(actualStart, MINUTES_PER_DAY - minDurationMinutes);
  const endMinute = Math.max(actualEnd, startMinute + minDurationMinutes);
  return { occurrence, startMinute, endMinute, columnIndex: 0, columnCount: 1 };
}

/**
 * Positions the timed occurrences of `day` so that no two blocks cover each other. A block lasts
 * at least `minDurationMinutes`, so that it can be read and tapped.
 */
export function layOutDay(
  occurrences: readonly Occurrence[],
  day: Day,
  minDurationMinutes: number,
): TimeBlock[] {
  const blocks = occurrences
    .filter(({ content }) => !content.allDay)
    .map((occurrence) => createBlock(occurrence, day, minDurationMinutes))
    .sort(
      (left, right) => left.startMinute - right.startMinute || right.endMinute - left.endMinute,
    );

  let cluster: TimeBlock[] = [];
  let columnEndMinutes: number[] = [];
  for (const block of blocks) {
    if (columnEndMinutes.every((endMinute) => endMinute <= block.startMinute)) {
      cluster = [];
      columnEndMinutes = [];
    }
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
    block.columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[block.columnIndex] = block.endMinute;
    cluster.push(block);
    for (const member of cluster) member.columnCount = columnEndMinutes.length;
  }
  return blocks;
}
