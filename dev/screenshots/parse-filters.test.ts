import { expect, it } from 'vitest';
import { parseFilters } from './parse-filters.ts';

const scenarioNames = ['onboarding', 'scanner'];

it('selects every scenario, language, theme and width by default', () => {
  expect(parseFilters([], scenarioNames)).toEqual({
    scenarioNames,
    languages: ['es', 'en'],
    themes: ['light', 'dark'],
    widths: [390, 320],
    fontScale: 1,
  });
});

it('narrows only the dimensions that have a filter', () => {
  expect(parseFilters(['320', 'scanner'], scenarioNames)).toMatchObject({
    scenarioNames: ['scanner'],
    widths: [320],
    themes: ['light', 'dark'],
  });
});

it('doubles the font scale for large-text', () => {
  expect(parseFilters(['large-text'], scenarioNames).fontScale).toBe(2);
});

it('rejects an unknown filter by name', () => {
  expect(() => parseFilters(['scaner'], scenarioNames)).toThrow('Unknown filter "scaner"');
});
