import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

import { createBaseConfig } from './config/baseConfig';

function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the API's https:// address, but is "${apiUrl}". ` +
        'For development, run `npm run dev` in the repository root.',
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

/** expo-camera otherwise links Google's ML Kit, and its config plugin has no option for this. */
function withoutDocumentScanner(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return gradleConfig;
  });
}

export default function createReleaseConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const apiUrl = readApiUrl();
  const baseConfig = createBaseConfig(projectRoot);
  return withoutDocumentScanner({
    ...baseConfig,
    // Passkeys belong to the API's domain, which serves the association file.
    ios: { ...baseConfig.ios, associatedDomains: [`webcredentials:${new URL(apiUrl).hostname}`] },
    extra: { apiUrl },
  });
}
