// Starts the real server and workers on an empty database, and serves the dev entry's web build.
import { rmSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

import {
  importAssets,
  listServerProcesses,
  ROOT_DIRECTORY,
  runManageCommand,
} from '../../scripts/server';
import { API_PORTS, APP_PORT, getServerVariables, STATE_DIRECTORY } from './stack';

const devDirectory = path.join(ROOT_DIRECTORY, 'apps/mobile/dev');
const buildDirectory = `dist/e2e-${APP_PORT}`;

rmSync(STATE_DIRECTORY, { recursive: true, force: true });
if (runManageCommand(['prepare_development', '--reset'], getServerVariables()) !== 0) {
  process.exit(1);
}
const assetVariables = importAssets(getServerVariables());

const { result } = concurrently(
  [
    ...listServerProcesses('127.0.0.1', API_PORTS.fake, getServerVariables('fake')),
    ...listServerProcesses('127.0.0.1', API_PORTS.real, {
      ...getServerVariables('real'),
      ...assetVariables,
    }),
    {
      name: 'app',
      command: `expo export --platform web --output-dir ${buildDirectory} && expo serve ${buildDirectory} --port ${APP_PORT}`,
      cwd: devDirectory,
      // Without an address, the dev entry uses port 8000, which the browser maps to an API.
      env: { EXPO_PUBLIC_API_URL: '' },
    },
  ],
  { killOthersOn: ['failure'] },
);
result.catch(() => process.exit(1));
