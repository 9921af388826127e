// The test suites of `npm test`, and how to count the tests in their reports.
import { API_DIRECTORY, getPythonPath, ROOT_DIRECTORY } from './server';

export interface Counts {
  passed: number;
  failed: number;
}

export interface Suite {
  name: string;
  /** Writes a report to `$REPORT_PATH`. */
  command: string;
  cwd: string;
  parseReport: (report: string) => Counts;
}

export const PYTEST: Suite = {
  name: 'pytest',
  command: `"${getPythonPath()}" -m pytest -q --junitxml="$REPORT_PATH"`,
  cwd: API_DIRECTORY,
  // The totals of `testsuite` count each Schemathesis case, although the cases share a node id.
  parseReport: (report) => {
    const readTotal = (attribute: string): number =>
      Number(new RegExp(`<testsuite [^>]*\\b${attribute}="(\\d+)"`).exec(report)?.[1]);
    const failed = readTotal('failures') + readTotal('errors');
    return { passed: readTotal('tests') - readTotal('skipped') - failed, failed };
  },
};

export const JEST: Suite = {
  name: 'jest',
  command: 'npm run test:mobile -- --json --outputFile="$REPORT_PATH"',
  cwd: ROOT_DIRECTORY,
  parseReport: (report) => {
    const { numPassedTests, numFailedTests } = JSON.parse(report);
    return { passed: numPassedTests, failed: numFailedTests };
  },
};

export const PLAYWRIGHT: Suite = {
  name: 'playwright',
  command: 'PLAYWRIGHT_JSON_OUTPUT_FILE="$REPORT_PATH" npm run test:e2e -- --reporter=list,json',
  cwd: ROOT_DIRECTORY,
  parseReport: (report) => {
    const { expected, unexpected } = JSON.parse(report).stats;
    return { passed: expected, failed: unexpected };
  },
};
