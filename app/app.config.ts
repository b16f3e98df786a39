import type {ExpoConfig} from 'expo/config';

const {
  APP_ID = 'app.earshot.messenger',
  EAS_BUILD_PROFILE = '',
  EAS_PROJECT_ID,
  EXPO_PUBLIC_SERVER_URL = '',
  GOOGLE_MAPS_ANDROID_KEY,
} = process.env;

const RELEASE_PROFILES = ['preview', 'production'];
const ACCENT = '#C2207B';
const MAX_SHARED_FILES = 10;

const serverHosts = EXPO_PUBLIC_SERVER_URL.startsWith('https://')
  ? [new URL(EXPO_PUBLIC_SERVER_URL).hostname]
  : [];

if (RELEASE_PROFILES.includes(EAS_BUILD_PROFILE) && serverHosts.length === 0) {
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to your server's https address");
}

const config: ExpoConfig = {
  name: 'Earshot',
  slug: 'earshot',
  version: '1.0.0',
  scheme: 'earshot',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: serverHosts.map(host => `applinks:${host}`),
    entitlements: {'com.apple.developer.usernotifications.time-sensitive': true},
    infoPlist: {
      NSAppTransportSecurity: {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true},
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: ACCENT,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
    intentFilters: serverHosts.map(host => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: {scheme: 'https', host, pathPrefix: '/join/'},
    })),
  },
  plugins: [
    './plugins/withPermissions.ts',
    './plugins/withNotifee.ts',
    './plugins/withCallActivity.ts',
    './plugins/withLeftToRight.ts',
    './plugins/withTidyShares.ts',
    './plugins/withoutIosBackup.ts',
    ['expo-dev-client', {addGeneratedScheme: false}],
    ['expo-sqlite', {useSQLCipher: true}],
    ['react-native-maps', {androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY}],
    [
      // Its Android module is left out (see package.json), but Notifee uses the icon drawn here.
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT,
        sounds: ['./assets/ring.wav'],
        enableBackgroundRemoteNotifications: true,
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          extensionBundleIdentifier: `${APP_ID}.share`,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: MAX_SHARED_FILES,
            supportsMovieWithMaxCount: MAX_SHARED_FILES,
            supportsFileWithMaxCount: MAX_SHARED_FILES,
          },
        },
        android: {enabled: true, singleShareMimeTypes: ['*/*'], multipleShareMimeTypes: ['*/*']},
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: {backgroundColor: '#121317'},
      },
    ],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: true,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
  extra: {
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_ANDROID_KEY),
    eas: {projectId: EAS_PROJECT_ID},
  },
};

export default config;
