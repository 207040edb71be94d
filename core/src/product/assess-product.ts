import { findAdditive, getAdditiveRisk, removeRedundantCodes } from '../additives/index.ts';
import { findCategory } from '../categories/index.ts';
import {
  allergens,
  analyzeIngredients,
  type Allergen,
  type IngredientAnalysis,
} from '../ingredients/index.ts';
import { fillImpliedZeros, type NutrientAmounts, type Nutrients } from '../nutrients/index.ts';
import { computeScore, type ScoreDetails, type ScoreResult, type ScoringRules } from '../scoring/index.ts';
import { findSealExemption } from './find-seal-exemption.ts';

/** Increment when a change to the analyzer, the additive table or this module can change an assessment. */
export const analyzerVersion = 1;

/** What the data source states, independently of the ingredient text. */
export interface DeclaredTags {
  allergenTags: Allergen[];
  traceTags: Allergen[];
  additiveCodes: string[];
  hasSweeteners: boolean;
}

export const emptyDeclaredTags: DeclaredTags = {
  allergenTags: [],
  traceTags: [],
  additiveCodes: [],
  hasSweeteners: false,
};

/** The stored inputs from which an assessment can be recomputed. */
export interface ProductFacts {
  categoryId: string | null;
  isLiquid: boolean;
  nutrients: NutrientAmounts;
  ingredientsText: string | null;
  /** A list that awaits a moderator adds to the declared tags, and never overrides them. */
  hasUnmoderatedIngredients?: boolean;
  declaredTags: DeclaredTags;
}

export interface ProductAssessment {
  nutrients: Nutrients;
  allergenTags: Allergen[];
  traceTags: Allergen[];
  additiveCodes: string[];
  scoreResult: ScoreResult;
  scoreDetails: ScoreDetails;
}

/** Derives a product's tags, additives, seals and score from its label facts. */
export function assessProduct(facts: ProductFacts, rules: ScoringRules): ProductAssessment {
  const { declaredTags } = facts;
  const analysis = facts.ingredientsText ? analyzeIngredients(facts.ingredientsText) : null;
  const category = findCategory(facts.categoryId);
  const additiveCodes = listAdditiveCodes(facts, analysis);
  const nutrients = {
    ...fillImpliedZeros(facts.nutrients),
    hasSweeteners: detectSweeteners(declaredTags, analysis, additiveCodes),
  };
  const scoreInput = {
    nutrients,
    isLiquid: facts.isLiquid,
    additiveRisks: additiveCodes.map(getAdditiveRisk),
    hasUsableIngredientList: analysis?.isUsable ?? false,
    sealExemption: findSealExemption({ category, analysis, nutrients }),
    notRatedReason: category?.notRatedReason ?? null,
  };
  return {
    nutrients,
    additiveCodes,
    ...mergeAllergens(facts, analysis),
    ...computeScore(scoreInput, rules),
  };
}

function listAdditiveCodes(
  { declaredTags, hasUnmoderatedIngredients }: ProductFacts,
  analysis: IngredientAnalysis | null,
): string[] {
  const foundCodes = analysis?.additives.map(({ code }) => code) ?? [];
  return removeRedundantCodes(
    analysis?.isUsable && !hasUnmoderatedIngredients
      ? foundCodes
      : [...foundCodes, ...declaredTags.additiveCodes],
  );
}

function detectSweeteners(
  declaredTags: DeclaredTags,
  analysis: IngredientAnalysis | null,
  additiveCodes: string[],
): boolean | null {
  const hasSweetenerCode = additiveCodes.some((code) => findAdditive(code)?.isSweetener);
  if (declaredTags.hasSweeteners || hasSweetenerCode || analysis?.sweeteners.length) return true;
  return analysis?.isUsable ? false : null;
}

/** Unites the declared tags with the findings. An allergen that the text names only as a trace is a trace. */
function mergeAllergens(
  { declaredTags, hasUnmoderatedIngredients }: ProductFacts,
  analysis: IngredientAnalysis | null,
) {
  const foundAllergens = new Set(analysis?.allergens.map(({ allergen }) => allergen));
  const foundTraces = new Set(analysis?.traces.map(({ allergen }) => allergen));

  const allergenTags = allergens.filter(
    (allergen) =>
      foundAllergens.has(allergen) ||
      (declaredTags.allergenTags.includes(allergen) &&
        (hasUnmoderatedIngredients || !foundTraces.has(allergen))),
  );
  const traceTags = allergens.filter(
    (allergen) =>
      !allergenTags.includes(allergen) &&
      (foundTraces.has(allergen) || declaredTags.traceTags.includes(allergen)),
  );
  return { allergenTags, traceTags };
}
