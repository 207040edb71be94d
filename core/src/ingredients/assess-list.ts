import type { Item } from './group-items.ts';
import { hasKind, isIngredient, type Phrase } from './term.ts';

/** Above one half, because Portuguese and Italian share many ingredient names with Spanish. */
const minRecognizedShare = 0.6;

type ItemClass = 'ingredient' | 'unrecognized' | 'neutral';

interface ListAssessment {
  isUsable: boolean;
  isSinglePlainFood: boolean;
}

/** Judges whether the absence of a finding in `items` is evidence. */
export function assessList(items: Item[]): ListAssessment {
  // Text before the "Ingredientes:" header is the product's name or its advertising.
  const headerIndex = items.findIndex(({ phrases }) =>
    phrases.some(({ term }) => term.kind === 'listHeader'),
  );
  const itemPhrases = items.slice(Math.max(headerIndex, 0)).map(({ phrases }) => phrases.filter(isListed));
  const itemClasses = itemPhrases.map(classifyItem);
  const ingredientItems = itemPhrases.filter((_, index) => itemClasses[index] === 'ingredient');
  const unrecognizedCount = itemClasses.filter((itemClass) => itemClass === 'unrecognized').length;

  const recognizedShare = ingredientItems.length / (ingredientItems.length + unrecognizedCount);
  const namesIngredient = ingredientItems.some((phrases) => phrases.some(isSubstance));
  const isUsable = namesIngredient && recognizedShare >= minRecognizedShare;
  const hasOneItem = ingredientItems.length === 1 && unrecognizedCount === 0;
  return { isUsable, isSinglePlainFood: isUsable && hasOneItem && isPlainFood(items) };
}

/** "Contiene leche" alone is not a list, but "Contiene: agua, azúcar" is. */
function isListed({ statement, term }: Phrase): boolean {
  return statement === 'ingredients' || (statement === 'contains' && !term.allergens);
}

/** A function, a flavor or a vitamin does not say what the product is made of. */
function isSubstance(phrase: Phrase): boolean {
  return hasKind(phrase, ['food', 'form', 'processed', 'additive']);
}

function isUnrecognized({ term }: Phrase): boolean {
  return term.kind === 'unknown' || term.isForeign === true;
}

function classifyItem(phrases: Phrase[]): ItemClass {
  let recognizedCount = 0;
  let unrecognizedCount = 0;
  for (const phrase of phrases) {
    if (isUnrecognized(phrase)) unrecognizedCount += phrase.tokenCount;
    else if (!hasKind(phrase, ['number', 'link'])) recognizedCount += phrase.tokenCount;
  }
  const namesIngredient = phrases.some((phrase) => isIngredient(phrase) && !isUnrecognized(phrase));
  if (namesIngredient && recognizedCount > unrecognizedCount) return 'ingredient';
  return unrecognizedCount > 0 ? 'unrecognized' : 'neutral';
}

function isPlainFood(items: Item[]): boolean {
  const phrases = items.flatMap((item) => item.phrases).filter(isListed);
  const ingredients = phrases.filter(isIngredient);
  const foods = new Set(ingredients.filter(({ term }) => term.kind === 'food').map(({ term }) => term));
  const arePlain = ingredients.every((phrase) => hasKind(phrase, ['food', 'form']));
  return arePlain && foods.size === 1 && !phrases.some(isUnrecognized);
}
