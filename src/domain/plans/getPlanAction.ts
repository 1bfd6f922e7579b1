import { isHigherPlan } from './comparePlans';
import type { PlanId } from './planLimits';
import type { Subscription } from './subscription';

export type PlanAction = 'none' | 'upgrade' | 'downgrade' | 'cancel' | 'resume' | 'manageCurrent';

/** Returns what choosing `selectedPlan` means for `subscription`. */
export function getPlanAction(
  { plan, isPlanCanceled }: Subscription,
  selectedPlan: PlanId,
): PlanAction {
  if (isHigherPlan(selectedPlan, plan)) return 'upgrade';
  if (plan === 'free') return 'none';
  if (selectedPlan === 'free') return isPlanCanceled ? 'manageCurrent' : 'cancel';
  if (selectedPlan === plan) return isPlanCanceled ? 'resume' : 'manageCurrent';
  return 'downgrade';
}
