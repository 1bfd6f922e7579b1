import { goalSchema, type Goal } from './goal';

export type ProgressDirection = 'deposit' | 'withdrawal';
export type ProgressError = 'invalid-amount' | 'exceeds-saved';

/** Returns the goal's manual progress after the change. `amountMinor` is null for unreadable input. */
export function getAdjustedProgress(
  goal: Goal,
  direction: ProgressDirection,
  amountMinor: number | null,
): number | ProgressError {
  if (amountMinor === null || amountMinor <= 0) return 'invalid-amount';
  const progressMinor =
    goal.manualProgressMinor + (direction === 'deposit' ? amountMinor : -amountMinor);
  if (progressMinor < 0) return 'exceeds-saved';
  const { success } = goalSchema.shape.manualProgressMinor.safeParse(progressMinor);
  return success ? progressMinor : 'invalid-amount';
}
