import { z } from 'zod';

import { defineCallable } from '../callables/defineCallable';
import { addMonths, getFirstDay, monthSchema, type Day, type Month } from '../dates/day';
import { PLAN_LIMITS, type PlanId } from '../plans/planLimits';

export const METERED_FEATURES = ['voice', 'statements', 'questions'] as const;
export type MeteredFeature = (typeof METERED_FEATURES)[number];

export const usageCounterSchema = z.object({
  id: monthSchema,
  voiceUsed: z.int(),
  statementsUsed: z.int(),
  questionsUsed: z.int(),
});
export type UsageCounter = z.infer<typeof usageCounterSchema>;

/** Rejects with `common/plan-limit` when the feature has no unit left. It counts nothing. */
export const checkUsageCallable = defineCallable<null>()({
  name: 'usage',
  inputSchema: z.object({ feature: z.enum(METERED_FEATURES) }),
});

export interface Usage {
  usedCount: number;
  /** `Infinity` when unlimited, as is `remainingCount`. */
  limit: number;
  remainingCount: number;
  resetDay: Day;
}

/**
 * Returns the counter in force in `localMonth`. A user who has started the next month in another
 * time zone stays in it, so changing zones never moves the month backward.
 */
export function getCurrentCounter(
  counters: Record<Month, UsageCounter | undefined>,
  localMonth: Month,
): UsageCounter {
  const emptyCounter = { id: localMonth, voiceUsed: 0, statementsUsed: 0, questionsUsed: 0 };
  return counters[addMonths(localMonth, 1)] ?? counters[localMonth] ?? emptyCounter;
}

export function getUsage(counter: UsageCounter, plan: PlanId, feature: MeteredFeature): Usage {
  const usedCount = counter[`${feature}Used`];
  const limit = PLAN_LIMITS[plan][feature];
  const resetDay = getFirstDay(addMonths(counter.id, 1));
  return { usedCount, limit, remainingCount: Math.max(0, limit - usedCount), resetDay };
}
