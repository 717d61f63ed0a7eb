/** Keeps the Google SDKs, the Firebase CLI and the Expo CLI from contacting the internet. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
  // The Functions emulator runs `npm show firebase-functions` at start-up.
  npm_config_offline: 'true',
};

/** For runs without a terminal user: Expo also skips its desktop tools and network discovery. */
export const HEADLESS_ENVIRONMENT = { ...OFFLINE_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };
