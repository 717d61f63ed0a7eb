import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { createOptionalAmountField, formatAmountInput } from '@/domain/money/amountField';
import { SORT_ORDERS, type SortOrder } from '@/domain/search/resultGroups';
import type { SearchFilters } from '@/domain/search/searchFilters';
import { categorySchema } from '@/domain/stores/category';
import { useZodForm } from '@/hooks/core/useZodForm';
import { getDeviceLocale } from '@/locales/format';

type FilterValues = SearchFilters & { sortOrder: SortOrder };
type FilterInput = Omit<FilterValues, 'priceMax'> & { priceMax: string };

export function useFilterForm(
  values: FilterValues,
): UseFormReturn<FilterInput, unknown, FilterValues> {
  const locale = getDeviceLocale();
  const schema = z.object({
    sortOrder: z.enum(SORT_ORDERS),
    category: categorySchema.nullable(),
    priceMax: createOptionalAmountField(locale),
    isInStock: z.boolean(),
    isOpenNow: z.boolean(),
  });
  return useZodForm(schema, { ...values, priceMax: formatAmountInput(values.priceMax, locale) });
}
