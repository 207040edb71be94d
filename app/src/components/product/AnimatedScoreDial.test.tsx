import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { openProduct } from '../../../test/openProduct';

// The library's mock, which the other tests use, runs no animated reaction.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));

const includingHidden = { includeHiddenElements: true };

it('counts up to the score', async () => {
  await openProduct(buildProduct({ nutrients: { sodiumMg: 135 } }));

  expect(await screen.findByText('97', includingHidden)).toBeOnTheScreen();
});

it('celebrates an excellent score', async () => {
  await openProduct(buildProduct());

  expect(await screen.findByTestId('confetti', includingHidden)).toBeOnTheScreen();
});

it.each([
  ['a good score', { nutrients: { energyKcal: 400, satFatG: 10, sodiumMg: 270 } }],
  ['a provisional score', { ingredientsText: null }],
  ['an excellent product that triggers an alert', { ingredientsText: 'Maíz, leche, sal.' }],
])('does not celebrate %s', async (_, overrides) => {
  const product = buildProduct(overrides);
  await openProduct(product, { isSubscriber: true, profile: { allergens: ['milk'] } });

  await screen.findByText(String(product.scoreResult.score), includingHidden);

  expect(screen.queryByTestId('confetti', includingHidden)).toBeNull();
});
