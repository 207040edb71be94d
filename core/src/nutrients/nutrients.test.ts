import { describe, expect, it } from 'vitest';
import { fillImpliedZeros, unknownNutrientAmounts } from './index.ts';

describe('fillImpliedZeros', () => {
  it('sets saturated and trans fat to 0 when total fat is 0', () => {
    const amounts = { ...unknownNutrientAmounts, totalFatG: 0 };

    expect(fillImpliedZeros(amounts)).toEqual({ ...amounts, satFatG: 0, transFatG: 0 });
  });

  it('sets sugars to 0 when carbohydrates are 0', () => {
    const amounts = { ...unknownNutrientAmounts, carbohydratesG: 0 };

    expect(fillImpliedZeros(amounts)).toEqual({ ...amounts, sugarsG: 0 });
  });

  it.each([0.1, null])('leaves the parts unknown when their total is %s', (total) => {
    const amounts = { ...unknownNutrientAmounts, totalFatG: total, carbohydratesG: total };

    expect(fillImpliedZeros(amounts)).toEqual(amounts);
  });

  it('keeps a stated part that contradicts a total of 0', () => {
    expect(fillImpliedZeros({ ...unknownNutrientAmounts, carbohydratesG: 0, sugarsG: 5 }).sugarsG).toBe(5);
  });
});
