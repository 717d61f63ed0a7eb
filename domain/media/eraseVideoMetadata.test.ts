import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { BufferSource, EncodedPacketSink, Input, MP4, QTFF } from 'mediabunny';

import { eraseVideoMetadata, type SeekableFile } from './eraseVideoMetadata';

const POSITION = '+12.9716+077.5946/';

/** Returns a copy of `original` without its metadata, and the number of bytes that were read. */
function eraseFromCopy(original: Uint8Array): { bytes: Buffer; readByteCount: number } {
  const bytes = Buffer.from(original);
  let readByteCount = 0;
  const file: SeekableFile & { offset: number } = {
    offset: 0,
    readBytes(byteCount) {
      readByteCount += byteCount;
      file.offset += byteCount;
      return bytes.subarray(file.offset - byteCount, file.offset);
    },
    writeBytes(newBytes) {
      bytes.set(newBytes, file.offset);
      file.offset += newBytes.length;
    },
  };
  eraseVideoMetadata(file, bytes.length);
  return { bytes, readByteCount };
}

function buildBox(type: string, ...contents: (Buffer | string)[]): Buffer {
  const box = Buffer.concat([`size${type}`, ...contents].map((part) => Buffer.from(part)));
  box.writeUInt32BE(box.length);
  return box;
}

function openVideo(bytes: Uint8Array): Input {
  return new Input({ source: new BufferSource(bytes), formats: [MP4, QTFF] });
}

async function readVideoTrack(bytes: Uint8Array): Promise<object> {
  const track = (await openVideo(bytes).getPrimaryVideoTrack())!;
  const frames: string[] = [];
  for await (const { data } of new EncodedPacketSink(track).packets()) frames.push(data.join());
  return { frames, rotation: track.rotation, duration: await track.computeDuration() };
}

// ffmpeg wrote these rotated clips with `-metadata location=POSITION`, or with Apple's key.
describe.each([
  ['locationInLoci.mp4', Buffer.from('000cf8ba', 'hex')],
  ['locationInXyz.mov', Buffer.from(POSITION)],
  ['locationInKeys.mov', Buffer.from(POSITION)],
])('with %s', (fileName, encodedPosition) => {
  const original = readFileSync(`tests/support/fixtures/${fileName}`);

  it('erases the position', () => {
    const versions = [original, eraseFromCopy(original).bytes];

    expect(versions.map((bytes) => bytes.includes(encodedPosition))).toEqual([true, false]);
  });

  it('keeps the frames, the rotation and the duration', async () => {
    const { bytes } = eraseFromCopy(original);

    expect(await readVideoTrack(bytes)).toEqual(await readVideoTrack(original));
  });
});

const META_BOX = buildBox('meta', POSITION);

it.each([
  ['in the meta box of the movie', buildBox('moov', META_BOX)],
  ['in a track', buildBox('moov', buildBox('trak', buildBox('udta', POSITION)))],
  ['in an XMP box', buildBox('uuid', POSITION)],
  ['at the end of a long box', buildBox('udta', Buffer.alloc(200_000), POSITION)],
  ['in a box of size 0', Buffer.from(`\0\0\0\0udta${POSITION}`)],
  ['after a 64-bit box', Buffer.from(`\0\0\0\x01mdat\0\0\0\0\0\0\0\x10${META_BOX}`)],
])('erases a position %s', (_location, original) => {
  expect(eraseFromCopy(original).bytes.includes(POSITION)).toBe(false);
});

it('does not read the media data', () => {
  const original = Buffer.concat([buildBox('mdat', Buffer.alloc(1_000_000)), META_BOX]);

  expect(eraseFromCopy(original).readByteCount).toBeLessThan(100);
});

it('keeps the media data whatever malformed boxes follow it', () => {
  const mediaBox = buildBox('mdat', META_BOX);
  const boxes = fc.array(fc.tuple(fc.nat(40), fc.constantFrom('moov', 'udta', '\0\0\0\0')));

  fc.assert(
    fc.property(boxes, fc.uint8Array(), (headers, trailer) => {
      const parts = headers.map(([size, type]) => `\0\0\0${String.fromCharCode(size)}${type}`);
      const { bytes } = eraseFromCopy(
        Buffer.concat([mediaBox, Buffer.from(parts.join('')), trailer]),
      );

      return bytes.subarray(0, mediaBox.length).equals(mediaBox);
    }),
  );
});
