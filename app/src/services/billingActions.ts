import type { Billing, Entitlement, PlanId } from './billing';

export type BillingAction = { type: 'purchase'; planId: PlanId } | { type: 'restore' };

export type BillingOutcome =
  | { status: 'purchased' | 'pending' | 'restored' | 'nothingToRestore'; entitlement: Entitlement }
  | { status: 'cancelled' | 'refused' | 'purchaseFailed' | 'restoreFailed'; entitlement?: undefined };

/** Never rejects: an unreachable store is an outcome. */
export async function runBillingAction(billing: Billing, action: BillingAction): Promise<BillingOutcome> {
  try {
    return await (action.type === 'purchase'
      ? purchasePlan(billing, action.planId)
      : restorePurchases(billing));
  } catch {
    return { status: action.type === 'purchase' ? 'purchaseFailed' : 'restoreFailed' };
  }
}

async function purchasePlan(billing: Billing, planId: PlanId): Promise<BillingOutcome> {
  const result = await billing.purchase(planId);
  if (result.status !== 'purchased') return { status: result.status };
  // A store can accept an order before its payment settles, as with cash payments.
  return { status: result.entitlement.isActive ? 'purchased' : 'pending', entitlement: result.entitlement };
}

async function restorePurchases(billing: Billing): Promise<BillingOutcome> {
  const entitlement = await billing.restore();
  return { status: entitlement.isActive ? 'restored' : 'nothingToRestore', entitlement };
}
