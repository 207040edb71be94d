import { isProfileEmpty } from '@pilas/core/alerts';
import {
  assistantModelTimeoutMs,
  assistantResponseSchema,
  maxPreviousMessageCount,
  type AssistantRequest,
  type PreviousMessage,
} from '@pilas/core/api';
import { findReferral, isUrgentReferral, referralTexts } from '@pilas/core/assistant';
import type { Language } from '@pilas/core/language';
import { listExchanges, type Exchange, type Reply } from '../storage/chatMessages';
import { readSettings } from '../storage/settings';
import type { AppContext } from './appContext';

/** Longer than the server's own timeout, so that the app does not abandon a reply that the server counts. */
const requestTimeoutMs = assistantModelTimeoutMs + 15_000;

interface ReplyResult {
  reply: Reply;
  /** Null when the server did not state it. */
  remainingMessageCount: number | null;
}

/** Omits the exchanges that ended in a referral, and those that can quote a profile that is no longer shared. */
function selectPreviousMessages(exchanges: Exchange[], sharesProfile: boolean): PreviousMessage[] {
  return exchanges
    .flatMap(({ text, reply }): PreviousMessage[] =>
      reply?.kind === 'general' || (reply?.kind === 'personalized' && sharesProfile)
        ? [
            { role: 'user', text },
            { role: 'assistant', text: reply.text },
          ]
        : [],
    )
    .slice(-maxPreviousMessageCount);
}

/** Answers an urgent `message` on the phone, so that it needs no connection, and sends any other to the API. */
export async function requestReply(
  { api, database }: AppContext,
  { barcode, message, language }: { barcode: string; message: string; language: Language },
): Promise<ReplyResult> {
  const referral = findReferral(message);
  if (isUrgentReferral(referral)) {
    return {
      reply: { text: referralTexts[referral][language], kind: referral },
      remainingMessageCount: null,
    };
  }

  const { healthProfile, sharesProfileWithAssistant } = await readSettings(database);
  const sharesProfile = sharesProfileWithAssistant && !isProfileEmpty(healthProfile);
  const request: AssistantRequest = {
    barcode,
    message,
    language,
    previousMessages: selectPreviousMessages(await listExchanges(database, barcode), sharesProfile),
    ...(sharesProfile && { healthProfile }),
  };
  const response = await api.postJson('/assistant', request, assistantResponseSchema, {
    timeoutMs: requestTimeoutMs,
  });
  const kind = response.referral ?? (sharesProfile ? 'personalized' : 'general');
  return { reply: { text: response.reply, kind }, remainingMessageCount: response.remainingMessageCount };
}
