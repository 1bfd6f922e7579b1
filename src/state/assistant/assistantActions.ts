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
  // The aggregates of a long history take several frames, so the question is rendered first.
  await new Promise((resolve) => setTimeout(resolve, 0));
  const messages = sortMessages(Object.values(useDataStore.getState().chatMessages));
  await callServer(assistantCallable, {
    ...pendingQuestion,
    previousQuestions: listPreviousQuestions(messages),
    language: getFormat().language,
    aggregates: getAggregates(),
  });
}

export async function clearChat(): Promise<void> {
  await callServer(clearChatCallable, {});
}
