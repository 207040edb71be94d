import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { additiveRisks } from '../additives/index.ts';
import { unknownNutrientAmounts } from '../nutrients/index.ts';
import { computeScore, defaultScoringRules, getRating, scoreResultSchema } from './index.ts';

/** Scores 100. The energy is high, so that moderate amounts of a nutrient add no seal. */
const defaultNutrients = {
  ...unknownNutrientAmounts,
  energyKcal: 900,
  satFatG: 0,
  transFatG: 0,
  sugarsG: 0,
  addedSugarsG: 0,
  sodiumMg: 0,
  hasSweeteners: false,
};

function scoreProduct(nutrients, overrides = {}, rules = defaultScoringRules) {
  const input = {
    nutrients: { ...defaultNutrients, ...nutrients },
    isLiquid: false,
    additiveRisks: [],
    hasUsableIngredientList: true,
    sealExemption: null,
    notRatedReason: null,
    ...overrides,
  };
  const { scoreResult, scoreDetails } = computeScore(input, rules);
  return { ...scoreResult, ...scoreDetails };
}

function findPoints({ factors }, factorKey) {
  return factors.find(({ key }) => key === factorKey)?.points;
}

describe('factors', () => {
  it.each([
    ['sugars', 'sugarsG', 22.5, -25],
    ['saturatedFat', 'satFatG', 10, -20],
    ['sodium', 'sodiumMg', 900, -20],
    ['fiber', 'fiberG', 6, 10],
    ['protein', 'proteinG', 8, 5],
  ])('%s grows linearly with %s up to %s, then stays at %s points', (key, nutrient, maxAmount, maxPoints) => {
    const points = [0, 0.5, 1, 2].map((share) =>
      findPoints(scoreProduct({ [nutrient]: share * maxAmount }), key),
    );

    expect(points).toEqual([0, maxPoints / 2, maxPoints, maxPoints]);
  });

  it('halves only the sugars range for a liquid', () => {
    const result = scoreProduct({ sugarsG: 5.625, satFatG: 5, sodiumMg: 450 }, { isLiquid: true });

    expect(['sugars', 'saturatedFat', 'sodium'].map((key) => findPoints(result, key))).toEqual([
      -12.5, -10, -10,
    ]);
  });

  it('reports the amount and level of a factor', () => {
    expect(scoreProduct({ sugarsG: 9 }).factors).toContainEqual({
      key: 'sugars',
      value: 9,
      points: -10,
      level: 0.4,
    });
  });

  it.each([
    [['high'], -15],
    [['moderate', 'moderate'], -10],
    [['high', 'moderate'], -20],
    [['high', 'high'], -25],
    [['limited', 'none', 'notAssessed'], 0],
  ])('gives additives of risk %j %s points', (risks, expectedPoints) => {
    expect(findPoints(scoreProduct({}, { additiveRisks: risks }), 'additives')).toBe(expectedPoints);
  });

  it('subtracts 5 points for each seal', () => {
    expect(scoreProduct({ transFatG: 2, hasSweeteners: true }).score).toBe(90);
  });

  it('subtracts nothing for an unknown seal', () => {
    expect(scoreProduct({ transFatG: null })).toMatchObject({ score: 100, unknownSeals: ['transFat'] });
  });

  it('gives no bonus for unknown fiber and protein', () => {
    expect(scoreProduct({ sugarsG: 9, fiberG: null, proteinG: null }).score).toBe(90);
  });

  it('gives an exempt product no seal and no seal penalty', () => {
    const result = scoreProduct({ energyKcal: 60, satFatG: 2 }, { sealExemption: 'minimallyProcessed' });

    expect(result).toMatchObject({ score: 96, seals: [], sealExemption: 'minimallyProcessed' });
  });
});

describe('total', () => {
  it('rounds half up', () => {
    expect(scoreProduct({ satFatG: 0.75 }).score).toBe(99);
  });

  it('rounds once, after adding the factors', () => {
    const nutrientsOfPenalty04 = { sugarsG: 0.36, satFatG: 0.2, sodiumMg: 18 };

    expect(scoreProduct(nutrientsOfPenalty04).score).toBe(99);
  });

  it('is clamped to 100', () => {
    expect(scoreProduct({ fiberG: 6, proteinG: 8 }).score).toBe(100);
  });

  it('is clamped to 0', () => {
    const nutrients = { sugarsG: 40, addedSugarsG: 40, satFatG: 20, sodiumMg: 900 };

    expect(scoreProduct(nutrients, { additiveRisks: ['high', 'high'] }).score).toBe(0);
  });

  it('uses the weights and version of the given rules', () => {
    const rules = {
      ...defaultScoringRules,
      version: 2,
      weights: { ...defaultScoringRules.weights, pointsPerSeal: 8 },
    };

    expect(scoreProduct({ hasSweeteners: true }, {}, rules)).toMatchObject({ score: 92, computedVersion: 2 });
  });
});

