import { fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions } from 'react-native';

import { setReaction } from '@/api/reactions/reactions';
import { writeDocuments } from '@/dev/seed/writeDocuments';
import { VerticalPagerStandIn } from '@/dev/standIns/VerticalPagerStandIn';
import { VideoPlayerStandIn } from '@/dev/standIns/videoStandIns';
import type { VideoPlayerProps } from '@/services/video/types';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { buildReel } from '@/tests/support/builders/reel';
import { pressButton } from '@/tests/support/interactions';
import { setNetworkType } from '@/tests/support/mocks/network';
import { writeReelListings } from '@/tests/support/reelListings';
import { renderApp } from '@/tests/support/renderApp';
import { createTestStoreOwner, createTestUser } from '@/tests/support/testUsers';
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

async function openFeed(reelCount: number) {
  const { store, location } = await createTestStoreOwner();
  await writeReelListings(store, reelCount);
  const app = await renderApp({ signedInAs: await createTestUser({ location }), path: '/reels' });
  await screen.findByText('Clip 0');
  return app;
}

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

it('says that the user reported a reel when its link is opened', async () => {
  const { store, location } = await createTestStoreOwner();
  const reel = buildReel({ id: store.id, storeId: store.id });
  await writeDocuments(getAdminFirestore(), 'reels', [reel]);
  const shopper = await createTestUser({ location, reportedContentIds: [`reel_${reel.id}`] });

  await renderApp({ signedInAs: shopper, path: `/reel/${reel.id}` });

  expect(await screen.findByText('You reported this')).toBeOnTheScreen();
});
