import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { renderComponent } from '../../../test/renderComponent';
import { ScoreCard } from './ScoreCard';

// The library's mock, which the other tests use, runs no animated reaction.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));

const includingHidden = { includeHiddenElements: true };

function renderScoreCard(product, hasTriggeredAlert = false) {
  return renderComponent(<ScoreCard product={product} hasTriggeredAlert={hasTriggeredAlert} />);
}

it('counts up to the score', async () => {
  await renderScoreCard(buildProduct({ nutrients: { sodiumMg: 135 } }));

  expect(await screen.findByText('97', includingHidden)).toBeOnTheScreen();
});

it('celebrates an excellent score', async () => {
  await renderScoreCard(buildProduct());

  expect(await screen.findByTestId('confetti', includingHidden)).toBeOnTheScreen();
});

it.each([
  ['a good score', { nutrients: { energyKcal: 400, satFatG: 10, sodiumMg: 270 } }, false],
  ['a provisional score', { ingredientsText: null }, false],
  ['an excellent product that triggers an alert', {}, true],
])('does not celebrate %s', async (_, overrides, hasTriggeredAlert) => {
  const product = buildProduct(overrides);
  await renderScoreCard(product, hasTriggeredAlert);

  await screen.findByText(String(product.scoreResult.score), includingHidden);

  expect(screen.queryByTestId('confetti', includingHidden)).toBeNull();
});
