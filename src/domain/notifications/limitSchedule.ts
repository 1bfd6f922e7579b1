/** iOS keeps only the 64 nearest pending notifications and drops the rest without an error. */
export const MAX_SCHEDULED_COUNT = 60;

export interface LimitedSchedule<Notification> {
  scheduled: Notification[];
  /** When the first notification that did not fit would have fired. */
  overflowAtMs: number | undefined;
}

/** Keeps the nearest `MAX_SCHEDULED_COUNT` notifications that fire after `nowMs`. */
export function limitSchedule<Notification extends { fireAtMs: number }>(
  notifications: readonly Notification[],
  nowMs: number,
): LimitedSchedule<Notification> {
  const future = notifications
    .filter(({ fireAtMs }) => fireAtMs > nowMs)
    .sort((left, right) => left.fireAtMs - right.fireAtMs);
  return {
    scheduled: future.slice(0, MAX_SCHEDULED_COUNT),
    overflowAtMs: future[MAX_SCHEDULED_COUNT]?.fireAtMs,
  };
}
