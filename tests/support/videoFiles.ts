import { readFileSync } from 'node:fs';

import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

export const SAMPLE_CLIP_PATH = 'dev/public/sample-reels/shortcake.mp4';

/** Returns the sample clip, slowed down to `durationSeconds`, with its index placed by `fastStart`. */
export async function buildVideo(
  durationSeconds: number,
  fastStart: 'in-memory' | 'fragmented' | false = 'in-memory',
): Promise<Uint8Array> {
  const input = new Input({
    source: new BufferSource(readFileSync(SAMPLE_CLIP_PATH)),
    formats: [MP4],
  });
  const track = (await input.getPrimaryVideoTrack())!;
  const decoderConfig = (await track.getDecoderConfig())!;
  const scale = durationSeconds / (await input.computeDuration());

  const source = new EncodedVideoPacketSource('avc');
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart }),
    target: new BufferTarget(),
  });
  output.addVideoTrack(source);
  await output.start();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    const timing = { timestamp: packet.timestamp * scale, duration: packet.duration * scale };
    await source.add(packet.clone(timing), { decoderConfig });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}
