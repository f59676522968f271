import { cutOut, type Grey, type Strip } from './grey';

const ROWS = 12;
/** Columns to each side that are judged together: enough to bridge a space. */
const REACH = 3;
/** How much bluer than their ground letters get for each level that they are brighter. */
const LEAST_TINT = 0.08;

export interface Stretch {
  from: number;
  to: number;
}

/**
 * The stretches of a line that are printed in blue, in pixels from its start. The ground is often
 * blue as well, so the test is whether blueness rises with brightness.
 */
export function blueStretches(grey: Grey, strip: Strip): Stretch[] {
  const width = Math.ceil((ROWS * strip.length) / strip.thickness);
  const light = cutOut(grey, strip, width, ROWS);
  const blue = cutOut({ ...grey, pixels: grey.blueness }, strip, width, ROWS);
  const excess = Array.from({ length: width }, (_, column) => {
    let [mean, sum] = [0, 0];
    for (let at = column; at < light.length; at += width) mean += light[at]! / ROWS;
    for (let at = column; at < light.length; at += width) {
      sum += (light[at]! - mean) * (blue[at]! - LEAST_TINT * light[at]!);
    }
    return sum;
  });

  const columns: Stretch[] = [];
  for (let column = 0; column < width; column++) {
    const around = excess.slice(Math.max(0, column - REACH), column + REACH + 1);
    if (around.reduce((sum, value) => sum + value) <= 0) continue;
    const last = columns.at(-1);
    if (last?.to === column) last.to++;
    else columns.push({ from: column, to: column + 1 });
  }
  const scale = strip.length / width;
  return columns.map(({ from, to }) => ({ from: from * scale, to: to * scale }));
}
