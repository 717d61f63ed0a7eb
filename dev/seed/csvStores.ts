import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { type Coordinates, getGeohash } from '@/domain/geo/coordinates';
import { type Locality, parseLocalities } from '@/domain/localities/locality';
import { parsePhone } from '@/domain/stores/phone';
import { getRegionDefaults, type RegionDefaults } from '@/domain/stores/regionDefaults';
import { buildNewStore, type Store } from '@/domain/stores/store';
import type { ServerContext } from '@/functions/src/platform/admin';

import { TEST_LOGINS } from '../testLogins';
import { seedUser } from './accounts';
import { seedModerator } from './moderation';
import { type CsvStore, parseStoresCsv } from './parseStoresCsv';
import { writeDocuments } from './writeDocuments';

const LOCALITIES_PATH = path.join(__dirname, '../../assets/localities.tsv');

/** Stores in one geohash cell of this length, about 5 km wide, share a locality search. */
const REGION_GEOHASH_LENGTH = 5;

function createRegionLookup(localities: Locality[]): (position: Coordinates) => RegionDefaults {
  const regionsByCell = new Map<string, RegionDefaults>();
  return (position) => {
    const cell = getGeohash(position).slice(0, REGION_GEOHASH_LENGTH);
    const region = regionsByCell.get(cell) ?? getRegionDefaults(localities, position);
    regionsByCell.set(cell, region);
    return region;
  };
}

function buildCsvStore(row: CsvStore, region: RegionDefaults, now: number): Store {
  const { rowNumber, phoneText, ...fields } = row;
  const { countryCode, currency, timeZone } = region;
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
 * first store, and no test login has a location yet.
 */
export async function seedCsvStores(context: ServerContext, csvPath: string): Promise<void> {
  const { stores: rows, errors } = parseStoresCsv(await readFile(csvPath, 'utf8'));
  for (const { rowNumber, message } of errors) console.warn(`Skipped row ${rowNumber}: ${message}`);

  const getRegion = createRegionLookup(parseLocalities(await readFile(LOCALITIES_PATH, 'utf8')));
  const [ownerStore, ...otherStores] = rows.map((row) =>
    buildCsvStore(row, getRegion(row), context.now),
  );
  if (!ownerStore) throw new Error(`The stores CSV ${csvPath} has no valid row`);
  ownerStore.ownerId = TEST_LOGINS.owner.id;

  await writeDocuments(context.firestore, 'stores', [ownerStore, ...otherStores]);
  await seedUser(context, TEST_LOGINS.shopper);
  await seedUser(context, TEST_LOGINS.owner, { storeId: ownerStore.id });
  await seedModerator(context);
}
