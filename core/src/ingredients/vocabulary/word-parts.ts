/** Prefixes that labels often write apart from their word: "mono sódico", "poli fosfato". */
export const chemicalPrefixes = new Set(
  'mono di tri tetra poli poly meta piro orto beta malto lacto carboxi metil etil'.split(' '),
);

/** The only short words that are split off a word that lost a space: "harinadetrigo". */
export const shortSplitParts = new Set(['de', 'en', 'y', 'sal', 'con']);

/** What OCR reads, and the printed letters: "came" for "carne", "doruro" for "cloruro". */
export const ocrMisreadings = [
  ['m', 'rn'],
  ['rn', 'm'],
  ['d', 'cl'],
  ['n', 'ri'],
] as const;
