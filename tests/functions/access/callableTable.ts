import { storeDetailsSchema } from '@/domain/stores/store';
import { buildBillRequest } from '@/tests/support/builders/bill';
import { buildRequirementDraft } from '@/tests/support/builders/requirement';
import { buildStore } from '@/tests/support/builders/store';

import { MEDIA_URL, SHOPPER_BILL_CODE, SPENDING_MONTH_KEY } from './fixture';

export const ACTIVE_USER_IDS = ['owner', 'stranger', 'moderator'] as const;

interface CallableRow {
  /** Valid input, with every field that the endpoint has. */
  input: object;
  /** The `reason` for each active user who is refused. The others' calls succeed. */
  refusals?: Partial<Record<(typeof ACTIVE_USER_IDS)[number], string>>;
  /** The `reason` for a deleted user's token. Defaults to `profile_missing`. */
  deletedUserReason?: string;
  /** The `reason` for a number past its limit. Defaults to `invalid_input`. */
  largeNumberReason?: string;
}

const PRODUCT_TARGET = { targetType: 'product', targetId: 'product' };
const AUTHOR_ONLY = { stranger: 'requirement_missing', moderator: 'requirement_missing' };

export const CALLABLE_TABLE: Record<string, CallableRow> = {
  createProfile: { input: { displayName: 'Asha' }, deletedUserReason: 'signed_out' },
  deleteAccount: { input: {} },
  createStore: { input: storeDetailsSchema.parse(buildStore()) },

  findShopper: { input: { code: SHOPPER_BILL_CODE }, refusals: { moderator: 'store_required' } },
  createBill: {
    input: buildBillRequest(SHOPPER_BILL_CODE),
    refusals: { moderator: 'store_required' },
  },
  voidBill: {
    input: { billId: 'sent' },
    refusals: { stranger: 'bill_not_found', moderator: 'store_required' },
  },
  rejectBill: {
    input: { billId: 'received' },
    refusals: { stranger: 'bill_not_found', moderator: 'bill_not_found' },
  },
  replaceBillCode: { input: {} },
  aiInsights: {
    input: { months: 3, lastMonthKey: SPENDING_MONTH_KEY },
    refusals: { stranger: 'too_few_bills', moderator: 'too_few_bills' },
  },

  signUpload: {
    input: { kind: 'photo', byteCount: 1000, smallByteCount: 100 },
    largeNumberReason: 'upload_too_large',
  },
  // Both treat another user's file as missing, so neither refuses.
  getMediaStatus: { input: { url: MEDIA_URL } },
  removeMedia: { input: { url: MEDIA_URL } },
  confirmReel: {
    input: { reelId: 'reel', videoUrl: MEDIA_URL },
    refusals: { stranger: 'reel_denied', moderator: 'store_required' },
  },

  aiSearch: { input: { text: 'sourdough loaf' } },
  setFollow: { input: { storeId: 'store', isFollowing: true } },
  setReaction: { input: { ...PRODUCT_TARGET, kind: 'like', isActive: true } },

  createRequirement: { input: buildRequirementDraft({ id: 'added' }) },
  closeRequirement: { input: { requirementId: 'requirement' }, refusals: AUTHOR_ONLY },
  widenRequirement: {
    input: { requirementId: 'requirement', radiusKm: 10 },
    refusals: AUTHOR_ONLY,
  },

  setBlock: {
    input: { storeId: 'store', isBlocked: true },
    refusals: { owner: 'block_own_store' },
  },
  reportContent: {
    input: { ...PRODUCT_TARGET, reason: 'spam' },
    refusals: { owner: 'report_own_content' },
  },
  resolveReport: {
    input: { ...PRODUCT_TARGET, action: 'hide', reason: 'spam' },
    refusals: { owner: 'moderator_required', stranger: 'moderator_required' },
  },
};
