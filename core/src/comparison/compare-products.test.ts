import { describe, expect, it } from 'vitest';
import { buildProduct } from '../../../test/fixtures/build-product.ts';
import { emptyHealthProfile } from '../alerts/index.ts';
import { compareProducts } from './compare-products.ts';

function compareLabels(labels, profile = emptyHealthProfile) {
  return compareProducts(labels.map(buildProduct), profile);
}

function listMarks(cells) {
  return cells.map(({ isBest }) => isBest);
}

function compareAmounts(key, amounts) {
  const { nutrients } = compareLabels(amounts.map((amount) => ({ nutrients: { [key]: amount } })));
  return nutrients.find((row) => row.key === key);
}

describe('nutrient rows', () => {
  it.each([
    ['marks the lowest sugars', 'sugarsG', [12, 3, 8], [false, true, false]],
    ['marks the highest fiber', 'fiberG', [1, 6], [false, true]],
    ['marks both products that share the best amount', 'sodiumMg', [10, 90, 10], [true, false, true]],
    ['marks nothing when all amounts are equal', 'sugarsG', [5, 5], [false, false]],
    ['marks nothing when the amounts round to the same value', 'sugarsG', [2.41, 2.44], [false, false]],
    ['ranks zero above a trace amount', 'transFatG', [0.004, 0], [false, true]],
    ['marks nothing when only one amount is known', 'sugarsG', [null, 30], [false, false]],
    ['marks the best of the known amounts', 'sugarsG', [null, 30, 10], [false, false, true]],
  ])('%s', (_, key, amounts, expectedMarks) => {
    expect(listMarks(compareAmounts(key, amounts).cells)).toEqual(expectedMarks);
  });

  it('omits a nutrient that no product states', () => {
    expect(compareAmounts('fiberG', [null, null])).toBeUndefined();
  });

  it.each([
    ['100 g and 100 ml', { isLiquid: true }],
    ['as sold and as prepared', { preparation: 'prepared' }],
  ])('marks no nutrient between %s', (_, otherBasis) => {
    const { nutrients } = compareLabels([{ nutrients: { sugarsG: 20 } }, otherBasis]);

    expect(listMarks(nutrients.flatMap(({ cells }) => cells))).not.toContain(true);
  });
});

describe('scores', () => {
  it('marks the highest score', () => {
    expect(listMarks(compareLabels([{ nutrients: { sugarsG: 20 } }, {}]).scores)).toEqual([false, true]);
  });

  it('marks nothing when the highest score is provisional', () => {
    const { scores } = compareLabels([{ nutrients: { sugarsG: 20 } }, { ingredientsText: null }]);

    expect(listMarks(scores)).toEqual([false, false]);
  });
});

describe('seals', () => {
  it('does not mark a lower count that an unknown seal could raise to a tie', () => {
    const { sealCounts } = compareLabels([{ nutrients: { sugarsG: 20 } }, { nutrients: { sugarsG: null } }]);

    expect(listMarks(sealCounts)).toEqual([false, false]);
  });

  it('tells a present, an absent and an unknown seal apart', () => {
    const { seals } = compareLabels([20, 0, null].map((sugarsG) => ({ nutrients: { sugarsG } })));

    expect(seals).toEqual([
      {
        seal: 'sugars',
        cells: [
          { value: true, isBest: false },
          { value: false, isBest: true },
          { value: null, isBest: false },
        ],
      },
    ]);
  });
});

describe('additives', () => {
  it('does not mark a product without an ingredient list as having the fewest', () => {
    const { additiveCounts } = compareLabels([
      { ingredientsText: 'Maíz, tartrazina.' },
      { ingredientsText: null },
    ]);

    expect(listMarks(additiveCounts)).toEqual([false, false]);
  });

  it('lists additives of high risk before those of moderate risk, and no others', () => {
    const { riskyAdditives } = compareLabels([
      { ingredientsText: 'Maíz, tartrazina, ácido cítrico.' },
      { ingredientsText: 'Carne de cerdo, nitrito de sodio.' },
    ]);

    expect(riskyAdditives.map(({ code }) => code)).toEqual(['E250', 'E102']);
  });
});

describe('alerts', () => {
  const milkProfile = { ...emptyHealthProfile, allergens: ['milk'] };

  it.each([
    ['marks the product without a match', 'Maíz, sal.', [false, true]],
    ['does not mark a product with traces', 'Maíz, sal. Puede contener leche.', [false, false]],
    ['does not mark a product that cannot be verified', null, [false, false]],
  ])('%s', (_, ingredientsText, expectedMarks) => {
    const { alerts } = compareLabels([{ ingredientsText: 'Maíz, leche.' }, { ingredientsText }], milkProfile);

    expect(listMarks(alerts[0].cells)).toEqual(expectedMarks);
  });

  it('aligns statuses by rule when the products trigger different rules', () => {
    const { alerts } = compareLabels(
      [{ ingredientsText: 'Maíz, leche.' }, { ingredientsText: 'Maíz, huevo.' }],
      {
        ...emptyHealthProfile,
        allergens: ['milk', 'egg'],
      },
    );

    expect(alerts.map(({ rule, cells }) => [rule.id, ...cells.map(({ value }) => value)])).toEqual([
      ['milk', 'contains', 'noMatch'],
      ['egg', 'noMatch', 'contains'],
    ]);
  });
});
