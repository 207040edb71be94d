import { describe, expect, it } from 'vitest';
import { buildProduct } from '../../../test/fixtures/build-product.ts';
import { emptyHealthProfile, selectAlternatives, type HealthProfile } from './index.ts';

const milkProfile: HealthProfile = { ...emptyHealthProfile, allergens: ['milk'] };

describe('selectAlternatives', () => {
  it('fills five in order after leaving out those with the allergen', () => {
    const products = [...'abcdefg'].map((name) =>
      buildProduct({ name, ingredientsText: name === 'b' ? 'Leche, sal' : 'Maíz, sal' }),
    );

    expect(selectAlternatives(products, milkProfile).map(({ name }) => name)).toEqual([...'acdef']);
  });

  it.each([
    ['no ingredient list', { ingredientsText: null }],
    ['a trace warning', { ingredientsText: 'Maíz, sal. Puede contener leche.' }],
    ['a list that awaits moderation', { hasUnmoderatedIngredients: true }],
  ])('does not offer a product with %s to a user with an allergy', (_description, overrides) => {
    expect(selectAlternatives([buildProduct(overrides)], milkProfile)).toEqual([]);
  });

  it('does not offer an unverified product to a user with celiac disease', () => {
    const profile: HealthProfile = { ...emptyHealthProfile, conditions: ['celiac'] };

    expect(selectAlternatives([buildProduct({ ingredientsText: null })], profile)).toEqual([]);
  });

  it('does not offer a product that triggers a diet', () => {
    const profile: HealthProfile = { ...emptyHealthProfile, diets: ['lowSodium'] };

    expect(selectAlternatives([buildProduct({ nutrients: { sodiumMg: 150 } })], profile)).toEqual([]);
  });

  it('offers a product for which a diet cannot be verified', () => {
    const profile: HealthProfile = { ...emptyHealthProfile, diets: ['vegan'] };

    expect(selectAlternatives([buildProduct({ ingredientsText: null })], profile)).toHaveLength(1);
  });
});
