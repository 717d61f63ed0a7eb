export interface MediaStore {
  /** Returns the address to load for a stored URL, or `null` for one that is not this store's. */
  resolveUrl(url: string): string | null;
}
