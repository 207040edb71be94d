import { z } from 'zod';
import { barcodeSchema, createTextSchema } from './common.ts';

export const productReportReasons = [
  'nutrients',
  'ingredients',
  'identity',
  'category',
  'photo',
  'other',
] as const;
export type ProductReportReason = (typeof productReportReasons)[number];

export const replyReportReasons = ['incorrect', 'unsafe', 'offensive', 'other'] as const;
export type ReplyReportReason = (typeof replyReportReasons)[number];

export const maxReportNoteLength = 500;
export const maxReplyLength = 4000;

const commonFields = { barcode: barcodeSchema, note: createTextSchema(maxReportNoteLength).optional() };

export const reportRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('product'), reason: z.enum(productReportReasons), ...commonFields }),
  z.object({
    kind: z.literal('assistantReply'),
    reason: z.enum(replyReportReasons),
    reply: createTextSchema(maxReplyLength).min(1),
    ...commonFields,
  }),
]);
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportResponseSchema = z.object({ id: z.uuid() });
