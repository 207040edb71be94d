import type { LocalizedText } from '../language/index.ts';

export const notRatedReasons = ['salt', 'sugar', 'panela', 'honey', 'alcohol', 'infantFormula'] as const;
export type NotRatedReason = (typeof notRatedReasons)[number];

export type MinimallyProcessedKind =
  'milk' | 'yogurt' | 'eggs' | 'water' | 'nuts' | 'grains' | 'oils' | 'produce';

export const categoryIllustrations = [
  'arepa',
  'bar',
  'beer',
  'bread',
  'butter',
  'cake',
  'can',
  'candy',
  'cereal',
  'cheese',
  'chips',
  'chocolate',
  'coffee',
  'cookie',
  'cracker',
  'egg',
  'fish',
  'flour',
  'formula',
  'fruit',
  'grains',
  'groceries',
  'honey',
  'iceCream',
  'jar',
  'juice',
  'meat',
  'milk',
  'nuts',
  'oil',
  'panela',
  'pasta',
  'sachet',
  'salt',
  'sauce',
  'sausage',
  'soda',
  'soup',
  'tea',
  'vegetable',
  'water',
  'yogurt',
] as const;
export type CategoryIllustration = (typeof categoryIllustrations)[number];

/** A node of the two-level tree. A product belongs to a leaf, which is a node with a `parentId`. */
export interface Category {
  id: string;
  parentId: string | null;
  name: LocalizedText;
  illustration: CategoryIllustration;
  /** Set where the score formula would mislead. */
  notRatedReason?: NotRatedReason;
  /** Set where plain products of the category can be exempt from seals. */
  minimallyProcessedKind?: MinimallyProcessedKind;
}
