import type { Allergen, TextSpan } from './types.ts';

const separatorKinds = ['comma', 'period', 'colon', 'open', 'close', 'and', 'nor', 'with'] as const;

const ingredientKinds = [
  /** An unprocessed or minimally processed food: "maní", "leche". */
  'food',
  /** A form that a food takes without becoming another ingredient: "harina", "aceite". */
  'form',
  /** Any other ingredient: "queso", "maltodextrina". */
  'processed',
  'additive',
  /** A technological function: "conservante". */
  'additiveClass',
  /** A fortifying vitamin or mineral. */
  'nutrient',
  /** Precedes the name of a flavor: "sabor". */
  'flavor',
  /** Follows the name of a flavor: "flavored". */
  'flavorSuffix',
] as const;

type MarkerKind =
  | 'listHeader'
  | 'containsMarker'
  | 'traceMarker'
  | 'noticeMarker'
  | 'negation'
  /** A negation that can govern an enumeration: "no contiene". */
  | 'listNegation'
  | 'negationSuffix';

type WordKind =
  /** Joins a marker to its object: "de", "adición de". */
  | 'link'
  /** Stands between "sabor" and the flavor's name: "artificial". */
  | 'flavorQualifier'
  | 'descriptor'
  | 'number'
  | 'unknown';

export type TermKind =
  (typeof separatorKinds)[number] | (typeof ingredientKinds)[number] | MarkerKind | WordKind;

/** The meaning of a vocabulary entry. */
export interface Term {
  kind: TermKind;
  /** The first of the entry's synonyms. */
  entryName?: string;
  allergens?: readonly Allergen[];
  /** A `product` comes from a living animal (milk, honey), and `flesh` from a dead one. */
  animal?: 'product' | 'flesh';
  adds?: readonly ('salt' | 'sugar' | 'fat' | 'sweetener')[];
  additiveCode?: string;
  /** `additiveCode` applies only under such a class: "colorante caramelo", but not "caramelo". */
  requiredClass?: 'color' | 'any';
  isColorClass?: boolean;
  /** `allergens` and `animal` apply only when no source is named: "harina", but not "harina de arroz". */
  isGeneric?: boolean;
  /** A claim on the same item removes the allergen: "avena sin gluten". */
  hasAllergenFreeVariant?: boolean;
  /** A dish with a recipe of its own: "galleta". Without its ingredients it is only a product's name. */
  isCompound?: boolean;
  /** Labels declare the allergen by this name, so in "aroma (leche)" it is not the name of a flavor. */
  isAllergenName?: boolean;
  /** The name stands for every source of its allergen: "lácteos", but not "lactosa". */
  coversAllergen?: boolean;
  /** A trace marker that withdraws the claims of its sentence: "no garantizamos que esté libre de maní". */
  isDisclaimer?: boolean;
  /** A descriptor that takes its food beyond minimal processing: "ahumado", "dulce". */
  isPreparation?: boolean;
  /** In a language other than Spanish or English: it raises findings but counts as unrecognized. */
  isForeign?: boolean;
}

/** Gives every term the same properties in the same order, which lets the engine optimize access to them. */
export function createTerm(traits: Term): Term {
  return {
    kind: traits.kind,
    entryName: traits.entryName,
    allergens: traits.allergens,
    animal: traits.animal,
    adds: traits.adds,
    additiveCode: traits.additiveCode,
    requiredClass: traits.requiredClass,
    isColorClass: traits.isColorClass,
    isGeneric: traits.isGeneric,
    hasAllergenFreeVariant: traits.hasAllergenFreeVariant,
    isCompound: traits.isCompound,
    isAllergenName: traits.isAllergenName,
    coversAllergen: traits.coversAllergen,
    isDisclaimer: traits.isDisclaimer,
    isPreparation: traits.isPreparation,
    isForeign: traits.isForeign,
  } satisfies Record<keyof Term, unknown>;
}

/** In `phrases`, commas separate entries and slashes separate the synonyms of one entry. */
export type VocabularyGroup = Term & { phrases: string };

/** A `notice` is label text that lists no ingredients: storage, manufacturer, nutrition table. */
export type Statement = 'ingredients' | 'contains' | 'traces' | 'negation' | 'flavor' | 'notice';

/** One occurrence of a term in a text. */
export interface Phrase extends TextSpan {
  term: Term;
  statement: Statement;
  tokenIndex: number;
  tokenCount: number;
}

const separatorKindSet = new Set<TermKind>(separatorKinds);
const ingredientKindSet = new Set<TermKind>(ingredientKinds);

export function isSeparator({ term }: Phrase): boolean {
  return separatorKindSet.has(term.kind);
}

export function isIngredient({ term }: { term: Term }): boolean {
  return ingredientKindSet.has(term.kind);
}

/** Tests whether the text presents `phrase` as part of the product. A notice counts, since OCR mixes lines. */
export function isPresent({ statement }: Phrase): boolean {
  return statement === 'ingredients' || statement === 'contains' || statement === 'notice';
}

/** Returns the index of the first phrase from `startIndex` whose kind is not in `kinds`. */
export function skipKinds(phrases: Phrase[], startIndex: number, kinds: readonly TermKind[]): number {
  let index = startIndex;
  while (hasKind(phrases[index], kinds)) index++;
  return index;
}

export function hasKind(phrase: Phrase | undefined, kinds: readonly TermKind[]): boolean {
  return phrase !== undefined && kinds.includes(phrase.term.kind);
}

/** Tests whether `index` follows an ingredient and "de", and so holds its source: "lecitina de soya". */
export function isSourceIndex(phrases: Phrase[], index: number): boolean {
  const previousName = phrases[index - 1]?.term.entryName;
  if (previousName === 'pasta de') return true;
  return previousName === 'de' && hasKind(phrases[index - 2], ['form', 'processed', 'additive']);
}
