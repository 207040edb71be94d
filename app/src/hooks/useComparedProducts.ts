import type { Product } from '@pilas/core/api';
import { useQueries, useQuery } from '@tanstack/react-query';
import { findScanRecord } from '../storage/scanRecords';
import { useAppContext } from './useAppContext';
import { useScanBarcode } from './useScanBarcode';
import { createScanRecordQuery } from './useScanRecord';

export type ComparedProducts =
  | { status: 'ready'; products: Product[] }
  | { status: 'loading' | 'paywall' | 'notFound' }
  | { status: 'noConnection'; retry: () => void };

/** Scans each of `barcodes` that has no readable History row, and returns no product until all have one. */
export function useComparedProducts(barcodes: string[]): ComparedProducts {
  const { database } = useAppContext();
  const { mutateAsync: scan } = useScanBarcode();

  // The key is outside `historyQueryKey`, which each scan invalidates. Leaving the screen aborts `signal`.
  const admission = useQuery({
    queryKey: ['comparisonAdmission', barcodes],
    queryFn: async ({ signal }) => {
      for (const barcode of barcodes) {
        if ((await findScanRecord(database, barcode))?.product) continue;
        const { status } = await scan({ keys: [barcode], signal });
        if (status !== 'opened') return status;
      }
      return 'admitted';
    },
    // An earlier outcome, such as the Paywall before a purchase, is never reused.
    staleTime: 0,
    gcTime: 0,
  });
  const products = useQueries({
    queries: barcodes.map((barcode) => createScanRecordQuery(database, barcode)),
    combine: (records) => records.flatMap(({ data }) => data?.product ?? []),
  });

  if (!admission.data || admission.isFetching) return { status: 'loading' };
  if (admission.data === 'noConnection')
    return { status: 'noConnection', retry: () => void admission.refetch() };
  if (admission.data !== 'admitted') return { status: admission.data };
  return products.length === barcodes.length ? { status: 'ready', products } : { status: 'loading' };
}
