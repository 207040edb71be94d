import { groupItems, type Item } from './group-items.ts';
import { getLexicon } from './lexicon.ts';
import { markFlavors } from './mark-flavors.ts';
import { markNegations } from './mark-negations.ts';
import { markStatements } from './mark-statements.ts';
import { matchPhrases } from './match-phrases.ts';
import { repairWords, type LexiconToken } from './repair-words.ts';
import { resolveContext } from './resolve-context.ts';
import type { Phrase } from './term.ts';
import { tokenize } from './tokenize.ts';

/** Text beyond this length is not read, and makes the list unusable. */
export const maxIngredientsTextLength = 10_000;

export interface ParsedList {
  tokens: LexiconToken[];
  phrases: Phrase[];
  items: Item[];
}

export function parseList(text: string): ParsedList {
  const lexicon = getLexicon();
  const tokens = repairWords(tokenize(text.slice(0, maxIngredientsTextLength)), lexicon);
  const phrases = matchPhrases(tokens, lexicon);
  markNegations(phrases);
  markFlavors(phrases);
  markStatements(phrases);
  const items = groupItems(phrases);
  resolveContext(items);
  return { tokens, phrases, items };
}
