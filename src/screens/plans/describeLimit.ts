import type { TFunction } from 'i18next';

/** Puts a value of `PLAN_LIMITS` into words. */
export function describeLimit(limit: number | boolean, t: TFunction): string {
  if (!limit) return t('plans.values.excluded');
  if (limit === true) return t('plans.values.included');
  return limit === Infinity ? t('plans.values.unlimited') : String(limit);
}
