import type { Category } from '@/domain/stores/category';

import { ELECTRONICS_STORES } from './electronics';
import { FASHION_STORES } from './fashion';
import { FOOD_STORES } from './food';
import { HOME_ESSENTIALS_STORES } from './homeEssentials';
import { PROFESSIONAL_SERVICES_STORES } from './professionalServices';
import { SPECIFIC_PRODUCTS_STORES } from './specificProducts';
import type { SampleStore } from './types';

/** Indiranagar, Bengaluru. The streets are real; the stores are fictional. */
export const CITY_CENTER = { lat: 12.9719, lng: 77.6412 };

/** The store of the owner's test login. */
export const OWNER_STORE_ID = 'crumbAndCrust';

export const SAMPLE_STORES: Record<Category, SampleStore[]> = {
  food: FOOD_STORES,
  fashion: FASHION_STORES,
  electronics: ELECTRONICS_STORES,
  home_essentials: HOME_ESSENTIALS_STORES,
  professional_services: PROFESSIONAL_SERVICES_STORES,
  specific_products: SPECIFIC_PRODUCTS_STORES,
};
