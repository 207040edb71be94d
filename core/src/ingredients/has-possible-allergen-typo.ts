import { getLexicon } from './lexicon.ts';
import type { ParsedList } from './parse-list.ts';
import { isSeparator } from './term.ts';
import type { Allergen } from './types.ts';

/**
 * Tests for an item that is one unknown word, one edit away from an allergen outside `foundAllergens`.
 * "Leshe" is too short to be corrected with confidence, and too close to "leche" to clear the product.
 */
export function hasPossibleAllergenTypo(
  { tokens, phrases }: ParsedList,
  foundAllergens: Allergen[],
): boolean {
  const { root } = getLexicon();
  return phrases.some(({ term, statement, tokenIndex }, index) => {
    if (term.kind !== 'unknown' || statement !== 'ingredients') return false;
    const isWholeItem = [phrases[index - 1], phrases[index + 1]].every(
      (other) => !other || isSeparator(other),
    );
    const corrections = isWholeItem ? (tokens[tokenIndex]?.corrections ?? []) : [];
    return corrections.some(({ key }) => {
      const correctedTerm = root.children?.get(key)?.term;
      return (
        !correctedTerm?.isForeign && correctedTerm?.allergens?.some((id) => !foundAllergens.includes(id))
      );
    });
  });
}
