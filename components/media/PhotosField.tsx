import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import type { Category } from '@/domain/stores/category';
import { type PhotosFieldOptions, usePhotosField } from '@/hooks/media/usePhotosField';
import { getErrorMessage } from '@/locales/errorMessages';

import { PhotoTile } from './PhotoTile';
import { PickErrorNotice } from './PickErrorNotice';
import { UploadPreview } from './UploadPreview';

interface PhotosFieldProps extends PhotosFieldOptions, Pick<FieldProps, 'label' | 'hint'> {
  /** Selects the tint behind a photo that is loading. */
  category: Category;
}

/** An optional form field that picks, resizes and uploads up to `maxCount` photos. */
export function PhotosField({ label, hint, category, ...options }: PhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const { urls, onChange, maxCount } = options;
  const { uploads, freeCount, pickError, pickPhotos, removePhoto, retryUpload, cancelUpload } =
    usePhotosField(options);
  const isSingle = maxCount === 1;
  const visibleUrls = isSingle && uploads.length > 0 ? [] : urls;
  const uploadError = uploads.find(({ error }) => error !== null)?.error;

  return (
    <Field
      label={label}
      isOptional
      hint={hint ?? (isSingle ? undefined : t('media.photoLimit', { count: maxCount }))}
      error={uploadError ? getErrorMessage(uploadError) : undefined}
    >
      {visibleUrls.length + uploads.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {visibleUrls.map((url, index) => (
            <PhotoTile
              key={url}
              isWide={isSingle}
              removeLabel={t('media.removePhoto', { number: index + 1 })}
              onRemove={() => removePhoto(url)}
            >
              <Touchable
                role={index === 0 ? 'img' : 'button'}
                label={t(index === 0 ? 'media.photo' : 'media.moveFirst', { number: index + 1 })}
                disabled={index === 0}
                onPress={() => onChange([url, ...urls.filter((otherUrl) => otherUrl !== url)])}
                className="flex-1"
              >
                <Photo
                  url={url}
                  category={category}
                  version={isSingle ? 'large' : 'small'}
                  className="flex-1"
                />
                {index === 0 && urls.length > 1 && (
                  <Badge label={t('media.mainPhoto')} className="absolute bottom-2 left-2" />
                )}
              </Touchable>
            </PhotoTile>
          ))}
          {uploads.map((upload) => (
            <PhotoTile
              key={upload.id}
              isWide={isSingle}
              removeLabel={t('media.cancelUpload')}
              onRemove={() => cancelUpload(upload)}
            >
              <UploadPreview upload={upload} onRetry={() => retryUpload(upload)} />
            </PhotoTile>
          ))}
        </View>
      )}
      {freeCount > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('media.takePhoto')}
            icon={Camera}
            variant="secondary"
            isCompact
            onPress={() => pickPhotos('camera')}
            className="grow"
          />
          <Button
            label={t('media.choosePhoto')}
            icon={Images}
            variant="secondary"
            isCompact
            onPress={() => pickPhotos('library')}
            className="grow"
          />
        </View>
      )}
      {pickError !== null && <PickErrorNotice error={pickError} />}
    </Field>
  );
}
