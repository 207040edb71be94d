import type { Product } from '../api/products.ts';
import { listAdditivesByRisk } from '../explanation/list-additives.ts';
import type { LocalizedText } from '../language/index.ts';
import type { SealType } from '../scoring/index.ts';

export type SuggestedQuestion =
  | { topic: 'seal'; seal: SealType }
  | { topic: 'additive'; name: LocalizedText }
  | { topic: 'alternatives' | 'score' | 'missingScore' | 'allergens' | 'lunchbox' };

/** Returns the questions that the facts of `product` can answer, the most specific first. */
export function suggestQuestions(product: Product, hasAlternatives: boolean): SuggestedQuestion[] {
  const { scoreResult, additiveCodes, ingredientsText } = product;
  const [firstSeal, ...otherSeals] = scoreResult.seals;
  const [riskiestAdditive] = listAdditivesByRisk(additiveCodes);
  const questions: SuggestedQuestion[] = [];

  if (firstSeal) questions.push({ topic: 'seal', seal: firstSeal });
  if (riskiestAdditive?.entry) questions.push({ topic: 'additive', name: riskiestAdditive.entry.name });
  if (hasAlternatives) questions.push({ topic: 'alternatives' });
  questions.push({ topic: scoreResult.status === 'scored' ? 'score' : 'missingScore' });
  questions.push(...otherSeals.map((seal) => ({ topic: 'seal', seal }) as const));
  if (ingredientsText) questions.push({ topic: 'allergens' });
  if (scoreResult.status === 'scored') questions.push({ topic: 'lunchbox' });
  return questions;
}
