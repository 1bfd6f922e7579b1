import { useMemo, useState } from 'react';

import { getMessageId, type ChatMessage } from '../../domain/assistant/chatMessage';
import { sortMessages } from '../../domain/assistant/conversation';
import type { AppError } from '../../domain/errors/AppError';
import {
  clearChat,
  createPendingQuestion,
  sendQuestion,
  type PendingQuestion,
} from '../../state/assistant/assistantActions';
import { useDataStore } from '../../state/dataStore';
import { useAsyncAction } from '../useAsyncAction';

export interface Chat {
  /** Oldest first. */
  messages: ChatMessage[];
  /** The question that is being sent, or whose reply has not arrived. */
  pendingText: string | undefined;
  isSending: boolean;
  error: AppError | null;
  ask: (text: string) => void;
  retry: () => void;
  clear: () => Promise<void>;
}

export function useChat(): Chat {
  const messagesById = useDataStore((state) => state.chatMessages);
  const messages = useMemo(() => sortMessages(Object.values(messagesById)), [messagesById]);
  const [pending, setPending] = useState<PendingQuestion>();
  const { run, isRunning, error } = useAsyncAction();
  // The reply can also arrive with a later pull, after the call's own response was lost.
  if (pending && getMessageId(pending.requestId, 'assistant') in messagesById)
    setPending(undefined);

  function submitQuestion(question: PendingQuestion): void {
    void run(() => {
      setPending(question);
      return sendQuestion(question);
    });
  }

  return {
    messages,
    pendingText: pending?.question,
    isSending: isRunning,
    error,
    ask: (text) => submitQuestion(createPendingQuestion(text)),
    retry: () => pending && submitQuestion(pending),
    async clear() {
      await clearChat();
      setPending(undefined);
    },
  };
}
