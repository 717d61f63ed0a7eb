import type { ReportReason, ReportTarget } from '@/domain/moderation/report';
import { MINUTE_MS } from '@/domain/time/durations';
import type { User } from '@/domain/users/user';
import { reportContent } from '@/functions/src/moderation/reportContent';
import { resolveReport } from '@/functions/src/moderation/resolveReport';
import type { ServerContext } from '@/functions/src/platform/admin';
import type { UserContext } from '@/functions/src/platform/callable';

import { TEST_LOGINS } from '../testLogins';
import { seedUser } from './accounts';
import type { SampleCity } from './sampleCity';

const CASE_INTERVAL_MS = 50 * MINUTE_MS;

interface SampleCase {
  target: ReportTarget;
  /** The reason of each report, by the ID of the reporter's store. */
  reasons: Record<string, ReportReason>;
  decision?: { action: 'dismiss' } | { action: 'hide'; reason: ReportReason };
}

/** Newest first. No test login is among the reporters, so each still sees the open items. */
const SAMPLE_CASES: SampleCase[] = [
  {
    target: { targetType: 'product', targetId: 'byteBazaarProduct1' },
    reasons: { gameGrid: 'misleading', fernCorner: 'misleading', paperTrail: 'illegal' },
  },
  {
    target: { targetType: 'requirement', targetId: 'glutenFreeSnacks' },
    reasons: { greenBasket: 'spam' },
  },
  { target: { targetType: 'reel', targetId: 'sampleReel7' }, reasons: { toyTrunk: 'spam' } },
  { target: { targetType: 'store', targetId: 'restWell' }, reasons: { petalPost: 'other' } },
  {
    target: { targetType: 'product', targetId: 'littleGemProduct3' },
    reasons: { denimDepot: 'misleading', carryOn: 'misleading' },
    decision: { action: 'hide', reason: 'misleading' },
  },
  {
    target: { targetType: 'offer', targetId: 'indigoLoomOffer1' },
    reasons: { soleStory: 'spam' },
    decision: { action: 'dismiss' },
  },
];

function createUserContext(context: ServerContext, user: User): UserContext {
  return { ...context, user, userId: user.id, isModerator: user.id === TEST_LOGINS.moderator.id };
}

/** Creates the moderator's test login. Without `home`, it has no location yet. */
export async function seedModerator(context: ServerContext, home?: Partial<User>): Promise<User> {
  const moderator = await seedUser(context, TEST_LOGINS.moderator, home);
  await context.auth.setCustomUserClaims(moderator.id, { moderator: true });
  return moderator;
}

/** Adds the moderator, and open and resolved cases through the real handlers. */
export async function seedModeration(context: ServerContext, city: SampleCity): Promise<void> {
  const { locationMode, homeLat, homeLng, homeLabel } = city.shopper;
  const moderator = await seedModerator(context, { locationMode, homeLat, homeLng, homeLabel });

  for (const [index, { target, reasons, decision }] of SAMPLE_CASES.entries()) {
    const pastContext = { ...context, now: context.now - (index + 1) * CASE_INTERVAL_MS };
    for (const owner of city.owners) {
      const reason = reasons[owner.storeId ?? ''];
      if (reason) await reportContent(createUserContext(pastContext, owner), { ...target, reason });
    }
    if (!decision) continue;
    await resolveReport(createUserContext(pastContext, moderator), { ...target, ...decision });
  }
}
