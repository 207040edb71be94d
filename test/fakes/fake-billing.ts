import type { Billing, Entitlement, Plan } from '@pilas/app/src/services/billing.ts';

export const purchaseOutcomes = ['success', 'cancellation', 'failure'] as const;

export interface FakeStoreState {
  purchaseOutcome: (typeof purchaseOutcomes)[number];
  /** Set to false to simulate an expired subscription. */
  isSubscribed: boolean;
  /** While false, every call rejects. */
  isReachable: boolean;
}

export interface FakeBilling extends Billing {
  getState(): FakeStoreState;
  updateState(changes: Partial<FakeStoreState>): void;
}

const plans: Plan[] = [
  { id: 'monthly', price: 9900, currencyCode: 'COP' },
  { id: 'annual', price: 79900, currencyCode: 'COP' },
];

/** `onChange` receives each new state, so that a caller can persist it. */
export function createFakeBilling(
  initialState: Partial<FakeStoreState> = {},
  onChange?: (state: FakeStoreState) => void,
): FakeBilling {
  let state: FakeStoreState = {
    purchaseOutcome: 'success',
    isSubscribed: false,
    isReachable: true,
    ...initialState,
  };

  function updateState(changes: Partial<FakeStoreState>) {
    state = { ...state, ...changes };
    onChange?.(state);
  }

  function assertReachable() {
    if (!state.isReachable) throw new Error('The fake store is unreachable: isReachable is false.');
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertReachable();
    const managementUrl = state.isSubscribed ? 'https://store.example/subscriptions' : null;
    return { isActive: state.isSubscribed, managementUrl };
  }

  return {
    getState: () => state,
    updateState,
    getEntitlement,
    restore: getEntitlement,
    async getPlans() {
      assertReachable();
      return plans;
    },
    async purchase() {
      assertReachable();
      if (state.purchaseOutcome === 'cancellation') return { status: 'cancelled' };
      if (state.purchaseOutcome === 'failure') return { status: 'refused' };
      updateState({ isSubscribed: true });
      return { status: 'purchased', entitlement: await getEntitlement() };
    },
  };
}
