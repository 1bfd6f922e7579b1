import { z } from 'zod';

import { categoryIdSchema } from '../categories/categoryIds';
import { daySchema, monthSchema } from '../dates/day';
import { amountMinorSchema, currencySchema, titleSchema } from '../validation/fields';

/** The current month and the three years before it. */
export const MAX_MONTH_COUNT = 37;
export const MAX_LIST_LENGTH = 200;

const totalsShape = {
  incomeMinor: amountMinorSchema,
  spendMinorByCategory: z.partialRecord(categoryIdSchema, amountMinorSchema),
};
const balancesShape = { assetsMinor: amountMinorSchema, liabilitiesMinor: amountMinorSchema };

function createListSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodArray<z.ZodObject<Shape, z.core.$strict>> {
  return z.array(z.strictObject(shape)).max(MAX_LIST_LENGTH);
}

/**
 * All that the assistant sees of a user's money. The objects are strict, so a request with any
 * other field is refused. An amount without a `currency` of its own is in the top-level one.
 */
export const aggregatesSchema = z.strictObject({
  today: daySchema,
  currency: currencySchema,
  /** 0 is Sunday. Defaults to Monday. */
  firstDayOfWeek: z.int().min(0).max(6).optional(),
  /** Only the months that have income or spending. */
  months: createListSchema({ month: monthSchema, ...totalsShape }),
  /** Recent weeks, and the days of the previous week and month that the current ones have reached. */
  dayRanges: createListSchema({ start: daySchema, end: daySchema, ...totalsShape }).optional(),
  netWorth: z.strictObject(balancesShape).optional(),
  /** Replaces `netWorth` on a plan without a single total across currencies. */
  netWorthByCurrency: createListSchema({ currency: currencySchema, ...balancesShape }).optional(),
  budgets: createListSchema({
    category: categoryIdSchema,
    limitMinor: amountMinorSchema,
    currency: currencySchema.optional(),
    /** The current month's spending in the budget's currency. */
    spentMinor: amountMinorSchema.optional(),
  }),
  goals: createListSchema({
    name: titleSchema,
    targetMinor: amountMinorSchema,
    savedMinor: amountMinorSchema,
    currency: currencySchema.optional(),
    deadline: daySchema.optional(),
    /** The monthly contribution that meets the deadline. */
    monthlyMinor: amountMinorSchema.optional(),
  }),
  /** The unpaid total of each day, from the oldest overdue one to the end of next month. */
  upcomingBills: createListSchema({ date: daySchema, amountMinor: amountMinorSchema }),
  nextPayday: daySchema.optional(),
  leftToSpend: z
    .strictObject({
      endDay: daySchema,
      /** One total, or one for each currency on a plan without a single total. */
      amounts: createListSchema({ currency: currencySchema, amountMinor: amountMinorSchema }),
    })
    .optional(),
  /** The currencies that have no rate and are left out of the totals. */
  missingCurrencies: z.array(currencySchema).max(MAX_LIST_LENGTH).optional(),
});

export type Aggregates = z.infer<typeof aggregatesSchema>;
export type Totals = Omit<Aggregates['months'][number], 'month'>;
export type BudgetAggregate = Aggregates['budgets'][number];
export type GoalAggregate = Aggregates['goals'][number];
