export * from './analyze-ingredients.ts';
export * from './find-ingredient-mentions.ts';
export * from './get-additive-animal-origin.ts';
export { maxIngredientsTextLength } from './parse-list.ts';
export * from './types.ts';
