import { z } from 'zod';

import type { Cursor } from '../services/firebase/remoteDatabase';

/** The longest expected delay between a write's `updatedAt` and its commit. */
export const OVERLAP_MS = 10_000;

const cursorSchema = z.object({
  seconds: z.number(),
  nanoseconds: z.number(),
  id: z.string().optional(),
});

/** How far one collection has been pulled. */
export const pullPositionSchema = z.object({
  /** Where the next page starts. */
  cursor: cursorSchema.optional(),
  /** The newest document ever read; ahead of `cursor` while the overlap is re-read. */
  latest: cursorSchema.optional(),
  /** The device times of the reads that may have missed a write committed out of order. */
  unsettled: z.object({ firstReadAtMs: z.number(), lastReadAtMs: z.number() }).optional(),
  /** Whether the collection has been read to its end at least once. */
  isComplete: z.boolean(),
});
export type PullPosition = z.infer<typeof pullPositionSchema>;

export const INITIAL_PULL_POSITION: PullPosition = { isComplete: false };

function isAfter(cursor: Cursor, other: Cursor | undefined): boolean {
  if (!other) return true;
  const difference = cursor.seconds - other.seconds || cursor.nanoseconds - other.nanoseconds;
  return difference === 0 ? (cursor.id ?? '') > (other.id ?? '') : difference > 0;
}

/**
 * Moves the cursor back over the unsettled reads, once, after every write that they could have
 * missed has committed. It uses only durations of the device clock, which may be set wrongly.
 */
export function rewindIfDue(position: PullPosition, nowMs: number): PullPosition {
  const { latest, unsettled, isComplete } = position;
  if (!isComplete || !latest || !unsettled) return position;
  if (Math.abs(nowMs - unsettled.lastReadAtMs) < OVERLAP_MS) return position;

  const rewindMs = OVERLAP_MS + Math.abs(unsettled.lastReadAtMs - unsettled.firstReadAtMs);
  const seconds = Math.max(0, latest.seconds - Math.ceil(rewindMs / 1000));
  return { cursor: { seconds, nanoseconds: 0 }, latest, isComplete };
}

export interface PageResult {
  /** Absent for an empty page. */
  lastCursor: Cursor | undefined;
  isLastPage: boolean;
  requestedAtMs: number;
  receivedAtMs: number;
}

export function advancePosition(position: PullPosition, page: PageResult): PullPosition {
  const isComplete = position.isComplete || page.isLastPage;
  const cursor = page.lastCursor;
  if (!cursor) return { ...position, isComplete };
  if (!isAfter(cursor, position.latest)) return { ...position, cursor, isComplete };

  const firstReadAtMs = position.unsettled?.firstReadAtMs ?? page.requestedAtMs;
  return {
    cursor,
    latest: cursor,
    unsettled: { firstReadAtMs, lastReadAtMs: page.receivedAtMs },
    isComplete,
  };
}
