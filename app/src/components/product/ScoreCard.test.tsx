import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { openProduct } from '../../../test/openProduct';
import { pressButton } from '../../../test/renderApp';

describe('score', () => {
  it('says the score, the rating, the seals and the main reasons in that order', async () => {
    await openProduct(buildProduct({ nutrients: { energyKcal: 400, satFatG: 10, sodiumMg: 270 } }));

    expect(
      screen.getByLabelText(
        '69 out of 100, Good, 1 seal. Excess saturated fat. It loses points mostly for saturated fat and sodium.',
      ),
    ).toBeOnTheScreen();
  });

  it('names the missing nutrients in place of a score', async () => {
    await openProduct(buildProduct({ nutrients: { sodiumMg: null } }));

    expect(screen.getByLabelText(/^Incomplete data.*we still need: sodium\.$/)).toBeOnTheScreen();
  });

  it('gives the reason that salt is not rated', async () => {
    await openProduct(buildProduct({ categoryId: 'salt', ingredientsText: 'Sal.' }));

    expect(screen.getByLabelText(/^Not rated.*used by the pinch/)).toBeOnTheScreen();
  });

  it('marks a score without an ingredient list as provisional', async () => {
    await openProduct(buildProduct({ ingredientsText: null }));

    expect(screen.getByText('Provisional')).toBeOnTheScreen();
  });
});

describe('seals', () => {
  const fattyProduct = buildProduct({ nutrients: { energyKcal: 400, totalFatG: 20, satFatG: 12 } });

  it('keeps the Spanish wording in English', async () => {
    await openProduct(fattyProduct);

    expect(screen.getByText('EXCESO EN GRASAS SATURADAS')).toBeOnTheScreen();
  });

  it('shows the arithmetic of a seal', async () => {
    await openProduct(fattyProduct);

    await pressButton('Why?');

    expect(screen.getByText('12 g × 9 kcal/g ÷ 400 kcal = 27%')).toBeOnTheScreen();
  });

  it('does not round a share up to its threshold', async () => {
    await openProduct(buildProduct({ nutrients: { energyKcal: 549.1, totalFatG: 30, satFatG: 6.1 } }));

    await pressButton('Why?');

    expect(screen.getByText(/^6\.1 g .* = 9\.99%$/)).toBeOnTheScreen();
  });

  it('names a seal that cannot be confirmed', async () => {
    await openProduct(buildProduct({ nutrients: { transFatG: null } }));

    expect(screen.getByText('Not enough data to confirm: trans fat.')).toBeOnTheScreen();
  });

  it('gives the reason for an exemption', async () => {
    await openProduct(buildProduct({ ingredientsText: 'Maní.' }));

    expect(screen.getByText(/exempts single-ingredient foods/)).toBeOnTheScreen();
  });
});

describe('community badge', () => {
  it('appears until moderation', async () => {
    await openProduct(buildProduct({ source: 'community' }));

    expect(screen.getByText('community-added, under review')).toBeOnTheScreen();
  });

  it('is absent after moderation', async () => {
    await openProduct(buildProduct({ source: 'community', moderatedAt: '2026-02-01T12:00:00.000Z' }));

    expect(screen.queryByText('community-added, under review')).toBeNull();
  });
});
