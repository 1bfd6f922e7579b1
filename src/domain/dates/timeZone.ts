import { tzOffset } from '@date-fns/tz';
import { z } from 'zod';

import { AppError } from '../errors/AppError';
import { MS_PER_DAY, MS_PER_MINUTE, type Day } from './day';

/** A wall-clock time without a zone, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

export const localDateTimeSchema = z.string().regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d$/);

export const timeZoneSchema = z
  .string()
  .max(64)
  .regex(/^[A-Za-z][\w+\-/]*$/);

export function isSupportedTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(epochMs));
  if (Number.isNaN(offsetMinutes)) throw new AppError('common/invalid-input', { timeZone });
  return Math.round(offsetMinutes * MS_PER_MINUTE);
}

export function getLocalDateTime(epochMs: number, timeZone: string): LocalDateTime {
  return new Date(epochMs + getOffsetMs(epochMs, timeZone)).toISOString().slice(0, 16);
}

export function getLocalDay(epochMs: number, timeZone: string): Day {
  return getLocalDateTime(epochMs, timeZone).slice(0, 10);
}

/**
 * Resolves a wall-clock time as RFC 5545 does: a time that occurs twice is its first occurrence,
 * and a time that daylight saving skips takes the offset from before the transition.
 */
export function toEpochMs(localDateTime: LocalDateTime, timeZone: string): number {
  const wallClockMs = Date.parse(`${localDateTime}:00Z`);
  const offsetBeforeMs = getOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + MS_PER_DAY, timeZone);
  if (offsetBeforeMs === offsetAfterMs) return wallClockMs - offsetBeforeMs;

  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
}
