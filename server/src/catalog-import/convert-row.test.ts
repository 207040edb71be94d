import { describe, expect, it } from 'vitest';
import { buildExportRow, buildNutriments, convertExportRow } from '../../test/export-fixtures.ts';
import { convertRow } from './convert-row.ts';

describe('row selection', () => {
  it.each([
    ['the prefix 770', { code: '7700000000019' }],
    ['the prefix 771', { code: '7710000000018' }],
    ['the country tag', { code: '9520000000011', countries_tags: ['en:peru', 'en:colombia'] }],
  ])('keeps a product with %s', (_, fields) => {
    expect(convertRow(buildExportRow(fields), { allCountries: false }).status).toBe('kept');
  });

  it.each([
    ['otherCountry', { code: '9520000000011' }],
    ['otherCountry', { code: '077000000006' }],
    ['invalidBarcode', { code: '7700000000010' }],
    ['invalidBarcode', { code: null, countries_tags: ['en:colombia'] }],
    ['storeInternal', { code: '2406024003177', countries_tags: ['en:colombia'] }],
    ['notFood', { code: '9780306406157', countries_tags: ['en:colombia'] }],
    ['notFood', { product_type: 'beauty' }],
    ['noData', { product_name: 'Cargando…', brands: 'Maizal' }],
  ])('skips as %s: %j', (reason, fields) => {
    expect(convertRow(buildExportRow(fields), { allCountries: false })).toEqual({
      status: 'skipped',
      reason,
    });
  });

  it.each([
    ['042563008123', '0042563008123'],
    ['04963406', '0049000006346'],
    ['07700000000019', '7700000000019'],
    [7700000000019, '7700000000019'],
  ])('stores the code %s under the key %s', (code, key) => {
    expect(convertExportRow({ code }).barcode).toBe(key);
  });
});

describe('text', () => {
  it('prefers Spanish', () => {
    const row = {
      product_name: 'Milk',
      product_name_es: 'Leche',
      ingredients_text: 'Milk',
      ingredients_text_es: 'Leche',
    };

    expect(convertExportRow(row)).toMatchObject({ name: 'Leche', ingredientsText: 'Leche' });
  });

  it.each([
    ['Man&iacute; &quot;Rico&quot;', 'Maní "Rico"'],
    ['Sal &amp;amp; lim&#243;n', 'Sal & limón'],
    ['M&M', 'M&M'],
    ['<b>Pan</b> <1% sal', 'Pan <1% sal'],
    [' Pan\u0000de\ud800yuca\n', 'Pan de yuca'],
    ['Rosquitas - Maizal - Maizal', 'Rosquitas - Maizal'],
    ['7700000000019', null],
    ['牛乳', '牛乳'],
  ])('reads the name %j as %j', (product_name, expected) => {
    expect(convertExportRow({ product_name, ingredients_text: 'Maíz' }).name).toBe(expected);
  });

  it('removes the allergen markup from the ingredients', () => {
    expect(convertExportRow({ ingredients_text: 'Harina de _trigo_, sal' }).ingredientsText).toBe(
      'Harina de trigo, sal',
    );
  });

  it('stores no image URL', () => {
    expect(convertExportRow({ image_url: 'https://example.com/front.jpg' }).imageUrl).toBeNull();
  });

  it('credits Open Food Facts', () => {
    expect(convertExportRow({}).attribution).toBe('openFoodFacts');
  });

  it('treats fields of the wrong type as unknown', () => {
    const row = {
      brands: 7,
      quantity: {},
      nutriments: 'none',
      nutrition: [],
      allergens_tags: [null],
      categories_tags: 3,
    };

    expect(convertExportRow(row)).toEqual(convertExportRow({}));
  });
});

describe('declared tags', () => {
  it('converts allergen, trace and additive tags', () => {
    const row = {
      allergens_tags: ['en:milk', 'en:celery'],
      traces_tags: ['en:molluscs'],
      additives_tags: ['en:e322', 'en:e322i'],
    };

    expect(convertExportRow(row).declaredTags).toMatchObject({
      allergenTags: ['milk'],
      traceTags: ['shellfish'],
      additiveCodes: ['E322'],
    });
  });

  it('reads a tag that a contributor typed', () => {
    expect(convertExportRow({ allergens_tags: ['es:leche-y-maní'] }).declaredTags.allergenTags).toEqual([
      'milk',
      'peanut',
    ]);
  });

  it.each(['allergens', 'allergens_tags', 'allergens_en'])('reads allergens from the column %s', (column) => {
    expect(convertExportRow({ [column]: 'en:eggs,Milk' }).declaredTags.allergenTags).toEqual(['milk', 'egg']);
  });

  it('reduces a one-food list of a composite product to its allergens', () => {
    const record = convertExportRow({
      product_name: 'Yogur de durazno',
      ingredients_text: 'Leche descremada',
    });

    expect(record).toMatchObject({ ingredientsText: null, declaredTags: { allergenTags: ['milk'] } });
  });
});

describe('liquids', () => {
  const powder = buildNutriments({ 'energy-kcal': 380 });

  it.each([
    [true, { product_name: 'Gaseosa de uva' }],
    [true, { product_name: 'Leche entera', quantity: '1000 g' }],
    [true, { quantity: '330cm3' }],
    [true, { nutrition_data_per: '100ml' }],
    [true, { categories_tags: ['en:beverages'] }],
    [true, { product_name: 'Yogur de mora', quantity: '1 L' }],
    [false, { product_name: 'Yogur de mora', quantity: '150 g' }],
    [false, { product_name: 'Helado de vainilla', quantity: '1 L' }],
    [false, { categories_tags: ['en:beverages'], nutriments: powder }],
    [false, { categories_tags: ['en:beverages', 'en:coffees'] }],
    [false, { product_name: 'Refresco en polvo', quantity: 'Rinde 2 L', nutriments: powder }],
    [false, { categories_tags: ['en:plant-based-foods-and-beverages'] }],
  ])('sets isLiquid to %s for %j', (expected, fields) => {
    expect(convertExportRow(fields).isLiquid).toBe(expected);
  });

  it('reads the values per 100 ml of a powder as prepared', () => {
    const row = {
      product_name: 'Cocoa',
      nutrition_data_per: '100ml',
      nutriments: buildNutriments({ 'energy-kcal': 40 }),
    };

    expect(convertExportRow(row)).toMatchObject({ isLiquid: true, preparation: 'prepared' });
  });
});
