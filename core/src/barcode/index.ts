export { computeCheckDigit } from './check-digit.ts';
export { classifyBarcode, type BarcodeKind } from './classify-barcode.ts';
export {
  parseBarcode,
  symbologies,
  type BarcodeError,
  type BarcodeResult,
  type Symbology,
} from './parse-barcode.ts';
