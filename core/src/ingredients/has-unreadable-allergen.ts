import { getLexicon } from './lexicon.ts';
import type { ParsedList } from './parse-list.ts';
import type { LexiconToken } from './repair-words.ts';
import { hasKind, isSeparator, isSourceIndex, skipKinds, type Phrase } from './term.ts';
import type { Allergen } from './types.ts';

/** A shorter fragment is more often a stray mark than a word. */
const minUnreadableWordLength = 3;

/** Tests for an item named by one unknown word that is probably an allergen, and so must not clear the product. */
export function hasUnreadableAllergen({ tokens, phrases }: ParsedList, foundAllergens: Allergen[]): boolean {
  return phrases.some(({ term, statement, tokenIndex }, index) => {
    const token = tokens[tokenIndex];
    if (!token || term.kind !== 'unknown' || token.text.length < minUnreadableWordLength) return false;
    if (statement === 'ingredients') {
      return namesIngredient(phrases, index) && resemblesOtherAllergen(token, foundAllergens);
    }
    const isOwnItem = isItemBoundary(phrases[index - 1]) && isItemBoundary(phrases[index + 1]);
    const isDeclared = statement === 'contains' || statement === 'traces';
    return isOwnItem && isDeclared && continuesDeclaration(phrases, index);
  });
}

/** Tests whether the word at `index` is an ingredient ("qeso fresco") or the source of one ("almidón de tigo"). */
function namesIngredient(phrases: Phrase[], index: number): boolean {
  const nextPhrase = phrases[skipKinds(phrases, index + 1, ['descriptor'])];
  return (isSourceIndex(phrases, index) || isItemBoundary(phrases[index - 1])) && isItemBoundary(nextPhrase);
}

function isItemBoundary(phrase: Phrase | undefined): boolean {
  return !phrase || isSeparator(phrase) || isDeclarationMarker(phrase);
}

function isDeclarationMarker(phrase: Phrase | undefined): boolean {
  return hasKind(phrase, ['containsMarker', 'traceMarker']);
}

/** "Leshe" is too short to be corrected with confidence, and too close to "leche" to be ignored. */
function resemblesOtherAllergen({ corrections = [] }: LexiconToken, foundAllergens: Allergen[]): boolean {
  return corrections.some(({ key }) => {
    const term = getLexicon().root.children?.get(key)?.term;
    return !term?.isForeign && term?.allergens?.some((allergen) => !foundAllergens.includes(allergen));
  });
}

/** In "Contiene xxx" and "Contiene leche y xxx", the word is in the position of an allergen. */
function continuesDeclaration(phrases: Phrase[], index: number): boolean {
  const followsConnector = hasKind(phrases[index - 1], ['comma', 'and', 'colon']);
  const previousPhrase = phrases[followsConnector ? index - 2 : index - 1];
  return isDeclarationMarker(previousPhrase) || previousPhrase?.term.allergens !== undefined;
}
