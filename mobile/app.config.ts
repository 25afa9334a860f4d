import type { ExpoConfig } from 'expo/config';

import en from './locales/en.json';
import { version } from './package.json';

const INK = '#12202F';
const LANGUAGES = ['en', 'id', 'th', 'vi', 'fil', 'ms'];

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const googleClientIds = {
  webClientId: process.env.GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.GOOGLE_IOS_CLIENT_ID,
};

/** The plugin only registers the reversed iOS client id as a URL scheme, and throws without one. */
function listGoogleSignInPlugins(): NonNullable<ExpoConfig['plugins']> {
  const iosUrlScheme = googleClientIds.iosClientId?.split('.').reverse().join('.');
  return iosUrlScheme ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]] : [];
}

const config: ExpoConfig = {
  name: 'Kelok',
  slug: 'kelok',
  scheme: 'kelok',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: 'app.kelok',
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    // The crash alarm starts while the screen is locked.
    infoPlist: { CFBundleAllowMixedLocalizations: true, UIBackgroundModes: ['audio'] },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: { NSPrivacyTracking: false },
  },
  android: {
    package: 'app.kelok',
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Raw ride points show where the rider lives, so they stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: INK,
    },
    // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    ...listGoogleSignInPlugins(),
    ['expo-notifications', { icon: './assets/mark.png', color: INK }],
    // Its background option would add a media service to Android, which has its own alarm module.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-contacts', { contactsPermission: en.ios.NSContactsUsageDescription }],
    ['expo-sensors', { motionPermission: en.ios.NSMotionUsageDescription }],
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    '@maplibre/maplibre-react-native',
    [
      'expo-image-picker',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: INK }],
    [
      'expo-location',
      {
        // Updates that start on screen continue in the background with this permission alone.
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    googleClientIds,
    hasGoogleMapsKey: { android: !!androidGoogleMapsApiKey, ios: !!iosGoogleMapsApiKey },
  },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
