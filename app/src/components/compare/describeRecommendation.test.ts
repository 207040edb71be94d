import { emptyHealthProfile } from '@pilas/core/alerts';
import { decideRecommendation } from '@pilas/core/comparison';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { createI18n } from '../../i18n/createI18n';
import { describeRecommendation } from './describeRecommendation';

const { t } = createI18n();
const milkProfile = { ...emptyHealthProfile, allergens: ['milk'] };
const arepa = { name: 'Arepa' };
const cake = { name: 'Torta', nutrients: { sugarsG: 20 } };
const broth = { name: 'Caldo', nutrients: { sodiumMg: null } };

function describeLabels(labels, profile = emptyHealthProfile) {
  const products = labels.map(buildProduct);
  const { sentence, notes } = describeRecommendation(t, decideRecommendation(products, profile), products);
  return [sentence, ...notes].join(' ');
}

it.each([
  ['a winner and its reasons', [cake, arepa], 'Arepa is the better choice, with less sugar and fewer seals.'],
  ['a tie', [arepa, { name: 'Tortilla' }], 'Arepa and Tortilla tie at 100 out of 100.'],
  ['a missing score', [arepa, broth], 'We cannot say which is better, because we have no score for Caldo.'],
  [
    'a provisional winner',
    [cake, { ...arepa, ingredientsText: null }],
    'Arepa has the best score, but it is provisional: we lack a readable ingredient list.',
  ],
  [
    'a winner that has a seal itself',
    [cake, { ...arepa, nutrients: { sugarsG: 10 } }],
    'Arepa is the better choice, with less sugar. Even so, it has 1 warning seal.',
  ],
  [
    'a third product without a score',
    [cake, arepa, broth],
    'Arepa is the better choice, with less sugar and fewer seals. We left out Caldo, which has no score.',
  ],
  [
    'products of the same name by their brands',
    [
      { ...arepa, brand: 'Sol' },
      { ...arepa, brand: 'Luna' },
    ],
    'Arepa (Sol) and Arepa (Luna) tie at 100 out of 100.',
  ],
])('describes %s', (_, labels, expectedText) => {
  expect(describeLabels(labels)).toBe(expectedText);
});

it.each([
  ['Maíz, leche.', 'but it triggers your alert for milk'],
  ['Maíz, sal. Puede contener leche.', 'but possible traces trigger your alert for milk'],
  [null, 'but we could not verify your alert for milk'],
])('qualifies a winner with the ingredients %p for a milk allergy', (ingredientsText, expectedText) => {
  expect(describeLabels([cake, { ...arepa, ingredientsText }], milkProfile)).toContain(expectedText);
});

it('names the tied product that triggers an alert', () => {
  const text = describeLabels([arepa, { name: 'Pandebono', ingredientsText: 'Maíz, queso.' }], milkProfile);

  expect(text).toContain('Pandebono · Alert: Milk.');
});

it('uses the caution tone for a tie with an alert', () => {
  const products = [arepa, { name: 'Pandebono', ingredientsText: 'Maíz, queso.' }].map(buildProduct);

  expect(describeRecommendation(t, decideRecommendation(products, milkProfile), products).tone).toBe(
    'caution',
  );
});
