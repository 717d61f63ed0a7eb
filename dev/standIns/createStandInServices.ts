import type { Services } from '@/services/services';

type StandInServices = Omit<Services, 'backend' | 'googleSignIn'>;

/** Replaces what runs only on a phone, for the browser preview and the acceptance tests. */
export function createStandInServices(): StandInServices {
  return {
    mediaStore: { resolveUrl: (url) => url },
  };
}
