import { hasKind, isIngredient, isSeparator, skipKinds, type Phrase } from './term.ts';

/**
 * Marks what the text denies. A negation that reaches too far hides an allergen, so it covers one
 * term unless the grammar proves that it governs an enumeration.
 */
export function markNegations(phrases: Phrase[]): void {
  let sentenceHasIngredient = false;
  let isDisclaimed = false;
  phrases.forEach((phrase, index) => {
    const { kind } = phrase.term;
    if (phrase.term.isDisclaimer) isDisclaimed = true;
    if (kind === 'period') isDisclaimed = false;
    else if (isDisclaimed) return;

    if (kind === 'negation' || kind === 'listNegation') {
      const endIndex = findNegationEnd(phrases, index, !sentenceHasIngredient);
      for (const negatedPhrase of phrases.slice(index + 1, endIndex)) negatedPhrase.statement = 'negation';
    } else if (kind === 'negationSuffix') {
      const previousPhrase = phrases[index - 1];
      if (previousPhrase && isIngredient(previousPhrase)) previousPhrase.statement = 'negation';
    } else if (kind === 'period' || kind === 'open') {
      sentenceHasIngredient = false;
    } else if (kind === 'close' || kind === 'listHeader' || isIngredient(phrase)) {
      sentenceHasIngredient = true;
    }
  });
}

/**
 * Returns the index of the first phrase after the scope of the negation at `markerIndex`. `isClaim`
 * is true when the negation opens its sentence or its brackets, and so qualifies no ingredient.
 */
function findNegationEnd(phrases: Phrase[], markerIndex: number, isClaim: boolean): number {
  const colonCount = isClaim && hasKind(phrases[markerIndex + 1], ['colon']) ? 1 : 0;
  const objectIndex = skipKinds(phrases, markerIndex + 1 + colonCount, ['link', 'traceMarker']);
  if (!isNegatable(phrases[objectIndex])) return markerIndex + 1;

  let endIndex = objectIndex + 1;
  let itemEndIndex = endIndex;
  let isAllergenList = isClaim && hasKind(phrases[markerIndex], ['listNegation']);
  for (;;) {
    const connectorIndex = skipKinds(phrases, itemEndIndex, ['flavorQualifier']);
    if (!hasKind(phrases[connectorIndex], isClaim ? ['comma', 'and', 'nor'] : ['nor'])) return endIndex;
    const connectorEndIndex = skipKinds(phrases, connectorIndex, ['comma', 'and', 'nor']);
    const itemIndex = skipKinds(phrases, connectorEndIndex, ['link']);
    const item = phrases[itemIndex];
    if (!item || !isNegatable(item)) return endIndex;

    itemEndIndex = itemIndex + 1;
    isAllergenList &&= item.term.isAllergenName === true || item.term.kind === 'additiveClass';
    const connector = phrases[connectorEndIndex - 1]?.term.kind;
    const endsSentence = !phrases[itemEndIndex] || hasKind(phrases[itemEndIndex], ['period', 'close']);
    // "Sin gluten, leche ni huevo.", "Libre de gluten, leche y huevo." and "No contiene: gluten, leche."
    const closesList = endsSentence && (connector === 'and' || colonCount > 0);
    if (connector === 'nor' || (isAllergenList && closesList)) endIndex = itemEndIndex;
  }
}

function isNegatable(phrase: Phrase | undefined): boolean {
  if (!phrase || isSeparator(phrase)) return false;
  return isIngredient(phrase) || hasKind(phrase, ['descriptor', 'unknown']);
}
