import { z } from 'zod';

import { defineCallable } from '../callables/defineCallable';
import { planIdSchema } from './planLimits';
import { billingIntervalSchema, type PriceList } from './priceList';

/** The provider's pages end by redirecting here, with `status=completed` after a change. */
export const BILLING_RETURN_LINK = 'kalends://billing-return';

export interface BillingOffer {
  priceList: PriceList;
  termsUrl: string;
  privacyUrl: string;
}

/** Rejects with `common/not-configured` when the operator has no billing provider. */
export const billingOfferCallable = defineCallable<BillingOffer>()({
  name: 'billingOffer',
  inputSchema: z.object({}),
});

const planSelectionSchema = z.object({ plan: planIdSchema, interval: billingIntervalSchema });
export type PlanSelection = z.infer<typeof planSelectionSchema>;

/** Returns the provider's checkout page for a Free user, and its manage page for a subscriber. */
export const billingLinkCallable = defineCallable<{ url: string }>()({
  name: 'billingLink',
  inputSchema: planSelectionSchema,
});
