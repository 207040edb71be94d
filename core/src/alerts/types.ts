import type { Allergen } from '../ingredients/types.ts';
import type { NutrientKey } from '../nutrients/index.ts';
import type { SealType } from '../scoring/types.ts';

export const diets = ['vegan', 'vegetarian', 'lowSodium', 'lowSugar', 'keto'] as const;
export type Diet = (typeof diets)[number];

export const conditions = ['diabetes', 'hypertension', 'highCholesterol', 'celiac'] as const;
export type Condition = (typeof conditions)[number];

export interface HealthProfile {
  allergens: Allergen[];
  diets: Diet[];
  conditions: Condition[];
  /** The user's own words, such as "jengibre". */
  avoidedIngredients: string[];
}

export type AlertRule =
  | { kind: 'allergen'; id: Allergen }
  | { kind: 'diet'; id: Diet }
  | { kind: 'condition'; id: Condition }
  | { kind: 'avoidedIngredient'; id: string };

export type AlertEvidence =
  | { kind: 'text'; phrases: string[] }
  /** The data source declares the match, and the ingredient text does not name it. */
  | { kind: 'tag' }
  | { kind: 'seal'; seals: SealType[] }
  | { kind: 'nutrient'; nutrient: NutrientKey; value: number; limit: number };

export type CannotVerifyReason =
  'noIngredientList' | 'unrecognizedList' | 'unmoderatedList' | 'allergenFlavor' | 'unknownNutrient';

export type AlertOutcome =
  | { status: 'contains' | 'traces'; evidence: AlertEvidence }
  | { status: 'cannotVerify'; reason: CannotVerifyReason }
  | { status: 'noMatch' };

export type Alert = AlertOutcome & { rule: AlertRule };
