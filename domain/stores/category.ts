import * as z from 'zod';

export const CATEGORIES = [
  'fashion',
  'electronics',
  'food',
  'home_essentials',
  'professional_services',
  'specific_products',
] as const;

export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;
