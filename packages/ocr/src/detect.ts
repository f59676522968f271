import { evenLight } from './even-light';
import { cutOut, pointFrom, type Grey, type Strip } from './grey';
import type { Network } from './models';

const LIGHT_RADIUS = 16;
const GRID = 32;
const TEXT_THRESHOLD = 0.3;
const MIN_BLOB_PIXELS = 12;
/** The detector marks only the core of a line; its makers grow that by this ratio. */
const GROWTH = 1.6;

/** A line of text. A short one has no direction of its own, and takes its neighbours'. */
export interface FoundStrip extends Strip {
  directed: boolean;
}

/** Groups of touching pixels above the threshold, as indexes. Clears the map as it goes. */
function* blobsIn(map: Float32Array, width: number): Generator<number[]> {
  for (let seed = 0; seed < map.length; seed++) {
    if (map[seed]! < TEXT_THRESHOLD) continue;
    const blob = [seed];
    map[seed] = 0;
    for (const at of blob) {
      const column = at % width;
      const sides = [column > 0 ? at - 1 : at, column < width - 1 ? at + 1 : at];
      for (const next of [...sides, at - width, at + width]) {
        if ((map[next] ?? 0) < TEXT_THRESHOLD) continue;
        map[next] = 0;
        blob.push(next);
      }
    }
    if (blob.length >= MIN_BLOB_PIXELS) yield blob;
  }
}

/** The rectangle along a blob's main axis, in the detector's pixels. */
function stripAround(blob: number[], width: number): FoundStrip {
  const xs = blob.map((at) => (at % width) + 0.5);
  const ys = blob.map((at) => Math.floor(at / width) + 0.5);
  const mean = (value: (index: number) => number) =>
    blob.reduce((sum, _, index) => sum + value(index), 0) / blob.length;
  const x = mean((index) => xs[index]!);
  const y = mean((index) => ys[index]!);
  const lean = mean((index) => (xs[index]! - x) * (ys[index]! - y));
  const spread = mean((index) => (xs[index]! - x) ** 2 - (ys[index]! - y) ** 2);
  const angle = Math.atan2(2 * lean, spread) / 2;

  let [start, end] = [0, 0];
  xs.forEach((across, index) => {
    const along = (across - x) * Math.cos(angle) + (ys[index]! - y) * Math.sin(angle);
    start = Math.min(start, along);
    end = Math.max(end, along);
  });
  const length = end - start + 1;
  const thickness = blob.length / length;
  const margin = (GROWTH * blob.length) / (length + thickness);
  return {
    x: x + ((start + end) / 2) * Math.cos(angle),
    y: y + ((start + end) / 2) * Math.sin(angle),
    length: length + margin,
    thickness: thickness + margin,
    angle,
    directed: length > 8 * thickness,
  };
}

/** Every line of text in a frame, seen at `scale`. The lines are in the picture's own pixels. */
export async function detectLines(
  detector: Network,
  grey: Grey,
  frame: Strip,
  scale: number,
): Promise<FoundStrip[]> {
  const width = Math.ceil((frame.length * scale) / GRID) * GRID;
  const height = Math.ceil((frame.thickness * scale) / GRID) * GRID;
  const padded = { ...frame, length: width / scale, thickness: height / scale };
  const plane = evenLight(cutOut(grey, padded, width, height), width, LIGHT_RADIUS);
  const map = await detector(plane, width, height);
  return Array.from(blobsIn(map, width), (blob) => {
    const strip = stripAround(blob, width);
    return {
      ...pointFrom(frame, (strip.x - width / 2) / scale, (strip.y - height / 2) / scale),
      length: strip.length / scale,
      thickness: strip.thickness / scale,
      angle: strip.angle + frame.angle,
      directed: strip.directed,
    };
  });
}
