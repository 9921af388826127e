// Writes the icons, splash image and illustrations. Run `npm run generate:artwork -w apps/mobile`.
import { writeFileSync } from 'node:fs';

import { drawAdvisor, drawCommunity, drawLibrary, drawPlant, drawRemedy } from './emptyScenes.mts';
import { drawHero } from './hero.mts';
import { drawMark } from './mark.mts';
import { BRAND, LEAF } from './palette.mts';
import { drawError, drawNoPlant, drawOffline, drawSearch } from './problemScenes.mts';

const ICON_WIDTH = 1024;
/** Pixels per cell: a cell of two points stays sharp on a 3x screen. */
const ILLUSTRATION_SCALE = 6;
/** Keeps the mark inside the central circle that every Android icon mask shows. */
const ADAPTIVE_ICON_SCALE = 10;

function writeAsset(path: string, png: Buffer): void {
  writeFileSync(new URL(`../${path}.png`, import.meta.url), png);
}

const illustrations = {
  hero: drawHero(),
  library: drawLibrary(),
  advisor: drawAdvisor(),
  community: drawCommunity(),
  plant: drawPlant(),
  remedy: drawRemedy(),
  search: drawSearch(),
  'no-plant': drawNoPlant(),
  offline: drawOffline(),
  error: drawError(),
};

for (const [name, canvas] of Object.entries(illustrations)) {
  writeAsset(
    `illustrations/${name}`,
    canvas.encodePng(ILLUSTRATION_SCALE, canvas.size * ILLUSTRATION_SCALE),
  );
}

const mark = drawMark();
writeAsset(
  'icon',
  mark.encodePng(16, ICON_WIDTH, (color) => color ?? BRAND),
);
writeAsset('adaptive-icon', mark.encodePng(ADAPTIVE_ICON_SCALE, ICON_WIDTH));
writeAsset(
  'monochrome-icon',
  mark.encodePng(ADAPTIVE_ICON_SCALE, ICON_WIDTH, (color) =>
    color && color !== LEAF[0] ? '#FFFFFF' : null,
  ),
);
writeAsset('splash', mark.encodePng(16, ICON_WIDTH));
