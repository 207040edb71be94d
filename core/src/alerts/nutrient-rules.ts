import type { Product } from '../api/products.ts';
import type { NutrientKey } from '../nutrients/index.ts';
import type { SealType } from '../scoring/types.ts';
import { reportAbsence, type AnalyzedProduct } from './ingredient-rules.ts';
import type { AlertOutcome } from './types.ts';

/** Per 100 g for a solid and per 100 ml for a liquid. */
interface NutrientLimit {
  nutrient: NutrientKey;
  solid: number;
  liquid: number;
}

/** A diet's rule fires above its limit. */
export const dietLimits = {
  lowSodium: { nutrient: 'sodiumMg', solid: 120, liquid: 120 },
  lowSugar: { nutrient: 'sugarsG', solid: 5, liquid: 2.5 },
  keto: { nutrient: 'carbohydratesG', solid: 10, liquid: 2.5 },
} satisfies Record<string, NutrientLimit>;

/** A condition's rule fires on any of its seals, or at its limit in a product that is exempt from seals. */
export const conditionRules = {
  hypertension: { seals: ['sodium'], exemptLimit: { nutrient: 'sodiumMg', solid: 300, liquid: 300 } },
  diabetes: { seals: ['sugars', 'sweeteners'], exemptLimit: { nutrient: 'sugarsG', solid: 15, liquid: 7.5 } },
  highCholesterol: {
    seals: ['saturatedFat', 'transFat'],
    exemptLimit: { nutrient: 'satFatG', solid: 20, liquid: 20 },
  },
} satisfies Record<string, { seals: SealType[]; exemptLimit: NutrientLimit }>;

const unknownNutrient: AlertOutcome = { status: 'cannotVerify', reason: 'unknownNutrient' };

export function checkDietLimit(product: Product, diet: keyof typeof dietLimits): AlertOutcome {
  const exceeds = (value: number, limit: number) => value > limit;
  const outcome = compareNutrient(product, dietLimits[diet], exceeds);
  if (diet !== 'keto' || outcome.status !== 'cannotVerify') return outcome;

  // Sugars are part of the carbohydrates, so they can prove an excess but not its absence.
  const sugarsOutcome = compareNutrient(product, { ...dietLimits.keto, nutrient: 'sugarsG' }, exceeds);
  return sugarsOutcome.status === 'contains' ? sugarsOutcome : outcome;
}

export function checkCondition(
  subject: AnalyzedProduct,
  condition: keyof typeof conditionRules,
): AlertOutcome {
  const { product } = subject;
  const { seals: ruleSeals, exemptLimit } = conditionRules[condition];
  const isRuleSeal = (seal: SealType) => ruleSeals.some((ruleSeal) => ruleSeal === seal);
  const seals = product.scoreResult.seals.filter(isRuleSeal);
  if (seals.length > 0) return { status: 'contains', evidence: { kind: 'seal', seals } };

  const unknownSeals = product.scoreResult.unknownSeals.filter(isRuleSeal);
  if (product.scoreDetails.sealExemption) {
    const outcome = compareNutrient(product, exemptLimit, (value, limit) => value >= limit);
    // The exemption itself may rest on an ingredient list that awaits moderation.
    return outcome.status === 'noMatch' && product.hasUnmoderatedIngredients
      ? reportAbsence(subject)
      : outcome;
  }
  if (unknownSeals.some((seal) => seal !== 'sweeteners')) return unknownNutrient;
  // The absence of sweeteners is known only from the ingredient list.
  return isRuleSeal('sweeteners') ? reportAbsence(subject) : { status: 'noMatch' };
}

function compareNutrient(
  { nutrients, isLiquid }: Product,
  { nutrient, solid, liquid }: NutrientLimit,
  isOverLimit: (value: number, limit: number) => boolean,
): AlertOutcome {
  const value = nutrients[nutrient];
  const limit = isLiquid ? liquid : solid;
  if (value === null) return unknownNutrient;
  if (!isOverLimit(value, limit)) return { status: 'noMatch' };
  return { status: 'contains', evidence: { kind: 'nutrient', nutrient, value, limit } };
}
