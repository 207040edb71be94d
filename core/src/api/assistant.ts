import { z } from 'zod';
import { healthProfileSchema } from '../alerts/health-profile.ts';
import { referrals } from '../assistant/referrals.ts';
import { languages } from '../language/index.ts';
import { barcodeSchema, createTextSchema } from './common.ts';
import { maxReplyLength } from './reports.ts';

export const maxMessageLength = 1000;
export const maxPreviousMessageCount = 6;

/** The server's timeout for one model call. The app's request timeout is derived from it. */
export const assistantModelTimeoutMs = 20_000;

/** There is no system role: only the server instructs the model. */
const previousMessageSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), text: createTextSchema(maxMessageLength).min(1) }),
  z.object({ role: z.literal('assistant'), text: createTextSchema(maxReplyLength).min(1) }),
]);
export type PreviousMessage = z.infer<typeof previousMessageSchema>;

export const assistantRequestSchema = z.object({
  barcode: barcodeSchema,
  message: createTextSchema(maxMessageLength).trim().min(1),
  language: z.enum(languages).default('es'),
  /** Oldest first. */
  previousMessages: z.array(previousMessageSchema).max(maxPreviousMessageCount).default([]),
  healthProfile: healthProfileSchema.optional(),
});
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;

export const assistantResponseSchema = z.object({
  reply: z.string(),
  /** Names the fixed text when `reply` is one. */
  referral: z.enum(referrals).nullable().default(null),
  /** Null only with an urgent referral during a database outage. */
  remainingMessageCount: z.int().nullable(),
});
export type AssistantResponse = z.infer<typeof assistantResponseSchema>;
