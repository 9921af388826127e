import { PNG } from 'pngjs';

export type Point = readonly [number, number];

/** Returns the colour at a pixel's centre, or null outside the shape. */
export type Shader = (x: number, y: number) => string | null;

export class Canvas {
  readonly size: number;
  private readonly pixels: (string | null)[];

  constructor(size: number) {
    this.size = size;
    this.pixels = Array<string | null>(size * size).fill(null);
  }

  /** Paints over the canvas; `outline` colours the pixels that touch the shape. */
  paintShape(shader: Shader, outline?: string): void {
    const shape = this.pixels.map((_, index) =>
      shader((index % this.size) + 0.5, Math.floor(index / this.size) + 0.5),
    );
    shape.forEach((color, index) => {
      const isAdjacent = [-1, 1, -this.size, this.size].some((offset) => shape[index + offset]);
      if (color) this.pixels[index] = color;
      else if (outline && isAdjacent) this.pixels[index] = outline;
    });
  }

  /** Paints the "#" characters of `rows` with their top left corner at the given point. */
  paintSprite([left, top]: Point, rows: readonly string[], color: string, outline?: string): void {
    this.paintShape(
      (x, y) => (rows[Math.floor(y - top)]?.[Math.floor(x - left)] === '#' ? color : null),
      outline,
    );
  }

  /** Centres the drawing, enlarged `scale` times, in a square image `width` pixels wide. */
  encodePng(scale: number, width: number, mapColor = (color: string | null) => color): Buffer {
    const image = new PNG({ width, height: width });
    const margin = (width - this.size * scale) / 2;
    for (let index = 0; index < width * width; index += 1) {
      const x = Math.floor(((index % width) - margin) / scale);
      const y = Math.floor((Math.floor(index / width) - margin) / scale);
      const isInside = x >= 0 && x < this.size;
      const color = mapColor((isInside && this.pixels[y * this.size + x]) || null);
      image.data.write(color ? `${color.slice(1)}FF` : '00000000', index * 4, 'hex');
    }
    return PNG.sync.write(image);
  }
}

/** A repeatable value in [0, 1) for each integer cell. */
export function getNoise(x: number, y: number): number {
  const value = Math.sin(Math.floor(x) * 127.1 + Math.floor(y) * 311.7) * 43758.5453;
  return value - Math.floor(value);
}
