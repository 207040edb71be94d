import { assessList } from './assess-list.ts';
import { maxIngredientsTextLength, parseList } from './parse-list.ts';
import { isPresent, type Phrase } from './term.ts';
import type { IngredientAnalysis } from './types.ts';

const additionFields = {
  salt: 'addedSalt',
  sugar: 'addedSugar',
  fat: 'addedFat',
  sweetener: 'sweeteners',
} as const;

/** Finds the allergens, additives and other notable ingredients that `text` names. */
export function analyzeIngredients(text: string): IngredientAnalysis {
  const { phrases, items } = parseList(text);
  const isComplete = text.length <= maxIngredientsTextLength;
  const analysis: IngredientAnalysis = {
    ...(isComplete ? assessList(items) : { isUsable: false, isSinglePlainFood: false }),
    allergens: [],
    traces: [],
    additives: [],
    sweeteners: [],
    animalIngredients: [],
    addedSalt: [],
    addedSugar: [],
    addedFat: [],
  };
  for (const phrase of phrases) addFindings(analysis, phrase);
  return analysis;
}

function addFindings(analysis: IngredientAnalysis, phrase: Phrase): void {
  const { term, statement, start, end } = phrase;
  if (statement === 'traces') {
    for (const allergen of term.allergens ?? []) analysis.traces.push({ allergen, start, end });
  }
  if (!isPresent(phrase)) return;

  for (const allergen of term.allergens ?? []) analysis.allergens.push({ allergen, start, end });
  for (const addition of term.adds ?? []) analysis[additionFields[addition]].push({ start, end });
  if (term.animal) analysis.animalIngredients.push({ isVegetarian: term.animal === 'product', start, end });
  if (term.additiveCode) analysis.additives.push({ code: term.additiveCode, start, end });
}
