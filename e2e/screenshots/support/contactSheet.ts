import type { Page } from '@playwright/test';

import { colors } from '../../../apps/mobile/src/theme/colors';

export interface Screenshot {
  name: string;
  png: Buffer;
}

const MAX_COLUMN_COUNT = 6;

/** Lays `screenshots` out in a grid, in a new page of the browser that shows `appPage`. */
export async function writeContactSheet(
  appPage: Page,
  screenshots: readonly Screenshot[],
  sheetPath: string,
  { hasCaptions }: { hasCaptions: boolean },
): Promise<void> {
  const columnCount = Math.min(screenshots.length, MAX_COLUMN_COUNT);
  const figures = screenshots.map(
    ({ name, png }) => `<figure>
      ${hasCaptions ? `<figcaption>${name}</figcaption>` : ''}
      <img src="data:image/png;base64,${png.toString('base64')}">
    </figure>`,
  );
  const page = await appPage.context().browser()!.newPage();
  await page.setContent(`<style>
      main { display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: 20px;
        padding: 20px; background: ${colors.brandTint}; font: bold 16px sans-serif }
      figure { margin: 0 }
      img { display: block; border: 2px solid ${colors.brand}; border-radius: 24px }
    </style>
    <main>${figures.join('')}</main>`);
  await page.locator('main').screenshot({ path: sheetPath });
  await page.close();
}
