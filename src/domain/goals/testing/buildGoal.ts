import type { Goal } from '../goal';

/** Returns a manual goal of USD 1,200.00 without a deadline, started from zero on 2027-01-11. */
export function buildGoal(fields: Partial<Goal> = {}): Goal {
  return {
    id: 'trip',
    name: 'Trip to Japan',
    targetMinor: 120_000,
    currency: 'USD',
    manualProgressMinor: 0,
    baseline: { date: '2027-01-11', savedMinor: 0 },
    createdAtMs: 0,
    ...fields,
  };
}
