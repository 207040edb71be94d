export type BarcodeKind = 'product' | 'storeInternal' | 'publication';

/** Classifies a key from `parseBarcode` by its GS1 prefix. */
export function classifyBarcode(key: string): BarcodeKind {
  if (key.length === 8) return key.startsWith('2') ? 'storeInternal' : 'product';
  if (/^(02|04|2)/.test(key)) return 'storeInternal';
  return /^97[789]/.test(key) ? 'publication' : 'product';
}
