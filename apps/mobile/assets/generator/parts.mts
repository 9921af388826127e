import { Canvas, type Point } from './canvas.mts';
import {
  ALOE,
  CLAY,
  GOLD,
  HALO,
  LEAF,
  PETAL,
  type Ramp,
  SHADOW,
  SOIL,
  YOUNG_LEAF,
} from './palette.mts';
import { createEllipseShader, type Curve, drawLeaf, drawStem, drawVessel } from './shapes.mts';

const SCENE_SIZE = 80;

/** The pale disc and ground shadow that the small illustrations share. */
export function createScene(shadowRadius: number): Canvas {
  const canvas = new Canvas(SCENE_SIZE);
  canvas.paintShape(createEllipseShader([40, 40], [35.7, 35.7], HALO));
  canvas.paintShape(createEllipseShader([40, 72], [shadowRadius, 3.4], SHADOW));
  return canvas;
}

/** A curve from `start`; `angle` is in degrees clockwise from up, and `bend` arches it. */
export function createCurve(start: Point, angle: number, length: number, bend = 0): Curve {
  const getPoint = (degrees: number, distance: number): Point => [
    start[0] + Math.sin((degrees * Math.PI) / 180) * distance,
    start[1] - Math.cos((degrees * Math.PI) / 180) * distance,
  ];
  return [start, getPoint(angle - bend, length / 2), getPoint(angle, length)];
}

export function drawSparkle(canvas: Canvas, corner: Point): void {
  canvas.paintSprite(corner, ['..#..', '..#..', '##.##', '..#..', '..#..'], GOLD[2]);
}

export function drawFlower(
  canvas: Canvas,
  [centerX, centerY]: Point,
  radius: number,
  ramp: Ramp = PETAL,
): void {
  canvas.paintShape((x, y) => {
    const distance = Math.hypot(x - centerX, y - centerY) / radius;
    const lobe = Math.abs(Math.cos(2.5 * Math.atan2(x - centerX, centerY - y)));
    if (distance > 0.62 + 0.42 * lobe ** 0.6) return null;
    if (distance < 0.2) return GOLD[3];
    if (distance < 0.4 || lobe < 0.2) return ramp[1];
    if (distance < 0.62) return ramp[2];
    return x - centerX + y - centerY < -radius * 0.95 ? ramp[4] : ramp[3];
  }, ramp[0]);
}

export function drawAloe(canvas: Canvas, base: Point, height: number): void {
  for (const angle of [0, -20, 20, -42, 42, -66, 66]) {
    const length = height * (1 - Math.abs(angle) / 190);
    drawStem(canvas, createCurve(base, angle, length, -angle * 0.3), [height / 8, 0.3], ALOE);
  }
}

export function drawSprout(canvas: Canvas, [x, y]: Point, height: number): void {
  const node: Point = [x, y - height * 0.45];
  drawStem(canvas, [[x, y], [x - 1, y - height * 0.2], node], [1, 1], LEAF);
  drawLeaf(canvas, createCurve(node, -62, height * 0.62, -22), height * 0.17, LEAF);
  drawLeaf(canvas, createCurve(node, 48, height * 0.78, 22), height * 0.2, YOUNG_LEAF);
}

/** The soil in a pot's mouth. Draw the plant next, then `drawPot` in front of it. */
export function drawPotSoil(canvas: Canvas): void {
  canvas.paintShape(createEllipseShader([40, 50], [15, 4], CLAY[3]), CLAY[0]);
  canvas.paintShape(createEllipseShader([40, 50.5], [13, 3], SOIL[2]));
}

export function drawPot(canvas: Canvas): void {
  const getZigzag = (x: number, y: number): number =>
    Math.floor(y) === 62 + Math.abs((Math.floor(x) % 6) - 3) ? 0.5 : y < 58 ? -0.3 : 0;
  drawVessel(
    canvas,
    {
      centerX: 40,
      top: 56,
      bottom: 72,
      getRadius: (depth) => 13.4 - 4 * depth ** 1.6,
      getTexture: getZigzag,
    },
    CLAY,
  );
  drawVessel(
    canvas,
    {
      centerX: 40,
      top: 51,
      bottom: 56,
      getRadius: () => 15,
      getTexture: (_, y) => (y < 52 ? 0.3 : 0),
    },
    CLAY,
  );
}
