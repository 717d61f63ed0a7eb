import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID || 'app.shopstroll';
const LIGHT_BACKGROUND = '#F7F3EC';
const DARK_BACKGROUND = '#161412';
const CAMERA_PERMISSION = 'Shopstroll uses the camera for photos, reels and scanning bill codes.';

const googleIosClientId = process.env.GOOGLE_IOS_CLIENT_ID;

/** Google's iOS URL scheme is the client ID with its components reversed. */
const googleSignInPlugins: NonNullable<ExpoConfig['plugins']> = googleIosClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

const config: ExpoConfig = {
  name: 'Shopstroll',
  slug: 'shopstroll',
  scheme: 'shopstroll',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      // The share sheet's Save Image action runs in the app's process, and needs this key.
      NSPhotoLibraryAddUsageDescription: 'Shopstroll saves the pictures that you choose to keep.',
    },
  },
  android: {
    package: APP_ID,
    // A backup would copy the session and the cached bills off the device.
    allowBackup: false,
    // The template and the pickers add these. The system's camera app records a reel's sound.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#B4451D' },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Shopstroll uses your location to show the stores near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        photosPermission: 'Shopstroll uses the photos and videos that you choose to post.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: 'Shopstroll uses the microphone to record sound for your reels.',
      },
    ],
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, recordAudioAndroid: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    ...googleSignInPlugins,
  ],
  extra: {
    settings: {
      FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
      FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
      FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
      GOOGLE_WEB_CLIENT_ID: process.env.GOOGLE_WEB_CLIENT_ID,
      GOOGLE_IOS_CLIENT_ID: googleIosClientId,
      SUPPORT_EMAIL: process.env.SUPPORT_EMAIL,
      MEDIA_BASE_URL: process.env.MEDIA_BASE_URL,
    },
  },
};

export default config;
