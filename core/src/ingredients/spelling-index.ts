import { countNewLetters, createLetterMask, isWithinEditDistance } from './edit-distance.ts';
import { createSpelling } from './normalize-word.ts';
import type { Token } from './tokenize.ts';

export interface KnownWord {
  key: string;
  spelling: string;
  letterMask: number;
}

/** Known words by their first letters and by their last letters. One edit leaves one of the two intact. */
export type SpellingIndex = Map<string, KnownWord[]>;

const affixLength = 2;
const minEditedWordLength = 4;
/** A word of this length is still unambiguous with two errors. */
const minDoubleTypoLength = 10;

function listAffixes(spelling: string): string[] {
  return [`${spelling.slice(0, affixLength)}-`, `-${spelling.slice(-affixLength)}`];
}

export function buildSpellingIndex(keysByWord: Map<string, string>): SpellingIndex {
  const index: SpellingIndex = new Map();
  for (const [word, key] of keysByWord) {
    const spelling = createSpelling(word);
    const knownWord = { key, spelling, letterMask: createLetterMask(spelling) };
    for (const affix of listAffixes(spelling)) {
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
  const corrections = listWithinDistance(spelling, index, 1);
  // In a very short word, any edit but a lost letter yields another word: "man" is "maní", and not "pan".
  if (token.text.length < minEditedWordLength) {
    return corrections.filter((word) => word.spelling.length > spelling.length);
  }
  // A word that lost its last letter may only look like a plural: "sucralos".
  if (corrections.length === 0 && token.text.endsWith('s')) {
    corrections.push(...listWithinDistance(`${spelling}s`, index, 1));
  }
  if (corrections.length > 0 || spelling.length < minDoubleTypoLength) return corrections;
  return listWithinDistance(spelling, index, 2).filter((word) => word.spelling.length >= minDoubleTypoLength);
}

/** A lost letter is the most frequent error, so longer words come first. */
function listWithinDistance(spelling: string, index: SpellingIndex, maxEditCount: number): KnownWord[] {
  const words: KnownWord[] = [];
  const letterMask = createLetterMask(spelling);
  for (const affix of listAffixes(spelling)) {
    for (const word of index.get(affix) ?? []) {
      if (countNewLetters(letterMask, word.letterMask) > maxEditCount || words.includes(word)) continue;
      if (isWithinEditDistance(spelling, word.spelling, maxEditCount)) words.push(word);
    }
  }
  return words.sort((left, right) => right.spelling.length - left.spelling.length);
}
