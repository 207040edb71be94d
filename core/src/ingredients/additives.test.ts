import { describe, expect, it } from 'vitest';
import { additives } from '../additives/index.ts';
import { analyzeIngredients } from './index.ts';

function summarizeAdditives(text: string): string {
  return [...new Set(analyzeIngredients(text).additives.map(({ code }) => code))].join(' ');
}

function testCases(cases: [text: string, expectedCodes: string][]) {
  it.each(cases)('finds in %j: %j', (text, expectedCodes) => {
    expect(summarizeAdditives(text)).toBe(expectedCodes);
  });
}

describe('additive codes', () => {
  testCases([
    ['E-471, e150d, INS 500(ii), SIN 322i', 'E471 E150d E500 E322'],
    ['E472 E330', 'E472 E330'],
    ['conservantes (202, 211)', 'E202 E211'],
    ['vitamina E 300 mg, antioxidante (200 mg/kg)', ''],
    ['agua, peso neto 330 ml ℮ 500 g', ''],
  ]);

  it('finds the code of every additive in the table', () => {
    const missedCodes = additives.map(({ code }) => code).filter((code) => summarizeAdditives(code) !== code);

    expect(missedCodes).toEqual([]);
  });
});

describe('additive names', () => {
  it('finds every additive with a risk by each of its names', () => {
    const missedNames = additives
      .filter(({ risk }) => risk !== 'none' && risk !== 'notAssessed')
      .flatMap(({ code, name, synonyms }) =>
        [name.es, name.en, ...synonyms].filter((phrase) => summarizeAdditives(phrase) !== code),
      );

    expect(missedNames).toEqual([]);
  });

  testCases([
    ['benzoato sódico, sorbato potásico', 'E211 E202'],
    ['rojo FD&C N° 40, azul laca #1', 'E129 E133'],
    ['sodium benzoate, yellow 6 lake', 'E211 E110'],
    ['sorbato de potesio, tartrazna, bica bonato de sodio', 'E202 E102 E500'],
    ['nitrito de sodio, nitrato de sodio', 'E250 E251'],
    ['café arábiga', ''],
    ['color caramelo clase IV', 'E150d'],
    ['Arroz. Sin glutamato monosódico. Puede contener trazas de tartrazina.', ''],
  ]);
});

describe('abbreviated enumerations', () => {
  testCases([
    ['ácido cítrico y ascórbico', 'E330 E300'],
    ['ácidos (cítrico, málico y láctico)', 'E330 E296 E270'],
    ['amarillo No. 5 y No. 6', 'E102 E110'],
    ['gomas (xantan, guar y tara)', 'E415 E412 E417'],
    ['bicarbonato de sodio y de amonio', 'E500 E503'],
    ['carbonato de sodio, calcio, hierro', 'E500'],
  ]);
});

describe('substances that are additives only in context', () => {
  testCases([
    ['colorantes naturales (cúrcuma y achiote)', 'E100 E160b'],
    ['caramelo (colorante)', 'E150'],
    ['antioxidante (vitamina C)', 'E300'],
    ['agua, carbonato de calcio, sal, vitamina D', ''],
    ['colorante (carmín), cúrcuma', 'E120'],
    ['colorante: carmín, sal, caramelo', 'E120'],
    ['harina de trigo (niacina, riboflavina)', ''],
    ['vitamina C (ácido ascórbico), carbonato de calcio (fuente de calcio)', ''],
    ['hierro, antioxidante (ácido ascórbico), zinc', 'E300'],
  ]);
});

describe('damaged additive names', () => {
  testCases([
    ['agua, doruro de calcio', 'E509'],
    ['agua, glulamalo monosódico', 'E621'],
    ['conservante (sirato de potasio)', 'E202'],
    ['agua, sucralos', 'E955'],
    ['agua, stevial', 'E960'],
    ['red no, 3, blue no,, 1', 'E127 E133'],
    ['ácido cítrico, ácido aspártico, leucina', 'E330'],
    ['antioxidante, extracto de serbal', ''],
    ['whole sanitary milk', ''],
  ]);
});

describe('a color class in an item of its own', () => {
  testCases([
    ['sal, colorante, cúrcuma', 'E100'],
    ['colorante annato, cúrcuma', 'E160b'],
  ]);
});

describe('an additive whose brackets name the mineral that it supplies', () => {
  testCases([['arroz, fosfato tricálcico (calcio, fósforo), sal', '']]);
});
