import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** `selectedBarcodes` is in the order of selection, and null outside selection mode. */
export function useHistorySelection() {
  const [selectedBarcodes, setSelectedBarcodes] = useState<string[] | null>(null);
  const isSelecting = selectedBarcodes !== null;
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

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSelection();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, endSelection]),
  );

  return { selectedBarcodes, startSelection, endSelection, toggleBarcode };
}
