import { leafCategories } from '@pilas/core/categories';
import { createLexemeFormatter, rankBuckets, type LexemeFormatter } from './search-vector.ts';
import type { Correction, Corrections } from './spelling.ts';
import { listStems, toStem } from './words.ts';

/** How well a product matches, from best to worst. */
export const matchTiers = [
  // The words are the whole name, or the whole name and brand.
  'wholeName',
  // Every word matches, and one of them begins the name or the brand: "Leche entera" before "Dulce de leche".
  'leadingWords',
  'words',
  'leadingPrefixes',
  'prefixes',
  'closeSpelling',
  // A word can also stand for a category: "gaseosa postobon".
  'distantSpelling',
  'allButOneWord',
] as const;
export type MatchTier = (typeof matchTiers)[number];

/** One query for the products of one tier in one rank bucket. No product matches two steps. */
export interface SearchStep {
  /** The step's position in the order of results. It is the same in every search. */
  rank: number;
  tsquery: string;
}

export interface SearchTerms {
  words: string[];
  /** The corrections of each word. The tiers before closeSpelling do not need them. */
  corrections: Corrections[];
  /** The leaf categories to search in, or null for all products. */
  categoryIds: string[] | null;
}

const categoriesWithStems = leafCategories.map(({ id, name }) => ({ id, stem: listStems(name.es)[0] }));

const joinWithAnd = (operands: string[]) => `(${operands.join('&')})`;
const joinWithOr = (operands: string[]) => `(${operands.join('|')})`;

export function getStepTier(rank: number): MatchTier | undefined {
  return matchTiers[Math.floor(rank / rankBuckets.length)];
}

/** Returns the steps of `tiers` in the order of results. */
export function buildSearchSteps(terms: SearchTerms, tiers: MatchTier[]): SearchStep[] {
  const steps = rankBuckets.flatMap((bucket, bucketIndex) => {
    const lexemes = createLexemeFormatter(bucket.key);
    const conditions = buildTierConditions(terms, lexemes, bucket.wordCount);
    const filters = terms.categoryIds ? [joinWithOr(terms.categoryIds.map(lexemes.formatCategory))] : [];

    return tiers.flatMap((tier) => {
      const tierIndex = matchTiers.indexOf(tier);
      const { match, exclusions } = conditions[tier];
      if (exclusions.includes(match)) return [];
      const tsquery = joinWithAnd([match, ...filters, ...exclusions.map((exclusion) => `!${exclusion}`)]);
      return { rank: tierIndex * rankBuckets.length + bucketIndex, tsquery };
    });
  });
  return steps.sort((left, right) => left.rank - right.rank);
}

/** For each tier: what matches it, and the matches of better tiers that it must leave out. */
function buildTierConditions(
  { words, corrections }: SearchTerms,
  { formatWord, formatFirstWord, formatName, formatCategory }: LexemeFormatter,
  bucketWordCount: number,
): Record<MatchTier, { match: string; exclusions: string[] }> {
  const stems = [...new Set(words.map(toStem))];
  const listPrefixOptions = (word: string, format: (stem: string) => string) =>
    toStem(word) === word ? [`${format(word)}:*`] : [`${format(word)}:*`, format(toStem(word))];
  const formatCorrection = (correction: Correction) => joinWithAnd(correction.map(formatWord));

  const prefixOptions = words.map((word) => listPrefixOptions(word, formatWord));
  const closeOptions = prefixOptions.map((options, index) => [
    ...options,
    ...(corrections[index]?.close.map(formatCorrection) ?? []),
  ]);
  const distantOptions = words.map((word, index) => [
    ...(closeOptions[index] ?? []),
    ...(corrections[index]?.distant.map(formatCorrection) ?? []),
    ...categoriesWithStems.filter(({ stem }) => stem === toStem(word)).map(({ id }) => formatCategory(id)),
  ]);

  const allWords = joinWithAnd(stems.map(formatWord));
  const wholeName = stems.length === bucketWordCount ? allWords : formatName(stems);
  const leadingWord = joinWithOr(stems.map(formatFirstWord));
  const leadingPrefix = joinWithOr(words.flatMap((word) => listPrefixOptions(word, formatFirstWord)));
  const allPrefixes = joinWithAnd(prefixOptions.map(joinWithOr));
  const allClose = joinWithAnd(closeOptions.map(joinWithOr));
  const allDistant = joinWithAnd(distantOptions.map(joinWithOr));
  const allButOne = joinWithOr(
    distantOptions.map((_, index) => joinWithAnd(distantOptions.toSpliced(index, 1).map(joinWithOr))),
  );

  return {
    wholeName: { match: wholeName, exclusions: [] },
    leadingWords: { match: joinWithAnd([allWords, leadingWord]), exclusions: [wholeName] },
    words: { match: allWords, exclusions: [wholeName, leadingWord] },
    leadingPrefixes: { match: joinWithAnd([allPrefixes, leadingPrefix]), exclusions: [allWords] },
    prefixes: { match: allPrefixes, exclusions: [allWords, leadingPrefix] },
    closeSpelling: { match: allClose, exclusions: [allPrefixes] },
    distantSpelling: { match: allDistant, exclusions: [allClose] },
    allButOneWord: { match: allButOne, exclusions: [allDistant] },
  };
}
