import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Rollbook',
  slug: 'rollbook',
  version: '0.1.0',
  scheme: 'rollbook',
  userInterfaceStyle: 'light',
  newArchEnabled: true,
  ios: { supportsTablet: true },
  android: { allowBackup: false, edgeToEdgeEnabled: true },
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true }, sitemap: false }], 'expo-secure-store', 'expo-localization'],
  // A phone build needs its server's address. The web app talks to the server that it came from.
  extra: { serverUrl: process.env.ROLLBOOK_SERVER_URL },
};

export default config;
