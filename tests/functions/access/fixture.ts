import type { MediaFile } from '@/domain/media/mediaFile';
import type { ModerationCase } from '@/domain/moderation/moderationCase';
import { buildBill, buildSpendingSummary } from '@/tests/support/builders/bill';
import { buildProduct } from '@/tests/support/builders/product';
import { buildReel } from '@/tests/support/builders/reel';
import { buildRequirement } from '@/tests/support/builders/requirement';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';

export const SHOPPER_BILL_CODE = 'AAAAAA';
export const SPENDING_MONTH_KEY = '2026-02';

const MEDIA_ID = 'a'.repeat(32);
export const MEDIA_KEY = `${MEDIA_ID}.mp4`;
export const MEDIA_URL = `https://media.example/${MEDIA_KEY}`;

const MEDIA_FILE: MediaFile = {
  id: MEDIA_ID,
  userId: 'owner',
  kind: 'video',
  url: MEDIA_URL,
  objectKeys: [MEDIA_KEY],
  expiresAt: null,
  createdAt: 0,
};

const MODERATION_CASE: ModerationCase = {
  id: 'product_product',
  targetType: 'product',
  targetId: 'product',
  storeId: 'store',
  snapshot: {
    title: 'Sourdough loaf',
    text: '',
    imageUrls: [],
    videoUrl: null,
    category: 'food',
    storeName: 'Corner Bakery',
  },
  reasonCounts: { spam: 1 },
  status: 'open',
  hiddenReason: null,
  updatedAt: 0,
};

/** Every document that an input names is the owner's. The stranger owns another store. */
export const FIXTURE: Record<string, object> = {
  'users/owner': buildUser({ storeId: 'store' }),
  'users/stranger': buildUser({ storeId: 'otherStore' }),
  'users/moderator': buildUser(),
  'users/shopper': buildUser({ billCode: SHOPPER_BILL_CODE }),
  [`billCodes/${SHOPPER_BILL_CODE}`]: { userId: 'shopper' },
  'stores/store': buildStore(),
  'stores/otherStore': buildStore({ ownerId: 'stranger' }),
  'products/product': buildProduct(),
  'reels/reel': buildReel({ status: 'processing', videoUrl: null }),
  'requirements/requirement': buildRequirement({ userId: 'owner' }),
  'bills/sent': buildBill({ issuedAt: Date.now() }),
  'bills/received': buildBill({ userId: 'owner', storeId: 'otherStore' }),
  [`spendingSummaries/owner_${SPENDING_MONTH_KEY}`]: {
    ...buildSpendingSummary(SPENDING_MONTH_KEY, [{}, {}, {}]),
    userId: 'owner',
  },
  [`mediaFiles/${MEDIA_ID}`]: MEDIA_FILE,
  'moderationCases/product_product': MODERATION_CASE,
};
