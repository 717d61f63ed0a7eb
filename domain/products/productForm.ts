import type * as z from 'zod';

import { createOptionalAmountField, formatAmountInput } from '@/domain/money/amountField';

import { type ProductDetails, productDetailsSchema } from './product';

export type ProductFormValues = Omit<ProductDetails, 'price'> & { price: string };

export function createProductFormSchema(
  locale: string,
): z.ZodType<ProductDetails, ProductFormValues> {
  return productDetailsSchema.extend({ price: createOptionalAmountField(locale) });
}

export function getProductFormValues(
  product: ProductDetails | null,
  locale: string,
): ProductFormValues {
  return {
    title: product?.title ?? '',
    description: product?.description ?? '',
    price: formatAmountInput(product?.price ?? null, locale),
    imageUrls: product?.imageUrls ?? [],
    availability: product?.availability ?? 'in_stock',
  };
}
