import { createFakeBilling, type FakeBilling } from '../../test/fakes/fake-billing.ts';

declare global {
  interface Window {
    /** Set by the browser preview, so that a test can change the store while the app runs. */
    fakeBilling: FakeBilling;
  }
}

export const billingStorageKey = 'pilas-fake-store';

/** The fake Billing, with its state in localStorage. Like a real store, it outlives the app's own data. */
export function createStoredBilling(): FakeBilling {
  return createFakeBilling(JSON.parse(localStorage.getItem(billingStorageKey) ?? '{}'), (state) =>
    localStorage.setItem(billingStorageKey, JSON.stringify(state)),
  );
}
