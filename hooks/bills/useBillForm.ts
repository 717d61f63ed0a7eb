import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';

import { createBill } from '@/api/bills/billActions';
import { billKeys } from '@/api/bills/billKeys';
import { generateDocumentId } from '@/api/core/writes';
import type { Bill } from '@/domain/bills/bill';
import { type BillDraft, buildEmptyDraft, createBillFormSchema } from '@/domain/bills/billForm';
import { addRecentItems } from '@/domain/bills/draftItems';
import type { BillRequest } from '@/domain/bills/endpoints';
import { RefusalError } from '@/domain/refusal';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useBackend } from '@/hooks/useServices';
import { getErrorMessage } from '@/locales/errorMessages';
import { getDeviceLocale } from '@/locales/format';
import { billDraft, recentBillItems } from '@/state/billDraft';
import { showToast } from '@/state/toast';

export type BillFormControl = Control<BillDraft, unknown, BillRequest>;

interface BillForm {
  form: UseFormReturn<BillDraft, unknown, BillRequest>;
  clearDraft: () => void;
  /** Makes the draft a separate bill from the one that its current key has created. */
  renewIdempotencyKey: () => void;
}

/** The Create Bill form. Every change is stored, with its idempotency key, until the bill is sent. */
export function useBillForm(): BillForm {
  const backend = useBackend();
  const [initialDraft] = useState(
    () => billDraft.getValue() ?? buildEmptyDraft(generateDocumentId(backend), null),
  );
  const form = useZodForm(createBillFormSchema(getDeviceLocale()), initialDraft);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => billDraft.setValue({ ...values }),
      }),
    [form],
  );

  return {
    form,
    clearDraft: () => form.reset(buildEmptyDraft(generateDocumentId(backend), form.getValues())),
    renewIdempotencyKey: () => form.setValue('idempotencyKey', generateDocumentId(backend)),
  };
}

/** An attempt that seemed to fail did create a bill, and the draft has changed since. */
export function isEarlierVersionSent(error: Error | null): boolean {
  return error instanceof RefusalError && error.reason === 'idempotency_key_reused';
}

export function useCreateBill(): UseMutationResult<Bill, Error, BillRequest> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => createBill(backend, request),
    meta: { showsOwnError: true },
    onError(error) {
      if (!isEarlierVersionSent(error)) showToast(getErrorMessage(error), 'error');
    },
    onSuccess(bill, { idempotencyKey }) {
      queryClient.setQueryData(billKeys.detail(bill.id), bill);
      recentBillItems.setValue(addRecentItems(recentBillItems.getValue(), bill.items));
      // The owner may have started another bill while this one was being sent.
      const draft = billDraft.getValue();
      if (draft?.idempotencyKey !== idempotencyKey) return;
      billDraft.setValue(buildEmptyDraft(generateDocumentId(backend), draft));
    },
  });
}
