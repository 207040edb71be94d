import { expect, it } from 'vitest';
import { analyzeIngredients } from '../ingredients/index.ts';
import { segmentIngredients } from './segment-ingredients.ts';

const label = 'Leche, azúcar, tartrazina, metabisulfito de sodio. Puede contener maní.';

function segmentText(text) {
  return segmentIngredients(text, analyzeIngredients(text));
}

function joinSegments(segments) {
  return segments.map(({ text }) => text).join('');
}

it('preserves the text', () => {
  expect(joinSegments(segmentText(label))).toBe(label);
});

it.each([
  ['an allergen', 'Leche', { allergenStatus: 'contains', additiveCode: null }],
  ['a trace', 'maní', { allergenStatus: 'traces', additiveCode: null }],
  ['an additive', 'tartrazina', { allergenStatus: null, additiveCode: 'E102' }],
  [
    'an additive that is an allergen',
    'metabisulfito de sodio',
    { allergenStatus: 'contains', additiveCode: 'E223' },
  ],
  ['nothing in plain text', ', azúcar, ', { allergenStatus: null, additiveCode: null }],
])('marks %s', (_, text, expected) => {
  expect(segmentText(label).find((segment) => segment.text === text)).toMatchObject(expected);
});

it('removes the underscores around an allergen', () => {
  expect(joinSegments(segmentText('Azúcar, _leche_ entera'))).toBe('Azúcar, leche entera');
});
