import { z } from 'zod';
import { preparations } from '../api/products.ts';
import { findCategory } from '../categories/index.ts';
import { maxNutrientAmounts, unknownNutrientAmounts } from '../nutrients/index.ts';
import { mapNutrients } from './label-units.ts';

const maxDraftTextLengths = { name: 120, brand: 80, quantity: 40, ingredientsText: 4000 } as const;
const maxServingSize = 5000;

/** The `message` of a field's validation issue is one of these codes, which the app translates. */
export const draftIssueCodes = [
  'required',
  'tooLong',
  'containsUrl',
  'invalidText',
  'unknownCategory',
  'invalidNumber',
  'ambiguousNumber',
  'negative',
  'notPositive',
  'tooLarge',
] as const;
export type DraftIssueCode = (typeof draftIssueCodes)[number];

const urlPattern =
  /:\/\/|\bwww\.|[\p{L}\d]\.(?:[a-z]{2,}\/|(?:com|co|net|org|io|me|ly|app|dev|xyz|info|biz|shop|store|site|online|link|top|club|tv|ru|cn|mx|es)(?![\p{L}\d]))/iu;

/** NUL and lone surrogates cannot be stored; other controls and bidirectional overrides disguise text. */
export const invalidCharacterPattern = /(?![\t\n\r])[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

function containsUrl(text: string): boolean {
  return urlPattern.test(text.normalize('NFKC').replace(/\p{Cf}/gu, ''));
}

function describeTypeIssue(code: DraftIssueCode) {
  return { error: ({ input }: { input?: unknown }) => ((input ?? null) === null ? 'required' : code) };
}

function createDraftTextSchema(maxLength: number) {
  return z
    .string(describeTypeIssue('invalidText'))
    .trim()
    .max(maxLength, { error: 'tooLong', abort: true })
    .refine((text) => text.search(invalidCharacterPattern) === -1, 'invalidText');
}

function createLineSchema(maxLength: number) {
  return createDraftTextSchema(maxLength)
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .refine((text) => !containsUrl(text), 'containsUrl');
}

function createAmountSchema(maxAmount: number) {
  return z.number(describeTypeIssue('invalidNumber')).min(0, 'negative').max(maxAmount, 'tooLarge');
}

/** Outputs null for an absent, null or empty input. */
function allowUnknown<Output>(schema: z.ZodType<Output>) {
  return schema.nullish().transform((value) => (value === undefined || value === '' ? null : value));
}

function isLeafCategory(categoryId: string): boolean {
  return Boolean(findCategory(categoryId)?.parentId);
}

/** The body of `POST /contributions/:id/submit`. Amounts are per 100 g or ml, in stored units. */
export const productDraftSchema = z.object({
  name: createLineSchema(maxDraftTextLengths.name).refine((name) => /[\p{L}\d]/u.test(name), 'required'),
  brand: allowUnknown(createLineSchema(maxDraftTextLengths.brand)),
  categoryId: allowUnknown(
    z.string('unknownCategory').refine((id) => id === '' || isLeafCategory(id), 'unknownCategory'),
  ),
  quantity: allowUnknown(createLineSchema(maxDraftTextLengths.quantity)),
  servingSize: allowUnknown(
    z.number('invalidNumber').positive('notPositive').max(maxServingSize, 'tooLarge'),
  ),
  isLiquid: allowUnknown(z.boolean()),
  preparation: allowUnknown(z.enum(preparations)),
  nutrients: z.object(
    {
      ...mapNutrients((key) => allowUnknown(createAmountSchema(maxNutrientAmounts[key]))),
      energyKcal: createAmountSchema(maxNutrientAmounts.energyKcal),
      /** True when the package declares sweeteners. The ingredient list can reveal them in any case. */
      hasSweeteners: allowUnknown(z.boolean()),
    },
    'required',
  ),
  ingredientsText: allowUnknown(createDraftTextSchema(maxDraftTextLengths.ingredientsText)),
});
export type ProductDraft = z.output<typeof productDraftSchema>;

/** A moderator can also edit an imported product whose energy is unknown. */
export const moderatorDraftSchema = productDraftSchema.extend({
  nutrients: productDraftSchema.shape.nutrients.extend({
    energyKcal: allowUnknown(createAmountSchema(maxNutrientAmounts.energyKcal)),
  }),
});

/** A draft before validation: any field can be unknown or out of range. Every `Product` is one. */
export const partialDraftSchema = z.object({
  name: z.string().nullable(),
  brand: z.string().nullable(),
  categoryId: z.string().nullable(),
  quantity: z.string().nullable(),
  servingSize: z.number().nullable(),
  isLiquid: z.boolean().nullable(),
  preparation: z.enum(preparations).nullable(),
  nutrients: z.object({
    ...mapNutrients(() => z.number().nullable()),
    hasSweeteners: z.boolean().nullable(),
  }),
  ingredientsText: z.string().nullable(),
});
export type PartialDraft = z.infer<typeof partialDraftSchema>;

export const emptyDraft: PartialDraft = {
  name: null,
  brand: null,
  categoryId: null,
  quantity: null,
  servingSize: null,
  isLiquid: null,
  preparation: null,
  nutrients: { ...unknownNutrientAmounts, hasSweeteners: null },
  ingredientsText: null,
};

/** The label's "Por porción" column, in stored units. */
export const servingColumnSchema = z.object({
  servingSize: z.number(),
  amounts: z.object(mapNutrients(() => z.number().nullable())),
});
export type ServingColumn = z.infer<typeof servingColumnSchema>;

export const amountBases = ['per100', 'perServing'] as const;
export type AmountBasis = (typeof amountBases)[number];
