import { describe, expect, it } from 'vitest';
import {
  computeDailySodiumPercent,
  convertSugarsToTeaspoons,
  listPortions,
  scaleToPortion,
} from './portions.ts';

const solid = { isLiquid: false, preparation: 'asSold', quantity: '144 g', servingSize: 36 };

function listKinds(overrides) {
  return listPortions({ ...solid, ...overrides }).map(({ kind }) => kind);
}

describe('listPortions', () => {
  it('lists 100 g, the serving and the package', () => {
    expect(listPortions(solid)).toEqual([
      { kind: 'per100', amount: 100, unit: 'g' },
      { kind: 'serving', amount: 36, unit: 'g' },
      { kind: 'package', amount: 144, unit: 'g' },
    ]);
  });

  it('totals a multipack in ml', () => {
    const portions = listPortions({ ...solid, isLiquid: true, quantity: '6 x 200 ml' });
    expect(portions.at(-1)).toEqual({ kind: 'package', amount: 1200, unit: 'ml' });
  });

  it.each([
    ['an unknown serving', { servingSize: null }, ['per100', 'package']],
    ['an unknown package', { quantity: null }, ['per100', 'serving']],
    ['a package without a metric amount', { quantity: '12 unidades' }, ['per100', 'serving']],
    ['a package in ml when the nutrients are per 100 g', { quantity: '1 L' }, ['per100', 'serving']],
    ['the serving and package of a prepared solid', { preparation: 'prepared' }, ['per100']],
    [
      'the package of a prepared drink',
      { preparation: 'prepared', isLiquid: true, quantity: '500 ml' },
      ['per100', 'serving'],
    ],
  ])('omits %s', (_, overrides, expectedKinds) => {
    expect(listKinds(overrides)).toEqual(expectedKinds);
  });
});

it('scales an amount to a portion without floating-point error', () => {
  expect(scaleToPortion(1.1, { kind: 'serving', amount: 30, unit: 'g' })).toBe(0.33);
});

it('counts 4 g of sugars as one teaspoon', () => {
  expect(convertSugarsToTeaspoons(34)).toBe(8.5);
});

it('compares sodium with 2,000 mg a day', () => {
  expect(computeDailySodiumPercent(360)).toBe(18);
});
