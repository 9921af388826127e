// `npm test`: runs pytest, Jest and Playwright, and prints their combined count.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildServerEnvironment } from './server';
import { type Counts, JEST, PLAYWRIGHT, PYTEST, type Suite } from './suites';

const reportDirectory = mkdtempSync(path.join(tmpdir(), 'mizizi-test-'));

/** Runs `suite` with its output on the terminal, or in the file at `logPath`. */
async function runSuite(suite: Suite, logPath?: string): Promise<Counts> {
  const reportPath = path.join(reportDirectory, `${suite.name}.report`);
  const output = logPath ? openSync(logPath, 'w') : 'inherit';
  const runner = spawn(suite.command, {
    shell: true,
    cwd: suite.cwd,
    env: buildServerEnvironment({ REPORT_PATH: reportPath }),
    stdio: ['ignore', output, output],
  });
  const [exitCode] = await once(runner, 'close');

  const { passed, failed } = existsSync(reportPath)
    ? suite.parseReport(readFileSync(reportPath, 'utf8'))
    : { passed: 0, failed: 0 };
  // A runner that fails outside any test, such as at an import, counts as one failure.
  return { passed, failed: Math.max(failed, exitCode === 0 ? 0 : 1) };
}

// pytest uses one core and often waits for a service, so it runs beside the other suites.
const pytestLogPath = path.join(reportDirectory, 'pytest.log');
const pytestRun = runSuite(PYTEST, pytestLogPath);
const results = [await runSuite(JEST), await runSuite(PLAYWRIGHT)];
console.log('\npytest');
results.push(await pytestRun);
console.log(readFileSync(pytestLogPath, 'utf8'));
rmSync(reportDirectory, { recursive: true });

const passedCount = results.reduce((total, counts) => total + counts.passed, 0);
const failedCount = results.reduce((total, counts) => total + counts.failed, 0);
console.log(`${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
