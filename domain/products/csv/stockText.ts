import type { Availability } from '@/domain/products/availability';

/** The text of each availability in an exported file. */
export const STOCK_TEXTS: Record<Availability, string> = {
  in_stock: 'In stock',
  limited: 'Few left',
  out: 'Out of stock',
};

const STOCK_PATTERNS: [Availability, RegExp][] = [
  ['in_stock', /^(instock|available|yes|y|true|x|✓|✔)$/],
  ['limited', /^(fewleft|few|limited|limitedstock|low|lowstock)$/],
  ['out', /^(outofstock|out|soldout|unavailable|notavailable|no|n|false|(on)?backorder)$/],
];

/** An oversold quantity as accounting programs write it: `−3`, `(3)`, `(-)3` or `3-`. */
const NEGATIVE_QUANTITY_PATTERN = /^(?:−|\(-\))\s*\d|^\([\d.,]+\)$|^[\d.,]+-$/;

/** Reads a word or a quantity, such as `Sold out` or `12 pcs`. Returns `null` for other text. */
export function parseStockText(text: string): Availability | null {
  const word = text.toLowerCase().replace(/[\s_-]/g, '');
  const match = STOCK_PATTERNS.find(([, pattern]) => pattern.test(word));
  if (match) return match[0];
  if (NEGATIVE_QUANTITY_PATTERN.test(text)) return 'out';
  const quantity = Number.parseFloat(text.replace(',', '.'));
  if (Number.isNaN(quantity)) return null;
  return quantity > 0 ? 'in_stock' : 'out';
}
