import { describe, expect, it } from 'vitest';
import { categories, findCategory, leafCategories, notRatedReasons } from './index.ts';

describe('categories', () => {
  it('has unique ids', () => {
    expect(new Set(categories.map(({ id }) => id)).size).toBe(categories.length);
  });

  it('has exactly two levels', () => {
    expect(leafCategories.filter(({ parentId }) => findCategory(parentId)?.parentId !== null)).toEqual([]);
  });

  it.each(notRatedReasons)('has a leaf that is not rated because it is %s', (reason) => {
    expect(leafCategories.map(({ notRatedReason }) => notRatedReason)).toContain(reason);
  });

  it.each(['flavoredMilk', 'flavoredYogurt', 'flavoredWater', 'seasonedNuts', 'cannedVegetables'])(
    'does not mark %s as minimally processed',
    (id) => {
      expect(findCategory(id)).not.toHaveProperty('minimallyProcessedKind');
    },
  );

  it('gives a leaf the illustration of its parent by default', () => {
    expect(findCategory('sodas').illustration).toBe(findCategory('beverages').illustration);
  });
});

describe('findCategory', () => {
  it.each([null, 'missing', 'constructor'])('returns undefined for %s', (id) => {
    expect(findCategory(id)).toBeUndefined();
  });
});
