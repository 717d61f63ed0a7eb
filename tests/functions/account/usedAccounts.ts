import type { Firestore } from 'firebase-admin/firestore';

import { rejectBill } from '@/functions/src/bills/rejectBill';
import { setFollow } from '@/functions/src/follows/setFollow';
import { generateInsights } from '@/functions/src/insights/generateInsights';
import { rebuildStoreListings } from '@/functions/src/listings/rebuildListings';
import { reportContent } from '@/functions/src/moderation/reportContent';
import { setBlock } from '@/functions/src/moderation/setBlock';
import type { UserContext } from '@/functions/src/platform/callable';
import { setReaction } from '@/functions/src/reactions/setReaction';
import { createRequirement } from '@/functions/src/requirements/createRequirement';
import { syncReply } from '@/functions/src/requirements/syncReply';
import { syncRequirement } from '@/functions/src/requirements/syncRequirement';

import { createShopperContext, issueBill } from '@/tests/support/billing';
import { buildOffer } from '@/tests/support/builders/offer';
import { buildProduct } from '@/tests/support/builders/product';
import { buildReel } from '@/tests/support/builders/reel';
import { buildReply, buildRequirementDraft } from '@/tests/support/builders/requirement';
import { buildStore } from '@/tests/support/builders/store';
import { writeDocument } from '@/tests/support/documents';
import { testLanguageModel } from '@/tests/support/testLanguageModel';

/** A store owner who also shops. `contentId` is the ID of their product, offer and reel. */
export interface UsedAccount extends UserContext {
  storeId: string;
  contentId: string;
  requirementId: string;
}

async function createAccount(
  firestore: Firestore,
  userId: string,
  prefix: string,
): Promise<UsedAccount> {
  const [storeId, contentId, requirementId] = [
    `${prefix}Store`,
    `${prefix}Content`,
    `${prefix}Requirement`,
  ];
  const content = { id: contentId, storeId };
  const context = await createShopperContext(firestore, { id: userId, storeId });
  const store = buildStore({ id: storeId, ownerId: userId });
  await writeDocument(firestore, 'stores', { ...store, coverUrl: 'https://media.example/cover' });
  await writeDocument(firestore, 'products', buildProduct(content));
  await writeDocument(firestore, 'offers', buildOffer(content));
  await writeDocument(firestore, 'reels', buildReel(content));
  await rebuildStoreListings(firestore, storeId);
  return { ...context, storeId, contentId, requirementId };
}

async function shopAtStore(shopper: UsedAccount, owner: UsedAccount): Promise<void> {
  const { firestore, requirementId } = shopper;
  const { storeId, contentId: targetId } = owner;

  await setFollow(shopper, { storeId, isFollowing: true });
  for (const targetType of ['product', 'offer', 'reel'] as const) {
    await setReaction(shopper, { kind: 'like', targetType, targetId, isActive: true });
  }
  await setReaction(shopper, { kind: 'save', targetType: 'product', targetId, isActive: true });

  await createRequirement(shopper, buildRequirementDraft({ id: requirementId }));
  await syncRequirement(shopper, requirementId);
  await writeDocument(firestore, 'replies', buildReply({ requirementId, storeId }));
  await syncReply(shopper, { requirementId, storeId });

  for (let billCount = 0; billCount < 3; billCount++) await issueBill(owner, shopper);
  await rejectBill(shopper, { billId: (await issueBill(owner, shopper)).id });
  await generateInsights(shopper, { months: 6 }, testLanguageModel);

  await reportContent(shopper, { targetType: 'store', targetId: storeId, reason: 'spam' });
  await reportContent(owner, {
    targetType: 'requirement',
    targetId: requirementId,
    reason: 'spam',
  });
}

/**
 * Creates two owners who have used every feature at each other's store, with three bills of 218
 * each way, and a shopper who follows the second store, likes its product and blocks the first.
 */
export async function createUsedAccounts(
  firestore: Firestore,
  userId: string,
): Promise<{ account: UsedAccount; other: UsedAccount }> {
  const account = await createAccount(firestore, userId, 'deleted');
  const other = await createAccount(firestore, 'keptUser', 'kept');
  await shopAtStore(account, other);
  await shopAtStore(other, account);

  const shopper = await createShopperContext(firestore, { id: 'shopper' });
  const like = { kind: 'like', targetType: 'product', targetId: other.contentId } as const;
  await setFollow(shopper, { storeId: other.storeId, isFollowing: true });
  await setReaction(shopper, { ...like, isActive: true });
  await setBlock(shopper, { storeId: account.storeId, isBlocked: true });
  return { account, other };
}
