import type { Billing } from './billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('The store is unavailable: this build has no Billing adapter.'));
}

export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
