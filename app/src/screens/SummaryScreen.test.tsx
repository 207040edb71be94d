import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../../test/fixtures/build-product';
import { openTab, pressButton, renderApp } from '../../test/renderApp';
import { getDayStart } from '../services/localDays';

const products = [
  buildProduct({ barcode: '9520000000011', name: 'Arepa' }),
  buildProduct({
    barcode: '9520000000028',
    name: 'Bocadillo',
    categoryId: 'bocadillo',
    nutrients: { sugarsG: 30 },
  }),
  buildProduct({
    barcode: '9520000000035',
    name: 'Galletas',
    categoryId: 'cookies',
    nutrients: { sugarsG: 30, sodiumMg: 900 },
  }),
  buildProduct({ barcode: '9520000000042', name: 'Caldo', nutrients: { sodiumMg: null } }),
];
const periodStart = getDayStart(Date.now(), -29);

// The list and the tab view update in timers, which would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());

async function openSummary(history = products.map((product) => ({ product }))) {
  await renderApp({ history });
  await openTab('History');
  await pressButton(/^Last 30 days/);
}

async function findLabels(pattern) {
  const elements = await screen.findAllByLabelText(pattern);
  return elements.map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

it('splits the products by rating', async () => {
  await openSummary();

  expect(await findLabels(/%$/)).toEqual([
    'Excellent, 1 product, 25%',
    'Good, 1 product, 25%',
    'Mediocre, 1 product, 25%',
    'Poor, 0 products, 0%',
    'No score, 1 product, 25%',
  ]);
});

it('counts today and the 29 days before it', async () => {
  await openSummary([
    { product: products[0], scannedAt: periodStart },
    { product: products[1], scannedAt: periodStart - 1 },
  ]);

  expect(await screen.findByRole('heading', { name: '1 product' })).toBeOnTheScreen();
});

it('lists the most frequent seal first', async () => {
  await openSummary();

  expect(await findLabels(/ of 4$/)).toEqual(['Excess sugars, 2 of 4', 'Excess sodium, 1 of 4']);
});

it('lists the lowest score first, without excellent or unscored products', async () => {
  await openSummary();

  expect(await findLabels(/^See alternatives/)).toEqual([
    'See alternatives to Galletas',
    'See alternatives to Bocadillo',
  ]);
});

it('leads from a low score to the alternatives of that product', async () => {
  await openSummary();

  await pressButton('See alternatives to Galletas');

  expect(await screen.findByText('Better alternatives')).toBeOnTheScreen();
});

it('offers no alternatives for an uncategorized product', async () => {
  await openSummary([{ product: { ...products[2], categoryId: null } }]);
  await screen.findByText('Lowest scores');

  expect(screen.queryByText('See alternatives')).toBeNull();
});

it('leads from a period without scans to the Scanner', async () => {
  await openSummary([{ product: products[0], scannedAt: periodStart - 1 }]);

  await pressButton('Scan a product');

  expect(await screen.findByRole('tab', { name: 'Scan' })).toBeSelected();
});
