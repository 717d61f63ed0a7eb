import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from './types';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const FORWARD_BUFFER_SECONDS = 5;
const STATUSES = {
  idle: 'loading',
  loading: 'loading',
  readyToPlay: 'ready',
  error: 'error',
} as const;

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // On iOS the default stops other apps' music even while the video is muted.
  player.audioMixingMode = 'auto';
  // The default would download 20 s or more of a reel that is only preloaded.
  player.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SECONDS };
}

function applyPlayback(player: VideoPlayer, isPlaying: boolean, isMuted: boolean): void {
  player.muted = isMuted;
  player.timeUpdateEventInterval = isPlaying ? PROGRESS_INTERVAL_SECONDS : 0;
  if (isPlaying) player.play();
  else player.pause();
}

/** `useVideoPlayer` releases the player on unmount. */
export function NativeVideoPlayer({
  uri,
  isPlaying,
  isMuted,
  contentFit,
  onStatusChange,
  onProgress,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer({ uri, useCaching: uri.startsWith('https:') }, configurePlayer);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => applyPlayback(player, isPlaying, isMuted), [player, isPlaying, isMuted]);
  useEffect(() => onStatusChange?.(STATUSES[status]), [onStatusChange, status]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.duration > 0) onProgress?.(currentTime / player.duration);
  });

  return (
    <VideoView
      player={player}
      contentFit={contentFit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default, a SurfaceView, draws outside its bounds beside another one in a pager.
      surfaceType="textureView"
      style={[StyleSheet.absoluteFill, { width: '100%', height: '100%' }]}
    />
  );
}
