/** Below this local contrast, in levels of 255, there is only noise, which must not be amplified. */
const NOISE_FLOOR = 12;

/** The mean of each value's stretch of its row. The result has its rows and columns swapped. */
function rowMeans(plane: Float32Array, width: number, radius: number): Float32Array {
  const height = plane.length / width;
  const means = new Float32Array(plane.length);
  const sums = new Float64Array(width + 1);
  for (let row = 0; row < height; row++) {
    for (let at = 0; at < width; at++) sums[at + 1] = sums[at]! + plane[row * width + at]!;
    for (let at = 0; at < width; at++) {
      const low = Math.max(0, at - radius);
      const high = Math.min(width, at + radius + 1);
      means[at * height + row] = (sums[high]! - sums[low]!) / (high - low);
    }
  }
  return means;
}

/** The mean of the square around each value. */
const localMean = (plane: Float32Array, width: number, radius: number): Float32Array =>
  rowMeans(rowMeans(plane, width, radius), plane.length / width, radius);

/**
 * Each value as its distance from its surroundings, in units of their contrast. Text under glare
 * then looks like text in the shade.
 */
export function evenLight(plane: Float32Array, width: number, radius: number): Float32Array {
  // Plain loops: a typed array's `map` makes a call for each of a million pixels.
  const detail = localMean(plane, width, radius);
  const squares = new Float32Array(plane.length);
  for (let at = 0; at < plane.length; at++) {
    detail[at] = plane[at]! - detail[at]!;
    squares[at] = detail[at]! * detail[at]!;
  }
  const energy = localMean(squares, width, radius);
  for (let at = 0; at < plane.length; at++) {
    detail[at]! /= Math.sqrt(energy[at]! + NOISE_FLOOR * NOISE_FLOOR);
  }
  return detail;
}
