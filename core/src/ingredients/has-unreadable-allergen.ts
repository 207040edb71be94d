import { getLexicon } from './lexicon.ts';
import type { ParsedList } from './parse-list.ts';
import type { LexiconToken } from './repair-words.ts';
import { hasKind, isSeparator, type Phrase } from './term.ts';
import type { Allergen } from './types.ts';

/** A shorter fragment is more often a stray mark than a word. */
const minUnreadableWordLength = 3;

/** Tests for an item of one unknown word that is probably an allergen, and so must not clear the product. */
export function hasUnreadableAllergen({ tokens, phrases }: ParsedList, foundAllergens: Allergen[]): boolean {
  return phrases.some(({ term, statement, tokenIndex }, index) => {
    const token = tokens[tokenIndex];
    if (!token || term.kind !== 'unknown' || token.text.length < minUnreadableWordLength) return false;
    if (!isItemBoundary(phrases[index - 1]) || !isItemBoundary(phrases[index + 1])) return false;
    if (statement === 'ingredients') return resemblesOtherAllergen(token, foundAllergens);
    return (statement === 'contains' || statement === 'traces') && continuesDeclaration(phrases, index);
  });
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
