import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import { parseDocument } from '@/domain/documents/conversion';
import type { Listing, ListingTarget } from '@/domain/listings/listing';
import type { ContentSnapshot, ModerationCase } from '@/domain/moderation/moderationCase';
import { getContentId, type ReportTarget } from '@/domain/moderation/report';
import { productSchema } from '@/domain/products/product';
import { getEntryId } from '@/domain/requirements/inboxEntry';

import { getSourceReference, readCurrentListings } from '../listings/currentListings';
import type { UserContext } from '../platform/callable';
import { readRequirement } from '../requirements/documents';
import { getEntryReference } from '../requirements/entryWrites';

type ReportedContent = Pick<ModerationCase, 'storeId' | 'snapshot'>;

export function getCaseReference(firestore: Firestore, target: ReportTarget): DocumentReference {
  return firestore.collection('moderationCases').doc(getContentId(target));
}

export function getTargetReference(
  firestore: Firestore,
  { targetType, targetId }: ReportTarget,
): DocumentReference {
  return targetType === 'requirement'
    ? firestore.collection('requirements').doc(targetId)
    : getSourceReference(firestore, { type: targetType, sourceId: targetId });
}

/** `source` supplies the text and photos that a listing truncates or omits. */
function buildSnapshot(listing: Listing, source: DocumentSnapshot): ContentSnapshot {
  const { title, summary, imageUrl, category, storeName } = listing;
  const imageUrls = imageUrl === null ? [] : [imageUrl];
  const videoUrl = listing.type === 'reel' ? listing.videoUrl : null;
  const snapshot = { title, text: summary, imageUrls, videoUrl, category, storeName };
  if (listing.type === 'offer') return { ...snapshot, title: `${listing.discountText}: ${title}` };
  if (listing.type === 'store') {
    return { ...snapshot, text: `${summary}\n${source.get('address')}`.trim() };
  }
  const product = listing.type === 'product' && parseDocument(source, productSchema);
  if (!product) return snapshot;
  return { ...snapshot, text: product.description, imageUrls: product.imageUrls };
}

async function readPublicContent(
  { firestore }: UserContext,
  transaction: Transaction,
  target: ListingTarget,
): Promise<ReportedContent | null> {
  const [listing] = await readCurrentListings(firestore, transaction, [target]);
  if (!listing) return null;
  const source = await transaction.get(getSourceReference(firestore, target));
  return { storeId: listing.storeId, snapshot: buildSnapshot(listing, source) };
}

async function readReceivedRequirement(
  { firestore, user }: UserContext,
  transaction: Transaction,
  requirementId: string,
): Promise<ReportedContent | null> {
  if (user.storeId === null) return null;
  const entryId = getEntryId(requirementId, user.storeId);
  const entry = await transaction.get(getEntryReference(firestore, entryId));
  const requirement = await readRequirement(firestore, transaction, requirementId);
  if (!entry.exists || requirement?.moderationStatus !== 'visible') return null;

  const { text, photoUrls: imageUrls, category } = requirement;
  const snapshot = { title: '', text, imageUrls, videoUrl: null, category, storeName: null };
  return { storeId: null, snapshot };
}

/** Returns `null` unless the item is public, or is a requirement in the caller's inbox. */
export function readVisibleContent(
  context: UserContext,
  transaction: Transaction,
  { targetType, targetId }: ReportTarget,
): Promise<ReportedContent | null> {
  return targetType === 'requirement'
    ? readReceivedRequirement(context, transaction, targetId)
    : readPublicContent(context, transaction, { type: targetType, sourceId: targetId });
}
