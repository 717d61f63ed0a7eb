import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { createPageUpdater } from '@/api/core/pageItems';
import { productKeys } from '@/api/products/productKeys';
import { updateProduct } from '@/api/products/productWrites';
import type { Availability } from '@/domain/products/availability';
import type { Product } from '@/domain/products/product';
import { useRefreshCatalogue } from '@/hooks/catalogue/useRefreshCatalogue';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useBackend } from '@/hooks/useServices';
import { playSelectionHaptic } from '@/services/haptics';

const MUTATION_KEY = ['productAvailability'];

type AvailabilityChange = Pick<Product, 'id' | 'availability'>;

/**
 * Returns a product's availability, and its setter. A change shows while it is being written, so
 * a failure reverts it. One product's changes are written in order.
 */
export function useAvailability(product: Product): [Availability, (value: Availability) => void] {
  const backend = useBackend();
  const store = useMyStore();
  const queryClient = useQueryClient();
  const markStale = useRefreshCatalogue();

  const { mutate } = useMutation({
    mutationKey: [...MUTATION_KEY, product.id],
    scope: { id: `availability_${product.id}` },
    mutationFn: ({ id, availability }: AvailabilityChange) =>
      updateProduct(backend, store, id, { availability }),
    onSuccess(_result, change) {
      queryClient.setQueriesData(
        { queryKey: productKeys.lists(store.id) },
        createPageUpdater<Product>((items) =>
          items.map((item) => (item.id === change.id ? { ...item, ...change } : item)),
        ),
      );
      markStale();
    },
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as AvailabilityChange,
  });
  const { availability } = pendingChanges.filter(({ id }) => id === product.id).at(-1) ?? product;

  function setAvailability(value: Availability): void {
    playSelectionHaptic();
    mutate({ id: product.id, availability: value });
  }

  return [availability, setAvailability];
}
