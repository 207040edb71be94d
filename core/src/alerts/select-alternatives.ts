import { displayedAlternativeCount, type Product } from '../api/products.ts';
import { evaluateAlerts, isAlertTriggered } from './evaluate-alerts.ts';
import type { Alert, HealthProfile } from './types.ts';

/** Returns the first `products` that are cleared of every allergen in `profile` and trigger no other rule. */
export function selectAlternatives(products: readonly Product[], profile: HealthProfile): Product[] {
  const alternatives: Product[] = [];
  for (const product of products) {
    if (alternatives.length === displayedAlternativeCount) break;
    if (!evaluateAlerts(product, profile).some(excludesAlternative)) alternatives.push(product);
  }
  return alternatives;
}

/** Celiac disease is treated as a gluten allergy: an unverified product is not recommended. */
function excludesAlternative(alert: Alert): boolean {
  const { kind, id } = alert.rule;
  const needsVerification = kind === 'allergen' || (kind === 'condition' && id === 'celiac');
  return needsVerification ? alert.status !== 'noMatch' : isAlertTriggered(alert);
}
