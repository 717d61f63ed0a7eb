import { buildBill } from '@/tests/support/builders/bill';
import { buildOffer } from '@/tests/support/builders/offer';
import { buildProduct } from '@/tests/support/builders/product';
import { buildReel } from '@/tests/support/builders/reel';
import {
  buildInboxEntry,
  buildReply,
  buildRequirement,
} from '@/tests/support/builders/requirement';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';

/** Domain objects by path. `null` stands for a missing document. */
export type Documents = Record<string, object | null>;

/** The database before each case, unless the case or its caller overrides a path. */
export const FIXTURE = {
  'users/owner': buildUser({ storeId: 'store' }),
  'users/stranger': buildUser({ storeId: 'otherStore' }),
  'users/shopper': buildUser(),
  'users/moderator': buildUser(),
  'stores/store': buildStore(),
  'stores/otherStore': buildStore({ ownerId: 'stranger' }),
  'products/product': buildProduct(),
  'offers/offer': buildOffer(),
  'reels/reel': buildReel(),
  'requirements/requirement': buildRequirement(),
  'inboxEntries/requirement_store': buildInboxEntry(),
  'replies/requirement_store': buildReply(),
  'bills/bill': buildBill(),
} satisfies Documents;

export interface Caller {
  /** `null` when signed out. */
  token: { sub: string; moderator?: boolean } | null;
  documents?: Documents;
}

export const CALLERS = {
  signedOut: { token: null },
  /** Owns another store, and has no relation to the documents under test. */
  stranger: { token: { sub: 'stranger' } },
  /** Has no store. The recipient of the bill, and the author whom the reply answers. */
  shopper: { token: { sub: 'shopper' } },
  owner: { token: { sub: 'owner' } },
  deletingOwner: {
    token: { sub: 'owner' },
    documents: { 'users/owner': buildUser({ storeId: 'store', isDeleting: true }) },
  },
  deletedOwner: { token: { sub: 'owner' }, documents: { 'users/owner': null } },
  moderator: { token: { sub: 'moderator', moderator: true } },
} satisfies Record<string, Caller>;
export type CallerName = keyof typeof CALLERS;
