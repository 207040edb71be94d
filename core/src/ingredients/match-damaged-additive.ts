import { countNewLetters, createLetterMask, isWithinEditDistance } from './edit-distance.ts';
import type { AdditiveName, Lexicon } from './lexicon.ts';
import type { MatchContext, PhraseMatch } from './match-longest-phrase.ts';
import type { LexiconToken } from './repair-words.ts';

const maxWordCount = 3;
const minNameLength = 8;
const maxEditShareAlone = 0.17;
/** After a class or another additive, an additive is likely, so more damage is accepted. */
const maxEditShareInEnumeration = 0.25;
const maxEditCount = 4;

/**
 * Matches the name of a frequent additive in which OCR damaged several letters, wherever the
 * spaces fell: "dido de titaniol". One of the words from `tokens[startIndex]` must be unknown.
 */
export function matchDamagedAdditive(
  tokens: LexiconToken[],
  startIndex: number,
  lexicon: Lexicon,
  { isInEnumeration }: MatchContext,
): PhraseMatch | undefined {
  const maxEditShare = isInEnumeration ? maxEditShareInEnumeration : maxEditShareAlone;
  let bestMatch: (PhraseMatch & { editShare: number }) | undefined;
  for (const { spelling, endIndex } of listCandidates(tokens, startIndex, lexicon)) {
    const letterMask = createLetterMask(spelling);
    for (const name of lexicon.frequentAdditiveNames.get(spelling.charAt(0)) ?? []) {
      const editCount = countEdits(spelling, letterMask, name, maxEditShare);
      if (editCount === undefined) continue;
      const editShare = editCount / name.spelling.length;
      if (!bestMatch || editShare < bestMatch.editShare) bestMatch = { term: name.term, endIndex, editShare };
    }
  }
  return bestMatch;
}

/** Lists the runs of words from `startIndex` that include an unknown word and no allergen. */
function listCandidates(tokens: LexiconToken[], startIndex: number, { root, optionalKeys }: Lexicon) {
  const candidates: { spelling: string; endIndex: number }[] = [];
  let spelling = '';
  let hasUnknownWord = false;
  for (let index = startIndex; index < startIndex + maxWordCount; index++) {
    const token = tokens[index];
    if (token?.type !== 'word' || root.children?.get(token.key)?.term?.allergens) break;
    if (optionalKeys.has(token.key)) {
      if (index === startIndex) break;
      continue;
    }
    spelling += token.key;
    hasUnknownWord ||= token.corrections !== undefined;
    if (hasUnknownWord) candidates.push({ spelling, endIndex: index + 1 });
  }
  return candidates;
}

/** Returns undefined when `spelling` needs more edits than the length of `name` allows. */
function countEdits(
  spelling: string,
  letterMask: number,
  name: AdditiveName,
  maxEditShare: number,
): number | undefined {
  if (name.spelling.length < minNameLength) return undefined;
  const allowedEditCount = Math.min(Math.floor(name.spelling.length * maxEditShare), maxEditCount);
  const minEditCount = Math.max(
    Math.abs(spelling.length - name.spelling.length),
    countNewLetters(letterMask, name.letterMask),
    countNewLetters(name.letterMask, letterMask),
  );
  for (let editCount = minEditCount; editCount <= allowedEditCount; editCount++) {
    if (isWithinEditDistance(spelling, name.spelling, editCount)) return editCount;
  }
  return undefined;
}
