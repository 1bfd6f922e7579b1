import { z } from 'zod';

import { defineCallable } from '../callables/defineCallable';
import { idSchema } from '../validation/fields';
import { accountSchema } from './account';

const newAccountSchema = accountSchema
  .omit({ isArchived: true, connectionId: true })
  .extend({ source: z.enum(['manual', 'statement']) });
export type NewAccount = z.infer<typeof newAccountSchema>;

const accountIdInputSchema = z.object({ accountId: idSchema });

export const createFinancialAccountCallable = defineCallable<void>()({
  name: 'createFinancialAccount',
  inputSchema: newAccountSchema,
});

export const restoreFinancialAccountCallable = defineCallable<void>()({
  name: 'restoreFinancialAccount',
  inputSchema: accountIdInputSchema,
});

export const deleteFinancialAccountCallable = defineCallable<void>()({
  name: 'deleteFinancialAccount',
  inputSchema: accountIdInputSchema,
  timeoutMs: 300_000,
});
