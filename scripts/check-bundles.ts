// `npm run check:bundles`: exports the Android and iOS bundles and checks what they contain.
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from './server';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 5_000_000;

function exportBundles(outputDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'expo',
    ['export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: path.join(ROOT_DIRECTORY, 'apps/mobile'),
      env: { EXPO_PUBLIC_API_URL: 'https://api.mizizi.example', ...process.env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkBundle(outputDirectory: string, platform: string): void {
  const [bundlePath] = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.hbc`);
  if (bundlePath === undefined) {
    throw new Error(`The export has no Hermes bundle for ${platform}.`);
  }

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = sources.filter(
    (source) => !source.includes('node_modules/') && /(^|\/)(dev|testing)\//.test(source),
  );
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${devSources.join(', ')}`);
  }

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  console.log(`${platform}: ${size} bytes from ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'mizizi-export-'));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
