import { z } from 'zod';

import { thresholdPercentSchema } from '../budgets/budget';
import { categoryIdSchema } from '../categories/categoryIds';
import { monthSchema } from '../dates/day';
import { amountMinorSchema, currencySchema, epochMsSchema, idSchema } from '../validation/fields';

const alertBaseSchema = z.object({
  id: idSchema,
  createdAtMs: epochMsSchema,
  /** Set once the user has seen the alert in the list. */
  isRead: z.boolean().optional(),
});

/** Created only by the server, through `PushSender`, in the user's language at that time. */
export const serverAlertSchema = alertBaseSchema.extend({
  kind: z.literal('server'),
  title: z.string(),
  body: z.string(),
  /** What the alert is about, which decides the screen that it opens. */
  topic: z.enum(['bank-connection']).optional(),
  /** Set once a device has shown its notification, so that no other device repeats it. */
  isRaised: z.boolean().optional(),
});
export type ServerAlert = z.infer<typeof serverAlertSchema>;

/** Created by the device that first sees a budget cross a threshold, with the figures of that moment. */
export const budgetAlertSchema = alertBaseSchema.extend({
  kind: z.literal('budget'),
  category: categoryIdSchema,
  month: monthSchema,
  thresholdPercent: thresholdPercentSchema,
  spentMinor: amountMinorSchema,
  limitMinor: amountMinorSchema.positive(),
  currency: currencySchema,
});
export type BudgetAlert = z.infer<typeof budgetAlertSchema>;

export const alertSchema = z.discriminatedUnion('kind', [serverAlertSchema, budgetAlertSchema]);
export type Alert = z.infer<typeof alertSchema>;
