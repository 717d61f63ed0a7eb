import type { Coordinates } from '@/domain/geo/coordinates';
import { INITIAL_MODERATION_STATE } from '@/domain/moderation/moderationState';
import type { Offer } from '@/domain/offers/offer';
import type { Availability } from '@/domain/products/availability';
import { buildNewProduct, type Product } from '@/domain/products/product';
import { CATEGORIES, type Category } from '@/domain/stores/category';
import { buildNewStore, type Store } from '@/domain/stores/store';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import { TEST_LOGINS } from '../testLogins';
import { CITY_CENTER, OWNER_STORE_ID } from './city';
import type { SampleStore } from './city/types';
import { createCover, createIllustration } from './illustrations';

const KM_PER_DEGREE = 111.195;
/** Ofcom reserves 020 7946 0000 to 0999 for fiction, so no call connects. India has no such range. */
const FIRST_PHONE_NUMBER = 442079460100;

interface SampleContext {
  sample: SampleStore;
  category: Category;
  /** The store's index in the city, which varies its phone number and dates. */
  storeIndex: number;
  now: number;
}

function getPosition([northKm, eastKm]: SampleStore['offsetKm']): Coordinates {
  const kmPerDegreeOfLongitude = KM_PER_DEGREE * Math.cos((CITY_CENTER.lat * Math.PI) / 180);
  return {
    lat: CITY_CENTER.lat + northKm / KM_PER_DEGREE,
    lng: CITY_CENTER.lng + eastKm / kmPerDegreeOfLongitude,
  };
}

function getAvailability(category: Category, productIndex: number): Availability {
  if (category === 'professional_services') return 'in_stock';
  if (productIndex === 5) return 'out';
  return productIndex === 2 ? 'limited' : 'in_stock';
}

export async function buildSampleStore(context: SampleContext): Promise<Store> {
  const { sample, category, storeIndex, now } = context;
  const { id, name, description, address, hours, products } = sample;
  return buildNewStore({
    id,
    ownerId: id === OWNER_STORE_ID ? TEST_LOGINS.owner.id : `${id}Owner`,
    name,
    category,
    description,
    address,
    ...getPosition(sample.offsetKm),
    phone: `+${FIRST_PHONE_NUMBER + storeIndex}`,
    hours,
    currency: 'INR',
    timeZone: 'Asia/Kolkata',
    coverUrl: await createCover([products[0][0], products[1][0], products[2][0]], category),
    createdAt: now - (400 + storeIndex) * DAY_MS,
  });
}

/** IDs are `<storeId>Product<n>`, from 1. The first product is the newest. */
export function buildSampleProducts(context: SampleContext): Promise<Product[]> {
  const { sample, category, storeIndex, now } = context;
  const products = sample.products.map(async ([emoji, title, price, description], index) => {
    const tint = CATEGORIES[(storeIndex + index + 5) % CATEGORIES.length] ?? category;
    const createdAt = now - (2 + storeIndex + index * 31) * HOUR_MS;
    return buildNewProduct({
      id: `${sample.id}Product${index + 1}`,
      storeId: sample.id,
      title,
      description,
      price,
      currency: 'INR',
      imageUrls: [await createIllustration(emoji, tint)],
      availability: getAvailability(category, index),
      createdAt,
    });
  });
  return Promise.all(products);
}

/** IDs are `<storeId>Offer<n>`, from 1. */
export function buildSampleOffers({ sample, category, now }: SampleContext): Promise<Offer[]> {
  const offers = (sample.offers ?? []).map(async (offer, index) => {
    const [emoji, discountText, title, startHours, endHours] = offer;
    const startsAt = now + startHours * HOUR_MS;
    const createdAt = Math.min(startsAt, now - HOUR_MS);
    return {
      id: `${sample.id}Offer${index + 1}`,
      storeId: sample.id,
      title,
      details: `Mention Shopstroll at ${sample.name}. It can’t be combined with other offers.`,
      discountText,
      startsAt,
      endsAt: now + endHours * HOUR_MS,
      imageUrl: await createIllustration(emoji, category),
      likeCount: 0,
      ...INITIAL_MODERATION_STATE,
      createdAt,
      updatedAt: createdAt,
    };
  });
  return Promise.all(offers);
}
