export * from './analyze-ingredients.ts';
export * from './find-ingredient-mentions.ts';
export { getAdditiveAnimalOrigin } from './additive-terms.ts';
export { prepareAnalyzer } from './lexicon.ts';
export { maxIngredientsTextLength } from './parse-list.ts';
export * from './types.ts';
