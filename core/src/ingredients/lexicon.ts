import { additives, findAdditive } from '../additives/index.ts';
import { createWordKey } from './normalize-word.ts';
import type { Term } from './term.ts';
import { tokenize } from './tokenize.ts';
import {
  additiveSpellings,
  additiveTraits,
  equivalentWords,
  sourceAllergenWords,
} from './vocabulary/additives.ts';
import { optionalWords } from './vocabulary/grammar.ts';
import { vocabulary } from './vocabulary/index.ts';
import { splitEntries } from './vocabulary/notation.ts';

/** A node of a trie whose edges are token keys. */
export interface PhraseNode {
  term?: Term;
  children?: Map<string, PhraseNode>;
}

export interface Lexicon {
  root: PhraseNode;
  /** Maps the key of every known word to the key of its canonical form. */
  canonicalKeys: Map<string, string>;
  /** Known keys by their first and by their last letters. One edit leaves one of the two intact. */
  keysByAffix: Map<string, string[]>;
  /** The keys that a phrase may contain without their being in the trie. */
  optionalKeys: Set<string>;
}

let cachedLexicon: Lexicon | undefined;

/** Builds the lexicon on first use, so that importing the analyzer does not delay the app's launch. */
export function getLexicon(): Lexicon {
  return (cachedLexicon ??= buildLexicon());
}

export function listAffixes(key: string): string[] {
  const affixLength = 2;
  return [`${key.slice(0, affixLength)}-`, `-${key.slice(-affixLength)}`];
}

export function createAdditiveTerm(additiveCode: string): Term {
  const additive = findAdditive(additiveCode);
  const adds = [
    ...(additive?.isSweetener ? (['sweetener'] as const) : []),
    ...(/s[oó]di/i.test(additive?.name.es ?? '') ? (['salt'] as const) : []),
  ];
  return { kind: 'additive', additiveCode, adds, ...additiveTraits[additiveCode] };
}

function buildLexicon(): Lexicon {
  const lexicon: Lexicon = {
    root: {},
    canonicalKeys: new Map(),
    keysByAffix: new Map(),
    optionalKeys: new Set(optionalWords.map(createWordKey)),
  };
  for (const [canonicalWord = '', ...words] of splitEntries(equivalentWords)) {
    for (const word of words) lexicon.canonicalKeys.set(createWordKey(word), createWordKey(canonicalWord));
  }
  // A later entry replaces an earlier one, so the vocabulary decides names that need context.
  addAdditives(lexicon);
  for (const { phrases, ...traits } of vocabulary) {
    for (const synonyms of splitEntries(phrases)) {
      const term = { ...traits, entryName: synonyms[0] };
      for (const synonym of synonyms) addPhrase(lexicon, listKeys(lexicon, synonym), term);
    }
  }
  indexAffixes(lexicon);
  return lexicon;
}

function addAdditives(lexicon: Lexicon): void {
  const allergenNameKeys = new Set(sourceAllergenWords.map(createWordKey));
  for (const { code, name, synonyms } of additives) {
    const term = createAdditiveTerm(code);
    const spellings = splitEntries(additiveSpellings[code] ?? '').flat();
    for (const phrase of [name.es, name.en, ...synonyms, ...spellings]) {
      const keys = listKeys(lexicon, phrase).filter((key) => !lexicon.optionalKeys.has(key));
      // "Lecitina de soya" is matched as two terms, so that the additive does not hide the allergen.
      if (!keys.some((key) => allergenNameKeys.has(key))) addPhrase(lexicon, keys, term);
    }
  }
}

function listKeys({ canonicalKeys }: Lexicon, phrase: string): string[] {
  return tokenize(phrase).map(({ key }) => canonicalKeys.get(key) ?? key);
}

function addPhrase(lexicon: Lexicon, keys: string[], term: Term): void {
  let node = lexicon.root;
  for (const key of keys) {
    lexicon.canonicalKeys.set(key, key);
    node.children ??= new Map();
    const child = node.children.get(key) ?? {};
    node.children.set(key, child);
    node = child;
  }
  node.term = term;
}

function indexAffixes({ canonicalKeys, keysByAffix }: Lexicon): void {
  for (const key of canonicalKeys.keys()) {
    for (const affix of listAffixes(key)) {
      const keys = keysByAffix.get(affix);
      if (keys) keys.push(key);
      else keysByAffix.set(affix, [key]);
    }
  }
}
