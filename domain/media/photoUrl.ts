/** Every photo `NAME.jpg` has a version for lists at `NAME.small.jpg`. */
export function getSmallPhotoUrl(url: string): string {
  return url.replace(/\.jpg$/, '.small.jpg');
}
