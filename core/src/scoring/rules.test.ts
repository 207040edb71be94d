import { describe, expect, it } from 'vitest';
import { defaultScoringRules, scoringRulesSchema } from './index.ts';

describe('scoringRulesSchema', () => {
  it('accepts the default rules', () => {
    expect(scoringRulesSchema.parse(defaultScoringRules)).toEqual(defaultScoringRules);
  });

  it('rejects a range of 0, by which the formula would divide', () => {
    const weights = { ...defaultScoringRules.weights, sodium: { maxPoints: 20, maxAmount: 0 } };

    expect(scoringRulesSchema.safeParse({ ...defaultScoringRules, weights }).success).toBe(false);
  });

  it('rejects a misspelled threshold', () => {
    const sealThresholds = { ...defaultScoringRules.sealThresholds, solidSodium: 200 };

    expect(scoringRulesSchema.safeParse({ ...defaultScoringRules, sealThresholds }).success).toBe(false);
  });
});
