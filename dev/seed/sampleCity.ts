import type { Offer } from '@/domain/offers/offer';
import type { Product } from '@/domain/products/product';
import { CATEGORIES } from '@/domain/stores/category';
import type { Store } from '@/domain/stores/store';
import type { User } from '@/domain/users/user';
import type { ServerContext } from '@/functions/src/platform/admin';

import { TEST_LOGINS } from '../testLogins';
import { seedUser } from './accounts';
import { CITY_CENTER, OWNER_STORE_ID, SAMPLE_STORES } from './city';
import { buildSampleOffers, buildSampleProducts, buildSampleStore } from './sampleDocuments';
import { writeDocuments } from './writeDocuments';

const HOME_LOCATION = {
  locationMode: 'manual',
  homeLat: CITY_CENTER.lat,
  homeLng: CITY_CENTER.lng,
  homeLabel: 'Indiranagar',
} as const;

/** What the other features' sample data builds on. */
export interface SampleCity {
  shopper: User;
  /** The owner of every store, the owner's test login among them. */
  owners: User[];
  stores: Store[];
  products: Product[];
  offers: Offer[];
}

function seedOwner(context: ServerContext, store: Store): Promise<User> {
  const account =
    store.id === OWNER_STORE_ID
      ? TEST_LOGINS.owner
      : { id: store.ownerId, displayName: store.name, email: `${store.id}@example.com` };
  return seedUser(context, account, { ...HOME_LOCATION, storeId: store.id });
}

/** Writes the shopper, and the city's stores with their owners, products and offers. */
export async function seedSampleCity(context: ServerContext): Promise<SampleCity> {
  const { firestore, now } = context;
  const samples = CATEGORIES.flatMap((category) =>
    SAMPLE_STORES[category].map((sample) => ({ sample, category })),
  ).map((entry, storeIndex) => ({ ...entry, storeIndex, now }));

  const stores = await Promise.all(samples.map(buildSampleStore));
  const products = (await Promise.all(samples.map(buildSampleProducts))).flat();
  const offers = (await Promise.all(samples.map(buildSampleOffers))).flat();
  await writeDocuments(firestore, 'stores', stores);
  await writeDocuments(firestore, 'products', products);
  await writeDocuments(firestore, 'offers', offers);

  const shopper = await seedUser(context, TEST_LOGINS.shopper, HOME_LOCATION);
  const owners = await Promise.all(stores.map((store) => seedOwner(context, store)));
  return { shopper, owners, stores, products, offers };
}
