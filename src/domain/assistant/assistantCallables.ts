import { z } from 'zod';

import { defineCallable } from '../callables/defineCallable';
import { languageSchema } from '../users/user';
import { aggregatesSchema } from './aggregates';

export const MAX_QUESTION_LENGTH = 1_000;
export const MAX_PREVIOUS_QUESTION_COUNT = 5;

const questionSchema = z.string().trim().min(1).max(MAX_QUESTION_LENGTH);

const assistantInputSchema = z.strictObject({
  /** A retry sends the same id, so that the question is stored and counted once. */
  requestId: z.uuid(),
  question: questionSchema,
  /** The latest answered questions, oldest first, which a follow-up refers to. */
  previousQuestions: z.array(questionSchema).max(MAX_PREVIOUS_QUESTION_COUNT),
  language: languageSchema,
  aggregates: aggregatesSchema,
});
export type AssistantInput = z.infer<typeof assistantInputSchema>;

/** Writes the question and its reply to `chatMessages`. */
export const assistantCallable = defineCallable<null>()({
  name: 'assistant',
  inputSchema: assistantInputSchema,
});

export const clearChatCallable = defineCallable<null>()({
  name: 'clearChat',
  inputSchema: z.object({}),
});
