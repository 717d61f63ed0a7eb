import { generateDocumentId } from '@/api/core/writes';
import { applyImportPlan, fetchImportPlan } from '@/api/products/productImport';
import { fetchAllProducts, fetchProductCount, searchProducts } from '@/api/products/productReads';
import { createProduct, deleteProduct, updateProduct } from '@/api/products/productWrites';
import { formatProductCsv } from '@/domain/products/csv/formatProductCsv';
import { parseProductCsv } from '@/domain/products/csv/parseProductCsv';
import type { ProductDetails } from '@/domain/products/product';
import type { Backend } from '@/services/backend/types';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import { setUpRulesEnvironment } from '@/tests/support/rulesEnvironment';

// These run the app's own reads and writes under the rules, where no trigger slows a large import.
const { getUserFirestore, seedDocuments } = setUpRulesEnvironment();

const store = buildStore({ status: 'hidden' });
const TEA: ProductDetails = {
  title: 'Tea',
  description: 'Loose leaf',
  price: 20,
  availability: 'limited',
  imageUrls: ['tea.jpg'],
};
const TEAS_CSV = ['Name', ...Array.from({ length: 130 }, (_, index) => `Tea ${index}`)].join('\n');

let backend: Backend;

async function importText(text: string, signal?: AbortSignal, onProgress?: () => void) {
  const plan = await fetchImportPlan(backend, store.id, parseProductCsv(text, 'en-IN'));
  await applyImportPlan(backend, store, plan, {
    importId: generateDocumentId(backend),
    signal,
    onProgress,
  });
}

async function searchTitles(text: string): Promise<string[]> {
  return (await searchProducts(backend, store.id, text)).items.map(({ title }) => title);
}

beforeEach(async () => {
  backend = { firestore: getUserFirestore('owner') } as Backend;
  await seedDocuments({ 'users/owner': buildUser({ storeId: store.id }), 'stores/store': store });
  await createProduct(backend, store, 'tea', TEA);
});

describe('saving a product', () => {
  it('creates one product when it is retried', async () => {
    await createProduct(backend, store, 'tea', { ...TEA, price: 25 });

    expect(await fetchAllProducts(backend, store.id)).toMatchObject([{ price: 25 }]);
  });

  it('is refused once the product is deleted', async () => {
    await deleteProduct(backend, store.id, 'tea');

    await expect(updateProduct(backend, store, 'tea', TEA)).rejects.toMatchObject({
      reason: 'product_denied',
    });
  });
});

describe('an import', () => {
  it('duplicates nothing when it runs twice', async () => {
    await importText(TEAS_CSV);
    await importText(TEAS_CSV);

    expect(await fetchProductCount(backend, store.id)).toBe(131);
  });

  it('finishes after an interruption', async () => {
    const controller = new AbortController();
    await importText(TEAS_CSV, controller.signal, () => controller.abort());

    const plan = await fetchImportPlan(backend, store.id, parseProductCsv(TEAS_CSV, 'en-IN'));

    expect([plan.unchangedCount, plan.additions.length]).toEqual([100, 30]);
  });

  it('keeps the fields that the file has no column for', async () => {
    await importText('Name,Price\ntea,35');

    expect(await fetchAllProducts(backend, store.id)).toMatchObject([{ ...TEA, price: 35 }]);
  });

  it('of an export changes nothing', async () => {
    const catalogue = await fetchAllProducts(backend, store.id);

    await importText(formatProductCsv(catalogue));

    expect(await fetchAllProducts(backend, store.id)).toEqual(catalogue);
  });
});

describe('the owner’s search in a hidden store', () => {
  it('puts the exact name first among many matches, for one page of reads', async () => {
    await importText(TEAS_CSV);
    let readCount = 0;
    backend.onRead = (count) => (readCount += count);

    const [firstTitle] = await searchTitles('tea');

    expect({ firstTitle, readCount }).toEqual({ firstTitle: 'Tea', readCount: 21 });
  });

  it('continues on the next page', async () => {
    await importText(TEAS_CSV);
    const firstPage = await searchProducts(backend, store.id, 'te');

    const nextPage = await searchProducts(backend, store.id, 'te', firstPage.nextCursor);

    expect(new Set([...firstPage.items, ...nextPage.items].map(({ id }) => id)).size).toBe(40);
  });

  it('follows a new name', async () => {
    await updateProduct(backend, store, 'tea', { title: 'Masala chai 0.5 l' });

    expect([await searchTitles('chai mas'), await searchTitles('tea')]).toEqual([
      ['Masala chai 0.5 l'],
      [],
    ]);
  });
});
