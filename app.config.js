const { version } = require('./package.json');

const BRAND_COLOR = '#1976D2';
const applicationId = process.env.KALITKA_APPLICATION_ID ?? 'app.kalitka';
const permissionTexts = require('./assets/permissions/en.json').ios;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Kalitka',
  slug: 'kalitka',
  scheme: 'kalitka',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/permissions/en.json', ru: './assets/permissions/ru.json' },
  ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
  android: {
    package: applicationId,
    allowBackup: false,
    googleServicesFile: process.env.KALITKA_GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['ru', 'en'] }],
    '@react-native-community/datetimepicker',
  ],
};
