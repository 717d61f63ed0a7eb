import { INITIAL_MODERATION_STATE } from '@/domain/moderation/moderationState';
import type { Reel } from '@/domain/reels/reel';

export function buildReel(overrides: Partial<Reel> = {}): Reel {
  const now = Date.now();
  return {
    id: 'reel',
    storeId: 'store',
    videoUrl: 'https://media.example/reel.mp4',
    thumbUrl: null,
    caption: 'Fresh out of the oven',
    kind: 'update',
    linkedListingId: null,
    likeCount: 0,
    status: 'live',
    ...INITIAL_MODERATION_STATE,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}
