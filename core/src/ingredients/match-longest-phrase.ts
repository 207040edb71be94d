import { isWithinEditDistance } from './edit-distance.ts';
import type { Lexicon, PhraseNode } from './lexicon.ts';
import { createSpelling } from './normalize-word.ts';
import type { LexiconToken } from './repair-words.ts';
import type { KnownWord } from './spelling-index.ts';
import type { Term } from './term.ts';

export interface PhraseMatch {
  term: Term;
  /** The index of the first token after the phrase. */
  endIndex: number;
}

/** What the preceding phrases lead a reader to expect. */
export interface MatchContext {
  /** After "contiene" or "trazas". */
  isInDeclaration: boolean;
  /** After an additive or its class. */
  isInEnumeration: boolean;
  /** After "lecitina de" or "aceite de". */
  isSource: boolean;
}

/** A shorter word is one edit away from too many real words to be corrected on its own: "huevo", "nuevo". */
const minCorrectedLength = 7;
/** For the names that nearly every label has: "gluten", "azúcar". */
const minCorrectedCommonNameLength = 6;
const minExtendedAllergenNameLength = 4;
/** After the first word of a phrase, a word of this length may have two errors: "dióxido de silisyo". */
const minDoubleTypoLength = 6;
const maxSkippedTokenCount = 2;

/**
 * Returns the longest phrase that starts at `tokens[index]`. In a declaration and as a source, even
 * a short word is corrected to the name of an allergen.
 */
export function matchLongestPhrase(
  tokens: LexiconToken[],
  index: number,
  lexicon: Lexicon,
  { isInDeclaration, isSource }: MatchContext,
): PhraseMatch | undefined {
  const token = tokens[index];
  if (!token?.corrections) {
    const match = matchContinuation(tokens, index, lexicon, lexicon.root);
    const firstTerm = lexicon.root.children?.get(token?.key ?? '')?.term;
    const mayLackComma = isInDeclaration || token?.text.endsWith('s');
    const isSplit =
      mayLackComma && match && firstTerm?.allergens && endsWithOtherAllergen(match, tokens, lexicon);
    return isSplit ? { term: firstTerm, endIndex: index + 1 } : match;
  }

  const expectsAllergen = isInDeclaration || (isSource && !mayBeOtherFood(token, lexicon));
  let bestMatch: PhraseMatch | undefined;
  for (const correction of token.corrections) {
    const node = lexicon.root.children?.get(correction.key);
    if (!node) continue;
    if (node.term && isPlausibleTypo(token, correction, node.term, expectsAllergen)) {
      bestMatch = selectMatch(bestMatch, { term: node.term, endIndex: index + 1 });
    }
    const longerMatch = matchContinuation(tokens, index + 1, lexicon, node);
    // A guess must never deny an allergen: "libra de leche" is not "libre de leche".
    if (longerMatch?.term.kind !== 'listNegation') bestMatch = selectMatch(bestMatch, longerMatch);
  }
  return bestMatch;
}

/** "Contains soy milk" and "almonds milk" are two allergens that lost their comma. */
function endsWithOtherAllergen({ term, endIndex }: PhraseMatch, tokens: LexiconToken[], { root }: Lexicon) {
  const lastTerm = root.children?.get(tokens[endIndex - 1]?.key ?? '')?.term;
  return (
    lastTerm?.coversAllergen && lastTerm.allergens?.some((allergen) => !term.allergens?.includes(allergen))
  );
}

/** In "jarabe de maia", the word is as close to "maíz" as to "manía". */
function mayBeOtherFood({ corrections = [] }: LexiconToken, { root }: Lexicon): boolean {
  return corrections.some(({ key }) => {
    const term = root.children?.get(key)?.term;
    return term?.kind === 'food' && !term.allergens;
  });
}

function isPlausibleTypo(token: LexiconToken, { spelling }: KnownWord, term: Term, expectsAllergen: boolean) {
  if (term.isForeign && term.allergens) return false;
  if (spelling.length >= minCorrectedLength) return true;
  if (term.kind === 'food' && term.adds) return spelling.length >= minCorrectedCommonNameLength;
  // OCR reads a closing bracket as a letter: "soyal", "stevial".
  const hasExtraCharacter = createSpelling(token.text).length > spelling.length;
  if (term.kind === 'additive') return hasExtraCharacter && spelling.length >= minCorrectedCommonNameLength;
  if (!term.isAllergenName || spelling.length < minExtendedAllergenNameLength) return false;
  return expectsAllergen || hasExtraCharacter || spelling.length >= minCorrectedCommonNameLength;
}

/** Returns the longest phrase that continues at `tokens[index]` from the words that led to `node`. */
export function matchContinuation(
  tokens: LexiconToken[],
  index: number,
  lexicon: Lexicon,
  node: PhraseNode,
  skippedTokenCount = 0,
): PhraseMatch | undefined {
  const token = tokens[index];
  if (!token || !node.children) return undefined;

  let bestMatch: PhraseMatch | undefined;
  for (const key of listCandidateKeys(token, node.children)) {
    const child = node.children.get(key);
    if (!child) continue;
    if (child.term) bestMatch = selectMatch(bestMatch, { term: child.term, endIndex: index + 1 });
    bestMatch = selectMatch(bestMatch, matchContinuation(tokens, index + 1, lexicon, child));
  }
  if (
    node !== lexicon.root &&
    skippedTokenCount < maxSkippedTokenCount &&
    lexicon.optionalKeys.has(token.key)
  ) {
    bestMatch = selectMatch(
      bestMatch,
      matchContinuation(tokens, index + 1, lexicon, node, skippedTokenCount + 1),
    );
  }
  return bestMatch;
}

function listCandidateKeys({ key, corrections }: LexiconToken, children: Map<string, PhraseNode>): string[] {
  if (!corrections) return [key];
  if (corrections.length > 0 || key.length < minDoubleTypoLength) {
    return corrections.map((correction) => correction.key);
  }
  return [...children.keys()].filter(
    (childKey) => childKey.length > minDoubleTypoLength && isWithinEditDistance(key, childKey, 2),
  );
}

/** Prefers the longer match, and between two corrections of equal length the one with a finding. */
function selectMatch(current: PhraseMatch | undefined, candidate: PhraseMatch | undefined) {
  if (!current || !candidate) return current ?? candidate;
  if (candidate.endIndex !== current.endIndex)
    return candidate.endIndex > current.endIndex ? candidate : current;
  return hasFinding(candidate.term) && !hasFinding(current.term) ? candidate : current;
}

export function hasFinding({ additiveCode, allergens }: Term): boolean {
  return additiveCode !== undefined || allergens !== undefined;
}
