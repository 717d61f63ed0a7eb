import { screen } from '@testing-library/react-native';

import { createMemoryMediaStore } from '@/dev/standIns/memoryMediaStore';
import { videoPickerStandIn } from '@/dev/standIns/videoStandIns';
import { RefusalError } from '@/domain/refusal';
import type { VideoPicker } from '@/services/video/types';
import { pressButton } from '@/tests/support/interactions';
import { postReel, readStoreDocuments } from '@/tests/support/reelScreens';
import { renderApp } from '@/tests/support/renderApp';
import { createTestStoreOwner } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

/** A media store whose first video upload runs `uploadFirstVideo` instead. */
function createFaultyMediaStore(uploadFirstVideo: () => Promise<never>) {
  const mediaStore = createMemoryMediaStore();
  const uploadVideo = jest.fn(mediaStore.uploadFile).mockImplementationOnce(uploadFirstVideo);
  const uploadFile: typeof mediaStore.uploadFile = (file, options) =>
    (file.kind === 'video' ? uploadVideo : mediaStore.uploadFile)(file, options);
  return { mediaStore: { ...mediaStore, uploadFile }, uploadVideo };
}

describe('upload', () => {
  it('refuses a gallery video of 61,000 ms, naming its length and the limit', async () => {
    const pickVideo: VideoPicker['pickVideo'] = async (source) => ({
      ...(await videoPickerStandIn.pickVideo(source))!,
      durationMs: 61_000,
    });
    const services = { videoPicker: { ...videoPickerStandIn, pickVideo } };
    await renderApp({
      signedInAs: await createTestStoreOwner(),
      path: '/owner/reels/new',
      services,
    });

    await pressButton('Choose video');

    expect(await screen.findByText(/is 61 seconds long.*up to 60 seconds/)).toBeOnTheScreen();
  });

  it('posts a failed reel on retry, with its caption', async () => {
    const owner = await createTestStoreOwner();
    const { mediaStore } = createFaultyMediaStore(() =>
      Promise.reject(new RefusalError('upload_failed', 'Reset')),
    );
    await postReel(owner, 'Second try', { mediaStore });

    await pressButton('Retry');

    await screen.findByText('Live');
    expect(await readStoreDocuments('reels', owner)).toMatchObject([
      { caption: 'Second try', status: 'live' },
    ]);
  });

  it('ends an upload as failed when the app closes', async () => {
    const owner = await createTestStoreOwner();
    const { mediaStore, uploadVideo } = createFaultyMediaStore(() => new Promise(() => undefined));
    const { restartApp } = await postReel(owner, 'Interrupted', { mediaStore });
    await waitUntil(() => expect(uploadVideo).toHaveBeenCalled());

    await restartApp('/owner/reels');

    expect(await screen.findByText('The upload stopped before it finished.')).toBeOnTheScreen();
    await waitUntil(async () =>
      expect(await readStoreDocuments('reels', owner)).toMatchObject([{ status: 'failed' }]),
    );
  });

  it('aborts and removes a cancelled upload', async () => {
    const { mediaStore, uploadVideo } = createFaultyMediaStore(() => new Promise(() => undefined));
    await postReel(await createTestStoreOwner(), 'Cancelled', { mediaStore });
    await waitUntil(() => expect(uploadVideo).toHaveBeenCalled());

    await pressButton('Cancel upload');
    await pressButton('Discard reel');

    expect(await screen.findByText(/A short video of a product/)).toBeOnTheScreen();
    expect(uploadVideo.mock.calls[0]?.[1]?.signal?.aborted).toBe(true);
  });
});
