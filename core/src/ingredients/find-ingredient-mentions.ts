import { parseList, type ParsedList } from './parse-list.ts';
import type { LexiconToken } from './repair-words.ts';
import { isIngredient, isSeparator, type Phrase, type Term } from './term.ts';
import { isWithinEditDistance } from './edit-distance.ts';
import type { TextSpan } from './types.ts';

export interface IngredientMention extends TextSpan {
  /** True inside a precautionary statement. */
  isTrace: boolean;
}

const minTypoWordLength = 7;

/**
 * Finds a user's own `term` in `text`: its words in any letter case, accent or number, its synonyms,
 * and for an additive its other names and its code. A negated mention is left out.
 */
export function findIngredientMentions(text: string, term: string): IngredientMention[] {
  const query = parseList(term);
  const list = parseList(text);
  const queryPhrases = query.phrases.filter((phrase) => !isSeparator(phrase));
  const queryTerm = findQueryTerm(queryPhrases);

  const synonymMentions = list.phrases
    .filter((phrase) => phrase.statement !== 'negation' && queryTerm && isSameIngredient(queryTerm, phrase))
    .map((phrase) => createMention(phrase, phrase));
  const mentions = [...synonymMentions, ...findLiteralMentions(list, query.tokens, queryTerm)];
  mentions.sort((left, right) => left.start - right.start || right.end - left.end);
  return mentions.filter(({ start }, index) => start >= (mentions[index - 1]?.end ?? 0));
}

/** Returns the one ingredient that the query names. "Colorante tartrazina" names the additive. */
function findQueryTerm(phrases: Phrase[]): Term | undefined {
  const namedPhrases =
    phrases.length > 1 ? phrases.filter(({ term }) => term.kind !== 'additiveClass') : phrases;
  const [phrase] = namedPhrases;
  return phrase && namedPhrases.length === 1 && isIngredient(phrase) ? phrase.term : undefined;
}

function isSameIngredient(queryTerm: Term, { term, statement }: Phrase): boolean {
  if (queryTerm.additiveCode && term.additiveCode)
    return isSameAdditive(queryTerm.additiveCode, term.additiveCode);
  if (queryTerm.entryName !== undefined && queryTerm.entryName === term.entryName) return true;
  const allergen = queryTerm.coversAllergen && statement !== 'flavor' ? queryTerm.allergens?.[0] : undefined;
  return allergen !== undefined && (term.allergens?.includes(allergen) ?? false);
}

/** A code without a variant letter (E150) stands for every variant (E150d). */
function isSameAdditive(leftCode: string, rightCode: string): boolean {
  const removeVariant = (code: string) => code.replace(/[a-z]$/, '');
  return (
    leftCode === rightCode || removeVariant(leftCode) === rightCode || leftCode === removeVariant(rightCode)
  );
}

function findLiteralMentions(
  { tokens, phrases }: ParsedList,
  queryTokens: LexiconToken[],
  queryTerm: Term | undefined,
): IngredientMention[] {
  const queryWords = queryTokens.filter(({ type }) => type !== 'punctuation');
  const phraseOfToken = phrases.flatMap((phrase) => Array<Phrase>(phrase.tokenCount).fill(phrase));
  return tokens.flatMap(({ start }, index) => {
    const phrase = phraseOfToken[index];
    const lastToken = tokens[index + queryWords.length - 1];
    if (!phrase || !lastToken || queryWords.length === 0 || phrase.statement === 'negation') return [];
    if (!queryWords.every((word, offset) => isSameWord(word, tokens[index + offset]))) return [];
    // "Nuez moscada" is not a mention of "nuez", nor "leche de coco" of "leche".
    const allergen = queryTerm?.allergens?.[0];
    if (allergen && phrase.tokenCount > 1 && !phrase.term.allergens?.includes(allergen)) return [];
    return [createMention({ start, end: lastToken.end }, phrase)];
  });
}

/** Two known words are never typos of each other: "nitrito" and "nitrato". */
function isSameWord(queryWord: LexiconToken, token: LexiconToken | undefined): boolean {
  if (!token) return false;
  const mayHaveTypo =
    (queryWord.corrections ?? token.corrections) && queryWord.text.length >= minTypoWordLength;
  return isWithinEditDistance(queryWord.key, token.key, mayHaveTypo ? 1 : 0);
}

function createMention({ start, end }: TextSpan, { statement }: Phrase): IngredientMention {
  return { start, end, isTrace: statement === 'traces' };
}
