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
  const namesIngredient = ingredientItems.some((phrases) => phrases.some(isSubstance));
  // A text that begins with "de" has lost its beginning.
  const isTruncated = items[0]?.phrases[0]?.term.entryName === 'de';
  const isUsable =
    namesIngredient &&
    !isTruncated &&
    !isProductName(ingredientItems) &&
    recognizedShare >= minRecognizedShare;
  const hasOneItem = ingredientItems.length === 1 && unrecognizedCount === 0;
  return { isUsable, isSinglePlainFood: isUsable && hasOneItem && isPlainFood(items, itemPhrases.flat()) };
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

/** "Contiene leche" alone is not a list, but "Contiene: agua, azúcar" is. */
function isListed({ statement, term }: Phrase): boolean {
  return statement === 'ingredients' || (statement === 'contains' && !term.allergens);
}

/** A function, a flavor or a vitamin does not say what the product is made of. */
function isSubstance(phrase: Phrase): boolean {
  return hasKind(phrase, ['food', 'form', 'processed', 'additive']);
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

function isPlainFood(items: Item[], listedPhrases: Phrase[]): boolean {
  const ingredients = listedPhrases.filter(isIngredient);
  const foods = new Set(ingredients.filter(({ term }) => term.kind === 'food').map(({ term }) => term));
  const arePlain = ingredients.every((phrase) => hasKind(phrase, ['food', 'form']));
  const hasUnknownWord = listedPhrases.some(({ term }) => term.kind === 'unknown');
  // "Soya. Contiene gluten." proves that the product has another ingredient.
  const ownAllergens = ingredients.flatMap(({ term }) => term.allergens ?? []);
  const declaresOtherAllergen = items
    .flatMap(({ phrases }) => phrases)
    .some(
      ({ statement, term }) =>
        statement === 'contains' && term.allergens?.some((id) => !ownAllergens.includes(id)),
    );
  return arePlain && foods.size <= 1 && !hasUnknownWord && !declaresOtherAllergen;
}
