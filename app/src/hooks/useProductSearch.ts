import { searchResponseSchema, type Product, type SearchResponse } from '@pilas/core/api';
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useAppContext } from './useAppContext';

export interface SearchCriteria {
  query: string;
  categoryId: string | null;
}

/** A product that is rescored between two requests can be in both pages. */
function listDistinctProducts({ pages }: InfiniteData<SearchResponse>): Product[] {
  const products = pages.flatMap(({ items }) => items);
  return [...new Map(products.map((product) => [product.barcode, product])).values()];
}

/** A change of criteria aborts the request in flight. No result stays cached after an unmount. */
export function useProductSearch({ query, categoryId }: SearchCriteria) {
  const { api } = useAppContext();
  return useInfiniteQuery({
    queryKey: ['search', query, categoryId],
    queryFn: ({ pageParam: cursor, signal }) => {
      const parameters = new URLSearchParams({ q: query, categoryId: categoryId ?? '', cursor });
      return api.getJson(`/products?${parameters}`, searchResponseSchema, { signal });
    },
    enabled: query !== '' || categoryId !== null,
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listDistinctProducts,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
