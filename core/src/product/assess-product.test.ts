import { describe, expect, it } from 'vitest';
import { buildProduct } from '../../../test/fixtures/build-product.ts';

const unusableList = 'Wasser, Zwiebeln, Gewürze, Kräuter, Branntweinessig, Speisesalz';

describe('allergen and trace tags', () => {
  it('unites the declared allergens with those of the text', () => {
    const product = buildProduct({
      ingredientsText: 'Leche, azúcar',
      declaredTags: { allergenTags: ['soy'] },
    });

    expect(product.allergenTags).toEqual(['milk', 'soy']);
  });

  it('unites the declared traces with those of the text', () => {
    const product = buildProduct({
      ingredientsText: 'Maíz, sal. Puede contener trazas de maní.',
      declaredTags: { traceTags: ['sesame'] },
    });

    expect(product.traceTags).toEqual(['peanut', 'sesame']);
  });

  it('makes a trace of a declared allergen that the text names only as a trace', () => {
    const product = buildProduct({
      ingredientsText: 'Maíz, sal. Puede contener trazas de maní.',
      declaredTags: { allergenTags: ['peanut'] },
    });

    expect(product).toMatchObject({ allergenTags: [], traceTags: ['peanut'] });
  });

  it('keeps a declared allergen that an unmoderated list names only as a trace', () => {
    const product = buildProduct({
      ingredientsText: 'Maíz, sal. Puede contener trazas de maní.',
      hasUnmoderatedIngredients: true,
      declaredTags: { allergenTags: ['peanut'] },
    });

    expect(product).toMatchObject({ allergenTags: ['peanut'], traceTags: [] });
  });

  it('lists an ingredient as an allergen only, although it is also named as a trace', () => {
    const product = buildProduct({
      ingredientsText: 'Leche, azúcar. Puede contener leche.',
      declaredTags: { traceTags: ['milk'] },
    });

    expect(product).toMatchObject({ allergenTags: ['milk'], traceTags: [] });
  });

  it('keeps the declared tags without a list', () => {
    const declaredTags = { allergenTags: ['egg'], traceTags: ['fish'] };

    expect(buildProduct({ ingredientsText: null, declaredTags })).toMatchObject(declaredTags);
  });
});

describe('additive codes', () => {
  const declaredTags = { additiveCodes: ['E102'] };

  it('come from a usable list alone', () => {
    const product = buildProduct({ ingredientsText: 'Agua, azúcar, ácido cítrico', declaredTags });

    expect(product.additiveCodes).toEqual(['E330']);
  });

  it('include the declared tags while the list is unmoderated', () => {
    const product = buildProduct({
      ingredientsText: 'Agua, azúcar',
      hasUnmoderatedIngredients: true,
      declaredTags,
    });

    expect(product.additiveCodes).toEqual(['E102']);
  });

  it('come from the declared tags without a list', () => {
    expect(buildProduct({ ingredientsText: null, declaredTags }).additiveCodes).toEqual(['E102']);
  });

  it('come from both when the list is unusable', () => {
    const product = buildProduct({ ingredientsText: `${unusableList}, E330`, declaredTags });

    expect(product.additiveCodes).toEqual(['E330', 'E102']);
  });

  it('penalize an additive once, however often the list names it', () => {
    const product = buildProduct({ ingredientsText: 'Maíz, tartrazina (E102), amarillo No. 5' });

    expect(product.scoreResult.score).toBe(95);
  });
});

describe('sweeteners', () => {
  it.each([
    ['the list', { ingredientsText: 'Agua, sucralosa' }],
    ['a declared additive code', { ingredientsText: null, declaredTags: { additiveCodes: ['E960'] } }],
    ['the declared flag', { declaredTags: { hasSweeteners: true } }],
  ])('add the seal when %s names one', (_source, overrides) => {
    expect(buildProduct(overrides).scoreResult.seals).toEqual(['sweeteners']);
  });

  it('are absent when a usable list names none', () => {
    expect(buildProduct({ ingredientsText: 'Maíz, agua, sal.' }).nutrients.hasSweeteners).toBe(false);
  });

  it.each([null, '', ' ', unusableList])('are unknown for the list %j', (ingredientsText) => {
    expect(buildProduct({ ingredientsText }).nutrients.hasSweeteners).toBeNull();
  });
});

describe('score', () => {
  const wholeMilk = {
    categoryId: 'plainMilk',
    isLiquid: true,
    nutrients: { energyKcal: 60, satFatG: 2, sugarsG: 4.7, sodiumMg: 50 },
  };

  it('gives no seal to pasteurized whole milk', () => {
    const product = buildProduct({ ...wholeMilk, ingredientsText: 'Leche entera, vitamina A, vitamina D3' });

    expect(product.scoreResult.seals).toEqual([]);
  });

  it('applies every threshold to milk with added sugar', () => {
    const product = buildProduct({ ...wholeMilk, ingredientsText: 'Leche entera, azúcar' });

    expect(product.scoreResult.seals).toEqual(['sugars', 'saturatedFat']);
  });

  it('reports the exemption of one plain food', () => {
    expect(buildProduct({ ingredientsText: 'Almendras' }).scoreDetails.sealExemption).toBe(
      'singleIngredient',
    );
  });

  it.each([null, unusableList])('is provisional for the list %j', (ingredientsText) => {
    expect(buildProduct({ ingredientsText }).scoreDetails.isProvisional).toBe(true);
  });

  it.each([
    ['salt', 'salt'],
    ['sugar', 'sugar'],
    ['panela', 'panela'],
    ['honey', 'honey'],
    ['alcoholicDrinks', 'alcohol'],
    ['infantFormula', 'infantFormula'],
  ])('is withheld in the category %s', (categoryId, notRatedReason) => {
    expect(buildProduct({ categoryId })).toMatchObject({
      scoreResult: { status: 'notRated' },
      scoreDetails: { notRatedReason },
    });
  });
});
