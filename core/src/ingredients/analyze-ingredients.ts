import { assessList } from './assess-list.ts';
import { hasUnreadableAllergen } from './has-unreadable-allergen.ts';
import { isTruncated } from './is-truncated.ts';
import { maxIngredientsTextLength, parseList } from './parse-list.ts';
import { isPresent, type Phrase } from './term.ts';
import type { IngredientAnalysis } from './types.ts';

type Findings = Omit<IngredientAnalysis, 'isUsable' | 'isSinglePlainFood'>;

const additionFields = {
  salt: 'addedSalt',
  sugar: 'addedSugar',
  fat: 'addedFat',
  sweetener: 'sweeteners',
} as const;

/** Finds the allergens, additives and other notable ingredients that `text` names. */
export function analyzeIngredients(text: string): IngredientAnalysis {
  const list = parseList(text);
  const findings: Findings = {
    allergens: [],
    traces: [],
    flavorAllergens: [],
    additives: [],
    sweeteners: [],
    animalIngredients: [],
    addedSalt: [],
    addedSugar: [],
    addedFat: [],
  };
  for (const phrase of list.phrases) addFindings(findings, phrase);

  const foundAllergens = findings.allergens.map(({ allergen }) => allergen);
  const isFullyRead =
    text.length <= maxIngredientsTextLength &&
    !isTruncated(list.phrases) &&
    !hasUnreadableAllergen(list, foundAllergens);
  const { isUsable, isSinglePlainFood } = assessList(list.items);
  return {
    isUsable: isFullyRead && isUsable,
    isSinglePlainFood: isFullyRead && isSinglePlainFood,
    ...findings,
  };
}

function addFindings(findings: Findings, phrase: Phrase): void {
  const { term, statement, start, end } = phrase;
  if (statement === 'traces' || statement === 'flavor') {
    const target = statement === 'traces' ? findings.traces : findings.flavorAllergens;
    for (const allergen of term.allergens ?? []) target.push({ allergen, start, end });
  }
  if (!isPresent(phrase)) return;

  for (const allergen of term.allergens ?? []) findings.allergens.push({ allergen, start, end });
  for (const addition of term.adds ?? []) findings[additionFields[addition]].push({ start, end });
  if (term.animal) findings.animalIngredients.push({ isVegetarian: term.animal === 'product', start, end });
  if (term.additiveCode) findings.additives.push({ code: term.additiveCode, start, end });
}
