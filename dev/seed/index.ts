import { createServerContext, type ServerContext } from '@/functions/src/platform/admin';

import { TEST_LOGINS } from '../testLogins';
import { seedAuthUser } from './accounts';
import { seedBills } from './bills';
import { seedCsvStores } from './csvStores';
import { seedEngagement } from './engagement';
import { seedListings } from './listings';
import { seedModeration } from './moderation';
import { seedReels } from './reels';
import { seedRequirements } from './requirements';
import { seedSampleCity } from './sampleCity';

export interface SeedOptions {
  /** A CSV file of stores to use in place of the sample city's. */
  storesCsvPath?: string;
}

/** The sample city, then each feature's sample data, which refers to the city's stores. */
async function seedSampleData(context: ServerContext): Promise<void> {
  const city = await seedSampleCity(context);
  await seedBills(context, city);
  await seedReels(context, city);
  await seedEngagement(context, city);
  await seedRequirements(context, city);
  await seedModeration(context, city);
}

/** Fills empty emulators. Triggers are off meanwhile, so it also writes derived documents. */
export async function seedDatabase({ storesCsvPath }: SeedOptions): Promise<void> {
  const context = createServerContext();
  await seedAuthUser(context, TEST_LOGINS.newUser);
  await (storesCsvPath ? seedCsvStores(context, storesCsvPath) : seedSampleData(context));
  await seedListings(context);
}
