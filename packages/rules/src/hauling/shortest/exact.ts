import { Pacer, type Task } from '../../trade/task';
import type { HaulStop } from '../cargo';
import { DEPOT, type Node, type Problem } from './problem';

/** The cheapest known way to make some set of stops and end at `place`. */
interface Path<Stop> {
  cost: number;
  place: number;
  node: Node<Stop> | null;
  before: Path<Stop> | null;
}

/**
 * Held–Karp. What is aboard depends only on which stops are made, not on their order, so each set
 * of stops needs one path for each stop that it can end at.
 */
export function* exactRoute<Stop extends HaulStop>(problem: Problem<Stop>): Task<Node<Stop>[]> {
  const { nodes, costs, room } = problem;
  const setOf = (wanted: (node: Node<Stop>) => boolean) =>
    nodes.reduce((set, node, index) => (wanted(node) ? set | (1 << index) : set), 0);
  const pickups = setOf(({ stop }) => stop.kind === 'pickup');
  const ownLoad = nodes.map(({ cargo }) => setOf((other) => other.cargo === cargo));
  const awaited = nodes.map(({ stop }, at) => (stop.kind === 'drop' ? ownLoad[at]! & pickups : 0));

  const all = (1 << nodes.length) - 1;
  const added = new Float64Array(all + 1);
  const paths = new Array<Path<Stop>[] | undefined>(all + 1);
  paths[0] = [{ cost: 0, place: DEPOT, node: null, before: null }];

  function cheapestTo(place: number, node: Node<Stop> | null, from: Path<Stop>[]): Path<Stop> {
    let before = from[0]!;
    let cost = Infinity;
    for (let index = 0; index < from.length; index++) {
      const path = from[index]!;
      const total = path.cost + costs[path.place]![place]!;
      if (total >= cost) continue;
      cost = total;
      before = path;
    }
    return { cost, place, node, before };
  }

  const pacer = new Pacer();
  for (let made = 0; made < all; made++) {
    const from = paths[made];
    if (!from) continue;
    for (let index = 0; index < nodes.length; index++) {
      const next = made | (1 << index);
      if (next === made || (awaited[index]! & ~made) !== 0) continue;
      const node = nodes[index]!;
      const level = added[made]! + node.change + (ownLoad[index]! & made ? 0 : node.reserve);
      if (level > room) continue;
      added[next] = level;
      (paths[next] ??= []).push(cheapestTo(node.place, node, from));
    }
    if (pacer.due(nodes.length * from.length)) yield;
  }

  const route: Node<Stop>[] = [];
  const end = cheapestTo(DEPOT, null, paths[all]!);
  for (let path = end.before; path?.node; path = path.before) route.unshift(path.node);
  return route;
}
