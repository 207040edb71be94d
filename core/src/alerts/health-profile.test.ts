import { describe, expect, it } from 'vitest';
import {
  emptyHealthProfile,
  healthProfileSchema,
  isProfileEmpty,
  maxAvoidedIngredientCount,
  maxAvoidedIngredientLength,
} from './index.ts';

describe('healthProfileSchema', () => {
  it('trims an avoided ingredient', () => {
    const profile = healthProfileSchema.parse({ ...emptyHealthProfile, avoidedIngredients: [' apio '] });

    expect(profile.avoidedIngredients).toEqual(['apio']);
  });

  it.each([
    ['an unknown allergen', { allergens: ['celery'] }],
    ['a blank avoided ingredient', { avoidedIngredients: [' '] }],
    ['an overlong avoided ingredient', { avoidedIngredients: ['a'.repeat(maxAvoidedIngredientLength + 1)] }],
    [
      'too many avoided ingredients',
      { avoidedIngredients: Array(maxAvoidedIngredientCount + 1).fill('apio') },
    ],
  ])('rejects %s', (_description, fields) => {
    expect(healthProfileSchema.safeParse({ ...emptyHealthProfile, ...fields }).success).toBe(false);
  });
});

describe('isProfileEmpty', () => {
  it('is true without any rule', () => {
    expect(isProfileEmpty(emptyHealthProfile)).toBe(true);
  });

  it('is false with only an avoided ingredient', () => {
    expect(isProfileEmpty({ ...emptyHealthProfile, avoidedIngredients: ['apio'] })).toBe(false);
  });
});
