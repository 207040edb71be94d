import { findAdditive } from '../additives/index.ts';
import { findWordMentions } from './find-word-mentions.ts';
import { foldText } from './normalize-word.ts';
import { parseList } from './parse-list.ts';
import { isIngredient, isSeparator, type Phrase, type Term } from './term.ts';
import type { TextSpan } from './types.ts';

export interface IngredientMention extends TextSpan {
  /** True inside a precautionary statement. */
  isTrace: boolean;
}

/**
 * Finds a user's own `term` in `text`: its words in any letter case, accent or number, its synonyms,
 * and for an additive its other names and its code. A negated mention is left out.
 */
export function findIngredientMentions(text: string, term: string): IngredientMention[] {
  const query = parseList(term);
  const list = parseList(text);
  const queryTerm = findQueryTerm(query.phrases.filter((phrase) => !isSeparator(phrase)));

  const synonymMentions = list.phrases.filter((phrase) => queryTerm && isSameIngredient(queryTerm, phrase));
  const wordMentions = findWordMentions(list, query).filter((phrase) => !isOtherFood(queryTerm, phrase));
  const mentions = [...synonymMentions, ...wordMentions]
    .filter(({ statement }) => statement !== 'negation')
    .sort((left, right) => left.start - right.start || right.end - left.end);
  return mentions
    .filter(({ start }, index) => start >= (mentions[index - 1]?.end ?? 0))
    .map(({ start, end, statement }) => ({ start, end, isTrace: statement === 'traces' }));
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
  if (queryTerm.kind === 'additiveClass' && term.additiveCode) {
    return foldText(findAdditive(term.additiveCode)?.functionName.es ?? '') === queryTerm.entryName;
  }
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

/** "Nuez moscada" is not a mention of "nuez", nor "leche de coco" of "leche". */
function isOtherFood(queryTerm: Term | undefined, { term, tokenCount }: Phrase): boolean {
  const allergen = queryTerm?.isAllergenName ? queryTerm.allergens?.[0] : undefined;
  return allergen !== undefined && tokenCount > 1 && !term.allergens?.includes(allergen);
}
