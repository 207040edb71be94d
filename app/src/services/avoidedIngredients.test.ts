import { findNamedAdditive, parseAvoidedIngredient } from './avoidedIngredients';

describe('parseAvoidedIngredient', () => {
  it.each([
    'jengibre',
    'aceite de palma',
    'Amarillo No. 5',
    'E-471',
    'mono y diglicéridos',
    'sacha inchi',
    'xyzzy',
  ])('accepts "%s"', (term) => {
    expect(parseAvoidedIngredient(term, [])).toEqual({ status: 'valid', term });
  });

  it('collapses whitespace', () => {
    expect(parseAvoidedIngredient('  aceite \n de palma ', []).term).toBe('aceite de palma');
  });

  it.each([
    ['empty', '   '],
    ['tooLong', 'a'.repeat(61)],
    ['unmatchable', '...'],
    ['unmatchable', 'palma, soya'],
    ['unmatchable', 'sin gluten'],
  ])('returns %s for "%s"', (status, input) => {
    expect(parseAvoidedIngredient(input, [])).toEqual({ status });
  });

  it.each([
    ['AZUCAR', 'azúcar'],
    ['E102', 'tartrazina'],
  ])('treats "%s" as a duplicate of "%s"', (input, existingTerm) => {
    expect(parseAvoidedIngredient(input, [existingTerm])).toEqual({ status: 'duplicate', existingTerm });
  });
});

describe('findNamedAdditive', () => {
  it('finds an additive by a synonym', () => {
    expect(findNamedAdditive('amarillo 5').code).toBe('E102');
  });

  it.each(['jengibre', 'gelatina con tartrazina'])('finds none for "%s"', (term) => {
    expect(findNamedAdditive(term)).toBeUndefined();
  });
});
