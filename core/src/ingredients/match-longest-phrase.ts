import { isWithinEditDistance } from './edit-distance.ts';
import type { Lexicon, PhraseNode } from './lexicon.ts';
import type { LexiconToken } from './repair-words.ts';
import type { Term } from './term.ts';

export interface PhraseMatch {
  term: Term;
  /** The index of the first token after the phrase. */
  endIndex: number;
}

/** A shorter word is one edit away from too many real words to be corrected on its own: "nuevo", "huevo". */
const minStandaloneTypoLength = 6;
/** After the first word of a phrase, a word of this length may have two errors: "ácido ctico". */
const minDoubleTypoLength = 5;
const minDoubleTypoKeyLength = 7;
const maxSkippedTokenCount = 2;

/** Returns the longest phrase that starts at `tokens[index]`, or that continues there from `node`. */
export function matchLongestPhrase(
  tokens: LexiconToken[],
  index: number,
  lexicon: Lexicon,
  node = lexicon.root,
  skippedTokenCount = 0,
): PhraseMatch | undefined {
  const token = tokens[index];
  if (!token || !node.children) return undefined;
  const isFirstToken = node === lexicon.root;

  let bestMatch: PhraseMatch | undefined;
  for (const key of listCandidateKeys(token, node, isFirstToken)) {
    const child = node.children.get(key);
    if (!child) continue;
    const isUncertain = isFirstToken && token.corrections && token.text.length < minStandaloneTypoLength;
    if (child.term && !isUncertain)
      bestMatch = selectMatch(bestMatch, { term: child.term, endIndex: index + 1 });
    bestMatch = selectMatch(bestMatch, matchLongestPhrase(tokens, index + 1, lexicon, child));
  }
  if (!isFirstToken && skippedTokenCount < maxSkippedTokenCount && lexicon.optionalKeys.has(token.key)) {
    bestMatch = selectMatch(
      bestMatch,
      matchLongestPhrase(tokens, index + 1, lexicon, node, skippedTokenCount + 1),
    );
  }
  return bestMatch;
}

function listCandidateKeys(token: LexiconToken, node: PhraseNode, isFirstToken: boolean): string[] {
  if (!token.corrections) return [token.key];
  if (isFirstToken || token.corrections.length > 0 || token.text.length < minDoubleTypoLength) {
    return token.corrections;
  }
  return [...(node.children?.keys() ?? [])].filter(
    (key) => key.length >= minDoubleTypoKeyLength && isWithinEditDistance(token.key, key, 2),
  );
}

/** Prefers the longer match, and between two corrections of equal length the one with an allergen. */
function selectMatch(current: PhraseMatch | undefined, candidate: PhraseMatch | undefined) {
  if (!current || !candidate) return current ?? candidate;
  if (candidate.endIndex !== current.endIndex)
    return candidate.endIndex > current.endIndex ? candidate : current;
  return candidate.term.allergens && !current.term.allergens ? candidate : current;
}
