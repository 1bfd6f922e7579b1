import { z } from 'zod';

import { categoryIdSchema } from '../categories/categoryIds';
import { parseAmountInput } from '../money/parseAmountInput';
import { budgetSchema, type BudgetFields } from './budget';

const budgetFormFields = budgetSchema
  .pick({ currency: true, alertAtPercent: true })
  .extend({ category: categoryIdSchema.optional(), limitText: z.string() });
export type BudgetFormValues = z.input<typeof budgetFormFields>;

export function createBudgetFormSchema(locale: string): z.ZodType<BudgetFields, BudgetFormValues> {
  return budgetFormFields.transform(({ category, limitText, ...fields }, context) => {
    const { data: monthlyLimitMinor } = budgetSchema.shape.monthlyLimitMinor.safeParse(
      parseAmountInput({ text: limitText, currency: fields.currency, locale }),
    );
    if (!category) context.issues.push({ code: 'custom', path: ['category'], input: category });
    if (!monthlyLimitMinor) {
      context.issues.push({ code: 'custom', path: ['limitText'], input: limitText });
    }
    return category && monthlyLimitMinor ? { ...fields, category, monthlyLimitMinor } : z.NEVER;
  });
}
