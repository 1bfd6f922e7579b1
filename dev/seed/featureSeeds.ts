import { createBudgetSeed, createGoalSeed } from './budgets';
import { createBusinessSeed } from './business';
import { createCalendarSeed } from './calendar';
import type { FeatureSeed } from './seedTypes';

export const FEATURE_SEEDS: FeatureSeed[] = [
  createBudgetSeed,
  createGoalSeed,
  createCalendarSeed,
  createBusinessSeed,
];
