import { MEGABYTE } from '@/domain/media/mediaFile';

export const IMPORT_MAX_PRODUCT_COUNT = 5000;
export const IMPORT_MAX_BYTE_COUNT = 10 * MEGABYTE;
