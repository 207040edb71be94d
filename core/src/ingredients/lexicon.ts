import { additives } from '../additives/index.ts';
import { createAdditiveTerm } from './additive-terms.ts';
import { createLetterMask } from './edit-distance.ts';
import { createWordKey, foldText } from './normalize-word.ts';
import { buildSpellingIndex, type SpellingIndex } from './spelling-index.ts';
import { createTerm, type Term } from './term.ts';
import { createWordToken, tokenize, type Token } from './tokenize.ts';
import {
  additiveSpellings,
  equivalentWords,
  frequentAdditiveCodes,
  sourceAllergenWords,
} from './vocabulary/additive-spellings.ts';
import { optionalWords } from './vocabulary/grammar.ts';
import { vocabulary } from './vocabulary/index.ts';
import { splitEntries } from './vocabulary/notation.ts';

/** A node of a trie whose edges are token keys. */
export interface PhraseNode {
  term?: Term;
  children?: Map<string, PhraseNode>;
}

export interface AdditiveName {
  term: Term;
  /** The keys of the name's words, without spaces. */
  spelling: string;
  letterMask: number;
}

export interface Lexicon {
  root: PhraseNode;
  /** Maps the key of every known word to the key of its canonical form. */
  canonicalKeys: Map<string, string>;
  spellingIndex: SpellingIndex;
  /** The keys that a phrase may contain without their being in the trie. */
  optionalKeys: Set<string>;
  /** By first letter. */
  frequentAdditiveNames: Map<string, AdditiveName[]>;
}

let cachedLexicon: Lexicon | undefined;

/** Builds the lexicon on first use, so that importing the analyzer does not delay the app's launch. */
export function getLexicon(): Lexicon {
  return (cachedLexicon ??= buildLexicon());
}

/** Builds the lexicon ahead of the first analysis. Call it while the app is idle. */
export function prepareAnalyzer(): void {
  getLexicon();
}

function buildLexicon(): Lexicon {
  const root = createNode();
  const words = createWordRegistry();
  const optionalKeys = new Set(optionalWords.flatMap(words.listKeys));
  const sourceAllergenKeys = new Set(sourceAllergenWords.flatMap(words.listKeys));
  const frequentAdditiveNames = new Map<string, AdditiveName[]>();

  for (const { code, name, synonyms } of additives) {
    const term = createAdditiveTerm(code);
    for (const phrase of [
      name.es,
      name.en,
      ...synonyms,
      ...splitEntries(additiveSpellings[code] ?? '').flat(),
    ]) {
      const keys = words.listKeys(phrase.replace('No.', '')).filter((key) => !optionalKeys.has(key));
      // "Lecitina de soya" is matched as two terms, so that the additive does not hide the allergen.
      if (keys.some((key) => sourceAllergenKeys.has(key))) continue;
      addPhrase(root, keys, term);
      // Any "extracto de ..." would be within a few edits of another.
      if (frequentAdditiveCodes.has(code) && !/extract/i.test(phrase))
        addAdditiveName(frequentAdditiveNames, keys.join(''), term);
    }
  }
  // A later entry replaces an earlier one, so the vocabulary decides the names that need context.
  for (const { phrases, ...traits } of vocabulary) {
    for (const synonyms of splitEntries(phrases)) {
      const term = createTerm({ ...traits, entryName: synonyms[0] });
      for (const synonym of synonyms) addPhrase(root, words.listKeys(synonym), term);
    }
  }
  const { canonicalKeys, keysByWord } = words;
  return {
    root,
    canonicalKeys,
    optionalKeys,
    frequentAdditiveNames,
    spellingIndex: buildSpellingIndex(keysByWord),
  };
}

/** Converts phrases to keys, tokenizing each distinct word once, and records the words that it has seen. */
function createWordRegistry() {
  const canonicalKeys = new Map<string, string>();
  const keysByWord = new Map<string, string>();
  const keysByFragment = new Map<string, string[]>();

  const registerFragment = (fragment: string) => {
    const keys = tokenizeFragment(fragment).map(({ type, text, key }) => {
      const canonicalKey = canonicalKeys.get(key) ?? key;
      canonicalKeys.set(key, canonicalKey);
      if (type === 'word') keysByWord.set(text, canonicalKey);
      return canonicalKey;
    });
    keysByFragment.set(fragment, keys);
    return keys;
  };
  const listKeys = (phrase: string) => {
    const keys: string[] = [];
    for (const fragment of phrase.split(/\s+/)) {
      keys.push(...(keysByFragment.get(fragment) ?? registerFragment(fragment)));
    }
    return keys;
  };

  for (const [canonicalWord = '', ...variants] of splitEntries(foldText(equivalentWords))) {
    for (const variant of variants) canonicalKeys.set(createWordKey(variant), createWordKey(canonicalWord));
    variants.forEach(listKeys);
  }
  return { canonicalKeys, keysByWord, listKeys };
}

/** Nearly every fragment is one word, for which the tokenizer's pattern is needless work. */
function tokenizeFragment(fragment: string): Token[] {
  const text = foldText(fragment);
  return /^[a-z]+$/.test(text) ? [createWordToken(text, 0, text.length)] : tokenize(fragment);
}

function addAdditiveName(namesByLetter: Map<string, AdditiveName[]>, spelling: string, term: Term): void {
  const names = namesByLetter.get(spelling.charAt(0)) ?? [];
  names.push({ term, spelling, letterMask: createLetterMask(spelling) });
  namesByLetter.set(spelling.charAt(0), names);
}

function createNode(): PhraseNode {
  return { term: undefined, children: undefined };
}

function addPhrase(root: PhraseNode, keys: string[], term: Term): void {
  let node = root;
  for (const key of keys) {
    node.children ??= new Map();
    const child = node.children.get(key) ?? createNode();
    node.children.set(key, child);
    node = child;
  }
  node.term = term;
}
