import { describe, expect, it } from 'vitest';
import { elevatedRiskAssessments } from './evidence/elevated-risk.ts';
import { noKnownRiskAssessments } from './evidence/no-known-risk.ts';
import { additiveRisks, additives, findAdditive, getAdditiveRisk, normalizeAdditiveCode } from './index.ts';

const codes = additives.map(({ code }) => code);
const assessedCodes = [...elevatedRiskAssessments, ...noKnownRiskAssessments].flatMap((assessment) =>
  assessment.codes.split(/\s+/),
);

function listCodes(predicate) {
  return additives
    .filter(predicate)
    .map(({ code }) => code)
    .sort();
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listPhrases({ name, synonyms }) {
  const phrases = [name.es, name.en, ...synonyms].map((phrase) =>
    phrase.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase(),
  );
  return [...new Set(phrases)];
}

function listVariantRisks(bareCode) {
  return additives
    .filter(({ code }) => code.replace(/[a-h]$/, '') === bareCode && code !== bareCode)
    .map(({ risk }) => risk);
}

describe('additive table', () => {
  it('has at least 350 additives', () => {
    expect(additives.length).toBeGreaterThanOrEqual(350);
  });

  it('lists each code once', () => {
    expect(listDuplicates(codes)).toEqual([]);
  });

  it('writes every code in canonical form', () => {
    expect(codes.map(normalizeAdditiveCode)).toEqual(codes);
  });

  it('gives each name and synonym to one additive only', () => {
    expect(listDuplicates(additives.flatMap(listPhrases))).toEqual([]);
  });

  it('uses no name of a plain food as a name or synonym', () => {
    const plainFoods = ['caramelo', 'amaranto', 'curcuma', 'achiote', 'paprika', 'romero', 'sal', 'vinagre'];

    expect(additives.flatMap(listPhrases).filter((phrase) => plainFoods.includes(phrase))).toEqual([]);
  });

  it.each([
    ['amarillo No. 5', 'E102'],
    ['amarillo ocaso FCF', 'E110'],
    ['rojo 40', 'E129'],
    ['rojo cochinilla A', 'E124'],
    ['goma xantan', 'E415'],
    ['CMC', 'E466'],
    ['tripolifosfato de sodio', 'E451'],
  ])('lists the label name "%s" under %s', (synonym, code) => {
    expect(findAdditive(code)?.synonyms).toContain(synonym);
  });

  it('marks the intense sweeteners, stevia and the polyols as sweeteners', () => {
    expect(listCodes(({ isSweetener }) => isSweetener).join(' ')).toBe(
      'E420 E421 E950 E951 E952 E953 E954 E955 E956 E957 E959 E960 E961 E962 E964 E965 E966 E967 E968 E969',
    );
  });
});

describe('additive risks', () => {
  it.each([
    ['high', 'E171 E249 E250 E443 E924'],
    [
      'moderate',
      'E102 E104 E110 E122 E124 E127 E129 E211 E220 E221 E222 E223 E224 E225 E226 E227 E228 E251 E252 ' +
        'E320 E321 E338 E339 E340 E341 E343 E407 E450 E451 E452 E951 E952',
    ],
    ['limited', 'E150 E150c E150d E319 E433 E466 E471 E950 E954 E955'],
  ])('assigns the risk %s to exactly its codes', (expectedRisk, expectedCodes) => {
    expect(listCodes(({ risk }) => risk === expectedRisk).join(' ')).toBe(expectedCodes);
  });

  it('assesses only codes of the table', () => {
    expect(assessedCodes.filter((code) => !codes.includes(code))).toEqual([]);
  });

  it('assesses each code at most once', () => {
    expect(listDuplicates(assessedCodes)).toEqual([]);
  });

  it('has an explanation in both languages and a source for every assessed additive', () => {
    const codesWithoutEvidence = listCodes(
      ({ evidence }) => !(evidence?.explanation.es && evidence.explanation.en && evidence.source),
    );

    expect(codesWithoutEvidence).toEqual(listCodes(({ risk }) => risk === 'notAssessed'));
  });
});

describe('codes without their variant', () => {
  const bareCodes = [
    ...new Set(codes.filter((code) => /[a-h]$/.test(code)).map((code) => code.slice(0, -1))),
  ];

  it.each(bareCodes)('has an entry for %s', (bareCode) => {
    expect(codes).toContain(bareCode);
  });

  it.each(bareCodes)('rates %s by its highest variant, and as none only if every variant is', (bareCode) => {
    const variantRisks = listVariantRisks(bareCode);
    const highestRisk = additiveRisks.findLast((risk) => variantRisks.includes(risk));
    const isUncertain = highestRisk === 'none' && variantRisks.includes('notAssessed');

    expect(getAdditiveRisk(bareCode)).toBe(isUncertain ? 'notAssessed' : highestRisk);
  });
});
