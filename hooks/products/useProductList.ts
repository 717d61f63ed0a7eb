import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { getPageItems } from '@/api/core/pageItems';
import { PAGING_OPTIONS } from '@/api/core/paging';
import { productKeys } from '@/api/products/productKeys';
import { fetchProductPage, searchProducts } from '@/api/products/productReads';
import type { Product } from '@/domain/products/product';
import { useDebouncedValue } from '@/hooks/core/useDebouncedValue';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useBackend } from '@/hooks/useServices';

const SEARCH_DELAY_MS = 250;

/** The owner's products that match `searchText` as it is typed, or all of them, newest first. */
export function useProductList(searchText: string): UseInfiniteQueryResult<Product[]> {
  const backend = useBackend();
  const storeId = useMyStore().id;
  const text = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: productKeys.list(storeId, text),
    queryFn: ({ pageParam }) =>
      text === ''
        ? fetchProductPage(backend, storeId, pageParam)
        : searchProducts(backend, storeId, text, pageParam),
    select: getPageItems,
    placeholderData: keepPreviousData,
  });
}
