/** Below this local contrast, in levels of 255, there is only noise, which must not be amplified. */
const NOISE_FLOOR = 12;

/** The mean of the square around each value, by running sums along rows and then columns. */
function localMean(plane: Float32Array, width: number, radius: number): Float32Array {
  const height = plane.length / width;
  const along = (from: Float32Array, runs: number, gap: number, count: number, stride: number) => {
    const means = new Float32Array(from.length);
    const sums = new Float64Array(count + 1);
    for (let start = 0; start < runs * gap; start += gap) {
      for (let at = 0; at < count; at++) sums[at + 1] = sums[at]! + from[start + at * stride]!;
      for (let at = 0; at < count; at++) {
        const low = Math.max(0, at - radius);
        const high = Math.min(count, at + radius + 1);
        means[start + at * stride] = (sums[high]! - sums[low]!) / (high - low);
      }
    }
    return means;
  };
  return along(along(plane, height, width, width, 1), width, 1, height, width);
}

/**
 * Each value as its distance from its surroundings, in units of their contrast. Text under glare
 * then looks like text in the shade.
 */
export function evenLight(plane: Float32Array, width: number, radius: number): Float32Array {
  const detail = localMean(plane, width, radius).map((mean, at) => plane[at]! - mean);
  const energy = localMean(
    detail.map((value) => value * value),
    width,
    radius,
  );
  return detail.map((value, at) => value / Math.sqrt(energy[at]! + NOISE_FLOOR ** 2));
}
