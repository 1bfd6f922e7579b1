import type { FeatureSeed } from './seedTypes';

export const FEATURE_SEEDS: FeatureSeed[] = [];
