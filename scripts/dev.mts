// `npm run dev`: prepares the database and the assets, then starts the server and Expo.
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

import {
  API_DIRECTORY,
  buildProcess,
  importAssets,
  listServerProcesses,
  ROOT_DIRECTORY,
  runManageCommand,
} from './server';

// The dev entry expects the API on this port of the bundler's host.
const API_PORT = 8000;

if (runManageCommand(['prepare_development']) !== 0) {
  process.exit(1);
}

const variables = importAssets();

mkdirSync(path.join(API_DIRECTORY, 'var'), { recursive: true });

concurrently(
  [
    ...listServerProcesses('0.0.0.0', API_PORT, variables),
    buildProcess('scheduler', 'celery --app config --quiet beat --schedule var/beat', variables),
    { name: 'expo', command: 'expo start', cwd: path.join(ROOT_DIRECTORY, 'apps/mobile/dev') },
  ],
  // `raw` gives Expo the terminal, which it needs for its QR code and its keys.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
).result.catch(() => process.exit(1));
