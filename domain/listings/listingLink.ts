import { type ListingTarget, listingTargetSchema } from './listing';

/** Returns the target of a shared link, whatever its scheme and host, or `null` for another URL. */
export function parseListingLink(url: string): ListingTarget | null {
  const [type, sourceId] = url
    .replace(/[?#].*/, '')
    .split('/')
    .filter(Boolean)
    .slice(-2);
  return listingTargetSchema.safeParse({ type, sourceId }).data ?? null;
}
