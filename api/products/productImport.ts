import { splitIntoChunks } from '@/domain/collections/chunk';
import type { CsvProduct } from '@/domain/products/csv/convertRows';
import { IMPORT_MAX_BYTE_COUNT } from '@/domain/products/csv/importLimits';
import { type ParsedProductCsv, parseProductCsv } from '@/domain/products/csv/parseProductCsv';
import { type ImportPlan, planImport, type ProductUpdate } from '@/domain/products/csv/planImport';
import { RefusalError } from '@/domain/refusal';
import type { Backend } from '@/services/backend/types';
import type { PickedFile } from '@/services/files/types';

import { fetchAllProducts } from './productReads';
import {
  commitProductWrites,
  prepareCreate,
  prepareUpdate,
  type ProductStore,
  type ProductWrite,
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

interface ImportOptions {
  /**
   * Starts the ID of each added product. With the same one, a retry cannot duplicate a write that
   * timed out and is committed late.
   */
  importId: string;
  onProgress?: (writtenCount: number) => void;
  signal?: AbortSignal;
}

/** Writes `plan`. What was written before a failure or an abort remains; plan again to continue. */
export async function applyImportPlan(
  backend: Backend,
  store: ProductStore,
  { additions, updates }: ImportPlan,
  { importId, onProgress, signal }: ImportOptions,
): Promise<void> {
  let writtenCount = 0;

  function prepareWrite(entry: CsvProduct | ProductUpdate): ProductWrite {
    if ('changes' in entry) return prepareUpdate(backend, store, entry.product.id, entry.changes);
    const { rowNumber, title, description, price, availability } = entry;
    const details = { title, description, price, availability: availability ?? 'in_stock' };
    return prepareCreate(backend, store, `${importId}${rowNumber}`, { ...details, imageUrls: [] });
  }

  async function commitChunk(chunk: (CsvProduct | ProductUpdate)[]): Promise<void> {
    await commitProductWrites(backend, chunk.map(prepareWrite));
    writtenCount += chunk.length;
    onProgress?.(writtenCount);
  }

  const chunks = splitIntoChunks([...additions, ...updates], WRITES_PER_TRANSACTION);
  for (const parallelChunks of splitIntoChunks(chunks, PARALLEL_TRANSACTION_COUNT)) {
    if (signal?.aborted) return;
    // Every transaction settles first, so that the next plan sees all that was written.
    const results = await Promise.allSettled(parallelChunks.map(commitChunk));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }
}
