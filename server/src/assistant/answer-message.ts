import { setTimeout } from 'node:timers/promises';
import { emptyHealthProfile, selectAlternatives } from '@pilas/core/alerts';
import {
  maxAlternativeCount,
  type AssistantRequest,
  type AssistantResponse,
  type Product,
} from '@pilas/core/api';
import { findReferral, isUrgentReferral, referralTexts } from '@pilas/core/assistant';
import type { Language } from '@pilas/core/language';
import type { Queryable } from '../database/pool.ts';
import { HttpError } from '../http/http-error.ts';
import type { ModelFailure } from '../model/model-client.ts';
import { findAlternatives } from '../products/alternatives-repository.ts';
import { findProduct } from '../products/product-repository.ts';
import type { Assistant, AssistantAnswer, AssistantQuestion } from './assistant.ts';
import type { MessageQuota, Sender } from './message-quota.ts';

export interface AssistantServices {
  database: Queryable;
  quota: MessageQuota;
  assistant: Assistant | undefined;
}

/** An urgent referral waits this long for `remainingMessageCount`, which is null after that. */
const remainingCountTimeoutMs = 1000;

export async function answerMessage(
  { database, quota, assistant }: AssistantServices,
  sender: Sender,
  request: AssistantRequest,
): Promise<AssistantResponse> {
  const { language } = request;
  const referral = findReferral(request.message);
  if (isUrgentReferral(referral)) {
    // A database outage must neither withhold nor delay the emergency line.
    const remainingMessageCount = await Promise.race([
      quota.readRemainingCount(sender).catch(() => null),
      setTimeout(remainingCountTimeoutMs, null, { ref: false }),
    ]);
    return buildResponse({ referral }, language, remainingMessageCount);
  }
  if (referral) {
    const { remainingMessageCount } = await quota.reserveMessage(sender, { callsModel: false });
    return buildResponse({ referral }, language, remainingMessageCount);
  }

  if (!assistant) throw new HttpError(503, 'assistantNotConfigured', 'ASSISTANT_MODEL is not set');
  const question = await loadQuestion(database, request);
  const reservation = await quota.reserveMessage(sender, { callsModel: true });
  try {
    const result = await assistant.answerQuestion(question);
    if (result.status === 'failed') throw toHttpError(result);
    return buildResponse(result.value, language, reservation.remainingMessageCount);
  } catch (error) {
    await reservation.refund();
    throw error;
  }
}

async function loadQuestion(
  database: Queryable,
  { barcode, ...conversation }: AssistantRequest,
): Promise<AssistantQuestion> {
  const product = await findProduct(database, barcode);
  if (!product) throw new HttpError(404, 'productNotFound', 'No product has this barcode');

  const candidates = (await findAlternatives(database, barcode, maxAlternativeCount)) ?? [];
  const alternatives = selectAlternatives(
    candidates.map((json) => JSON.parse(json) as Product),
    conversation.healthProfile ?? emptyHealthProfile,
  );
  return { ...conversation, product, alternatives };
}

function buildResponse(
  answer: AssistantAnswer,
  language: Language,
  remainingMessageCount: number | null,
): AssistantResponse {
  const reply = answer.referral === null ? answer.reply : referralTexts[answer.referral][language];
  return { reply, referral: answer.referral, remainingMessageCount };
}

function toHttpError({ reason, httpStatus }: ModelFailure): HttpError {
  if (reason === 'timeout') return new HttpError(504, 'assistantTimeout', 'The model call timed out');
  const status = httpStatus ? ` (HTTP ${httpStatus})` : '';
  return new HttpError(503, 'assistantFailed', `The model call failed: ${reason}${status}`);
}
