import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { GridRow } from '@/components/listings/GridRow';
import { splitIntoChunks } from '@/domain/collections/chunk';

export interface StoreTabRow {
  id: string;
  content: ReactElement;
}

/** Every tab supplies rows to the same list, so that switching tabs keeps the scroll position. */
export interface StoreTab {
  label: string;
  count: number | undefined;
  query: UseInfiniteQueryResult;
  /** `undefined` until the first page has loaded. */
  rows: StoreTabRow[] | undefined;
  empty: ReactNode;
  skeleton: ReactNode;
}

/** Lays `items` out in rows of `columnCount` equal cells. */
export function buildGridRows<Item extends { id: string }>(
  items: Item[],
  columnCount: number,
  renderItem: (item: Item) => ReactElement,
): StoreTabRow[] {
  return splitIntoChunks(items, columnCount).map((rowItems) => ({
    id: rowItems.map(({ id }) => id).join(),
    content: <GridRow columnCount={columnCount} cells={rowItems.map(renderItem)} />,
  }));
}
