import {
  askCoachEndpoint,
  chatMessageType,
  sortChatMessages,
  type ChatMessage,
  type CoachQuestion,
} from '@golf/domain/coach';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { getErrorMessage } from '../../services/api-client.ts';
import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useDocuments, useLocalValue } from '../../sync/hooks.ts';
import type { LocalValue } from '../../sync/local-values.ts';
import { requireSync } from '../../sync/require-sync.ts';

export const unansweredQuestionsValue: LocalValue<CoachQuestion[]> = {
  key: 'unansweredCoachQuestions',
  schema: z.array(askCoachEndpoint.requestSchema),
  defaultValue: [],
};

export type ChatExchange = { question: CoachQuestion } & (
  | { status: 'answered'; reply: ChatMessage }
  | { status: 'waiting' }
  | { status: 'failed'; errorMessage: string }
);

export interface Chat {
  /** Oldest first. The unanswered come last. */
  exchanges: ChatExchange[];
  /** The index of the exchange that was last sent, or else of the last one. */
  activeIndex: number;
  latestReply: ChatMessage | undefined;
  isWaiting: boolean;
  /** Keeps `text` on this phone until it is answered. Returns false when it could not be sent. */
  askQuestion(text: string): boolean;
  retryQuestion(question: CoachQuestion): void;
  removeQuestion(question: CoachQuestion): void;
}

function pairMessages(messages: readonly ChatMessage[]): ChatExchange[] {
  return messages.flatMap(({ id, role, text }, index) => {
    const reply = messages[index + 1];
    return role === 'user' && reply?.role === 'coach'
      ? { status: 'answered', question: { messageId: id, text }, reply }
      : [];
  });
}

export function useChat(): Chat {
  const { createId } = useServices();
  const { apiClient, syncClient } = useAccount();
  const documents = useDocuments(chatMessageType);
  const messages = useMemo(() => sortChatMessages(documents), [documents]);
  const answeredExchanges = useMemo(() => pairMessages(messages), [messages]);
  const [storedQuestions, setStoredQuestions] = useLocalValue(unansweredQuestionsValue);
  const unansweredQuestions = storedQuestions.filter(({ messageId }) =>
    messages.every(({ id }) => id !== messageId),
  );

  const request = useMutation({
    async mutationFn(question: CoachQuestion) {
      await requireSync(syncClient);
      await apiClient.callEndpoint(askCoachEndpoint, question);
      await requireSync(syncClient);
    },
    onSuccess: () => AccessibilityInfo.announceForAccessibility('Your coach has answered.'),
  });

  function toUnansweredExchange(question: CoachQuestion): ChatExchange {
    const isLatestRequest = request.variables?.messageId === question.messageId;
    if (isLatestRequest && request.isPending) return { status: 'waiting', question };
    const errorMessage =
      isLatestRequest && request.error ? getErrorMessage(request.error) : 'This hasn’t been answered yet.';
    return { status: 'failed', question, errorMessage };
  }

  const exchanges = [...answeredExchanges, ...unansweredQuestions.map(toUnansweredExchange)];
  const isWaiting = exchanges.some(({ status }) => status === 'waiting');
  const sentIndex = exchanges.findIndex(
    ({ question }) => question.messageId === request.variables?.messageId,
  );
  return {
    exchanges,
    activeIndex: sentIndex >= 0 ? sentIndex : exchanges.length - 1,
    latestReply: messages.at(-1),
    isWaiting,
    askQuestion(text) {
      const question = { messageId: createId(), text };
      const isStored = !isWaiting && setStoredQuestions([...unansweredQuestions, question]);
      if (isStored) request.mutate(question);
      return isStored;
    },
    retryQuestion(question) {
      if (!isWaiting) request.mutate(question);
    },
    removeQuestion: (question) =>
      void setStoredQuestions(unansweredQuestions.filter((other) => other !== question)),
  };
}
