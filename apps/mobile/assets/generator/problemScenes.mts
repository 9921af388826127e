import type { Canvas, Point } from './canvas.mts';
import {
  BARK,
  BRAND,
  CLAY,
  CLOUD,
  DRY_LEAF,
  getShade,
  GOLD,
  LEAF,
  YOUNG_LEAF,
} from './palette.mts';
import {
  createCurve,
  createScene,
  drawPot,
  drawPotSoil,
  drawSparkle,
  drawSprout,
} from './parts.mts';
import { createBlobShader, drawLeaf, drawStem, mergeShaders } from './shapes.mts';

const QUESTION_MARK = [
  '...########...',
  '.############.',
  '.############.',
  '#####....#####',
  '####......####',
  '####......####',
  '.........#####',
  '.......######.',
  '......######..',
  '.....#####....',
  '.....####.....',
  '.....####.....',
  '..............',
  '..............',
  '..............',
  '.....####.....',
  '.....####.....',
  '.....####.....',
];

/** A leaf under a magnifying glass. */
export function drawSearch(): Canvas {
  const canvas = createScene(0);
  drawStem(
    canvas,
    [
      [49, 49],
      [57, 57],
      [67, 67],
    ],
    [2.6, 4],
    BARK,
  );
  drawLeaf(canvas, createCurve([30, 68], -72, 22, -18), 5, LEAF);
  drawLeaf(canvas, createCurve([31, 69], 66, 17, 18), 4, YOUNG_LEAF);
  canvas.paintShape((x, y) => {
    const distance = Math.hypot(x - 35, y - 33);
    const diagonal = (x - 35 + y - 33) / 32;
    if (distance > 22.6) return null;
    if (distance > 19.4) return getShade(GOLD, 0.55 - diagonal * 0.4);
    if (distance > 18.4) return GOLD[0];
    return distance > 14.5 && distance < 16.5 && diagonal < -0.55
      ? CLOUD[4]
      : CLOUD[distance > 16 && diagonal > 0.2 ? 2 : 3];
  }, GOLD[0]);
  drawStem(
    canvas,
    [
      [24, 45],
      [25, 43],
      [28, 40],
    ],
    [0.7, 0.7],
    LEAF,
  );
  drawLeaf(canvas, createCurve([26, 42], 46, 29, 12), 8.4, LEAF);
  drawSparkle(canvas, [62, 20]);
  return canvas;
}

/** An empty pot in a viewfinder. */
export function drawNoPlant(): Canvas {
  const canvas = createScene(16);
  drawPotSoil(canvas);
  drawPot(canvas);
  canvas.paintSprite([33, 20], QUESTION_MARK, GOLD[3], GOLD[0]);
  canvas.paintShape((x, y) => {
    const distances = [Math.abs(x - 40), Math.abs(y - 42)];
    const [near, far] = [Math.min(...distances), Math.max(...distances)];
    return far > 31 && far < 33 && near > 22 && near + far < 65 ? BRAND : null;
  });
  return canvas;
}

/** A sprout under a rain cloud. */
export function drawOffline(): Canvas {
  const canvas = createScene(16);
  const puffs: [Point, Point][] = [
    [
      [41, 20],
      [13, 5],
    ],
    [
      [25, 19],
      [8, 6],
    ],
    [
      [56, 19],
      [8, 6],
    ],
    [
      [47, 14],
      [8, 7],
    ],
    [
      [35, 12],
      [10, 9],
    ],
  ];
  const drops: Point[] = [
    [18, 31],
    [22, 42],
    [16, 52],
    [62, 30],
    [59, 41],
    [64, 50],
  ];
  canvas.paintShape(
    mergeShaders(puffs.map(([center, radii]) => createBlobShader(center, radii, CLOUD))),
    CLOUD[0],
  );
  drops.forEach((drop) => canvas.paintSprite(drop, ['.#', '.#', '##', '##'], CLOUD[1]));
  drawPotSoil(canvas);
  drawSprout(canvas, [39, 52], 22);
  drawPot(canvas);
  return canvas;
}

/** A wilted plant in a cracked pot. */
export function drawError(): Canvas {
  const canvas = createScene(20);
  drawPotSoil(canvas);
  drawStem(
    canvas,
    [
      [40, 52],
      [34, 4],
      [53, 19],
    ],
    [1.3, 0.7],
    DRY_LEAF,
  );
  drawLeaf(
    canvas,
    [
      [38, 28],
      [22, 18],
      [17, 41],
    ],
    5.2,
    LEAF,
  );
  drawLeaf(
    canvas,
    [
      [40, 39],
      [51, 33],
      [54, 49],
    ],
    3.6,
    LEAF,
  );
  drawLeaf(
    canvas,
    [
      [51, 17],
      [63, 21],
      [62, 41],
    ],
    5.2,
    DRY_LEAF,
  );
  drawPot(canvas);
  canvas.paintSprite(
    [43, 51],
    ['..#.', '..#.', '.#..', '.#..', '..#.', '...#', '...#', '..#.', '.##.', '#..#'],
    CLAY[0],
  );
  drawLeaf(canvas, createCurve([54, 72], 76, 16, 16), 3.2, DRY_LEAF);
  return canvas;
}
