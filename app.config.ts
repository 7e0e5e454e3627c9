import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.firstfoot.mobile';
const passkeyDomain = process.env.PASSKEY_DOMAIN;

const config: ExpoConfig = {
  name: 'Firstfoot',
  slug: 'firstfoot',
  version: '1.0.0',
  scheme: 'firstfoot',
  platforms: ['ios', 'android', 'web'],
  icon: `${__dirname}/assets/icon.png`,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: `${__dirname}/assets/adaptive-icon.png`, backgroundColor: '#006ADD' },
    // A cloud backup would copy a member's messages and session off the device.
    allowBackup: false,
    // Expo's template asks for these. The system's photo picker needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: `${__dirname}/assets/logo.png` },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: `${__dirname}/assets/splash.png`,
        imageWidth: 120,
        backgroundColor: '#F5F7FF',
        dark: { backgroundColor: '#121212' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Firstfoot opens your photos only when you choose one for your profile, a stay or a chat.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportsRTL: true, supportedLocales: ['en', 'es', 'fr', 'de', 'uk', 'ar'] }],
  ],
};

export default config;
