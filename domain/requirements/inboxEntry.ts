import * as z from 'zod';

import { idSchema } from '@/domain/documents/fields';
import { getDistanceKm } from '@/domain/geo/coordinates';
import { isStoreVisible, type Store } from '@/domain/stores/store';

import { distanceBandSchema, getDistanceBandKm } from './distanceBand';
import { isRequirementActive, type Requirement, requirementSchema } from './requirement';

/** What one store sees of a requirement. No field identifies or locates the author. */
export const inboxEntrySchema = requirementSchema
  .pick({
    text: true,
    category: true,
    photoUrls: true,
    targetType: true,
    expiresAt: true,
    createdAt: true,
  })
  .extend({
    id: idSchema,
    requirementId: idSchema,
    storeId: idSchema,
    distanceBandKm: distanceBandSchema,
    /** False once the requirement is stored as closed or expired. */
    isActive: z.boolean(),
    isReplied: z.boolean(),
    isDismissed: z.boolean(),
  });
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

export const INBOX_FILTERS = ['pending', 'replied', 'dismissed'] as const;
export type InboxFilter = (typeof INBOX_FILTERS)[number];

/** Returns the ID of the store's inbox entry, which is also the ID of its reply. */
export function getEntryId(requirementId: string, storeId: string): string {
  return `${requirementId}_${storeId}`;
}

export function isEntryActive(entry: InboxEntry, now: number): boolean {
  return entry.isActive && now < entry.expiresAt;
}

/** The inbox rule. `blockedStoreIds` are those of the requirement's author. */
export function reachesStore(
  requirement: Requirement,
  store: Store,
  blockedStoreIds: string[],
): boolean {
  if (store.ownerId === requirement.userId) return false;
  if (!isStoreVisible(store) || blockedStoreIds.includes(store.id)) return false;
  if (requirement.targetType === 'store') return requirement.storeId === store.id;
  return (
    store.category === requirement.category &&
    getDistanceKm(requirement, store) <= requirement.radiusKm
  );
}

export interface EntryState {
  requirement: Requirement;
  store: Store;
  blockedStoreIds: string[];
  storedEntry: InboxEntry | null;
  now: number;
}

/** Returns the entry that `store` should have, or `null` for none. An answered entry stays. */
export function getExpectedEntry(state: EntryState): InboxEntry | null {
  const { requirement, store, blockedStoreIds, storedEntry, now } = state;
  if (requirement.moderationStatus === 'hidden') return null;

  const isActive = isRequirementActive(requirement, now);
  const isReplied = requirement.replyStoreIds.includes(store.id);
  if (storedEntry && !isActive) return { ...storedEntry, isActive, isReplied };
  if (!isReplied && !(isActive && reachesStore(requirement, store, blockedStoreIds))) return null;

  const { targetBandKm: distanceBandKm = getDistanceBandKm(requirement, store) } = requirement;
  return {
    id: getEntryId(requirement.id, store.id),
    requirementId: requirement.id,
    storeId: store.id,
    text: requirement.text,
    category: requirement.category,
    photoUrls: requirement.photoUrls,
    targetType: requirement.targetType,
    distanceBandKm,
    isActive,
    isReplied,
    isDismissed: storedEntry?.isDismissed ?? false,
    expiresAt: requirement.expiresAt,
    createdAt: requirement.createdAt,
  };
}
