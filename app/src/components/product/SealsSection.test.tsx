import { fireEvent, screen } from '@testing-library/react-native';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { renderComponent } from '../../../test/renderComponent';
import { SealsSection } from './SealsSection';

function renderSeals(product) {
  return renderComponent(<SealsSection product={product} />);
}

const fattyProduct = buildProduct({ nutrients: { energyKcal: 400, totalFatG: 20, satFatG: 12 } });

it('keeps the Spanish wording in English', async () => {
  await renderSeals(fattyProduct);

  expect(screen.getByText('EXCESO EN GRASAS SATURADAS')).toBeOnTheScreen();
});

it('shows the arithmetic of a seal', async () => {
  await renderSeals(fattyProduct);

  fireEvent.press(screen.getByRole('button', { name: 'Why?' }));

  expect(screen.getByText('12 g × 9 kcal/g ÷ 400 kcal = 27%')).toBeOnTheScreen();
});

it('does not round a share up to its threshold', async () => {
  await renderSeals(buildProduct({ nutrients: { energyKcal: 549.1, totalFatG: 30, satFatG: 6.1 } }));

  fireEvent.press(screen.getByRole('button', { name: 'Why?' }));

  expect(screen.getByText(/^6\.1 g .* = 9\.99%$/)).toBeOnTheScreen();
});

it('names a seal that cannot be confirmed', async () => {
  await renderSeals(buildProduct({ nutrients: { transFatG: null } }));

  expect(screen.getByText('Not enough data to confirm: trans fat.')).toBeOnTheScreen();
});

it('gives the reason for an exemption', async () => {
  await renderSeals(buildProduct({ ingredientsText: 'Maní.' }));

  expect(screen.getByText(/exempts single-ingredient foods/)).toBeOnTheScreen();
});

it('says that a good score does not cancel a seal', async () => {
  await renderSeals(fattyProduct);

  expect(screen.getByText(/does not cancel a seal/)).toBeOnTheScreen();
});
