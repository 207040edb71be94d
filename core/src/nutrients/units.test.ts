import { describe, expect, it } from 'vitest';
import { convertKilojoulesToKcal, convertSaltGramsToSodiumMg, removeFloatError } from './index.ts';

describe('convertKilojoulesToKcal', () => {
  it('converts 1674 kJ to 400 kcal', () => {
    expect(convertKilojoulesToKcal(1674)).toBe(400);
  });
});

describe('convertSaltGramsToSodiumMg', () => {
  it('converts 3 g of salt to 1200 mg of sodium', () => {
    expect(convertSaltGramsToSodiumMg(3)).toBe(1200);
  });

  it('returns an exact result for a decimal amount', () => {
    expect(convertSaltGramsToSodiumMg(1.1)).toBe(440);
  });
});

describe('removeFloatError', () => {
  it('removes binary floating-point error', () => {
    expect(removeFloatError(0.1 + 0.2)).toBe(0.3);
  });

  it('keeps a real difference from a threshold', () => {
    expect(removeFloatError(9.999999)).toBe(9.999999);
  });
});
