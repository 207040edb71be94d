import { describe, expect, it } from 'vitest';
import { applyCorrection, compareDraft, emptyDraft, prefillCompletion } from './index.ts';

function buildDraft({ nutrients = {}, ...overrides } = {}) {
  const basis = { isLiquid: false, preparation: 'asSold' };
  return { ...emptyDraft, ...basis, ...overrides, nutrients: { ...emptyDraft.nutrients, ...nutrients } };
}

describe('compareDraft', () => {
  it('fills unknown fields and holds changes to known values', () => {
    const product = buildDraft({ name: 'Pan', nutrients: { energyKcal: 250 } });
    const draft = buildDraft({ name: 'Pan', brand: 'Sol', nutrients: { energyKcal: 260, sodiumMg: 400 } });

    expect(compareDraft(product, draft)).toEqual({
      filledFields: ['brand', 'sodiumMg'],
      changedFields: ['energyKcal'],
    });
  });

  it('ignores absent values, letter case and hidden decimals', () => {
    const product = buildDraft({ name: 'PAN  TAJADO', brand: 'Sol', nutrients: { sugarsG: 3.333333 } });
    const draft = buildDraft({ name: 'Pan tajado', nutrients: { sugarsG: 3.33 } });

    expect(compareDraft(product, draft)).toEqual({ filledFields: [], changedFields: [] });
  });

  it('treats an implied zero as known', () => {
    const product = buildDraft({ nutrients: { totalFatG: 0 } });

    expect(compareDraft(product, buildDraft({ nutrients: { satFatG: 4 } })).changedFields).toEqual([
      'satFatG',
    ]);
  });

  it('holds amounts whose basis differs from the known amounts', () => {
    const product = buildDraft({ nutrients: { energyKcal: 380 } });
    const draft = buildDraft({ preparation: 'prepared', nutrients: { sugarsG: 8.8 } });

    expect(compareDraft(product, draft)).toEqual({
      filledFields: [],
      changedFields: ['preparation', 'sugarsG'],
    });
  });

  it('takes the basis at once when the product has no amounts', () => {
    const draft = buildDraft({ isLiquid: true, nutrients: { energyKcal: 26 } });

    expect(compareDraft(buildDraft(), draft).filledFields).toEqual(['isLiquid', 'energyKcal']);
  });

  it('never withdraws declared sweeteners', () => {
    const product = buildDraft({ nutrients: { hasSweeteners: true } });

    const corrected = applyCorrection(product, buildDraft({ nutrients: { hasSweeteners: false } }));

    expect(corrected.nutrients.hasSweeteners).toBe(true);
  });
});

describe('applyCorrection', () => {
  it('drops the amounts of a replaced basis', () => {
    const product = buildDraft({ nutrients: { energyKcal: 380, sodiumMg: 900 } });
    const draft = buildDraft({ preparation: 'prepared', nutrients: { energyKcal: 35 } });

    expect(applyCorrection(product, draft)).toEqual(draft);
  });
});

describe('prefillCompletion', () => {
  it("keeps the product's identity and takes the photos' label data", () => {
    const product = buildDraft({ name: 'Pan', nutrients: { energyKcal: 250, fiberG: 2 } });
    const extracted = buildDraft({ name: 'Pan blanco', brand: 'Sol', nutrients: { energyKcal: 260 } });

    expect(prefillCompletion(product, extracted)).toMatchObject({
      name: 'Pan',
      brand: 'Sol',
      nutrients: { energyKcal: 260, fiberG: 2 },
    });
  });
});
