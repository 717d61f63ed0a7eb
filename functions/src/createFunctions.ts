import { createAccountFunctions } from './account';
import { billFunctions } from './bills';
import { followFunctions } from './follows';
import { createInsightFunctions } from './insights';
import { listingFunctions } from './listings';
import { createMediaFunctions } from './media';
import { moderationFunctions } from './moderation';
import { reactionFunctions } from './reactions';
import { createReelFunctions } from './reels';
import { requirementFunctions } from './requirements';
import { createSearchFunctions } from './search';
import type { ServerServices } from './serverServices';
import { storeFunctions } from './stores';
import { userFunctions } from './users';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(services: ServerServices): Record<string, unknown> {
  return {
    ...userFunctions,
    ...createAccountFunctions(services),
    ...storeFunctions,
    ...billFunctions,
    ...createInsightFunctions(services),
    ...createMediaFunctions(services.objectStorage),
    ...listingFunctions,
    ...createSearchFunctions(services),
    ...followFunctions,
    ...reactionFunctions,
    ...createReelFunctions(services.inspectVideo),
    ...moderationFunctions,
    ...requirementFunctions,
  };
}
