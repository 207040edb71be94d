import { act, screen } from '@testing-library/react-native';
import { buildProduct } from '../../../test/fixtures/build-product';
import { enterBarcode, openTab, pressButton, renderApp } from '../../test/renderApp';
import { readSettings } from '../storage/settings';

const product = buildProduct({ name: 'Arepa de maíz' });
const annualButton = /^Subscribe for COP\s79,900\/year$/;

async function renderQuotaPaywall(options = {}) {
  const context = await renderApp({ products: [product], settings: { freeScansUsed: 1 }, ...options });
  await enterBarcode(product.barcode);
  await screen.findByText('You have used your free scan.');
  return context;
}

describe('plans', () => {
  it('preselects the annual plan, with the saving computed from the prices', async () => {
    await renderQuotaPaywall();

    expect(await screen.findByRole('radio', { name: /^Annual.*Save 32%$/ })).toBeChecked();
  });

  it('purchases the selected plan', async () => {
    const { services } = await renderQuotaPaywall();
    const purchase = jest.spyOn(services.billing, 'purchase');

    await pressButton(/^Monthly/, 'radio');
    await pressButton(/^Subscribe for COP\s9,900\/month$/);

    expect(purchase.mock.calls).toEqual([['monthly']]);
  });

  it('loads the plans on a retry after the store was unavailable', async () => {
    const { services } = await renderQuotaPaywall({ store: { isReachable: false } });
    await screen.findByText('The store is unavailable');

    services.billing.updateState({ isReachable: true });
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: annualButton })).toBeEnabled();
  });

  it.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'What stays on your phone'],
  ])('opens %s while the store is unavailable', async (label, heading) => {
    await renderQuotaPaywall({ store: { isReachable: false } });

    await pressButton(label);

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('opens the scanned product after a success', async () => {
    await renderQuotaPaywall();

    await pressButton(annualButton);

    expect(await screen.findByText(product.name)).toBeOnTheScreen();
  });

  it.each([
    ['a cancellation', { purchaseOutcome: 'cancellation' }, /^You cancelled the purchase/],
    ['a refusal', { purchaseOutcome: 'failure' }, /^The store refused the payment/],
    ['a rejected call', { isReachable: false }, /^We could not confirm the purchase/],
  ])('stays open with a message after %s', async (_, storeState, message) => {
    const { services } = await renderQuotaPaywall();
    await screen.findByRole('button', { name: annualButton });
    services.billing.updateState(storeState);

    await pressButton(annualButton);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: annualButton })).toBeEnabled();
  });

  it('reports an order without an entitlement as pending', async () => {
    const { services } = await renderQuotaPaywall();
    const entitlement = { isActive: false, managementUrl: null };
    services.billing.purchase = async () => ({ status: 'purchased', entitlement });

    await pressButton(annualButton);

    expect(await screen.findByText(/^Your payment is pending/)).toBeOnTheScreen();
  });

  it('disables the button while the store has not answered', async () => {
    const { services } = await renderQuotaPaywall();
    services.billing.purchase = () => new Promise(() => undefined);

    await pressButton(annualButton);

    expect(await screen.findByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
  });

  it('stores an entitlement that arrives after the Paywall was closed', async () => {
    const { services, database } = await renderQuotaPaywall();
    let resolvePurchase;
    services.billing.purchase = () => new Promise((resolve) => (resolvePurchase = resolve));
    await pressButton(annualButton);
    await pressButton('Close');

    await act(async () =>
      resolvePurchase({ status: 'purchased', entitlement: { isActive: true, managementUrl: null } }),
    );

    expect((await readSettings(database)).entitlementActive).toBe(true);
  });

  it('opens the Assistant that was requested', async () => {
    await renderApp({ products: [product] });
    await enterBarcode(product.barcode);
    await pressButton('Ask the assistant');

    await pressButton(annualButton);

    expect(await screen.findByRole('heading', { name: 'What do you want to know?' })).toBeOnTheScreen();
  });

  it('returns to an unlocked Search', async () => {
    await renderApp();
    await openTab('Search');
    await pressButton('Upgrade to search');

    await pressButton(annualButton);

    expect(await screen.findByText('Browse by category')).toBeOnTheScreen();
  });

  it('returns to the Profile that opened it, without a second Profile in the stack', async () => {
    await renderApp();
    await openTab('Settings');
    await pressButton(/^Profile & Alerts/);
    await pressButton('See plans');
    await pressButton(annualButton);
    await screen.findByRole('switch', { name: /^Milk/ });

    await pressButton('Back');

    expect(await screen.findByText('Subscription active')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('opens the scanned product when the store has a subscription', async () => {
    const { services } = await renderQuotaPaywall();
    services.billing.updateState({ isSubscribed: true });

    await pressButton('Restore purchases');

    expect(await screen.findByText(product.name)).toBeOnTheScreen();
  });

  it.each([
    ['there is nothing to restore', {}, 'Your store account has no active subscription.'],
    ['the store is unreachable', { isReachable: false }, 'We could not reach the store. Try again.'],
  ])('says so when %s', async (_, store, message) => {
    await renderQuotaPaywall({ store });

    await pressButton('Restore purchases');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('free completion', () => {
  it('opens Contribute for an incomplete product', async () => {
    await renderQuotaPaywall({ products: [buildProduct({ nutrients: { sodiumMg: null } })] });

    await pressButton('Complete it for free');

    expect(await screen.findByRole('button', { name: 'Take the photo' })).toBeOnTheScreen();
  });

  it('is not offered for a scored product', async () => {
    await renderQuotaPaywall();

    expect(screen.queryByText('Complete it for free')).toBeNull();
  });
});
