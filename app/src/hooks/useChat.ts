import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../services/apiClient';
import { requestReply } from '../services/requestReply';
import {
  deleteChat,
  listExchanges,
  saveQuestion,
  saveReply,
  type Exchange,
  type Question,
} from '../storage/chatMessages';
import { useAppContext } from './useAppContext';
import { useSaveRemainingCount } from './useAssistantQuota';
import { useLanguage } from './useLocale';

export interface ChatExchange extends Exchange {
  isPending: boolean;
  /** Why the last attempt failed. Null after a restart. */
  error: Error | null;
}

function getChatKey(barcode: string) {
  return ['chat', barcode];
}

/** Attempts are read from the mutation cache, so a chat that is reopened still shows the one in flight. */
export function useChatExchanges(barcode: string): ChatExchange[] | undefined {
  const { database } = useAppContext();
  const exchanges = useQuery({
    queryKey: getChatKey(barcode),
    queryFn: () => listExchanges(database, barcode),
  }).data;
  const attempts = useMutationState({
    filters: { mutationKey: getChatKey(barcode) },
    select: ({ state }) => ({
      questionId: (state.variables as Question | undefined)?.id,
      isPending: state.status === 'pending',
      error: state.error,
    }),
  });
  const lastAttempts = new Map(attempts.map((attempt) => [attempt.questionId, attempt]));

  return exchanges?.map((exchange) => {
    const { isPending = false, error = null } = lastAttempts.get(exchange.id) ?? {};
    return { ...exchange, isPending, error };
  });
}

/** The question is stored before the request, and the reply is stored even after the screen has closed. */
export function useSendQuestion(barcode: string) {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const saveRemainingCount = useSaveRemainingCount();
  const refreshChat = () => queryClient.invalidateQueries({ queryKey: getChatKey(barcode) });

  return useMutation({
    mutationKey: getChatKey(barcode),
    async mutationFn(question: Question) {
      await saveQuestion(context.database, barcode, question);
      await refreshChat();
      const result = await requestReply(context, { barcode, message: question.text, language });
      await saveReply(context.database, question.id, { id: context.services.createId(), ...result.reply });
      return result;
    },
    onSuccess({ remainingMessageCount }) {
      if (remainingMessageCount !== null) saveRemainingCount(remainingMessageCount);
      return refreshChat();
    },
    onError(error) {
      if (hasErrorCode(error, 'installLimitReached')) saveRemainingCount(0);
    },
  }).mutate;
}

export function useDeleteChat(barcode: string) {
  const { database } = useAppContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteChat(database, barcode),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getChatKey(barcode) }),
  }).mutate;
}
