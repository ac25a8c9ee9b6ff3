import type { ExpoConfig } from 'expo/config';
import permissionTexts from './native/config/permission-texts.json';
import { appSettings, firebaseFiles, googleMapsKey } from './native/config/settings';
import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const BLUE = '#2563EB';
const appId = process.env.APP_ID || 'app.shiftlark';
const buildNumber = process.env.APP_BUILD_NUMBER || '1';

/** Only iOS lets an app word its prompts. On Android the app's own explanation comes first. */
const locales = Object.fromEntries(
  Object.entries(permissionTexts).map(([language, { whileUsing, always, camera }]) => [
    language,
    {
      ios: {
        NSLocationWhenInUseUsageDescription: whileUsing,
        NSLocationAlwaysAndWhenInUseUsageDescription: always,
        NSLocationAlwaysUsageDescription: always,
        NSCameraUsageDescription: camera,
      },
    },
  ]),
);

const firebasePlugins: Plugins = [
  // Through Swift Package Manager, Firebase would need every pod to be a dynamic framework.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: 'Shiftlark',
  slug: 'shiftlark',
  scheme: 'shiftlark',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  extra: appSettings,
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: firebaseFiles.android,
    // A restored backup would bring another phone's queue and location task with it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
    // The location task's jobs outlive a restart, which needs the first of these.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS', 'CAMERA'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    './native/config/with-android-setup',
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        ios: firebaseFiles.ios
          ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }
          : {},
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.whileUsing,
        locationAlwaysAndWhenInUsePermission: permissionTexts.en.always,
        locationAlwaysPermission: permissionTexts.en.always,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-image-picker', { cameraPermission: permissionTexts.en.camera, microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: BLUE,
        dark: { backgroundColor: '#111827' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    'expo-background-task',
    ...(firebaseFiles.android || firebaseFiles.ios ? firebasePlugins : []),
  ],
};

export default config;
