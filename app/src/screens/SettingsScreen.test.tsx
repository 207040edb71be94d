import { entitlementMaxAgeMs } from '@pilas/core/subscription';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildProduct } from '../../../test/fixtures/build-product';
import { openTab, pressButton, renderApp } from '../../test/renderApp';
import { search } from '../i18n/en/search';
import { findScanRecord } from '../storage/scanRecords';
import { readSettings } from '../storage/settings';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

const product = buildProduct();

async function renderSettings(options = {}) {
  const context = await renderApp(options);
  await openTab('Settings');
  return context;
}

async function confirmDeletion() {
  await pressButton(/Delete all local data$/);
  await pressButton('Delete everything');
}

describe('subscription', () => {
  it("opens the store's management page", async () => {
    const { services } = await renderSettings({ isSubscriber: true });

    await pressButton(/Manage or cancel/, 'link');

    expect(services.openUrl).toHaveBeenCalledWith('https://store.example/subscriptions');
  });

  it('says so when the management page cannot be opened', async () => {
    const { services } = await renderSettings({ isSubscriber: true });
    services.openUrl.mockRejectedValue(new Error('No activity handles the URL.'));

    await pressButton(/Manage or cancel/, 'link');

    expect(await screen.findByText('We could not open the link.')).toBeOnTheScreen();
  });

  it('becomes active after a restore', async () => {
    const { services } = await renderSettings();
    await screen.findByText('Free plan');
    services.billing.updateState({ isSubscribed: true });

    await pressButton(/Restore purchases$/);

    expect(await screen.findByText('Subscription active')).toBeOnTheScreen();
  });

  it.each([
    ['Subscription active', entitlementMaxAgeMs - 600_000],
    ['Subscription unconfirmed', entitlementMaxAgeMs + 1],
  ])('shows "%s" when the store is unreachable and the last check is %d ms old', async (status, ageMs) => {
    await renderSettings({
      isSubscriber: true,
      store: { isReachable: false },
      settings: { entitlementCheckedAt: Date.now() - ageMs },
    });

    expect(screen.getByText(status)).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it.each([
    [/Scan sound/, 'switch', { soundOn: false }],
    ['Dark', 'radio', { theme: 'dark' }],
    [/Share my profile/, 'switch', { sharesProfileWithAssistant: false }],
  ])('stores a change of %s', async (name, role, expectedSettings) => {
    const { database } = await renderSettings({ settings: { sharesProfileWithAssistant: true } });

    await pressButton(name, role);

    expect(await readSettings(database)).toMatchObject(expectedSettings);
  });

  it('switches the language at once', async () => {
    await renderSettings();

    await pressButton(/Language/);
    await pressButton('Español', 'radio');

    expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });
});

describe('delete all local data', () => {
  it('deletes nothing when the confirmation is cancelled', async () => {
    const { database } = await renderSettings({ history: [{ product }] });

    await pressButton(/Delete all local data$/);
    await pressButton('Cancel');

    expect(await findScanRecord(database, product.barcode)).not.toBeNull();
  });

  it('deletes the draft photos and the image cache', async () => {
    const { services } = await renderSettings();
    const deletePhotos = jest.spyOn(services.photoFiles, 'deleteAll');

    await confirmDeletion();
    await screen.findByText('Your data has been deleted from this phone.');

    expect(deletePhotos).toHaveBeenCalledTimes(1);
    expect(services.clearImageCache).toHaveBeenCalledTimes(1);
  });

  it('removes a History row that was already displayed', async () => {
    await renderApp({ history: [{ product }] });
    await openTab('History');
    await screen.findByText(product.name);
    await openTab('Settings');

    await confirmDeletion();
    await openTab('History');

    await waitFor(() => expect(screen.queryByText(product.name)).toBeNull());
  });

  it('clears the text typed in Search', async () => {
    await renderApp({ isSubscriber: true });
    await openTab('Search');
    fireEvent.changeText(await screen.findByPlaceholderText(search.placeholder), 'arepa');
    await openTab('Settings');

    await confirmDeletion();
    await screen.findByText('Your data has been deleted from this phone.');
    await openTab('Search');

    expect(await screen.findByPlaceholderText(search.placeholder)).toHaveDisplayValue('');
  });

  it('offers a retry when an image cannot be deleted', async () => {
    const { services } = await renderSettings();
    services.clearImageCache.mockRejectedValueOnce(new Error('The cache is locked.'));
    await confirmDeletion();

    await pressButton('Try again');

    expect(await screen.findByText('Your data has been deleted from this phone.')).toBeOnTheScreen();
  });
});

describe('information', () => {
  it.each([
    [/Health disclaimer$/, 'If you have an allergy'],
    [/Privacy$/, 'Your rights'],
    [/Terms of use$/, 'Cancelling and refunds'],
    [/About Pilas$/, 'Version 2.3.4'],
    [/About Pilas$/, 'Open Food Facts'],
  ])('opens %s, which shows "%s"', async (name, text) => {
    await renderSettings();

    await pressButton(name);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});
