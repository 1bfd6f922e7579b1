import { z } from 'zod';

import { signLink } from '../../functions/src/billing/signLink';
import { planIdSchema } from '../../src/domain/plans/planLimits';
import { billingIntervalSchema } from '../../src/domain/plans/priceList';

const linkSchema = z.object({
  userId: z.string(),
  plan: planIdSchema,
  interval: billingIntervalSchema,
  currency: z.string(),
  returnUrl: z.string(),
  expiresAt: z.coerce.number(),
});
export type BillingLink = z.infer<typeof linkSchema>;

/** Returns the link's parameters, or `undefined` when it was altered or has expired. */
export function verifyLink(url: URL, linkSecret: string, nowMs: number): BillingLink | undefined {
  const unsignedUrl = new URL(url);
  unsignedUrl.searchParams.delete('signature');
  if (signLink(unsignedUrl, linkSecret) !== url.href) return undefined;

  const link = linkSchema.parse(Object.fromEntries(url.searchParams));
  return link.expiresAt * 1000 > nowMs ? link : undefined;
}
