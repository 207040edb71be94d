export const entitlementMaxAgeMs = 7 * 24 * 60 * 60 * 1000;

export interface CachedEntitlement {
  entitlementActive: boolean;
  /** The time of the last successful check, in milliseconds since the epoch. */
  entitlementCheckedAt: number | null;
}

/** A cached entitlement holds for 7 days. A clock earlier than the last check counts as expired. */
export function isEntitlementCurrent(cached: CachedEntitlement, now: number): boolean {
  if (!cached.entitlementActive || cached.entitlementCheckedAt === null) return false;
  const ageMs = now - cached.entitlementCheckedAt;
  return ageMs >= 0 && ageMs <= entitlementMaxAgeMs;
}
