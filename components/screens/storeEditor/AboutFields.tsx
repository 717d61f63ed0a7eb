import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotosField } from '@/components/media/PhotosField';
import { CategoryChips } from '@/components/ui/CategoryChips';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import type { StoreForm } from '@/hooks/stores/useStoreForm';

interface AboutFieldsProps {
  form: StoreForm;
  isSubmitted: boolean;
  onUploadingChange: (isUploading: boolean) => void;
}

export function AboutFields({ form, ...uploadProps }: AboutFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const category = useController({ control, name: 'category' });
  const cover = useController({ control, name: 'coverUrl' });

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('stores.editor.fields.name')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Field label={t('stores.editor.fields.category')} error={category.fieldState.error?.message}>
        <ChipGroup>
          <CategoryChips selected={category.field.value} onSelect={category.field.onChange} />
        </ChipGroup>
      </Field>
      <TextField
        control={control}
        name="description"
        label={t('stores.editor.fields.description')}
        placeholder={t('stores.editor.descriptionPlaceholder')}
        isOptional
        multiline
      />
      <PhotosField
        label={t('stores.editor.fields.coverUrl')}
        category={category.field.value ?? 'specific_products'}
        urls={cover.field.value === null ? [] : [cover.field.value]}
        onChange={([url]) => cover.field.onChange(url ?? null)}
        maxCount={1}
        {...uploadProps}
      />
    </>
  );
}
