import type { RefusalReason } from '@/domain/refusalReasons';

import { account } from './account';
import { activity, activityRefusals } from './activity';
import { bills, billsRefusals } from './bills';
import { catalogue, catalogueRefusals } from './catalogue';
import { availability, categories, common, commonRefusals, tabs, validation } from './common';
import { discover } from './discover';
import { legal } from './legal';
import { listings, listingsRefusals } from './listings';
import { location, locationRefusals } from './location';
import { media, mediaRefusals } from './media';
import { moderation, moderationRefusals } from './moderation';
import { profile } from './profile';
import { reels, reelsRefusals } from './reels';
import { requirements, requirementsRefusals } from './requirements';
import { search, searchRefusals } from './search';
import { session } from './session';
import { stores, storesRefusals } from './stores';

// In a heading, *asterisks* mark the phrase that is set in italics.
export const en = {
  availability,
  categories,
  common,
  tabs,
  validation,
  session,
  location,
  discover,
  stores,
  profile,
  media,
  catalogue,
  listings,
  search,
  requirements,
  activity,
  bills,
  reels,
  moderation,
  account,
  legal,
  refusals: {
    ...commonRefusals,
    ...locationRefusals,
    ...storesRefusals,
    ...mediaRefusals,
    ...catalogueRefusals,
    ...listingsRefusals,
    ...searchRefusals,
    ...requirementsRefusals,
    ...activityRefusals,
    ...billsRefusals,
    ...reelsRefusals,
    ...moderationRefusals,
  } satisfies Record<Exclude<RefusalReason, 'rate_limited'> | 'rate_limited_other', string>,
};
