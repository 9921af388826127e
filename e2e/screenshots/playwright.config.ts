// Writes each tour's screens and contact sheets to screenshots/<project>/<tour>/.
// `npm run capture:screenshots -- advisor --project fr` captures one feature in one language.
import { defineConfig } from '@playwright/test';

import e2eConfig from '../playwright.config';
import type { CaptureOptions } from './support/fixtures';

const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };

export default defineConfig<CaptureOptions>({
  ...e2eConfig,
  testMatch: '*.capture.ts',
  timeout: 300_000,
  fullyParallel: true,
  webServer: [e2eConfig.webServer!].flat().map((server) => ({ ...server, cwd: '..' })),
  projects: [
    { name: 'en', use: { language: 'en', viewport: LARGE_VIEWPORT } },
    { name: 'fr', use: { language: 'fr', viewport: SMALL_VIEWPORT } },
    { name: 'sw', use: { language: 'sw', viewport: SMALL_VIEWPORT } },
    { name: 'pt', use: { language: 'pt', viewport: LARGE_VIEWPORT } },
    { name: 'large-text', use: { language: 'en', viewport: LARGE_VIEWPORT, fontScale: 2 } },
  ],
});
