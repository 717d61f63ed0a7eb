import { parseKeywordQuery } from '@/domain/search/parseKeywordQuery';
import { aiSearchEndpoint, MAX_KEYWORD_COUNT, type SearchQuery } from '@/domain/search/searchQuery';
import { CATEGORIES, type Category } from '@/domain/stores/category';

const CATEGORY_PATTERNS: Record<Category, RegExp> = {
  fashion: /\b(shoe|sneaker|boot|shirt|kurta|saree|dress|jeans|jacket|handbag)/,
  electronics: /\b(phone|headphone|earbud|laptop|charger|camera|speaker)/,
  food: /\b(cake|bread|coffee|tea\b|pizza|fruit|grocer|bakery)/,
  home_essentials: /\b(lamp|chair|sofa|plant|mug|towel|curtain)/,
  professional_services: /\b(plumb|electrician|tailor|salon|haircut|repair|laundry)/,
  specific_products: /\b(book|toy|guitar|bicycle|gift)/,
};

/** Needs that a shopper describes without naming the item or service. */
const DESCRIBED_NEEDS = [
  { pattern: /\b(leak|clog|blocked drain)/, keywords: ['plumber'] },
  { pattern: /\bjog/, keywords: ['running', 'shoes'] },
  { pattern: /\blisten to music/, keywords: ['headphones'] },
];

function getType(text: string, category: Category | null): SearchQuery['type'] {
  if (/\b(offer|deal|discount|sale)s?\b/.test(text)) return 'offer';
  return category === 'professional_services' || /\b(shop|store)s?\b/.test(text) ? 'store' : null;
}

/** Interprets a search with a few English word lists. */
export function respondToSearch(input: unknown): SearchQuery {
  const text = aiSearchEndpoint.input.parse(input).text.toLowerCase();
  const typedQuery = parseKeywordQuery(text);
  const { keywords } = DESCRIBED_NEEDS.find(({ pattern }) => pattern.test(text)) ?? typedQuery;
  const category =
    CATEGORIES.find((name) => CATEGORY_PATTERNS[name].test(keywords.join(' '))) ?? null;
  return {
    category,
    keywords: keywords.slice(0, MAX_KEYWORD_COUNT),
    priceMax: typedQuery.priceMax,
    type: getType(text, category),
  };
}
