import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.hemlist';
const PRIMARY_COLOR = '#7B654B';
const PHOTOS_PERMISSION = 'Hemlist turns the photos of clothes that you choose into listings.';

const config: ExpoConfig = {
  name: 'Hemlist',
  slug: 'hemlist',
  scheme: 'hemlist',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, usesAppleSignIn: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the marketplace cookies off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: [
    'expo-apple-authentication',
    'expo-background-task',
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: 'Hemlist uses the camera to photograph the clothes that you sell.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr', 'de'] }],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PERMISSION,
        savePhotosPermission: 'Hemlist saves your listing photos to your library when you ask.',
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 140,
        backgroundColor: '#F7F4EF',
        dark: { backgroundColor: '#161514' },
      },
    ],
  ],
};

export default config;
