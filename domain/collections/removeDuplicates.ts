/** Returns one item for each `id`: the last one, at the index of the first. */
export function removeDuplicates<T extends { id: string }>(items: T[]): T[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
