// Runs the Python server's commands and processes with the development settings.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const API_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/api');

// npm runs a script in the package's directory and reports the caller's in INIT_CWD.
const CALLER_DIRECTORY = process.env.INIT_CWD ?? process.cwd();

const MISSING_BACKBONE_EXIT_CODE = 3;

export type Variables = Record<string, string>;

export interface ServerProcess {
  name: string;
  command: string;
  cwd: string;
  env: NodeJS.ProcessEnv;
}

export function getPythonPath(): string {
  const pythonPath = path.join(API_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    console.error("The server's packages are missing. Run: poetry --directory apps/api install");
    process.exit(1);
  }
  return pythonPath;
}

export function buildServerEnvironment(variables: Variables = {}): NodeJS.ProcessEnv {
  const assetDirectory = process.env.ASSET_DIRECTORY;
  return {
    ...process.env,
    ...(assetDirectory && { ASSET_DIRECTORY: path.resolve(CALLER_DIRECTORY, assetDirectory) }),
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    ...variables,
  };
}

/** Runs a Django command in the caller's directory and returns its exit code. */
export function runManageCommand(commandArguments: string[], variables: Variables = {}): number {
  // `-P` keeps the caller's directory off the module path.
  const { status } = spawnSync(getPythonPath(), ['-P', '-m', 'dev.manage', ...commandArguments], {
    cwd: CALLER_DIRECTORY,
    env: buildServerEnvironment({ PYTHONPATH: API_DIRECTORY, ...variables }),
    stdio: 'inherit',
  });
  return status ?? 1;
}

/** Imports the assets. Without the backbone, returns the variable that selects the fake classifier. */
export function importAssets(variables: Variables = {}): Variables {
  if (runManageCommand(['import_assets'], variables) !== MISSING_BACKBONE_EXIT_CODE) return {};
  console.warn('Starting with the fake classifier: every scan result is a labelled demo.');
  return { USE_FAKE_CLASSIFIER: 'true' };
}

/** Lists the API process and the Celery workers, for `concurrently`. */
export function listServerProcesses(
  host: string,
  port: number,
  variables: Variables = {},
): ServerProcess[] {
  const worker = 'celery --app config --quiet worker --without-gossip --without-mingle';
  const modules = {
    api: `uvicorn config.asgi:application --host ${host} --port ${port} --lifespan off --no-access-log`,
    models: `${worker} --hostname models --queues scans,advisor --pool solo`,
    background: `${worker} --hostname background --queues email,maintenance --pool threads`,
  };
  return Object.entries(modules).map(([name, module]) => buildProcess(name, module, variables));
}

export function buildProcess(name: string, module: string, variables: Variables): ServerProcess {
  return {
    name,
    command: `"${getPythonPath()}" -m ${module}`,
    cwd: API_DIRECTORY,
    env: buildServerEnvironment(variables),
  };
}
