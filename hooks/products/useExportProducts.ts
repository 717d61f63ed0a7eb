import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { fetchAllProducts } from '@/api/products/productReads';
import { CSV_MIME_TYPE } from '@/domain/csv/formatCsv';
import { formatProductCsv } from '@/domain/products/csv/formatProductCsv';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useServices } from '@/hooks/useServices';

export function useExportProducts(): UseMutationResult<void, Error, void> {
  const { backend, files } = useServices();
  const storeId = useMyStore().id;
  return useMutation({
    async mutationFn() {
      await files.shareText({
        fileName: `products-${format(Date.now(), 'yyyy-MM-dd')}.csv`,
        text: formatProductCsv(await fetchAllProducts(backend, storeId)),
        mimeType: CSV_MIME_TYPE,
      });
    },
  });
}
