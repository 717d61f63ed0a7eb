/** `paused` has a player, which buffers; `unloaded` has none, and downloads nothing. */
export type PlaybackState = 'playing' | 'paused' | 'unloaded';

export interface PlaybackConditions {
  isScreenFocused: boolean;
  isAppActive: boolean;
  isOnWifi: boolean;
}

/** What the user's last tap on the reel on screen asked for. */
export type PlaybackIntent = 'play' | 'pause' | null;

/** `offset` is the reel's index minus that of the reel on screen. At most 3 reels are loaded. */
export function getPlaybackState(
  offset: number,
  intent: PlaybackIntent,
  { isScreenFocused, isAppActive, isOnWifi }: PlaybackConditions,
): PlaybackState {
  if (!isScreenFocused || Math.abs(offset) > 1) return 'unloaded';
  if (offset !== 0) return isOnWifi ? 'paused' : 'unloaded';
  if (intent === null && !isOnWifi) return 'unloaded';
  return intent !== 'pause' && isAppActive ? 'playing' : 'paused';
}
