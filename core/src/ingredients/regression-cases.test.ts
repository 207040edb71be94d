import { describe, expect, it } from 'vitest';
import { analyzeIngredients } from './index.ts';

const listAllergens = (findings: { allergen: string }[]) => [
  ...new Set(findings.map(({ allergen }) => allergen)),
];

describe('faults reported in other food scanners', () => {
  it.each([
    ['harina de trigo sarraceno', []],
    ['Harina de arroz. Sin gluten.', []],
    ['avena sin gluten', []],
    ['harina de trigo sarraceno, harina de trigo', ['gluten']],
    ['sémola', ['gluten']],
    ['avena', ['gluten']],
    ['chufa, nuez moscada', []],
    ['marañón', ['treeNuts']],
    ['leche de coco, manteca de cacao', []],
    ['leche de coco, caseinato de sodio', ['milk']],
    ['arequipe', ['milk']],
    ['mantequilla de maní', ['peanut']],
    ['CONTIENE: LECHE Y SOYA', ['milk', 'soy']],
  ])('finds in %j the allergens %j', (text, expectedAllergens) => {
    expect(listAllergens(analyzeIngredients(text).allergens)).toEqual(expectedAllergens);
  });

  it('reports a precautionary statement as traces only', () => {
    const { allergens, traces } = analyzeIngredients('Maíz, sal. Puede contener trazas de maní y leche.');

    expect({ allergens, traces: listAllergens(traces) }).toEqual({
      allergens: [],
      traces: ['peanut', 'milk'],
    });
  });

  it.each([
    ['carmín', 1],
    ['rojo cochinilla A (E124)', 0],
    ['cuajo vegetal', 0],
  ])('finds in %j %i animal ingredients', (text, expectedCount) => {
    expect(analyzeIngredients(text).animalIngredients).toHaveLength(expectedCount);
  });

  it.each([
    [
      'tripolifosfato de sodio y carragenano, nitrito de sodio y colorante: carmín',
      ['E451', 'E407', 'E250', 'E120'],
    ],
    ['INS N°420', ['E420']],
    ['S.I.N. 330', ['E330']],
    ['E (124,110)', ['E124', 'E110']],
    ['sin azúcar', []],
    ['amarillo ocaso FCF', ['E110']],
    ['Amarillo No.5', ['E102']],
    ['amaranto, caramelo', []],
    ['colorante: caramelo', ['E150']],
  ])('finds in %j the additives %j', (text, expectedCodes) => {
    expect(analyzeIngredients(text).additives.map(({ code }) => code)).toEqual(expectedCodes);
  });
});
