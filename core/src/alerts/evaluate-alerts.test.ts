import { describe, expect, it } from 'vitest';
import { buildProduct } from '../../../test/fixtures/build-product.ts';
import { emptyHealthProfile, evaluateAlerts, type HealthProfile } from './index.ts';

type ProductOverrides = Parameters<typeof buildProduct>[0];

function evaluateRule(profile: Partial<HealthProfile>, overrides: ProductOverrides) {
  return evaluateAlerts(buildProduct(overrides), { ...emptyHealthProfile, ...profile })[0];
}

describe('an allergen rule', () => {
  const profile: Partial<HealthProfile> = { allergens: ['milk'] };

  it('gives each matched phrase once as evidence', () => {
    const alert = evaluateRule(profile, { ingredientsText: 'Leche, queso, sal. CONTIENE LECHE.' });

    expect(alert).toEqual({
      rule: { kind: 'allergen', id: 'milk' },
      status: 'contains',
      evidence: { kind: 'text', phrases: ['leche', 'queso'] },
    });
  });

  it('fires on a tag that the text does not name', () => {
    const alert = evaluateRule(profile, { declaredTags: { allergenTags: ['milk'] } });

    expect(alert).toMatchObject({ status: 'contains', evidence: { kind: 'tag' } });
  });

  it.each([
    ['the text', { ingredientsText: 'Maíz, sal. Puede contener leche.' }],
    ['a tag', { declaredTags: { traceTags: ['milk' as const] } }],
  ])('reports a trace from %s', (_source, overrides) => {
    expect(evaluateRule(profile, overrides)?.status).toBe('traces');
  });

  it('has no match in a usable list', () => {
    expect(evaluateRule(profile, {})?.status).toBe('noMatch');
  });

  it.each([
    ['noIngredientList', { ingredientsText: null }],
    ['unrecognizedList', { ingredientsText: 'qwrt, zxcv, sal' }],
    ['allergenFlavor', { ingredientsText: 'Maíz, aceite vegetal, sal, sabor a queso.' }],
    ['unmoderatedList', { hasUnmoderatedIngredients: true }],
  ])('cannot verify with the reason %s', (reason, overrides) => {
    expect(evaluateRule(profile, overrides)).toMatchObject({ status: 'cannotVerify', reason });
  });

  it('fires on a list that awaits moderation', () => {
    const alert = evaluateRule(profile, { ingredientsText: 'Leche, sal', hasUnmoderatedIngredients: true });

    expect(alert?.status).toBe('contains');
  });
});

describe('a rule on ingredients', () => {
  it.each([
    [{ conditions: ['celiac'] }, 'Harina de trigo, agua', 'contains'],
    [{ conditions: ['celiac'] }, 'Maíz, sal. Puede contener trazas de gluten.', 'traces'],
    [{ conditions: ['celiac'] }, 'Harina de arroz. Sin gluten.', 'noMatch'],
    [{ diets: ['vegan'] }, 'carmín', 'contains'],
    [{ diets: ['vegan'] }, 'Avena, miel', 'contains'],
    [{ diets: ['vegan'] }, 'rojo cochinilla A (E124)', 'noMatch'],
    [{ diets: ['vegan'] }, 'cuajo vegetal', 'noMatch'],
    [{ diets: ['vegan'] }, 'Maíz, sal. Puede contener leche.', 'noMatch'],
    [{ diets: ['vegetarian'] }, 'Leche, huevo, miel', 'noMatch'],
    [{ diets: ['vegetarian'] }, 'Leche, gelatina', 'contains'],
    [{ avoidedIngredients: ['tartrazina'] }, 'Agua, amarillo No. 5', 'contains'],
    [{ avoidedIngredients: ['apio'] }, 'Arroz. Puede contener apio.', 'traces'],
    [{ avoidedIngredients: ['jengibre'] }, 'Agua, limón', 'noMatch'],
    [{ avoidedIngredients: ['jengibre'] }, null, 'cannotVerify'],
  ])('%j on %j is %s', (profile, ingredientsText, expectedStatus) => {
    expect(evaluateRule(profile as Partial<HealthProfile>, { ingredientsText })?.status).toBe(expectedStatus);
  });

  it.each([
    [{ diets: ['vegan'] }, { allergenTags: ['egg'] }],
    [{ diets: ['vegetarian'] }, { allergenTags: ['fish'] }],
    [{ diets: ['vegetarian'] }, { additiveCodes: ['E120'] }],
    [{ avoidedIngredients: ['tartrazina'] }, { additiveCodes: ['E102'] }],
  ])('%j fires without a list on the tags %j', (profile, declaredTags) => {
    const alert = evaluateRule(
      profile as Partial<HealthProfile>,
      {
        ingredientsText: null,
        declaredTags,
      } as ProductOverrides,
    );

    expect(alert).toMatchObject({ status: 'contains', evidence: { kind: 'tag' } });
  });
});

