import { describe, expect, it } from 'vitest';
import { analyzeIngredients } from './index.ts';

/** Returns the distinct allergens in text order, separated by spaces, with "~" before each trace. */
function summarizeAllergens(text: string): string {
  const { allergens, traces } = analyzeIngredients(text);
  const labels = [
    ...allergens.map(({ allergen }) => allergen),
    ...traces.map(({ allergen }) => `~${allergen}`),
  ];
  return [...new Set(labels)].join(' ');
}

function testCases(cases: [text: string, expectedSummary: string][]) {
  it.each(cases)('finds in %j: %j', (text, expectedSummary) => {
    expect(summarizeAllergens(text)).toBe(expectedSummary);
  });
}

describe('allergen names', () => {
  testCases([
    ['cuajada, kumis, suero costeño', 'milk'],
    ['cuchuco de cebada', 'gluten'],
    ['bocachico, mojarra', 'fish'],
    ['piangua, jaiba', 'shellfish'],
    ['albúmina', 'egg'],
    ['conservante (lisozima)', 'egg'],
    ['lecitina de soya', 'soy'],
    ['ajonjolí', 'sesame'],
    ['conservante (INS 223)', 'sulfites'],
    ['enriched flour, whey, cashews, anchovies, egg whites', 'gluten milk treeNuts fish egg'],
    ['farinha de trigo, leite, ovos, amendoim', 'gluten milk egg peanut'],
  ]);
});

describe('names that depend on their source', () => {
  testCases([
    ['harina fortificada (hierro, niacina), sal', 'gluten'],
    ['harina precocida de maíz', ''],
    ['harina, maíz', 'gluten'],
    ['harina (agua, sal)', 'gluten'],
    ['rice flour, coconut milk, cocoa butter', ''],
    ['sémola de maíz, salvado de arroz', ''],
    ['crema pasteurizada', 'milk'],
    ['crema de coco', ''],
    ['crema de maní', 'peanut'],
    ['crema con fresas', 'milk'],
    ['yogur de coco', 'milk'],
    ['leche de coco y de vaca', 'milk'],
    ['leche de almendras', 'treeNuts'],
    ['pasta de tomate', ''],
    ['Tomate, sal. Ideal para pastas y pan.', ''],
    ['Tomate. Lote 4 queso y pan', 'milk'],
    ['fresa, ácido ascórbico para conservar el color, crema', 'milk'],
    ['ácido láctico, lactato de sodio, maltodextrina, maltitol, lechuga', ''],
    ['caramelo de sulfito amónico', ''],
  ]);
});

describe('spelling', () => {
  testCases([
    ['MANI, AJONJOLI, CAMARONES, NUECES', 'peanut sesame shellfish treeNuts'],
    ['mani\u0301 tostado', 'peanut'],
    ['&quot;maní&quot;', 'peanut'],
    ['harina de _trigo_ (45,5%)', 'gluten'],
    ['leche de\ncoco, azúcar', ''],
    ['almond\nmilk\nsugar', 'treeNuts milk'],
    ['mante-\nquilla, sal', 'milk'],
    ['harinadetrigo, lecheentera', 'gluten milk'],
    ['Ieche, s0ya, tr1go, huebo', 'milk soy gluten egg'],
    ['mantequila, almendas, cassinato', 'milk treeNuts'],
    ['emulsificante [lecitina de soyal, sal', 'soy'],
    ['lehe descremada', 'milk'],
    ['Contiene lache y hnevo', 'milk egg'],
    ['nuevo, hueso, arena, pesado, sulfato de zinc, restos, perfil, consejos', ''],
  ]);
});

describe('precautionary statements', () => {
  testCases([
    ['Arroz. Elaborado en una planta que procesa maní, soya y huevo.', '~peanut ~soy ~egg'],
    ['Arroz. Fabricado en equipos donde se procesan productos que contienen leche.', '~milk'],
    ['Arroz. Contiene trazas de soya.', '~soy'],
    ['Arroz. Puede contener frutos secos. (almendras, maní)', '~treeNuts ~peanut'],
    ['Arroz. Puede contener soya, nuevo y leche', '~soy ~egg ~milk'],
    ['Rice. Made in a facility that also processes peanuts.', '~peanut'],
    ['Arroz. Puede contener cereales (contiene gluten) y soya.', '~gluten ~soy'],
    ['Puede contener maní. Leche, cacao.', 'milk ~peanut'],
    ['Puede contener maní y contiene leche', 'milk ~peanut'],
    ['cacao (puede contener maní), leche', 'milk ~peanut'],
    ['cacao, trazas de maní, azúcar, leche', 'milk ~peanut'],
    ['puede contener maní. ingredientes: leche', 'milk ~peanut'],
    ['Arroz. Elaborado en una planta libre de maní.', ''],
    ['Arroz. No contiene trazas de maní.', ''],
  ]);
});

describe('negations', () => {
  testCases([
    ['Arroz. No contiene gluten, leche ni huevo.', ''],
    ['Arroz. Libre de gluten, lácteos y soya.', ''],
    ['Gluten-free oats, dairy free chocolate', ''],
    ['avena en hojuelas (libre de gluten)', ''],
    ['crema no láctea (jarabe de glucosa)', ''],
    ['mayonesa sin huevo', ''],
    ['Arroz. No contiene: gluten, leche, soya.', ''],
    ['Arroz. No contiene leche ni sus derivados, ni huevo.', ''],
  ]);
});

