import { z } from 'zod';
import { amountBases, partialDraftSchema, servingColumnSchema } from '../contribution/draft.ts';
import { photoRejectionReasons } from '../contribution/transcription.ts';
import { productSchema } from './products.ts';

export const maxDailyContributionCount = 30;

/** The `error.code` values that are specific to the contribution routes, with their HTTP status. */
export const contributionErrorStatuses = {
  /** The barcode is store-internal or belongs to a publication. */
  unsupportedBarcode: 400,
  missingPhoto: 400,
  /** A photo is not a complete JPEG. */
  invalidPhoto: 400,
  installBlocked: 403,
  /** Unknown, replaced, expired or another install's. Uploading the photos again creates a new one. */
  contributionNotFound: 404,
  /** Another install is contributing this barcode, or its contribution awaits a moderator. */
  alreadySubmitted: 409,
  /** A moderator rejected this contribution. */
  contributionRejected: 409,
  /** A photo exceeds `maxPhotoBytes` or `maxPhotoPixels`. */
  photoTooLarge: 413,
  contributionLimitReached: 429,
  /** Temporary: nothing was stored, and the same request can be retried. */
  photoStoreUnavailable: 503,
} as const;
export type ContributionErrorCode = keyof typeof contributionErrorStatuses;

/** Why the photos were not transcribed, so that the user types the label. */
export const emptyDraftReasons = [
  'notConfigured',
  'dailyLimitReached',
  'timeout',
  'modelUnavailable',
  'refused',
  'invalidReply',
] as const;
export type EmptyDraftReason = (typeof emptyDraftReasons)[number];

/** After any reason except `moderator`, a typed draft can still be submitted. */
export const rejectionReasons = [...photoRejectionReasons, 'moderator'] as const;
export type RejectionReason = (typeof rejectionReasons)[number];

export const contributionStatuses = ['processing', 'review', 'published', 'rejected'] as const;
export type ContributionStatus = (typeof contributionStatuses)[number];

/** The status is `processing`, unless the same photos were uploaded before and that contribution is resumed. */
export const createContributionResponseSchema = z.object({
  id: z.uuid(),
  status: z.enum(contributionStatuses),
});

export const contributionResponseSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('processing') }),
  z.object({
    status: z.literal('review'),
    extracted: partialDraftSchema,
    labelBasis: z.enum(amountBases),
    servingColumn: servingColumnSchema.nullable(),
    /** Null when the photos were transcribed. */
    emptyDraftReason: z.enum(emptyDraftReasons).nullable(),
  }),
  z.object({ status: z.literal('published'), hasPendingCorrection: z.boolean() }),
  z.object({ status: z.literal('rejected'), rejectionReason: z.enum(rejectionReasons) }),
]);
export type ContributionResponse = z.infer<typeof contributionResponseSchema>;

export const submitContributionResponseSchema = productSchema.extend({
  /** True when the draft changes known values, which the product shows only after a moderator approves. */
  hasPendingCorrection: z.boolean(),
});
export type SubmitContributionResponse = z.infer<typeof submitContributionResponseSchema>;
