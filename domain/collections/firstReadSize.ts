/**
 * Returns the limit of each query's first read, when `queryCount` sorted queries are merged into
 * one page of `pageSize` items. One item past an even share usually shows that no more is needed.
 */
export function getFirstReadSize(pageSize: number, queryCount: number): number {
  return Math.min(pageSize, Math.ceil(pageSize / queryCount) + 1);
}
