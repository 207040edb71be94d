import { expect, it } from 'vitest';
import { buildProduct } from '../../../test/fixtures/build-product.ts';
import { suggestQuestions } from './suggest-questions.ts';

it("asks about the product's seal", () => {
  const product = buildProduct({ ingredientsText: 'Maíz, azúcar.', nutrients: { sugarsG: 30 } });

  expect(suggestQuestions(product, false)[0]).toEqual({ topic: 'seal', seal: 'sugars' });
});

it('asks about the riskiest additive', () => {
  const product = buildProduct({ additiveCodes: ['E322', 'E102'] });

  expect(suggestQuestions(product, false)[0]).toMatchObject({ name: { es: 'Tartrazina' } });
});

it('asks about the alternatives when there are some', () => {
  expect(suggestQuestions(buildProduct(), true)).toContainEqual({ topic: 'alternatives' });
});

it('asks only general questions about a product without seals, additives or alternatives', () => {
  expect(suggestQuestions(buildProduct(), false)).toEqual([
    { topic: 'score' },
    { topic: 'allergens' },
    { topic: 'lunchbox' },
  ]);
});

it('asks why an incomplete product has no score', () => {
  const product = buildProduct({ nutrients: { sodiumMg: null } });

  expect(suggestQuestions(product, false)).toContainEqual({ topic: 'missingScore' });
});
