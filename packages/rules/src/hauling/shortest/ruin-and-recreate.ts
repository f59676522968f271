import { Pacer, type Task } from '../../trade/task';
import type { Cargo, HaulStop } from '../cargo';
import { withLoadInserted, type Route } from './insertion';
import { DEPOT, type Node, type Problem } from './problem';

/** Effort is counted, not timed, so that every device finds the same route. */
const STEPS_PER_STOP = 30_000;
const MOST_STEPS = 8_000_000;
const STEPS_PER_CELL = 3;

const LONGEST_RUIN = 8;
/** How much longer a route may be and still be moved to, at first, as a share of its length. */
const FIRST_THRESHOLD = 0.04;

type Draw = (limit: number) => number;

/** Whole numbers below a limit, from Park and Miller's generator. Always the same ones. */
function draws(): Draw {
  let state = 1;
  return (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
}

function costOf(nodes: readonly Node<unknown>[], costs: readonly number[][]): number {
  let cost = 0;
  for (let index = 0, from = DEPOT; index < nodes.length; from = nodes[index++]!.place) {
    cost += costs[from]![nodes[index]!.place]!;
  }
  return cost;
}

/** One load, those of a stretch of the route, or those that stop at one place. */
function loadsToMove(nodes: readonly Node<unknown>[], draw: Draw): Cargo[] {
  const at = draw(nodes.length);
  const { place, cargo } = nodes[at]!;
  // Finding the best order of a load's own pickups takes many cheap tries.
  if (draw(cargo.pickupsLeft || 1) > 0) return [cargo];
  const chosen =
    draw(4) === 0
      ? nodes.filter((node) => node.place === place)
      : nodes.slice(at, at + 1 + draw(1 + draw(2 * LONGEST_RUIN)));
  const loads = [...new Set(chosen.map(({ cargo }) => cargo))];
  const length = Math.min(loads.length, LONGEST_RUIN);
  return Array.from({ length }, () => loads.splice(draw(loads.length), 1)[0]!);
}

/** The route without these loads, and each one's stops. */
function ruined<Stop>({ nodes, changes, room }: Route<Stop>, loads: readonly Cargo[]) {
  const taken = new Map(loads.map((cargo): [Cargo, Node<Stop>[]] => [cargo, []]));
  const rest: Route<Stop> = { nodes: [], changes: [], room };
  for (const { aboard } of loads) rest.room += aboard;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    const own = taken.get(node.cargo);
    (own ?? rest.nodes).push(node);
    if (!own) rest.changes.push(changes[index]!);
  }
  return { rest, taken: [...taken.values()] };
}

/** Moves one of a load's pickups among its pickups, or turns some round. Likewise for drops. */
function reorder(own: Node[], draw: Draw): void {
  const [from, to] = [draw(own.length), draw(own.length)];
  if (own[from]!.stop.kind !== own[to]!.stop.kind) return;
  if (from < to && draw(2) === 0) own.splice(from, 0, ...own.splice(from, to - from + 1).reverse());
  else own.splice(to, 0, ...own.splice(from, 1));
}

/**
 * Shortens the problem's own order by taking a few loads out and putting each back where it costs
 * least. Early on it also moves to slightly longer routes, to get out of a local optimum.
 */
export function* improvedRoute<Stop extends HaulStop>(problem: Problem<Stop>): Task<Node<Stop>[]> {
  const { nodes, costs, room } = problem;
  const begun = new Set<Cargo>();
  const changes = nodes.map(({ cargo, change, reserve }) => {
    const isFirst = !begun.has(cargo);
    begun.add(cargo);
    return isFirst ? change + reserve : change;
  });
  let current = { route: { nodes, changes, room }, cost: costOf(nodes, costs) };
  let best = current;

  const draw = draws();
  const pacer = new Pacer();
  const effort = Math.min(MOST_STEPS, STEPS_PER_STOP * nodes.length);
  while (pacer.steps < effort) {
    const { rest, taken } = ruined(current.route, loadsToMove(current.route.nodes, draw));
    reorder(taken[0]!, draw);
    let route: Route<Stop> | null = rest;
    for (const own of taken) {
      route &&= withLoadInserted(route, own, costs);
      if (pacer.due(STEPS_PER_CELL * nodes.length * (own.length + 1))) yield;
    }
    if (!route) continue;
    const cost = costOf(route.nodes, costs);
    const threshold = FIRST_THRESHOLD * (1 - pacer.steps / effort);
    if (cost <= current.cost || cost < best.cost * (1 + threshold)) current = { route, cost };
    if (cost < best.cost) best = current;
  }
  return best.route.nodes;
}
