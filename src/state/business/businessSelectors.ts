import type { DataSnapshot } from '../../database/dataSnapshot';
import { BUSINESS_PROFILE_ID, type BusinessProfile } from '../../domain/business/businessProfile';
import { PLAN_LIMITS } from '../../domain/plans/planLimits';

export function selectHasBusinessPlan({ user }: DataSnapshot): boolean {
  return PLAN_LIMITS[user?.plan ?? 'free'].business;
}

/** Business accounts outlive a downgrade, and their money stays visible. */
export function selectHasBusinessMoney(data: DataSnapshot): boolean {
  return (
    selectHasBusinessPlan(data) || Object.values(data.accounts).some(({ isBusiness }) => isBusiness)
  );
}

export function selectBusinessProfile({
  businessProfiles,
}: DataSnapshot): BusinessProfile | undefined {
  return businessProfiles[BUSINESS_PROFILE_ID];
}
