import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { getIssueMessage } from '@/locales/errorMessages';

/**
 * A form validated by a `domain/` schema. Standard checks get their wording from the kind of
 * issue; a refinement passes `params: { reason }` to select its wording.
 */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getIssueMessage }),
    defaultValues,
  });
}
