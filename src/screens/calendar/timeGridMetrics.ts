import { MINUTES_PER_HOUR } from '../../domain/calendar/dayOrTime';
import { SIZES } from '../../theme/metrics';

export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
export const HOUR_LABEL_WIDTH = 46;
export const HOUR_HEIGHT = 66;
/** The shortest block that is still a full touch target. */
export const MIN_BLOCK_MINUTES = (SIZES.touchTarget / HOUR_HEIGHT) * MINUTES_PER_HOUR;

export function getMinuteOffset(minuteCount: number): number {
  return (minuteCount / MINUTES_PER_HOUR) * HOUR_HEIGHT;
}
