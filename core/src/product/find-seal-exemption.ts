import type { Category, MinimallyProcessedKind } from '../categories/index.ts';
import type { IngredientAnalysis } from '../ingredients/index.ts';
import type { Nutrients } from '../nutrients/index.ts';
import type { SealExemption } from '../scoring/index.ts';

const kindsExemptWithoutList: MinimallyProcessedKind[] = ['eggs', 'water', 'grains', 'oils', 'produce'];

/** Plain milk has about 5 g of lactose per 100 ml; more indicates added sugar. */
const plainMilkMaxSugarsG = 6;

interface ExemptionInput {
  category: Category | undefined;
  analysis: IngredientAnalysis | null;
  nutrients: Nutrients;
}

/** Returns an exemption from the seals only on positive evidence, otherwise null. */
export function findSealExemption({ category, analysis, nutrients }: ExemptionInput): SealExemption | null {
  if (category?.notRatedReason === 'salt' || category?.notRatedReason === 'infantFormula') {
    return category.notRatedReason;
  }
  // Sugar, panela and honey are not rated, and their labels count the food itself as added sugars.
  const declaresAddedSugars = (nutrients.addedSugarsG ?? 0) > 0 && !category?.notRatedReason;
  if (nutrients.hasSweeteners || declaresAddedSugars) return null;
  if (analysis?.isUsable && analysis.isSinglePlainFood) return 'singleIngredient';

  const kind = category?.minimallyProcessedKind;
  if (!kind) return null;
  if (analysis && namesAddedNutrient(analysis, kind)) return null;
  return analysis?.isUsable || isExemptWithoutList(kind, nutrients) ? 'minimallyProcessed' : null;
}

function namesAddedNutrient(analysis: IngredientAnalysis, kind: MinimallyProcessedKind): boolean {
  // In an oil, the fat is the food itself and not an addition.
  const hasAddedFat = kind !== 'oils' && analysis.addedFat.length > 0;
  return hasAddedFat || analysis.addedSalt.length > 0 || analysis.addedSugar.length > 0;
}

function isExemptWithoutList(kind: MinimallyProcessedKind, { sugarsG }: Nutrients): boolean {
  if (kind === 'milk') return sugarsG !== null && sugarsG <= plainMilkMaxSugarsG;
  return kindsExemptWithoutList.includes(kind);
}
