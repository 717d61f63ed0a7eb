import type { Bill, BillItem } from '@/domain/bills/bill';
import type { Product } from '@/domain/products/product';
import type { Category } from '@/domain/stores/category';
import type { Store } from '@/domain/stores/store';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import type { User } from '@/domain/users/user';
import type { ServerContext } from '@/functions/src/platform/admin';

import { seedUser } from './accounts';
import { type SampleBill, writeSampleBills } from './billDocuments';
import { OWNER_STORE_ID } from './city';
import type { SampleCity } from './sampleCity';

const HISTORY_DAY_COUNT = 365;
const MAX_UNIT_PRICE = 3500;
const STORES_PER_CATEGORY = 3;

/** How often the shopper buys in each category, and how much. */
const HABITS: {
  category: Category;
  intervalDays: number;
  taxPercent: number;
  lineCount: number;
}[] = [
  { category: 'food', intervalDays: 5, taxPercent: 5, lineCount: 3 },
  { category: 'fashion', intervalDays: 37, taxPercent: 12, lineCount: 1 },
  { category: 'home_essentials', intervalDays: 43, taxPercent: 18, lineCount: 1 },
  { category: 'electronics', intervalDays: 79, taxPercent: 18, lineCount: 1 },
  { category: 'professional_services', intervalDays: 59, taxPercent: 18, lineCount: 1 },
];

const CUSTOMER_NAMES = ['Meera', 'Rohan'];
const BAKERY_BILL_COUNT = 24;
const BAKERY_STATUSES: Record<number, Bill['status']> = { 2: 'void', 5: 'rejected' };

/** Picks consecutive affordable products, from a position that `variant` decides. */
function pickItems(
  products: Product[],
  store: Store,
  variant: number,
  lineCount: number,
): BillItem[] {
  const items = products.flatMap(({ storeId, title, price }) =>
    storeId === store.id && price !== null && price <= MAX_UNIT_PRICE
      ? [{ name: title, qty: price <= 100 ? 2 : 1, unitPrice: price }]
      : [],
  );
  const start = variant % items.length;
  return [...items.slice(start), ...items.slice(0, start)].slice(0, lineCount);
}

function buildShopperBills({ shopper, stores, products }: SampleCity, now: number): SampleBill[] {
  return HABITS.flatMap(({ category, intervalDays, taxPercent, lineCount }, habitIndex) => {
    const favorites = stores
      .filter((store) => store.category === category && pickItems(products, store, 0, 1).length > 0)
      .slice(0, STORES_PER_CATEGORY);
    const visitCount = Math.floor(HISTORY_DAY_COUNT / intervalDays);
    return Array.from({ length: visitCount }).flatMap((_, index) => {
      const store = favorites[index % favorites.length];
      if (!store) return [];
      return {
        store,
        shopper,
        items: pickItems(products, store, index * 7, lineCount),
        taxPercent,
        issuedAt: now - (index * intervalDays + habitIndex * 3) * DAY_MS - HOUR_MS,
        status: category === 'food' && index === 1 ? 'void' : 'issued',
      };
    });
  });
}

function buildBakeryBills(
  { stores, products }: SampleCity,
  customers: User[],
  now: number,
): SampleBill[] {
  const store = stores.find(({ id }) => id === OWNER_STORE_ID);
  return Array.from({ length: BAKERY_BILL_COUNT }).flatMap((_, index) => {
    const shopper = customers[index % customers.length];
    if (!store || !shopper) return [];
    return {
      store,
      shopper,
      items: pickItems(products, store, index * 3, 1 + (index % 3)),
      taxPercent: 5,
      issuedAt: now - Math.floor(index / 4) * DAY_MS - (10 + (index % 4) * 35) * MINUTE_MS,
      status: BAKERY_STATUSES[index],
    };
  });
}

/** Writes a year of bills for the shopper's login, and the last days' bills of the owner's store. */
export async function seedBills(context: ServerContext, city: SampleCity): Promise<void> {
  const customers = await Promise.all(
    CUSTOMER_NAMES.map((displayName) => {
      const id = `customer${displayName}`;
      return seedUser(context, { id, displayName, email: `${id}@example.com` });
    }),
  );
  await writeSampleBills(context.firestore, [
    ...buildShopperBills(city, context.now),
    ...buildBakeryBills(city, customers, context.now),
  ]);
}
