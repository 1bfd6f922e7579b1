import { createCalendarSeed } from './calendar';
import type { FeatureSeed } from './seedTypes';

export const FEATURE_SEEDS: FeatureSeed[] = [createCalendarSeed];
