import { z } from 'zod';

export const PLAN_IDS = ['free', 'pro', 'elite', 'business'] as const;
export const planIdSchema = z.enum(PLAN_IDS);
export type PlanId = z.infer<typeof planIdSchema>;

export interface PlanLimits {
  /** Manual and statement accounts that are not archived. */
  accounts: number;
  connections: number;
  /** Per month, as are `statements` and `questions`. */
  voice: number;
  statements: number;
  questions: number;
  /** One net worth total across several currencies. */
  consolidation: boolean;
  business: boolean;
}

/** The value of `details.limit` in a `common/plan-limit` error. */
export type PlanLimitName = keyof PlanLimits;

// prettier-ignore
export const PLAN_LIMITS: Record<PlanId, PlanLimits> = {
  free:     { accounts: 5,        connections: 0,  voice: 20,       statements: 5,        questions: 3,        consolidation: false, business: false },
  pro:      { accounts: Infinity, connections: 5,  voice: 300,      statements: 30,       questions: 50,       consolidation: false, business: false },
  elite:    { accounts: Infinity, connections: 7,  voice: Infinity, statements: Infinity, questions: Infinity, consolidation: true,  business: false },
  business: { accounts: Infinity, connections: 12, voice: Infinity, statements: Infinity, questions: Infinity, consolidation: true,  business: true },
};
