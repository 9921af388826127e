// The addresses and variables of the system under test.
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Variables } from '../../scripts/server';

const BASE_PORT = Number(process.env.E2E_PORT ?? 8700);

export const APP_PORT = BASE_PORT;
export const APP_URL = `http://localhost:${APP_PORT}`;
// Two APIs share one database. Each has its own queues, and so its own classifier.
export const API_PORTS = { fake: BASE_PORT + 1, real: BASE_PORT + 2 };

export type Classifier = keyof typeof API_PORTS;

export const STATE_DIRECTORY = path.join(tmpdir(), `mizizi-e2e-${BASE_PORT}`);
export const OUTBOX_DIRECTORY = path.join(STATE_DIRECTORY, 'outbox');

export function getApiUrl(classifier: Classifier): string {
  return `http://127.0.0.1:${API_PORTS[classifier]}`;
}

function buildDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432/mizizi');
  url.pathname += '_e2e';
  return url.href;
}

export function getServerVariables(classifier: Classifier = 'fake'): Variables {
  return {
    DATABASE_URL: buildDatabaseUrl(),
    REDIS_KEY_PREFIX: `mizizi-e2e-${API_PORTS[classifier]}:`,
    MEDIA_DIRECTORY: path.join(STATE_DIRECTORY, 'media'),
    OUTBOX_DIRECTORY,
    PASSKEY_BROWSER_ORIGINS: APP_URL,
    RATE_LIMIT_MULTIPLIER: '1000',
    USE_FAKE_CLASSIFIER: String(classifier === 'fake'),
  };
}
