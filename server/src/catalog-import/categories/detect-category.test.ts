import { leafCategories } from '@pilas/core/categories';
import { describe, expect, it } from 'vitest';
import { buildNutriments, convertExportRow } from '../../../test/export-fixtures.ts';
import { plainFoodRules } from './plain-food-rules.ts';

function detectCategoryId(product_name, { tags = [], amounts = {}, ...fields } = {}) {
  const categories_tags = tags.map((tag) => `en:${tag}`);
  return convertExportRow({ product_name, categories_tags, nutriments: buildNutriments(amounts), ...fields })
    .categoryId;
}

describe('category from the name', () => {
  it.each([
    ['Galleta de leche', 'cookies'],
    ['GALLETAS SALADAS x3', 'crackers'],
    ['Helado sabor a arequipe', 'iceCream'],
    ['Mini arepas de queso', 'arepas'],
    ['Pan de yuca', 'pastries'],
    ['Mantequilla de maní', 'nutButters'],
    ['Queso doble crema', 'meltingCheese'],
    ['Queso crema', 'creamCheese'],
    ['Leche de almendras', 'plantMilk'],
    ['Leche entera en polvo', 'milkPowder'],
    ['Mezcla en polvo para torta', 'bakingMixes'],
    ['Chocolate chip cookies', 'cookies'],
  ])('maps "%s" to %s', (name, expected) => {
    expect(detectCategoryId(name)).toBe(expected);
  });

  it.each([
    'Sabor a chocolate',
    'Queso',
    'Salsa especial',
    'Crema de manos',
    'Leche de coco',
    'Sal de frutas',
    'Original',
  ])('leaves "%s" uncategorized', (name) => {
    expect(detectCategoryId(name)).toBeNull();
  });

  it('skips a leading brand', () => {
    expect(detectCategoryId('Hato Verde leche entera', { brands: 'Hato Verde' })).toBe('plainMilk');
  });

  it('reads a lone food after the brand as a flavor', () => {
    expect(detectCategoryId('Trigal miel', { brands: 'Trigal' })).toBeNull();
  });
});

describe('category from tags', () => {
  it.each([
    ['Clásica', ['beverages', 'sodas'], 'sodas'],
    ['Clásicas', ['biscuits', 'crackers'], 'crackers'],
    ['Potrillo Malta', ['sodas'], 'maltDrinks'],
    ['Kumis', ['yogurts'], 'kumis'],
    ['Chorizo', ['sodas'], 'sausages'],
    ['Clásica', ['snacks'], null],
  ])('maps "%s" with %j to %s', (name, tags, expected) => {
    expect(detectCategoryId(name, { tags })).toBe(expected);
  });

  it('maps a juice with the energy of a powder to drink mixes', () => {
    expect(detectCategoryId('Lulo', { tags: ['fruit-juices'], amounts: { 'energy-kcal': 380 } })).toBe(
      'drinkMixes',
    );
  });

  it('maps tea that is sold by volume to iced tea', () => {
    expect(detectCategoryId('Té de limón', { quantity: '400 ml' })).toBe('icedTea');
  });
});

describe('categories that exempt a product or withhold its score', () => {
  it('each have a confirmation rule, except for alcohol and infant formula', () => {
    const unconfirmed = leafCategories.filter(
      ({ id, minimallyProcessedKind, notRatedReason }) =>
        (minimallyProcessedKind || notRatedReason) && !(id in plainFoodRules),
    );

    expect(unconfirmed.map(({ id }) => id)).toEqual(['alcoholicDrinks', 'infantFormula']);
  });

  it.each([
    ['Leche entera UHT 1.100 ml', 'plainMilk'],
    ['Yogur griego natural sin dulce', 'plainYogurt'],
    ['Agua con gas', 'water'],
    ['Aceite de oliva extra virgen', 'oils'],
    ['Miel de abejas', 'honey'],
    ['Cerveza rubia', 'alcoholicDrinks'],
  ])('accepts "%s" as %s', (name, expected) => {
    expect(detectCategoryId(name)).toBe(expected);
  });

  it.each([
    ['Leche sabor a fresa', {}, 'flavoredMilk'],
    ['Leche', { ingredients_text: 'Leche, azúcar, cacao.' }, 'flavoredMilk'],
    ['Yogur natural', { amounts: { sugars: 13 } }, 'flavoredYogurt'],
    ['Maní con sal', {}, 'seasonedNuts'],
    ['Agua', { tags: ['waters'], amounts: { 'energy-kcal': 20, sugars: 5 } }, null],
    ['Agua de colonia', {}, null],
    ['Aceite para bebé', {}, null],
    ['Arroz sabor a coco', { tags: ['rices'] }, null],
    ['Huevo sorpresa', {}, null],
    ['Queso snack', { tags: ['fresh-eggs'] }, null],
    ['Miel', { amounts: { 'energy-kcal': 441, fat: 14 } }, null],
    ['Sal y limón', {}, null],
    ['Cerveza sin alcohol', {}, null],
  ])('maps "%s" with %j to %s', (name, fields, expected) => {
    expect(detectCategoryId(name, fields)).toBe(expected);
  });
});
