export { computeScore, getRating, ratingMinScores, type ScoreInput } from './compute-score.ts';
export { defaultScoringRules, scoringRulesSchema, type ScoringRules } from './rules.ts';
export { checkSeals } from './check-seals.ts';
export * from './types.ts';
