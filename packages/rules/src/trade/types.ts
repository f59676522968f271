import type { Location, PriceList, PriceQuote } from '@companion/shared/market';
import type { TravelModel, Trip } from '../travel';

export interface TradeMarket {
  locations: readonly Location[];
  prices: PriceList;
  travel: TravelModel;
}

/** A ship, or a whole fleet flying together. */
export interface TradeShip {
  cargoScu: number;
  /** Null when unknown, which rules out no box. */
  maxBoxScu: number | null;
  needsLoadingDock: boolean;
}

export interface RouteOptions {
  legalOnly: boolean;
  sameSystem: boolean;
  /** Add further goods between the same two terminals. */
  fill: boolean;
  rankBy: 'profit' | 'profitPerHour';
  /** End at the terminal where the route began. */
  loop: boolean;
  maxPriceAgeHours: number | null;
  /** Locations of any kind. No route trades inside one, or flies through a system among them. */
  avoidLocationIds: readonly string[];
  avoidCommodityIds: readonly string[];
  /** Trade at space stations only, with no landing on a planet or moon. */
  stationsOnly: boolean;
  /** Sell only where demand is a current report, neither unknown nor an average. */
  reportedDemandOnly: boolean;
  /** Round each load down to boxes that both terminals and the ship take. */
  wholeBoxes: boolean;
}

/** What a run already bought from, or sold to, one quote. Entries for one quote add up. */
export interface LedgerEntry {
  terminalId: string;
  commodityId: string;
  side: 'buy' | 'sell';
  scu: number;
  /** The entry lapses once the market has a quote that was observed after this time. */
  takenAt: number;
}

export interface RouteQuery {
  /** A terminal, place, body or system; null starts anywhere. */
  startId: string | null;
  ship: TradeShip;
  /** Null is unlimited. */
  budget: number | null;
  maxLegs: number;
  now: number;
  staleHours: number;
  options?: Partial<RouteOptions>;
  ledger?: readonly LedgerEntry[];
}

export type LoadLimit = 'hold' | 'stock' | 'demand' | 'cash';

export interface BoxPlan {
  /** Largest first. */
  boxes: { sizeScu: number; count: number }[];
  /** What no mix of the usable sizes can make. Above 0, the load needs a flag. */
  looseScu: number;
  /** The sizes that both terminals and the ship take, ascending. */
  usableSizes: number[];
}

/** One good carried over one hop. */
export interface RouteLeg {
  /** The hop's place in the route, from 0. Goods that share a hold share an order. */
  order: number;
  fromTerminalId: string;
  toTerminalId: string;
  commodityId: string;
  scu: number;
  buyPrice: number;
  sellPrice: number;
  cost: number;
  profit: number;
  limitedBy: LoadLimit;
  buyQuote: PriceQuote;
  sellQuote: PriceQuote;
  stale: boolean;
  illegal: boolean;
  boxPlan: BoxPlan;
}

export interface RouteHop {
  fromTerminalId: string;
  toTerminalId: string;
  /** One leg, or several when the spare hold is filled. */
  legs: RouteLeg[];
  scu: number;
  spareScu: number;
  trip: Trip;
  /** The trip, with loading and unloading. */
  minutes: number;
}

export interface TradeRoute {
  /** Equal for two routes that carry the same amounts of the same goods the same way. */
  key: string;
  hops: RouteHop[];
  /** Every hop's legs, in order. */
  legs: RouteLeg[];
  profit: number;
  /** SCU moved over all legs. */
  scu: number;
  profitPerScu: number;
  /** The least starting cash that flies the route, with profit carried forward. */
  investment: number;
  stale: boolean;
  oldestObservedAt: number;
  illegal: boolean;
  gm: number;
  jumps: number;
  minutes: number;
  profitPerHour: number;
  distanceGuessed: boolean;
  /** Fill is off, and filling the spare hold would earn more on these same hops. */
  couldFill: boolean;
}

export interface RouteResult {
  /** At most 25, best first, each with a different first leg. */
  routes: TradeRoute[];
  /** False when the search settled for good routes without proving them the best. */
  exact: boolean;
}

/** An option that can hide routes. */
export type RouteFilter = Exclude<keyof RouteOptions, 'fill' | 'rankBy'>;

export type NoRouteReason =
  /** The ship carries no cargo. */
  | { kind: 'noHold' }
  /** The start is unknown, or has no terminal with prices. */
  | { kind: 'noTerminal' }
  /** Nothing on sale at the start sells for more elsewhere. */
  | { kind: 'nothingProfitable' }
  /** The ship needs a loading dock, and the start or its buyers have none. */
  | { kind: 'loadingDock' }
  /** The run has already taken all the stock or demand. */
  | { kind: 'ledger' }
  /** `needed` buys the smallest load. */
  | { kind: 'budget'; needed: number }
  /** Switching these off gives routes. None can be left out. */
  | { kind: 'filters'; filters: RouteFilter[] };

export interface NearbyStart {
  terminalId: string;
  samePlace: boolean;
  trip: Trip;
  /** The best route from there, for the same query. */
  best: TradeRoute;
}
