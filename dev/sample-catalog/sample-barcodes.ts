/** One barcode for each state of the Product screen, in GS1's demonstration range 952. */
export const sampleBarcodes = {
  /** Mediocre, with three seals, milk, peanut traces, three additives and more than 8 alternatives. */
  filledCookies: '9520001000010',
  /** An alternative to `filledCookies` that contains milk. */
  milkAlternative: '9520004000017',
  /** An alternative to `filledCookies` without milk. */
  milkFreeAlternative: '9520002000019',
  excellent: '9520003000032',
  good: '9520008000013',
  mediocre: '9520001000041',
  poor: '9520018000010',
  fiveSeals: '9520001000027',
  sweeteners: '9520008000020',
  /** Exempt from the seals. */
  exempt: '9520015000020',
  /** Has no ingredient list. */
  provisional: '9520003000056',
  incomplete: '9520019000019',
  notRated: '9520025000010',
  asPrepared: '9520010000032',
  /** A community product under review. */
  community: '9520005000030',
  /** The ingredient list is in German. */
  unrecognizedList: '9520020000015',
  /** Credits Open Food Facts. */
  openFoodFacts: '9520004000048',
  withoutName: '9520018000058',
  longName: '9520007000014',
  uncategorized: '9520021000038',
  /** Valid, and absent from the catalog. */
  unknown: '9529999000019',
} as const;
