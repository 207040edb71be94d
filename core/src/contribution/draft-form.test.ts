import { describe, expect, it } from 'vitest';
import { createDraftForm, draftFormSchema, emptyDraft } from './index.ts';

function parseForm({ nutrients, ...overrides }) {
  const form = createDraftForm(emptyDraft);
  return draftFormSchema.safeParse({
    ...form,
    name: 'Rosquitas',
    ...overrides,
    nutrients: { ...form.nutrients, energyKcal: '400', ...nutrients },
  });
}

function listIssues(values) {
  return parseForm(values).error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

describe('draftFormSchema', () => {
  it('converts 1674 kJ to 400 kcal', () => {
    const { data } = parseForm({ energyUnit: 'kJ', nutrients: { energyKcal: '1674' } });

    expect(data.nutrients.energyKcal).toBe(400);
  });

  it('refuses 1674 typed as kcal', () => {
    expect(listIssues({ nutrients: { energyKcal: '1674' } })).toEqual(['nutrients.energyKcal: tooLarge']);
  });

  it('converts 3 g of salt to 1200 mg of sodium', () => {
    expect(parseForm({ sodiumUnit: 'saltG', nutrients: { sodiumMg: '3' } }).data.nutrients.sodiumMg).toBe(
      1200,
    );
  });

  it('reads trans fat in mg', () => {
    expect(parseForm({ nutrients: { transFatG: '180' } }).data.nutrients.transFatG).toBe(0.18);
  });

  it.each(['2,4', '2.4'])('reads "%s" as 2.4', (sugarsG) => {
    expect(parseForm({ nutrients: { sugarsG } }).data.nutrients.sugarsG).toBe(2.4);
  });

  it('reads a dash as unknown', () => {
    expect(parseForm({ nutrients: { fiberG: '-' } }).data.nutrients.fiberG).toBeNull();
  });

  it('converts a 30 g serving to 100 g', () => {
    const nutrients = { energyKcal: '150', sodiumMg: '120' };

    const { data } = parseForm({ basis: 'perServing', servingSize: '30', nutrients });

    expect(data.nutrients).toMatchObject({ energyKcal: 500, sodiumMg: 400 });
  });

  it('asks only for the serving size when per-serving values lack it', () => {
    expect(listIssues({ basis: 'perServing' })).toEqual(['servingSize: required']);
  });

  it('refuses an ambiguous number instead of guessing', () => {
    expect(listIssues({ nutrients: { sodiumMg: '1.840' } })).toEqual(['nutrients.sodiumMg: ambiguousNumber']);
  });

  it('reports every invalid field once', () => {
    expect(listIssues({ name: '', nutrients: { energyKcal: 'x' } })).toEqual([
      'nutrients.energyKcal: invalidNumber',
      'name: required',
    ]);
  });
});

describe('createDraftForm', () => {
  const nutrients = { ...emptyDraft.nutrients, energyKcal: 500, transFatG: 0.18, satFatG: 100 / 30 };
  const draft = { ...emptyDraft, servingSize: 30, nutrients };

  it('shows label units, a decimal comma and empty unknown fields', () => {
    expect(createDraftForm(draft).nutrients).toMatchObject({ transFatG: '180', satFatG: '3,33', fiberG: '' });
  });

  it('shows the printed per-serving amounts', () => {
    const form = createDraftForm(draft, { basis: 'perServing' });

    expect(form.nutrients).toMatchObject({ energyKcal: '150', satFatG: '1' });
  });
});
