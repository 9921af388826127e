// `openPhone` opens the app in a browser of its own, with empty storage.
import { execFileSync } from 'node:child_process';

import { test as base, type Browser, chromium, expect } from '@playwright/test';

import type { Language } from '../../apps/mobile/src/i18n/languages';
import { Phone } from './Phone';
import { createPlainPhoto, writeCameraFeed } from './photos';
import { API_PORTS, APP_URL, type Classifier, getApiUrl } from './stack';

export interface PhoneOptions {
  classifier?: Classifier;
  language?: Language;
  viewport?: { width: number; height: number };
  /** The photo that the camera shows. */
  cameraPhoto?: string;
  cameraPermission?: 'granted' | 'denied' | 'undetermined';
}

type OpenPhone = (options?: PhoneOptions) => Promise<Phone>;

const DEV_ENTRY_API_PORT = 8000;

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

function launchBrowser(
  classifier: Classifier,
  cameraFeedPath: string,
  headless: boolean,
): Promise<Browser> {
  return chromium.launch({
    headless,
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=MAP localhost:${DEV_ENTRY_API_PORT} 127.0.0.1:${API_PORTS[classifier]}`,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraFeedPath}`,
    ],
  });
}

async function waitForApi(classifier: Classifier): Promise<void> {
  const readinessUrl = `${getApiUrl(classifier)}/health/ready`;
  await expect(async () => expect((await fetch(readinessUrl)).ok).toBe(true)).toPass();
}

export const test = base.extend<{ openPhone: OpenPhone }>({
  openPhone: async ({ headless }, provide, testInfo) => {
    const browsers: Browser[] = [];
    const pageErrors: Error[] = [];

    await provide(async (options = {}) => {
      const { classifier = 'fake', language = 'en', cameraPermission = 'granted' } = options;
      const cameraFeedPath = testInfo.outputPath(`camera-${browsers.length}.mjpeg`);
      writeCameraFeed(options.cameraPhoto ?? createPlainPhoto('identified'), cameraFeedPath);
      await waitForApi(classifier);

      const browser = await launchBrowser(classifier, cameraFeedPath, headless);
      browsers.push(browser);
      const page = await browser.newPage({
        locale: language,
        viewport: options.viewport ?? { width: 390, height: 844 },
      });
      if (cameraPermission !== 'undetermined') {
        // Granting a list of permissions denies all others.
        await page.context().grantPermissions(cameraPermission === 'granted' ? ['camera'] : []);
      }
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(APP_URL);
      return new Phone(page, language);
    });

    await Promise.all(browsers.map((browser) => browser.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
