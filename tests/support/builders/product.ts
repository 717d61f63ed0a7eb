import { INITIAL_MODERATION_STATE } from '@/domain/moderation/moderationState';
import type { Product } from '@/domain/products/product';

export function buildProduct(overrides: Partial<Product> = {}): Product {
  const now = Date.now();
  return {
    id: 'product',
    storeId: 'store',
    title: 'Sourdough loaf',
    description: 'Baked this morning.',
    price: 250,
    currency: 'INR',
    imageUrls: [],
    availability: 'in_stock',
    likeCount: 0,
    ...INITIAL_MODERATION_STATE,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}
