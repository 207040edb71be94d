import { expect, it } from 'vitest';
import { listAdditivesByRisk, resolveAdditive } from './list-additives.ts';

it('sorts additives by descending risk', () => {
  const additives = listAdditivesByRisk(['E322', 'E150d', 'E250', 'E129']);
  expect(additives.map(({ code }) => code)).toEqual(['E250', 'E129', 'E150d', 'E322']);
});

it('resolves a code that the table lacks as not assessed', () => {
  expect(resolveAdditive('E1599')).toEqual({ code: 'E1599', risk: 'notAssessed', entry: undefined });
});
