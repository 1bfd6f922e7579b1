import { allocateSavings, type GoalSource } from './allocateSavings';
import type { Goal } from './goal';

const PLAN_FIELDS = ['targetMinor', 'currency', 'deadline', 'accountId'] as const;

/**
 * Returns `goal` with its schedule starting today, unless `storedGoals` already holds it with the
 * same target, currency, deadline and account.
 */
export function updateBaseline(goal: Goal, storedGoals: readonly Goal[], source: GoalSource): Goal {
  const storedGoal = storedGoals.find(({ id }) => id === goal.id);
  if (storedGoal && PLAN_FIELDS.every((field) => storedGoal[field] === goal[field])) return goal;

  const otherGoals = storedGoals.filter(({ id }) => id !== goal.id);
  const saved = allocateSavings([...otherGoals, goal], source).find(
    (savings) => savings.goal === goal,
  )?.saved;
  const savedMinor = typeof saved === 'number' ? saved : 0;
  return { ...goal, baseline: { date: source.today, savedMinor } };
}
