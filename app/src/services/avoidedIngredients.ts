import { findAdditive, type Additive } from '@pilas/core/additives';
import { avoidedIngredientSchema } from '@pilas/core/alerts';
import { analyzeIngredients, findIngredientMentions } from '@pilas/core/ingredients';
import { normalizeSearchText } from '@pilas/core/language';

export type AvoidedIngredientResult =
  | { status: 'valid'; term: string }
  | { status: 'empty' | 'tooLong' | 'unmatchable' }
  | { status: 'duplicate'; existingTerm: string };

/** Returns the additive whose code and other names an alert for `term` also matches. */
export function findNamedAdditive(term: string): Additive | undefined {
  const [finding] = analyzeIngredients(term).additives;
  if (!finding || findIngredientMentions(finding.code, term).length === 0) return undefined;
  return findAdditive(finding.code);
}

export function parseAvoidedIngredient(input: string, existingTerms: string[]): AvoidedIngredientResult {
  const { data: term } = avoidedIngredientSchema.safeParse(input.replace(/\s+/g, ' '));
  if (term === undefined) return { status: input.trim() === '' ? 'empty' : 'tooLong' };
  // A list ("palma, soya"), a negation ("sin gluten") or punctuation would never raise an alert.
  if (findIngredientMentions(term, term).length === 0) return { status: 'unmatchable' };

  const key = getComparisonKey(term);
  const existingTerm = existingTerms.find((candidate) => getComparisonKey(candidate) === key);
  return existingTerm === undefined ? { status: 'valid', term } : { status: 'duplicate', existingTerm };
}

function getComparisonKey(term: string): string {
  return findNamedAdditive(term)?.code ?? normalizeSearchText(term);
}
