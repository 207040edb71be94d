import { assistantModelTimeoutMs, createTextSchema, maxReplyLength } from '@pilas/core/api';
import { referrals } from '@pilas/core/assistant';
import { z } from 'zod';
import type { ModelClient } from '../model/model-client.ts';
import type { Assistant } from './assistant.ts';
import { buildPrompt } from './build-prompt.ts';

/** Reasoning models count their hidden tokens against this limit. */
const maxOutputTokens = 2000;

/** `referral` comes first, so that the model decides on it before it writes a reply. */
const outputSchema = z.object({ referral: z.enum(referrals).nullable(), reply: z.string() });

/** Checked apart from `outputSchema`, since some providers reject length keywords in a strict schema. */
const replySchema = createTextSchema(maxReplyLength).trim().min(1);

export function createModelAssistant(
  client: ModelClient,
  model: string,
  timeoutMs = assistantModelTimeoutMs,
): Assistant {
  return {
    async answerQuestion(question) {
      const result = await client.requestStructuredReply({
        model,
        messages: buildPrompt(question),
        schemaName: 'assistant_answer',
        schema: outputSchema,
        maxOutputTokens,
        timeoutMs,
      });
      if (result.status === 'failed') {
        // The provider would refuse a retry too.
        return result.reason === 'refused' ? { status: 'completed', value: { referral: 'medical' } } : result;
      }

      const { referral } = result.value;
      if (referral) return { status: 'completed', value: { referral } };
      const reply = replySchema.safeParse(result.value.reply).data;
      return reply
        ? { status: 'completed', value: { referral, reply } }
        : { status: 'failed', reason: 'invalidReply' };
    },
  };
}
