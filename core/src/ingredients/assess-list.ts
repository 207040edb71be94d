import type { Item } from './group-items.ts';
import { hasKind, isIngredient, type Phrase } from './term.ts';

/** Above one half, because other Romance languages share many ingredient names with Spanish. */
const minRecognizedShare = 0.6;
const maxProductNameItemCount = 2;

type ItemClass = 'ingredient' | 'unrecognized' | 'neutral';

interface ListAssessment {
  isUsable: boolean;
  isSinglePlainFood: boolean;
}

/** Judges whether the absence of a finding in `items` is evidence. */
export function assessList(items: Item[]): ListAssessment {
  const itemPhrases = selectListItems(items).map(({ phrases }) => phrases.filter(isListed));
  const itemClasses = itemPhrases.map(classifyItem);
  const ingredientItems = itemPhrases.filter((_, index) => itemClasses[index] === 'ingredient');
  const unrecognizedCount = itemClasses.filter((itemClass) => itemClass === 'unrecognized').length;

  const recognizedShare = ingredientItems.length / (ingredientItems.length + unrecognizedCount);
  const namesIngredient = ingredientItems.some((phrases) => phrases.some(provesList));
  const isUsable =
    namesIngredient && !isProductName(ingredientItems) && recognizedShare >= minRecognizedShare;
  const hasOneItem = ingredientItems.length === 1 && unrecognizedCount === 0;
  return { isUsable, isSinglePlainFood: isUsable && hasOneItem && isPlainFood(items) };
}

/**
 * Leaves out the text before an "Ingredientes:" header, and the addresses and codes that follow the
 * list: the sentences without an ingredient that come after an allergen statement or a notice.
 */
function selectListItems(allItems: Item[]): Item[] {
  const headerIndex = allItems.findIndex(({ phrases }) =>
    phrases.some(({ term }) => term.kind === 'listHeader'),
  );
  const items = allItems.slice(Math.max(headerIndex, 0));
  const ingredientSentenceIndexes = new Set(
    items
      .filter(({ phrases }) => classifyItem(phrases.filter(isListed)) === 'ingredient')
      .map(({ sentenceIndex }) => sentenceIndex),
  );
  const closingItem = items.find(({ phrases, parent }) => !parent && phrases.some(closesList));
  const lastSentenceIndex = closingItem?.sentenceIndex ?? Infinity;
  const hasListBeforeClosing = [...ingredientSentenceIndexes].some((index) => index <= lastSentenceIndex);
  if (!hasListBeforeClosing) return items;
  return items.filter(
    ({ sentenceIndex }) => sentenceIndex <= lastSentenceIndex || ingredientSentenceIndexes.has(sentenceIndex),
  );
}

/** "Galletas de avena con pasas" names a product and does not list what it is made of. */
function isProductName(ingredientItems: Phrase[][]): boolean {
  const startsWithCompound = ingredientItems[0]?.find(isIngredient)?.term.isCompound ?? false;
  return startsWithCompound && ingredientItems.length <= maxProductNameItemCount;
}

function closesList(phrase: Phrase): boolean {
  return hasKind(phrase, ['containsMarker', 'traceMarker', 'noticeMarker']);
}

function isListed({ statement, term }: Phrase): boolean {
  return statement === 'ingredients' || (statement === 'contains' && !term.allergens);
}

/** Tests whether `phrase` shows that the text says what the product is made of. A function or a vitamin does not. */
function provesList(phrase: Phrase): boolean {
  const { statement, term } = phrase;
  if (statement === 'ingredients') return hasKind(phrase, ['food', 'form', 'processed', 'additive']);
  // "Contiene: agua, azúcar" is a list, and "Contiene tartrazina" is a warning.
  return term.entryName === 'agua' || (term.kind === 'food' && term.adds !== undefined);
}

function classifyItem(phrases: Phrase[]): ItemClass {
  if (phrases.some(({ term }) => term.isForeign)) return 'unrecognized';
  let recognizedCount = 0;
  let unrecognizedCount = 0;
  for (const phrase of phrases) {
    if (phrase.term.kind === 'unknown') unrecognizedCount += phrase.tokenCount;
    else if (!hasKind(phrase, ['number', 'link'])) recognizedCount += phrase.tokenCount;
  }
  if (phrases.some(isIngredient) && recognizedCount > unrecognizedCount) return 'ingredient';
  return unrecognizedCount > 0 ? 'unrecognized' : 'neutral';
}

function isPlainFood(items: Item[]): boolean {
  const phrases = items.flatMap((item) => item.phrases);
  const ingredients = phrases.filter((phrase) => isListed(phrase) && isIngredient(phrase));
  const foods = new Set(ingredients.filter(({ term }) => term.kind === 'food').map(({ term }) => term));
  const arePlain = ingredients.every((phrase) => hasKind(phrase, ['food', 'form']));
  const isPrepared = phrases.some((phrase) => isListed(phrase) && phrase.term.isPreparation);
  const hasUnknownWord = selectListItems(items).some((item) =>
    item.phrases.some((phrase) => isListed(phrase) && hasKind(phrase, ['unknown'])),
  );
  // "Soya. Contiene gluten." proves that the product has another ingredient.
  const ownAllergens = ingredients.flatMap(({ term }) => term.allergens ?? []);
  const declaredAllergens = phrases.flatMap(
    ({ statement, term }) => (statement === 'contains' && term.allergens) || [],
  );
  const hasOtherAllergen = declaredAllergens.some((allergen) => !ownAllergens.includes(allergen));
  return arePlain && !isPrepared && foods.size <= 1 && !hasUnknownWord && !hasOtherAllergen;
}
