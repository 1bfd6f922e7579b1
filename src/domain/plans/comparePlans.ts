import { PLAN_IDS, PLAN_LIMITS, type PlanId, type PlanLimitName } from './planLimits';

export const PLAN_LIMIT_NAMES = Object.keys(PLAN_LIMITS.free) as PlanLimitName[];

/** An included feature is 1 and an excluded one 0, so that every limit compares as a number. */
function getLimitValue(plan: PlanId | undefined, limitName: PlanLimitName): number {
  return plan ? Number(PLAN_LIMITS[plan][limitName]) : 0;
}

export function isHigherPlan(plan: PlanId, otherPlan: PlanId): boolean {
  return PLAN_IDS.indexOf(plan) > PLAN_IDS.indexOf(otherPlan);
}

/** Returns the lowest plan that raises `limitName`, or without one, the plan above `currentPlan`. */
export function findUpgrade(currentPlan: PlanId, limitName?: PlanLimitName): PlanId | undefined {
  return PLAN_IDS.find((plan) =>
    limitName
      ? getLimitValue(plan, limitName) > getLimitValue(currentPlan, limitName)
      : isHigherPlan(plan, currentPlan),
  );
}

/** Lists the limits that `plan` raises above the plan below it; for Free, all that it includes. */
export function listRaisedLimits(plan: PlanId): PlanLimitName[] {
  const lowerPlan = PLAN_IDS[PLAN_IDS.indexOf(plan) - 1];
  return PLAN_LIMIT_NAMES.filter(
    (limitName) => getLimitValue(plan, limitName) > getLimitValue(lowerPlan, limitName),
  );
}

export interface DowngradeEffects {
  pausedConnectionCount: number;
  areNewAccountsBlocked: boolean;
  areInvoicesReadOnly: boolean;
}

export function getDowngradeEffects(
  currentPlan: PlanId,
  targetPlan: PlanId,
  counts: { accounts: number; connections: number },
): DowngradeEffects {
  const limits = PLAN_LIMITS[targetPlan];
  return {
    pausedConnectionCount: Math.max(0, counts.connections - limits.connections),
    areNewAccountsBlocked: counts.accounts >= limits.accounts,
    areInvoicesReadOnly: PLAN_LIMITS[currentPlan].business && !limits.business,
  };
}
