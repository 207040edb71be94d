import { describe, expect, it } from 'vitest';
import { buildProduct } from '../../../test/fixtures/build-product.ts';
import { findMainReasons, getLevelBand, groupFactors, roundPoints } from './factors.ts';

function scoreNutrients(nutrients) {
  return buildProduct({ nutrients: { energyKcal: 500, ...nutrients } }).scoreResult;
}

const listKeys = (factors) => factors.map(({ key }) => key);

describe('groupFactors', () => {
  it('sorts the penalties largest first', () => {
    const { penalties } = groupFactors(scoreNutrients({ sugarsG: 2, satFatG: 5, sodiumMg: 270 }));
    expect(listKeys(penalties)).toEqual(['saturatedFat', 'sodium', 'sugars']);
  });

  it('sorts the bonuses largest first', () => {
    const { bonuses } = groupFactors(scoreNutrients({ fiberG: 1, proteinG: 8 }));
    expect(listKeys(bonuses)).toEqual(['protein', 'fiber']);
  });

  it('treats a factor whose points round to 0 as neutral', () => {
    expect(listKeys(groupFactors(scoreNutrients({ sodiumMg: 10 })).neutral)).toContain('sodium');
  });

  it('lists a factor without an input as unknown', () => {
    expect(groupFactors(scoreNutrients({ fiberG: null })).unknownKeys).toEqual(['fiber']);
  });

  it('lists additives and seals as unknown without an ingredient list or a confirmed seal', () => {
    const { scoreResult } = buildProduct({ ingredientsText: null });
    expect(groupFactors(scoreResult).unknownKeys).toEqual(['additives', 'seals']);
  });

  it('keeps the penalty of a confirmed seal while another is unconfirmed', () => {
    const { penalties } = groupFactors(scoreNutrients({ sodiumMg: 400, transFatG: null }));
    expect(listKeys(penalties)).toContain('seals');
  });
});

describe('findMainReasons', () => {
  it('names the two largest penalties', () => {
    const result = scoreNutrients({ sugarsG: 34, satFatG: 9, sodiumMg: 360 });
    expect(findMainReasons(result)).toEqual({ kind: 'penalties', keys: ['sugars', 'saturatedFat'] });
  });

  it('names the bonuses of an excellent product', () => {
    const result = scoreNutrients({ sugarsG: 6, fiberG: 6, proteinG: 8 });
    expect(findMainReasons(result)).toEqual({ kind: 'bonuses', keys: ['fiber', 'protein'] });
  });

  it('names the penalties of an excellent product that has a seal', () => {
    const result = scoreNutrients({ sodiumMg: 400, fiberG: 6 });
    expect(findMainReasons(result)).toEqual({ kind: 'penalties', keys: ['sodium', 'seals'] });
  });

  it('names a large penalty of an excellent product', () => {
    const result = scoreNutrients({ sugarsG: 12, fiberG: 6 });
    expect(findMainReasons(result)).toEqual({ kind: 'penalties', keys: ['sugars'] });
  });

  it('names nothing when every factor is small', () => {
    expect(findMainReasons(scoreNutrients({ sugarsG: 1, proteinG: 1 }))).toBeNull();
  });
});

it.each([
  [-2.5, -3],
  [2.5, 3],
  [-0.2, 0],
])('rounds %d points to %d', (points, expected) => {
  expect(roundPoints({ points })).toBe(expected);
});

it.each([
  [0, 'low'],
  [0.25, 'moderate'],
  [0.74, 'high'],
  [1, 'veryHigh'],
])('puts level %d in band %s', (level, expected) => {
  expect(getLevelBand(level)).toBe(expected);
});
