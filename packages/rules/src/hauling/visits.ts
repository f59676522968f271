import type { HaulStop } from './cargo';
import type { HaulSetting } from './order-stops';

/** Consecutive stops at one place, in the three parts that are worked one after another. */
export interface Visit<Stop> {
  place: string;
  drops: Stop[];
  /** Loads that are both collected and delivered here, whose order the hold may depend on. */
  passing: Stop[];
  pickups: Stop[];
}

export const stopsOf = <Stop>({ drops, passing, pickups }: Visit<Stop>): Stop[] =>
  drops.concat(passing, pickups);

function visitOf<Stop extends HaulStop>(stops: Stop[]): Visit<Stop> {
  const visit: Visit<Stop> = { place: stops[0]!.place, drops: [], passing: [], pickups: [] };
  const kinds = new Set(stops.map(({ kind, load }) => kind + load));
  for (const stop of stops) {
    const passes = kinds.has(`pickup${stop.load}`) && kinds.has(`drop${stop.load}`);
    visit[passes ? 'passing' : (`${stop.kind}s` as const)].push(stop);
  }
  return visit;
}

/** Unloading first and loading last never raises the peak, so an order that fits still does. */
export function visitsOf<Stop extends HaulStop>(order: readonly Stop[]): Visit<Stop>[] {
  const runs: Stop[][] = [];
  order.forEach((stop, index) => {
    if (stop.place === order[index - 1]?.place) runs[runs.length - 1]!.push(stop);
    else runs.push([stop]);
  });
  return runs.map(visitOf);
}

/** An order's length from the start, without the legs whose distance is not known. */
export const lengthOf = (order: readonly HaulStop[], { start, distance }: HaulSetting): number =>
  order.reduce((gm, { place }, index) => {
    const from = order[index - 1]?.place ?? start;
    return from === null || from === place ? gm : gm + (distance(from, place) ?? 0);
  }, 0);
