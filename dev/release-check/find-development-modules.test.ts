import { expect, it } from 'vitest';
import { findDevelopmentModules } from './find-development-modules.ts';

it.each([
  'dev/index.ts',
  'test/fakes/fake-billing.ts',
  'bench/main.ts',
  'app/test/renderApp.tsx',
  'core/src/scoring/compute-score.test.ts',
  'node_modules/@pilas/dev/index.ts',
])('reports %s', (modulePath) => {
  expect(findDevelopmentModules(['/app/index.ts', `/${modulePath}`])).toEqual([modulePath]);
});

it("accepts production modules and a dependency's own dev directory", () => {
  const sources = ['/app/index.ts', '/core/src/scoring/index.ts', '/node_modules/library/dev/index.js'];

  expect(findDevelopmentModules(sources)).toEqual([]);
});

it('rejects sources that are relative to another directory', () => {
  expect(() => findDevelopmentModules(['/index.ts', '/../dev/index.ts'])).toThrow('app/index.ts');
});
