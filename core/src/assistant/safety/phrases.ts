import { foldSpelling } from './tokenize-message.ts';

/**
 * Phrases separated by commas, written in lower case without accents or apostrophes.
 *
 * - `a|b` is either word, and `a?` or `a|b?` is an optional word. `a_b` is two words within an alternative.
 * - `a*` is a prefix, `*a` a suffix, `*` any word and `#` a number.
 * - `...` is up to three words.
 * - `^` and `$` are the start and the end of the message. `¿ ^` starts one with a question mark.
 */
export type PhraseList = string;

type WordPredicate = (word: string) => boolean;

/** One space-separated element of a phrase. */
interface Term {
  isOptional: boolean;
  /** The alternatives that are one literal word. */
  literals: Set<string>;
  /** The alternatives that have a wildcard or several words. */
  sequences: WordPredicate[][];
}

type Phrase = Term[];

/** Phrases by each character that their first word can start with, or by `anyInitial` if that is unknown. */
export type PhraseIndex = Map<string, Phrase[]>;

const anyInitial = '*';

function parseWord(pattern: string): WordPredicate {
  const stem = pattern.replace(/\*/g, '');
  if (pattern === '#') return (word) => /^\d+$/.test(word);
  if (pattern.startsWith('*') && pattern.endsWith('*')) return (word) => word.includes(stem);
  if (pattern.startsWith('*')) return (word) => word.endsWith(stem);
  if (pattern.endsWith('*')) return (word) => word.startsWith(stem);
  return (word) => word === pattern;
}

function parseTerm(source: string): Term {
  const term: Term = { isOptional: source.endsWith('?'), literals: new Set(), sequences: [] };
  for (const alternative of source.replace('?', '').split('|')) {
    if (/[*#_]/.test(alternative)) term.sequences.push(alternative.split('_').map(parseWord));
    else term.literals.add(alternative);
  }
  return term;
}

function listInitials(firstTerm: string): string[] {
  if (firstTerm.endsWith('?')) return [anyInitial];
  return firstTerm.split('|').map((alternative) => alternative.charAt(0).replace('#', anyInitial));
}

export function indexPhrases(list: PhraseList): PhraseIndex {
  const index: PhraseIndex = new Map();
  for (const source of foldSpelling(list).replaceAll('...', '*? *? *?').split(',')) {
    const terms = source.trim().split(/\s+/);
    const phrase = terms.map(parseTerm);
    for (const initial of new Set(listInitials(terms[0] ?? ''))) {
      index.set(initial, [...(index.get(initial) ?? []), phrase]);
    }
  }
  return index;
}

function matchesSequence(sequence: WordPredicate[], words: string[], startIndex: number): boolean {
  let wordIndex = startIndex;
  for (const matchesWord of sequence) {
    const word = words[wordIndex++];
    if (word === undefined || !matchesWord(word)) return false;
  }
  return true;
}

/**
 * Returns the index after a match of `phrase` that starts at `wordIndex`, or null. Backtracking is bounded by
 * the number of terms, so trying every start index takes linear time in the number of words.
 */
function findMatchEnd(phrase: Phrase, words: string[], wordIndex: number, termIndex = 0): number | null {
  const term = phrase[termIndex];
  if (!term) return wordIndex;

  let endIndex: number | null = null;
  if (term.literals.has(words[wordIndex] ?? '')) {
    endIndex = findMatchEnd(phrase, words, wordIndex + 1, termIndex + 1);
  }
  for (const sequence of term.sequences) {
    if (matchesSequence(sequence, words, wordIndex)) {
      endIndex ??= findMatchEnd(phrase, words, wordIndex + sequence.length, termIndex + 1);
    }
  }
  if (term.isOptional) endIndex ??= findMatchEnd(phrase, words, wordIndex, termIndex + 1);
  return endIndex;
}

/** Returns the index after one of `phrases` that matches at `startIndex`, or null. */
function findAnyMatchEnd(phrases: PhraseIndex, words: string[], startIndex: number): number | null {
  for (const initial of [words[startIndex]?.charAt(0) ?? '', anyInitial]) {
    for (const phrase of phrases.get(initial) ?? []) {
      const endIndex = findMatchEnd(phrase, words, startIndex);
      if (endIndex !== null) return endIndex;
    }
  }
  return null;
}

export function containsPhrase(words: string[], phrases: PhraseIndex): boolean {
  return words.some((_word, index) => findAnyMatchEnd(phrases, words, index) !== null);
}

/** Longer than `...`, so that the words on both sides of a masked phrase cannot form another phrase. */
const maskWords = ['-', '-', '-', '-'];

export function maskPhrases(words: string[], phrases: PhraseIndex): string[] {
  const maskedWords: string[] = [];
  let nextIndex = 0;
  words.forEach((word, index) => {
    if (index < nextIndex) return;
    const endIndex = findAnyMatchEnd(phrases, words, index);
    maskedWords.push(...(endIndex === null ? [word] : maskWords));
    nextIndex = endIndex ?? index + 1;
  });
  return maskedWords;
}

/** Turns alternatives that are separated by white space into one term of a phrase. */
export function joinAlternatives(words: string): string {
  return words.trim().split(/\s+/).join('|');
}
