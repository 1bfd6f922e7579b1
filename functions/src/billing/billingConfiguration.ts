import { z } from 'zod';

import { priceListSchema } from '../../../src/domain/plans/priceList';
import { isSecureUrl } from '../core/sendHttpRequest';

const secureUrlSchema = z.string().refine(isSecureUrl, 'Must be an HTTPS URL');

export const billingConfigurationSchema = z.object({
  /** Standard Webhooks requires at least 24 bytes, which are 32 base64 characters. */
  webhookSecret: z.string().regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/),
  /** Signs the links to the provider's pages. */
  linkSecret: z.string().min(32),
  checkoutUrl: secureUrlSchema,
  manageUrl: secureUrlSchema,
  /** Receives a signed POST when a user with a subscription deletes their account. */
  cancelUrl: secureUrlSchema,
  termsUrl: secureUrlSchema,
  privacyUrl: secureUrlSchema,
  /** The first list applies to users whose home currency has none. */
  priceLists: z.tuple([priceListSchema], priceListSchema),
});
export type BillingConfiguration = z.infer<typeof billingConfigurationSchema>;
