import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { ios as permissionTexts } from './src/locales/native/en.json';

const APPLICATION_ID = 'app.hemlist';
const PRIMARY_COLOR = '#7B654B';

const config: ExpoConfig = {
  name: 'Hemlist',
  slug: 'hemlist',
  scheme: 'hemlist',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: './src/locales/native/en.json',
    fr: './src/locales/native/fr.json',
    de: './src/locales/native/de.json',
  },
  ios: { bundleIdentifier: APPLICATION_ID, usesAppleSignIn: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the marketplace cookies off the phone.
    allowBackup: false,
    // The project template, expo-media-library and expo-network declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.ACCESS_WIFI_STATE',
    ],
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
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr', 'de'] }],
    [
      'expo-media-library',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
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
