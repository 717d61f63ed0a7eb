import { CustomSource, Input, MP4, QTFF } from 'mediabunny';

import { MAX_BOX_HEADER_BYTE_COUNT, parseBoxHeader } from '@/domain/media/boxHeader';
import { RefusalError } from '@/domain/refusal';

/** Reads the bytes from `start` up to, but excluding, `end`. Rejects with a `RefusalError`. */
export type ByteRangeReader = (start: number, end: number) => Promise<Uint8Array>;

const MEDIA_BOX_TYPES = ['mdat', 'moof', 'moov'];

/** mediabunny reads a truncated file as a shorter video, so the top-level boxes are checked here. */
async function assertCompleteFile(readRange: ByteRangeReader, byteCount: number): Promise<void> {
  let offset = 0;
  while (offset + MAX_BOX_HEADER_BYTE_COUNT <= byteCount) {
    const header = parseBoxHeader(await readRange(offset, offset + MAX_BOX_HEADER_BYTE_COUNT));
    if (!header || header.byteCount === null) return;
    const { type } = header;
    offset += header.byteCount;
    if (offset > byteCount && MEDIA_BOX_TYPES.includes(type)) {
      throw new Error(`The ${type} box ends at byte ${offset}, past byteCount ${byteCount}`);
    }
  }
}

/** Resolves with milliseconds. Refuses a file that is not a complete MP4 or QuickTime video. */
export async function readVideoDuration(
  readRange: ByteRangeReader,
  byteCount: number,
): Promise<number> {
  const source = new CustomSource({
    getSize: () => byteCount,
    read: readRange,
    prefetchProfile: 'network',
  });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    if (!videoTrack || (await videoTrack.computeDuration()) <= 0) {
      throw new Error('The file has no video frame');
    }
    await assertCompleteFile(readRange, byteCount);
    return (await input.computeDuration()) * 1000;
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    throw new RefusalError('reel_not_video', `Parsing the video failed: ${String(error)}`);
  } finally {
    input.dispose();
  }
}
