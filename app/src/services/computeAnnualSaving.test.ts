import { computeAnnualSaving } from './computeAnnualSaving';

const monthlyPlan = { id: 'monthly', price: 9900, currencyCode: 'COP' };
const annualPlan = { id: 'annual', price: 79900, currencyCode: 'COP' };

it('rounds a saving of 32.7% down', () => {
  expect(computeAnnualSaving([monthlyPlan, annualPlan])).toBe(32);
});

it.each([
  ['the annual plan costs twelve months', [monthlyPlan, { ...annualPlan, price: 118800 }]],
  ['the currencies differ', [monthlyPlan, { ...annualPlan, currencyCode: 'USD' }]],
  ['the monthly plan is missing', [annualPlan]],
])('returns null when %s', (_, plans) => {
  expect(computeAnnualSaving(plans)).toBeNull();
});
