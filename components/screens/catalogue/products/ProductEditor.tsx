import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotosField } from '@/components/media/PhotosField';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Field } from '@/components/ui/Field';
import { FormBody } from '@/components/ui/FormBody';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { type Product, PRODUCT_MAX_IMAGE_COUNT } from '@/domain/products/product';
import { createProductFormSchema, getProductFormValues } from '@/domain/products/productForm';
import { useCloseEditor } from '@/hooks/catalogue/useCloseEditor';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useDeleteProduct, useSaveProduct } from '@/hooks/products/useOwnProducts';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { formatMoney, getDeviceLocale } from '@/locales/format';

import { DeleteAction } from '../DeleteAction';
import { HiddenNotice } from '../HiddenNotice';
import { AvailabilityControl } from './AvailabilityControl';

/** Edits `product`, or adds one if it is `null`. */
export function ProductEditor({ product }: { product: Product | null }): ReactElement {
  const { t } = useTranslation();
  const { category, currency } = useMyStore();
  const locale = getDeviceLocale();
  const { control, formState, handleSubmit } = useZodForm(
    createProductFormSchema(locale),
    getProductFormValues(product, locale),
  );
  const { field: imageUrls } = useController({ control, name: 'imageUrls' });
  const { field: availability } = useController({ control, name: 'availability' });
  const [isUploading, setIsUploading] = useState(false);
  const saveProduct = useSaveProduct(product?.id ?? null);
  const deleteProduct = useDeleteProduct();
  const isDone = saveProduct.isSuccess || deleteProduct.isSuccess;
  useCloseEditor(isDone, t(`catalogue.products.${saveProduct.isSuccess ? 'saved' : 'deleted'}`));

  return (
    <Screen>
      <ScreenHeader title={t(product ? 'catalogue.products.edit' : 'catalogue.products.new')}>
        {product && (
          <DeleteAction
            label={t('catalogue.products.delete')}
            title={product.title}
            onConfirm={() => deleteProduct.mutate(product.id)}
            isPending={deleteProduct.isPending}
          />
        )}
      </ScreenHeader>
      <FormBody
        submitLabel={t(isUploading ? 'media.uploading' : 'catalogue.products.save')}
        onSubmit={handleSubmit((details) => saveProduct.mutate(details))}
        isSubmitting={saveProduct.isPending}
        isSubmitDisabled={isUploading}
      >
        <HiddenNotice content={product} />
        <PhotosField
          label={t('catalogue.products.photos')}
          category={category}
          urls={imageUrls.value}
          onChange={imageUrls.onChange}
          maxCount={PRODUCT_MAX_IMAGE_COUNT}
          isSubmitted={!saveProduct.isIdle}
          onUploadingChange={setIsUploading}
        />
        <TextField
          control={control}
          name="title"
          label={t('catalogue.products.name')}
          placeholder={t('catalogue.products.namePlaceholder')}
        />
        <TextField
          control={control}
          name="price"
          label={t('catalogue.products.price', { currency })}
          isOptional
          inputMode="decimal"
        />
        {product && product.price !== null && product.currency !== currency && (
          <Notice
            icon={Info}
            message={t('stores.priceInOldCurrency', {
              price: formatMoney(product.price, product.currency),
              currency,
            })}
          />
        )}
        <Field label={t('catalogue.products.availability')}>
          <AvailabilityControl value={availability.value} onChange={availability.onChange} />
        </Field>
        <TextField
          control={control}
          name="description"
          label={t('catalogue.products.description')}
          placeholder={t('catalogue.products.descriptionPlaceholder')}
          isOptional
          multiline
        />
      </FormBody>
      <DiscardGuard hasUnsavedChanges={(formState.isDirty || isUploading) && !isDone} />
    </Screen>
  );
}
