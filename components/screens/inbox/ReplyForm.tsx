import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Field } from '@/components/ui/Field';
import { FormBody } from '@/components/ui/FormBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { createOptionalAmountField, formatAmountInput } from '@/domain/money/amountField';
import { AVAILABILITIES } from '@/domain/products/availability';
import type { InboxEntry } from '@/domain/requirements/inboxEntry';
import { type ReplyDetails, replyDetailsSchema } from '@/domain/requirements/reply';
import { useGoBack } from '@/hooks/core/useGoBack';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useSendReply } from '@/hooks/requirements/useInboxMutations';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { getDeviceLocale } from '@/locales/format';

interface ReplyFormProps {
  entry: InboxEntry;
  /** The reply to edit, or `null` to write the first. */
  reply: ReplyDetails | null;
  isDisabled: boolean;
  /** What is shown above the fields. */
  children: ReactNode;
}

export function ReplyForm({ entry, reply, isDisabled, children }: ReplyFormProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useMyStore();
  const goBack = useGoBack();
  const sendReply = useSendReply();
  const locale = getDeviceLocale();
  const form = useZodForm(replyDetailsSchema.extend({ price: createOptionalAmountField(locale) }), {
    message: reply?.message ?? '',
    price: formatAmountInput(reply?.price ?? null, locale),
    availability: reply?.availability ?? 'in_stock',
  });
  const { control } = form;
  const { field: availabilityField } = useController({ control, name: 'availability' });
  const isEdit = reply !== null;

  const leaveScreen = useEffectEvent(goBack);
  useEffect(() => {
    if (sendReply.isSuccess) leaveScreen();
  }, [sendReply.isSuccess]);

  return (
    <>
      <FormBody
        submitLabel={t(isEdit ? 'requirements.reply.save' : 'requirements.reply.send')}
        onSubmit={form.handleSubmit((details) => sendReply.mutate({ entry, details, isEdit }))}
        isSubmitting={sendReply.isPending || sendReply.isSuccess}
        isSubmitDisabled={isDisabled}
      >
        {children}
        <TextField
          control={control}
          name="message"
          label={t('requirements.reply.message')}
          placeholder={t('requirements.reply.messagePlaceholder')}
          multiline
        />
        <TextField
          control={control}
          name="price"
          label={t('requirements.reply.price', { currency })}
          isOptional
          inputMode="decimal"
        />
        <Field label={t('requirements.reply.availability')}>
          <SegmentedControl
            options={AVAILABILITIES.map((value) => ({ value, label: t(`availability.${value}`) }))}
            value={availabilityField.value}
            onChange={availabilityField.onChange}
          />
        </Field>
      </FormBody>
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !sendReply.isSuccess} />
    </>
  );
}
