import {
  assistantCallable,
  clearChatCallable,
} from '../../../src/domain/assistant/assistantCallables';
import { createCallable, type Callable } from '../core/createCallable';
import type { CoreServices } from '../core/serverServices';
import { trimChatHistory } from './chatHistory';
import type { AssistantServices } from './model/languageModel';
import { replyToQuestion } from './replyToQuestion';

export function createAssistantFunctions(
  services: CoreServices & AssistantServices,
): Record<'assistant' | 'clearChat', Callable> {
  return {
    assistant: createCallable(assistantCallable, services, async ({ input, user }) => {
      await replyToQuestion(services, user, input);
      return null;
    }),
    clearChat: createCallable(clearChatCallable, services, async ({ user }) => {
      await trimChatHistory(services.firestore, user.id, 0);
      return null;
    }),
  };
}
