import { expect, it } from 'vitest';
import { buildProduct } from '../../../test/fixtures/build-product.ts';
import { emptyHealthProfile } from '../alerts/index.ts';
import { decideRecommendation } from './decide-recommendation.ts';

const milkProfile = { ...emptyHealthProfile, allergens: ['milk'] };
const plain = buildProduct({ name: 'Plain' });
const sweet = buildProduct({ name: 'Sweet', nutrients: { sugarsG: 20, sodiumMg: 90 } });
const incomplete = buildProduct({ name: 'Incomplete', nutrients: { sodiumMg: null } });
const withMilk = buildProduct({ name: 'With milk', ingredientsText: 'Maíz, leche.' });

it('names the product with the highest score as the winner', () => {
  expect(decideRecommendation([sweet, plain], emptyHealthProfile).winner.product).toBe(plain);
});

it('gives the two factors with the largest lead as reasons', () => {
  expect(decideRecommendation([sweet, plain], emptyHealthProfile).reasons).toEqual(['sugars', 'seals']);
});

it('gives only reasons that hold against every other product', () => {
  const salty = buildProduct({ nutrients: { sodiumMg: 150 } });

  expect(decideRecommendation([plain, sweet, salty], emptyHealthProfile).reasons).toEqual(['sodium']);
});

it('does not give an amount that the other product omits as a reason', () => {
  const withFiber = buildProduct({ nutrients: { fiberG: 6, sodiumMg: 90 } });
  const withUnknownFiber = buildProduct({ nutrients: { fiberG: null, sodiumMg: 90 } });

  expect(decideRecommendation([withFiber, withUnknownFiber], emptyHealthProfile).reasons).toEqual([]);
});

it('gives no nutrient as a reason between 100 g and 100 ml', () => {
  const sweetDrink = buildProduct({ isLiquid: true, nutrients: { sugarsG: 10 } });

  expect(decideRecommendation([plain, sweetDrink], emptyHealthProfile).reasons).toEqual(['seals']);
});

it('reports a tie between the products that share the highest score', () => {
  expect(decideRecommendation([plain, sweet, withMilk], emptyHealthProfile)).toMatchObject({
    kind: 'tie',
    leaders: [{ product: plain }, { product: withMilk }],
  });
});

it('is undecided when only one product has a score', () => {
  expect(decideRecommendation([plain, incomplete], emptyHealthProfile).kind).toBe('undecided');
});

it('ranks two scored products and reports the third as unscored', () => {
  expect(decideRecommendation([incomplete, sweet, plain], emptyHealthProfile)).toMatchObject({
    winner: { product: plain },
    unscoredProducts: [incomplete],
  });
});

it('reports the alert that the winner triggers', () => {
  expect(decideRecommendation([withMilk, sweet], milkProfile).winner.alerts).toMatchObject([
    { rule: { id: 'milk' } },
  ]);
});

it('offers the product without alerts when the winner triggers one', () => {
  expect(decideRecommendation([withMilk, sweet], milkProfile).productWithoutAlerts).toBe(sweet);
});

it('does not offer a product that cannot be verified', () => {
  const unverified = buildProduct({ ingredientsText: null, nutrients: { sugarsG: 20 } });

  expect(decideRecommendation([withMilk, unverified], milkProfile).productWithoutAlerts).toBeNull();
});
