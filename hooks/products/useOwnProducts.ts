import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { generateDocumentId } from '@/api/core/writes';
import { productKeys } from '@/api/products/productKeys';
import { fetchOwnProduct, fetchProductCount } from '@/api/products/productReads';
import { createProduct, deleteProduct, updateProduct } from '@/api/products/productWrites';
import type { Product, ProductDetails } from '@/domain/products/product';
import { useRefreshCatalogue } from '@/hooks/catalogue/useRefreshCatalogue';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useBackend } from '@/hooks/useServices';

export function useRefreshProducts(): () => void {
  const storeId = useMyStore().id;
  return useRefreshCatalogue(productKeys.lists(storeId), productKeys.count(storeId));
}

export function useProductCount(): UseQueryResult<number> {
  const backend = useBackend();
  const storeId = useMyStore().id;
  return useQuery({
    queryKey: productKeys.count(storeId),
    queryFn: () => fetchProductCount(backend, storeId),
  });
}

/** Read once each time the editor opens, so that the form never starts from stale values. */
export function useProductToEdit(productId: string): UseQueryResult<Product | null> {
  const backend = useBackend();
  const storeId = useMyStore().id;
  return useQuery({
    queryKey: productKeys.detail(storeId, productId),
    queryFn: () => fetchOwnProduct(backend, storeId, productId),
    gcTime: 0,
    staleTime: 'static',
  });
}

/** With a `productId` of `null`, creates one product however often it is retried. */
export function useSaveProduct(
  productId: string | null,
): UseMutationResult<void, Error, ProductDetails> {
  const backend = useBackend();
  const store = useMyStore();
  const [newId] = useState(() => generateDocumentId(backend));
  return useMutation({
    mutationFn: (details) =>
      productId === null
        ? createProduct(backend, store, newId, details)
        : updateProduct(backend, store, productId, details),
    onSuccess: useRefreshProducts(),
  });
}

export function useDeleteProduct(): UseMutationResult<void, Error, string> {
  const backend = useBackend();
  const storeId = useMyStore().id;
  return useMutation({
    mutationFn: (productId) => deleteProduct(backend, storeId, productId),
    onSuccess: useRefreshProducts(),
  });
}
