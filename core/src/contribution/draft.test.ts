import { describe, expect, it } from 'vitest';
import { categories } from '../categories/index.ts';
import { emptyDraft, productDraftSchema } from './index.ts';

const minimalDraft = { name: 'Rosquitas', nutrients: { energyKcal: 498 } };

function listIssues(overrides) {
  const { error } = productDraftSchema.safeParse({ ...minimalDraft, ...overrides });
  return error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

describe('productDraftSchema', () => {
  it('reads absent fields as unknown', () => {
    expect(productDraftSchema.parse(minimalDraft)).toEqual({
      ...emptyDraft,
      name: 'Rosquitas',
      nutrients: { ...emptyDraft.nutrients, energyKcal: 498 },
    });
  });

  it('reads blank text as unknown', () => {
    const draft = productDraftSchema.parse({ ...minimalDraft, brand: ' ', ingredientsText: '\n' });

    expect(draft).toMatchObject({ brand: null, ingredientsText: null });
  });

  it.each([
    [{ name: undefined }, 'name: required'],
    [{ name: ' \u200b ' }, 'name: required'],
    [{ name: 'a'.repeat(121) }, 'name: tooLong'],
    [{ name: 'a\0b' }, 'name: invalidText'],
    [{ ingredientsText: 'sal \ud800' }, 'ingredientsText: invalidText'],
    [{ nutrients: { energyKcal: null } }, 'nutrients.energyKcal: required'],
    [{ nutrients: { energyKcal: '5' } }, 'nutrients.energyKcal: invalidNumber'],
    [{ nutrients: { energyKcal: 5, sugarsG: 100.1 } }, 'nutrients.sugarsG: tooLarge'],
    [{ nutrients: { energyKcal: 5, sodiumMg: -1 } }, 'nutrients.sodiumMg: negative'],
    [{ servingSize: 0 }, 'servingSize: notPositive'],
    [{ categoryId: 'unlisted' }, 'categoryId: unknownCategory'],
  ])('refuses %j', (overrides, issue) => {
    expect(listIssues(overrides)).toEqual([issue]);
  });

  it('refuses a category that is not a leaf', () => {
    const parent = categories.find(({ parentId }) => parentId === null);

    expect(listIssues({ categoryId: parent.id })).toEqual(['categoryId: unknownCategory']);
  });

  it.each([
    'https://a.example',
    'Visita www.ofertas',
    'ofertas.com.co',
    'wa.me/57',
    'tienda.example/x',
    'ａ．ｃｏｍ',
  ])('refuses the URL in "%s"', (text) => {
    expect(listIssues({ name: text, brand: text })).toEqual(['name: containsUrl', 'brand: containsUrl']);
  });

  it.each(['Alimentos S.A.S.', 'Dr.Oetker', 'Gaseosa 1.5 L', 'Mr.Cookie', 'Nestlé & Co.', '<script>'])(
    'accepts the name "%s"',
    (name) => {
      expect(listIssues({ name })).toEqual([]);
    },
  );
});
