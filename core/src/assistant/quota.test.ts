import { expect, it } from 'vitest';
import { computeQuotaResetTime } from './quota.ts';

it.each([
  ['2030-03-01T00:00:00-05:00', '2030-03-02T00:00:00-05:00'],
  ['2030-03-01T23:59:59-05:00', '2030-03-02T00:00:00-05:00'],
  ['2030-03-02T01:00:00Z', '2030-03-02T00:00:00-05:00'],
])('resets after %s at %s', (now, expected) => {
  expect(computeQuotaResetTime(Date.parse(now))).toBe(Date.parse(expected));
});
