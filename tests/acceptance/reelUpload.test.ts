import { screen } from '@testing-library/react-native';

import { setFollow } from '@/api/follows/follows';
import { createMemoryMediaStore } from '@/dev/standIns/memoryMediaStore';
import { videoPickerStandIn } from '@/dev/standIns/videoStandIns';
import { RefusalError } from '@/domain/refusal';
import type { VideoPicker } from '@/services/video/types';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { fillField, pressButton } from '@/tests/support/interactions';
import { writeReelListings } from '@/tests/support/reelListings';
import { renderApp } from '@/tests/support/renderApp';
import {
  createTestStoreOwner,
  createTestUser,
  type TestStoreOwner,
} from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

async function postReel(owner: TestStoreOwner, caption: string, services = {}) {
  const app = await renderApp({ signedInAs: owner, path: '/owner/reels', services });
  await pressButton('New reel');
  await pressButton('Choose video');
  await screen.findByRole('button', { name: 'Play preview' });
  await fillField('Caption', caption);
  await pressButton('Post reel');
  return app;
}

async function readStoreDocuments(collectionName: string, { store }: TestStoreOwner) {
  const { docs } = await getAdminFirestore()
    .collection(collectionName)
    .where('storeId', '==', store.id)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

/** A media store whose first video upload runs `uploadFirstVideo` instead. */
function createFaultyMediaStore(uploadFirstVideo: () => Promise<never>) {
  const mediaStore = createMemoryMediaStore();
  const uploadVideo = jest.fn(mediaStore.uploadFile).mockImplementationOnce(uploadFirstVideo);
  const uploadFile: typeof mediaStore.uploadFile = (file, options) =>
    (file.kind === 'video' ? uploadVideo : mediaStore.uploadFile)(file, options);
  return { mediaStore: { ...mediaStore, uploadFile }, uploadVideo };
}

it('11. Follow ordering: a followed store’s reel comes ahead of non-followed reels', async () => {
  const owner = await createTestStoreOwner();
  const { location } = owner;
  const shopper = await createTestUser({ location });
  await setFollow(shopper.backend, owner.store.id, true);
  await postReel(owner, 'From the followed store');
  await screen.findByText('Live');
  await waitUntil(async () =>
    expect(await readStoreDocuments('listings', owner)).toContainEqual(
      expect.objectContaining({ type: 'reel' }),
    ),
  );
  await writeReelListings((await createTestStoreOwner({ location })).store, 2);

  await renderApp({ signedInAs: shopper, path: '/reels' });

  await screen.findByText('From the followed store');
  const captions = screen.getAllByText(/^(From the followed|Clip)/, {
    includeHiddenElements: true,
  });
  expect(captions.map(({ props }) => props.children)).toEqual([
    'From the followed store',
    'Clip 0',
    'Clip 1',
  ]);
});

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
