import { z } from 'zod';

import { MAX_TITLE_LENGTH, noteSchema, titleSchema } from '../validation/fields';

/** The id of the only document in `businessProfiles`. */
export const BUSINESS_PROFILE_ID = 'profile';
export const DEFAULT_TERM_DAYS = 30;

// firestore.rules enforces the same limits.
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_TERM_DAYS = 365;
const MAX_FIRST_NUMBER = 999_999_999;

/** The fields that an invoice prints. Optional text is empty, not absent. */
export const issuerSchema = z.object({
  name: titleSchema,
  address: z.string().max(MAX_ADDRESS_LENGTH),
  taxId: z.string().max(MAX_TITLE_LENGTH),
  paymentDetails: noteSchema,
});
export type Issuer = z.infer<typeof issuerSchema>;

export const businessProfileSchema = issuerSchema.extend({
  id: z.literal(BUSINESS_PROFILE_ID),
  /** The days from a new invoice's issue date to its due date. */
  termDays: z.int().min(0).max(MAX_TERM_DAYS),
  /** The lowest number that the server assigns, for a series that began elsewhere. */
  firstNumber: z.int().min(1).max(MAX_FIRST_NUMBER),
});
export type BusinessProfile = z.infer<typeof businessProfileSchema>;
