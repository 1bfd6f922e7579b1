import { MAX_PREVIOUS_QUESTION_COUNT } from './assistantCallables';
import type { ChatMessage } from './chatMessage';

/** Oldest first. The server dates a reply one millisecond after its question. */
export function sortMessages(messages: readonly ChatMessage[]): ChatMessage[] {
  return [...messages].sort((a, b) => a.createdAtMs - b.createdAtMs);
}

/** Lists the latest questions of sorted `messages` that got figures for an answer, oldest first. */
export function listPreviousQuestions(messages: readonly ChatMessage[]): string[] {
  return messages
    .filter(({ role }, index) => role === 'user' && messages[index + 1]?.replyType === 'answer')
    .slice(-MAX_PREVIOUS_QUESTION_COUNT)
    .map(({ text }) => text);
}
