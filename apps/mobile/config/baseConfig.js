/* global __dirname */
const path = require('node:path');

const { version } = require('../package.json');
const purposeStrings = require('./locales/en.json').ios;

const APPLICATION_ID = 'app.mizizi';
const LANGUAGES = ['en', 'fr', 'sw', 'pt'];
const PAGE_COLOR = '#FAFFF0';
const BRAND_COLOR = '#1F5D01';

/** The template or a library declares these, and the app uses none of them. */
const BLOCKED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/**
 * Minification would remove the passkey provider, which Credential Manager loads by reflection,
 * and rename the error classes that react-native-passkeys reports by name.
 */
const PROGUARD_RULES = [
  '-keep class androidx.credentials.playservices.** { *; }',
  '-keepnames class androidx.credentials.exceptions.**',
].join('\n');

/**
 * Returns the configuration that the release and the dev entry share.
 *
 * @param {string} projectRoot Expo resolves the paths in the result against it.
 * @returns {import('expo/config').ExpoConfig}
 */
function createBaseConfig(projectRoot) {
  const resolveFile = (file) => path.relative(projectRoot, path.join(__dirname, '..', file));
  return {
    name: 'Mizizi',
    slug: 'mizizi',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    icon: resolveFile('assets/icon.png'),
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, resolveFile(`config/locales/${language}.json`)]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      // Results and photos are health-related, and signing in restores them.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveFile('assets/adaptive-icon.png'),
        monochromeImage: resolveFile('assets/monochrome-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: purposeStrings.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: purposeStrings.NSCameraUsageDescription,
          photosPermission: purposeStrings.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['expo-localization', { supportedLocales: LANGUAGES }],
      [
        'expo-splash-screen',
        { image: resolveFile('assets/splash.png'), imageWidth: 192, backgroundColor: PAGE_COLOR },
      ],
      [
        'expo-build-properties',
        {
          android: {
            enableMinifyInReleaseBuilds: true,
            enableShrinkResourcesInReleaseBuilds: true,
            extraProguardRules: PROGUARD_RULES,
          },
        },
      ],
    ],
  };
}

module.exports = { createBaseConfig };
