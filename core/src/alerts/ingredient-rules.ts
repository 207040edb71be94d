import type { Product } from '../api/products.ts';
import {
  analyzeIngredients,
  findIngredientMentions,
  getAdditiveAnimalOrigin,
  type Allergen,
  type IngredientAnalysis,
  type TextSpan,
} from '../ingredients/index.ts';
import type { AlertOutcome } from './types.ts';

/** A product with its analysis, which is computed once for all of a profile's rules. */
export interface AnalyzedProduct {
  product: Product;
  text: string;
  analysis: IngredientAnalysis;
}

const nonVegetarianAllergens: Allergen[] = ['fish', 'shellfish'];
const nonVeganAllergens: Allergen[] = [...nonVegetarianAllergens, 'milk', 'egg'];

export function analyzeProduct(product: Product): AnalyzedProduct {
  const text = product.ingredientsText ?? '';
  return { product, text, analysis: analyzeIngredients(text) };
}

export function checkAllergen(subject: AnalyzedProduct, allergen: Allergen): AlertOutcome {
  const { product, analysis } = subject;
  const isAllergen = (finding: { allergen: Allergen }) => finding.allergen === allergen;
  return (
    reportSpans('contains', subject, analysis.allergens.filter(isAllergen)) ??
    reportTag('contains', product.allergenTags.includes(allergen)) ??
    reportSpans('traces', subject, analysis.traces.filter(isAllergen)) ??
    reportTag('traces', product.traceTags.includes(allergen)) ??
    reportFlavor(analysis.flavorAllergens.some(isAllergen)) ??
    reportAbsence(subject)
  );
}

/** A trace warning does not trigger a diet, since it concerns cross-contact and not the recipe. */
export function checkAnimalIngredients(subject: AnalyzedProduct, diet: 'vegan' | 'vegetarian'): AlertOutcome {
  const { product, analysis } = subject;
  const isExcluded = ({ isVegetarian }: { isVegetarian: boolean }) => diet === 'vegan' || !isVegetarian;
  const excludedAllergens = diet === 'vegan' ? nonVeganAllergens : nonVegetarianAllergens;
  const hasExcludedTag =
    product.allergenTags.some((allergen) => excludedAllergens.includes(allergen)) ||
    product.additiveCodes.flatMap((code) => getAdditiveAnimalOrigin(code) ?? []).some(isExcluded);
  return (
    reportSpans('contains', subject, analysis.animalIngredients.filter(isExcluded)) ??
    reportTag('contains', hasExcludedTag) ??
    reportAbsence(subject)
  );
}

export function checkAvoidedIngredient(subject: AnalyzedProduct, term: string): AlertOutcome {
  const mentions = findIngredientMentions(subject.text, term);
  const ingredientMentions = mentions.filter(({ isTrace }) => !isTrace);
  const matchesAdditiveTag =
    findIngredientMentions(subject.product.additiveCodes.join(', '), term).length > 0;
  return (
    reportSpans('contains', subject, ingredientMentions) ??
    reportTag('contains', matchesAdditiveTag) ??
    reportSpans('traces', subject, mentions) ??
    reportAbsence(subject)
  );
}

/** Returns `noMatch` only when the ingredient list can be trusted to be complete. */
export function reportAbsence({ product, text, analysis }: AnalyzedProduct): AlertOutcome {
  if (text.trim() === '') return { status: 'cannotVerify', reason: 'noIngredientList' };
  if (!analysis.isUsable) return { status: 'cannotVerify', reason: 'unrecognizedList' };
  if (product.hasUnmoderatedIngredients) return { status: 'cannotVerify', reason: 'unmoderatedList' };
  return { status: 'noMatch' };
}

function reportSpans(
  status: 'contains' | 'traces',
  { text }: AnalyzedProduct,
  spans: TextSpan[],
): AlertOutcome | undefined {
  if (spans.length === 0) return undefined;
  const phrases = spans.map(({ start, end }) =>
    text
      .slice(start, end)
      .replace(/[\s_]+/g, ' ')
      .toLowerCase(),
  );
  return { status, evidence: { kind: 'text', phrases: [...new Set(phrases)] } };
}

function reportFlavor(hasFlavor: boolean): AlertOutcome | undefined {
  return hasFlavor ? { status: 'cannotVerify', reason: 'allergenFlavor' } : undefined;
}

function reportTag(status: 'contains' | 'traces', hasTag: boolean): AlertOutcome | undefined {
  return hasTag ? { status, evidence: { kind: 'tag' } } : undefined;
}
