import { getEntryId } from '@/domain/requirements/inboxEntry';
import type { Reply } from '@/domain/requirements/reply';
import { DEFAULT_EXPIRY_DAYS } from '@/domain/requirements/requirement';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { getNotificationReference } from '@/functions/src/notifications/writeNotification';
import type { ServerContext } from '@/functions/src/platform/admin';
import { createRequirement } from '@/functions/src/requirements/createRequirement';
import { syncReply } from '@/functions/src/requirements/syncReply';
import { syncRequirement } from '@/functions/src/requirements/syncRequirement';

import { CITY_CENTER } from './city';
import { createIllustration } from './illustrations';
import type { SampleCity } from './sampleCity';
import { SAMPLE_REQUIREMENTS, type SampleRequirement } from './sampleRequirements';
import { writeDocuments } from './writeDocuments';

const REPLY_INTERVAL_MS = 14 * MINUTE_MS;

/** `context.now` is the time of posting. */
async function postSample(
  context: ServerContext,
  city: SampleCity,
  sample: SampleRequirement,
): Promise<void> {
  const { id, text, category, authorStoreId, emoji } = sample;
  const user = city.owners.find(({ storeId }) => storeId === authorStoreId) ?? city.shopper;
  const { lat, lng } = city.stores.find((store) => store.id === authorStoreId) ?? CITY_CENTER;
  await createRequirement(
    { ...context, user, userId: user.id, isModerator: false },
    {
      id,
      text,
      category,
      photoUrls: emoji ? [await createIllustration(emoji, category)] : [],
      storeId: sample.storeId ?? null,
      expiryDays: sample.expiryDays ?? DEFAULT_EXPIRY_DAYS,
      lat,
      lng,
      radiusKm: user.radiusKm,
    },
  );
  await syncRequirement(context, id);
}

async function seedReplies(context: ServerContext, sample: SampleRequirement): Promise<void> {
  const replies = (sample.replies ?? []).map(
    ([storeId, price, availability, message], index): Reply => {
      const createdAt = context.now + (index + 1) * REPLY_INTERVAL_MS;
      return {
        id: getEntryId(sample.id, storeId),
        requirementId: sample.id,
        storeId,
        message,
        price,
        currency: 'INR',
        availability,
        createdAt,
        updatedAt: createdAt,
      };
    },
  );
  await writeDocuments(context.firestore, 'replies', replies);
  for (const reply of replies) {
    await syncReply(context, reply);
    // The owner has seen what they answered, and the author what they went on to close.
    const readKinds = sample.finalState
      ? (['requirement', 'reply'] as const)
      : (['requirement'] as const);
    for (const kind of readKinds) {
      await getNotificationReference(context.firestore, kind, reply.id).update({ isRead: true });
    }
  }
}

/** Posts requirements in every state through the real handlers, each at its own past time. */
export async function seedRequirements(context: ServerContext, city: SampleCity): Promise<void> {
  for (const sample of SAMPLE_REQUIREMENTS) {
    const postingContext = { ...context, now: context.now - sample.ageHours * HOUR_MS };
    await postSample(postingContext, city, sample);
    await seedReplies(postingContext, sample);
    if (!sample.finalState) continue;
    await context.firestore.collection('requirements').doc(sample.id).update(sample.finalState);
    await syncRequirement(context, sample.id);
  }
}
