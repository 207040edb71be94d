import { screen } from '@testing-library/react-native';
import { renderApp, setAppState } from '../../test/renderApp';

const dayMs = 24 * 60 * 60 * 1000;

function isTreatedAsSubscriber() {
  return screen.queryByText('1 free scan') === null;
}

function renderWithUnreachableStore(checkAgeMs) {
  const settings = { entitlementActive: true, entitlementCheckedAt: Date.now() - checkAgeMs };
  return renderApp({ settings, store: { isReachable: false } });
}

it('refreshes the entitlement on launch', async () => {
  await renderApp({ store: { isSubscribed: true } });

  expect(isTreatedAsSubscriber()).toBe(true);
});

it('refreshes the entitlement on return to the foreground', async () => {
  const { services } = await renderApp({ isSubscriber: true });

  await setAppState('background');
  services.billing.updateState({ isSubscribed: false });
  await setAppState('active');

  expect(isTreatedAsSubscriber()).toBe(false);
});

it('keeps an entitlement of 6 days when the check fails', async () => {
  await renderWithUnreachableStore(6 * dayMs);

  expect(isTreatedAsSubscriber()).toBe(true);
});

it('drops an entitlement older than 7 days when the check fails', async () => {
  await renderWithUnreachableStore(7 * dayMs + 1);

  expect(isTreatedAsSubscriber()).toBe(false);
});
