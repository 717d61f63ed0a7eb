import { generateDocumentId } from '@/api/core/writes';
import { splitIntoChunks } from '@/domain/collections/chunk';
import { IMPORT_MAX_BYTE_COUNT } from '@/domain/products/csv/importLimits';
import { type ParsedProductCsv, parseProductCsv } from '@/domain/products/csv/parseProductCsv';
import { type ImportPlan, planImport } from '@/domain/products/csv/planImport';
import { RefusalError } from '@/domain/refusal';
import type { Backend } from '@/services/backend/types';
import type { PickedFile } from '@/services/files/types';

import { fetchAllProducts } from './productReads';
import {
  commitProductWrites,
  prepareCreate,
  prepareUpdate,
  type ProductStore,
} from './productWrites';

/** The rules look up the owner's profile for each write, and a transaction may look up 20. */
const WRITES_PER_TRANSACTION = 20;
const PARALLEL_TRANSACTION_COUNT = 5;

/** Rejects, with its cause, a file that cannot be imported at all. */
export async function readProductFile(file: PickedFile, locale: string): Promise<ParsedProductCsv> {
  if (file.byteCount > IMPORT_MAX_BYTE_COUNT) {
    throw new RefusalError(
      'csv_too_large',
      `byteCount must be at most ${IMPORT_MAX_BYTE_COUNT}; received ${file.byteCount}`,
    );
  }
  const parsedFile = parseProductCsv(await file.readText(), locale);
  const [error] = parsedFile.errors;
  if (parsedFile.isRefused && error) {
    const { reason, rowNumber } = error;
    throw new RefusalError(reason, `The file is refused at row ${rowNumber}`, { rowNumber });
  }
  return parsedFile;
}

export async function fetchImportPlan(
  backend: Backend,
  storeId: string,
  file: ParsedProductCsv,
): Promise<ImportPlan> {
  return planImport(file, await fetchAllProducts(backend, storeId));
}

/**
 * Writes `plan`, and stops early if `signal` aborts. What was written before a failure remains,
 * so continue with a new plan.
 */
export async function applyImportPlan(
  backend: Backend,
  store: ProductStore,
  plan: ImportPlan,
  options: { onProgress?: (writtenCount: number) => void; signal?: AbortSignal } = {},
): Promise<void> {
  let writtenCount = 0;

  async function commitChunk(
    chunk: (ImportPlan['additions'][number] | ImportPlan['updates'][number])[],
  ): Promise<void> {
    const writes = chunk.map((item) =>
      'changes' in item
        ? prepareUpdate(backend, store, item.product.id, item.changes)
        : prepareCreate(backend, store, generateDocumentId(backend), {
            title: item.title,
            description: item.description,
            price: item.price,
            availability: item.availability ?? 'in_stock',
            imageUrls: [],
          }),
    );
    await commitProductWrites(backend, writes);
    writtenCount += chunk.length;
    options.onProgress?.(writtenCount);
  }

  const chunks = splitIntoChunks([...plan.additions, ...plan.updates], WRITES_PER_TRANSACTION);
  for (const parallelChunks of splitIntoChunks(chunks, PARALLEL_TRANSACTION_COUNT)) {
    if (options.signal?.aborted) return;
    // Every transaction settles first, so that the next plan sees all that was written.
    const results = await Promise.allSettled(parallelChunks.map(commitChunk));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }
}
