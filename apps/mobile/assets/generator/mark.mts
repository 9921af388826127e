import { Canvas } from './canvas.mts';
import { LEAF, ROOT, YOUNG_LEAF } from './palette.mts';
import { createCurve } from './parts.mts';
import { createStemShader, type Curve, drawLeaf, drawStem, mergeShaders } from './shapes.mts';

/** The app's mark: a seedling above its roots. */
export function drawMark(): Canvas {
  const canvas = new Canvas(48);
  const roots: [Curve, number][] = [
    [
      [
        [23, 29],
        [21.5, 37],
        [24.5, 45],
      ],
      2.4,
    ],
    [
      [
        [23, 30],
        [13, 30],
        [9, 39],
      ],
      1.7,
    ],
    [
      [
        [23, 30],
        [34, 30],
        [38, 39],
      ],
      1.7,
    ],
    [
      [
        [22.5, 35],
        [17, 37],
        [16, 43],
      ],
      1.3,
    ],
    [
      [
        [23, 35],
        [30, 37],
        [31, 43],
      ],
      1.3,
    ],
  ];
  canvas.paintShape(
    mergeShaders(roots.map(([curve, radius]) => createStemShader(curve, [radius, 0.55], ROOT))),
    LEAF[0],
  );
  drawStem(
    canvas,
    [
      [23, 27],
      [22.5, 24],
      [23, 19],
    ],
    [1.7, 1.4],
    YOUNG_LEAF,
  );
  drawLeaf(canvas, createCurve([22.5, 22], -58, 22, -18), 6, YOUNG_LEAF);
  drawLeaf(canvas, createCurve([23, 22], 47, 29, 18), 7.4, YOUNG_LEAF);
  return canvas;
}
