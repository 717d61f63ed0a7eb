import type { ListingTarget } from '@/domain/listings/listing';
import type { ReactionKind } from '@/domain/reactions/reaction';
import { HOUR_MS } from '@/domain/time/durations';
import { setFollow } from '@/functions/src/follows/setFollow';
import type { ServerContext } from '@/functions/src/platform/admin';
import { setReaction } from '@/functions/src/reactions/setReaction';

import { OWNER_STORE_ID } from './city';
import type { SampleCity } from './sampleCity';

const FOLLOWED_STORE_IDS = ['indigoLoom', OWNER_STORE_ID, 'peakOutdoor'];

/** The shopper's saves, last saved first. One of the offers has expired. */
const SAVED_TARGETS: ListingTarget[] = [
  { type: 'product', sourceId: 'strideSportsProduct1' },
  { type: 'offer', sourceId: 'indigoLoomOffer1' },
  { type: 'store', sourceId: OWNER_STORE_ID },
  { type: 'offer', sourceId: 'strideSportsOffer2' },
  { type: 'product', sourceId: 'peakOutdoorProduct2' },
];

function addReaction(
  context: ServerContext,
  userId: string,
  kind: ReactionKind,
  { type, sourceId }: ListingTarget,
): Promise<unknown> {
  const input = { kind, targetType: type, targetId: sourceId, isActive: true };
  return setReaction({ ...context, userId }, input);
}

async function seedShopperEngagement(context: ServerContext, userId: string): Promise<void> {
  for (const storeId of FOLLOWED_STORE_IDS) {
    await setFollow({ ...context, userId }, { storeId, isFollowing: true });
  }
  await Promise.all(
    SAVED_TARGETS.map((target, index) =>
      addReaction({ ...context, now: context.now - index * HOUR_MS }, userId, 'save', target),
    ),
  );
}

/** Makes the user follow the store and like its first product. */
async function seedFollower(
  context: ServerContext,
  userId: string,
  storeId: string,
): Promise<void> {
  await setFollow({ ...context, userId }, { storeId, isFollowing: true });
  await addReaction(context, userId, 'like', { type: 'product', sourceId: `${storeId}Product1` });
}

/** Adds follows, likes and saves through the real handlers, so that every count is consistent. */
export async function seedEngagement(context: ServerContext, city: SampleCity): Promise<void> {
  await seedShopperEngagement(context, city.shopper.id);
  await Promise.all(
    city.owners.map(({ id }, index) =>
      seedFollower(context, id, index % 3 === 0 ? 'strideSports' : OWNER_STORE_ID),
    ),
  );
}
