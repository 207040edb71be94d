import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeCheckDigit, parseBarcode } from './index.ts';

const propertyOptions = { seed: 810, numRuns: 500 };

const validBarcodes = fc
  .stringMatching(/^(\d{7}|\d{11}|\d{12}|0\d{12})$/)
  .map((digits) => `${digits}${computeCheckDigit(digits)}`);

function listKeys(input, symbology?) {
  const result = parseBarcode(input, symbology);
  return result.status === 'valid' ? result.keys : [];
}

describe('parseBarcode', () => {
  it('keeps the 13 digits of an EAN-13', () => {
    expect(parseBarcode('4260122390014', 'ean13')).toEqual({ status: 'valid', keys: ['4260122390014'] });
  });

  it('keeps the 8 digits of an EAN-8', () => {
    expect(listKeys('96385074', 'ean8')).toEqual(['96385074']);
  });

  it.each(['042563008123', '0042563008123', '00042563008123'])(
    'gives one key to the UPC-A, EAN-13 and GTIN-14 forms of a product: %s',
    (input) => {
      expect(listKeys(input)).toEqual(['0042563008123']);
    },
  );

  it('pads a UPC-A that iOS reports as ean13', () => {
    expect(listKeys('096619663712', 'ean13')).toEqual(['0096619663712']);
  });

  it('removes the padding of an EAN-8 written with 13 digits', () => {
    expect(listKeys('0000096385074')).toEqual(['96385074']);
  });

  it('ignores typed spaces and hyphens', () => {
    expect(listKeys(' 4 260122-390014 ')).toEqual(['4260122390014']);
  });

  it.each([
    ['04963406', '0049000006346'],
    ['04252614', '0042100005264'],
    ['01234523', '0012200003453'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234558', '0012345000058'],
    ['01234596', '0012345000096'],
    ['11234562', '0112345000062'],
  ])('expands the UPC-E %s to %s', (input, expectedKey) => {
    expect(listKeys(input, 'upc_e')).toEqual([expectedKey]);
  });

  it('returns both keys for 8 typed digits that are valid as EAN-8 and as UPC-E', () => {
    expect(listKeys('01234558')).toEqual(['01234558', '0012345000058']);
  });

  it('does not expand a code that the camera reported as EAN-8', () => {
    expect(listKeys('01234558', 'ean8')).toEqual(['01234558']);
  });

  it('expands 8 typed digits that are valid only as UPC-E', () => {
    expect(listKeys('04963406')).toEqual(['0049000006346']);
  });

  it.each([
    ['4311501062448', 'invalidCheckDigit'],
    ['96385075', 'invalidCheckDigit'],
    ['', 'invalidLength'],
    ['77012', 'invalidLength'],
    ['14260122390011', 'invalidLength'],
    ['426012239001A', 'invalidCharacters'],
    ['4260122390.14', 'invalidCharacters'],
  ])('rejects "%s" with %s', (input, error) => {
    expect(parseBarcode(input)).toEqual({ status: 'invalid', error });
  });

  it('is idempotent: a key parses to itself', () => {
    fc.assert(
      fc.property(validBarcodes, (barcode) => {
        const [key] = listKeys(barcode);

        expect(listKeys(key)[0]).toBe(key);
      }),
      propertyOptions,
    );
  });

  it('rejects an EAN-13 with any one digit changed', () => {
    const ean13Barcodes = validBarcodes.filter((barcode) => barcode.length === 13);

    fc.assert(
      fc.property(ean13Barcodes, fc.nat(12), fc.integer({ min: 1, max: 9 }), (barcode, index, offset) => {
        const digits = [...barcode].map(Number);
        digits[index] = (digits[index] + offset) % 10;

        expect(parseBarcode(digits.join(''))).toEqual({ status: 'invalid', error: 'invalidCheckDigit' });
      }),
      propertyOptions,
    );
  });
});
