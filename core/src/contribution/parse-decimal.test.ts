import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatDecimal, parseDecimal } from './index.ts';

describe('parseDecimal', () => {
  it.each([
    ['2,4', 2.4],
    ['2.4', 2.4],
    [' 1840 ', 1840],
    [',5', 0.5],
    ['12,', 12],
    ['0,125', 0.125],
    ['1.840,5', 1840.5],
    ['1,840.5', 1840.5],
    ['1 840', 1840],
    ['-3', -3],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseDecimal(text)).toEqual({ status: 'valid', value });
  });

  it.each(['1.840', '1,840'])('reports both readings of "%s"', (text) => {
    expect(parseDecimal(text)).toEqual({ status: 'ambiguous', integerValue: 1840, fractionValue: 1.84 });
  });

  it.each(['', ' ', '-', '—'])('reads "%s" as empty', (text) => {
    expect(parseDecimal(text)).toEqual({ status: 'empty' });
  });

  it.each(['abc', '1e3', '0x10', '1.2.3', '1.840.5', '2 4', ',', '<1', 'Infinity'])(
    'refuses "%s"',
    (text) => {
      expect(parseDecimal(text)).toEqual({ status: 'invalid' });
    },
  );

  it('reads back every formatted amount', () => {
    const amounts = fc.integer({ min: 0, max: 10_000_000 }).map((hundredths) => hundredths / 100);

    fc.assert(
      fc.property(amounts, (value) => {
        expect(parseDecimal(formatDecimal(value))).toEqual({ status: 'valid', value });
      }),
      { seed: 1 },
    );
  });
});
