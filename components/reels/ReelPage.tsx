import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/ui/useBottomInset';
import { VIDEO_SCRIM_COLORS } from '@/constants/videoColors';
import type { ReelListing } from '@/domain/listings/listing';
import type { PlaybackIntent, PlaybackState } from '@/domain/reels/playback';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useLike } from '@/hooks/reactions/useReaction';
import { useDoubleTap } from '@/hooks/reels/useDoubleTap';
import type { VideoStatus } from '@/services/video/types';

import { LikeFeedback, PlaybackProgress, PlayPrompt, VideoFailure, VideoSpinner } from './overlays';
import { ReelActionRail } from './ReelActionRail';
import { ReelCaption } from './ReelCaption';
import { ReelVideo } from './ReelVideo';

interface ReelPageProps {
  reel: ReelListing;
  playback: PlaybackState;
  isPausedByUser: boolean;
  /** True on mobile data, until the user asks for the video. */
  isAwaitingTap: boolean;
  onIntentChange: (intent: PlaybackIntent) => void;
}

export function ReelPage({
  reel,
  playback,
  isPausedByUser,
  isAwaitingTap,
  onIntentChange,
}: ReelPageProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const bottomInset = useBottomInset();
  const like = useLike(reel, reel.likeCount);
  const [status, setStatus] = useState<VideoStatus>('loading');
  const [attemptCount, setAttemptCount] = useState(0);
  const [doubleTapCount, setDoubleTapCount] = useState(0);
  const [progress] = useState(() => new Animated.Value(0));
  const isPlaying = playback === 'playing';
  const hasFailed = status === 'error' && playback !== 'unloaded';

  const handlePress = useDoubleTap(
    () => onIntentChange(isPlaying ? 'pause' : 'play'),
    () => {
      setDoubleTapCount(doubleTapCount + 1);
      if (!like.isActive) like.setActive(true);
    },
  );

  function retryVideo(): void {
    setAttemptCount(attemptCount + 1);
    onIntentChange('play');
  }

  return (
    <View className="flex-1 justify-end overflow-hidden">
      <ReelVideo
        key={attemptCount}
        reel={reel}
        playback={hasFailed ? 'paused' : playback}
        onStatusChange={setStatus}
        onProgress={(fraction) => progress.setValue(fraction)}
      />
      <View className="absolute inset-x-0 bottom-0 h-3/5">
        <LinearGradient colors={VIDEO_SCRIM_COLORS} style={StyleSheet.absoluteFill} />
      </View>
      {hasFailed ? (
        <VideoFailure onRetry={retryVideo} />
      ) : (
        <Pressable
          role="button"
          aria-label={t(isPlaying ? 'reels.player.pause' : 'reels.player.play')}
          onPress={handlePress}
          className="absolute inset-0 items-center justify-center"
        >
          {isPlaying && status === 'loading' && <VideoSpinner />}
          {isPausedByUser && <PlayPrompt />}
          {isAwaitingTap && (
            <PlayPrompt message={t(isOnline ? 'reels.player.tapToPlay' : 'reels.player.offline')} />
          )}
          {doubleTapCount > 0 && <LikeFeedback key={doubleTapCount} />}
        </Pressable>
      )}
      <View className="absolute left-4 right-20" style={{ bottom: bottomInset + 16 }}>
        <ReelCaption reel={reel} />
      </View>
      <View className="absolute right-2" style={{ bottom: bottomInset + 12 }}>
        <ReelActionRail reel={reel} like={like} />
      </View>
      <View className="absolute inset-x-4" style={{ bottom: bottomInset }}>
        <PlaybackProgress progress={progress} />
      </View>
    </View>
  );
}
