import { around, distance, ORIGIN, towards, type Point } from './geometry';

const BEARINGS = 48;
const SWEEPS = 20;
/** Too slight to move a point. It decides between two mirror images that fit equally well. */
const PULL_OF_THE_STAR = 1e-3;

interface Tie {
  to: Point;
  gm: number;
}

const misfit = (at: Point, ties: readonly Tie[]) =>
  ties.reduce((sum, { to, gm }) => sum + (distance(at, to) / gm - 1) ** 2, 0) +
  PULL_OF_THE_STAR * distance(at, ORIGIN);

/** One step of stress majorization. Near neighbours weigh most, so clusters keep their shape. */
function eased(at: Point, ties: readonly Tie[]): Point {
  let [x, y, weights] = [0, 0, 0];
  for (const { to, gm } of ties) {
    const wanted = towards(to, at, gm);
    x += wanted.x / gm;
    y += wanted.y / gm;
    weights += 1 / gm;
  }
  return weights === 0 ? at : { x: x / weights, y: y / weights };
}

function bestFit(ties: readonly Tie[]): Point {
  const nearest = ties.reduce((best, tie) => (tie.gm < best.gm ? tie : best));
  return Array.from({ length: BEARINGS }, (_, step) => {
    const at = eased(around(nearest.to, nearest.gm, step / BEARINGS), ties);
    return { at, cost: misfit(at, ties) };
  }).reduce((best, next) => (next.cost < best.cost ? next : best)).at;
}

/**
 * Finds points on a plane that are as nearly as possible the given distances apart, with the `fixed`
 * ones kept where they are. An id that no known distance ties to the rest gets no point.
 */
export function embed(
  ids: readonly string[],
  gmBetween: (a: string, b: string) => number | null,
  fixed: ReadonlyMap<string, Point>,
): Map<string, Point> {
  const points = new Map(fixed);
  const free = ids
    .filter((id) => !fixed.has(id))
    .map((id) => {
      const known = ids.flatMap((other) => {
        const gm = other === id ? null : gmBetween(id, other);
        return gm === null ? [] : { other, gm };
      });
      const toFixed = known.filter(({ other }) => fixed.has(other)).map(({ gm }) => gm);
      return { id, known, nearestFixed: Math.min(Number.MAX_VALUE, ...toFixed) };
    })
    .filter(({ known }) => known.length > 0)
    .sort((a, b) => a.nearestFixed - b.nearestFixed);
  const tiesOf = ({ known }: (typeof free)[number]): Tie[] =>
    known.flatMap(({ other, gm }) => (points.has(other) ? { to: points.get(other)!, gm } : []));

  if (fixed.size === 0 && free[0]) points.set(free[0].id, ORIGIN);
  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    for (const each of free) {
      const [at, ties] = [points.get(each.id), tiesOf(each)];
      if (ties.length > 0) points.set(each.id, at ? eased(at, ties) : bestFit(ties));
    }
  }
  return points;
}
