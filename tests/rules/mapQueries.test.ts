import { fetchMapStores } from '@/api/discover/nearbyStores';
import type { Store } from '@/domain/stores/store';
import type { Backend } from '@/services/backend/types';
import { buildStore } from '@/tests/support/builders/store';
import { setUpRulesEnvironment } from '@/tests/support/rulesEnvironment';

// These run the app's own queries under the rules, where no trigger runs for the stores.
const { getUserFirestore, seedDocuments } = setUpRulesEnvironment();

const CENTER = { lat: 12.9716, lng: 77.5946 };
const AREA = { center: CENTER, radiusKm: 5 };
const VIEWPORT = { center: CENTER, widthKm: 10, heightKm: 10 };

function seedStores(idPrefix: string, count: number, overrides: Partial<Store>): Promise<void> {
  const entries = Array.from({ length: count }, (_, index) => [
    `stores/${idPrefix}${index}`,
    buildStore({ ...CENTER, ...overrides }),
  ]);
  return seedDocuments(Object.fromEntries(entries));
}

it.each([
  { category: null, expectedCount: 63 },
  { category: 'food', expectedCount: 61 },
] as const)(
  'counts the visible stores of category $category',
  async ({ category, expectedCount }) => {
    await seedStores('food', 61, { category: 'food' });
    await seedStores('fashion', 2, { category: 'fashion' });
    await seedStores('hidden', 1, { category: 'food', status: 'hidden' });
    const backend = { firestore: getUserFirestore('shopper') } as Backend;

    const { cells } = await fetchMapStores(backend, AREA, VIEWPORT, category);

    expect(cells).toMatchObject([{ count: expectedCount }]);
  },
);
