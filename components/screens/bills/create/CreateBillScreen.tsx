import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TotalRows } from '@/components/bills/ReceiptRows';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormBody } from '@/components/ui/FormBody';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Bill } from '@/domain/bills/bill';
import { NO_TAX, parseTax } from '@/domain/bills/billForm';
import { calculateBillTotals } from '@/domain/bills/totals';
import { isEarlierVersionSent, useBillForm, useCreateBill } from '@/hooks/bills/useBillForm';
import { showToast } from '@/hooks/core/useToast';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { getErrorMessage } from '@/locales/errorMessages';
import { getDeviceLocale } from '@/locales/format';
import { formatTotalRows } from '@/locales/formatBills';

import { BillCodeField } from './BillCodeField';
import { ClearDraftButton } from './ClearDraftButton';
import { ItemsField } from './ItemsField';
import { TaxField } from './TaxField';

export function CreateBillScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { currency } = useMyStore();
  const { form, clearDraft, renewIdempotencyKey } = useBillForm();
  const createBill = useCreateBill();
  const { control } = form;
  const [code, items, taxMode, taxText] = useWatch({
    control,
    name: ['code', 'items', 'taxMode', 'taxText'],
  });

  const parsedTax = parseTax({ items, taxMode, taxText }, getDeviceLocale());
  const { tax, taxPercent } = 'reason' in parsedTax ? NO_TAX : parsedTax;
  const totalRows = formatTotalRows(calculateBillTotals(items, tax), { currency, taxPercent });

  function openSentBill({ id, number }: Bill): void {
    showToast(t('bills.create.sent', { number }));
    router.replace(`/bill/${id}`);
  }

  const sendBill = form.handleSubmit(
    (request) => createBill.mutate(request, { onSuccess: openSentBill }),
    // On a long bill the field with the error can be out of view.
    (errors) => {
      const message = (errors.code ?? errors.items ?? errors.taxText)?.message;
      if (message) showToast(message, 'error');
    },
  );

  function sendAsSeparateBill(): void {
    renewIdempotencyKey();
    void sendBill();
  }

  return (
    <Screen>
      <ScreenHeader title={t('bills.create.title')}>
        {(code !== '' || items.length > 0) && <ClearDraftButton onClear={clearDraft} />}
      </ScreenHeader>
      <FormBody
        submitLabel={t('bills.create.send', { amount: totalRows.total.value })}
        onSubmit={sendBill}
        isSubmitting={createBill.isPending}
      >
        <BillCodeField control={control} />
        <ItemsField control={control} currency={currency} />
        <TaxField control={control} />
        <TotalRows {...totalRows} />
      </FormBody>
      {isEarlierVersionSent(createBill.error) && (
        <ConfirmSheet
          title={t('bills.create.alreadySentTitle')}
          message={getErrorMessage(createBill.error)}
          confirmLabel={t('bills.create.sendSeparately')}
          onConfirm={sendAsSeparateBill}
          onClose={createBill.reset}
        />
      )}
    </Screen>
  );
}
