import type { Product } from '../api/products.ts';
import { fillImpliedZeros, nutrientKeys, type NutrientKey } from '../nutrients/index.ts';
import type { PartialDraft } from './draft.ts';
import { convertToLabelUnit, mapNutrients } from './label-units.ts';

const descriptionFields = ['name', 'brand', 'categoryId', 'quantity', 'ingredientsText'] as const;
const basisFields = ['isLiquid', 'preparation'] as const;
const nutritionFields = [...basisFields, 'servingSize', ...nutrientKeys] as const;

export const draftFields = [...descriptionFields, ...nutritionFields, 'hasSweeteners'] as const;
export type DraftField = (typeof draftFields)[number];

export interface DraftComparison {
  /** Unknown in the product: these take effect at once. */
  filledFields: DraftField[];
  /** Known in the product with another value: these wait for a moderator. */
  changedFields: DraftField[];
}

/** Sorts a draft's values by their effect on a product. A value that the draft lacks has no effect. */
export function compareDraft(product: PartialDraft, draft: PartialDraft): DraftComparison {
  const known = { ...product, nutrients: fillImpliedZeros(product.nutrients) };
  // Without amounts, the basis is only a default.
  if (!hasAmounts(product)) Object.assign(known, { isLiquid: null, preparation: null });
  // "No sweeteners" is only the absence of evidence, and only `true` is a statement.
  known.nutrients.hasSweeteners ||= null;
  const hasBasisChange = hasDifferentBasis(product, draft);

  const comparison: DraftComparison = { filledFields: [], changedFields: [] };
  for (const field of draftFields) {
    const value = getDraftValue(draft, field);
    const knownValue = getDraftValue(known, field);
    if (value === null || (field === 'hasSweeteners' && value === false)) continue;
    if (isEquivalent(field, value, getDraftValue(product, field) ?? knownValue)) continue;
    // Amounts on another basis must not be mixed with the known ones.
    const mustWait = knownValue !== null || (hasBasisChange && isNutritionField(field));
    comparison[mustWait ? 'changedFields' : 'filledFields'].push(field);
  }
  return comparison;
}

/** Returns `base` with the given `fields` taken from `source`. */
export function copyDraftFields(
  base: PartialDraft,
  source: PartialDraft,
  fields: readonly DraftField[],
): PartialDraft {
  const selectDraft = (field: DraftField) => (fields.includes(field) ? source : base);
  return {
    name: selectDraft('name').name,
    brand: selectDraft('brand').brand,
    categoryId: selectDraft('categoryId').categoryId,
    quantity: selectDraft('quantity').quantity,
    servingSize: selectDraft('servingSize').servingSize,
    isLiquid: selectDraft('isLiquid').isLiquid,
    preparation: selectDraft('preparation').preparation,
    nutrients: {
      ...mapNutrients((key) => selectDraft(key).nutrients[key]),
      hasSweeteners: selectDraft('hasSweeteners').nutrients.hasSweeteners,
    },
    ingredientsText: selectDraft('ingredientsText').ingredientsText,
  };
}

/** Applies every value of an approved draft. A change of basis drops the amounts on the old basis. */
export function applyCorrection(product: PartialDraft, draft: PartialDraft): PartialDraft {
  const { filledFields, changedFields } = compareDraft(product, draft);
  const replacedFields = hasDifferentBasis(product, draft) ? [...nutrientKeys, 'servingSize' as const] : [];
  return copyDraftFields(product, draft, [...filledFields, ...changedFields, ...replacedFields]);
}

/** The review form's initial values for a completion: the product's identity and the photos' label data. */
export function prefillCompletion(product: PartialDraft, extracted: PartialDraft): PartialDraft {
  const identityFields = (['name', 'brand', 'categoryId', 'quantity'] as const).filter(
    (field) => product[field] !== null,
  );
  return copyDraftFields(applyCorrection(product, extracted), product, identityFields);
}

/** True when the Product screen offers "Complete this product". */
export function canCompleteProduct(product: Pick<Product, 'scoreResult' | 'scoreDetails'>): boolean {
  return product.scoreResult.status === 'incomplete' || product.scoreDetails.isProvisional;
}

export function getDraftValue(draft: PartialDraft, field: DraftField): string | number | boolean | null {
  return field === 'hasSweeteners' || isNutrientKey(field) ? draft.nutrients[field] : draft[field];
}

export function isNutrientKey(field: string): field is NutrientKey {
  return nutrientKeys.some((key) => key === field);
}

function isNutritionField(field: DraftField): boolean {
  return nutritionFields.some((nutritionField) => nutritionField === field);
}

function hasAmounts({ nutrients }: PartialDraft): boolean {
  return nutrientKeys.some((key) => nutrients[key] !== null);
}

function hasDifferentBasis(product: PartialDraft, draft: PartialDraft): boolean {
  const differs = basisFields.some((field) => draft[field] !== null && draft[field] !== product[field]);
  return differs && hasAmounts(product);
}

/** True when both drafts lack `field`, or have values that a submission would not count as a change. */
export function hasEquivalentValue(first: PartialDraft, second: PartialDraft, field: DraftField): boolean {
  return isEquivalent(field, getDraftValue(first, field), getDraftValue(second, field));
}

/** Ignores letter case, spacing and the decimals that the form does not show. */
function isEquivalent(field: DraftField, first: unknown, second: unknown): boolean {
  if (typeof first === 'string' && typeof second === 'string') {
    return normalizeText(first) === normalizeText(second);
  }
  if (typeof first === 'number' && typeof second === 'number') {
    const difference = Math.abs(first - second);
    return (isNutrientKey(field) ? convertToLabelUnit(field, difference) : difference) < 0.0051;
  }
  return first === second;
}

function normalizeText(text: string): string {
  return text.normalize().toLowerCase().replace(/\s+/g, ' ').trim();
}
