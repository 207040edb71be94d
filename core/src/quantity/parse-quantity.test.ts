import { describe, expect, it } from 'vitest';
import { parseQuantity } from './index.ts';

describe('parseQuantity', () => {
  it.each([
    ['330cm3', 330, 'ml'],
    ['330 cm³', 330, 'ml'],
    ['1,5 L', 1500, 'ml'],
    ['3.125 L', 3125, 'ml'],
    ['75 cl', 750, 'ml'],
    ['1.000 g', 1000, 'g'],
    ['1 000 g', 1000, 'g'],
    ['0.250 kg', 250, 'g'],
    ['12,5 gr.', 12.5, 'g'],
    ['Peso neto 65 gramos', 65, 'g'],
    ['6 x 200 ml', 1200, 'ml'],
    ['6x200ml', 1200, 'ml'],
    ['200 ml x 6 unidades', 1200, 'ml'],
    ['12 unidades de 30 g', 360, 'g'],
    ['4 x 100 g (400 g)', 400, 'g'],
    ['0.6 oz (17.1 g)', 17.1, 'g'],
    ['2 galletas (30 g)', 30, 'g'],
    ['1/2 taza (125 ml)', 125, 'ml'],
    ['1 kg (1000 g)', 1000, 'g'],
    ['160 g, peso escurrido 104 g', 160, 'g'],
  ])('parses "%s" as %d %s', (text, amount, unit) => {
    expect(parseQuantity(text)).toEqual({ amount, unit });
  });

  it.each([
    '',
    '250',
    '12 oz',
    '6 unidades',
    '0 g',
    '-5 g',
    '1/2 kg',
    '½ L',
    '200-250 g',
    '1 L (600 g)',
    '200 g + 50 g',
    '30 g c/u',
    '2 galletas',
    '1.2.3 g',
    '5000 kg',
  ])('returns null for "%s"', (text) => {
    expect(parseQuantity(text)).toBeNull();
  });
});
