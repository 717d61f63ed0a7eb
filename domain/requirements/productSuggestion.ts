import type { ProductListing } from '@/domain/listings/listing';
import type { SearchableListing } from '@/domain/search/listingIndex';
import { parseKeywordQuery } from '@/domain/search/parseKeywordQuery';
import { rankListings } from '@/domain/search/rankListings';
import { buildSearchTerms } from '@/domain/search/searchTerms';
import { buildPairTokens } from '@/domain/search/tokenFormats';
import { splitWords, stemWord, tokenizeText } from '@/domain/search/tokenizeText';
import type { Store } from '@/domain/stores/store';

/** Eight stems make 28 pairs, and a query takes at most 30 tokens. */
const MAX_PAIRED_STEM_COUNT = 8;
const MAX_STEM_COUNT = 30;

/** Reads some of the store's product listings that hold any of `tokens`. */
export type ProductReader = (tokens: string[]) => Promise<SearchableListing[]>;

/** One shared word is a match only if it names the item: "cake", but not "chocolate". */
function matchesTitle(title: string, stems: string[]): boolean {
  const titleStems = tokenizeText(title);
  const matchCount = titleStems.filter((stem) => stems.includes(stem)).length;
  const head = buildSearchTerms([title]).find(({ role }) => role === 'head');
  return matchCount > titleStems.length / 2 || (head !== undefined && stems.includes(head.stem));
}

function pickBestProduct(
  listings: SearchableListing[],
  words: string[],
  store: Store,
): ProductListing | undefined {
  // A requirement is a few sentences, and ranking takes only a few terms.
  const sharedWords = words.filter((word) =>
    listings.some(({ tokens }) => tokens.includes(stemWord(word))),
  );
  const area = { center: store, radiusKm: 1 };
  return rankListings(listings, buildSearchTerms(sharedWords), new Map(), area).find(
    (hit) => hit.type === 'product',
  );
}

/** Returns the store's product that best answers `text` within its budget, or `null`. */
export async function findSuggestedProduct(
  readProducts: ProductReader,
  store: Store,
  text: string,
): Promise<ProductListing | null> {
  const { keywords, priceMax } = parseKeywordQuery(text);
  const words = keywords.flatMap(splitWords);
  const stems = [...new Set(words.map(stemWord))];
  const isCandidate = (listing: SearchableListing): boolean =>
    listing.type === 'product' &&
    listing.currency === store.currency &&
    (listing.price ?? 0) <= (priceMax ?? Infinity) &&
    matchesTitle(listing.title, stems);

  const tokenLists = [
    buildPairTokens(stems.slice(0, MAX_PAIRED_STEM_COUNT)),
    stems.slice(0, MAX_STEM_COUNT),
  ];
  for (const tokens of tokenLists.filter(({ length }) => length > 0)) {
    const product = pickBestProduct((await readProducts(tokens)).filter(isCandidate), words, store);
    if (product) return product;
  }
  return null;
}
