import type { AssistantInput } from '../../../src/domain/assistant/assistantCallables';
import {
  getMessageId,
  isCountedReply,
  type ChatMessage,
  type Reply,
} from '../../../src/domain/assistant/chatMessage';
import { redactAccountNumbers } from '../../../src/domain/assistant/redactAccountNumbers';
import type { User } from '../../../src/domain/users/user';
import { logError } from '../core/logError';
import type { CoreServices } from '../core/serverServices';
import { withUpdatedAt } from '../core/userDocuments';
import { meterUsage } from '../usage/meterUsage';
import { answerQuestion, type QuestionInput } from './answerQuestion';
import { getChatCollection, MAX_MESSAGE_COUNT, trimChatHistory } from './chatHistory';
import { askLanguageModel } from './model/askLanguageModel';
import type { AssistantServices } from './model/languageModel';
import { reserveModelRequest } from './model/reserveModelRequest';

/** The model gets only what the engine does not understand. When it fails, the engine's reply stands. */
async function createReply(
  services: CoreServices & AssistantServices,
  userId: string,
  input: QuestionInput,
): Promise<Reply> {
  const { languageModel } = services;
  const engineReply = answerQuestion(input);
  if (!languageModel || engineReply.intent !== 'unknown') return engineReply;
  if (!(await reserveModelRequest(services, userId))) return engineReply;
  try {
    return (await askLanguageModel(languageModel, input)) ?? engineReply;
  } catch (error) {
    logError('askLanguageModel', error);
    return engineReply;
  }
}

/** Stores the question and its reply, and counts an answered question, in one transaction. */
export async function replyToQuestion(
  services: CoreServices & AssistantServices,
  user: User,
  { requestId, ...input }: AssistantInput,
): Promise<void> {
  const collection = getChatCollection(services.firestore, user.id);
  const question = redactAccountNumbers(input.question);
  const replyId = getMessageId(requestId, 'assistant');

  await meterUsage<null>(
    services,
    { userId: user.id, feature: 'questions', requestId, input: question },
    async () => {
      // A retry keeps the first reply, so one counted id cannot fetch fresh answers.
      if ((await collection.doc(replyId).get()).exists) return { result: null, isCounted: false };

      const { type, text, figures } = await createReply(services, user.id, {
        ...input,
        question,
        country: user.homeCountry,
      });
      const nowMs = services.getNowMs();
      const messages: ChatMessage[] = [
        { id: getMessageId(requestId, 'user'), role: 'user', text: question, createdAtMs: nowMs },
        { id: replyId, role: 'assistant', text, replyType: type, figures, createdAtMs: nowMs + 1 },
      ];
      return {
        result: null,
        isCounted: isCountedReply(type),
        addWrites(transaction) {
          for (const message of messages)
            transaction.set(collection.doc(message.id), withUpdatedAt(message));
        },
      };
    },
  );
  await trimChatHistory(services.firestore, user.id, MAX_MESSAGE_COUNT);
}
