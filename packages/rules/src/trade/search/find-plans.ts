import { CargoHold } from '../load/hold';
import type { Pacer, Task } from '../task';
import { BeamSearch } from './beam-search';
import { BoundsCache } from './bounds-cache';
import { BranchAndBound } from './branch-and-bound';
import type { HopFinder } from './hop-finder';
import { MixedHops } from './mixed-hops';
import { mostCash } from './most-cash';
import type { SearchSpace } from './search-space';
import type { Shortlist } from './shortlist';
import { SingleGoodHops } from './single-good-hops';
import { Target } from './target';

/** How many hops each pass of the branch and bound tries at each stop after the first. */
const WIDTHS = [1, Infinity];
/** How dearly each pass of the beam search values time. */
const HASTES = [1, 0.4] as const;
/** The share of its effort after which a search counts as long, with and without a route to show. */
const LONG = { listed: 0.4, empty: 0.08 };

/** One way to load the ship, and the places that it may take. */
interface Loading {
  hops: HopFinder;
  target: Target;
}

/**
 * Improves the shortlist until it is proven. It can be dropped at any pause. A long search may
 * never finish, so the beam search then gets a turn, which also leaves less to rule out.
 */
export function* findPlans(space: SearchSpace, pacer: Pacer, shortlist: Shortlist): Task<void> {
  const hops = hopFinder(space, pacer, space.hold);
  const full = { hops, target: new Target(shortlist, shortlist.size) };
  const lighter = lighterLoadings(hops).map((hops) => ({ hops, target: new Target(shortlist, 1) }));
  const proving = prove(full, lighter);
  const approximating = approximate(full, lighter);
  const isLong = () =>
    pacer.steps > space.maxSteps * (shortlist.plans.length > 0 ? LONG.listed : LONG.empty);
  while (!proving.next().done) {
    yield;
    while (isLong() && !approximating.next().done) yield;
  }
}

function* prove(full: Loading, lighter: Loading[]): Task<void> {
  const cash = yield* mostCash(full.hops);
  for (const { hops, target } of [full, ...lighter]) {
    const search = new BranchAndBound(new BoundsCache(hops, cash), target);
    for (const width of WIDTHS) if (yield* search.pass(width)) break;
  }
}

function* approximate(full: Loading, lighter: Loading[]): Task<void> {
  for (const haste of HASTES) yield* new BeamSearch(full.hops, full.target).pass(haste);
  for (const { hops, target } of lighter) yield* new BeamSearch(hops, target).pass(HASTES[0]);
}

const hopFinder = (space: SearchSpace, pacer: Pacer, hold: CargoHold): HopFinder =>
  space.options.fill ? new MixedHops(space, pacer, hold) : new SingleGoodHops(space, pacer, hold);

/**
 * A fuller hold can use up stock, cash or time that a later leg would put to better use. So one
 * good a leg, and each hull of a fleet alone, also get the chance to beat the best route.
 */
function lighterLoadings({ space, pacer }: HopFinder): HopFinder[] {
  const { hold, options } = space;
  const fleet = hold.hulls.length > 1 ? hold.hulls : [];
  const kinds = new Map(fleet.map((hull) => [`${hull.cargoScu} ${hull.boxes}`, hull]));
  const alone = [...kinds.values()].map(({ cargoScu, maxBoxScu }) => {
    const hull = { cargoScu: Math.min(cargoScu, hold.scu), maxBoxScu };
    return hopFinder(space, pacer, new CargoHold(hull, options.wholeBoxes));
  });
  return options.fill ? [new SingleGoodHops(space, pacer, hold), ...alone] : alone;
}
