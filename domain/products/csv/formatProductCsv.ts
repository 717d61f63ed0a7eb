import { formatCsv } from '@/domain/csv/formatCsv';
import type { Product } from '@/domain/products/product';

import { STOCK_TEXTS } from './stockText';

const HEADER = ['Name', 'Price', 'Availability', 'Description', 'Shopstroll ID'];

/** Returns the catalogue by name. The ID lets a later import rename a product. */
export function formatProductCsv(products: Product[]): string {
  const { compare } = new Intl.Collator();
  const rows = [...products]
    .sort((first, second) => compare(first.title, second.title))
    .map(({ title, price, availability, description, id }) => [
      title,
      price,
      STOCK_TEXTS[availability],
      description,
      id,
    ]);
  return formatCsv([HEADER, ...rows]);
}
