import type { AdditiveRisk } from '../additives/types.ts';
import type { NotRatedReason } from '../categories/types.ts';
import { fillImpliedZeros, removeFloatError, type Nutrients } from '../nutrients/index.ts';
import { checkSeals, type SealResult } from './check-seals.ts';
import type { LinearWeight, ScoringRules } from './rules.ts';
import {
  ratings,
  sealTypes,
  type Factor,
  type FactorKey,
  type Rating,
  type ScoreDetails,
  type ScoreResult,
  type SealExemption,
} from './types.ts';

export interface ScoreInput {
  nutrients: Nutrients;
  isLiquid: boolean;
  /** One entry for each distinct additive. */
  additiveRisks: AdditiveRisk[];
  hasUsableIngredientList: boolean;
  sealExemption: SealExemption | null;
  notRatedReason: NotRatedReason | null;
}

export const ratingMinScores: Record<Rating, number> = { excellent: 75, good: 50, mediocre: 25, poor: 0 };

/** Reading any of these as 0 when it is unknown would inflate the score. */
const requiredNutrients = ['energyKcal', 'satFatG', 'sugarsG', 'sodiumMg'] as const;

const exemptSealResult: SealResult = { seals: [], unknownSeals: [], comparisons: [] };

export function getRating(score: number): Rating {
  return ratings.find((rating) => score >= ratingMinScores[rating]) ?? 'poor';
}

export function computeScore(
  rawInput: ScoreInput,
  rules: ScoringRules,
): { scoreResult: ScoreResult; scoreDetails: ScoreDetails } {
  const input = { ...rawInput, nutrients: fillImpliedZeros(rawInput.nutrients) };
  const { seals, unknownSeals, comparisons } = input.sealExemption
    ? exemptSealResult
    : checkSeals(input, rules.sealThresholds);
  const sealFields = { seals, unknownSeals, computedVersion: rules.version };
  const scoreDetails: ScoreDetails = {
    isProvisional: !input.hasUsableIngredientList,
    missingNutrients: requiredNutrients.filter((key) => input.nutrients[key] === null),
    notRatedReason: input.notRatedReason,
    sealExemption: input.sealExemption,
    sealComparisons: comparisons,
  };

  if (input.notRatedReason) return { scoreResult: { status: 'notRated', ...sealFields }, scoreDetails };
  if (scoreDetails.missingNutrients.length > 0) {
    return { scoreResult: { status: 'incomplete', ...sealFields }, scoreDetails };
  }

  const factors = computeFactors(input, seals.length, rules.weights);
  const total = factors.reduce((sum, factor) => sum + factor.points, 100);
  const score = Math.min(100, Math.max(0, Math.round(removeFloatError(total))));
  return {
    scoreResult: {
      status: 'scored',
      score,
      rating: getRating(score),
      factors: factors.map(roundFactor),
      ...sealFields,
    },
    scoreDetails,
  };
}

function computeFactors(input: ScoreInput, sealCount: number, weights: ScoringRules['weights']): Factor[] {
  const { nutrients } = input;
  const sugarsWeight = input.isLiquid ? weights.liquidSugars : weights.solidSugars;
  const sealsWeight = { maxPoints: weights.pointsPerSeal * sealTypes.length, maxAmount: sealTypes.length };
  return [
    computeLinearFactor('sugars', nutrients.sugarsG, sugarsWeight, -1),
    computeLinearFactor('saturatedFat', nutrients.satFatG, weights.saturatedFat, -1),
    computeLinearFactor('sodium', nutrients.sodiumMg, weights.sodium, -1),
    computeAdditivesFactor(input, weights.additives),
    computeLinearFactor('seals', sealCount, sealsWeight, -1),
    computeLinearFactor('fiber', nutrients.fiberG, weights.fiber, 1),
    computeLinearFactor('protein', nutrients.proteinG, weights.protein, 1),
  ].filter((factor) => factor !== null);
}

function computeLinearFactor(
  key: FactorKey,
  value: number | null,
  weight: LinearWeight,
  sign: 1 | -1,
): Factor | null {
  if (value === null) return null;
  const level = Math.min(1, value / weight.maxAmount);
  return { key, value, points: sign * level * weight.maxPoints, level };
}

function computeAdditivesFactor(
  input: ScoreInput,
  weight: ScoringRules['weights']['additives'],
): Factor | null {
  const { additiveRisks } = input;
  if (!input.hasUsableIngredientList && additiveRisks.length === 0) return null;

  const countRisk = (risk: AdditiveRisk) => additiveRisks.filter((candidate) => candidate === risk).length;
  const uncappedPenalty =
    countRisk('high') * weight.highRiskPoints + countRisk('moderate') * weight.moderateRiskPoints;
  const penalty = Math.min(weight.maxPoints, uncappedPenalty);
  return {
    key: 'additives',
    value: additiveRisks.length,
    points: -penalty,
    level: penalty / weight.maxPoints,
  };
}

/** Shortens the stored values after the score has been computed from the exact ones. */
function roundFactor(factor: Factor): Factor {
  // Adding 0 converts -0 to 0.
  const roundToHundredths = (value: number) => Math.round(value * 100) / 100 + 0;
  return { ...factor, points: roundToHundredths(factor.points), level: roundToHundredths(factor.level) };
}
