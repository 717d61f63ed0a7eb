import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/ThemeScope';
import { VIDEO_CONTROL_STYLE } from '@/constants/videoColors';

const DISC_CLASSES = 'h-16 w-16 items-center justify-center rounded-full';
const FADE_TIMING = { toValue: 0, delay: 400, duration: 300, useNativeDriver: false };

export function PlayPrompt({ message }: { message?: string }): ReactElement {
  return (
    <View className="items-center gap-3 px-6">
      <View className={DISC_CLASSES} style={VIDEO_CONTROL_STYLE}>
        <Icon icon={Play} size={28} isFilled />
      </View>
      {message !== undefined && (
        <View className="rounded-full px-3 py-1.5" style={VIDEO_CONTROL_STYLE}>
          <Text variant="captionStrong">{message}</Text>
        </View>
      )}
    </View>
  );
}

export function VideoSpinner(): ReactElement {
  return (
    <View className={DISC_CLASSES} style={VIDEO_CONTROL_STYLE}>
      <Spinner tone="foreground" />
    </View>
  );
}

export function VideoFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className="absolute inset-0 items-center justify-center gap-3"
      style={VIDEO_CONTROL_STYLE}
    >
      <Icon icon={VideoOff} size={36} />
      <Text role="alert" variant="title">
        {t('reels.player.loadFailed')}
      </Text>
      <Button label={t('common.retry')} isCompact onPress={onRetry} className="px-6" />
    </View>
  );
}

/** The heart of a double tap. It only fades, so it also suits reduced motion. */
export function LikeFeedback(): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const animation = Animated.timing(opacity, FADE_TIMING);
    animation.start();
    return () => animation.stop();
  }, [opacity]);
  return (
    <Animated.View style={{ position: 'absolute', opacity }}>
      <Icon icon={Heart} size={104} isFilled />
    </Animated.View>
  );
}

/** `progress` is an animated value, so that playback renders no component again. */
export function PlaybackProgress({ progress }: { progress: Animated.Value }): ReactElement {
  const backgroundColor = useThemeColors().foreground;
  const width = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  return (
    <View aria-hidden className="h-[3px] overflow-hidden rounded-full">
      <View className="absolute inset-0 bg-foreground opacity-30" />
      <Animated.View style={{ height: '100%', width, backgroundColor }} />
    </View>
  );
}
