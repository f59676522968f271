import type { SearchSpace } from './search-space';
import type { Shortlist } from './shortlist';
import type { Task } from './task';

export const ANYWHERE = -1;
/** `refine` needs a pause. What it finished is kept, so asking again carries on. */
export const INTERRUPTED = Infinity;

/**
 * Upper bounds on what the rest of a route is worth: its profit, less any charge for its minutes.
 * They ignore what the route has already taken, which is what lets them be remembered.
 */
export interface Bounds {
  /** By legs left and terminal, whatever cash a route arrives with. */
  readonly rich: Float64Array[];
  /** Each move's worth when cash is no limit. */
  readonly worth: Float64Array;
  /** The best bound known so far for this much cash, at little cost. */
  peek(from: number, legs: number, cash: number): number;
  /** May tighten that bound, but no further than it takes to fall to `bar`. */
  refine(from: number, legs: number, cash: number, bar: number): number;
  /** The likely worth, right after `peek` gave `bound`. It orders moves, and rules out none. */
  guess(from: number, legs: number, cash: number, bound: number): number;
}

/** The likely worth of a whole route from one of a search's several starts. */
export const promiseOf = (
  bounds: Bounds,
  { maxLegs, budget }: SearchSpace,
  start: number,
): number => bounds.guess(start, maxLegs, budget, bounds.peek(start, maxLegs, budget));

/** Makes a search's bounds as it goes. `home` is the terminal where routes must end. */
export interface BoundsSource {
  /** For any ending and no cost of time. These hold for the whole search. */
  readonly loosest: Bounds;
  /** The tightest bounds at hand, or null when it is time to `make` better ones. */
  find(home: number, shortlist: Shortlist): Bounds | null;
  make(home: number, shortlist: Shortlist): Task<Bounds>;
}
