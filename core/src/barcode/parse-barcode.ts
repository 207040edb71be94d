import { hasValidCheckDigit } from './check-digit.ts';

export const symbologies = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;
export type Symbology = (typeof symbologies)[number];

export type BarcodeError = 'invalidCharacters' | 'invalidLength' | 'invalidCheckDigit';

export type BarcodeResult =
  /** `keys` has two entries only for 8 digits that are valid as both EAN-8 and UPC-E. */
  { status: 'valid'; keys: [string, ...string[]] } | { status: 'invalid'; error: BarcodeError };

/**
 * Converts a scanned or typed barcode to its product key: 8 digits for EAN-8, otherwise 13.
 * Pass the `symbology` that the camera reported; omit it for typed input.
 */
export function parseBarcode(input: string, symbology?: Symbology): BarcodeResult {
  const digits = input.replace(/[\s-]/g, '');
  if (!/^\d*$/.test(digits)) return { status: 'invalid', error: 'invalidCharacters' };

  const candidates = listCandidateKeys(digits, symbology);
  if (candidates.length === 0) return { status: 'invalid', error: 'invalidLength' };

  const [firstKey, ...otherKeys] = candidates.filter(hasValidCheckDigit).map(removeEan8Padding);
  if (firstKey === undefined) return { status: 'invalid', error: 'invalidCheckDigit' };
  return { status: 'valid', keys: [firstKey, ...otherKeys] };
}

function listCandidateKeys(digits: string, symbology?: Symbology): string[] {
  switch (digits.length) {
    case 8: {
      const ean8Keys = symbology === 'upc_e' ? [] : [digits];
      const upcEKeys = symbology !== 'ean8' && /^[01]/.test(digits) ? [`0${expandUpcE(digits)}`] : [];
      return [...ean8Keys, ...upcEKeys];
    }
    case 12:
    case 13:
      return [digits.padStart(13, '0')];
    case 14:
      // A GTIN-14 with a nonzero indicator digit identifies a case of products, not a consumer unit.
      return digits.startsWith('0') ? [digits.slice(1)] : [];
    default:
      return [];
  }
}

/** GS1 reserves the prefix 00000 for GTIN-8 codes that are padded to 13 digits. */
function removeEan8Padding(key: string): string {
  return key.length === 13 && key.startsWith('00000') ? key.slice(5) : key;
}

/** Expands 8 UPC-E digits to the 12 digits of UPC-A. The sixth data digit selects the zero run. */
function expandUpcE(digits: string): string {
  const data = digits.slice(1, 7);
  const selector = Number(data[5]);
  let body: string;
  if (selector <= 2) body = `${data.slice(0, 2)}${selector}0000${data.slice(2, 5)}`;
  else if (selector === 3) body = `${data.slice(0, 3)}00000${data.slice(3, 5)}`;
  else if (selector === 4) body = `${data.slice(0, 4)}00000${data.slice(4, 5)}`;
  else body = `${data.slice(0, 5)}0000${selector}`;
  return `${digits.slice(0, 1)}${body}${digits.slice(7)}`;
}
