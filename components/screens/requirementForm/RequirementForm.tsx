import { useRouter } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotosField } from '@/components/media/PhotosField';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Field } from '@/components/ui/Field';
import { FormBody } from '@/components/ui/FormBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import {
  DEFAULT_EXPIRY_DAYS,
  EXPIRY_OPTIONS_DAYS,
  REQUIREMENT_MAX_PHOTO_COUNT,
  REQUIREMENT_TEXT_MAX_LENGTH,
  requirementFormSchema,
  type RequirementFormValues,
} from '@/domain/requirements/requirement';
import { useZodForm } from '@/hooks/core/useZodForm';
import { isLimitRefusal, usePostRequirement } from '@/hooks/requirements/useRequirementMutations';

import { ActiveLimitSheet } from './ActiveLimitSheet';
import { TargetFields } from './TargetFields';

interface RequirementFormProps {
  initialValues: Partial<RequirementFormValues>;
}

export function RequirementForm({ initialValues }: RequirementFormProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const postRequirement = usePostRequirement();
  const [isUploading, setIsUploading] = useState(false);
  const form = useZodForm<RequirementFormValues, RequirementFormValues>(requirementFormSchema, {
    text: initialValues.text ?? '',
    category: initialValues.category,
    photoUrls: initialValues.photoUrls ?? [],
    storeId: initialValues.storeId ?? null,
    expiryDays: DEFAULT_EXPIRY_DAYS,
  });
  const { control } = form;
  const [text, category] = useWatch({ control, name: ['text', 'category'] });
  const { field: photosField } = useController({ control, name: 'photoUrls' });
  const { field: expiryField } = useController({ control, name: 'expiryDays' });
  const { dirtyFields } = form.formState;
  const hasInput = Boolean(dirtyFields.text) || Boolean(dirtyFields.photoUrls) || isUploading;
  const submitForm = form.handleSubmit((values) => postRequirement.mutate(values));

  const postedId = postRequirement.data?.id;
  useEffect(() => {
    if (postedId !== undefined) router.replace(`/request/${postedId}`);
  }, [postedId, router]);

  return (
    <>
      <FormBody
        submitLabel={t('requirements.post')}
        onSubmit={submitForm}
        isSubmitting={postRequirement.isPending || postRequirement.isSuccess}
        isSubmitDisabled={isUploading}
      >
        <TextField
          control={control}
          name="text"
          label={t('requirements.form.text')}
          placeholder={t('requirements.form.textPlaceholder')}
          hint={t('requirements.form.textHint', {
            length: [...text].length,
            maxLength: REQUIREMENT_TEXT_MAX_LENGTH,
          })}
          multiline
        />
        <TargetFields form={form} />
        <PhotosField
          label={t('requirements.form.photos')}
          category={category ?? 'specific_products'}
          urls={photosField.value}
          onChange={photosField.onChange}
          maxCount={REQUIREMENT_MAX_PHOTO_COUNT}
          isSubmitted={!postRequirement.isIdle}
          onUploadingChange={setIsUploading}
        />
        <Field label={t('requirements.form.expiry')}>
          <SegmentedControl
            options={EXPIRY_OPTIONS_DAYS.map((value) => ({
              value,
              label: t('common.days', { count: value }),
            }))}
            value={expiryField.value}
            onChange={expiryField.onChange}
          />
        </Field>
      </FormBody>
      <DiscardGuard hasUnsavedChanges={hasInput && !postRequirement.isSuccess} />
      {isLimitRefusal(postRequirement.error) && (
        <ActiveLimitSheet
          onRequirementClosed={() => submitForm()}
          onClose={postRequirement.reset}
        />
      )}
    </>
  );
}
