import type { Queryable } from '../database/pool.ts';
import type { ProductRecord } from '../products/product-record.ts';
import { listStems, toPhoneticKey, toStem } from './words.ts';

const maxCompletionCount = 16;
const maxKeyCompletionCount = 5;
const maxSimilarWordCount = 3;
const minSimilarity = 0.35;

/** Adds the words of `records` to the vocabulary, in the order that prevents deadlocks. */
export async function addSearchWords(database: Queryable, records: ProductRecord[]): Promise<void> {
  const texts = new Set(records.flatMap(({ name, brand }) => [name, brand]));
  const words = [...new Set([...texts].flatMap(listStems))];
  await database.query(
    `INSERT INTO search_words (phonetic_key, word)
     SELECT * FROM unnest($1::text[], $2::text[]) ORDER BY 1, 2 ON CONFLICT DO NOTHING`,
    [words.map(toPhoneticKey), words],
  );
}

/**
 * Returns, for each of `words`, the indexed words that begin with it or are its stem,
 * or null if there are more than `maxCompletionCount`.
 */
export async function findCompletions(database: Queryable, words: string[]): Promise<(string[] | null)[]> {
  const { rows } = await database.query<{ completions: string[] }>({
    name: 'find-completions',
    text: `SELECT ARRAY(
             (SELECT word FROM search_words WHERE word >= prefix AND word < prefix || chr(1114111)
              ORDER BY word LIMIT ${maxCompletionCount + 1})
             UNION SELECT word FROM search_words WHERE word = stem
           ) AS completions
           FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS term (prefix, stem, position)
           ORDER BY position`,
    values: [words, words.map(toStem)],
  });
  return rows.map(({ completions }) => (completions.length > maxCompletionCount ? null : completions));
}

export interface VocabularyEntry {
  phoneticKey: string;
  word: string;
}

/** Returns the words that have one of `phoneticKeys`, and a few whose key begins with each of `keyPrefixes`. */
export async function findWordsBySound(
  database: Queryable,
  phoneticKeys: string[],
  keyPrefixes: string[],
): Promise<VocabularyEntry[]> {
  const { rows } = await database.query<VocabularyEntry>({
    name: 'find-words-by-sound',
    text: `SELECT phonetic_key AS "phoneticKey", word
           FROM unnest($1::text[]) AS candidate (key) JOIN search_words ON phonetic_key = key
           UNION
           SELECT completion.* FROM unnest($2::text[]) AS prefix, LATERAL (
             SELECT phonetic_key, word FROM search_words
             WHERE phonetic_key > prefix AND phonetic_key < prefix || '~'
             ORDER BY phonetic_key LIMIT ${maxKeyCompletionCount}
           ) AS completion
           ORDER BY word`,
    values: [phoneticKeys, keyPrefixes],
  });
  return rows;
}

/** Returns the words with the most trigrams in common with `word`. It is much slower than `findWordsBySound`. */
export async function findSimilarWords(database: Queryable, word: string): Promise<string[]> {
  const { rows } = await database.query<{ word: string }>(
    `SELECT word FROM search_words WHERE word % $1 AND similarity(word, $1) >= ${minSimilarity}
     ORDER BY word <-> $1, word LIMIT ${maxSimilarWordCount}`,
    [word],
  );
  return rows.map((row) => row.word);
}
