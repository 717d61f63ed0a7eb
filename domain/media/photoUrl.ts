/** Every photo `NAME.EXTENSION` has a version for lists at `NAME.small.EXTENSION`. */
export function getSmallPhotoUrl(url: string): string {
  return url.replace(/\.(jpg|webp)$/, '.small.$1');
}
