import { readFile } from 'node:fs/promises';

import { parsePhone } from '@/domain/stores/phone';
import { getTimeZone } from '@/domain/stores/region';
import { buildNewStore, type Store } from '@/domain/stores/store';
import type { ServerContext } from '@/functions/src/platform/admin';

import { TEST_LOGINS } from '../testLogins';
import { seedUser } from './accounts';
import { type CsvStore, parseStoresCsv } from './parseStoresCsv';
import { writeDocuments } from './writeDocuments';

function buildCsvStore({ rowNumber, phoneText, ...fields }: CsvStore, now: number): Store {
  return buildNewStore({
    ...fields,
    id: `row${rowNumber}`,
    ownerId: `row${rowNumber}Owner`,
    description: '',
    phone: parsePhone(phoneText),
    currency: 'USD',
    timeZone: getTimeZone(fields),
    coverUrl: null,
    createdAt: now,
  });
}

/**
 * Writes the file's stores, and prints each row that it skips. The owner's test login owns the
 * first store, and the shopper's has no location yet.
 */
export async function seedCsvStores(context: ServerContext, csvPath: string): Promise<void> {
  const { stores: rows, errors } = parseStoresCsv(await readFile(csvPath, 'utf8'));
  for (const { rowNumber, message } of errors) console.warn(`Skipped row ${rowNumber}: ${message}`);

  const [ownerStore, ...otherStores] = rows.map((row) => buildCsvStore(row, context.now));
  if (!ownerStore) throw new Error(`The stores CSV ${csvPath} has no valid row`);
  ownerStore.ownerId = TEST_LOGINS.owner.id;

  await writeDocuments(context.firestore, 'stores', [ownerStore, ...otherStores]);
  await seedUser(context, TEST_LOGINS.shopper);
  await seedUser(context, TEST_LOGINS.owner, { storeId: ownerStore.id });
}
