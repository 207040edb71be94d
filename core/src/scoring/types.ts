import { z } from 'zod';
import { notRatedReasons } from '../categories/types.ts';
import { nutrientKeys } from '../nutrients/index.ts';

/** In the order in which seals are displayed. */
export const sealTypes = ['sodium', 'sugars', 'saturatedFat', 'transFat', 'sweeteners'] as const;
export type SealType = (typeof sealTypes)[number];

export const ratings = ['excellent', 'good', 'mediocre', 'poor'] as const;
export type Rating = (typeof ratings)[number];

export const penaltyKeys = ['sugars', 'saturatedFat', 'sodium', 'additives', 'seals'] as const;
export const bonusKeys = ['fiber', 'protein'] as const;
export type FactorKey = Factor['key'];

const factorSchema = z.object({
  key: z.enum([...penaltyKeys, ...bonusKeys]),
  /** The amount per 100 g or ml, or the count of additives or seals. */
  value: z.number(),
  /** Negative for a penalty. */
  points: z.number(),
  /** The magnitude of `points` as a share of the factor's maximum, from 0 to 1. */
  level: z.number(),
});
export type Factor = z.infer<typeof factorSchema>;

const sealFields = {
  seals: z.array(z.enum(sealTypes)),
  unknownSeals: z.array(z.enum(sealTypes)),
  computedVersion: z.int(),
};

export const scoreResultSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('scored'),
    score: z.int().min(0).max(100),
    rating: z.enum(ratings),
    /** A factor whose input is unknown is absent. */
    factors: z.array(factorSchema),
    ...sealFields,
  }),
  z.object({ status: z.enum(['incomplete', 'notRated']), ...sealFields }),
]);
export type ScoreResult = z.infer<typeof scoreResultSchema>;

/** One comparison behind a seal: the seal applies when `value` >= `threshold`. */
const sealComparisonSchema = z.object({
  seal: z.enum(sealTypes),
  nutrient: z.enum(nutrientKeys),
  unit: z.enum(['percentOfEnergy', 'mgPerKcal', 'mgPer100']),
  value: z.number(),
  threshold: z.number(),
});
export type SealComparison = z.infer<typeof sealComparisonSchema>;

export const sealExemptions = ['singleIngredient', 'minimallyProcessed', 'salt', 'infantFormula'] as const;
export type SealExemption = (typeof sealExemptions)[number];

/** The explanation of a `ScoreResult`. */
export const scoreDetailsSchema = z.object({
  /** True without a usable ingredient list: additives and sweeteners may be missing. */
  isProvisional: z.boolean(),
  /** The unknown nutrients that prevent a score. */
  missingNutrients: z.array(z.enum(nutrientKeys)),
  notRatedReason: z.enum(notRatedReasons).nullable(),
  sealExemption: z.enum(sealExemptions).nullable(),
  sealComparisons: z.array(sealComparisonSchema),
});
export type ScoreDetails = z.infer<typeof scoreDetailsSchema>;
