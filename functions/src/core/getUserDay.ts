import type { Day } from '../../../src/domain/dates/day';
import { getLocalDay, isSupportedTimeZone } from '../../../src/domain/dates/timeZone';
import type { User } from '../../../src/domain/users/user';

/** Returns the user's local day. The rules cannot check that a zone exists, so an unknown one is UTC. */
export function getUserDay({ timeZone }: Pick<User, 'timeZone'>, nowMs: number): Day {
  return getLocalDay(nowMs, isSupportedTimeZone(timeZone) ? timeZone : 'UTC');
}
