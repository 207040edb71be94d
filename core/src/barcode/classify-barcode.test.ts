import { describe, expect, it } from 'vitest';
import { classifyBarcode } from './index.ts';

describe('classifyBarcode', () => {
  it.each(['2406024003177', '2000000000008', '2990000000002', '0200000000004', '0490000000006', '20000004'])(
    'classifies %s as store-internal',
    (key) => {
      expect(classifyBarcode(key)).toBe('storeInternal');
    },
  );

  it.each(['9770000000003', '9780306406157', '9790000000001'])('classifies %s as a publication', (key) => {
    expect(classifyBarcode(key)).toBe('publication');
  });

  it.each(['0190000000009', '0300000000001', '0500000000005', '3000000000007', '9760000000004'])(
    'classifies %s, next to a reserved prefix, as a product',
    (key) => {
      expect(classifyBarcode(key)).toBe('product');
    },
  );

  it('reads the prefix of a UPC-A from its 13-digit key', () => {
    expect(classifyBarcode('0049000006346')).toBe('product');
  });

  it('applies no EAN-13 prefix to an EAN-8', () => {
    expect(classifyBarcode('97800002')).toBe('product');
  });
});
