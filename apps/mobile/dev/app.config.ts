import type { ConfigContext, ExpoConfig } from 'expo/config';

import { createBaseConfig } from '../config/baseConfig';

export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const config = createBaseConfig(projectRoot);
  return { ...config, platforms: ['ios', 'android', 'web'], web: { favicon: config.icon } };
}
