import {
  collection,
  doc,
  documentId,
  FieldPath,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import { fetchPage, type Page, type PageCursor } from '@/api/core/paging';
import { fetchCount, fetchDocument, fetchDocuments, fetchSnapshots } from '@/api/core/reads';
import { parseDocuments } from '@/domain/documents/conversion';
import { type Product, productSchema } from '@/domain/products/product';
import { buildExactKey, buildQueryKeys } from '@/domain/products/searchKeys';
import type { Backend } from '@/services/backend/types';

const SEARCH_PAGE_SIZE = 20;
const CATALOGUE_PAGE_SIZE = 500;

/** The rules allow this query to the store's owner only, also while the store is hidden. */
function queryProducts(backend: Backend, storeId: string, searchKeys: string[] = []): Query {
  return query(
    collection(backend.firestore, 'products'),
    where('storeId', '==', storeId),
    ...searchKeys.map((key) => where(new FieldPath('searchKeys', key), '==', true)),
  );
}

/** Pages in ID order, the only order in which any set of equality filters needs no index. */
async function fetchPageById(
  backend: Backend,
  filteredQuery: Query,
  cursor: PageCursor | null,
  pageSize: number,
): Promise<Page<Product>> {
  const snapshots = await fetchSnapshots(
    backend,
    query(
      filteredQuery,
      orderBy(documentId()),
      ...(cursor ? [startAfter(cursor.id)] : []),
      limit(pageSize),
    ),
  );
  const lastId = snapshots[pageSize - 1]?.id;
  return {
    items: parseDocuments(snapshots, productSchema),
    nextCursor: lastId === undefined ? null : { id: lastId, seconds: 0, nanoseconds: 0 },
  };
}

/**
 * Returns a page of the products whose titles have every word of `text`, whole or as a prefix.
 * Titles with exactly those words lead the first page, and may recur on a later one.
 */
export async function searchProducts(
  backend: Backend,
  storeId: string,
  text: string,
  cursor: PageCursor | null = null,
): Promise<Page<Product>> {
  const keys = buildQueryKeys(text);
  if (keys.length === 0) return { items: [], nextCursor: null };

  const exactQuery = queryProducts(backend, storeId, [buildExactKey(text)]);
  const [exactMatches, page] = await Promise.all([
    cursor
      ? []
      : fetchDocuments(backend, query(exactQuery, limit(SEARCH_PAGE_SIZE)), productSchema),
    fetchPageById(backend, queryProducts(backend, storeId, keys), cursor, SEARCH_PAGE_SIZE),
  ]);
  const otherMatches = page.items.filter(({ id }) => !exactMatches.some((item) => item.id === id));
  return { ...page, items: [...exactMatches, ...otherMatches] };
}

/** Returns a page of the owner's products, newest first. */
export function fetchProductPage(
  backend: Backend,
  storeId: string,
  cursor: PageCursor | null = null,
): Promise<Page<Product>> {
  return fetchPage(backend, queryProducts(backend, storeId), {
    schema: productSchema,
    cursor,
    orderField: 'createdAt',
  });
}

/** Reads the whole catalogue, for an import or an export. */
export async function fetchAllProducts(backend: Backend, storeId: string): Promise<Product[]> {
  const storeQuery = queryProducts(backend, storeId);
  const products: Product[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page = await fetchPageById(backend, storeQuery, cursor, CATALOGUE_PAGE_SIZE);
    products.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return products;
}

export function fetchProductCount(backend: Backend, storeId: string): Promise<number> {
  return fetchCount(backend, queryProducts(backend, storeId));
}

/** Returns `null` for a product that is deleted or another store's. */
export async function fetchOwnProduct(
  backend: Backend,
  storeId: string,
  productId: string,
): Promise<Product | null> {
  const reference = doc(backend.firestore, 'products', productId);
  const product = await fetchDocument(backend, reference, productSchema);
  return product?.storeId === storeId ? product : null;
}
