import { parseBarcode } from '@pilas/core/barcode';
import { findPlausibilityWarnings } from '@pilas/core/contribution';
import { assessProduct } from '@pilas/core/product';
import { defaultScoringRules, ratings, sealTypes } from '@pilas/core/scoring';
import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../server/test/test-database.ts';
import { sampleBarcodes, sampleProducts, seedSampleCatalog } from './index.ts';

const products = sampleProducts.map((record) => ({
  ...record,
  ...assessProduct(record, defaultScoringRules),
}));

function findSample(name) {
  return products.find(({ barcode }) => barcode === sampleBarcodes[name]);
}

function listAlternatives({ categoryId, scoreResult }) {
  return products.filter(
    (other) => other.categoryId === categoryId && other.scoreResult.score >= scoreResult.score + 10,
  );
}

describe('sampleProducts', () => {
  it('uses only valid barcodes of the range 952', () => {
    const barcodes = [...products.map(({ barcode }) => barcode), sampleBarcodes.unknown];

    expect(
      barcodes.filter((code) => !code.startsWith('952') || parseBarcode(code).status !== 'valid'),
    ).toEqual([]);
  });

  it('has plausible nutrition tables', () => {
    const foods = products.filter(({ categoryId }) => categoryId !== 'alcoholicDrinks');

    expect(foods.flatMap(({ nutrients }) => findPlausibilityWarnings(nutrients))).toEqual([]);
  });

  it('has recognized ingredient lists, except for one', () => {
    const unrecognized = products.filter(
      ({ ingredientsText, scoreDetails }) => ingredientsText && scoreDetails.isProvisional,
    );

    expect(unrecognized.map(({ barcode }) => barcode)).toEqual([sampleBarcodes.unrecognizedList]);
  });

  it.each(ratings)('has a product rated %s', (rating) => {
    expect(findSample(rating).scoreResult.rating).toBe(rating);
  });

  it.each(
    Object.entries({
      filledCookies: {
        scoreResult: { score: 35, seals: ['sodium', 'sugars', 'saturatedFat'] },
        allergenTags: ['gluten', 'milk', 'soy'],
        traceTags: ['peanut'],
        additiveCodes: ['E322', 'E150d', 'E129'],
      },
      fiveSeals: { scoreResult: { seals: sealTypes } },
      sweeteners: { scoreResult: { seals: ['sweeteners'] } },
      exempt: { scoreDetails: { sealExemption: expect.any(String) } },
      provisional: { scoreResult: { status: 'scored' }, scoreDetails: { isProvisional: true } },
      incomplete: { scoreResult: { status: 'incomplete' } },
      notRated: { scoreResult: { status: 'notRated' } },
      asPrepared: { preparation: 'prepared' },
      community: { source: 'community', moderatedAt: null, hasUnmoderatedIngredients: true },
      openFoodFacts: { attribution: 'openFoodFacts' },
      withoutName: { name: null },
      longName: { name: expect.stringMatching(/.{100}/) },
      uncategorized: { categoryId: null },
    }),
  )('has a product in the state %s', (name, expected) => {
    expect(findSample(name)).toMatchObject(expected);
  });

  it('lacks the unknown barcode', () => {
    expect(findSample('unknown')).toBeUndefined();
  });

  it('has at least 5 alternatives without milk and 3 with milk for the filled cookies', () => {
    const alternatives = listAlternatives(findSample('filledCookies'));
    const withMilk = alternatives.filter(({ allergenTags }) => allergenTags.includes('milk'));

    expect(withMilk.length).toBeGreaterThanOrEqual(3);
    expect(alternatives.length - withMilk.length).toBeGreaterThanOrEqual(5);
  });

  it.each([
    ['milkAlternative', true],
    ['milkFreeAlternative', false],
  ])('ranks %s among the five best alternatives', (name, hasMilk) => {
    const best = listAlternatives(findSample('filledCookies'))
      .sort((first, second) => second.scoreResult.score - first.scoreResult.score)
      .slice(0, 5);

    expect(best.find((product) => product === findSample(name))?.allergenTags.includes('milk')).toBe(hasMilk);
  });
});

describe('seedSampleCatalog', () => {
  it('stores every sample product', async ({ onTestFinished }) => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);

    await seedSampleCatalog(database.pool);

    const { rowCount } = await database.pool.query('SELECT 1 FROM products');
    expect(rowCount).toBe(sampleProducts.length);
  });
});
