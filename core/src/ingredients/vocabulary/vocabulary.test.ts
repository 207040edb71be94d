import { describe, expect, it } from 'vitest';
import { findAdditive } from '../../additives/index.ts';
import { analyzeIngredients } from '../index.ts';
import { tokenize } from '../tokenize.ts';
import { additiveSpellings } from './additive-spellings.ts';
import { vocabulary } from './index.ts';
import { splitEntries } from './notation.ts';

const entries = vocabulary.flatMap(({ phrases, ...term }) =>
  splitEntries(phrases).flatMap((synonyms) => synonyms.map((phrase) => ({ phrase, term }))),
);

describe('vocabulary', () => {
  it('gives no phrase two meanings', () => {
    const entriesByKey = new Map();
    const conflicts = entries.flatMap((entry) => {
      const key = tokenize(entry.phrase)
        .map((token) => token.key)
        .join(' ');
      const earlierEntry = entriesByKey.get(key) ?? entry;
      entriesByKey.set(key, entry);
      return earlierEntry.term === entry.term ? [] : [`${earlierEntry.phrase} = ${entry.phrase}`];
    });

    expect(conflicts).toEqual([]);
  });

  it('finds the allergen of every phrase that has one', () => {
    const missedEntries = entries.filter(
      ({ phrase, term }) =>
        term.allergens && analyzeIngredients(phrase).allergens[0]?.allergen !== term.allergens[0],
    );

    expect(missedEntries.map(({ phrase }) => phrase)).toEqual([]);
  });

  it('spells only additives that are in the table', () => {
    expect(Object.keys(additiveSpellings).filter((code) => findAdditive(code)?.code !== code)).toEqual([]);
  });
});
