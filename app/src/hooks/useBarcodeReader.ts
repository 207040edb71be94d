import { parseBarcode, symbologies } from '@pilas/core/barcode';
import type { BarcodeScanningResult } from 'expo-camera';
import { useEffect, useState } from 'react';
import { createBarcodeReadFilter } from '../services/barcodeReadFilter';

/** Returns the camera's barcode callback. It calls `onConfirm` at most once while `isCameraActive` stays true. */
export function useBarcodeReader(isCameraActive: boolean, onConfirm: (keys: [string, ...string[]]) => void) {
  const [readFilter] = useState(createBarcodeReadFilter);

  useEffect(() => {
    if (isCameraActive) readFilter.resumeReading(Date.now());
  }, [isCameraActive, readFilter]);

  return ({ type, data }: Pick<BarcodeScanningResult, 'type' | 'data'>) => {
    const symbology = symbologies.find((candidate) => candidate === type);
    const result = parseBarcode(data, symbology);
    if (result.status === 'valid' && readFilter.confirmRead(result.keys[0], Date.now()))
      onConfirm(result.keys);
  };
}
