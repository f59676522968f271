import { CargoHold } from '../load/hold';
import type { Pacer, Task } from '../task';
import { BoundsCache } from './bounds-cache';
import { BranchAndBound } from './branch-and-bound';
import type { HopFinder } from './hop-finder';
import { MixedHops } from './mixed-hops';
import { mostCash, type MostCash } from './most-cash';
import type { SearchSpace } from './search-space';
import type { Shortlist } from './shortlist';
import { SingleGoodHops } from './single-good-hops';

/** How many hops each pass tries at each stop after the first. */
const WIDTHS = [1, 4, Infinity];
const WARM_UP_LEGS = 2;
const LARGE_HOLD_SCU = 100;
/** The best route takes far less work than the list, so a search that may not finish favours it. */
const LONG_SEARCH_SHARE = 0.18;
const FIRST_PLACE_TURNS = 3;

/** Improves the shortlist until it is proven. It can be dropped at any pause. */
export function* findPlans(space: SearchSpace, pacer: Pacer, shortlist: Shortlist): Task<void> {
  // Bounds for mixed cargoes are slow to make, so short routes stock the list meanwhile.
  if (space.options.fill && space.maxLegs > WARM_UP_LEGS) {
    const warmUp = findPlans({ ...space, maxLegs: WARM_UP_LEGS }, pacer, shortlist);
    while (shortlist.plans.length === 0 && !warmUp.next().done) yield;
  }
  const hops = hopFinder(space, pacer, space.hold);
  const cash = yield* mostCash(hops);
  // Under a time limit, allowing for part loads makes a large hold's bounds loose. Without that
  // they prove nothing, but find the best routes far sooner.
  if (space.maxMinutes < Infinity && space.hold.scu > LARGE_HOLD_SCU)
    yield* searchWith(hops, cash, shortlist, false);
  yield* searchWith(hops, cash, shortlist, true);
}

function* searchWith(
  hops: HopFinder,
  cash: MostCash,
  shortlist: Shortlist,
  partLoads: boolean,
): Task<void> {
  const bounds = new BoundsCache(hops, cash, partLoads);
  const lighter = lighterLoadings(hops).map((each) => new BoundsCache(each, cash, partLoads));
  const forFirstPlace = (each: BoundsCache) => new BranchAndBound(each, shortlist, 1);
  const firstPlace = broaden([bounds, ...lighter].map(forFirstPlace));
  const wholeList = broaden([new BranchAndBound(bounds, shortlist, shortlist.size)]);
  while (!wholeList.next().done) {
    yield;
    if (hops.pacer.steps < hops.space.maxSteps * LONG_SEARCH_SHARE) continue;
    for (let turn = 0; turn < FIRST_PLACE_TURNS && !firstPlace.next().done; turn++) yield;
  }
  yield* broaden(lighter.map(forFirstPlace));
}

/** Iterative broadening: every pass tries more hops at each stop, until one leaves none out. */
function* broaden(searches: readonly BranchAndBound[]): Task<void> {
  const unproven = new Set(searches);
  for (const width of WIDTHS) {
    for (const search of unproven) if (yield* search.pass(width)) unproven.delete(search);
  }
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