describe('a diet with a nutrient limit', () => {
  it.each([
    ['lowSodium', { sodiumMg: 120 }, false, 'noMatch'],
    ['lowSodium', { sodiumMg: 121 }, false, 'contains'],
    ['lowSodium', { sodiumMg: null }, false, 'cannotVerify'],
    ['lowSugar', { sugarsG: 5 }, false, 'noMatch'],
    ['lowSugar', { sugarsG: 5.1 }, false, 'contains'],
    ['lowSugar', { sugarsG: 2.6 }, true, 'contains'],
    ['keto', { carbohydratesG: 10 }, false, 'noMatch'],
    ['keto', { carbohydratesG: 2.6 }, true, 'contains'],
    ['keto', { carbohydratesG: null, sugarsG: 11 }, false, 'contains'],
    ['keto', { carbohydratesG: null, sugarsG: 1 }, false, 'cannotVerify'],
  ] as const)('%s on %j with isLiquid %s is %s', (diet, nutrients, isLiquid, expectedStatus) => {
    expect(evaluateRule({ diets: [diet] }, { nutrients, isLiquid })?.status).toBe(expectedStatus);
  });

  it('gives the value and the limit as evidence', () => {
    expect(evaluateRule({ diets: ['lowSodium'] }, { nutrients: { sodiumMg: 450 } })).toMatchObject({
      evidence: { kind: 'nutrient', nutrient: 'sodiumMg', value: 450, limit: 120 },
    });
  });
});

describe('a condition', () => {
  it.each([
    ['hypertension', { nutrients: { sodiumMg: 400 } }, ['sodium']],
    ['diabetes', { nutrients: { sugarsG: 20, addedSugarsG: 20 } }, ['sugars']],
    ['diabetes', { ingredientsText: 'Agua, sucralosa' }, ['sweeteners']],
    ['highCholesterol', { nutrients: { satFatG: 4, transFatG: 1 } }, ['saturatedFat', 'transFat']],
  ] as const)('%s fires on %j with the seals %j', (condition, overrides, seals) => {
    expect(evaluateRule({ conditions: [condition] }, overrides)).toMatchObject({
      status: 'contains',
      evidence: { kind: 'seal', seals },
    });
  });

  it.each([
    ['hypertension', { sodiumMg: 300 }, 'contains'],
    ['hypertension', { sodiumMg: 299 }, 'noMatch'],
    ['hypertension', { sodiumMg: null }, 'cannotVerify'],
    ['diabetes', { sugarsG: 15 }, 'contains'],
    ['diabetes', { sugarsG: 14 }, 'noMatch'],
    ['highCholesterol', { totalFatG: 30, satFatG: 20 }, 'contains'],
  ] as const)('%s on an exempt product with %j is %s', (condition, nutrients, expectedStatus) => {
    const alert = evaluateRule(
      { conditions: [condition] },
      { ingredientsText: 'Coco deshidratado', nutrients },
    );

    expect(alert?.status).toBe(expectedStatus);
  });

  it('cannot verify high cholesterol while trans fat is unknown', () => {
    expect(
      evaluateRule({ conditions: ['highCholesterol'] }, { nutrients: { transFatG: null } }),
    ).toMatchObject({
      status: 'cannotVerify',
      reason: 'unknownNutrient',
    });
  });

  it('cannot verify diabetes without a list to show the absence of sweeteners', () => {
    expect(evaluateRule({ conditions: ['diabetes'] }, { ingredientsText: null })).toMatchObject({
      status: 'cannotVerify',
      reason: 'noIngredientList',
    });
  });
});

describe('evaluateAlerts', () => {
  it('returns one alert for each rule, the most severe first', () => {
    const product = buildProduct({
      ingredientsText: 'Maíz, miel. Puede contener maní.',
      nutrients: { sodiumMg: null },
    });
    const profile: HealthProfile = {
      ...emptyHealthProfile,
      allergens: ['egg', 'peanut', 'egg'],
      diets: ['lowSodium', 'vegan'],
    };

    const alerts = evaluateAlerts(product, profile).map(({ rule, status }) => `${rule.id} ${status}`);

    expect(alerts).toEqual(['vegan contains', 'peanut traces', 'lowSodium cannotVerify', 'egg noMatch']);
  });
});
