import { describe, expect, it } from 'vitest';
import { isEntitlementCurrent } from './entitlement.ts';

const checkedAt = Date.parse('2026-03-01T12:00:00Z');
const sevenDaysLater = Date.parse('2026-03-08T12:00:00Z');
const activeEntitlement = { entitlementActive: true, entitlementCheckedAt: checkedAt };

describe('isEntitlementCurrent', () => {
  it('holds at exactly 7 days after the last check', () => {
    expect(isEntitlementCurrent(activeEntitlement, sevenDaysLater)).toBe(true);
  });

  it('expires 1 ms after 7 days', () => {
    expect(isEntitlementCurrent(activeEntitlement, sevenDaysLater + 1)).toBe(false);
  });

  it('expires when the clock is earlier than the last check', () => {
    expect(isEntitlementCurrent(activeEntitlement, checkedAt - 1)).toBe(false);
  });

  it('is false when the last check found no subscription', () => {
    expect(isEntitlementCurrent({ ...activeEntitlement, entitlementActive: false }, checkedAt)).toBe(false);
  });

  it('is false before the first check', () => {
    expect(isEntitlementCurrent({ ...activeEntitlement, entitlementCheckedAt: null }, checkedAt)).toBe(false);
  });
});
