import type { Task } from '../../trade/task';
import { TYPICAL_CROSSING_GM } from '../../travel/orbit-distances';
import { toGrains } from '../boxes';
import { cargoesOf, grainsAboard, type Cargo, type HaulStop } from '../cargo';
import type { HaulSetting } from '../order-stops';

/** A stop as the searches see it. Amounts are in grains. */
export interface Node<Stop = HaulStop> {
  stop: Stop;
  /** Its row and column in the costs. */
  place: number;
  cargo: Cargo;
  /** What it adds to the hold. The first stop of a load adds `reserve` as well. */
  change: number;
  reserve: number;
}

export interface Problem<Stop> {
  nodes: Node<Stop>[];
  costs: number[][];
  /** Free before the first stop. */
  room: number;
}

/** Its row holds the costs from the start, and its column is zero: a route may end anywhere. */
export const DEPOT = 0;

/** Costs are whole numbers, so that equal routes tie exactly. */
const COST_PER_GM = 1e9;
/** Far below any distance: of equally long routes, the one with fewer landings wins. */
const LANDING_COST = 1e4;

export function* problemOf<Stop extends HaulStop>(
  stops: readonly Stop[],
  order: readonly Stop[],
  { holdScu, start, distance }: HaulSetting,
): Task<Problem<Stop>> {
  const places = [start, ...new Set(order.map(({ place }) => place))];

  function cost(from: string | null, to: string): number {
    if (from === null || from === to) return 0;
    // Counted as nothing, a place that is not on the map would be a short cut to everywhere.
    return Math.round((distance(from, to) ?? TYPICAL_CROSSING_GM) * COST_PER_GM) + LANDING_COST;
  }
  const costs: number[][] = [];
  for (const from of places) {
    costs.push(places.map((to, column) => (column === DEPOT ? 0 : cost(from, to!))));
    yield;
  }

  const cargoes = cargoesOf(stops);
  const nodes = order.map((stop) => {
    const cargo = cargoes.get(stop.load)!;
    const grains = toGrains(stop.scu);
    return {
      stop,
      place: places.lastIndexOf(stop.place),
      cargo,
      change: stop.kind === 'drop' ? -grains : cargo.reservesWhole ? 0 : grains,
      reserve: cargo.reservesWhole ? cargo.toCollect : 0,
    };
  });
  return { nodes, costs, room: toGrains(holdScu) - grainsAboard([...cargoes.values()]) };
}
