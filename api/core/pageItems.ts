import type { InfiniteData } from '@tanstack/react-query';

import { removeDuplicates } from '@/domain/collections/removeDuplicates';

import type { Page } from './paging';

/** Returns each item once. One whose sort field changes between two reads is in two pages. */
export function getPageItems<T extends { id: string }>({
  pages,
}: {
  pages: { items: T[] }[];
}): T[] {
  return removeDuplicates(pages.flatMap((page) => page.items));
}

/** Returns an updater for `setQueriesData` that replaces the items of every cached page. */
export function createPageUpdater<T>(
  updateItems: (items: T[]) => T[],
): (data: InfiniteData<Page<T>> | undefined) => InfiniteData<Page<T>> | undefined {
  return (data) =>
    data && {
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
    };
}
