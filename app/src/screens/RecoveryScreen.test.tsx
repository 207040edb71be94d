import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../../test/fixtures/build-product';
import { createTestContext } from '../../test/createTestContext';
import { enterBarcode, launchApp, openTab, pressButton, renderApp } from '../../test/renderApp';

const storedProduct = buildProduct({ name: 'Kumis' });
const scannedProduct = buildProduct({ barcode: '9520000000028' });

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

async function failScanWrite() {
  const { connection } = await renderApp({
    products: [scannedProduct],
    history: [{ product: storedProduct }],
  });
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  await enterBarcode(scannedProduct.barcode);
}

it('appears after a failed SQLite write', async () => {
  await failScanWrite();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

it('reopens the app with the history intact', async () => {
  await failScanWrite();

  await pressButton('Reopen Pilas');
  await openTab('History');

  expect(await screen.findByText('Kumis')).toBeOnTheScreen();
});

it('appears when the database cannot be opened', async () => {
  const { services } = await createTestContext();

  await launchApp({
    ...services,
    openDatabase: () => Promise.reject(new Error('unable to open database file')),
  });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('appears after an error in a component', async () => {
  const { services } = await createTestContext();
  services.setNativeTheme.mockImplementation(() => {
    throw new Error('Unexpected failure');
  });

  await launchApp(services);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
