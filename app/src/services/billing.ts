export type PlanId = 'monthly' | 'annual';

export interface Plan {
  id: PlanId;
  /** The amount billed for each period, in major units of `currencyCode`. */
  price: number;
  /** ISO 4217, such as "COP". */
  currencyCode: string;
}

export interface Entitlement {
  isActive: boolean;
  /** The store's page for managing or cancelling the subscription. */
  managementUrl: string | null;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' } | { status: 'refused' };

/** The app store. Every method rejects when the store cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
