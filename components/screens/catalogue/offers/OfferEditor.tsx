import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotosField } from '@/components/media/PhotosField';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormBody } from '@/components/ui/FormBody';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import type { Offer } from '@/domain/offers/offer';
import { createOfferFormSchema, getOfferFormValues } from '@/domain/offers/offerForm';
import { useCloseEditor } from '@/hooks/catalogue/useCloseEditor';
import { useNow } from '@/hooks/core/useNow';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useDeleteOffer, useSaveOffer } from '@/hooks/offers/useOwnOffers';
import { useMyStore } from '@/hooks/stores/useMyStore';

import { DeleteAction } from '../DeleteAction';
import { HiddenNotice } from '../HiddenNotice';
import { ScheduleFields } from './ScheduleFields';

/** Edits `offer`, or adds one if it is `null`. */
export function OfferEditor({ offer }: { offer: Offer | null }): ReactElement {
  const { t } = useTranslation();
  const { category } = useMyStore();
  const now = useNow();
  const { control, formState, handleSubmit } = useZodForm(
    createOfferFormSchema(now, offer?.endsAt ?? null),
    getOfferFormValues(offer, now),
  );
  const { field: imageUrl } = useController({ control, name: 'imageUrl' });
  const [isUploading, setIsUploading] = useState(false);
  const saveOffer = useSaveOffer(offer?.id ?? null);
  const deleteOffer = useDeleteOffer();
  const isDone = saveOffer.isSuccess || deleteOffer.isSuccess;
  const isScheduled = (saveOffer.variables?.startsAt ?? now) > now;
  const savedKey = isScheduled ? 'scheduled' : 'saved';
  useCloseEditor(isDone, t(`catalogue.offers.${saveOffer.isSuccess ? savedKey : 'deleted'}`));

  return (
    <Screen>
      <ScreenHeader title={t(offer ? 'catalogue.offers.edit' : 'catalogue.offers.new')}>
        {offer && (
          <DeleteAction
            label={t('catalogue.offers.delete')}
            title={offer.title}
            onConfirm={() => deleteOffer.mutate(offer.id)}
            isPending={deleteOffer.isPending}
          />
        )}
      </ScreenHeader>
      <FormBody
        submitLabel={t(isUploading ? 'media.uploading' : 'catalogue.offers.save')}
        onSubmit={handleSubmit((details) => saveOffer.mutate(details))}
        isSubmitting={saveOffer.isPending}
        isSubmitDisabled={isUploading}
      >
        <HiddenNotice content={offer} />
        <TextField
          control={control}
          name="discountText"
          label={t('catalogue.offers.discount')}
          placeholder={t('catalogue.offers.discountPlaceholder')}
        />
        <TextField
          control={control}
          name="title"
          label={t('catalogue.offers.name')}
          placeholder={t('catalogue.offers.namePlaceholder')}
        />
        <ScheduleFields control={control} />
        <PhotosField
          label={t('catalogue.offers.photo')}
          category={category}
          urls={imageUrl.value === null ? [] : [imageUrl.value]}
          onChange={([url]) => imageUrl.onChange(url ?? null)}
          maxCount={1}
          isSubmitted={!saveOffer.isIdle}
          onUploadingChange={setIsUploading}
        />
        <TextField
          control={control}
          name="details"
          label={t('catalogue.offers.details')}
          placeholder={t('catalogue.offers.detailsPlaceholder')}
          isOptional
          multiline
        />
      </FormBody>
      <DiscardGuard hasUnsavedChanges={(formState.isDirty || isUploading) && !isDone} />
    </Screen>
  );
}
