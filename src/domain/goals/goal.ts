import { z } from 'zod';

import { daySchema } from '../dates/day';
import {
  amountMinorSchema,
  currencySchema,
  epochMsSchema,
  idSchema,
  titleSchema,
} from '../validation/fields';

export const goalSchema = z.object({
  id: idSchema,
  name: titleSchema,
  targetMinor: amountMinorSchema.positive(),
  currency: currencySchema,
  deadline: daySchema.optional(),
  /** When set, progress is this account's balance and `manualProgressMinor` is ignored. */
  accountId: idSchema.optional(),
  manualProgressMinor: amountMinorSchema.nonnegative(),
  /** The progress on the day the plan was made, from which "on track" is measured. */
  baseline: z.object({ date: daySchema, savedMinor: amountMinorSchema.nonnegative() }),
  createdAtMs: epochMsSchema,
});
export type Goal = z.infer<typeof goalSchema>;
export type GoalFields = Omit<Goal, 'id' | 'baseline' | 'createdAtMs'>;
