import { sumAmounts } from '@/domain/money/arithmetic';

import { type BillItem, MAX_QUANTITY } from './bill';

const MAX_RECENT_ITEM_COUNT = 12;

/** Something that the owner can add with one tap, or with a price when it has none. */
export interface ItemSuggestion {
  name: string;
  unitPrice: number | null;
}

/** Changes one line's quantity by `difference`, and removes the line when nothing is left. */
export function changeQuantity(items: BillItem[], index: number, difference: number): BillItem[] {
  return items
    .map((item, itemIndex) =>
      itemIndex === index
        ? { ...item, qty: Math.min(MAX_QUANTITY, sumAmounts([item.qty, difference])) }
        : item,
    )
    .filter((item) => item.qty > 0);
}

/** Appends `newItem`, or adds its quantity to the line that has its name and price. */
export function addItem(items: BillItem[], newItem: BillItem): BillItem[] {
  const index = items.findIndex(
    ({ name, unitPrice, qty }) =>
      name === newItem.name && unitPrice === newItem.unitPrice && qty + newItem.qty <= MAX_QUANTITY,
  );
  return index === -1 ? [...items, newItem] : changeQuantity(items, index, newItem.qty);
}

function removeDuplicateNames<Item extends { name: string }>(items: Item[]): Item[] {
  const names = items.map(({ name }) => name.toLowerCase());
  return items.filter(({ name }, index) => names.indexOf(name.toLowerCase()) === index);
}

export function addRecentItems(recentItems: BillItem[], billedItems: BillItem[]): BillItem[] {
  return removeDuplicateNames([...billedItems, ...recentItems]).slice(0, MAX_RECENT_ITEM_COUNT);
}

/**
 * Lists the recent items that contain `searchText`, then the other `products`. A product takes the
 * position of a recent item with its name, so that the catalogue's current price applies.
 */
export function listSuggestions(
  recentItems: BillItem[],
  products: ItemSuggestion[],
  searchText: string,
): ItemSuggestion[] {
  const text = searchText.trim().toLowerCase();
  const recentSuggestions = recentItems
    .filter(({ name }) => name.toLowerCase().includes(text))
    .map(
      ({ name, unitPrice }) =>
        products.find((product) => product.name === name) ?? { name, unitPrice },
    );
  const suggestions = [...recentSuggestions, ...products];
  return [...new Map(suggestions.map((item) => [getSuggestionKey(item), item])).values()];
}

export function getSuggestionKey({ name, unitPrice }: ItemSuggestion): string {
  return `${unitPrice} ${name}`;
}
