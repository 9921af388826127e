// `npm test`: runs pytest, Jest and Playwright, and prints their combined count.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { API_DIRECTORY, buildServerEnvironment, getPythonPath, ROOT_DIRECTORY } from './server';

interface Counts {
  passed: number;
  failed: number;
}

interface Suite {
  command: string;
  commandArguments: string[];
  directory: string;
  parseReport: (report: string) => Counts;
}

const reportDirectory = mkdtempSync(path.join(tmpdir(), 'mizizi-test-'));
const reportPath = path.join(reportDirectory, 'report.json');

const SUITES: Suite[] = [
  {
    command: getPythonPath(),
    commandArguments: [
      ...['-m', 'pytest', '--quiet'],
      ...['--json-report', '--json-report-summary', `--json-report-file=${reportPath}`],
    ],
    directory: API_DIRECTORY,
    parseReport: (report) => {
      const { passed = 0, failed = 0, error = 0 } = JSON.parse(report).summary;
      return { passed, failed: failed + error };
    },
  },
  {
    command: 'npm',
    commandArguments: ['run', 'test:mobile', '--', '--json', `--outputFile=${reportPath}`],
    directory: ROOT_DIRECTORY,
    parseReport: (report) => {
      const { numPassedTests, numFailedTests } = JSON.parse(report);
      return { passed: numPassedTests, failed: numFailedTests };
    },
  },
  {
    command: 'npm',
    commandArguments: ['run', 'test:e2e', '--', '--reporter=list,json'],
    directory: ROOT_DIRECTORY,
    parseReport: (report) => {
      const { expected, unexpected } = JSON.parse(report).stats;
      return { passed: expected, failed: unexpected };
    },
  },
];

function runSuite({ command, commandArguments, directory, parseReport }: Suite): Counts {
  rmSync(reportPath, { force: true });
  const { status } = spawnSync(command, commandArguments, {
    cwd: directory,
    env: buildServerEnvironment({ PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath }),
    stdio: 'inherit',
  });
  const counts = existsSync(reportPath)
    ? parseReport(readFileSync(reportPath, 'utf8'))
    : { passed: 0, failed: 0 };
  // A runner that fails outside any test, such as at an import, counts as one failure.
  return { ...counts, failed: Math.max(counts.failed, status === 0 ? 0 : 1) };
}

const results = SUITES.map(runSuite);
rmSync(reportDirectory, { recursive: true });

const passedCount = results.reduce((total, counts) => total + counts.passed, 0);
const failedCount = results.reduce((total, counts) => total + counts.failed, 0);
console.log(`\n${passedCount} passed, ${failedCount} failed`);
process.exit(failedCount === 0 ? 0 : 1);
