import type { Product } from '@pilas/core/api';
import { useQuery } from '@tanstack/react-query';
import { listRecentProducts } from '../storage/recentProducts';
import { historyQueryKey } from './queryClient';
import { useAppContext } from './useAppContext';

const recentProductLimit = 12;

/** The newest History products other than `excludedBarcode`; undefined while they are being read. */
export function useRecentProducts(excludedBarcode: string): Product[] | undefined {
  const { database } = useAppContext();
  return useQuery({
    queryKey: [...historyQueryKey, 'recentProducts', excludedBarcode],
    queryFn: () => listRecentProducts(database, excludedBarcode, recentProductLimit),
  }).data;
}
