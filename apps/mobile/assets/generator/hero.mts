import { Canvas, getNoise, type Point } from './canvas.mts';
import { BARK, DARK_LEAF, getShade, GOLD, LEAF, ROOT, SOIL, SUN, YOUNG_LEAF } from './palette.mts';
import { createCurve, drawAloe, drawFlower, drawSparkle } from './parts.mts';
import {
  createBlobShader,
  createEllipseShader,
  createStemShader,
  createVesselShader,
  type Curve,
  drawLeaf,
  drawStem,
  mergeShaders,
} from './shapes.mts';

const CENTER_X = 64;
const GROUND_Y = 86;

/** A baobab between an aloe and a hibiscus, with its roots in a section of soil. */
export function drawHero(): Canvas {
  const canvas = new Canvas(128);
  canvas.paintShape((x, y) =>
    y < GROUND_Y ? createEllipseShader([64, 64], [56, 56], SUN)(x, y) : null,
  );
  drawSoil(canvas);
  drawRoots(canvas);
  drawBaobab(canvas);
  drawAloe(canvas, [27, GROUND_Y], 27);
  drawHibiscus(canvas);
  drawGrass(canvas);
  drawSparkle(canvas, [14, 48]);
  drawSparkle(canvas, [110, 46]);
  canvas.paintSprite([42, 56], ['.#.', '#.#', '.#.'], GOLD[2]);
  return canvas;
}

function drawSoil(canvas: Canvas): void {
  canvas.paintShape((x, y) => {
    const distance = Math.hypot((x - CENTER_X) / 54, (y - GROUND_Y) / 35);
    if (y < GROUND_Y || distance > 1) return null;
    if (getNoise(x / 2, y) > 0.965) return SOIL[4];
    const stratum = (y - GROUND_Y + Math.sin(x / 5) * 1.5 + getNoise(x, y) * 2) / 36;
    return getShade(SOIL, y < GROUND_Y + 6 ? 0.1 : 0.8 - stratum * 0.72);
  }, SOIL[0]);
}

function drawRoots(canvas: Canvas): void {
  const roots: [Curve, number][] = [
    [
      [
        [64, 86],
        [60, 102],
        [66, 117],
      ],
      4.2,
    ],
    [
      [
        [57, 86],
        [52, 102],
        [41, 111],
      ],
      3,
    ],
    [
      [
        [71, 86],
        [75, 103],
        [88, 110],
      ],
      3,
    ],
    [
      [
        [54, 87],
        [44, 100],
        [24, 99],
      ],
      2.4,
    ],
    [
      [
        [74, 87],
        [86, 99],
        [105, 98],
      ],
      2.4,
    ],
    [
      [
        [62, 103],
        [55, 108],
        [54, 115],
      ],
      1.2,
    ],
    [
      [
        [63, 101],
        [73, 107],
        [75, 115],
      ],
      1.2,
    ],
    [
      [
        [39, 97],
        [35, 103],
        [31, 106],
      ],
      1,
    ],
    [
      [
        [89, 96],
        [92, 102],
        [97, 104],
      ],
      1,
    ],
  ];
  canvas.paintShape(
    mergeShaders(roots.map(([curve, radius]) => createStemShader(curve, [radius, 0.45], ROOT))),
    SOIL[0],
  );
}

function drawBaobab(canvas: Canvas): void {
  const drawCrown = (centers: Point[], ramp: typeof LEAF): void =>
    centers.forEach((center) =>
      canvas.paintShape(createBlobShader(center, [14, 6.5], ramp, 0.42), ramp[0]),
    );
  const branches: [Curve, number][] = [
    [
      [
        [58, 50],
        [52, 38],
        [28, 35],
      ],
      4,
    ],
    [
      [
        [70, 50],
        [77, 38],
        [100, 34],
      ],
      4,
    ],
    [
      [
        [61, 48],
        [57, 32],
        [46, 22],
      ],
      3.6,
    ],
    [
      [
        [67, 48],
        [70, 32],
        [82, 21],
      ],
      3.6,
    ],
    [
      [
        [64, 46],
        [66, 30],
        [63, 16],
      ],
      2.4,
    ],
  ];
  const trunk = createVesselShader(
    {
      centerX: CENTER_X,
      top: 44,
      bottom: GROUND_Y + 1,
      getRadius: (depth) => 8.6 + 3.8 * Math.sin(depth * 2) + 3.5 * depth ** 9,
      getTexture: (x, y) => (getNoise(x, (y + x * 3) / 7) > 0.8 ? -0.22 : 0),
    },
    BARK,
  );

  drawCrown(
    [
      [36, 24],
      [92, 23],
      [52, 14],
      [77, 13],
    ],
    DARK_LEAF,
  );
  canvas.paintShape(
    mergeShaders([
      trunk,
      ...branches.map(([curve, radius]) => createStemShader(curve, [radius, 0.9], BARK)),
    ]),
    BARK[0],
  );
  drawCrown(
    [
      [64, 11],
      [45, 20],
      [83, 19],
      [25, 31],
      [103, 30],
    ],
    LEAF,
  );
}

function drawHibiscus(canvas: Canvas): void {
  drawStem(
    canvas,
    [
      [99, 86],
      [100, 74],
      [104, 64],
    ],
    [0.8, 0.6],
    LEAF,
  );
  drawStem(
    canvas,
    [
      [99, 86],
      [96, 76],
      [90, 69],
    ],
    [0.8, 0.6],
    LEAF,
  );
  drawLeaf(canvas, createCurve([99, 80], -5, 15), 3.6, DARK_LEAF);
  drawLeaf(canvas, createCurve([100, 84], 62, 17, 20), 4, LEAF);
  drawLeaf(canvas, createCurve([98, 85], -68, 15, -20), 3.6, YOUNG_LEAF);
  drawFlower(canvas, [105.5, 63.5], 7.5);
  drawFlower(canvas, [89.5, 68.5], 5.5);
}

function drawGrass(canvas: Canvas): void {
  canvas.paintShape((x, y) => {
    const depth = y - GROUND_Y;
    const bladeHeight = Math.floor(x) % 2 === 0 && getNoise(x, 1) > 0.72 ? 2 : 0;
    const fringeDepth = 2.2 + Math.abs(Math.sin(x / 1.9)) * 2;
    if (Math.abs(x - CENTER_X) > 56 || depth < -1 - bladeHeight || depth > fringeDepth) return null;
    return getShade(LEAF, 0.8 - depth * 0.17);
  }, LEAF[0]);
}
