import { expect, it } from 'vitest';
import { buildProduct } from '../../../test/fixtures/build-product.ts';
import { findImprovement } from './find-improvement.ts';

function buildSnack(nutrients, overrides = {}) {
  return buildProduct({ nutrients: { energyKcal: 500, ...nutrients }, ...overrides });
}

it('names the nutrient that gains the most points', () => {
  const improvement = findImprovement(buildSnack({ sugarsG: 20, satFatG: 4 }), buildSnack({ sugarsG: 5 }));
  expect(improvement).toEqual({ kind: 'lessNutrient', key: 'sugars', percent: 75 });
});

it('reports 100% less only for an amount of 0', () => {
  expect(findImprovement(buildSnack({ sugarsG: 50 }), buildSnack({ sugarsG: 0.1 })).percent).toBe(99);
});

it('names a larger bonus', () => {
  const improvement = findImprovement(buildSnack({}), buildSnack({ fiberG: 6 }));
  expect(improvement).toEqual({ kind: 'moreNutrient', key: 'fiber' });
});

it('counts the seals that the alternative avoids', () => {
  const improvement = findImprovement(
    buildSnack({ sodiumMg: 310, transFatG: 1 }),
    buildSnack({ sodiumMg: 290 }),
  );
  expect(improvement).toEqual({ kind: 'fewerSeals', count: 2 });
});

it('names lower-risk additives', () => {
  const product = buildSnack({}, { ingredientsText: 'Cerdo, sal, nitrito de sodio.' });
  expect(findImprovement(product, buildSnack({}))).toEqual({ kind: 'lowerRiskAdditives' });
});

it('does not count an unknown seal as avoided', () => {
  const improvement = findImprovement(buildSnack({ transFatG: 1 }), buildSnack({ transFatG: null }));
  expect(improvement).toEqual({ kind: 'higherScore' });
});

it('claims nothing about the additives of an alternative without an ingredient list', () => {
  const product = buildSnack({}, { ingredientsText: 'Cerdo, sal, nitrito de sodio.' });
  const alternative = buildSnack({}, { ingredientsText: null, declaredTags: { additiveCodes: ['E330'] } });
  expect(findImprovement(product, alternative)).toEqual({ kind: 'higherScore' });
});

it('does not compare an amount per 100 g with one per 100 ml', () => {
  const improvement = findImprovement(
    buildSnack({ sugarsG: 12 }),
    buildSnack({ sugarsG: 1 }, { isLiquid: true }),
  );
  expect(improvement).toEqual({ kind: 'higherScore' });
});
