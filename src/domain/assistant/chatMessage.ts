import { z } from 'zod';

import { categoryIdSchema } from '../categories/categoryIds';
import { daySchema } from '../dates/day';
import { currencySchema, epochMsSchema, idSchema } from '../validation/fields';

const figureSchema = z.object({
  label: z.string(),
  amountMinor: z.number(),
  currency: currencySchema,
  /** The amount as the reply's text writes it. */
  amountText: z.string(),
  /** With `range` and `categories`, it selects the screen that shows the figure. */
  source: z.enum([
    'spending',
    'income',
    'derived',
    'netWorth',
    'budgets',
    'goals',
    'bills',
    'leftToSpend',
  ]),
  range: z.object({ start: daySchema, end: daySchema }).optional(),
  categories: z.array(categoryIdSchema).optional(),
});
export type Figure = z.infer<typeof figureSchema>;

const replyTypeSchema = z.enum(['answer', 'education', 'advice_refusal', 'unsupported']);
export type ReplyType = z.infer<typeof replyTypeSchema>;

export interface Reply {
  type: ReplyType;
  text: string;
  figures: Figure[];
}

export const chatMessageSchema = z.object({
  id: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  createdAtMs: epochMsSchema,
  replyType: replyTypeSchema.optional(),
  figures: z.array(figureSchema).optional(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export function getMessageId(requestId: string, role: ChatMessage['role']): string {
  return `${requestId}-${role}`;
}

/** Only a reply that answers the question uses one of the month's questions. */
export function isCountedReply(type: ReplyType): boolean {
  return type === 'answer' || type === 'education';
}
