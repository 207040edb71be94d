import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { unknownNutrientAmounts } from '../nutrients/index.ts';
import { checkSeals, defaultScoringRules } from './index.ts';

const nutrientsWithoutSeals = {
  ...unknownNutrientAmounts,
  energyKcal: 400,
  satFatG: 0,
  transFatG: 0,
  sugarsG: 0,
  sodiumMg: 0,
  hasSweeteners: false,
};

function checkProduct({ isLiquid = false, ...nutrients }, thresholds = defaultScoringRules.sealThresholds) {
  return checkSeals({ nutrients: { ...nutrientsWithoutSeals, ...nutrients }, isLiquid }, thresholds);
}

describe('checkSeals', () => {
  it('acceptance check 4: seal calculation', () => {
    const { seals, comparisons } = checkProduct({ energyKcal: 400, satFatG: 12 });

    expect(seals).toEqual(['saturatedFat']);
    expect(comparisons).toContainEqual({
      seal: 'saturatedFat',
      nutrient: 'satFatG',
      unit: 'percentOfEnergy',
      value: 27,
      threshold: 10,
    });
  });

  it('lists the seals in display order', () => {
    const { seals } = checkProduct({
      sodiumMg: 500,
      sugarsG: 30,
      satFatG: 9,
      transFatG: 1,
      hasSweeteners: true,
    });

    expect(seals).toEqual(['sodium', 'sugars', 'saturatedFat', 'transFat', 'sweeteners']);
  });

  it('applies the thresholds that it is given', () => {
    const thresholds = { ...defaultScoringRules.sealThresholds, solidSodiumMg: 200 };

    expect(checkProduct({ sodiumMg: 200 }, thresholds).seals).toEqual(['sodium']);
  });
});

describe.each([
  ['sugars', '10% of energy', { energyKcal: 400 }, 'sugarsG', 10],
  ['saturatedFat', '10% of energy', { energyKcal: 90 }, 'satFatG', 1],
  ['transFat', '1% of energy', { energyKcal: 90 }, 'transFatG', 0.1],
  ['sodium', '1 mg/kcal', { energyKcal: 150 }, 'sodiumMg', 150],
  ['sodium', '1 mg/kcal in a liquid', { energyKcal: 5, isLiquid: true }, 'sodiumMg', 5],
  ['sodium', '300 mg/100 g', { energyKcal: 500 }, 'sodiumMg', 300],
  ['sodium', '300 mg/100 g without energy', { energyKcal: 0 }, 'sodiumMg', 300],
  ['sodium', '40 mg/100 ml without energy', { energyKcal: 4, isLiquid: true }, 'sodiumMg', 40],
])('the %s seal at %s', (seal, _limit, product, nutrient, boundary) => {
  it('applies at exactly the threshold', () => {
    expect(checkProduct({ ...product, [nutrient]: boundary }).seals).toEqual([seal]);
  });

  it('does not apply just below the threshold', () => {
    expect(checkProduct({ ...product, [nutrient]: boundary - 0.001 }).seals).toEqual([]);
  });
});

describe('seal inputs', () => {
  it('loses no exact boundary to floating point', () => {
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 1000 }), (hundredths) => {
        const product = {
          energyKcal: (hundredths * 9) / 10,
          satFatG: hundredths / 100,
          transFatG: hundredths / 1000,
        };

        expect(checkProduct(product).seals).toEqual(['saturatedFat', 'transFat']);
      }),
      { seed: 810, numRuns: 1000 },
    );
  });

  it('uses added sugars instead of total sugars when they are known', () => {
    expect(checkProduct({ sugarsG: 50, addedSugarsG: 0 }).seals).toEqual([]);
  });

  it('does not apply 300 mg/100 g to a liquid', () => {
    expect(checkProduct({ energyKcal: 500, sodiumMg: 400, isLiquid: true }).seals).toEqual([]);
  });

  it('does not apply 40 mg/100 ml to a liquid with energy', () => {
    expect(checkProduct({ energyKcal: 60, sodiumMg: 50, isLiquid: true }).seals).toEqual([]);
  });

  it.each([0, 4])('divides nothing by an energy of %s kcal', (energyKcal) => {
    const product = { energyKcal, sugarsG: 0.5, satFatG: 0.1, transFatG: null, sodiumMg: 10, isLiquid: true };

    expect(checkProduct(product)).toMatchObject({ seals: [], unknownSeals: [] });
  });
});

describe('unknown seals', () => {
  it.each([
    ['sodium', 'sodiumMg'],
    ['sugars', 'sugarsG'],
    ['saturatedFat', 'satFatG'],
    ['transFat', 'transFatG'],
    ['sweeteners', 'hasSweeteners'],
  ])('lists %s when %s is unknown', (seal, nutrient) => {
    expect(checkProduct({ [nutrient]: null })).toMatchObject({ seals: [], unknownSeals: [seal] });
  });

  it('lists every nutrient above 0 when energy is unknown', () => {
    const { unknownSeals } = checkProduct({ energyKcal: null, sodiumMg: 100, sugarsG: 5, satFatG: 0 });

    expect(unknownSeals).toEqual(['sodium', 'sugars']);
  });

  it('applies 300 mg/100 g when energy is unknown', () => {
    expect(checkProduct({ energyKcal: null, sodiumMg: 300 }).seals).toEqual(['sodium']);
  });
});

describe('reference products', () => {
  it.each([
    ['an energy drink', true, 26, 12, 4.9, 0, true, ['sugars', 'sweeteners']],
    ['a citrus drink', true, 18, 29, 4.5, 0, true, ['sodium', 'sugars', 'sweeteners']],
    ['a corn snack', false, 541, 466, 0, 13, false, ['sodium', 'saturatedFat']],
    ['potato chips at 9.89% saturated fat', false, 555, 265, 0.1, 6.1, false, []],
  ])(
    'gives the expected seals to %s',
    (_name, isLiquid, energyKcal, sodiumMg, addedSugarsG, satFatG, hasSweeteners, expected) => {
      const product = { isLiquid, energyKcal, sodiumMg, addedSugarsG, satFatG, hasSweeteners };

      expect(checkProduct(product).seals).toEqual(expected);
    },
  );
});
