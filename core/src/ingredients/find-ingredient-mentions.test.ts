import { describe, expect, it } from 'vitest';
import { findIngredientMentions } from './index.ts';

function findPhrases(text: string, term: string): string[] {
  return findIngredientMentions(text, term).map(({ start, end }) => text.slice(start, end));
}

describe('findIngredientMentions', () => {
  it.each([
    ['in another letter case and without its accent', 'LIMON, sal', 'limón', ['LIMON']],
    ['in the plural', 'champiñones, sal', 'champiñón', ['champiñones']],
    ['inside a longer name', 'extracto de jengibre', 'jengibre', ['jengibre']],
    ['by its English name', 'water, ginger', 'jengibre', ['ginger']],
    ['that the user mistyped', 'agua, jengibre', 'gengibre', ['jengibre']],
    ['of several words', 'aceite de palma, aceite de coco', 'aceite de palma', ['aceite de palma']],
    [
      'of several words with a qualifier between them',
      'aceite vegetal de palma',
      'aceite de palma',
      ['aceite vegetal de palma'],
    ],
    ['of several words with its source in brackets', 'aceite vegetal (palma)', 'aceite de palma', ['palma']],
    ['of several words in an enumeration', 'aceite de soya y palma', 'aceite de palma', ['palma']],
    ['that the vocabulary lacks', 'agua, gúlupo', 'gulupos', ['gúlupo']],
    [
      'by the other names of an additive',
      'amarillo No. 5, E102, rojo 40',
      'tartrazina',
      ['amarillo No. 5', 'E102'],
    ],
    ['by the name of an additive code', 'glutamato monosódico', 'e621', ['glutamato monosódico']],
    ['by the variant of an additive', 'agua, E150d', 'colorante caramelo', ['E150d']],
    ['by the sources of an allergen', 'queso, arroz', 'lácteos', ['queso']],
    ['by the members of a class', 'agua, sucralosa', 'edulcorantes', ['sucralosa']],
    ['as a flavor', 'sabor natural a jengibre', 'jengibre', ['jengibre']],
  ])('finds a term %s', (_description, text, term, expectedPhrases) => {
    expect(findPhrases(text, term)).toEqual(expectedPhrases);
  });

  it.each([
    ['a negated mention', 'Agua. Sin jengibre.', 'jengibre'],
    ['a part of a word', 'salsa, salvado', 'sal'],
    ['a similar known word', 'nitrato de sodio', 'nitrito'],
    ['a different food with the same first word', 'nuez moscada', 'nuez'],
    ['words in different items', 'leche, coco', 'leche de coco'],
    ['a blank term', 'agua, sal', ' '],
    ['a term of punctuation', 'agua, sal (yodada).', '.*('],
  ])('ignores %s', (_description, text, term) => {
    expect(findPhrases(text, term)).toEqual([]);
  });

  it('marks a mention in a precautionary statement as a trace', () => {
    expect(findIngredientMentions('Arroz. Puede contener apio.', 'apio')).toMatchObject([{ isTrace: true }]);
  });
});
