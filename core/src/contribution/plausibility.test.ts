import { describe, expect, it } from 'vitest';
import { unknownNutrientAmounts } from '../nutrients/index.ts';
import { findPlausibilityWarnings } from './index.ts';

function findWarnings(amounts, servingSize?, servingAmounts?) {
  const servingColumn = servingSize && {
    servingSize,
    amounts: { ...unknownNutrientAmounts, ...servingAmounts },
  };
  return findPlausibilityWarnings({ ...unknownNutrientAmounts, ...amounts }, servingColumn);
}

describe('findPlausibilityWarnings', () => {
  it.each([
    [{ addedSugarsG: 12, sugarsG: 10 }, 'addedSugarsG', 'exceedsSugars', 10],
    [{ sugarsG: 24, carbohydratesG: 20 }, 'sugarsG', 'exceedsCarbohydrates', 20],
    [{ satFatG: 11, transFatG: 0.1, totalFatG: 10 }, 'satFatG', 'exceedsTotalFat', 10],
    [{ satFatG: 9, transFatG: 2, totalFatG: 10 }, 'transFatG', 'exceedsTotalFat', 10],
    [{ totalFatG: 30, carbohydratesG: 80 }, 'carbohydratesG', 'macronutrientsExceedMass', 110],
    [{ energyKcal: 49, totalFatG: 26, carbohydratesG: 58, proteinG: 8 }, 'energyKcal', 'energyMismatch', 498],
  ])('flags %j', (amounts, field, code, referenceAmount) => {
    expect(findWarnings(amounts)).toEqual([{ field, code, referenceAmount }]);
  });

  it.each([
    [{ energyKcal: 498, totalFatG: 26, satFatG: 11, carbohydratesG: 58, sugarsG: 2.4, proteinG: 8 }],
    [{ energyKcal: 2, totalFatG: 0, carbohydratesG: 0, proteinG: 0 }],
    [{ satFatG: 0.1, transFatG: 0.2, totalFatG: 0.3 }],
    [{ energyKcal: 500, sugarsG: 50 }],
  ])('accepts %j', (amounts) => {
    expect(findWarnings(amounts)).toEqual([]);
  });

  it('quotes what the serving column gives', () => {
    expect(findWarnings({ sodiumMg: 1840 }, 35, { sodiumMg: 163 })).toEqual([
      { field: 'sodiumMg', code: 'servingColumnMismatch', referenceAmount: 466 },
    ]);
  });

  it('allows for the rounding of a small serving', () => {
    expect(findWarnings({ sugarsG: 8 }, 5, { sugarsG: 0 })).toEqual([]);
  });
});
