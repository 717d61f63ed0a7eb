import { fireEvent, screen } from '@testing-library/react-native';

import { setFollow } from '@/api/follows/follows';
import { setReaction } from '@/api/reactions/reactions';
import { MINUTE_MS } from '@/domain/time/durations';
import { installAdjustableClock, pressWhenShown } from '@/tests/support/adjustableClock';
import {
  getShopNames,
  refusedLocation,
  WITHOUT_LOCATION,
  writeStore,
} from '@/tests/support/discoverScreens';
import { pressButton } from '@/tests/support/interactions';
import { publishOffer } from '@/tests/support/listings';
import { writeReelListings } from '@/tests/support/reelListings';
import { postReel, readStoreDocuments } from '@/tests/support/reelScreens';
import { renderApp } from '@/tests/support/renderApp';
import { openSearchNearStore, submitSearch } from '@/tests/support/searchScreens';
import { fillRequiredStoreFields } from '@/tests/support/storeScreens';
import { FIXED_MODEL_TEXT, HANGING_MODEL_TEXT } from '@/tests/support/testLanguageModel';
import { createTestLocation, moveNorth } from '@/tests/support/testLocations';
import { createTestStoreOwner, createTestUser } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

it('1. New user, location refused: shows the stores within 5 km of a point set on the map', async () => {
  const point = await createTestLocation();
  await writeStore('Edge Shop', moveNorth(point, 4.9));
  await writeStore('Near Shop', moveNorth(point, -0.3));
  await writeStore('Outside Shop', moveNorth(point, 5.1));
  await writeStore('Hidden Shop', point, { status: 'hidden' });
  const signedInAs = await createTestUser(WITHOUT_LOCATION);
  await renderApp({ signedInAs, services: { deviceLocation: refusedLocation } });

  await pressButton('Use my current location');
  await screen.findByText(/Location access is off/);
  const viewport = { center: point, widthKm: 10, heightKm: 10 };
  fireEvent(screen.getByLabelText('Map'), 'viewportChange', viewport);
  await screen.findByText('Pinned location');
  await pressButton('Use this location');

  await screen.findByText('Near Shop');
  expect(getShopNames()).toEqual(['Near Shop', 'Edge Shop']);
});

it('2. Store creation: the My Store tab appears and the store is visible 2 km away but not 30 km away', async () => {
  const owner = await createTestUser();
  const nearShopper = await createTestUser({ location: moveNorth(owner.location, 2) });
  const farShopper = await createTestUser({
    location: moveNorth(owner.location, 30),
    radiusKm: 25,
  });
  await renderApp({ signedInAs: owner });
  await screen.findByRole('tab', { name: 'Discover' });
  expect(screen.queryByRole('tab', { name: 'My Store' })).not.toBeOnTheScreen();

  await pressButton('Profile');
  await pressButton('Create store');
  await fillRequiredStoreFields('Morning Loaf');
  await pressButton('Create my store');

  expect(await screen.findByRole('tab', { name: 'My Store', selected: true })).toBeOnTheScreen();
  await renderApp({ signedInAs: nearShopper });
  expect(await screen.findByText('Morning Loaf')).toBeOnTheScreen();
  await renderApp({ signedInAs: farShopper });
  expect(await screen.findByText(/No stores within/)).toBeOnTheScreen();
});

it('3. Offer expiry: an offer whose endsAt is one minute from now is gone from Discover after it passes, and shows as expired in Saved', async () => {
  const { store, location } = await createTestStoreOwner();
  const shopper = await createTestUser({ location: moveNorth(location, 1) });
  installAdjustableClock();
  await publishOffer(store, { discountText: 'Half price', endsAt: Date.now() + MINUTE_MS });
  await setReaction(shopper.backend, 'save', { type: 'offer', sourceId: store.id }, true);
  await renderApp({ signedInAs: shopper });
  // Once in the offers strip, and once as the store card's badge.
  await waitUntil(() => expect(screen.queryAllByText('Half price').length).toBe(2));

  jest.advanceTimersByTime(MINUTE_MS);

  await waitUntil(() => expect(screen.queryAllByText('Half price').length).toBe(0));
  await pressWhenShown('Profile');
  await pressWhenShown('Saved');
  await waitUntil(() => screen.getByRole('button', { name: /^Half price .* Expired$/ }));
});

it('4. AI search: "running shoes under 3000" shows the product under Products', async () => {
  await openSearchNearStore();

  await submitSearch(FIXED_MODEL_TEXT);

  await screen.findByText('Refined by AI');
  await pressButton('See all Products');
  expect(await screen.findByText('Blue running shoes')).toBeOnTheScreen();
  expect(screen.queryByText('Carbon running shoes')).not.toBeOnTheScreen();
});

it('5. AI fallback: a timeout leaves keyword results with the fallback notice', async () => {
  await openSearchNearStore();

  await submitSearch(HANGING_MODEL_TEXT);

  expect(await screen.findByText('AI unavailable · showing keyword matches')).toBeOnTheScreen();
  expect(await screen.findByText('Blue running shoes')).toBeOnTheScreen();
});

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
