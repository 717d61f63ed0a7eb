export const productKeys = {
  lists: (storeId: string) => ['ownProducts', storeId, 'list'] as const,
  list: (storeId: string, searchText: string) =>
    ['ownProducts', storeId, 'list', searchText] as const,
  count: (storeId: string) => ['ownProducts', storeId, 'count'] as const,
  detail: (storeId: string, productId: string) =>
    ['ownProducts', storeId, 'detail', productId] as const,
};
