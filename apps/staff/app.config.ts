import type { ExpoConfig } from 'expo/config';

const NAVY = '#061B33';

/** What iOS shows when it asks for a permission. Android writes its own texts. */
const PERMISSIONS = {
  NSCameraUsageDescription: {
    en: 'Rollbook uses the camera for photos and videos that you share with parents.',
    el: 'Το Rollbook χρησιμοποιεί την κάμερα για φωτογραφίες και βίντεο που μοιράζεστε με τους γονείς.',
    cs: 'Rollbook používá fotoaparát pro fotky a videa, která sdílíte s rodiči.',
    hu: 'A Rollbook a kamerát a szülőkkel megosztott fényképekhez és videókhoz használja.',
  },
  NSMicrophoneUsageDescription: {
    en: 'Rollbook uses the microphone for recordings and videos that you share with parents.',
    el: 'Το Rollbook χρησιμοποιεί το μικρόφωνο για ηχογραφήσεις και βίντεο που μοιράζεστε με τους γονείς.',
    cs: 'Rollbook používá mikrofon pro nahrávky a videa, která sdílíte s rodiči.',
    hu: 'A Rollbook a mikrofont a szülőkkel megosztott hangfelvételekhez és videókhoz használja.',
  },
  NSPhotoLibraryUsageDescription: {
    en: 'Rollbook opens your library so that you can choose photos and videos to share with parents.',
    el: 'Το Rollbook ανοίγει τη βιβλιοθήκη σας για να επιλέξετε φωτογραφίες και βίντεο για τους γονείς.',
    cs: 'Rollbook otevře vaši knihovnu, abyste mohli vybrat fotky a videa pro rodiče.',
    hu: 'A Rollbook megnyitja a fotótárat, hogy fényképeket és videókat választhasson a szülőknek.',
  },
};

const LANGUAGES = ['en', 'el', 'cs', 'hu'] as const;

const permissionsIn = (language: (typeof LANGUAGES)[number]) =>
  Object.fromEntries(Object.entries(PERMISSIONS).map(([key, texts]) => [key, texts[language]]));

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
