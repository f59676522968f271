import { DEPOT, type Node } from './problem';

export interface Route<Stop> {
  nodes: Node<Stop>[];
  /** What each stop adds to the hold, in this order. */
  changes: number[];
  /** Free before the first stop. */
  room: number;
}

/** Breaks ties toward carrying a load past few stops, which leaves room for the other loads. */
const CARRYING_COST = 1;

/** Where the cheapest way into a cell came from one of the load's stops, not one of the route's. */
const OWN_AFTER_OWN = 1;
const ROUTE_AFTER_OWN = 2;

/**
 * The cheapest way to weave one load's stops, in the order given, into a route. Null if none fits.
 * It fills a table with a row for each gap in the route and a column for each count of the load's
 * stops made so far.
 */
export function withLoadInserted<Stop>(
  route: Route<Stop>,
  own: readonly Node<Stop>[],
  costs: readonly number[][],
): Route<Stop> | null {
  const { nodes, changes } = route;
  const width = own.length + 1;
  const held = [own[0]!.cargo.aboard];
  const places = [DEPOT];
  own.forEach(({ place, change, reserve }, index) => {
    held.push(held[index]! + change + (index === 0 ? reserve : 0));
    places.push(place);
  });
  if (held[0]! > route.room) return null;

  const choices = new Uint8Array((nodes.length + 1) * width);
  const onRoute = held.map((_, made) => (made === 0 ? 0 : Infinity));
  let free = route.room;
  let fromRoute = costs[DEPOT]!;
  for (let gap = 0, cell = 0; gap <= nodes.length; gap++) {
    const next = gap < nodes.length ? nodes[gap]!.place : DEPOT;
    const freeAfter = gap < nodes.length ? free - changes[gap]! : free;
    const direct = fromRoute[next]!;
    // The two ways to have made one of the load's stops fewer, and where the second one is.
    let viaRoute = Infinity;
    let viaOwn = Infinity;
    let fromOwn = fromRoute;
    for (let made = 0; made < width; made++, cell++) {
      const place = places[made]!;
      const aboard = held[made]!;
      const detour = viaRoute + fromRoute[place]!;
      viaOwn += fromOwn[place]!;
      if (aboard > free) viaOwn = Infinity;
      else if (viaOwn <= detour) choices[cell] = OWN_AFTER_OWN;
      else viaOwn = detour;
      viaRoute = onRoute[made]!;
      fromOwn = costs[place]!;

      let onward = viaOwn + fromOwn[next]!;
      if (aboard > freeAfter) onward = Infinity;
      else if (onward < viaRoute + direct) choices[cell]! |= ROUTE_AFTER_OWN;
      else onward = viaRoute + direct;
      onRoute[made] = aboard > 0 ? onward + CARRYING_COST : onward;
    }
    free = freeAfter;
    fromRoute = costs[next]!;
  }
  if (onRoute[own.length] === Infinity) return null;

  const woven = { nodes: nodes.slice(), changes: changes.slice(), room: route.room - held[0]! };
  for (let gap = nodes.length, made = own.length; gap >= 0 && made > 0; gap--) {
    for (let isOwn = choices[gap * width + made]! & ROUTE_AFTER_OWN; isOwn; made--) {
      woven.nodes.splice(gap, 0, own[made - 1]!);
      woven.changes.splice(gap, 0, held[made]! - held[made - 1]!);
      isOwn = choices[gap * width + made]! & OWN_AFTER_OWN;
    }
  }
  return woven;
}
