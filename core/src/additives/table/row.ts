import type { AdditiveFunction } from './function-names.ts';

/**
 * The ingredient analyzer matches both names and every synonym in label text, so none may be the name of a
 * plain food ("caramelo", "amaranto"). A salt is written once, as "de sodio": the analyzer also matches "sódico".
 */
export type AdditiveRow = readonly [
  code: string,
  spanishName: string,
  englishName: string,
  ...synonyms: string[],
];

export type AdditiveRowsByFunction = Partial<Record<AdditiveFunction, readonly AdditiveRow[]>>;
