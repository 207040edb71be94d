import { leafCategories } from '@pilas/core/categories';
import {
  createLexemeFormatter,
  rankBuckets,
  type LexemeFormatter,
  type RankBucket,
} from './search-vector.ts';
import type { Correction, Corrections } from './spelling.ts';
import { excludeMatches, matchAll, matchAny, type Tsquery } from './tsquery.ts';
import { listStems, toStem } from './words.ts';

/** How well a product matches, from best to worst. */
const matchTiers = [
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

export interface SearchTerm {
  word: string;
  /** The indexed words that begin with `word` or are its stem, or null if they are too many to list. */
  completions: string[] | null;
  /** The tiers before closeSpelling do not need them. */
  corrections?: Corrections;
}

/** One query for the products of one tier in one rank bucket. No product matches two steps. */
export interface SearchStep {
  /** The step's position in the order of results. It is the same in every search. */
  rank: number;
  indexQuery: string;
  /** Checked on the rows that `indexQuery` finds. */
  rowFilter: string | null;
}

/** More words are specific enough without the leading tiers, which cost another pass over the index. */
const maxTermCountForLeadingTiers = 2;

const categoryStems = leafCategories.map(({ id, name }) => ({ id, stem: listStems(name.es)[0] }));

export function getStepTier(rank: number): MatchTier | undefined {
  return matchTiers[Math.floor(rank / rankBuckets.length)];
}

/** Returns the steps of `tiers` in the order of results. `categoryIds` are leaves, or null for all products. */
export function buildSearchSteps(
  terms: SearchTerm[],
  categoryIds: string[] | null,
  tiers: MatchTier[],
): SearchStep[] {
  // GIN reads every match of a wildcard, so a very short one is cheaper to check on the other terms' rows.
  const shortTerms = terms.filter(({ word, completions }) => word.length <= 2 && completions === null);
  const filterTerms = shortTerms.length < terms.length ? shortTerms : [];
  const indexTerms = terms.filter((term) => !filterTerms.includes(term));

  const steps = rankBuckets.flatMap((bucket, bucketIndex) => {
    const lexemes = createLexemeFormatter(bucket.key);
    const queries = buildTierQueries(terms, indexTerms, bucket);
    const categoryQueries = categoryIds ? [matchAny(categoryIds.map(lexemes.formatCategory))] : [];
    const filters = filterTerms.map((term) => matchPrefix(term, lexemes.formatWord));

    return tiers.flatMap((tier) => {
      const indexQuery = matchAll([queries[tier], ...categoryQueries]);
      if (indexQuery === null) return [];
      const rank = matchTiers.indexOf(tier) * rankBuckets.length + bucketIndex;
      return { rank, indexQuery, rowFilter: filters.length > 0 ? matchAll(filters) : null };
    });
  });
  return steps.sort((left, right) => left.rank - right.rank);
}

/** Lists the completions where it can: GIN skips through the matches of a word, but not of a wildcard. */
function matchPrefix({ word, completions }: SearchTerm, format: (stem: string) => string): Tsquery {
  return matchAny(completions?.map(format) ?? [`${format(word)}:*`, format(toStem(word))]);
}

/** For each level of leniency, what one term matches in addition to the levels before. */
function buildTermQueries(term: SearchTerm, { formatWord, formatCategory }: LexemeFormatter) {
  const stem = toStem(term.word);
  const matchCorrection = (correction: Correction) => matchAll(correction.map(formatWord));
  const longerWords = term.completions?.filter((completion) => completion !== stem) ?? null;
  return {
    word: term.completions && !term.completions.includes(stem) ? null : formatWord(stem),
    prefix: matchPrefix({ ...term, completions: longerWords }, formatWord),
    close: matchAny(term.corrections?.close.map(matchCorrection) ?? []),
    distant: matchAny([
      ...(term.corrections?.distant.map(matchCorrection) ?? []),
      ...categoryStems.filter((category) => category.stem === stem).map(({ id }) => formatCategory(id)),
    ]),
  };
}

function buildTierQueries(
  terms: SearchTerm[],
  indexTerms: SearchTerm[],
  bucket: RankBucket,
): Record<MatchTier, Tsquery> {
  const lexemes = createLexemeFormatter(bucket.key);
  const stems = [...new Set(terms.map(({ word }) => toStem(word)))];
  const termQueries = indexTerms.map((term) => buildTermQueries(term, lexemes));

  const allWords = matchAll(terms.map((term) => buildTermQueries(term, lexemes).word));
  const allPrefixes = matchAll(termQueries.map(({ word, prefix }) => matchAny([word, prefix])));
  const allClose = matchAll(termQueries.map(({ word, prefix, close }) => matchAny([word, prefix, close])));
  const distantQueries = termQueries.map((queries) => matchAny(Object.values(queries)));
  const allDistant = matchAll(distantQueries);

  // A product outside the previous level has one of the lexemes that this level adds. Requiring one changes
  // no result, but they are mostly rare, so GIN skips the rest; and a level that adds none needs no query.
  const matchAdded = (level: 'prefix' | 'close' | 'distant') =>
    matchAny(termQueries.map((queries) => queries[level]));
  const addedPrefixes =
    indexTerms.length < terms.length ? allPrefixes : matchAll([allPrefixes, matchAdded('prefix')]);

  const hasLeadingTiers = terms.length <= maxTermCountForLeadingTiers;
  const leadingWord = hasLeadingTiers ? matchAny(stems.map(lexemes.formatFirstWord)) : null;
  const leadingPrefix = hasLeadingTiers
    ? matchAny(indexTerms.map((term) => matchPrefix(term, lexemes.formatFirstWord)))
    : null;

  const isExactLength = stems.length === bucket.wordCount;
  const wholeName = isExactLength ? allWords : lexemes.formatName(stems);
  const partialName = excludeMatches(allWords, [wholeName]);

  return {
    wholeName: allWords && wholeName,
    leadingWords: matchAll([partialName, leadingWord]),
    words: excludeMatches(partialName, [leadingWord]),
    leadingPrefixes: excludeMatches(matchAll([addedPrefixes, leadingPrefix]), [allWords]),
    prefixes: excludeMatches(addedPrefixes, [allWords, leadingPrefix]),
    closeSpelling: excludeMatches(matchAll([allClose, matchAdded('close')]), [allPrefixes]),
    distantSpelling: excludeMatches(matchAll([allDistant, matchAdded('distant')]), [allClose]),
    allButOneWord:
      distantQueries.length > 1
        ? excludeMatches(
            matchAny(distantQueries.map((_, index) => matchAll(distantQueries.toSpliced(index, 1)))),
            [allDistant],
          )
        : null,
  };
}
