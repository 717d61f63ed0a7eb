/** A box's 32-bit size and its type, then a 64-bit size if the first is 1. */
export const MAX_BOX_HEADER_BYTE_COUNT = 16;
const MIN_BOX_HEADER_BYTE_COUNT = 8;
export const BOX_TYPE_OFFSET = 4;

/** The header of a box, the unit of an MP4 or QuickTime file. */
export interface BoxHeader {
  type: string;
  headerByteCount: number;
  /** Includes the header. `null` for a box that extends to the end of the file. */
  byteCount: number | null;
}

/** Returns `null` if `bytes` does not start with a complete and valid header. */
export function parseBoxHeader(bytes: Uint8Array): BoxHeader | null {
  if (bytes.length < MIN_BOX_HEADER_BYTE_COUNT) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const type = String.fromCharCode(...bytes.subarray(BOX_TYPE_OFFSET, MIN_BOX_HEADER_BYTE_COUNT));
  const shortSize = view.getUint32(0);
  const isLarge = shortSize === 1;
  const headerByteCount = isLarge ? MAX_BOX_HEADER_BYTE_COUNT : MIN_BOX_HEADER_BYTE_COUNT;
  if (bytes.length < headerByteCount) return null;
  if (shortSize === 0) return { type, headerByteCount, byteCount: null };

  const byteCount = isLarge ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : shortSize;
  return byteCount < headerByteCount ? null : { type, headerByteCount, byteCount };
}
