import { diffMonths, getDayOfMonth, getLastDay, getMonth, type Day } from '../dates/day';
import { allocateSavings, type GoalSource, type UnknownSavingsReason } from './allocateSavings';
import type { Goal } from './goal';

export type GoalStatus = 'reached' | 'on-track' | 'behind' | 'overdue' | 'no-deadline';

/** Amounts are in `goal.currency`. */
export interface KnownGoalProgress {
  goal: Goal;
  status: GoalStatus;
  savedMinor: number;
  remainingMinor: number;
  /** An integer from 0 to 100, rounded down. */
  savedPercent: number;
  /** Null unless `status` is `on-track` or `behind`. */
  neededPerMonthMinor: number | null;
  /** How far `savedMinor` is under the schedule. Zero unless `status` is `behind`. */
  shortfallMinor: number;
}

export interface UnknownGoalProgress {
  goal: Goal;
  status: 'unknown';
  reason: UnknownSavingsReason;
}

export type GoalProgress = KnownGoalProgress | UnknownGoalProgress;

function countCompleteMonths(start: Day, end: Day): number {
  const isLastComplete =
    getDayOfMonth(end) >= getDayOfMonth(start) || end === getLastDay(getMonth(end));
  return Math.max(0, diffMonths(getMonth(end), getMonth(start)) - (isLastComplete ? 0 : 1));
}

/** A part of a month counts as one, and so does a range of zero days. */
function countStartedMonths(start: Day, end: Day): number {
  const hasPartialMonth = getDayOfMonth(end) > getDayOfMonth(start);
  return Math.max(1, diffMonths(getMonth(end), getMonth(start)) + (hasPartialMonth ? 1 : 0));
}

/** The schedule rises in equal monthly steps, so a monthly saver is not behind between deposits. */
function getScheduledMinor({ baseline, targetMinor }: Goal, deadline: Day, today: Day): number {
  const stepMinor =
    (targetMinor - baseline.savedMinor) / countStartedMonths(baseline.date, deadline);
  return baseline.savedMinor + Math.floor(stepMinor * countCompleteMonths(baseline.date, today));
}

function getKnownProgress(goal: Goal, savedMinor: number, today: Day): KnownGoalProgress {
  const { targetMinor, deadline } = goal;
  const remainingMinor = Math.max(0, targetMinor - savedMinor);
  const progress = {
    goal,
    savedMinor,
    remainingMinor,
    savedPercent: Math.min(100, Math.floor((savedMinor * 100) / targetMinor)),
    neededPerMonthMinor: null,
    shortfallMinor: 0,
  };
  if (remainingMinor === 0) return { ...progress, status: 'reached' };
  if (deadline === undefined) return { ...progress, status: 'no-deadline' };
  if (deadline < today) return { ...progress, status: 'overdue' };

  const scheduledMinor = Math.min(targetMinor, getScheduledMinor(goal, deadline, today));
  const shortfallMinor = Math.max(0, scheduledMinor - savedMinor);
  return {
    ...progress,
    status: shortfallMinor > 0 ? 'behind' : 'on-track',
    neededPerMonthMinor: Math.ceil(remainingMinor / countStartedMonths(today, deadline)),
    shortfallMinor,
  };
}

/** Returns the progress of each goal, earliest deadline first. Pass all goals, since they share balances. */
export function listGoalProgress(goals: readonly Goal[], source: GoalSource): GoalProgress[] {
  return allocateSavings(goals, source).map(({ goal, saved }) =>
    typeof saved === 'number'
      ? getKnownProgress(goal, saved, source.today)
      : { goal, status: 'unknown', reason: saved },
  );
}
