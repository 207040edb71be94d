import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../../test/fixtures/build-product';
import { waitForAbort } from '../../test/fakeApi';
import { enterBarcode, pressButton, renderApp } from '../../test/renderApp';

const product = buildProduct({ categoryId: 'arepas' });

it('opens the product on a retry after no connection', async () => {
  const { fakeApi } = await renderApp({ products: [product] });
  fakeApi.isOffline = true;
  await enterBarcode(product.barcode);
  await screen.findByText('No connection, try again');

  fakeApi.isOffline = false;
  await pressButton('Try again');

  expect(await screen.findByText(product.name)).toBeOnTheScreen();
});

it('shows the product while its alternatives are still loading', async () => {
  const { fakeApi } = await renderApp({ products: [product] });
  fakeApi.addRoute('GET', /alternatives/, () => new Promise(() => undefined));
  jest.useFakeTimers();

  await enterBarcode(product.barcode);

  expect(await screen.findByText(product.name)).toBeOnTheScreen();
});

it('aborts the lookup when the user goes back', async () => {
  const { fakeApi } = await renderApp();
  fakeApi.addRoute('GET', /products/, waitForAbort);
  await enterBarcode(product.barcode);

  await pressButton('Back');

  expect(fakeApi.requests[0].signal.aborted).toBe(true);
});
