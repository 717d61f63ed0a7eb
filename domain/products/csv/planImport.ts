import type { Product, ProductDetails } from '@/domain/products/product';

import { getTitleKey, normalizeLineBreaks, normalizeTitle } from './cellText';
import type { CsvError, CsvProduct } from './convertRows';
import type { ParsedProductCsv } from './parseProductCsv';

export interface ProductUpdate {
  row: CsvProduct;
  product: Product;
  changes: Partial<Omit<ProductDetails, 'imageUrls'>>;
}

export interface ImportPlan {
  additions: CsvProduct[];
  updates: ProductUpdate[];
  skippedRows: CsvError[];
  unchangedCount: number;
}

function findChanges(
  row: CsvProduct,
  product: Product,
  { hasDescriptionColumn, hasPriceColumn }: ParsedProductCsv,
): ProductUpdate['changes'] {
  const { title, description, price, availability } = row;
  const isRenamed = row.productId === product.id && title !== normalizeTitle(product.title);
  const isRedescribed = description !== normalizeLineBreaks(product.description);
  return {
    ...(isRenamed && { title }),
    ...(hasDescriptionColumn && isRedescribed && { description }),
    ...(hasPriceColumn && price !== product.price && { price }),
    ...(availability !== null && availability !== product.availability && { availability }),
  };
}

/**
 * Decides what importing `file` does to `catalogue`. A row matches a product by its exported ID,
 * or else by its name, so that importing a file again changes nothing.
 */
export function planImport(file: ParsedProductCsv, catalogue: Product[]): ImportPlan {
  const productsById = new Map<string | null, Product>(catalogue.map((item) => [item.id, item]));
  const identifiedRows = file.products.filter((row) => productsById.has(row.productId));
  const identifiedIds = new Set(identifiedRows.map((row) => row.productId));
  const productsByTitle = new Map(
    catalogue
      .filter(({ id }) => !identifiedIds.has(id))
      .map((product) => [getTitleKey(product.title), product]),
  );
  const usedTitleKeys = new Set(identifiedRows.map((row) => getTitleKey(row.title)));
  const plan: ImportPlan = {
    additions: [],
    updates: [],
    skippedRows: [...file.errors],
    unchangedCount: 0,
  };

  for (const row of file.products) {
    const titleKey = getTitleKey(row.title);
    const isIdentified = productsById.has(row.productId);
    const isDuplicate = isIdentified
      ? !identifiedIds.delete(row.productId)
      : usedTitleKeys.has(titleKey);
    if (isDuplicate) {
      const reason = isIdentified ? 'csv_duplicate_id' : 'csv_duplicate_name';
      plan.skippedRows.push({ rowNumber: row.rowNumber, title: row.title, reason });
      continue;
    }
    usedTitleKeys.add(titleKey);

    const product = productsById.get(row.productId) ?? productsByTitle.get(titleKey);
    const changes = product ? findChanges(row, product, file) : {};
    if (!product) plan.additions.push(row);
    else if (Object.keys(changes).length > 0) plan.updates.push({ row, product, changes });
    else plan.unchangedCount += 1;
  }
  plan.skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return plan;
}
