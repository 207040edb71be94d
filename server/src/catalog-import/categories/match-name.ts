import type { LeafCategoryId } from '@pilas/core/categories';
import {
  fillerWords,
  flavorWords,
  leadingPhrases,
  misleadingPhrases,
  trailingPhrases,
  type PhrasesByCategory,
} from './name-rules.ts';
import { createPhraseMatcher, parsePhrases } from './phrases.ts';
import { categoryVariants, genericNouns } from './variant-rules.ts';

type CategoryResolver = (words: string[]) => LeafCategoryId | null;

const maxPhraseWordCount = 6;
const flavors = new Set(parsePhrases(flavorWords));
const fillers = new Set(parsePhrases(fillerWords));
const connectors = new Set(parsePhrases('with, in, and, for, de, con, en, y, sabor, para'));

export function listCategoryEntries<Value>(table: Partial<Record<LeafCategoryId, Value>>) {
  return Object.entries(table) as [LeafCategoryId, Value][];
}

function indexPhrases(table: PhrasesByCategory): [string, CategoryResolver][] {
  return listCategoryEntries(table).flatMap(([categoryId, list]) =>
    parsePhrases(list).map((phrase): [string, CategoryResolver] => [phrase, () => categoryId]),
  );
}

function createResolver(table: PhrasesByCategory): CategoryResolver {
  const rules = listCategoryEntries(table).map(([id, list]) => ({ id, matches: createPhraseMatcher(list) }));
  return (words) => rules.find(({ matches }) => matches(words))?.id ?? null;
}

const leadingResolvers = new Map<string, CategoryResolver>([
  ...indexPhrases(leadingPhrases),
  ...Object.entries(genericNouns).map(
    ([noun, table]) => [parsePhrases(noun).join(), createResolver(table)] as const,
  ),
  ...parsePhrases(misleadingPhrases).map((phrase) => [phrase, () => null] as const),
]);
const trailingResolvers = new Map(indexPhrases(trailingPhrases));
const variantResolvers = new Map(
  listCategoryEntries(categoryVariants).map(([categoryId, table]) => [categoryId, createResolver(table)]),
);

/**
 * Returns the category that the noun of a name identifies: the first phrase of a Spanish name, or the last
 * of an English one. Other words are flavors and ingredients, so "Galleta de leche" is not milk.
 */
export function matchName(words: string[], brandWords: string[]): LeafCategoryId | null {
  const leading = findLeadingPhrase(words, brandWords);
  const leadingId = leading === null ? null : (leadingResolvers.get(leading)?.(words) ?? null);
  const trailingId = matchTrailingPhrase(words);
  if (leading === null || trailingId === null) return leadingId ?? trailingId;
  // "Chocolate chip cookies" begins with a flavor; "Helado brownie cookies" begins with its noun.
  return flavors.has(leading) && leadingId !== 'flavoredYogurt' ? trailingId : leadingId;
}

export function matchVariant(categoryId: LeafCategoryId, words: string[]): LeafCategoryId {
  return variantResolvers.get(categoryId)?.(words) ?? categoryId;
}

function findLeadingPhrase(words: string[], brandWords: string[]): string | null {
  let followsBrand = false;
  for (const [index, word] of words.entries()) {
    for (let wordCount = maxPhraseWordCount; wordCount > 0; wordCount--) {
      const phrase = words.slice(index, index + wordCount).join(' ');
      if (!leadingResolvers.has(phrase)) continue;
      return followsBrand && flavors.has(phrase) ? null : phrase;
    }
    if (brandWords.includes(word)) followsBrand = true;
    else if (!fillers.has(word)) return null;
  }
  return null;
}

function matchTrailingPhrase(words: string[]): LeafCategoryId | null {
  const connectorIndex = words.findIndex((word) => connectors.has(word));
  const nounWords = connectorIndex === -1 ? words : words.slice(0, connectorIndex);
  const resolve =
    trailingResolvers.get(nounWords.slice(-2).join(' ')) ?? trailingResolvers.get(nounWords.at(-1) ?? '');
  return resolve?.(words) ?? null;
}
