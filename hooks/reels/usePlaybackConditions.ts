import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PlaybackConditions } from '@/domain/reels/playback';
import { useServices } from '@/hooks/useServices';
import { watchForeground } from '@/services/deviceStatus';

/** Returns `null` until the connection type is known. Also sets the audio mode for video. */
export function usePlaybackConditions(): PlaybackConditions | null {
  const { watchWifi, setVideoAudioMode } = useServices();
  const isScreenFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(AppState.currentState !== 'background');
  const [isOnWifi, setIsOnWifi] = useState<boolean | null>(null);

  useEffect(() => watchForeground(setIsAppActive), []);
  useEffect(() => watchWifi(setIsOnWifi), [watchWifi]);
  useEffect(() => {
    setVideoAudioMode().catch((error) => console.warn('Setting the audio mode failed', error));
  }, [setVideoAudioMode]);

  return isOnWifi === null ? null : { isScreenFocused, isAppActive, isOnWifi };
}
