export * from './compare-products.ts';
export * from './decide-verdict.ts';
export type { ComparisonCell } from './mark-best.ts';
export type { NutrientBasis } from './nutrient-basis.ts';
