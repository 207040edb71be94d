import { bonusKeys, penaltyKeys, type Factor, type FactorKey, type ScoreResult } from '../scoring/index.ts';

export type ScoredResult = Extract<ScoreResult, { status: 'scored' }>;

const levelBands = ['low', 'moderate', 'high', 'veryHigh'] as const;
export type LevelBand = (typeof levelBands)[number];

const maxReasonCount = 2;
const minReasonPoints = { penalties: 5, bonuses: 3 };
const minLargePenaltyPoints = 10;

export interface FactorGroups {
  /** Largest first. */
  penalties: Factor[];
  /** Largest first. */
  bonuses: Factor[];
  /** The factors whose points round to 0. */
  neutral: Factor[];
  /** The factors whose input is unknown. */
  unknownKeys: FactorKey[];
}

/** Rounds the magnitude half up, so that a penalty and a bonus of equal size display the same number. */
export function roundPoints({ points }: Factor): number {
  // Adding 0 converts -0 to 0.
  return Math.sign(points) * Math.round(Math.abs(points)) + 0;
}

/** Returns the quarter of the level bar that contains `level`, which is from 0 to 1. */
export function getLevelBand(level: number): LevelBand {
  return levelBands[Math.floor(level * levelBands.length)] ?? 'veryHigh';
}

export function isBonusKey(key: FactorKey): boolean {
  return bonusKeys.some((bonusKey) => bonusKey === key);
}

export function groupFactors(result: ScoredResult): FactorGroups {
  // A seal count of 0 is unknown while any seal is unconfirmed.
  const isSealCountUnknown = result.seals.length === 0 && result.unknownSeals.length > 0;
  const factors = result.factors.filter(({ key }) => key !== 'seals' || !isSealCountUnknown);
  const sortedFactors = [...factors].sort((left, right) => Math.abs(right.points) - Math.abs(left.points));
  return {
    penalties: sortedFactors.filter((factor) => roundPoints(factor) < 0),
    bonuses: sortedFactors.filter((factor) => roundPoints(factor) > 0),
    neutral: factors.filter((factor) => roundPoints(factor) === 0),
    unknownKeys: [...penaltyKeys, ...bonusKeys].filter(
      (key) => !factors.some((factor) => factor.key === key),
    ),
  };
}

/**
 * Returns up to two factors that explain a score: the largest penalties or, for an excellent product
 * with no seal and no large penalty, the bonuses. Returns null when no factor is large enough to name.
 */
export function findMainReasons(
  result: ScoredResult,
): { kind: 'penalties' | 'bonuses'; keys: FactorKey[] } | null {
  const groups = groupFactors(result);
  const hasLargePenalty = selectMainKeys(groups.penalties, minLargePenaltyPoints).length > 0;
  const hasNoDrawback = result.rating === 'excellent' && result.seals.length === 0 && !hasLargePenalty;
  const kind = hasNoDrawback ? 'bonuses' : 'penalties';
  const keys = selectMainKeys(groups[kind], minReasonPoints[kind]);
  return keys.length > 0 ? { kind, keys } : null;
}

function selectMainKeys(sortedFactors: Factor[], minPoints: number): FactorKey[] {
  return sortedFactors
    .filter((factor) => Math.abs(roundPoints(factor)) >= minPoints)
    .slice(0, maxReasonCount)
    .map(({ key }) => key);
}
