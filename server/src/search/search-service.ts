import { leafCategories } from '@pilas/core/categories';
import type { Queryable } from '../database/pool.ts';
import { firstPageCursor, pageSize, type Cursor, type RankedProduct } from './cursor.ts';
import { listCategoryProducts, runSearchSteps } from './search-repository.ts';
import { buildSearchSteps, getStepTier, type MatchTier, type SearchTerm } from './search-steps.ts';
import { findCorrections } from './spelling.ts';
import { findCompletions } from './vocabulary-repository.ts';
import { splitWords } from './words.ts';

export interface SearchRequest {
  q?: string;
  /** A leaf or a parent. */
  categoryId?: string;
  cursor?: Cursor;
}

/** Later words are ignored. */
const maxQueryWordCount = 8;

/** With fewer words, a product that lacks one of them is too far from the request. */
const minWordCountForOmission = 3;

/**
 * Returns up to `pageSize` + 1 matches by name and brand.
 * Without text it lists the category, and without either it returns nothing.
 */
export async function searchProducts(
  database: Queryable,
  { q = '', categoryId, cursor = firstPageCursor }: SearchRequest,
): Promise<RankedProduct[]> {
  const categoryIds = categoryId ? listLeafIds(categoryId) : null;
  if (categoryIds && q.trim() === '') {
    return listCategoryProducts(database, categoryIds, cursor, pageSize + 1);
  }
  const words = splitWords(q).slice(0, maxQueryWordCount);
  if (words.length === 0) return [];
  return findMatches(database, words, categoryIds, cursor);
}

function listLeafIds(categoryId: string): string[] {
  return leafCategories
    .filter(({ id, parentId }) => id === categoryId || parentId === categoryId)
    .map(({ id }) => id);
}

/** Runs the tiers from best to worst. Spelling is corrected only when the literal matches leave room. */
async function findMatches(
  database: Queryable,
  words: string[],
  categoryIds: string[] | null,
  cursor: Cursor,
): Promise<RankedProduct[]> {
  const matches: RankedProduct[] = [];
  async function appendMatches(terms: SearchTerm[], tiers: MatchTier[]) {
    const steps = buildSearchSteps(terms, categoryIds, tiers);
    matches.push(...(await runSearchSteps(database, steps, cursor, pageSize + 1 - matches.length)));
  }

  const completions = await findCompletions(database, words);
  const literalTerms = words.map((word, index) => ({ word, completions: completions[index] ?? null }));
  await appendMatches(literalTerms, ['wholeName', 'leadingWords', 'words', 'leadingPrefixes', 'prefixes']);
  if (matches.length > pageSize) return matches;

  const corrections = await findCorrections(database, words);
  const correctedTerms = literalTerms.map((term, index) => ({ ...term, corrections: corrections[index] }));
  await appendMatches(correctedTerms, ['closeSpelling', 'distantSpelling']);

  const hasNoFullMatch =
    matches.length === 0 && (cursor === firstPageCursor || getStepTier(cursor.rank) === 'allButOneWord');
  if (hasNoFullMatch && words.length >= minWordCountForOmission) {
    await appendMatches(correctedTerms, ['allButOneWord']);
  }
  return matches;
}
