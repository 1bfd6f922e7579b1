import { getLocalDateTime } from '../../domain/dates/timeZone';

export function getDayPeriod(nowMs: number, timeZone: string): 'morning' | 'afternoon' | 'evening' {
  const time = getLocalDateTime(nowMs, timeZone).slice(11);
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}
