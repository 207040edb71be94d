import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { analyzeIngredients, maxIngredientsTextLength } from './index.ts';

describe('isUsable', () => {
  it.each([
    'Maíz, agua, sal.',
    'Agua, azúcar, sal, plustex.',
    'Whole grain oats, sugar, canola oil, salt',
    'Contiene: agua, azúcar, limón',
    'Agua, azúcar, conservantes (benzoato de sodio y sorbato de potasio',
    'Cacao, sal. Empacado en una planta que procesa maní. Puede contener trazas.',
    'Papa, aceite, sal. Fabricado por Fritos Andinos. Vereda El Roble, Tenjo. Apartado 12. Teléfono 555.',
    '¡Disfruta, comparte, repite! Ingredientes: mango, azúcar.',
  ])('is true for %j', (text) => {
    expect(analyzeIngredients(text).isUsable).toBe(true);
  });

  it.each([
    ['empty text', ' '],
    ['French', 'Farine de blé, sucre, huile de colza, sel, cacao'],
    ['Portuguese', 'Açúcar, farinha de arroz, gordura vegetal, sal, cacau'],
    ['Chinese', '小麦粉, 白砂糖, 植物油, sal'],
    ['OCR noise', 'hrn d trg, zcr, sal, xq7 lkj, mmnt'],
    ['advertising', 'El mejor sabor del campo con fruta para toda tu familia'],
    ['a list without its beginning', 'de soya, sal, azúcar'],
    ['a list that ends with a conjunction', 'Azúcar, cacao y'],
    ['a list that ends inside brackets', 'Arroz, chocolate (azúcar, cacao'],
    ['an abbreviated list', 'Arroz, azúcar, etc.'],
    ['a warning without its allergens', 'Arroz, sal. Puede contener'],
    ['a qualified word that may be an allergen', 'Agua, sal, azúcar, qeso fresco'],
    ['a source that may be an allergen', 'Agua, sal, azúcar, almidón de tigo'],
    ['a short word that may be an allergen', 'Agua, sal, azúcar, leshe, cacao'],
    ['an unreadable word in an allergen statement', 'Maíz, aceite, sal. Contiene soya y lxchx.'],
    ['an additive warning alone', 'Contiene tartrazina y mostaza.'],
    ['a product name', 'Galletas'],
    ['a nutrition table', 'Información nutricional: grasa total 5 g, azúcares 3 g, proteína 2 g'],
    ['an allergen statement alone', 'Contiene leche.'],
    ['a precautionary statement alone', 'Puede contener trazas de maní.'],
    ['a claim alone', 'Sin gluten, sin azúcar'],
    ['functions without substances', 'Colorantes y conservantes permitidos'],
  ])('is false for %s', (_description, text) => {
    expect(analyzeIngredients(text).isUsable).toBe(false);
  });

  it('keeps the findings of an unusable list', () => {
    const analysis = analyzeIngredients('qwrt zxcv, plmk, leche, bnmq');

    expect(analysis).toMatchObject({ isUsable: false, allergens: [{ allergen: 'milk' }] });
  });

  it('is true at the maximum length', () => {
    expect(analyzeIngredients('Agua, sal'.padEnd(maxIngredientsTextLength)).isUsable).toBe(true);
  });

  it('is false beyond the maximum length', () => {
    expect(analyzeIngredients('Agua, sal'.padEnd(maxIngredientsTextLength + 1)).isUsable).toBe(false);
  });
});

describe('isSinglePlainFood', () => {
  it.each([
    'Leche entera de vaca pasteurizada. Contiene leche.',
    '100% aceite de oliva extra virgen',
    'Ingredientes: maní tostado sin sal. Puede contener trazas de soya.',
    'Avena en hojuelas',
    'Café tostado y molido',
  ])('is true for %j', (text) => {
    expect(analyzeIngredients(text).isSinglePlainFood).toBe(true);
  });

  it.each([
    'Maní con sal',
    'Maní salado',
    'Papas fritas',
    'Maní dulce',
    'Salmón ahumado',
    'Atún en aceite',
    'Dulce de guayaba',
    'Queso',
    'Leche condensada',
    'Arándanos endulzados',
    'Leche sabor a fresa',
    'Leche, plustex',
    'Maíz, aceite, azúcar. Otros ingredientes: sal',
    'Soya. Contiene gluten.',
    'Aceite de soya, TBHQ',
  ])('is false for %j', (text) => {
    expect(analyzeIngredients(text).isSinglePlainFood).toBe(false);
  });
});

describe('added ingredients', () => {
  it.each([
    ['addedSalt', 'maní, sal marina, benzoato de sodio', ['sal', 'benzoato de sodio']],
    ['addedSugar', 'leche, panela, jarabe de maíz, miel', ['panela', 'jarabe', 'miel']],
    ['addedSugar', 'leche sin azúcar añadida, jarabe de sorbitol', []],
    ['addedSugar', 'leche, azícar', ['azícar']],
    ['addedSugar', 'leche, dulce de mora, preparado de fresa', ['dulce de', 'preparado de fresa']],
    ['addedFat', 'papa, aceite de palma, margarina', ['aceite', 'margarina']],
    ['addedFat', 'leche 0% grasa, yogur bajo en grasa', []],
    ['sweeteners', 'agua, estevia, sorbitol, E955', ['estevia', 'sorbitol', 'E955']],
    ['sweeteners', 'Agua. Contiene edulcorantes.', ['edulcorantes']],
    [
      'sweeteners',
      'agua, endulzante artificial, alcohol de azúcar',
      ['endulzante artificial', 'alcohol de azúcar'],
    ],
    ['sweeteners', 'Agua. Sin edulcorantes.', []],
    ['sweeteners', 'azúcar (edulcorante), edulcorante natural (panela)', []],
  ] as const)('finds the %s of %j', (field, text, expectedPhrases) => {
    const phrases = analyzeIngredients(text)[field].map(({ start, end }) => text.slice(start, end));

    expect(phrases).toEqual(expectedPhrases);
  });
});

describe('animal ingredients', () => {
  it.each([
    ['miel, leche, huevo, cera de abejas', [true, true, true, true]],
    ['gelatina, cuajo, atún, E120, manteca', [false, false, false, false, false]],
    ['came molida, sabor natural de pollo, grasa vegetal y animal', [false, false, false]],
    ['miel de agave, manteca vegetal, carne de soya, sabor a pollo', []],
    ['Arroz. Puede contener trazas de leche.', []],
  ])('marks those of %j as vegetarian: %j', (text, expectedFlags) => {
    const flags = analyzeIngredients(text).animalIngredients.map(({ isVegetarian }) => isVegetarian);

    expect(flags).toEqual(expectedFlags);
  });
});

describe('arbitrary text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...'leche sin de ( ) , . : y ni sabor trazas contiene E 330 ácido constructor'.split(' '),
    ),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
  );
  const arbitraryText = fc.array(fragment, { maxLength: 40 }).map((fragments) => fragments.join(' '));

  it('yields only spans that lie inside the text', () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        const { allergens, traces, additives } = analyzeIngredients(text);

        return [...allergens, ...traces, ...additives].every(
          ({ start, end }) => start >= 0 && start < end && end <= text.length,
        );
      }),
    );
  });

  it('never hides the allergen of a following "Contiene" sentence', () => {
    fc.assert(
      fc.property(arbitraryText, (text) =>
        analyzeIngredients(`${text}. Contiene huevo.`).allergens.some(({ allergen }) => allergen === 'egg'),
      ),
    );
  });
});
