import { Image } from 'expo-image';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PickErrorNotice } from '@/components/media/PickErrorNotice';
import { PlayPrompt } from '@/components/reels/overlays';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import type { ReelFiles } from '@/domain/reels/reelFiles';
import { getMegabyteCount, VIDEO_LIMITS } from '@/domain/reels/videoLimits';
import { type PickedReel, usePickReelFiles } from '@/hooks/reels/usePickReelFiles';
import { usePlaybackConditions } from '@/hooks/reels/usePlaybackConditions';
import { useServices } from '@/hooks/useServices';
import { formatNumber } from '@/locales/format';

const SOURCES = [
  { source: 'camera', icon: Video, labelKey: 'reels.editor.record' },
  { source: 'library', icon: Images, labelKey: 'reels.editor.choose' },
] as const;

/** The generated thumbnail, which plays the video with sound when tapped. */
function VideoPreview({
  files,
  isCovered,
}: {
  files: ReelFiles;
  isCovered: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const conditions = usePlaybackConditions();
  const [isRequested, setIsRequested] = useState(false);
  const isVisible = !isCovered && conditions?.isAppActive && conditions.isScreenFocused;

  return (
    <Touchable
      label={t(isRequested ? 'reels.editor.stopPreview' : 'reels.editor.playPreview')}
      onPress={() => setIsRequested(!isRequested)}
      className="absolute inset-0"
    >
      <Image source={{ uri: files.thumbnail.uri }} style={StyleSheet.absoluteFill} />
      <ThemeScope scheme="dark" className="flex-1 items-center justify-center">
        {isRequested && isVisible ? (
          <VideoPlayer uri={files.video.uri} isPlaying isMuted={false} contentFit="cover" />
        ) : (
          <PlayPrompt />
        )}
      </ThemeScope>
    </Touchable>
  );
}

interface VideoFieldProps {
  picked: PickedReel | null;
  onPicked: (picked: PickedReel) => void;
  error?: string;
}

export function VideoField({ picked, onPicked, error }: VideoFieldProps): ReactElement {
  const { t } = useTranslation();
  const pickFiles = usePickReelFiles(onPicked);

  return (
    <Field label={t('reels.editor.video')} error={error}>
      <View className="flex-row gap-3">
        <View className="h-48 w-28 items-center justify-center overflow-hidden rounded-card bg-subtle">
          <Icon icon={Clapperboard} size={32} tone="muted" />
          {picked && (
            <VideoPreview
              key={picked.files.video.uri}
              files={picked.files}
              isCovered={pickFiles.isPending}
            />
          )}
        </View>
        <View className="flex-1 justify-center gap-2">
          {picked && (
            <Text variant="title" isNumeric>
              {t('reels.editor.videoSummary', {
                seconds: formatNumber(Math.round(picked.durationMs / 1000)),
                megabytes: formatNumber(getMegabyteCount(picked.byteCount), {
                  maximumFractionDigits: 1,
                }),
              })}
            </Text>
          )}
          <Text variant="caption" tone="muted" className="mb-1">
            {t('reels.editor.limits', VIDEO_LIMITS)}
          </Text>
          {SOURCES.map(({ source, icon, labelKey }) => (
            <Button
              key={source}
              label={t(labelKey)}
              icon={icon}
              variant="secondary"
              isCompact
              isLoading={pickFiles.isPending && pickFiles.variables === source}
              isDisabled={pickFiles.isPending}
              onPress={() => pickFiles.mutate(source)}
            />
          ))}
        </View>
      </View>
      {pickFiles.error && <PickErrorNotice error={pickFiles.error} />}
    </Field>
  );
}
