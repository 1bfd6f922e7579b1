import { PLAN_IDS } from '../../src/domain/plans/planLimits';

export const TEST_PASSWORD = 'kalends-dev';

export const TEST_LOGINS = PLAN_IDS.map((plan) => ({ plan, email: `${plan}@example.com` }));
