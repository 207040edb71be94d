import { isWithinEditDistance } from './edit-distance.ts';
import type { Item } from './group-items.ts';
import { getLexicon } from './lexicon.ts';
import type { ParsedList } from './parse-list.ts';
import type { LexiconToken } from './repair-words.ts';
import { hasKind, type Phrase } from './term.ts';

const minTypoWordLength = 7;

interface ItemWord {
  token: LexiconToken;
  phrase: Phrase;
}

/**
 * Finds the items of `list` that have every word of `query`. Each result is the phrase of the query's
 * last word, with the span of the matched words.
 */
export function findWordMentions(list: ParsedList, query: ParsedList): Phrase[] {
  const { optionalKeys } = getLexicon();
  const queryWords = query.tokens.filter(({ type, key }) => type !== 'punctuation' && !optionalKeys.has(key));
  const lastQueryWord = queryWords.at(-1);
  if (!lastQueryWord) return [];

  const matchesByItem = new Map<Item | undefined, (ItemWord | undefined)[]>(
    list.items.map((item) => {
      const words = listItemWords(item, list.tokens);
      return [item, queryWords.map((queryWord) => words.find(({ token }) => isSameWord(queryWord, token)))];
    }),
  );
  return list.items.flatMap((item, itemIndex) => {
    const ownMatches = matchesByItem.get(item) ?? [];
    const lastMatch = ownMatches.at(-1);
    const contextItems = [item, item.parent, findEnumerationHead(item, list.items[itemIndex - 1])];
    const hasEveryWord = queryWords.every((_, wordIndex) =>
      contextItems.some((contextItem) => matchesByItem.get(contextItem)?.[wordIndex]),
    );
    if (!lastMatch || !hasEveryWord) return [];

    const tokens = ownMatches.flatMap((match) => match?.token ?? []);
    const start = Math.min(...tokens.map((token) => token.start));
    return [{ ...lastMatch.phrase, start, end: Math.max(...tokens.map((token) => token.end)) }];
  });
}

function listItemWords({ phrases }: Item, tokens: LexiconToken[]): ItemWord[] {
  return phrases
    .filter(({ statement }) => statement !== 'negation')
    .flatMap((phrase) =>
      tokens
        .slice(phrase.tokenIndex, phrase.tokenIndex + phrase.tokenCount)
        .map((token) => ({ token, phrase })),
    );
}

/** In "aceite de soya y palma", the item "palma" continues "aceite de". */
function findEnumerationHead(item: Item, previousItem: Item | undefined): Item | undefined {
  const continuesPrevious = item.phrases.length === 1 && hasKind(previousItem?.phrases.at(-2), ['link']);
  return continuesPrevious ? previousItem : undefined;
}

/** Two known words are never typos of each other: "nitrito" and "nitrato". */
function isSameWord(queryWord: LexiconToken, token: LexiconToken): boolean {
  const hasUnknownWord = queryWord.corrections !== undefined || token.corrections !== undefined;
  const mayHaveTypo = hasUnknownWord && queryWord.text.length >= minTypoWordLength;
  return isWithinEditDistance(queryWord.key, token.key, mayHaveTypo ? 1 : 0);
}
