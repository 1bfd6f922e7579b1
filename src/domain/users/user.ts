import { z } from 'zod';

import { timeZoneSchema } from '../dates/timeZone';
import { planIdSchema } from '../plans/planLimits';
import {
  countrySchema,
  currencySchema,
  epochMsSchema,
  idSchema,
  reminderOffsetsSchema,
} from '../validation/fields';

export const LANGUAGES = ['en', 'pt', 'es', 'fr', 'de', 'it', 'ja', 'zh'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** The fields of the user document that its owner may write. */
export const userPreferencesSchema = z.object({
  language: languageSchema,
  homeCountry: countrySchema,
  displayCurrency: currencySchema,
  /** Follows the device's zone unless `isTimeZoneFixed`. */
  timeZone: timeZoneSchema,
  isTimeZoneFixed: z.boolean().optional(),
  /** 0 is Sunday. Absent means the convention of the user's region. */
  firstDayOfWeek: z.int().min(0).max(6).optional(),
  /** The reminders with which a new bill starts. */
  billReminderOffsets: reminderOffsetsSchema.optional(),
  areAmountsHidden: z.boolean().optional(),
});
export type UserPreferences = z.infer<typeof userPreferencesSchema>;

export const userSchema = userPreferencesSchema.extend({
  id: idSchema,
  email: z.string(),
  authProvider: z.enum(['password', 'google']),
  plan: planIdSchema,
  planRenewsAtMs: epochMsSchema.optional(),
  /** The plan ends at `planRenewsAtMs` instead of renewing. */
  isPlanCanceled: z.boolean().optional(),
  createdAtMs: epochMsSchema,
  /** Set when deletion starts; rules and callables then refuse the user. */
  isDeleting: z.boolean().optional(),
});
export type User = z.infer<typeof userSchema>;
