import type { ExpoConfig } from 'expo/config';
import { withAppDelegate, withEntitlementsPlist } from 'expo/config-plugins';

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
  version: '0.2.0',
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
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/icon-foreground.png', color: NAVY }],
    'expo-av',
    'expo-image-picker',
  ],
  // Without an address, a phone asks for one at first launch. The web app talks to the server that it came from.
  extra: { serverUrl },
};

/** Notifications are all local. With the entitlement for remote ones, a free Apple account cannot sign the app. */
const withoutPush = (base: ExpoConfig) =>
  withEntitlementsPlist(base, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });

const AT_LAUNCH = 'let delegate = ReactNativeDelegate()';
const EXCLUDE_UPLOADS = `// Children's photos that wait to be sent stay out of iCloud.
    var uploads = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent("uploads", isDirectory: true)
    try? FileManager.default.createDirectory(at: uploads, withIntermediateDirectories: true)
    var backup = URLResourceValues()
    backup.isExcludedFromBackup = true
    try? uploads.setResourceValues(backup)

    `;

/** expo-file-system has no call for this. AsyncStorage excludes its own folder. */
const withUploadsOutOfBackups = (base: ExpoConfig) =>
  withAppDelegate(base, (project) => {
    const { contents } = project.modResults;
    if (!contents.includes(AT_LAUNCH)) throw new Error(`AppDelegate.swift no longer holds "${AT_LAUNCH}"`);
    if (contents.includes(EXCLUDE_UPLOADS)) return project;
    project.modResults.contents = contents.replace(AT_LAUNCH, EXCLUDE_UPLOADS + AT_LAUNCH);
    return project;
  });

export default withUploadsOutOfBackups(withoutPush(config));
