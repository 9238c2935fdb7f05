import type { ExpoConfig } from 'expo/config';

const NAVY = '#061B33';

const LOCALES = '../../packages/core/src/locales';
const LANGUAGES = ['en', 'el', 'cs', 'hu'];

/** What iOS shows when it asks for a permission. Android writes its own texts. */
const permissionsIn = (language: string) =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo evaluates this file as CommonJS.
  require(`${LOCALES}/${language}/phone/permissions.json`) as Record<string, string>;

const serverUrl = process.env.ROLLBOOK_SERVER_URL as string | undefined;
const appId = (process.env.ROLLBOOK_APP_ID as string | undefined) ?? 'com.example.rollbook';

if (serverUrl && !/^(https:\/\/[^/]+|http:\/\/localhost(:\d+)?)\/?$/.test(serverUrl)) {
  throw new Error('ROLLBOOK_SERVER_URL must look like https://rollbook.example.com');
}

const config: ExpoConfig = {
  name: 'Rollbook',
  slug: 'rollbook',
  version: '0.1.0',
  scheme: 'rollbook',
  icon: './assets/icon.png',
  newArchEnabled: true,
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: permissionsIn(language), android: {} }])),
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true, ITSAppUsesNonExemptEncryption: false, ...permissionsIn('en') },
  },
  android: {
    package: appId,
    // Children's data must not travel into a cloud backup.
    allowBackup: false,
    edgeToEdgeEnabled: true,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: NAVY },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  splash: { image: './assets/icon-foreground.png', backgroundColor: NAVY, resizeMode: 'contain' },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/icon-foreground.png', color: NAVY }],
    'expo-av',
    'expo-image-picker',
  ],
  // A phone build needs its server's address. The web app talks to the server that it came from.
  extra: { serverUrl },
};

export default config;
