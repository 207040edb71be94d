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

/** Returns the known words that are one edit away from `token`. */
export function listCorrections(token: Token, index: SpellingIndex): KnownWord[] {
  const spelling = createSpelling(token.text);
  const corrections = new Set<KnownWord>();
  for (const affix of listAffixes(spelling)) {
    for (const knownWord of index.get(affix) ?? []) {
      if (isWithinEditDistance(spelling, knownWord.spelling, 1)) corrections.add(knownWord);
    }
  }
  return [...corrections];
}
