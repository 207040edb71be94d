export * from './factors.ts';
export * from './find-improvement.ts';
export * from './list-additives.ts';
export * from './segment-ingredients.ts';
