import { describe, expect, it } from 'vitest';
import { decideQuota } from './quota.ts';

const usedQuota = { isSubscriber: false, freeScansUsed: 1, isInHistory: false, isOwnContribution: false };

describe('decideQuota', () => {
  it('counts the first scan of a free user', () => {
    expect(decideQuota({ ...usedQuota, freeScansUsed: 0 })).toBe('openAndCount');
  });

  it('shows the paywall once the free scan is used', () => {
    expect(decideQuota(usedQuota)).toBe('paywall');
  });

  it.each(['isSubscriber', 'isInHistory', 'isOwnContribution'])('opens past the quota when %s', (field) => {
    expect(decideQuota({ ...usedQuota, [field]: true })).toBe('open');
  });

  it.each(['isSubscriber', 'isInHistory', 'isOwnContribution'])('keeps the free scan when %s', (field) => {
    expect(decideQuota({ ...usedQuota, freeScansUsed: 0, [field]: true })).toBe('open');
  });
});
