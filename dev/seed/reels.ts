import { getListingId } from '@/domain/listings/listing';
import { INITIAL_MODERATION_STATE } from '@/domain/moderation/moderationState';
import { buildReaction } from '@/domain/reactions/reaction';
import type { Reel } from '@/domain/reels/reel';
import { HOUR_MS } from '@/domain/time/durations';
import type { ServerContext } from '@/functions/src/platform/admin';

import type { SampleCity } from './sampleCity';
import { SAMPLE_REEL_PATH, SAMPLE_REELS, type SampleReel } from './sampleReels';
import { writeDocuments } from './writeDocuments';

function buildSampleReel(sample: SampleReel, index: number, now: number): Reel {
  const { storeId, emoji, caption, link } = sample;
  const linkType = link?.startsWith('Offer') ? 'offer' : 'product';
  const createdAt = now - (1 + index * index) * HOUR_MS;
  return {
    id: `sampleReel${index + 1}`,
    storeId,
    videoUrl: `${SAMPLE_REEL_PATH}/${emoji}.mp4`,
    thumbUrl: `${SAMPLE_REEL_PATH}/${emoji}.jpg`,
    caption,
    kind: link ? linkType : 'update',
    linkedListingId: link ? getListingId(linkType, storeId + link) : null,
    likeCount: (index * 31) % 37,
    status: 'live',
    ...INITIAL_MODERATION_STATE,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Writes the sample reels, and for each like a reaction from one of the city's owners. */
export async function seedReels(
  { firestore, now }: ServerContext,
  city: SampleCity,
): Promise<void> {
  const reels = SAMPLE_REELS.map((sample, index) => buildSampleReel(sample, index, now));
  const likes = reels.flatMap(({ id: targetId, likeCount }) =>
    city.owners
      .slice(0, likeCount)
      .map(({ id }) => buildReaction(id, { kind: 'like', targetType: 'reel', targetId }, now)),
  );
  await writeDocuments(firestore, 'reels', reels);
  await writeDocuments(firestore, 'reactions', likes);
}
