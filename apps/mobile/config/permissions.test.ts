import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';

const PROJECT_ROOT = join(__dirname, '..');

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
function introspectConfig(apiUrl: string) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
  };
  const options = { cwd: PROJECT_ROOT, env, encoding: 'utf8', stdio: 'pipe' } as const;
  return JSON.parse(execFileSync(process.execPath, command, options));
}

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) =>
      join(PROJECT_ROOT, '../../node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]+name="(.+?)"/g),
    ])
    .map((match) => String(match[1]));
}

const config = introspectConfig('https://api.mizizi.test');
const { android, ios } = config._internal.modResults;

test('Android asks only for the camera, the network and vibration', () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS asks only for the camera and photos, with a purpose in each language', () => {
  const expectedKeys = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
  const purposeKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const translations = Object.values<string>(config.locales).map(
    (path) => JSON.parse(readFileSync(join(PROJECT_ROOT, path), 'utf8')).ios,
  );

  expect(purposeKeys.sort()).toEqual(expectedKeys);
  for (const key of expectedKeys) {
    expect(new Set(translations.map((strings) => strings[key].trim())).size).toBe(4);
  }
});

test('the camera does not link ML Kit', () => {
  expect(android.gradleProperties).toEqual(
    expect.arrayContaining([
      { type: 'property', key: 'expo.camera.barcode-scanner-enabled', value: 'false' },
      { type: 'property', key: 'expo.camera.document-scanner-enabled', value: 'false' },
    ]),
  );
});

test('minification keeps the passkey provider', () => {
  const [, { android: properties }] = config.plugins.find(
    ([name]: string[]) => name === 'expo-build-properties',
  );

  expect(properties.extraProguardRules).toContain('-keep class androidx.credentials.playservices');
});

test('a release cannot be configured without the API’s address', () => {
  expect(() => introspectConfig('')).toThrow('EXPO_PUBLIC_API_URL');
});
