import { unknownNutrientAmounts } from '@pilas/core/nutrients';
import { describe, expect, it } from 'vitest';
import { buildNutriments, convertExportRow } from '../../../test/export-fixtures.ts';

function convertAmounts(amounts, fields = {}) {
  return convertExportRow({ ...fields, nutriments: buildNutriments(amounts) }).nutrients;
}

function convertAggregatedSet(nutrients, fields = {}) {
  const aggregated_set = { per: '100g', preparation: 'as_sold', nutrients, ...fields };
  return convertExportRow({ nutriments: {}, nutrition: { aggregated_set } });
}

const macronutrients = { fat: 8, carbohydrates: 74, proteins: 8 };

describe('units', () => {
  it.each([
    [{ 'energy-kj': 1674 }, { energyKcal: 400 }],
    [{ energy: 1674 }, { energyKcal: 400 }],
    [{ sodium: 0.45 }, { sodiumMg: 450 }],
    [{ salt: 3 }, { sodiumMg: 1200 }],
    [{ sodium: 0.45, salt: 0 }, { sodiumMg: 450 }],
    [
      { sugars: '2,4', fat: '2.4' },
      { sugarsG: 2.4, totalFatG: 2.4 },
    ],
    [
      { fiber: '-', fat: '' },
      { fiberG: null, totalFatG: null },
    ],
  ])('converts %j to %j', (amounts, expected) => {
    expect(convertAmounts(amounts)).toMatchObject(expected);
  });

  it('converts a serving of 30 g to 100 g', () => {
    const row = { serving_size: '30 g', nutriments: { 'energy-kcal_serving': 150, sodium_serving: 0.12 } };

    expect(convertExportRow(row).nutrients).toMatchObject({ energyKcal: 500, sodiumMg: 400 });
  });

  it('ignores per-serving values without a serving size', () => {
    expect(convertExportRow({ nutriments: { 'energy-kcal_serving': 150 } }).nutrients).toEqual(
      unknownNutrientAmounts,
    );
  });

  it.each(['250 ml', '13 g (250 ml)'])('converts a prepared serving of "%s" to 100 ml', (serving_size) => {
    const nutriments = { 'energy-kcal_prepared_serving': 88, sugars_prepared_serving: 22 };

    expect(convertExportRow({ serving_size, nutriments })).toMatchObject({
      isLiquid: true,
      preparation: 'prepared',
      nutrients: { sugarsG: 8.8 },
    });
  });

  it('does not mix prepared values with values as sold', () => {
    expect(convertAmounts({ 'energy-kcal': 380, sugars_prepared: 5 }).sugarsG).toBeNull();
  });
});

describe('the aggregated set', () => {
  it('gives the basis and the preparation', () => {
    const record = convertAggregatedSet(
      { sodium: { value: 0.02, source: 'packaging' } },
      { per: '100ml', preparation: 'prepared' },
    );

    expect(record).toMatchObject({ isLiquid: true, preparation: 'prepared', nutrients: { sodiumMg: 20 } });
  });

  it.each([{ source: 'estimate' }, { source: 'packaging', modifier: '>' }])(
    'drops a value with %j',
    (marks) => {
      expect(convertAggregatedSet({ sugars: { value: 5, ...marks } }).nutrients.sugarsG).toBeNull();
    },
  );

  it('keeps added sugars from the package', () => {
    expect(
      convertAggregatedSet({ 'added-sugars': { value: 5, source: 'packaging' } }).nutrients.addedSugarsG,
    ).toBe(5);
  });
});

describe('unmarked added sugars', () => {
  it.each([
    [0, 'Maíz, agua, sal.', 0],
    [0, 'Maíz, panela, sal.', null],
    [0, 'Weizenmehl, Zucker, Speisesalz.', null],
    [0, undefined, null],
    [4, 'Maíz, azúcar, sal.', null],
  ])('reads %d with the list %j as %j', (amount, ingredients_text, expected) => {
    expect(convertAmounts({ sugars: 5, 'added-sugars': amount }, { ingredients_text }).addedSugarsG).toBe(
      expected,
    );
  });
});

describe('implausible values', () => {
  it.each([
    ['a negative value', { sugars: -1 }, { sugarsG: null }],
    ['more than 100 g', { sugars: 120 }, { sugarsG: null }],
    ['kJ typed as kcal', { 'energy-kcal': 1674 }, { energyKcal: null }],
    ['sodium in mg typed as g', { sodium: 450 }, { sodiumMg: null }],
    ['sodium in g typed as mg', { sodium: 0.00045 }, { sodiumMg: null }],
    ['sodium that contradicts salt', { sodium: 0.8, salt: 0.8 }, { sodiumMg: null }],
    ['sugars above carbohydrates', { sugars: 9, carbohydrates: 0 }, { sugarsG: null, carbohydratesG: null }],
    ['saturated above total fat', { 'saturated-fat': 12, fat: 0 }, { satFatG: null, totalFatG: null }],
    ['trans fat in mg typed as g', { 'trans-fat': 12, fat: 23 }, { transFatG: null, totalFatG: 23 }],
    [
      'macronutrients above 105 g',
      { carbohydrates: 80, proteins: 76 },
      { carbohydratesG: null, proteinG: null },
    ],
    ['energy above its macronutrients', { ...macronutrients, 'energy-kcal': 900 }, { energyKcal: null }],
    ['energy below its sugars', { sugars: 56, 'energy-kcal': 3 }, { energyKcal: null }],
    ['a solid of zeros', { 'energy-kcal': 0, sugars: 0, sodium: 0 }, unknownNutrientAmounts],
  ])('discards %s', (_, amounts, expected) => {
    expect(convertAmounts(amounts)).toMatchObject(expected);
  });

  it.each([
    ['Papas fritas', { 'energy-kcal': 140, sugars: 1 }, unknownNutrientAmounts],
    ['Gaseosa', { 'energy-kcal': 180, sugars: 10 }, unknownNutrientAmounts],
    ['Salchichas', { sodium: 12.8 }, { sodiumMg: null }],
    ['Salchichas', { sodium: 0 }, { sodiumMg: null }],
    ['Jugo de mora', { sodium: 4 }, { sodiumMg: null }],
  ])('discards values that "%s" cannot have: %j', (product_name, amounts, expected) => {
    expect(convertAmounts(amounts, { product_name })).toMatchObject(expected);
  });

  it('uses the kJ value when only that matches the macronutrients', () => {
    expect(convertAmounts({ ...macronutrients, 'energy-kcal': 120, 'energy-kj': 1674 }).energyKcal).toBe(400);
  });

  it('keeps the sodium of a bouillon', () => {
    expect(convertAmounts({ sodium: 22 }, { product_name: 'Caldo de gallina' }).sodiumMg).toBe(22_000);
  });

  it('keeps a part that exceeds its total by rounding', () => {
    expect(convertAmounts({ sugars: 10.4, carbohydrates: 10 }).sugarsG).toBe(10.4);
  });

  it('keeps the low energy of a product with polyols', () => {
    const amounts = { 'energy-kcal': 160, fat: 0, carbohydrates: 70, sugars: 0, proteins: 0 };

    expect(convertAmounts(amounts, { additives_tags: ['en:e420'] }).energyKcal).toBe(160);
  });
});
