import { z } from 'zod';

import { isCurrencyCode } from '../money/currencies';
import { amountMinorSchema, currencySchema } from '../validation/fields';
import { planIdSchema, type PlanId } from './planLimits';

export const billingIntervalSchema = z.enum(['month', 'year']);
export type BillingInterval = z.infer<typeof billingIntervalSchema>;

export const paidPlanIdSchema = planIdSchema.exclude(['free']);

const pricesSchema = z.record(paidPlanIdSchema, amountMinorSchema.positive());

/** The price of every paid plan in one currency, in minor units. */
export const priceListSchema = z.object({
  currency: currencySchema.refine(isCurrencyCode, 'Unsupported currency'),
  month: pricesSchema,
  year: pricesSchema.optional(),
});
export type PriceList = z.infer<typeof priceListSchema>;

/** Returns `undefined` when the operator does not sell `plan` by `interval`. */
export function getPriceMinor(
  priceList: PriceList,
  plan: PlanId,
  interval: BillingInterval,
): number | undefined {
  return plan === 'free' ? 0 : priceList[interval]?.[plan];
}

/** What a year costs less than twelve months, rounded down so that it never overstates. */
export function getYearlySavingPercent({ month, year }: PriceList, plan: PlanId): number {
  if (plan === 'free' || !year) return 0;
  const twelveMonthsMinor = month[plan] * 12;
  return Math.max(0, Math.floor(((twelveMonthsMinor - year[plan]) * 100) / twelveMonthsMinor));
}