describe('negations that must not hide an allergen', () => {
  testCases([
    ['leche sin lactosa', 'milk'],
    ['lactose free milk', 'milk'],
    ['crema sin lactosa', 'milk'],
    ['helado libre de lactosa', 'milk'],
    ['leche deslactosada', 'milk'],
    ['Arroz. No es libre de gluten.', '~gluten'],
    ['Rice. Not gluten free.', 'gluten'],
    ['chocolate sin azúcar y leche', 'milk'],
    ['cacao sin azúcar, leche, maní', 'milk peanut'],
    ['Sin gluten, leche y huevo.', 'milk egg'],
    ['Libre de gluten, leche entera y almendras.', 'milk treeNuts'],
    ['arroz libre de gluten, leche y huevo.', 'milk egg'],
    ['No contiene gluten. Leche, azúcar.', 'milk'],
    ['No contiene gluten y contiene leche', 'milk'],
    ['sin azúcar, leche, maní, sin sal ni grasa', 'milk peanut'],
    ['cacao sin azúcar, leche, conservantes ni colorantes', 'milk'],
    ['bebida sin azúcar de almendras', 'treeNuts'],
    ['maní sin piel, mantequilla sin sal', 'peanut milk'],
    ['avena, arroz sin gluten', 'gluten'],
    ['almidón de trigo sin gluten', 'gluten'],
    ['1 libra de mantequilla', 'milk'],
    ['fat free milk, free range eggs', 'milk egg'],
    ['lecitina (SIN 322) soya', 'soy'],
    ['huevo de gallina libre de jaula, leche', 'egg milk'],
    ['CONTAINS WHEAT SOY MILK', 'gluten soy milk'],
  ]);
});

describe('flavors', () => {
  testCases([
    ['maíz, sabor artificial a mantequilla', ''],
    ['maíz, sabor idéntico al natural a queso cheddar', ''],
    ['maíz, saborizante artificial (arequipe)', ''],
    ['corn, artificial butter flavor', ''],
    ['sabor a queso (suero de leche, sal)', 'milk'],
    ['saborizante natural (maltodextrina, queso, sal)', 'milk'],
    ['aroma (leche)', 'milk'],
    ['saborizante natural de maní', 'peanut'],
    ['sabor a fresa y leche en polvo', 'milk'],
    ['sabor artificial leche entera', 'milk'],
    ['leche saborizada', 'milk'],
  ]);
});

describe('evidence', () => {
  it('spans the matched words of the original text', () => {
    const text = 'İ Azúcar, HARINA DE TRIGO (60%), leche.';

    const spans = analyzeIngredients(text).allergens.map(({ start, end }) => text.slice(start, end));

    expect(spans).toEqual(['HARINA DE TRIGO', 'leche']);
  });
});

describe('damaged allergen names', () => {
  testCases([
    ['lecitina de siya', 'soy'],
    ['almidón de trgo', 'gluten'],
    ['jarabe de maia', ''],
    ['alrnendras, rnaní', 'treeNuts peanut'],
    ['CONTIENE MAN LECHE', 'peanut milk'],
    ['enzima (cuaju)', ''],
  ]);
});

describe('allergens that lost their comma', () => {
  testCases([
    ['HARINA AZUCAR COCO SAL', 'gluten'],
    ['HARINA DE ARROZ AZUCAR SAL', ''],
    ['rice flour sugar salt', ''],
    ['harina huevo, sal', 'gluten egg'],
    ['azúcar crema fresa sal', 'milk'],
    ['sugar almonds milk cocoa', 'treeNuts milk'],
  ]);
});

describe('a filling with its own recipe', () => {
  testCases([
    ['crema [azúcar, grasa vegetal]', ''],
    ['crema [azúcar, leche]', 'milk'],
    ['crema de vainilla (azúcar, aceite)', ''],
    ['crema de vainilla, azúcar', 'milk'],
    ['nougat (azúcar, clara de huevo)', 'egg'],
  ]);
});

describe('the source of a natural flavor', () => {
  testCases([
    ['sabor natural de mantequilla', 'milk'],
    ['sabor natural a mantequilla', ''],
  ]);
});

describe('disclaimed claims', () => {
  testCases([
    ['Cacao. No garantizamos que esté libre de maní.', '~peanut'],
    ['Arroz. No certificado libre de gluten.', '~gluten'],
    ['Cocoa. Not made in a peanut free facility.', '~peanut'],
    ['Cacao. No podemos garantizar la ausencia de maní. Sin gluten.', '~peanut'],
    ['Cacao. Elaborado en una planta libre de maní.', ''],
  ]);
});

describe('a precautionary statement in the middle of a list', () => {
  testCases([
    ['arroz puede contener trazas de soya, mantequilla, huevo, azúcar', 'milk egg ~soy'],
    ['arroz puede contener maní, soya y nuez, huevo, sal', 'egg ~peanut ~soy ~treeNuts'],
    ['relleno (arroz. Puede contener maní), leche', 'milk ~peanut'],
    ['Arroz. Puede contener maní, leche, chocolate, miel, huevo', '~peanut ~milk ~egg'],
    ['Puede contener maní Ingredientes leche, cacao', 'milk ~peanut'],
    ['aceite puede contener uno o más de: palma, girasol, leche', 'milk'],
  ]);
});
