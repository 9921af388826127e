// Writes the screenshots of one tour, and checks each screen for accessibility defects.
import { appendFileSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page, type Request } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../scripts/server';
import { type Screenshot, writeContactSheet } from './contactSheet';
import { findDefects, findShortenedText, scrollScreen } from './pageScripts';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const RENDER_DELAY_MS = 250;
const SCREENSHOTS_PER_SHEET = 12;

export class Recorder {
  readonly defects: string[] = [];
  private readonly screenshots: Screenshot[] = [];
  private readonly mediaRequests = new Set<Request>();
  private readonly directory: string;

  constructor(
    private readonly page: Page,
    projectName: string,
    tourName: string,
  ) {
    this.directory = path.join(OUTPUT_DIRECTORY, projectName, tourName);
    rmSync(this.directory, { recursive: true, force: true });
    mkdirSync(this.directory, { recursive: true });
    page.on('request', (request) => {
      if (request.url().includes('/media/')) this.mediaRequests.add(request);
    });
    page.on('requestfinished', (request) => this.mediaRequests.delete(request));
    page.on('requestfailed', (request) => this.mediaRequests.delete(request));
    page.on('load', () => this.mediaRequests.clear());
  }

  async captureScreen(name: string): Promise<Screenshot> {
    const screenshot = await this.writeScreenshot(name);
    for (const defect of await this.page.evaluate(findDefects)) {
      this.defects.push(`${name}: ${defect}`);
    }
    for (const finding of await this.page.evaluate(findShortenedText)) {
      appendFileSync(path.join(this.directory, 'shortened-text.txt'), `${name}: ${finding}\n`);
    }
    return screenshot;
  }

  /** Captures the screen from its current scroll position to its end, or `maxCount` times. */
  async captureLongScreen(name: string, maxCount = 4): Promise<void> {
    await this.captureScreen(name);
    for (let count = 2; count <= maxCount; count += 1) {
      if (!(await this.page.evaluate(scrollScreen, 1))) return;
      await this.writeScreenshot(`${name}-${count}`);
    }
  }

  /** Scrolls by `pageCount` heights of the scroll view. An infinite count reaches either end. */
  async scrollPages(pageCount: number): Promise<void> {
    await this.page.evaluate(scrollScreen, pageCount);
  }

  async writeContactSheets(): Promise<void> {
    for (let start = 0; start < this.screenshots.length; start += SCREENSHOTS_PER_SHEET) {
      const sheetPath = path.join(this.directory, `sheet-${start / SCREENSHOTS_PER_SHEET + 1}.png`);
      const screenshots = this.screenshots.slice(start, start + SCREENSHOTS_PER_SHEET);
      await writeContactSheet(this.page, screenshots, sheetPath, { hasCaptions: true });
    }
  }

  private async writeScreenshot(name: string): Promise<Screenshot> {
    await this.page.waitForTimeout(RENDER_DELAY_MS);
    await expect.poll(() => this.mediaRequests.size).toBe(0);
    await this.page.waitForTimeout(RENDER_DELAY_MS);
    const position = String(this.screenshots.length + 1).padStart(2, '0');
    const png = await this.page.screenshot({
      path: path.join(this.directory, `${position}-${name}.png`),
      // Chromium outlines the focused control; a phone does not.
      style: '* { outline: none !important }',
    });
    this.screenshots.push({ name, png });
    return { name, png };
  }
}
