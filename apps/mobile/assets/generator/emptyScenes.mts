import { Canvas, type Point } from './canvas.mts';
import {
  BARK,
  CLAY,
  DARK_LEAF,
  getShade,
  GOLD,
  LEAF,
  PAPER,
  PETAL,
  STRAW,
  YOUNG_LEAF,
} from './palette.mts';
import {
  createCurve,
  createScene,
  drawAloe,
  drawFlower,
  drawSparkle,
  drawSprout,
} from './parts.mts';
import { createEllipseShader, drawLeaf, drawStem, drawVessel } from './shapes.mts';

/** A sprout growing from an open book. */
export function drawLibrary(): Canvas {
  const canvas = createScene(31);
  const getPageDepth = (x: number, y: number): number =>
    y - 47 + 3.6 * Math.sin(Math.min(Math.abs(x - 40) / 9.5, 2.6));
  canvas.paintShape((x, y) => {
    const depth = getPageDepth(x, y);
    const isInside = depth > 3 && depth < 25 && Math.abs(x - 40) < 28 + depth * 0.17;
    return isInside ? LEAF[x < 40 ? 2 : 1] : null;
  }, LEAF[0]);
  canvas.paintShape((x, y) => {
    const depth = getPageDepth(x, y);
    const across = Math.abs(x - 40);
    if (depth < 0 || depth > 21.5 || across > 25 + depth * 0.17) return null;
    if (across < 1 || (depth > 18.5 && depth < 19.5)) return PAPER[1];
    if (across < 3 || depth > 18.5) return PAPER[2];
    const isText =
      across > 6 && across < 22 && depth > 3 && depth < 16 && Math.floor(depth) % 4 === 0;
    return isText ? PAPER[1] : PAPER[x < 40 ? 4 : 3];
  }, PAPER[0]);
  canvas.paintSprite(
    [47, 65],
    ['####', '####', '####', '####', '####', '####', '#..#'],
    PETAL[2],
    PETAL[0],
  );
  drawSprout(canvas, [40, 50], 38);
  drawSparkle(canvas, [22, 13]);
  drawSparkle(canvas, [62, 31]);
  return canvas;
}

function drawMortar(canvas: Canvas): void {
  canvas.paintShape(createEllipseShader([38, 48], [20, 4.5], BARK[1]), BARK[0]);
  drawStem(
    canvas,
    [
      [40, 52],
      [50, 43],
      [64, 33],
    ],
    [2.2, 3.8],
    STRAW,
  );
  drawLeaf(canvas, createCurve([33, 51], -22, 28, -14), 5.6, DARK_LEAF);
  drawLeaf(canvas, createCurve([31, 51], -58, 26, -20), 5.2, LEAF);
  drawLeaf(canvas, createCurve([33, 52], 16, 22, 14), 5, YOUNG_LEAF);
  drawVessel(
    canvas,
    { centerX: 38, top: 68, bottom: 72, getRadius: (depth) => 10 + 3 * depth },
    BARK,
  );
  drawVessel(
    canvas,
    {
      centerX: 38,
      top: 52,
      bottom: 68,
      getRadius: (depth) => 19.5 * Math.sqrt(1 - 0.78 * depth ** 2),
      getTexture: (x, y) =>
        y > 55 && y < 60 && y - 55 > Math.abs((Math.floor(x) % 8) - 4) ? -0.3 : 0,
    },
    BARK,
  );
  drawVessel(
    canvas,
    { centerX: 38, top: 49, bottom: 52, getRadius: () => 21, getTexture: () => 0.2 },
    BARK,
  );
}

/** A mortar of herbs, without a background. */
export function drawRemedy(): Canvas {
  const canvas = new Canvas(80);
  drawMortar(canvas);
  drawSparkle(canvas, [52, 14]);
  drawSparkle(canvas, [64, 21]);
  return canvas;
}

/** A mortar of herbs under a speech bubble. */
export function drawAdvisor(): Canvas {
  const canvas = createScene(20);
  drawMortar(canvas);
  canvas.paintShape((x, y) => {
    const isBody = Math.abs((x - 52) / 14) ** 4 + Math.abs((y - 15) / 8) ** 4 <= 1;
    const isTail = x > 45 && y > 20 && x + y < 73;
    return isBody || isTail ? PAPER[y > 21 ? 2 : 4] : null;
  }, LEAF[0]);
  canvas.paintSprite([44, 13], Array<string>(3).fill('###...###...###'), LEAF[2]);
  return canvas;
}

/** A woven basket of gathered plants. */
export function drawCommunity(): Canvas {
  const canvas = createScene(24);
  drawAloe(canvas, [46, 49], 38);
  drawLeaf(canvas, createCurve([33, 50], -18, 36, -12), 6.4, DARK_LEAF);
  drawLeaf(canvas, createCurve([30, 50], -54, 30, -20), 6, LEAF);
  drawLeaf(canvas, createCurve([50, 51], 66, 24, 24), 5, YOUNG_LEAF);
  drawFlower(canvas, [50.5, 41.5], 6.5, GOLD);
  drawFlower(canvas, [34.5, 38.5], 9.5);
  const getWeave = (x: number, y: number): number =>
    (Math.floor(x / 4) + Math.floor(y / 2)) % 2 === 0 ? 0.12 : -0.14;
  const getRadius = (depth: number): number => 24 * Math.sqrt(1 - 0.62 * depth ** 2);
  drawVessel(canvas, { centerX: 40, top: 52, bottom: 72, getRadius, getTexture: getWeave }, STRAW);
  canvas.paintShape((x, y) => {
    const isDiamond = Math.abs((Math.floor(x) % 10) - 5) + Math.abs(y - 60.5) < 4;
    return isDiamond && Math.abs(x - 40) < 20 ? getShade(CLAY, 0.5 - (x - 25) / 100) : null;
  });
  const getBraid = (x: number, y: number): number => (Math.floor(x + y) % 4 === 0 ? -0.3 : 0.15);
  drawVessel(
    canvas,
    { centerX: 40, top: 48, bottom: 52, getRadius: () => 26, getTexture: getBraid },
    STRAW,
  );
  drawSparkle(canvas, [60, 12]);
  return canvas;
}

/** A sprig on a transparent ground, for a plant without a photo. */
export function drawPlant(): Canvas {
  const canvas = new Canvas(48);
  const leaves: [Point, number, number][] = [
    [[25, 18], 16, 17],
    [[23, 25], -52, 18],
    [[24, 27], 62, 20],
    [[21, 36], -62, 19],
    [[22, 38], 74, 20],
  ];
  drawStem(
    canvas,
    [
      [20, 45],
      [22, 30],
      [26, 15],
    ],
    [1, 0.6],
    LEAF,
  );
  leaves.forEach(([base, angle, length], index) =>
    drawLeaf(
      canvas,
      createCurve(base, angle, length, angle * 0.22),
      4.3,
      index === 0 ? YOUNG_LEAF : LEAF,
    ),
  );
  return canvas;
}
