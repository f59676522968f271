/** Every figure is an estimate; see docs/dev/route-search.md for the model. */
export interface Trip {
  /** Gigametres of quantum travel. A jump between systems adds none. */
  gm: number;
  /** Jumps between systems. */
  jumps: number;
  /** From take-off to landing, with no time for cargo. */
  minutes: number;
  /** The provider gives no figure for some part of the way, so a stand-in was used. */
  guessed: boolean;
}

/** One stretch of a trip: a quantum flight inside a system, or a jump between two. */
export interface TravelStep {
  kind: 'flight' | 'jump';
  /**
   * The location at each end: the trip's own start and end, and between them the gateway's
   * station. A gateway with no known station is named by its system.
   */
  fromId: string;
  toId: string;
  gm: number;
  guessed: boolean;
}

export interface NearbyLocation {
  id: string;
  trip: Trip;
}

/** Takes location ids of any kind. An unknown id gives a guess, never an error. */
export interface TravelModel {
  /** No distance and no time between two terminals of one place. */
  between(fromId: string, toId: string): Trip;
  /** The same trip step by step. The steps' Gm add up to the trip's; empty inside one place. */
  path(fromId: string, toId: string): TravelStep[];
  /** The candidates that can be reached, quickest first. */
  nearest(fromId: string, candidateIds: Iterable<string>): NearbyLocation[];
  /** `between(...).minutes` by positions in `ids`, for a search that asks many thousand times. */
  minutesAmong(ids: readonly string[]): (from: number, to: number) => number;
  /**
   * The same map for a pilot who enters none of these systems, so trips go round them. Ids of other
   * kinds are ignored. `nearest` then leaves out what is cut off, and other figures for it are guesses.
   */
  avoiding(ids: readonly string[]): TravelModel;
  /** False when every charted way between two locations enters an avoided system. */
  joins(fromId: string, toId: string): boolean;
}
