/** A picture as one brightness byte a pixel, row by row. */
export interface Grey {
  width: number;
  height: number;
  pixels: Uint8Array;
  /** How much more blue than red each pixel has. */
  blueness: Uint8Array;
}

/** A tilted rectangle, by its centre. `angle` is the direction of its length, in radians. */
export interface Strip {
  x: number;
  y: number;
  length: number;
  thickness: number;
  angle: number;
}

export function greyOf(rgba: ArrayLike<number>, width: number, height: number): Grey {
  const pixels = new Uint8Array(width * height);
  const blueness = new Uint8Array(width * height);
  for (let at = 0, from = 0; at < pixels.length; at++, from += 4) {
    pixels[at] = (77 * rgba[from]! + 150 * rgba[from + 1]! + 29 * rgba[from + 2]!) >> 8;
    blueness[at] = Math.max(0, rgba[from + 2]! - rgba[from]!);
  }
  return { width, height, pixels, blueness };
}

function brightnessAt({ width, height, pixels }: Grey, x: number, y: number): number {
  const across = Math.min(Math.max(x - 0.5, 0), width - 1.001);
  const down = Math.min(Math.max(y - 0.5, 0), height - 1.001);
  const column = Math.floor(across);
  const row = Math.floor(down);
  const at = row * width + column;
  const right = across - column;
  const upper = pixels[at]! * (1 - right) + pixels[at + 1]! * right;
  const lower = pixels[at + width]! * (1 - right) + pixels[at + width + 1]! * right;
  return upper + (lower - upper) * (down - row);
}

/** The strip turned level and resized. Shrinking averages, so thin strokes are not skipped. */
export function cutOut(grey: Grey, strip: Strip, width: number, height: number): Float32Array {
  const tapsAlong = Math.max(1, Math.round(strip.length / width));
  const tapsAcross = Math.max(1, Math.round(strip.thickness / height));
  const columns = width * tapsAlong;
  const rows = height * tapsAcross;
  const cos = Math.cos(strip.angle);
  const sin = Math.sin(strip.angle);
  const share = 1 / (tapsAlong * tapsAcross);
  const out = new Float32Array(width * height);
  for (let row = 0; row < rows; row++) {
    const across = ((row + 0.5) / rows - 0.5) * strip.thickness;
    const start = Math.floor(row / tapsAcross) * width;
    for (let column = 0; column < columns; column++) {
      const along = ((column + 0.5) / columns - 0.5) * strip.length;
      const x = strip.x + along * cos - across * sin;
      const y = strip.y + along * sin + across * cos;
      out[start + Math.floor(column / tapsAlong)]! += brightnessAt(grey, x, y) * share;
    }
  }
  return out;
}

export interface Point {
  x: number;
  y: number;
}

/** The point so far along and so far below a strip's centre. */
export const pointFrom = ({ x, y, angle }: Strip, along: number, below: number): Point => ({
  x: x + along * Math.cos(angle) - below * Math.sin(angle),
  y: y + along * Math.sin(angle) + below * Math.cos(angle),
});

/** How far along and below a strip's centre a point lies. */
export function offsetFrom({ x, y, angle }: Strip, point: Point) {
  const [dx, dy] = [point.x - x, point.y - y];
  return {
    along: dx * Math.cos(angle) + dy * Math.sin(angle),
    below: dy * Math.cos(angle) - dx * Math.sin(angle),
  };
}

/** The stretch of a strip between two distances from its start. */
export const partOf = (strip: Strip, from: number, to: number): Strip => ({
  ...strip,
  ...pointFrom(strip, (from + to - strip.length) / 2, 0),
  length: to - from,
});
