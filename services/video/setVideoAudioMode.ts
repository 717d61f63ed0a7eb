import { setAudioModeAsync } from 'expo-audio';

/** An unmuted reel is audible in silent mode, and a muted one leaves other apps' audio playing. */
export function setVideoAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    interruptionMode: 'mixWithOthers',
  });
}
