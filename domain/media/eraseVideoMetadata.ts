import { BOX_TYPE_OFFSET, MAX_BOX_HEADER_BYTE_COUNT, parseBoxHeader } from './boxHeader';

/** `udta` holds `©xyz` and `loci`, `meta` holds Apple's location key, and `uuid` holds XMP. */
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid'];
const CONTAINER_BOX_TYPES = ['moov', 'trak', 'mdia', 'moof', 'traf'];
const FREE_BOX_TYPE = Uint8Array.from([...'free'].map((letter) => letter.charCodeAt(0)));
const MAX_WRITE_BYTE_COUNT = 64 * 1024;

/** The part of expo-file-system's `FileHandle` that is used. A read or write advances `offset`. */
export interface SeekableFile {
  offset: number | null;
  readBytes(byteCount: number): Uint8Array;
  writeBytes(bytes: Uint8Array): void;
}

function writeZeros(file: SeekableFile, start: number, end: number): void {
  file.offset = start;
  for (let offset = start; offset < end; offset += MAX_WRITE_BYTE_COUNT) {
    file.writeBytes(new Uint8Array(Math.min(MAX_WRITE_BYTE_COUNT, end - offset)));
  }
}

function eraseMetadataBoxes(file: SeekableFile, start: number, end: number): void {
  let boxStart = start;
  while (boxStart < end) {
    file.offset = boxStart;
    const header = parseBoxHeader(
      file.readBytes(Math.min(MAX_BOX_HEADER_BYTE_COUNT, end - boxStart)),
    );
    // Some cameras append data that is not a box, which players ignore too.
    if (!header) return;

    const contentStart = boxStart + header.headerByteCount;
    const boxEnd = Math.min(end, boxStart + (header.byteCount ?? Infinity));
    if (METADATA_BOX_TYPES.includes(header.type)) {
      writeZeros(file, contentStart, boxEnd);
      file.offset = boxStart + BOX_TYPE_OFFSET;
      file.writeBytes(FREE_BOX_TYPE);
    } else if (CONTAINER_BOX_TYPES.includes(header.type)) {
      eraseMetadataBoxes(file, contentStart, boxEnd);
    }
    boxStart = boxEnd;
  }
}

/**
 * Overwrites the metadata of an MP4 or QuickTime file, such as the camera's position, with empty
 * `free` boxes. Every box keeps its size, so the index stays valid. Only box headers are read.
 */
export function eraseVideoMetadata(file: SeekableFile, byteCount: number): void {
  eraseMetadataBoxes(file, 0, byteCount);
}
