// `npm test`: runs pytest, Jest and Playwright, and prints their combined count.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import concurrently, { type CloseEvent } from 'concurrently';

import { API_DIRECTORY, buildServerEnvironment, getPythonPath, ROOT_DIRECTORY } from './server';

interface Counts {
  passed: number;
  failed: number;
}

interface Suite {
  name: string;
  /** Writes a JSON report to `$REPORT_PATH`. */
  command: string;
  cwd: string;
  parseReport: (report: string) => Counts;
}

const SUITES: Suite[] = [
  {
    name: 'pytest',
    command: `"${getPythonPath()}" -m pytest -q --json-report --json-report-summary --json-report-file="$REPORT_PATH"`,
    cwd: API_DIRECTORY,
    parseReport: (report) => {
      const { passed = 0, failed = 0, error = 0 } = JSON.parse(report).summary;
      return { passed, failed: failed + error };
    },
  },
  {
    name: 'jest',
    command: 'npm run test:mobile -- --json --outputFile="$REPORT_PATH"',
    cwd: ROOT_DIRECTORY,
    parseReport: (report) => {
      const { numPassedTests, numFailedTests } = JSON.parse(report);
      return { passed: numPassedTests, failed: numFailedTests };
    },
  },
  {
    name: 'playwright',
    command: 'PLAYWRIGHT_JSON_OUTPUT_FILE="$REPORT_PATH" npm run test:e2e -- --reporter=list,json',
    cwd: ROOT_DIRECTORY,
    parseReport: (report) => {
      const { expected, unexpected } = JSON.parse(report).stats;
      return { passed: expected, failed: unexpected };
    },
  },
];

const reportDirectory = mkdtempSync(path.join(tmpdir(), 'mizizi-test-'));

function getReportPath(suite: Suite): string {
  return path.join(reportDirectory, `${suite.name}.json`);
}

function readCounts(suite: Suite, closeEvents: CloseEvent[]): Counts {
  const counts = existsSync(getReportPath(suite))
    ? suite.parseReport(readFileSync(getReportPath(suite), 'utf8'))
    : { passed: 0, failed: 0 };
  const exitCode = closeEvents.find(({ command }) => command.name === suite.name)?.exitCode;
  // A runner that fails outside any test, such as at an import, counts as one failure.
  return { ...counts, failed: Math.max(counts.failed, exitCode === 0 ? 0 : 1) };
}

const closeEvents = await concurrently(
  SUITES.map((suite) => ({
    ...suite,
    env: buildServerEnvironment({ REPORT_PATH: getReportPath(suite) }),
  })),
  // pytest uses one core and often waits for a service, so the other suites run beside it.
  { maxProcesses: 2, group: true },
).result.catch((events: CloseEvent[]) => events);

const results = SUITES.map((suite) => readCounts(suite, closeEvents));
rmSync(reportDirectory, { recursive: true });

const passedCount = results.reduce((total, counts) => total + counts.passed, 0);
const failedCount = results.reduce((total, counts) => total + counts.failed, 0);
console.log(`\n${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
