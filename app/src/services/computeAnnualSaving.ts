import type { Plan } from './billing';

/**
 * Returns the percentage that the annual plan saves over twelve monthly payments, rounded down so that
 * it is never overstated. Returns null when the plans are not comparable or save less than 1%.
 */
export function computeAnnualSaving(plans: Plan[]): number | null {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  const annualPlan = plans.find(({ id }) => id === 'annual');
  if (!monthlyPlan || !annualPlan || monthlyPlan.currencyCode !== annualPlan.currencyCode) return null;

  const twelveMonthPrice = 12 * monthlyPlan.price;
  const savingPercent = Math.floor((100 * (twelveMonthPrice - annualPlan.price)) / twelveMonthPrice);
  return savingPercent >= 1 ? savingPercent : null;
}
