import { getGeohash } from '@/domain/geo/coordinates';
import { INITIAL_MODERATION_STATE } from '@/domain/moderation/moderationState';
import type { Store } from '@/domain/stores/store';

export function buildStore(overrides: Partial<Store> = {}): Store {
  const { lat = 12.9716, lng = 77.5946 } = overrides;
  return {
    id: 'store',
    ownerId: 'owner',
    name: 'Corner Bakery',
    category: 'food',
    description: 'Bread and pastries, baked every morning.',
    address: '12 Market Road',
    lat,
    lng,
    geohash: getGeohash({ lat, lng }),
    phone: null,
    hours: 'Mo-Su 09:00-21:00',
    currency: 'INR',
    timeZone: 'Asia/Kolkata',
    coverUrl: null,
    followerCount: 0,
    status: 'active',
    ...INITIAL_MODERATION_STATE,
    createdAt: Date.now(),
    ...overrides,
  };
}
