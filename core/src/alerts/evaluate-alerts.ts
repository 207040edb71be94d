import type { Product } from '../api/products.ts';
import { isProfileEmpty } from './health-profile.ts';
import {
  analyzeProduct,
  checkAllergen,
  checkAnimalIngredients,
  checkAvoidedIngredient,
  type AnalyzedProduct,
} from './ingredient-rules.ts';
import { checkCondition, checkDietLimit } from './nutrient-rules.ts';
import type { Alert, AlertOutcome, AlertRule, HealthProfile } from './types.ts';

const statusOrder: Alert['status'][] = ['contains', 'traces', 'cannotVerify', 'noMatch'];

/** Returns one alert for each rule of `profile`, the most severe first. */
export function evaluateAlerts(product: Product, profile: HealthProfile): Alert[] {
  if (isProfileEmpty(profile)) return [];
  const subject = analyzeProduct(product);
  return listRules(profile)
    .map((rule) => ({ rule, ...checkRule(subject, rule) }))
    .sort((left, right) => statusOrder.indexOf(left.status) - statusOrder.indexOf(right.status));
}

export function isAlertTriggered({ status }: Alert): boolean {
  return status === 'contains' || status === 'traces';
}

function listRules(profile: HealthProfile): AlertRule[] {
  return [
    ...[...new Set(profile.allergens)].map((id) => ({ kind: 'allergen', id }) as const),
    ...[...new Set(profile.conditions)].map((id) => ({ kind: 'condition', id }) as const),
    ...[...new Set(profile.avoidedIngredients)].map((id) => ({ kind: 'avoidedIngredient', id }) as const),
    ...[...new Set(profile.diets)].map((id) => ({ kind: 'diet', id }) as const),
  ];
}

function checkRule(subject: AnalyzedProduct, { kind, id }: AlertRule): AlertOutcome {
  switch (kind) {
    case 'allergen':
      return checkAllergen(subject, id);
    case 'avoidedIngredient':
      return checkAvoidedIngredient(subject, id);
    case 'condition':
      return id === 'celiac' ? checkAllergen(subject, 'gluten') : checkCondition(subject, id);
    case 'diet':
      return id === 'vegan' || id === 'vegetarian'
        ? checkAnimalIngredients(subject, id)
        : checkDietLimit(subject.product, id);
  }
}
