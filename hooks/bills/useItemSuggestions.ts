import { type ItemSuggestion, listSuggestions } from '@/domain/bills/draftItems';
import { roundAmount } from '@/domain/money/arithmetic';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useProductList } from '@/hooks/products/useProductList';
import { recentBillItems } from '@/state/billDraft';

interface ItemSuggestions {
  suggestions: ItemSuggestion[];
  hasProductsFailed: boolean;
}

/** Recent items and products that match `searchText`, or the latest of each when it is empty. */
export function useItemSuggestions(searchText: string): ItemSuggestions {
  const store = useMyStore();
  const { data = [], isError } = useProductList(searchText);
  const products = data.map(({ title, price, currency }) => ({
    name: title,
    // A price from before the store changed its currency does not apply to this bill.
    unitPrice: price === null || currency !== store.currency ? null : roundAmount(price),
  }));
  return {
    suggestions: listSuggestions(recentBillItems.useValue(), products, searchText),
    hasProductsFailed: isError,
  };
}
