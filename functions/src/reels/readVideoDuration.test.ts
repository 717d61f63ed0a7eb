import { RefusalError } from '@/domain/refusal';
import { buildVideo } from '@/tests/support/videoFiles';

import { readVideoDuration } from './readVideoDuration';

function readDuration(bytes: Uint8Array): Promise<number> {
  return readVideoDuration(async (start, end) => bytes.slice(start, end), bytes.length);
}

describe.each(['in-memory', 'fragmented', false] as const)('with fastStart %s', (fastStart) => {
  it('reads the duration', async () => {
    const durationMs = await readDuration(await buildVideo(61, fastStart));

    expect(Math.round(durationMs / 1000)).toBe(61);
  });

  it('refuses the first half of the file', async () => {
    const bytes = await buildVideo(10, fastStart);

    const result = readDuration(bytes.slice(0, bytes.length / 2));

    await expect(result).rejects.toMatchObject({ reason: 'reel_not_video' });
  });
});

it('reports a storage failure as such, and not as an invalid video', async () => {
  const failure = new RefusalError('upload_failed', 'The storage is unreachable');

  await expect(readVideoDuration(() => Promise.reject(failure), 1000)).rejects.toBe(failure);
});
