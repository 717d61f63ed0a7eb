import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReelListing } from '@/domain/listings/listing';
import { getSmallPhotoUrl } from '@/domain/media/photoUrl';
import type { PlaybackState } from '@/domain/reels/playback';
import { useServices } from '@/hooks/useServices';
import type { VideoPlayerProps } from '@/services/video/types';
import { isReelMuted } from '@/state/reels';

interface ReelVideoProps extends Required<Pick<VideoPlayerProps, 'onStatusChange' | 'onProgress'>> {
  reel: ReelListing;
  playback: PlaybackState;
}

/** The thumbnail, and above it a player unless `playback` is `unloaded`. */
export function ReelVideo({
  reel,
  playback,
  onStatusChange,
  onProgress,
}: ReelVideoProps): ReactElement {
  const { mediaStore, VideoPlayer } = useServices();
  const isMuted = isReelMuted.useValue();
  const [isLandscape, setIsLandscape] = useState(false);
  const contentFit = isLandscape ? 'contain' : 'cover';
  const videoUri = mediaStore.resolveUrl(reel.videoUrl);
  const thumbnailUri = reel.imageUrl && mediaStore.resolveUrl(reel.imageUrl);

  useEffect(() => {
    if (videoUri === null) onStatusChange('error');
  }, [videoUri, onStatusChange]);

  return (
    <View aria-hidden className="absolute inset-0">
      {thumbnailUri !== null && (
        <Image
          source={{ uri: thumbnailUri }}
          placeholder={mediaStore.resolveUrl(getSmallPhotoUrl(reel.imageUrl ?? ''))}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          onLoad={({ source }) => setIsLandscape(source.width >= source.height)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {videoUri !== null && playback !== 'unloaded' && (
        <VideoPlayer
          uri={videoUri}
          isPlaying={playback === 'playing'}
          isMuted={isMuted}
          contentFit={contentFit}
          onStatusChange={onStatusChange}
          onProgress={onProgress}
        />
      )}
    </View>
  );
}
