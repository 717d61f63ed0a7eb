import { buildProductListing } from '@/domain/listings/buildListing';
import { addIndexFields } from '@/domain/listings/indexFields';
import type { Product } from '@/domain/products/product';
import { searchableListingSchema } from '@/domain/search/listingIndex';
import { buildProduct } from '@/tests/support/builders/product';
import { buildStore } from '@/tests/support/builders/store';

import { findSuggestedProduct } from './productSuggestion';

const STORE = buildStore();
const PRODUCTS: Partial<Product>[] = [
  { title: 'Carrot cake', price: 400 },
  { title: 'Eggless chocolate cake', price: 850 },
  { title: 'Vanilla cupcake', price: 90 },
  { title: 'Sourdough loaf', price: 240, description: 'Baked fresh every morning.' },
  { title: 'Imported cheddar', price: 12, currency: 'USD' },
];
const LISTINGS = PRODUCTS.map(buildProduct).map((product) => {
  const listing = addIndexFields(buildProductListing(product, STORE), product.description);
  return searchableListingSchema.parse(listing);
});

async function findSuggestedTitle(text: string): Promise<string | undefined> {
  const readProducts = async (tokens: string[]) =>
    LISTINGS.filter((listing) => listing.tokens.some((token) => tokens.includes(token)));
  return (await findSuggestedProduct(readProducts, STORE, text))?.title;
}

it.each([
  ['Eggless chocolate cake, 1 kg, for this evening?', 'Eggless chocolate cake'],
  ['Two dozen CUPCAKES for an office party', 'Vanilla cupcake'],
  ['A cake under 500 for tomorrow', 'Carrot cake'],
  [
    'Hello, my daughter turns six next Tuesday and all her friends are coming over. Chocolate cake?',
    'Eggless chocolate cake',
  ],
])('answers "%s" with %s', async (text, expectedTitle) => {
  expect(await findSuggestedTitle(text)).toBe(expectedTitle);
});

it.each([
  ['shares only a qualifier with a title', 'Chocolate milkshake, two glasses'],
  ['matches only a description', 'Fresh fish every morning'],
  ['matches a product priced in another currency', 'A block of cheddar'],
  ['has no word', '🎂🎂🎂🎂🎂 ???'],
])('suggests nothing for text that %s', async (_description, text) => {
  expect(await findSuggestedTitle(text)).toBeUndefined();
});
