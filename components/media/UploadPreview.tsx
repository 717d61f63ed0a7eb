import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PhotoUpload } from '@/hooks/media/usePhotoUploads';

interface UploadPreviewProps {
  upload: PhotoUpload;
  onRetry: () => void;
}

/** A dimmed photo with its progress, or with a retry button after a failure. */
export function UploadPreview({ upload, onRetry }: UploadPreviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-end overflow-hidden rounded-control bg-subtle">
      {upload.photo && (
        <Image
          source={{ uri: upload.photo.smallUri }}
          contentFit="cover"
          style={[StyleSheet.absoluteFill, { opacity: 0.35 }]}
        />
      )}
      {upload.error === null ? (
        <View className="p-3">
          <ProgressBar label={t('media.uploading')} fraction={upload.fraction} />
        </View>
      ) : (
        <Touchable label={t('media.retryUpload')} onPress={onRetry} className="flex-1 justify-end">
          <View className="flex-row items-center justify-center gap-1.5 bg-danger-tint py-2">
            <Icon icon={RotateCw} size={14} tone="danger" />
            <Text variant="captionStrong" tone="danger">
              {t('media.retry')}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}
