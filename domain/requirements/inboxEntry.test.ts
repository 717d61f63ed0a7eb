import { KM_PER_DEGREE } from '@/domain/geo/coordinates';
import type { Store } from '@/domain/stores/store';
import { buildRequirement, buildRequirementDraft } from '@/tests/support/builders/requirement';
import { buildStore } from '@/tests/support/builders/store';

import { getExpectedEntry, reachesStore } from './inboxEntry';
import { buildNewRequirement } from './requirement';

const NEARBY = buildRequirement({ radiusKm: 5 });
const TARGETED = buildRequirement({ targetType: 'store', storeId: 'store' });

function buildStoreAt(distanceKm: number, overrides: Partial<Store> = {}): Store {
  const position = { lat: NEARBY.lat + distanceKm / KM_PER_DEGREE, lng: NEARBY.lng };
  return buildStore({ ...position, ...overrides });
}

describe('reachesStore', () => {
  it.each([
    [4.999, true],
    [5.001, false],
  ])('for a 5 km requirement and a store %d km away is %s', (distanceKm, isExpected) => {
    expect(reachesStore(NEARBY, buildStoreAt(distanceKm), [])).toBe(isExpected);
  });

  it('reaches the targeted store at any distance and in any category', () => {
    expect(reachesStore(TARGETED, buildStoreAt(100, { category: 'fashion' }), [])).toBe(true);
  });

  it.each([NEARBY, TARGETED])("skips the author's store for target $targetType", (requirement) => {
    const store = buildStoreAt(0, { ownerId: requirement.userId });

    expect(reachesStore(requirement, store, [])).toBe(false);
  });
});

describe('getExpectedEntry', () => {
  const state = { requirement: TARGETED, blockedStoreIds: [], storedEntry: null, now: 0 };

  it.each([
    [0, 1],
    [1.1, 3],
    [24.9, 25],
    [25.1, null],
  ])('reports %d km as the band %s', (distanceKm, expectedBandKm) => {
    const entry = getExpectedEntry({ ...state, store: buildStoreAt(distanceKm) });

    expect(entry?.distanceBandKm).toBe(expectedBandKm);
  });

  it('keeps the band of a targeted store that moves after the posting', () => {
    const requirement = buildNewRequirement(buildRequirementDraft(), {
      userId: 'shopper',
      targetStore: buildStoreAt(2),
      now: 0,
    });

    const entry = getExpectedEntry({ ...state, requirement, store: buildStoreAt(0) });

    expect(entry?.distanceBandKm).toBe(3);
  });

  it('creates no entry once expiresAt has passed', () => {
    const entry = getExpectedEntry({ ...state, store: buildStoreAt(0), now: TARGETED.expiresAt });

    expect(entry).toBeNull();
  });
});
