// Lets this file import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { publisherFor } from './phone/publisher';
import supplied from './publisher.json';
import { COLOURS, type Scheme } from './src/ui/tokens';

const profile = process.env.APP_PROFILE ?? 'development';
const publisher = publisherFor(profile, supplied);

/** Apple can overlook the manifests of statically linked libraries, so their reasons are repeated here. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  SystemBootTime: ['35F9.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

/** What telemetry sends, if the player agrees. Google's ad SDK brings a manifest of its own. */
const COLLECTED = publisher.sentryDsn ? ['DeviceID', 'ProductInteraction', 'PurchaseHistory', 'CrashData'] : [];

const splashOn = (scheme: Scheme) => ({ image: './phone/assets/splash.png', backgroundColor: COLOURS[scheme].paper });

const config: ExpoConfig = {
  name: 'Daily Jigsaw Story',
  slug: 'daily-jigsaw-story',
  scheme: 'dailyjigsawstory',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './phone/assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: publisher.iosBundleId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
      })),
    },
  },
  android: {
    package: publisher.androidPackage,
    adaptiveIcon: {
      foregroundImage: './phone/assets/adaptive-icon.png',
      monochromeImage: './phone/assets/monochrome-icon.png',
      backgroundColor: '#1C3660',
    },
    // Expo's template and Google's ad SDK ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
      'android.permission.ACCESS_ADSERVICES_AD_ID',
      'android.permission.ACCESS_ADSERVICES_ATTRIBUTION',
      'android.permission.ACCESS_ADSERVICES_TOPICS',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-system-ui',
    ['expo-splash-screen', { ...splashOn('light'), imageWidth: 280, dark: splashOn('dark') }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    'expo-iap',
    ['react-native-cloud-storage', { enableKeyValueStorage: true }],
    './phone/plugins/android-backup',
    [
      'react-native-google-mobile-ads',
      { iosAppId: publisher.ads.ios.appId, androidAppId: publisher.ads.android.appId, delayAppMeasurementInit: true },
    ],
    [
      'expo-build-properties',
      { android: { extraProguardRules: '-keep class com.google.android.gms.internal.consent_sdk.** { *; }' } },
    ],
  ],
  extra: { profile, ...(publisher.easProjectId && { eas: { projectId: publisher.easProjectId } }) },
};

export default config;
