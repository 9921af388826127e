import { type Canvas, getNoise, type Point, type Shader } from './canvas.mts';
import { getShade, type Ramp } from './palette.mts';

/** A quadratic Bézier curve: start, control point, end. */
export type Curve = readonly [Point, Point, Point];

interface CurvePosition {
  /** From 0 at the start to 1 at the end. */
  progress: number;
  /** The distance from the curve, positive on the side that faces the light (top left). */
  offset: number;
}

const CURVE_SAMPLE_COUNT = 80;

function getCurvePoint([start, control, end]: Curve, progress: number): Point {
  const interpolateAxis = (axis: 0 | 1): number =>
    (1 - progress) ** 2 * start[axis] +
    2 * progress * (1 - progress) * control[axis] +
    progress ** 2 * end[axis];
  return [interpolateAxis(0), interpolateAxis(1)];
}

function locateOnCurve(curve: Curve, x: number, y: number): CurvePosition {
  let nearest = { progress: 0, offset: Infinity };
  const [start, , end] = curve;
  const litSide = Math.sign((end[1] - start[1]) * 0.8 - (end[0] - start[0]) * 0.9) || 1;
  for (let step = 0; step <= CURVE_SAMPLE_COUNT; step += 1) {
    const progress = step / CURVE_SAMPLE_COUNT;
    const [curveX, curveY] = getCurvePoint(curve, progress);
    const distance = Math.hypot(x - curveX, y - curveY);
    if (distance >= Math.abs(nearest.offset)) continue;
    const [nextX, nextY] = getCurvePoint(curve, progress + 0.01);
    const side = Math.sign((nextX - curveX) * (y - curveY) - (nextY - curveY) * (x - curveX)) || 1;
    nearest = { progress, offset: distance * side * litSide };
  }
  return nearest;
}

export function createStemShader(
  curve: Curve,
  [startRadius, endRadius]: Point,
  ramp: Ramp,
): Shader {
  return (x, y) => {
    const { progress, offset } = locateOnCurve(curve, x, y);
    const radius = startRadius + (endRadius - startRadius) * progress;
    return Math.abs(offset) <= radius ? getShade(ramp, 0.45 + (offset / radius) * 0.35) : null;
  };
}

/** Joins shapes so that they share one outline; the first is on top. */
export function mergeShaders(shaders: readonly Shader[]): Shader {
  return (x, y) => shaders.reduce<string | null>((color, shader) => color ?? shader(x, y), null);
}

export function drawStem(canvas: Canvas, curve: Curve, radii: Point, ramp: Ramp): void {
  canvas.paintShape(createStemShader(curve, radii, ramp), ramp[0]);
}

export function drawLeaf(canvas: Canvas, curve: Curve, halfWidth: number, ramp: Ramp): void {
  const length = Math.hypot(curve[2][0] - curve[0][0], curve[2][1] - curve[0][1]);
  canvas.paintShape((x, y) => {
    const { progress, offset } = locateOnCurve(curve, x, y);
    const radius = halfWidth * Math.sin(Math.PI * progress ** 0.8) ** 0.9;
    const distance = Math.abs(offset);
    if (distance > radius) return null;
    if (distance < 0.5 && progress < 0.85 && halfWidth > 2.5) return ramp[4];
    const isVein = halfWidth >= 5 && (progress * length - distance + 60) % 5.5 < 1.1;
    if (offset < 0) return isVein || radius - distance < 1 ? ramp[1] : ramp[2];
    if (radius - distance < 1.1 && progress > 0.2 && progress < 0.7) return ramp[4];
    return isVein ? ramp[2] : ramp[3];
  }, ramp[0]);
}

export function createEllipseShader(
  [centerX, centerY]: Point,
  [radiusX, radiusY]: Point,
  color: string,
): Shader {
  return (x, y) =>
    Math.hypot((x - centerX) / radiusX, (y - centerY) / radiusY) <= 1 ? color : null;
}

/** A lit ellipsoid. `roughness` breaks up its edge and shading, as in foliage. */
export function createBlobShader(
  [centerX, centerY]: Point,
  [radiusX, radiusY]: Point,
  ramp: Ramp,
  roughness = 0,
): Shader {
  return (x, y) => {
    const [unitX, unitY] = [(x - centerX) / radiusX, (y - centerY) / radiusY];
    const jitter = (getNoise((x + Math.floor(y / 2)) / 3, y / 2) - 0.5) * roughness;
    if (Math.hypot(unitX, unitY) > 1 + jitter * 0.5) return null;
    return getShade(ramp, 0.5 - unitX * 0.2 - unitY * 0.42 + jitter);
  };
}

interface Vessel {
  centerX: number;
  top: number;
  bottom: number;
  /** The radius at a depth from 0 (top) to 1 (bottom). */
  getRadius: (depth: number) => number;
  /** A brightness adjustment, for surface patterns. */
  getTexture?: (x: number, y: number) => number;
}

/** An upright solid of revolution. */
export function createVesselShader(
  { centerX, top, bottom, getRadius, getTexture }: Vessel,
  ramp: Ramp,
): Shader {
  return (x, y) => {
    if (y < top || y > bottom) return null;
    const across = (x - centerX) / getRadius((y - top) / (bottom - top));
    if (!(Math.abs(across) <= 1)) return null;
    return getShade(ramp, 0.8 - Math.abs(across + 0.5) * 0.47 + (getTexture?.(x, y) ?? 0));
  };
}

export function drawVessel(canvas: Canvas, vessel: Vessel, ramp: Ramp): void {
  canvas.paintShape(createVesselShader(vessel, ramp), ramp[0]);
}
