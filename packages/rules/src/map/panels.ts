import type { ChartedSystem, Orbit } from './chart';
import { distance, ORIGIN, type Point, type Rect } from './geometry';

/** One system as it is drawn. Every position is in points. */
export interface SystemPanel {
  id: string;
  name: string;
  frame: Rect;
  star: Point;
  /** The planets' paths round the star. */
  rings: { rx: number; ry: number }[];
  orbits: Orbit[];
}

const MARGIN = 24;
/** Below 1, it opens out the crowded middle of a system. Bearings from the star stay true. */
const RADIAL_POWER = 0.6;
/** How far a system may be squashed to fill its frame, as if it were seen at a slant. */
const MAX_SLANT = 2;

function panelOf({ id, name, orbits }: ChartedSystem, frame: Rect, wanted: ReadonlySet<string>) {
  const reachOf = (at: Point) => distance(at, ORIGIN) ** RADIAL_POWER;
  const all = [...orbits.values()];
  // A far gateway that the route does not use would shrink everything else.
  const framed = all.filter((orbit) => orbit.kind === 'planet' || wanted.has(orbit.id));
  const reach = Math.max(1, ...(framed.length > 1 ? framed : all).map(reachOf));
  const halfOf = (length: number) => Math.max(1, length / 2 - MARGIN);
  const [halfWidth, halfHeight] = [halfOf(frame.width), halfOf(frame.height)];
  const scaleX = Math.min(halfWidth, halfHeight * MAX_SLANT) / reach;
  const scaleY = Math.min(halfHeight, halfWidth) / reach;
  const star = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };

  const drawn = (orbit: Orbit): Orbit => {
    const squeeze = reachOf(orbit) / (distance(orbit, ORIGIN) || 1);
    const [x, y] = [orbit.x * squeeze * scaleX, orbit.y * squeeze * scaleY];
    return { ...orbit, x: star.x + x, y: star.y - y };
  };
  const rings = all
    .filter(({ kind }) => kind === 'planet')
    .map((planet) => ({ rx: reachOf(planet) * scaleX, ry: reachOf(planet) * scaleY }));
  const inView = all.filter((orbit) => reachOf(orbit) <= reach);
  return { id, name, frame, star, rings, orbits: inView.map(drawn) };
}

/** Shares `room` between the systems, in a row or a column, with the `wanted` orbits in view. */
export function panelsFor(
  systems: readonly ChartedSystem[],
  room: Rect,
  wanted: ReadonlySet<string>,
): SystemPanel[] {
  const inRow = room.width > room.height;
  const width = inRow ? room.width / systems.length : room.width;
  const height = inRow ? room.height : room.height / systems.length;
  return systems.map((system, at) => {
    const corner = inRow ? { x: at * width, y: 0 } : { x: 0, y: at * height };
    return panelOf(system, { ...corner, width, height }, wanted);
  });
}
