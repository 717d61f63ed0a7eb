import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { generateDocumentId } from '@/api/core/writes';
import { applyImportPlan, fetchImportPlan, readProductFile } from '@/api/products/productImport';
import type { ParsedProductCsv } from '@/domain/products/csv/parseProductCsv';
import type { ImportPlan } from '@/domain/products/csv/planImport';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useServices } from '@/hooks/useServices';
import { getDeviceLocale } from '@/locales/format';

import { useRefreshProducts } from './useOwnProducts';

export interface ImportPreview {
  fileName: string;
  file: ParsedProductCsv;
  plan: ImportPlan;
}

/** Asks for a file and plans its import. The result is `null` if the user cancels. */
export function usePreviewImport(): UseMutationResult<ImportPreview | null, Error, void> {
  const { backend, files } = useServices();
  const storeId = useMyStore().id;
  return useMutation({
    async mutationFn() {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return null;
      const file = await readProductFile(pickedFile, getDeviceLocale());
      const plan = await fetchImportPlan(backend, storeId, file);
      return { fileName: pickedFile.name, file, plan };
    },
    meta: { showsOwnError: true },
    gcTime: 0,
  });
}

export function countWrites({ additions, updates }: ImportPlan): number {
  return additions.length + updates.length;
}

/** Writes a previewed import, and stops when the component unmounts. A retry writes the rest. */
export function useRunImport(preview: ImportPreview): {
  mutation: UseMutationResult<void, Error, void>;
  writtenCount: number;
} {
  const { backend } = useServices();
  const store = useMyStore();
  const [importId] = useState(() => generateDocumentId(backend));
  const [writtenCount, setWrittenCount] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn() {
      const isRetry = controllerRef.current !== null;
      controllerRef.current = new AbortController();
      const plan = isRetry ? await fetchImportPlan(backend, store.id, preview.file) : preview.plan;
      const earlierCount = Math.max(0, countWrites(preview.plan) - countWrites(plan));
      await applyImportPlan(backend, store, plan, {
        importId,
        signal: controllerRef.current.signal,
        onProgress: (count) => setWrittenCount(earlierCount + count),
      });
    },
    onSettled: useRefreshProducts(),
    // Taps that arrive before the button is disabled wait here, and then find nothing to write.
    scope: { id: 'productImport' },
    meta: { showsOwnError: true },
    gcTime: 0,
  });
  return { mutation, writtenCount };
}
