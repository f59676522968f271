import type { Box } from '@companion/shared/scan';
import type { FoundStrip } from './detect';
import { offsetFrom, partOf, pointFrom, type Grey, type Strip } from './grey';

export interface LevelLine {
  strip: Strip;
  box: Box;
  atEdge: boolean;
}

const startOf = (strip: Strip) => pointFrom(strip, -strip.length / 2, 0);
const endOf = (strip: Strip) => pointFrom(strip, strip.length / 2, 0);

/** The angle equal to this one, give or take half turns, that is nearest to `reference`. */
const facing = (angle: number, reference: number) =>
  angle - Math.round((angle - reference) / Math.PI) * Math.PI;

/** The direction that most lines run in, give or take half a turn. */
export function mainDirection(strips: FoundStrip[]): number {
  const directed = strips.filter((strip) => strip.directed);
  const sum = (wave: (angle: number) => number) =>
    directed.reduce((total, { angle, length }) => total + length * wave(2 * angle), 0);
  const mean = Math.atan2(sum(Math.sin), sum(Math.cos)) / 2;
  const angles = directed.map(({ angle }) => facing(angle, mean)).sort((a, b) => a - b);
  return angles[angles.length >> 1] ?? 0;
}

function atEdge(strip: Strip, { width, height }: Grey): boolean {
  return [startOf(strip), endOf(strip), pointFrom(strip, 0, 2 * strip.thickness)].some(
    ({ x, y }) => x < 1 || y < 1 || x > width - 1 || y > height - 1,
  );
}

/** One strip from the start of the first to the end of the second. */
function joined(first: Strip, second: Strip): Strip {
  const longer = first.length > second.length ? first : second;
  const from = offsetFrom(longer, startOf(first)).along;
  const to = offsetFrom(longer, endOf(second)).along;
  return partOf(longer, from + longer.length / 2, to + longer.length / 2);
}

/** Whether the second strip carries on where the first stops, as words parted by a wide space do. */
function continues(first: Strip, second: Strip): boolean {
  const { along, below } = offsetFrom(first, startOf(second));
  const size = Math.min(first.thickness, second.thickness);
  const alike = Math.max(first.thickness, second.thickness) < 1.6 * size;
  return alike && Math.abs(along - first.length / 2) < 1.2 * size && Math.abs(below) < 0.35 * size;
}

/** Places the lines as they would lie if the picture were turned to make `direction` level. */
export function levelled(strips: FoundStrip[], direction: number, grey: Grey): LevelLine[] {
  const axes = { x: 0, y: 0, length: 0, thickness: 0, angle: direction };
  const pieces = strips
    .map((strip) => ({
      ...strip,
      angle: strip.directed ? facing(strip.angle, direction) : direction,
    }))
    .sort((a, b) => offsetFrom(axes, a).along - offsetFrom(axes, b).along);

  const whole: Strip[] = [];
  for (const piece of pieces) {
    const before = whole.findIndex((strip) => continues(strip, piece));
    if (before < 0) whole.push(piece);
    else whole[before] = joined(whole[before]!, piece);
  }
  return whole.map((strip) => {
    // Lines of a column share their start, so height is taken there, where perspective matters least.
    const { along: left, below } = offsetFrom(axes, startOf(strip));
    const [top, bottom] = [below - strip.thickness / 2, below + strip.thickness / 2];
    const box = { left, right: left + strip.length, top, bottom };
    return { strip, box, atEdge: atEdge(strip, grey) };
  });
}
