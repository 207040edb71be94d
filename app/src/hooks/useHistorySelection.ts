import { useCallback, useState } from 'react';
import { useAndroidBack } from './useAndroidBack';

/** `selectedBarcodes` is in the order of selection, and null outside selection mode. */
export function useHistorySelection() {
  const [selectedBarcodes, setSelectedBarcodes] = useState<string[] | null>(null);
  const startSelection = useCallback(() => setSelectedBarcodes([]), []);
  const endSelection = useCallback(() => setSelectedBarcodes(null), []);

  /** Also starts selection mode. */
  const toggleBarcode = useCallback((barcode: string) => {
    setSelectedBarcodes((barcodes) =>
      barcodes?.includes(barcode)
        ? barcodes.filter((candidate) => candidate !== barcode)
        : [...(barcodes ?? []), barcode],
    );
  }, []);

  useAndroidBack(selectedBarcodes !== null, endSelection);

  return { selectedBarcodes, startSelection, endSelection, toggleBarcode };
}
