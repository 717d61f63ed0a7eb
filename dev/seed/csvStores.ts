import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { type Locality, parseLocalities } from '@/domain/localities/locality';
import { parsePhone } from '@/domain/stores/phone';
import { getRegionDefaults } from '@/domain/stores/regionDefaults';
import { buildNewStore, type Store } from '@/domain/stores/store';
import type { ServerContext } from '@/functions/src/platform/admin';

import { TEST_LOGINS } from '../testLogins';
import { seedUser } from './accounts';
import { type CsvStore, parseStoresCsv } from './parseStoresCsv';
import { writeDocuments } from './writeDocuments';

const LOCALITIES_PATH = path.join(__dirname, '../../assets/localities.tsv');

function buildCsvStore(row: CsvStore, localities: Locality[], now: number): Store {
  const { rowNumber, phoneText, ...fields } = row;
  const { countryCode, currency, timeZone } = getRegionDefaults(localities, row);
  const phone = parsePhone(phoneText, countryCode);
  if (phone === null && phoneText !== '') {
    console.warn(`Row ${rowNumber}: left out the invalid phone ${phoneText}`);
  }
  return buildNewStore({
    ...fields,
    id: `row${rowNumber}`,
    ownerId: `row${rowNumber}Owner`,
    description: '',
    phone,
    currency,
    timeZone,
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

  const localities = parseLocalities(await readFile(LOCALITIES_PATH, 'utf8'));
  const [ownerStore, ...otherStores] = rows.map((row) =>
    buildCsvStore(row, localities, context.now),
  );
  if (!ownerStore) throw new Error(`The stores CSV ${csvPath} has no valid row`);
  ownerStore.ownerId = TEST_LOGINS.owner.id;

  await writeDocuments(context.firestore, 'stores', [ownerStore, ...otherStores]);
  await seedUser(context, TEST_LOGINS.shopper);
  await seedUser(context, TEST_LOGINS.owner, { storeId: ownerStore.id });
}
