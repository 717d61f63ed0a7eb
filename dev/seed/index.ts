import { createServerContext } from '@/functions/src/platform/admin';

import { TEST_LOGINS } from '../testLogins';
import { seedAuthUser, seedUser } from './accounts';

const HOME_LOCATION = {
  locationMode: 'manual',
  homeLat: 12.9719,
  homeLng: 77.6412,
  homeLabel: 'Indiranagar',
} as const;

export interface SeedOptions {
  /** A CSV file of stores to use in place of the sample city's. */
  storesCsvPath?: string;
}

/** Fills empty emulators. Triggers are off meanwhile, so it also writes derived documents. */
export async function seedDatabase(_options: SeedOptions): Promise<void> {
  const context = createServerContext();
  await seedUser(context, TEST_LOGINS.shopper, HOME_LOCATION);
  await seedUser(context, TEST_LOGINS.owner, HOME_LOCATION);
  await seedAuthUser(context, TEST_LOGINS.newUser);
}
