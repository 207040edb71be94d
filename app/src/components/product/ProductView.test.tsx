import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { buildProduct } from '../../../../test/fixtures/build-product';
import { openProduct } from '../../../test/openProduct';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { findScanRecord } from '../../storage/scanRecords';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const product = buildProduct({ nutrients: { sodiumMg: 360 } });

// The list and the tab view update in timers, which would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());

describe('actions', () => {
  it('stores a favorite', async () => {
    const { database } = await openProduct(product);

    await pressButton('Add to favorites');
    await screen.findByLabelText('Remove from favorites');

    expect((await findScanRecord(database, product.barcode)).isFavorite).toBe(true);
  });

  it('shares the score and the seals as text', async () => {
    const { services } = await openProduct(product);

    await pressButton('Share');

    expect(services.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Arepa de maíz · La Sabana\n87 out of 100, Excellent, 1 seal\n• Excess sodium'),
    );
  });

  it('copies the barcode', async () => {
    await openProduct(product);

    await pressButton(/^Copy the barcode/);

    expect(setStringAsync).toHaveBeenCalledWith(product.barcode);
  });

  it('shows a free user the Paywall in place of the assistant', async () => {
    await openProduct(product);

    await pressButton('Ask the assistant');

    expect(await screen.findByText(/Restore/)).toBeOnTheScreen();
  });

  it('offers the other History products for comparison', async () => {
    const kumis = buildProduct({ barcode: '9520002000019', name: 'Kumis' });
    await openProduct(product, { history: [{ product: kumis }] });

    await pressButton('Compare');

    expect(await screen.findAllByRole('button', { name: /^(Kumis|Arepa)/ })).toHaveLength(1);
  });

  it('offers to complete an incomplete product', async () => {
    await openProduct(buildProduct({ nutrients: { sodiumMg: null } }));

    expect(screen.getByRole('button', { name: 'Complete this product' })).toBeOnTheScreen();
  });

  it('leads a subscriber without a profile to Profile & Alerts', async () => {
    await openProduct(product, { isSubscriber: true });

    await pressButton(/Set up your alerts/);

    expect(await screen.findByRole('heading', { name: 'Profile & Alerts' })).toBeOnTheScreen();
  });

  it('credits Open Food Facts', async () => {
    await openProduct(buildProduct({ attribution: 'openFoodFacts' }));

    expect(screen.getByText(/Open Food Facts.*ODbL.*January 15, 2026/)).toBeOnTheScreen();
  });
});

describe('snapshot', () => {
  const history = [{ product, scannedAt: new Date(2026, 2, 5, 12).getTime() }];

  async function openHistoryRow() {
    await openTab('History');
    await pressButton(/^Arepa de maíz/);
  }

  it('shows its date and sends no request', async () => {
    const { fakeApi } = await renderApp({ history });

    await openHistoryRow();
    await screen.findByText('Saved on March 5, 2026');

    expect(fakeApi.requests).toEqual([]);
  });

  it('shows the current product after a refresh', async () => {
    await renderApp({ history, products: [{ ...product, name: 'Arepa blanca' }] });
    await openHistoryRow();

    await pressButton('Refresh');

    expect(await screen.findByRole('heading', { name: 'Arepa blanca' })).toBeOnTheScreen();
  });

  it('reports a refresh that fails', async () => {
    const { fakeApi } = await renderApp({ history });
    fakeApi.isOffline = true;
    await openHistoryRow();

    await pressButton('Refresh');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
  });

  it('replaces an unreadable snapshot on a refresh', async () => {
    const { database } = await renderApp({ history, products: [product] });
    await openTab('History');
    await screen.findByText('Arepa de maíz');
    await database.runStatement("UPDATE scan_records SET product_snapshot = '{}'");
    await pressButton(/^Arepa de maíz/);
    await screen.findByText('We could not open the saved copy');

    await pressButton('Refresh');

    expect(await screen.findByLabelText(/^87 out of 100/)).toBeOnTheScreen();
  });

  it('offers a new lookup when the History row has been deleted', async () => {
    const { database } = await renderApp({ history });
    await openTab('History');
    await screen.findByText('Arepa de maíz');
    await database.runStatement('DELETE FROM scan_records');

    await pressButton(/^Arepa de maíz/);

    expect(await screen.findByRole('button', { name: 'Look it up again' })).toBeOnTheScreen();
  });
});
