import { CATEGORIES, type Category } from '@/domain/stores/category';

/** Common values of OpenStreetMap's `shop` tag, separated by white space. */
const SHOP_TYPES: Record<Category, string> = {
  fashion: `accessories bag boutique bridal clothes fabric fashion fashion_accessories jewelry
    leather shoes watches`,
  electronics: 'appliance camera computer electrical electronics hifi mobile_phone video_games',
  food: `alcohol bakery beverages butcher cakes cheese chocolate coffee confectionery convenience
    dairy deli farm frozen_food greengrocer health_food pastry seafood supermarket tea wholefoods
    wine`,
  home_essentials: `bathroom bathroom_furnishing bed carpet curtain doityourself fireplace flooring
    furniture garden_centre hardware houseware interior_decoration kitchen lighting paint tiles
    variety_store window_blind`,
  professional_services: `beauty car_repair copyshop dry_cleaning estate_agent funeral_directors
    glaziery hairdresser laundry locksmith massage optician pet_grooming shoe_repair tailor
    tanning_salon tattoo travel_agency`,
  specific_products: '',
};

const CATEGORY_BY_SHOP_TYPE = new Map(
  CATEGORIES.flatMap((category) =>
    `${category} ${SHOP_TYPES[category]}`.split(/\s+/).map((type) => [type, category] as const),
  ),
);

/** Maps a shop type, or one of the app's own categories; any other is `specific_products`. */
export function getShopCategory(shopType: string): Category {
  return CATEGORY_BY_SHOP_TYPE.get(shopType.toLowerCase()) ?? 'specific_products';
}
