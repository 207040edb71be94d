import { describe, expect, it } from 'vitest';
import { buildCell, buildTranscription } from '../../../test/fixtures/build-transcription.ts';
import { convertTranscription, emptyDraft } from './index.ts';

function convertLabel(overrides) {
  return convertTranscription(buildTranscription(overrides));
}

describe('convertTranscription', () => {
  it.each([
    ['energyKcal', '1674', 'kJ', 'energyKcal', 400],
    ['energyKcal', '1.674', 'kJ', 'energyKcal', 400],
    ['salt', '3', 'g', 'sodiumMg', 1200],
    ['sodiumMg', '0,45', 'g', 'sodiumMg', 450],
    ['sodiumMg', '1.840', 'mg', 'sodiumMg', 1840],
    ['transFatG', '180', 'mg', 'transFatG', 0.18],
    ['sugarsG', '1,250', 'g', 'sugarsG', 1.25],
    ['fiberG', '-', 'g', 'fiberG', null],
    ['fiberG', null, 'g', 'fiberG', null],
    ['transFatG', '<0,5', 'g', 'transFatG', null],
    ['sugarsG', '< 0,5', 'g', 'sugarsG', 0],
    ['salt', '<0,01', 'g', 'sodiumMg', 0],
    ['sugarsG', '<5', 'g', 'sugarsG', null],
    ['sugarsG', '12', 'kcal', 'sugarsG', null],
  ])('converts %s "%s" %s to %s %s', (nutrient, value, unit, key, expectedAmount) => {
    const { extracted } = convertLabel({ cells: [buildCell(nutrient, value, unit)] });

    expect(extracted.nutrients[key]).toBe(expectedAmount);
  });

  it('leaves a bound in the serving column unknown', () => {
    const cells = [
      buildCell('energyKcal', '20', 'kcal', 'perServing'),
      buildCell('sugarsG', '<0,5', 'g', 'perServing'),
    ];

    const { extracted } = convertLabel({ cells, servingSize: { value: '5', unit: 'g' } });

    expect(extracted.nutrients).toMatchObject({ energyKcal: 400, sugarsG: null });
  });

  it('prefers printed kcal to converted kJ', () => {
    const cells = [buildCell('energyKcal', '398', 'kcal'), buildCell('energyKcal', '1674', 'kJ')];

    expect(convertLabel({ cells }).extracted.nutrients.energyKcal).toBe(398);
  });

  it('converts a serving column to 100 g', () => {
    const extraction = convertLabel({
      servingSize: { value: '30', unit: 'g' },
      cells: [
        buildCell('energyKcal', '150', 'kcal', 'perServing'),
        buildCell('sodiumMg', '120', 'mg', 'perServing'),
      ],
    });

    expect(extraction).toMatchObject({
      labelBasis: 'perServing',
      extracted: { isLiquid: false, servingSize: 30, nutrients: { energyKcal: 500, sodiumMg: 400 } },
    });
  });

  it('prefers the per-100 column and returns the serving column for comparison', () => {
    const extraction = convertLabel({
      servingSize: { value: '30', unit: 'g' },
      cells: [buildCell('sodiumMg', '140', 'mg', 'perServing'), buildCell('sodiumMg', '1.840', 'mg')],
    });

    expect(extraction).toMatchObject({
      extracted: { nutrients: { sodiumMg: 1840 } },
      servingColumn: { servingSize: 30, amounts: { sodiumMg: 140 } },
    });
  });

  it('leaves per-serving amounts unknown without a serving size', () => {
    const { extracted } = convertLabel({ cells: [buildCell('energyKcal', '150', 'kcal', 'perServing')] });

    expect(extracted.nutrients.energyKcal).toBeNull();
  });

  it('states a powder that makes 250 ml as prepared', () => {
    const { extracted } = convertLabel({
      servingSize: { value: '13', unit: 'g' },
      preparedServingMl: '250',
      cells: [buildCell('sugarsG', '22', 'g', 'perServing'), buildCell('proteinG', '9', 'g', 'per100g')],
    });

    expect(extracted).toMatchObject({
      isLiquid: true,
      preparation: 'prepared',
      nutrients: { sugarsG: 8.8, proteinG: null },
    });
  });

  it('marks a per-100 ml column as liquid', () => {
    const { extracted } = convertLabel({ cells: [buildCell('energyKcal', '26', 'kcal', 'per100ml')] });

    expect(extracted).toMatchObject({ isLiquid: true, preparation: 'asSold' });
  });

  it('reads "no es fuente significativa" as zero', () => {
    const { extracted } = convertLabel({ insignificantNutrients: ['transFatG'] });

    expect(extracted.nutrients).toMatchObject({ transFatG: 0, satFatG: null });
  });

  it('drops an unknown category and characters that cannot be stored', () => {
    const { extracted } = convertLabel({ categoryId: 'unlisted', name: ' Pan\0 \ud800', brand: ' ' });

    expect(extracted).toEqual({ ...emptyDraft, name: 'Pan' });
  });
});
