import { z } from 'zod';

import { fetchJson } from '../../core/fetchJson';
import { retryTransientFailure } from '../../core/retryTransientFailure';
import type { LanguageModel } from './languageModel';

export interface HttpModelSettings {
  /** The complete URL, such as `https://host/v1/chat/completions`. */
  url: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
  retryDelayMs?: number;
}

/** Two attempts and the delay between them stay within the callable's 60 seconds. */
const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_RETRY_DELAY_MS = 1_000;
const MAX_TOKEN_COUNT = 600;
const LEADING_REASONING = /^\s*<think>[^]*?<\/think>/;

const choiceSchema = z.object({
  finish_reason: z
    .unknown()
    .refine((reason) => reason !== 'length', 'The reply was truncated')
    .optional(),
  message: z.object({ content: z.string() }),
});
const responseSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

export function createHttpLanguageModel(settings: HttpModelSettings): LanguageModel {
  const { url, model, apiKey } = settings;
  const { timeoutMs = DEFAULT_TIMEOUT_MS, retryDelayMs = DEFAULT_RETRY_DELAY_MS } = settings;
  const headers = {
    'content-type': 'application/json',
    ...(apiKey && { authorization: `Bearer ${apiKey}` }),
  };

  return {
    async complete({ instructions, data, responseSchema: schema }) {
      const body = JSON.stringify({
        model,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: JSON.stringify(data) },
        ],
        temperature: 0,
        max_tokens: MAX_TOKEN_COUNT,
        stream: false,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', strict: true, schema },
        },
      });
      const response = await retryTransientFailure(
        () => fetchJson({ url, method: 'POST', headers, body, timeoutMs }),
        retryDelayMs,
      );
      const [{ message }] = responseSchema.parse(response).choices;
      return JSON.parse(message.content.replace(LEADING_REASONING, ''));
    },
  };
}

/** Returns the model that the environment configures, or undefined without `CHAT_URL`. */
export function loadLanguageModel(environment: NodeJS.ProcessEnv): LanguageModel | undefined {
  const { CHAT_URL: url, CHAT_MODEL: model, CHAT_API_KEY: apiKey } = environment;
  return url ? createHttpLanguageModel({ url, model: model || 'default', apiKey }) : undefined;
}
