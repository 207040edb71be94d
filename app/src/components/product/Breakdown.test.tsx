import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { openProduct } from '../../../test/openProduct';
import { pressButton } from '../../../test/renderApp';

const cookies = buildProduct({
  quantity: '144 g',
  servingSize: 36,
  nutrients: { energyKcal: 480, sugarsG: 34, sodiumMg: 360, fiberG: null },
  ingredientsText: 'Harina de trigo, azúcar, lecitina de girasol, rojo 40. Puede contener trazas de maní.',
});

describe('factors', () => {
  it('lists the penalties largest first', async () => {
    await openProduct(cookies);

    const rows = screen.getAllByLabelText(/loses \d+ points?$/);

    expect(rows.map(({ props }) => props['aria-label'].split(',')[0])).toEqual([
      'Sugars',
      'Seals',
      'Sodium',
      'Additives',
    ]);
  });

  it('shows an unknown factor as unknown', async () => {
    await openProduct(cookies);

    expect(screen.getByLabelText('Fiber, Unknown')).toBeOnTheScreen();
  });

  it('does not call a nutrient low when it has a seal', async () => {
    await openProduct(buildProduct({ isLiquid: true, nutrients: { energyKcal: 18, sodiumMg: 29 } }));

    expect(screen.getByLabelText(/^Sodium, 29 mg, High for its calories/)).toBeOnTheScreen();
  });

  it('shows the known nutrients of an incomplete product', async () => {
    await openProduct(buildProduct({ nutrients: { sodiumMg: null, proteinG: 7.5 } }));

    expect(screen.getByText('7.5 g')).toBeOnTheScreen();
  });
});

describe('portions', () => {
  it('scales sugars and teaspoons to a serving, with unchanged points', async () => {
    await openProduct(cookies);

    await pressButton('Serving', 'radio');

    expect(
      screen.getByLabelText('Sugars, 12.2 g, Very high · 3.1 teaspoons, loses 25 points'),
    ).toBeOnTheScreen();
  });

  it("shows the package's sodium as a share of the daily limit", async () => {
    await openProduct(cookies);

    await pressButton('Package', 'radio');

    expect(screen.getByText(/26% of the daily limit/)).toBeOnTheScreen();
  });

  it('has no switch when only 100 g is known', async () => {
    await openProduct(buildProduct({ quantity: null }));

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('says that the values are as prepared', async () => {
    await openProduct(buildProduct({ preparation: 'prepared' }));

    expect(screen.getByText(/for the product as prepared/)).toBeOnTheScreen();
  });
});

describe('additives and ingredients', () => {
  it("opens an additive's source from its row", async () => {
    await openProduct(cookies);

    await pressButton(/E129, Moderate risk$/);

    expect(screen.getByText(/^Source: .*1333\/2008/)).toBeOnTheScreen();
  });

  it('says that additives are unknown without an ingredient list', async () => {
    await openProduct(buildProduct({ ingredientsText: null }));

    expect(screen.getByText(/we do not know which additives it has/)).toBeOnTheScreen();
  });

  it('highlights a trace in the ingredient text', async () => {
    await openProduct(cookies);

    expect(screen.getByText('maní')).toHaveStyle({ fontWeight: '700', fontStyle: 'italic' });
  });

  it('lists allergens and traces as chips', async () => {
    await openProduct(cookies);

    expect(screen.getAllByText(/^(Gluten|Traces of peanut)$/)).toHaveLength(2);
  });
});
