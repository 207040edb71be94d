import { describe, expect, it } from 'vitest';
import { findAdditive, getAdditiveRisk, normalizeAdditiveCode, removeRedundantCodes } from './index.ts';

describe('normalizeAdditiveCode', () => {
  it.each([
    ['E102', 'E102'],
    ['en:e330', 'E330'],
    ['E-471', 'E471'],
    [' e 1422 ', 'E1422'],
    ['INS 102', 'E102'],
    ['S.I.N. 330', 'E330'],
    ['330', 'E330'],
  ])('reads "%s" as %s', (input, expected) => {
    expect(normalizeAdditiveCode(input)).toBe(expected);
  });

  it.each([
    ['e150D', 'E150d'],
    ['E160a', 'E160a'],
    ['E 472 e', 'E472e'],
  ])('keeps the letter variant of "%s"', (input, expected) => {
    expect(normalizeAdditiveCode(input)).toBe(expected);
  });

  it.each([
    ['en:e322i', 'E322'],
    ['E500(ii)', 'E500'],
    ['en:e450viii', 'E450'],
    ['en:e160aii', 'E160a'],
  ])('drops the roman numeral of "%s"', (input, expected) => {
    expect(normalizeAdditiveCode(input)).toBe(expected);
  });

  it.each(['', 'E', 'E12', 'E099', 'E1600', 'E10200', 'en:e14xx', 'E150z', 'B12', 'tartrazina'])(
    'returns null for "%s"',
    (input) => {
      expect(normalizeAdditiveCode(input)).toBeNull();
    },
  );
});

describe('findAdditive', () => {
  it('returns the entry of a code', () => {
    expect(findAdditive('E102')).toMatchObject({
      name: { es: 'Tartrazina', en: 'Tartrazine' },
      functionName: { es: 'Colorante', en: 'Color' },
      risk: 'moderate',
    });
  });

  it('prefers the entry of a variant to its parent', () => {
    expect(findAdditive('E150a')?.code).toBe('E150a');
  });

  it.each([
    ['E322i', 'E322'],
    ['E960a', 'E960'],
    ['E407a', 'E407'],
  ])('resolves %s, which the table lacks, to %s', (code, parentCode) => {
    expect(findAdditive(code)?.code).toBe(parentCode);
  });

  it.each(['E1599', 'constructor', ''])('returns undefined for "%s"', (code) => {
    expect(findAdditive(code)).toBeUndefined();
  });
});

describe('getAdditiveRisk', () => {
  it('returns the risk of a code', () => {
    expect(getAdditiveRisk('E250')).toBe('high');
  });

  it('returns notAssessed for an unknown code', () => {
    expect(getAdditiveRisk('E1599')).toBe('notAssessed');
  });
});

describe('removeRedundantCodes', () => {
  it('keeps the first mention of each code, in order', () => {
    expect(removeRedundantCodes(['E330', 'E102', 'E330', 'E211'])).toEqual(['E330', 'E102', 'E211']);
  });

  it('drops a bare code when one of its variants is present', () => {
    expect(removeRedundantCodes(['E150', 'E330', 'E150d'])).toEqual(['E330', 'E150d']);
  });

  it('keeps two variants that have their own entries', () => {
    expect(removeRedundantCodes(['E160a', 'E160b'])).toEqual(['E160a', 'E160b']);
  });

  it('merges codes that resolve to one entry', () => {
    expect(removeRedundantCodes(['E450i', 'E450iii', 'E407', 'E407a'])).toEqual(['E450', 'E407']);
  });

  it('keeps a code that merely starts with the digits of another', () => {
    expect(removeRedundantCodes(['E120', 'E1200'])).toEqual(['E120', 'E1200']);
  });

  it('keeps an unknown code', () => {
    expect(removeRedundantCodes(['E1599'])).toEqual(['E1599']);
  });
});
