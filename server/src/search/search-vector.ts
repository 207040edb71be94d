import type { ProductRecord } from '../products/product-record.ts';
import { listStems } from './words.ts';

/**
 * A product's rank among equally good matches does not depend on the query: scored before unscored, then fewer
 * words before more. Every lexeme begins with the key of that rank bucket, which divides the index into one
 * small index for each bucket. A search reads the buckets in order, and stops when its page is full.
 */
export interface RankBucket {
  key: string;
  /** The last bucket of each half also holds the products with more words. */
  wordCount: number;
}

const maxBucketWordCount = 7;

function getBucketKey(isScored: boolean, wordCount: number): string {
  return `${isScored ? 's' : 'u'}${Math.min(wordCount, maxBucketWordCount)}`;
}

export const rankBuckets: RankBucket[] = [true, false].flatMap((isScored) =>
  Array.from({ length: maxBucketWordCount }, (_, index) => ({
    key: getBucketKey(isScored, index + 1),
    wordCount: index + 1,
  })),
);

/** Formats quoted lexemes, which have the same syntax in a tsvector and in a tsquery. */
export function createLexemeFormatter(bucketKey: string) {
  return {
    /** A word of the name or the brand. */
    formatWord(stem: string) {
      return `'${bucketKey}:${stem}'`;
    },
    /** The first word of the name or the brand. */
    formatFirstWord(stem: string) {
      return `'${bucketKey}^${stem}'`;
    },
    /** The whole name, in any word order. The cut keeps it within PostgreSQL's limit on a lexeme. */
    formatName(stems: string[]) {
      return `'${bucketKey}=${stems.toSorted().slice(0, 10).join(' ')}'`;
    },
    formatCategory(categoryId: string) {
      return `'${bucketKey}#${categoryId}'`;
    },
  };
}
export type LexemeFormatter = ReturnType<typeof createLexemeFormatter>;

/** Returns the value of products.search_vector. Increment `analyzerVersion` when a change alters it. */
export function buildSearchVector({ name, brand, categoryId }: ProductRecord, isScored: boolean): string {
  const nameStems = listStems(name);
  const brandStems = listStems(brand);
  const stems = [...new Set([...nameStems, ...brandStems])];
  if (stems.length === 0) return '';

  // A product with only a brand tells the shopper little, so it ranks with the longest names.
  const wordCount = nameStems.length === 0 ? maxBucketWordCount : stems.length;
  const lexemes = createLexemeFormatter(getBucketKey(isScored, wordCount));
  return [
    ...stems.map(lexemes.formatWord),
    ...[...nameStems.slice(0, 1), ...brandStems.slice(0, 1)].map(lexemes.formatFirstWord),
    // Where the brand adds no word, the bucket's word count identifies the whole name.
    ...(nameStems.length > 0 && nameStems.length < stems.length ? [lexemes.formatName(nameStems)] : []),
    ...(categoryId ? [lexemes.formatCategory(categoryId)] : []),
  ].join(' ');
}
