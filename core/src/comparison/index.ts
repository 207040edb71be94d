export * from './compare-products.ts';
export * from './decide-recommendation.ts';
export type { ComparisonCell } from './mark-best.ts';
export type { NutrientBasis } from './nutrient-basis.ts';
