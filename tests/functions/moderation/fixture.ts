import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import type { Resolution } from '@/domain/moderation/moderationCase';
import { getContentId, type ReportReason, type ReportTarget } from '@/domain/moderation/report';
import { reportContent } from '@/functions/src/moderation/reportContent';
import { resolveReport } from '@/functions/src/moderation/resolveReport';
import { resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildOffer } from '@/tests/support/builders/offer';
import { buildProduct } from '@/tests/support/builders/product';
import { buildReel } from '@/tests/support/builders/reel';
import { buildInboxEntry, buildRequirement } from '@/tests/support/builders/requirement';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import { writeDocument } from '@/tests/support/documents';
import { createHandlerContext } from '@/tests/support/handlerContext';

export const PRODUCT = { targetType: 'product', targetId: 'product' } as const;
export const REQUIREMENT = { targetType: 'requirement', targetId: 'requirement' } as const;
export const TARGETS = (['store', 'product', 'offer', 'reel', 'requirement'] as const).map(
  (type) => ({
    targetType: type,
    targetId: type,
  }),
);
export const HIDE_PRODUCT = { ...PRODUCT, action: 'hide', reason: 'illegal' } as const;
export const REPORTER = buildUser({ id: 'reporter', storeId: 'recipient' });

export let firestore: Firestore;

export function sendReport(
  target: ReportTarget,
  user = REPORTER,
  reason: ReportReason = 'spam',
): Promise<null> {
  return reportContent(createHandlerContext(firestore, user), { ...target, reason });
}

export function resolveCase(
  resolution: Resolution,
  user = buildUser({ id: 'moderator' }),
): Promise<unknown> {
  return resolveReport(createHandlerContext(firestore, user, { isModerator: true }), resolution);
}

export async function readData(path: string): Promise<DocumentData | undefined> {
  return (await firestore.doc(path).get()).data();
}

export function readCase(target: ReportTarget): Promise<DocumentData | undefined> {
  return readData(`moderationCases/${getContentId(target)}`);
}

/** Stores one item of each type, whose ID is its type, and a user who can report them all. */
export async function resetFixture(): Promise<void> {
  firestore = await resetIsolatedFirestore();
  await Promise.all([
    writeDocument(firestore, 'users', REPORTER),
    writeDocument(firestore, 'stores', buildStore()),
    writeDocument(firestore, 'products', buildProduct({ title: 'Mug', imageUrls: ['one', 'two'] })),
    writeDocument(firestore, 'offers', buildOffer()),
    writeDocument(firestore, 'reels', buildReel()),
    writeDocument(firestore, 'requirements', buildRequirement()),
    writeDocument(firestore, 'inboxEntries', buildInboxEntry({ storeId: 'recipient' })),
  ]);
}
