import { fireEvent, screen } from '@testing-library/react-native';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { renderComponent } from '../../../test/renderComponent';
import { Breakdown } from './Breakdown';

const cookies = buildProduct({
  quantity: '144 g',
  servingSize: 36,
  nutrients: { energyKcal: 480, sugarsG: 34, sodiumMg: 360, fiberG: null },
  ingredientsText: 'Harina de trigo, azúcar, lecitina de girasol, rojo 40. Puede contener trazas de maní.',
});

function renderBreakdown(product) {
  return renderComponent(<Breakdown product={product} />);
}

describe('factors', () => {
  it('lists the penalties largest first', async () => {
    await renderBreakdown(cookies);

    const rows = screen.getAllByLabelText(/loses \d+ points?$/);

    expect(rows.map(({ props }) => props['aria-label'].split(',')[0])).toEqual([
      'Sugars',
      'Seals',
      'Sodium',
      'Additives',
    ]);
  });

  it('shows an unknown factor as unknown', async () => {
    await renderBreakdown(cookies);

    expect(screen.getByLabelText('Fiber, Unknown')).toBeOnTheScreen();
  });

  it('does not call a nutrient low when it has a seal', async () => {
    await renderBreakdown(buildProduct({ isLiquid: true, nutrients: { energyKcal: 18, sodiumMg: 29 } }));

    expect(screen.getByLabelText(/^Sodium, 29 mg, High for its calories/)).toBeOnTheScreen();
  });

  it('shows the known nutrients of an incomplete product', async () => {
    await renderBreakdown(buildProduct({ nutrients: { sodiumMg: null, proteinG: 7.5 } }));

    expect(screen.getByText('7.5 g')).toBeOnTheScreen();
  });
});

describe('portions', () => {
  it('scales sugars and teaspoons to a serving, with unchanged points', async () => {
    await renderBreakdown(cookies);

    fireEvent.press(screen.getByRole('radio', { name: 'Serving' }));

    expect(
      screen.getByLabelText('Sugars, 12.2 g, Very high · 3.1 teaspoons, loses 25 points'),
    ).toBeOnTheScreen();
  });

  it("shows the package's sodium as a share of the daily limit", async () => {
    await renderBreakdown(cookies);

    fireEvent.press(screen.getByRole('radio', { name: 'Package' }));

    expect(screen.getByText(/26% of the daily limit/)).toBeOnTheScreen();
  });

  it('has no switch when only 100 g is known', async () => {
    await renderBreakdown(buildProduct({ quantity: null }));

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('says that the values are as prepared', async () => {
    await renderBreakdown(buildProduct({ preparation: 'prepared' }));

    expect(screen.getByText(/for the product as prepared/)).toBeOnTheScreen();
  });
});
