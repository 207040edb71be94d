import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { renderComponent } from '../../../test/renderComponent';
import { ScoreCard } from './ScoreCard';

function renderScoreCard(product) {
  return renderComponent(<ScoreCard product={product} hasTriggeredAlert={false} />);
}

describe('score', () => {
  it('says the score, the rating, the seals and the main reasons in that order', async () => {
    await renderScoreCard(buildProduct({ nutrients: { energyKcal: 400, satFatG: 10, sodiumMg: 270 } }));

    expect(
      screen.getByLabelText(
        '69 out of 100, Good, 1 seal. Excess saturated fat. It loses points mostly for saturated fat and sodium.',
      ),
    ).toBeOnTheScreen();
  });

  it('names the missing nutrients in place of a score', async () => {
    await renderScoreCard(buildProduct({ nutrients: { sodiumMg: null } }));

    expect(screen.getByLabelText(/^Incomplete data.*we still need: sodium\.$/)).toBeOnTheScreen();
  });

  it('gives the reason that salt is not rated', async () => {
    await renderScoreCard(buildProduct({ categoryId: 'salt', ingredientsText: 'Sal.' }));

    expect(screen.getByLabelText(/^Not rated.*used by the pinch/)).toBeOnTheScreen();
  });

  it('marks a score without an ingredient list as provisional', async () => {
    await renderScoreCard(buildProduct({ ingredientsText: null }));

    expect(screen.getByText('Provisional')).toBeOnTheScreen();
  });

  it('warns that a provisional score without a large penalty could drop', async () => {
    await renderScoreCard(buildProduct({ ingredientsText: null }));

    expect(screen.getByText(/^It could drop/)).toBeOnTheScreen();
  });
});

describe('community badge', () => {
  it('appears until moderation', async () => {
    await renderScoreCard(buildProduct({ source: 'community' }));

    expect(screen.getByText('community-added, under review')).toBeOnTheScreen();
  });

  it('is absent after moderation', async () => {
    await renderScoreCard(buildProduct({ source: 'community', moderatedAt: '2026-02-01T12:00:00.000Z' }));

    expect(screen.queryByText('community-added, under review')).toBeNull();
  });
});
