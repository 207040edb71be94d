export const allergens = [
  'gluten',
  'milk',
  'egg',
  'peanut',
  'treeNuts',
  'soy',
  'fish',
  'shellfish',
  'sesame',
  'sulfites',
] as const;
export type Allergen = (typeof allergens)[number];

/** The evidence for a finding is `text.slice(start, end)` of the original text. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface AllergenFinding extends TextSpan {
  allergen: Allergen;
}

export interface AdditiveFinding extends TextSpan {
  code: string;
}

export interface AnimalIngredientFinding extends TextSpan {
  /** True for milk, egg and honey; false for meat, fish, gelatin and carmine. */
  isVegetarian: boolean;
}

/** Every array is in text order and has one entry for each mention. */
export interface IngredientAnalysis {
  /** False when most terms are unrecognized: the findings count, but their absence proves nothing. */
  isUsable: boolean;
  /** True when the list is one plain food without additives. */
  isSinglePlainFood: boolean;
  allergens: AllergenFinding[];
  traces: AllergenFinding[];
  /** Allergenic foods that only name a flavor ("sabor a queso"), which may or may not be made from them. */
  flavorAllergens: AllergenFinding[];
  additives: AdditiveFinding[];
  sweeteners: TextSpan[];
  animalIngredients: AnimalIngredientFinding[];
  /** Added salt or sodium. */
  addedSalt: TextSpan[];
  addedSugar: TextSpan[];
  addedFat: TextSpan[];
}
