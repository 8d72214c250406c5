import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Daily Jigsaw Story',
  slug: 'daily-jigsaw-story',
  scheme: 'dailyjigsawstory',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true, config: { usesNonExemptEncryption: false } },
  plugins: [['expo-router', { sitemap: false }], 'expo-system-ui'],
};

export default config;
