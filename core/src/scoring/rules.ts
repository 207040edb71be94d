import { z } from 'zod';

const positiveNumber = z.number().positive();

/** Points grow linearly from 0 at an amount of 0 to `maxPoints` at `maxAmount`. */
const linearWeightSchema = z.strictObject({ maxPoints: positiveNumber, maxAmount: positiveNumber });

export const scoringRulesSchema = z.strictObject({
  version: z.int().positive(),
  sealThresholds: z.strictObject({
    sugarsPercentOfEnergy: positiveNumber,
    saturatedFatPercentOfEnergy: positiveNumber,
    transFatPercentOfEnergy: positiveNumber,
    sodiumMgPerKcal: positiveNumber,
    solidSodiumMg: positiveNumber,
    energyFreeLiquidSodiumMg: positiveNumber,
    /** At or below this energy per 100 g or ml, no comparison divides by energy. */
    energyFreeMaxKcal: z.number().nonnegative(),
  }),
  weights: z.strictObject({
    solidSugars: linearWeightSchema,
    liquidSugars: linearWeightSchema,
    saturatedFat: linearWeightSchema,
    sodium: linearWeightSchema,
    fiber: linearWeightSchema,
    protein: linearWeightSchema,
    additives: z.strictObject({
      highRiskPoints: positiveNumber,
      moderateRiskPoints: positiveNumber,
      maxPoints: positiveNumber,
    }),
    pointsPerSeal: positiveNumber,
  }),
});
export type ScoringRules = z.infer<typeof scoringRulesSchema>;
export type LinearWeight = z.infer<typeof linearWeightSchema>;

export const defaultScoringRules: ScoringRules = {
  version: 1,
  sealThresholds: {
    sugarsPercentOfEnergy: 10,
    saturatedFatPercentOfEnergy: 10,
    transFatPercentOfEnergy: 1,
    sodiumMgPerKcal: 1,
    solidSodiumMg: 300,
    energyFreeLiquidSodiumMg: 40,
    energyFreeMaxKcal: 4,
  },
  weights: {
    solidSugars: { maxPoints: 25, maxAmount: 22.5 },
    liquidSugars: { maxPoints: 25, maxAmount: 11.25 },
    saturatedFat: { maxPoints: 20, maxAmount: 10 },
    sodium: { maxPoints: 20, maxAmount: 900 },
    fiber: { maxPoints: 10, maxAmount: 6 },
    protein: { maxPoints: 5, maxAmount: 8 },
    additives: { highRiskPoints: 15, moderateRiskPoints: 5, maxPoints: 25 },
    pointsPerSeal: 5,
  },
};
