import { z } from 'zod';

import type { Day } from '../dates/day';
import { parseAmountInput } from '../money/parseAmountInput';
import { goalSchema, type GoalFields } from './goal';

const goalFormFields = goalSchema
  .pick({ currency: true, deadline: true, accountId: true })
  .extend({ name: z.string().trim(), targetText: z.string(), savedText: z.string() });
export type GoalFormValues = z.input<typeof goalFormFields>;

interface GoalFormOptions {
  locale: string;
  today: Day;
  /** The edited goal's deadline, which stays valid after it has passed. */
  savedDeadline?: Day;
}

export function createGoalFormSchema({
  locale,
  today,
  savedDeadline,
}: GoalFormOptions): z.ZodType<GoalFields, GoalFormValues> {
  return goalFormFields.transform(({ targetText, savedText, ...fields }, context) => {
    const { name, currency, deadline, accountId } = fields;
    const { shape } = goalSchema;
    const targetMinor = parseAmountInput({ text: targetText, currency, locale });
    const manualProgressMinor =
      accountId || savedText.trim() === ''
        ? 0
        : parseAmountInput({ text: savedText, currency, locale });

    const validityByField = {
      name: shape.name.safeParse(name).success,
      targetText: shape.targetMinor.safeParse(targetMinor).success,
      savedText: shape.manualProgressMinor.safeParse(manualProgressMinor).success,
      deadline: deadline === undefined || deadline >= today || deadline === savedDeadline,
    };
    for (const [field, isValid] of Object.entries(validityByField)) {
      if (!isValid) context.issues.push({ code: 'custom', path: [field], input: undefined });
    }
    if (targetMinor === null || manualProgressMinor === null) return z.NEVER;
    return { ...fields, targetMinor, manualProgressMinor };
  });
}
