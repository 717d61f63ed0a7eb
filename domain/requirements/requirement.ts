import * as z from 'zod';

import { idSchema, mediaUrlSchema, timestampSchema } from '@/domain/documents/fields';
import { coordinatesSchema, getGeohash } from '@/domain/geo/coordinates';
import { radiusKmSchema } from '@/domain/geo/searchArea';
import { INITIAL_MODERATION_STATE, moderationFields } from '@/domain/moderation/moderationState';
import { categorySchema } from '@/domain/stores/category';
import type { Store } from '@/domain/stores/store';
import { DAY_MS } from '@/domain/time/durations';

import { distanceBandSchema, getDistanceBandKm } from './distanceBand';

export const REQUIREMENT_TEXT_MIN_LENGTH = 10;
export const REQUIREMENT_TEXT_MAX_LENGTH = 500;
export const REQUIREMENT_MAX_PHOTO_COUNT = 3;
export const MAX_ACTIVE_REQUIREMENT_COUNT = 10;
export const EXPIRY_OPTIONS_DAYS = [1, 3, 7] as const;
export const DEFAULT_EXPIRY_DAYS = 3;
export const ACTIVE_STATUSES: RequirementStatus[] = ['open', 'answered'];

/** About 100 m: the most that a store can learn by moving repeatedly across the radius. */
const POSITION_DECIMAL_COUNT = 3;

/** Has no underscore, which separates it from the store ID in the ID of an entry or a reply. */
export const requirementIdSchema = z.string().regex(/^[A-Za-z0-9]{1,40}$/);

const statusSchema = z.enum(['open', 'answered', 'closed', 'expired']);
export type RequirementStatus = z.infer<typeof statusSchema>;

/** The fields that the author enters. */
export const requirementFormSchema = z.object({
  text: z.string().trim().min(REQUIREMENT_TEXT_MIN_LENGTH).max(REQUIREMENT_TEXT_MAX_LENGTH),
  category: categorySchema,
  photoUrls: z.array(mediaUrlSchema).max(REQUIREMENT_MAX_PHOTO_COUNT),
  /** The one store to ask, or `null` to ask every store nearby. */
  storeId: idSchema.nullable(),
  expiryDays: z.literal(EXPIRY_OPTIONS_DAYS),
});
export type RequirementFormValues = z.infer<typeof requirementFormSchema>;

export const requirementDraftSchema = requirementFormSchema.extend({
  id: requirementIdSchema,
  ...coordinatesSchema.shape,
  radiusKm: radiusKmSchema,
});
export type RequirementDraft = z.infer<typeof requirementDraftSchema>;

export const requirementSchema = requirementDraftSchema.omit({ expiryDays: true }).extend({
  userId: idSchema,
  targetType: z.enum(['store', 'nearby']),
  storeName: z.string().nullable(),
  /** The target store's band at posting, so that moving the store reveals nothing more. */
  targetBandKm: distanceBandSchema.optional(),
  geohash: z.string(),
  status: statusSchema,
  replyStoreIds: z.array(idSchema),
  replyCount: z.number().int(),
  /** The number of inbox entries. It is still rising until `isFanOutComplete`. */
  reachedStoreCount: z.number().int(),
  isFanOutComplete: z.boolean(),
  ...moderationFields,
  expiresAt: timestampSchema,
  createdAt: timestampSchema,
});
export type Requirement = z.infer<typeof requirementSchema>;

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(POSITION_DECIMAL_COUNT));
}

export function buildNewRequirement(
  { expiryDays, ...draft }: RequirementDraft,
  { userId, targetStore, now }: { userId: string; targetStore: Store | null; now: number },
): Requirement {
  const position = { lat: roundDegrees(draft.lat), lng: roundDegrees(draft.lng) };
  return {
    ...draft,
    ...position,
    geohash: getGeohash(position),
    userId,
    targetType: targetStore ? 'store' : 'nearby',
    storeId: targetStore?.id ?? null,
    storeName: targetStore?.name ?? null,
    ...(targetStore && { targetBandKm: getDistanceBandKm(position, targetStore) }),
    status: 'open',
    replyStoreIds: [],
    replyCount: 0,
    reachedStoreCount: 0,
    isFanOutComplete: false,
    ...INITIAL_MODERATION_STATE,
    expiresAt: now + expiryDays * DAY_MS,
    createdAt: now,
  };
}

/** False when a retry returns the requirement that an earlier version of the form posted. */
export function matchesFormValues(
  requirement: Requirement,
  values: RequirementFormValues,
): boolean {
  return (
    requirement.text === values.text &&
    requirement.category === values.category &&
    requirement.storeId === values.storeId &&
    requirement.photoUrls.join() === values.photoUrls.join() &&
    requirement.expiresAt - requirement.createdAt === values.expiryDays * DAY_MS
  );
}

/** Returns the status at `now`, which the stored one follows only when the schedule has run. */
export function getRequirementStatus(
  { status, expiresAt }: Requirement,
  now: number,
): RequirementStatus {
  return ACTIVE_STATUSES.includes(status) && now >= expiresAt ? 'expired' : status;
}

/** Returns the status that the author sees: a moderator's decision overrides the others. */
export function getDisplayStatus(
  requirement: Requirement,
  now: number,
): RequirementStatus | 'hidden' {
  return requirement.moderationStatus === 'hidden'
    ? 'hidden'
    : getRequirementStatus(requirement, now);
}

export function isRequirementActive(requirement: Requirement, now: number): boolean {
  return ACTIVE_STATUSES.includes(getRequirementStatus(requirement, now));
}

/** Returns the fields that follow from `replyStoreIds`. An ended requirement keeps its status. */
export function getReplyState({
  status,
  replyStoreIds,
}: Requirement): Pick<Requirement, 'status' | 'replyCount'> {
  const replyCount = replyStoreIds.length;
  if (!ACTIVE_STATUSES.includes(status)) return { status, replyCount };
  return { status: replyCount > 0 ? 'answered' : 'open', replyCount };
}
