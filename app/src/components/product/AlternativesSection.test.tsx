import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { createErrorResponse, createJsonResponse } from '../../../test/fakeApi';
import { openProduct, scanProduct } from '../../../test/openProduct';
import { pressButton, renderApp } from '../../../test/renderApp';

const cookies = buildProduct({ categoryId: 'cookies', nutrients: { energyKcal: 480, sugarsG: 32 } });
const oatCookies = buildProduct({
  barcode: '9520002000019',
  name: 'Galletas de avena',
  nutrients: { energyKcal: 440, sugarsG: 8 },
});
const milkCookies = buildProduct({
  barcode: '9520004000017',
  name: 'Galletas de leche',
  ingredientsText: 'Maíz, leche, sal.',
});
const milkAllergy = { isSubscriber: true, profile: { allergens: ['milk'] } };

it('gives the rating, the seal count and the reason of an alternative', async () => {
  await openProduct(cookies, { alternatives: [oatCookies] });

  expect(
    await screen.findByLabelText(/^Galletas de avena.*Excellent, No seals, 75% less sugar$/),
  ).toBeOnTheScreen();
});

it('opens an alternative for a subscriber', async () => {
  await openProduct(cookies, { alternatives: [oatCookies], isSubscriber: true });

  await pressButton(/^Galletas de avena/);

  expect(await screen.findByRole('heading', { name: 'Galletas de avena' })).toBeOnTheScreen();
});

it('omits an alternative that triggers an alert', async () => {
  await openProduct(cookies, { alternatives: [milkCookies, oatCookies], ...milkAllergy });

  await screen.findByText('Galletas de avena');

  expect(screen.queryByText('Galletas de leche')).toBeNull();
});

it('says so when the profile excludes every alternative', async () => {
  await openProduct(cookies, { alternatives: [milkCookies], ...milkAllergy });

  expect(await screen.findByText(/score higher, but they trigger your alerts/)).toBeOnTheScreen();
});

it('says so when the category has no better product', async () => {
  await openProduct(cookies);

  expect(await screen.findByText(/nothing clearly better/)).toBeOnTheScreen();
});

it('loads the alternatives on a retry after a failure', async () => {
  const { fakeApi } = await renderApp({ products: [cookies] });
  fakeApi.addRoute('GET', /alternatives/, () => createErrorResponse(500, 'internalError'));
  await scanProduct(cookies);
  await screen.findByText('The alternatives did not load.');
  fakeApi.addRoute('GET', /alternatives/, () => createJsonResponse({ items: [oatCookies] }));

  await pressButton('Try again');

  expect(await screen.findByText('Galletas de avena')).toBeOnTheScreen();
});
