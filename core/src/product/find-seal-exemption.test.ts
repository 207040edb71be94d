import { describe, expect, it } from 'vitest';
import { findCategory } from '../categories/index.ts';
import { unknownNutrientAmounts } from '../nutrients/index.ts';
import { findSealExemption } from './find-seal-exemption.ts';

const span = { start: 0, end: 3 };

const plainAnalysis = {
  isUsable: true,
  isSinglePlainFood: false,
  allergens: [],
  traces: [],
  additives: [],
  sweeteners: [],
  animalIngredients: [],
  addedSalt: [],
  addedSugar: [],
  addedFat: [],
};

/** `findings` is null for a product without an ingredient list. */
function findExemption(categoryId, findings, nutrients = {}) {
  return findSealExemption({
    category: findCategory(categoryId),
    analysis: findings && { ...plainAnalysis, ...findings },
    nutrients: { ...unknownNutrientAmounts, hasSweeteners: null, ...nutrients },
  });
}

describe('findSealExemption with an ingredient list', () => {
  it('exempts one plain food in any category', () => {
    expect(findExemption(null, { isSinglePlainFood: true })).toBe('singleIngredient');
  });

  it('does not exempt one plain food whose table declares added sugars', () => {
    expect(findExemption(null, { isSinglePlainFood: true }, { addedSugarsG: 20 })).toBeNull();
  });

  it('exempts pure honey although its table declares added sugars', () => {
    expect(findExemption('honey', { isSinglePlainFood: true }, { addedSugarsG: 80 })).toBe(
      'singleIngredient',
    );
  });

  it.each(['plainMilk', 'plainYogurt', 'eggs', 'water', 'plainNuts', 'rice', 'oils', 'freshFruit'])(
    'exempts the category %s when the list names no addition',
    (categoryId) => {
      expect(findExemption(categoryId, {})).toBe('minimallyProcessed');
    },
  );

  it('does not exempt a processed category when the list names no addition', () => {
    expect(findExemption('flavoredYogurt', {})).toBeNull();
  });

  it.each(['addedSalt', 'addedSugar', 'addedFat'])('does not exempt plain nuts with %s', (finding) => {
    expect(findExemption('plainNuts', { [finding]: [span] })).toBeNull();
  });

  it('does not exempt plain yogurt with a sweetener', () => {
    expect(findExemption('plainYogurt', {}, { hasSweeteners: true })).toBeNull();
  });

  it('does not exempt plain yogurt whose nutrition table states added sugars', () => {
    expect(findExemption('plainYogurt', {}, { addedSugarsG: 4 })).toBeNull();
  });

  it('does not count the fat of an oil as an addition', () => {
    expect(findExemption('oils', { addedFat: [span] })).toBe('minimallyProcessed');
  });
});

describe('findSealExemption with an unusable ingredient list', () => {
  it('does not accept the list as evidence of one plain food', () => {
    expect(findExemption(null, { isUsable: false, isSinglePlainFood: true })).toBeNull();
  });

  it('does not accept the list as evidence of no addition', () => {
    expect(findExemption('plainNuts', { isUsable: false })).toBeNull();
  });

  it('still counts an addition that the list names', () => {
    expect(findExemption('rice', { isUsable: false, addedSalt: [span] })).toBeNull();
  });
});

describe('findSealExemption without an ingredient list', () => {
  it.each(['salt', 'infantFormula'])('exempts the category %s by name', (categoryId) => {
    expect(findExemption(categoryId, null)).toBe(categoryId);
  });

  it.each(['eggs', 'water', 'rice', 'oils', 'freshVegetables'])('exempts the category %s', (categoryId) => {
    expect(findExemption(categoryId, null)).toBe('minimallyProcessed');
  });

  it.each(['plainYogurt', 'plainNuts', 'popcorn', null])('does not exempt the category %s', (categoryId) => {
    expect(findExemption(categoryId, null)).toBeNull();
  });

  it('exempts plain milk with exactly 6 g of sugars', () => {
    expect(findExemption('plainMilk', null, { sugarsG: 6 })).toBe('minimallyProcessed');
  });

  it.each([6.1, null])('does not exempt plain milk with %s g of sugars', (sugarsG) => {
    expect(findExemption('plainMilk', null, { sugarsG })).toBeNull();
  });
});
