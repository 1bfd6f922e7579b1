import { yieldToEventLoop } from '../../database/yieldToEventLoop';
import { assistantCallable, clearChatCallable } from '../../domain/assistant/assistantCallables';
import { listPreviousQuestions, sortMessages } from '../../domain/assistant/conversation';
import { redactAccountNumbers } from '../../domain/assistant/redactAccountNumbers';
import { callServer } from '../dataActions';
import { useDataStore } from '../dataStore';
import { getFormat } from '../getFormat';
import { getServices } from '../serviceRegistry';
import { getAggregates } from './getAggregates';

export interface PendingQuestion {
  requestId: string;
  /** Redacted. */
  question: string;
}

export function createPendingQuestion(typedText: string): PendingQuestion {
  return { requestId: getServices().createId(), question: redactAccountNumbers(typedText.trim()) };
}

/** The question and its reply arrive in `chatMessages`. Sending it again is safe. */
export async function sendQuestion(pendingQuestion: PendingQuestion): Promise<void> {
  // The question is rendered before the first slice of the aggregates.
  await yieldToEventLoop();
  const aggregates = await getAggregates();
  if (!aggregates) return;
  const messages = sortMessages(Object.values(useDataStore.getState().chatMessages));
  await callServer(assistantCallable, {
    ...pendingQuestion,
    previousQuestions: listPreviousQuestions(messages),
    language: getFormat().language,
    aggregates,
  });
}

export async function clearChat(): Promise<void> {
  await callServer(clearChatCallable, {});
}
