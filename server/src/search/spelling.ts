import type { Queryable } from '../database/pool.ts';
import { findSimilarWords, findWordsBySound, type VocabularyEntry } from './vocabulary-repository.ts';
import { toPhoneticKey, toStem } from './words.ts';

/** Indexed words that together stand for one typed word: ["chocoramo"], or ["coca", "cola"]. */
export type Correction = string[];

export interface Corrections {
  /** The same sound, or the same letters with other spacing. */
  close: Correction[];
  /** One edit away, or similar by trigrams. */
  distant: Correction[];
}

const alphabet = [...'abcdefghijklmnopqrstuvwxyz'];
const maxCorrectionCount = 12;
const minPartLength = 3;

/** A shorter word that exists is not taken for a typo: "papa" is not "pasa". */
const minEditedKnownWordLength = 6;
const minEditedUnknownWordLength = 4;
const maxEditedWordLength = 20;

/** Returns the corrections of each of `words`, in the same order. */
export async function findCorrections(database: Queryable, words: string[]): Promise<Corrections[]> {
  const candidates = words.map((word, index) => listCandidates(word, words[index - 1], words[index + 1]));
  const keys = candidates.flatMap(({ key, joinedKeys, partKeys, editKeys }) => [
    key,
    ...joinedKeys,
    ...partKeys,
    ...editKeys,
  ]);
  const prefixes = candidates.filter(({ isCorrectable }) => isCorrectable).map(({ key }) => key);
  const vocabulary = await findWordsBySound(database, [...new Set(keys)], prefixes);

  const corrections: Corrections[] = [];
  for (const candidate of candidates) {
    corrections.push(await selectCorrections(database, candidate, vocabulary));
  }
  return corrections;
}

function listCandidates(word: string, previousWord: string | undefined, nextWord: string | undefined) {
  const isCorrectable =
    /^[a-z]+$/.test(word) && word.length >= minEditedUnknownWordLength && word.length <= maxEditedWordLength;
  const joinedWords = [
    ...(previousWord ? [previousWord + word] : []),
    ...(nextWord ? [word + nextWord] : []),
  ];
  return {
    word,
    isCorrectable,
    key: toStemKey(word),
    joinedKeys: joinedWords.map(toStemKey),
    partKeys: isCorrectable ? listSubstrings(word).map(toStemKey) : [],
    editKeys: isCorrectable ? listSingleEdits(word).map(toStemKey) : [],
  };
}

async function selectCorrections(
  database: Queryable,
  { word, isCorrectable, key, joinedKeys, editKeys }: ReturnType<typeof listCandidates>,
  vocabulary: VocabularyEntry[],
): Promise<Corrections> {
  const stem = toStem(word);
  const selectWords = (matchesKey: (phoneticKey: string) => boolean) =>
    vocabulary
      .filter((entry) => entry.word !== stem && matchesKey(entry.phoneticKey))
      .slice(0, maxCorrectionCount)
      .map((entry) => [entry.word]);

  const close = selectWords((phoneticKey) => phoneticKey === key || joinedKeys.includes(phoneticKey));
  if (!isCorrectable) return { close, distant: [] };

  const isKnown = vocabulary.some((entry) => entry.word === stem);
  const parts = splitCompound(word, vocabulary);
  if (parts) close.push(parts);
  if (isKnown && word.length < minEditedKnownWordLength) return { close, distant: [] };

  const editKeySet = new Set(editKeys);
  const distant = selectWords((phoneticKey) => phoneticKey !== key && editKeySet.has(phoneticKey));
  if (isKnown) return { close, distant };

  distant.push(...selectWords((phoneticKey) => phoneticKey !== key && phoneticKey.startsWith(key)));
  if (close.length > 0 || distant.length > 0) return { close, distant };
  return { close, distant: (await findSimilarWords(database, stem)).map((similarWord) => [similarWord]) };
}

function toStemKey(word: string): string {
  return toPhoneticKey(toStem(word));
}

/** Returns every string that one deletion, transposition, substitution or insertion makes of `word`. */
function listSingleEdits(word: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of alphabet) edits.push(head + letter + tail.slice(1), head + letter + tail);
  }
  return edits;
}

function listSubstrings(word: string): string[] {
  const substrings: string[] = [];
  for (let start = 0; start < word.length; start++) {
    for (let end = start + minPartLength; end <= word.length; end++) substrings.push(word.slice(start, end));
  }
  return substrings;
}

/** Splits `word` into two or more indexed words, longest first: "bonbonbum". Returns null if it cannot. */
function splitCompound(word: string, vocabulary: VocabularyEntry[]): Correction | null {
  const findPart = (text: string) => {
    const key = toStemKey(text);
    const entries = vocabulary.filter(({ phoneticKey }) => phoneticKey === key);
    return (entries.find((entry) => entry.word === toStem(text)) ?? entries[0])?.word;
  };
  for (let index = word.length - minPartLength; index >= minPartLength; index--) {
    const head = findPart(word.slice(0, index));
    if (!head) continue;
    const tail = findPart(word.slice(index));
    const tailParts = tail ? [tail] : splitCompound(word.slice(index), vocabulary);
    if (tailParts) return [head, ...tailParts];
  }
  return null;
}
