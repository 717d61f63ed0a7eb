import type { Services } from '@/services/services';

import { sharingStandIn } from './sharingStandIn';

type StandInServices = Omit<Services, 'backend' | 'googleSignIn'>;

/** Replaces what runs only on a phone, for the browser preview and the acceptance tests. */
export function createStandInServices(): StandInServices {
  return {
    sharing: sharingStandIn,
    mediaStore: { resolveUrl: (url) => url },
  };
}
