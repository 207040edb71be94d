import { findReferral, isUrgentReferral } from '@pilas/core/assistant';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useRootNavigation } from '../navigation/routes';
import type { Question } from '../storage/chatMessages';
import { useAppContext } from './useAppContext';
import { useSendQuestion } from './useChat';
import { useSettings, useUpdateSettings } from './useSettings';
import { useIsSubscriber } from './useSubscription';
import { useUnsentQuestion } from './useUnsentQuestion';

function isUrgent(text: string): boolean {
  return isUrgentReferral(findReferral(text));
}

/** Holds the draft, and sends a question once the subscription and the AI notice allow it. */
export function useAskQuestion(barcode: string, isAwaitingReply: boolean) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { createId } = useAppContext().services;
  const isSubscriber = useIsSubscriber();
  const { assistantNoticeAccepted } = useSettings();
  const updateSettings = useUpdateSettings();
  const mutateChat = useSendQuestion(barcode);
  const [draft, setDraft] = useUnsentQuestion(barcode);
  const [heldQuestion, setHeldQuestion] = useState<Question | null>(null);

  function sendQuestion(question: Question) {
    if (question.text === draft.trim()) setDraft('');
    mutateChat(question, {
      onSuccess: ({ reply }) => AccessibilityInfo.announceForAccessibility(reply.text),
      onError: () => AccessibilityInfo.announceForAccessibility(t('assistant.failures.unanswered')),
    });
  }

  /** Pass the `id` of a stored question to retry it. An urgent question never leaves the phone, so nothing holds it. */
  function askQuestion(text: string, id = createId()) {
    const question = { id, text: text.trim() };
    // Most replies are taller than the space above the keyboard.
    Keyboard.dismiss();
    if (isUrgent(text)) return sendQuestion(question);
    if (!isSubscriber) return navigation.navigate('Paywall', { reason: 'assistant', barcode });
    if (assistantNoticeAccepted) return sendQuestion(question);
    setHeldQuestion(question);
  }

  function acceptNotice() {
    updateSettings({ assistantNoticeAccepted: true });
    if (heldQuestion) sendQuestion(heldQuestion);
    setHeldQuestion(null);
  }

  return {
    draft,
    setDraft,
    canSendDraft: draft.trim() !== '' && (!isAwaitingReply || isUrgent(draft)),
    askQuestion,
    isNoticeOpen: heldQuestion !== null,
    acceptNotice,
    declineNotice: () => setHeldQuestion(null),
  };
}
