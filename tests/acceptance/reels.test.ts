import { fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions } from 'react-native';

import { setFollow } from '@/api/follows/follows';
import { setReaction } from '@/api/reactions/reactions';
import { writeDocuments } from '@/dev/seed/writeDocuments';
import { createMemoryMediaStore } from '@/dev/standIns/memoryMediaStore';
import { VerticalPagerStandIn } from '@/dev/standIns/VerticalPagerStandIn';
import { videoPickerStandIn, VideoPlayerStandIn } from '@/dev/standIns/videoStandIns';
import { buildReelListing } from '@/domain/listings/buildListing';
import { addIndexFields } from '@/domain/listings/indexFields';
import { RefusalError } from '@/domain/refusal';
import type { Store } from '@/domain/stores/store';
import type { VideoPicker, VideoPlayerProps } from '@/services/video/types';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { buildReel } from '@/tests/support/builders/reel';
import { fillField, pressButton } from '@/tests/support/interactions';
import { setNetworkType } from '@/tests/support/mocks/network';
import { renderApp } from '@/tests/support/renderApp';
import {
  createTestStoreOwner,
  createTestUser,
  type TestStoreOwner,
} from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

const getPlayers = () =>
  screen.UNSAFE_queryAllByType(VideoPlayerStandIn).map(({ props }) => props as VideoPlayerProps);
const getPlayingUris = () => getPlayers().flatMap(({ isPlaying, uri }) => (isPlaying ? uri : []));
const waitForPlayback = (...uris: string[]) =>
  waitUntil(() => expect(getPlayingUris()).toEqual(uris));

function swipeTo(index: number): void {
  const contentOffset = { y: index * Dimensions.get('window').height };
  fireEvent.scroll(screen.getByLabelText(/Swipe up/), { nativeEvent: { contentOffset } });
}

function setAppState(state: AppStateStatus): void {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  calls.filter(([type]) => type === 'change').forEach(([, listener]) => listener(state));
}

/** Writes the listings of `0.mp4`, `1.mp4` and so on, newest first, without waiting for triggers. */
function writeReelListings(store: Store, count: number): Promise<void> {
  const now = Date.now();
  const listings = Array.from({ length: count }, (_, index) => {
    const fields = {
      id: `${store.id}${index}`,
      videoUrl: `${index}.mp4`,
      caption: `Clip ${index}`,
    };
    const reel = buildReel({ ...fields, createdAt: now - index });
    return addIndexFields(buildReelListing(reel, store)!, '');
  });
  return writeDocuments(getAdminFirestore(), 'listings', listings);
}

async function openFeed(reelCount: number) {
  const { store, location } = await createTestStoreOwner();
  await writeReelListings(store, reelCount);
  const app = await renderApp({ signedInAs: await createTestUser({ location }), path: '/reels' });
  await screen.findByText('Clip 0');
  return app;
}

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

it('Follow ordering: a followed store’s reel comes ahead of non-followed reels', async () => {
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

it('re-renders only the liked reel, and neither the pager nor the next reel', async () => {
  const { store, location } = await createTestStoreOwner();
  const shopper = await createTestUser({ location });
  const sourceId = `${store.id}0`;
  await writeReelListings(store, 3);
  const reel = buildReel({ id: sourceId, storeId: store.id, videoUrl: '0.mp4' });
  await writeDocuments(getAdminFirestore(), 'reels', [reel]);
  await setReaction(shopper.backend, 'save', { type: 'reel', sourceId }, true);
  const services = {
    VerticalPager: jest.fn(VerticalPagerStandIn),
    VideoPlayer: jest.fn(VideoPlayerStandIn),
  };
  await renderApp({ signedInAs: shopper, path: '/reels', services });
  // One query loads the reactions of every mounted reel, so nothing is loading after this.
  await screen.findByText('Saved');
  await waitUntil(() => screen.UNSAFE_getByProps({ uri: '0.mp4', isPlaying: true }));
  services.VerticalPager.mockClear();
  services.VideoPlayer.mockClear();

  await pressButton('Like');

  const storedReel = getAdminFirestore().doc(`reels/${sourceId}`);
  await waitUntil(async () => expect((await storedReel.get()).get('likeCount')).toBe(1));
  await screen.findByRole('button', { name: 'Like, 1 like', selected: true });
  const renderedUris = services.VideoPlayer.mock.calls.map(([{ uri }]) => uri);
  expect(new Set(renderedUris)).toEqual(new Set(['0.mp4']));
  expect(services.VerticalPager).not.toHaveBeenCalled();
});

describe('playback', () => {
  it('keeps at most 3 players through 30 reels, and then shows the end', async () => {
    await openFeed(30);

    for (let index = 0; index < 30; index += 1) {
      swipeTo(index);
      await waitForPlayback(`${index}.mp4`);
      expect(getPlayers().length).toBeLessThanOrEqual(3);
    }
    swipeTo(30);

    expect(await screen.findByText(/That’s every reel within/)).toBeOnTheScreen();
  });

  it('releases every player when the user leaves the tab', async () => {
    await openFeed(2);
    await waitForPlayback('0.mp4');

    fireEvent.press(screen.getByRole('tab', { name: 'Bills' }));

    await waitUntil(() => expect(getPlayers()).toEqual([]));
  });

  it('plays nothing while the app is in the background', async () => {
    await openFeed(2);
    await waitForPlayback('0.mp4');

    setAppState('background');
    await waitForPlayback();

    setAppState('active');
    await waitForPlayback('0.mp4');
  });

  it('loads only the tapped reel on mobile data', async () => {
    setNetworkType('CELLULAR');
    await openFeed(2);
    await screen.findByText(/Tap to play/);
    expect(getPlayers()).toEqual([]);

    await pressButton('Play');

    await waitUntil(() => expect(getPlayers()).toMatchObject([{ uri: '0.mp4', isPlaying: true }]));
  });

  it('pauses on a tap', async () => {
    await openFeed(1);

    await pressButton('Pause');

    await waitUntil(() => expect(getPlayers()).toMatchObject([{ isPlaying: false }]));
  });

  it('likes on a double tap, and keeps playing', async () => {
    const { store, location } = await createTestStoreOwner();
    const reel = buildReel({ id: store.id, storeId: store.id });
    await writeDocuments(getAdminFirestore(), 'reels', [reel]);
    await renderApp({ signedInAs: await createTestUser({ location }), path: `/reel/${reel.id}` });
    const video = await screen.findByRole('button', { name: 'Pause' });

    fireEvent.press(video);
    fireEvent.press(video);

    await waitUntil(async () =>
      expect((await getAdminFirestore().doc(`reels/${reel.id}`).get()).get('likeCount')).toBe(1),
    );
    expect(getPlayingUris()).toEqual([reel.videoUrl]);
  });

  it('loads a failed video again on retry', async () => {
    await openFeed(1);
    // The stand-in reports `ready` from an effect, which can follow the first error.
    await waitUntil(() => {
      getPlayers()[0]?.onStatusChange?.('error');
      expect(screen.getByText('This video didn’t load')).toBeOnTheScreen();
    });

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('starts muted, and remembers an unmute after a restart', async () => {
    const { restartApp } = await openFeed(1);
    await waitUntil(() => expect(getPlayers()).toMatchObject([{ isMuted: true }]));

    await pressButton('Unmute');
    await restartApp('/reels');

    await waitUntil(() => expect(getPlayers()).toMatchObject([{ isMuted: false }]));
  });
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
