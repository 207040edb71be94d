import { isWithinEditDistance } from './edit-distance.ts';
import { createSpelling } from './normalize-word.ts';
import type { Token } from './tokenize.ts';

export interface KnownWord {
  key: string;
  spelling: string;
}

/** Known words by their first letters and by their last letters. One edit leaves one of the two intact. */
export type SpellingIndex = Map<string, KnownWord[]>;

const affixLength = 2;
/** A word of this length is still unambiguous with two errors. */
const minDoubleTypoLength = 10;

function listAffixes(spelling: string): string[] {
  return [`${spelling.slice(0, affixLength)}-`, `-${spelling.slice(-affixLength)}`];
}

export function buildSpellingIndex(keysByWord: Map<string, string>): SpellingIndex {
  const index: SpellingIndex = new Map();
  for (const [word, key] of keysByWord) {
    const knownWord = { key, spelling: createSpelling(word) };
    for (const affix of listAffixes(knownWord.spelling)) {
      const knownWords = index.get(affix);
      if (knownWords) knownWords.push(knownWord);
      else index.set(affix, [knownWord]);
    }
  }
  return index;
}

/** Returns the known words that are one edit away from `token`, or failing that two for a long word. */
export function listCorrections(token: Token, index: SpellingIndex): KnownWord[] {
  const spelling = createSpelling(token.text);
  const candidates = listAffixes(spelling).flatMap((affix) => index.get(affix) ?? []);
  const listWithinDistance = (maxEditCount: number) => [
    ...new Set(candidates.filter((word) => isWithinEditDistance(spelling, word.spelling, maxEditCount))),
  ];
  const corrections = listWithinDistance(1);
  // A lost letter is the most frequent error, so longer words come first.
  corrections.sort((left, right) => right.spelling.length - left.spelling.length);
  if (corrections.length > 0 || spelling.length < minDoubleTypoLength) return corrections;
  return listWithinDistance(2).filter((word) => word.spelling.length >= minDoubleTypoLength);
}
