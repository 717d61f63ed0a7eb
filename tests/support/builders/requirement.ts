import { getGeohash } from '@/domain/geo/coordinates';
import type { Notification } from '@/domain/notifications/notification';
import { getEntryId, type InboxEntry } from '@/domain/requirements/inboxEntry';
import type { Reply } from '@/domain/requirements/reply';
import {
  buildNewRequirement,
  type Requirement,
  type RequirementDraft,
} from '@/domain/requirements/requirement';

import { buildStore } from './store';

/** By default it is for the category and at the position of `buildStore()`. */
export function buildRequirementDraft(overrides: Partial<RequirementDraft> = {}): RequirementDraft {
  const { lat, lng, category } = buildStore();
  return {
    id: 'requirement',
    text: 'Eggless chocolate cake for this evening',
    category,
    photoUrls: [],
    storeId: null,
    expiryDays: 3,
    lat,
    lng,
    radiusKm: 5,
    ...overrides,
  };
}

export function buildRequirement(overrides: Partial<Requirement> = {}): Requirement {
  const author = { userId: 'shopper', targetStore: null, now: Date.now() };
  const requirement = { ...buildNewRequirement(buildRequirementDraft(), author), ...overrides };
  return { ...requirement, geohash: getGeohash(requirement) };
}

export function buildInboxEntry(overrides: Partial<InboxEntry> = {}): InboxEntry {
  const { requirementId = 'requirement', storeId = 'store' } = overrides;
  const { text, category, photoUrls, targetType, expiresAt, createdAt } = buildRequirement();
  return {
    id: getEntryId(requirementId, storeId),
    requirementId,
    storeId,
    text,
    category,
    photoUrls,
    targetType,
    distanceBandKm: 1,
    isActive: true,
    isReplied: false,
    isDismissed: false,
    expiresAt,
    createdAt,
    ...overrides,
  };
}

export function buildReply(overrides: Partial<Reply> = {}): Reply {
  const { requirementId = 'requirement', storeId = 'store' } = overrides;
  return {
    id: getEntryId(requirementId, storeId),
    requirementId,
    storeId,
    message: 'We can have one ready by six.',
    price: 850,
    currency: 'INR',
    availability: 'in_stock',
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildReplyNotification(): Notification {
  const { id, requirementId, storeId, message, createdAt } = buildReply();
  const { name, category } = buildStore();
  return {
    id: `reply_${id}`,
    kind: 'reply',
    userId: 'shopper',
    storeId,
    storeName: name,
    category,
    requirementId,
    text: message,
    isRead: false,
    createdAt,
  };
}
