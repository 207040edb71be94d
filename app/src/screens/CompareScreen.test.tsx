import { emptyHealthProfile } from '@pilas/core/alerts';
import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../../test/fixtures/build-product';
import { createTestContext } from '../../test/createTestContext';
import { launchApp, openTab, pressButton, renderApp } from '../../test/renderApp';
import { findScanRecord, saveAlternatives } from '../storage/scanRecords';
import { readSettings } from '../storage/settings';

const cake = buildProduct({
  barcode: '9520000000011',
  name: 'Torta',
  nutrients: { sugarsG: 20, fiberG: null },
});
const arepa = buildProduct({ barcode: '9520000000028', name: 'Arepa', ingredientsText: 'Maíz, queso.' });
const juice = buildProduct({ barcode: '9520000000035', name: 'Jugo', isLiquid: true });
const healthProfile = { ...emptyHealthProfile, allergens: ['milk'] };

// The list and the tab view update in timers, which would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());

async function compareFromHistory(products, options = {}) {
  const context = await renderApp({ history: products.map((product) => ({ product })), ...options });
  await openTab('History');
  await pressButton('Compare');
  for (const { name } of products) await pressButton(new RegExp(`^${name}`), 'checkbox');
  await pressButton('Compare');
  await screen.findByText('Nutrients');
  return context;
}

describe('products from History', () => {
  it('sends no request', async () => {
    const { fakeApi } = await compareFromHistory([cake, arepa], { settings: { freeScansUsed: 1 } });

    expect(fakeApi.requests).toEqual([]);
  });

  it('says the best value of a row to screen readers', async () => {
    await compareFromHistory([cake, arepa]);

    expect(screen.getByLabelText('Total sugars. Torta: 20 g. Arepa: 0 g, best value')).toBeOnTheScreen();
  });

  it('shows an unknown amount as unknown', async () => {
    await compareFromHistory([cake, arepa]);

    expect(screen.getByLabelText('Dietary fiber. Torta: Unknown. Arepa: 0 g')).toBeOnTheScreen();
  });

  it('says so when the bases of three products differ', async () => {
    await compareFromHistory([cake, arepa, juice]);

    expect(screen.getByText(/different bases \(per 100 g and per 100 ml\)/)).toBeOnTheScreen();
  });

  it("shows a subscriber's alerts side by side", async () => {
    await compareFromHistory([cake, arepa], { isSubscriber: true, settings: { healthProfile } });

    expect(screen.getByLabelText('Milk. Torta: No match, best value. Arepa: Alert')).toBeOnTheScreen();
  });

  it('says that alerts are off for a profile without a subscription', async () => {
    await compareFromHistory([cake, arepa], { settings: { healthProfile } });

    expect(screen.getByText(/does not take your profile into account/)).toBeOnTheScreen();
  });
});

describe('an alternative that is not in History', () => {
  async function compareWithAlternative({ isOffline = false, ...options } = {}) {
    const context = await createTestContext({ history: [{ product: cake }], products: [arepa], ...options });
    await saveAlternatives(context.database, cake.barcode, [arepa]);
    context.fakeApi.isOffline = isOffline;
    await launchApp(context.services);
    await openTab('History');
    await pressButton(/^Torta/);
    await pressButton('Compare');
    await pressButton(/^Arepa/);
    return context;
  }

  it('counts as a scan', async () => {
    const { database } = await compareWithAlternative();

    await screen.findByText(/^Arepa is the better choice/);

    expect((await readSettings(database)).freeScansUsed).toBe(1);
  });

  it('leads to the Paywall without being saved when the quota is used', async () => {
    const { database } = await compareWithAlternative({ settings: { freeScansUsed: 1 } });

    await screen.findByRole('button', { name: /^Subscribe/ });

    expect(await findScanRecord(database, arepa.barcode)).toBeNull();
  });

  it('is compared after a purchase', async () => {
    await compareWithAlternative({ settings: { freeScansUsed: 1 } });

    await pressButton(/^Subscribe/);

    expect(await screen.findByText(/^Arepa is the better choice/)).toBeOnTheScreen();
  });

  it('is compared on a retry after the connection returns', async () => {
    const { fakeApi } = await compareWithAlternative({ isOffline: true });
    await screen.findByText('No connection, try again');
    fakeApi.isOffline = false;

    await pressButton('Try again');

    expect(await screen.findByText(/^Arepa is the better choice/)).toBeOnTheScreen();
  });

  it('is reported when the catalog no longer has it', async () => {
    await compareWithAlternative({ products: [] });

    expect(await screen.findByText('We could not find that product')).toBeOnTheScreen();
  });
});