describe('rating', () => {
  it('acceptance check 5: rating band', () => {
    expect(scoreProduct({ sugarsG: 22.5, satFatG: 0.5 })).toMatchObject({ score: 74, rating: 'good' });
  });

  it('comes from the rounded score', () => {
    expect(scoreProduct({ sugarsG: 22.5, satFatG: 0.25 })).toMatchObject({ score: 75, rating: 'excellent' });
  });

  it.each([
    ['excellent', 75, 100],
    ['good', 50, 74],
    ['mediocre', 25, 49],
    ['poor', 0, 24],
  ])('is %s from %s to %s', (rating, minScore, maxScore) => {
    expect([getRating(minScore), getRating(maxScore)]).toEqual([rating, rating]);
  });
});

describe('status', () => {
  it.each(['energyKcal', 'sodiumMg', 'sugarsG', 'satFatG'])(
    'is incomplete when %s is unknown',
    (nutrient) => {
      expect(scoreProduct({ [nutrient]: null })).toMatchObject({
        status: 'incomplete',
        missingNutrients: [nutrient],
      });
    },
  );

  it('is scored when totals of 0 imply the unknown sugars and saturated fat', () => {
    expect(scoreProduct({ totalFatG: 0, satFatG: null, carbohydratesG: 0, sugarsG: null }).status).toBe(
      'scored',
    );
  });

  it('keeps the computable seals of an incomplete product', () => {
    expect(scoreProduct({ sodiumMg: null, satFatG: 20 }).seals).toEqual(['saturatedFat']);
  });

  it('is notRated, not incomplete, when both apply', () => {
    const result = scoreProduct({ energyKcal: null }, { notRatedReason: 'honey' });

    expect(result).toMatchObject({ status: 'notRated', notRatedReason: 'honey' });
  });

  it('is provisional without a usable ingredient list', () => {
    expect(scoreProduct({}, { hasUsableIngredientList: false }).isProvisional).toBe(true);
  });

  it('omits the additives factor, instead of reporting 0, without a usable ingredient list', () => {
    expect(findPoints(scoreProduct({}, { hasUsableIngredientList: false }), 'additives')).toBeUndefined();
  });
});

describe('properties', () => {
  const propertyOptions = { seed: 810, numRuns: 1000 };
  const buildAmounts = (max) => fc.nat(max * 10).map((tenths) => tenths / 10);
  const nutrientRecords = fc.record({
    energyKcal: fc.oneof(buildAmounts(10), buildAmounts(950)),
    satFatG: buildAmounts(20),
    transFatG: fc.option(buildAmounts(2)),
    sugarsG: buildAmounts(40),
    addedSugarsG: fc.option(buildAmounts(40)),
    sodiumMg: buildAmounts(1500),
    fiberG: fc.option(buildAmounts(12)),
    proteinG: fc.option(buildAmounts(20)),
    hasSweeteners: fc.option(fc.boolean()),
  });
  const inputRecords = fc.record({
    isLiquid: fc.boolean(),
    additiveRisks: fc.array(fc.constantFrom(...additiveRisks), { maxLength: 6 }),
    hasUsableIngredientList: fc.boolean(),
  });

  it('always returns an integer from 0 to 100 with finite factors', () => {
    fc.assert(
      fc.property(nutrientRecords, inputRecords, (nutrients, input) => {
        expect(scoreResultSchema.parse(scoreProduct(nutrients, input)).status).toBe('scored');
      }),
      propertyOptions,
    );
  });

  it.each(['sugarsG', 'satFatG', 'sodiumMg'])('never raises the score for more %s', (nutrient) => {
    fc.assert(
      fc.property(nutrientRecords, inputRecords, buildAmounts(30), (nutrients, input, increase) => {
        const increasedNutrients = { ...nutrients, [nutrient]: nutrients[nutrient] + increase };

        expect(scoreProduct(increasedNutrients, input).score).toBeLessThanOrEqual(
          scoreProduct(nutrients, input).score,
        );
      }),
      propertyOptions,
    );
  });
});
