import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { type Change, onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import {
  closeRequirementEndpoint,
  createRequirementEndpoint,
  widenRequirementEndpoint,
} from '@/domain/requirements/endpoints';
import { ACTIVE_STATUSES } from '@/domain/requirements/requirement';

import { createServerContext } from '../platform/admin';
import { defineCallable } from '../platform/callable';
import { closeRequirement } from './closeRequirement';
import { createRequirement } from './createRequirement';
import { expireRequirements } from './expireRequirements';
import { syncReply } from './syncReply';
import { syncRequirement } from './syncRequirement';
import { syncStoreInbox } from './syncStoreInbox';
import { widenRequirement } from './widenRequirement';

const TRIGGER_OPTIONS = { retry: true, timeoutSeconds: 540 };
const STORE_REACH_FIELDS = ['lat', 'lng', 'category', 'status', 'moderationStatus'];

/** A creation and a deletion change every field. */
function changesAnyField({ before, after }: Change<DocumentSnapshot>, names: string[]): boolean {
  return names.some((name) => before.get(name) !== after.get(name));
}

function changesReach(change: Change<DocumentSnapshot>): boolean {
  const isActive = (snapshot: DocumentSnapshot): boolean =>
    ACTIVE_STATUSES.includes(snapshot.get('status'));
  return (
    isActive(change.before) !== isActive(change.after) ||
    changesAnyField(change, ['radiusKm', 'moderationStatus'])
  );
}

export const requirementFunctions = {
  createRequirement: defineCallable(createRequirementEndpoint, createRequirement),
  closeRequirement: defineCallable(closeRequirementEndpoint, closeRequirement),
  widenRequirement: defineCallable(widenRequirementEndpoint, widenRequirement),

  syncRequirement: onDocumentWritten(
    { ...TRIGGER_OPTIONS, document: 'requirements/{requirementId}' },
    async ({ data, params }) => {
      if (!data || !changesReach(data)) return;
      await syncRequirement(createServerContext(), params.requirementId);
    },
  ),
  syncReply: onDocumentWritten(
    { ...TRIGGER_OPTIONS, document: 'replies/{replyId}' },
    async ({ data }) => {
      const reply = data?.after.data() ?? data?.before.data();
      if (!reply) return;
      const { requirementId, storeId } = reply;
      await syncReply(createServerContext(), { requirementId, storeId });
    },
  ),
  syncStoreInbox: onDocumentWritten(
    { ...TRIGGER_OPTIONS, document: 'stores/{storeId}' },
    async ({ data, params }) => {
      if (!data || !changesAnyField(data, STORE_REACH_FIELDS)) return;
      await syncStoreInbox(createServerContext(), params.storeId);
    },
  ),

  expireRequirements: onSchedule('every 5 minutes', () =>
    expireRequirements(createServerContext()),
  ),
};
