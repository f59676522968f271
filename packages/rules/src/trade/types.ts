import type { Hold, HullHold } from '@companion/shared/fleet';
import type { Location, MarketSide, PriceList, PriceQuote } from '@companion/shared/market';
import type { TravelModel, Trip } from '../travel';
import type { RouteOptions } from './options';

export interface TradeMarket {
  locations: readonly Location[];
  prices: PriceList;
  travel: TravelModel;
}

/** A ship, or a whole fleet flying together. `cargoScu` is the room that is free, in all. */
export type TradeShip = Pick<Hold, 'cargoScu' | 'maxBoxScu' | 'needsLoadingDock' | 'hulls'>;

/** What a run already bought from, or sold to, one quote. Entries for one quote add up. */
export interface LedgerEntry {
  terminalId: string;
  commodityId: string;
  side: MarketSide;
  scu: number;
  /** The entry lapses once the market has an amount that was observed after this time. */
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

/** Largest first. */
export type Boxes = { sizeScu: number; count: number }[];

export interface BoxPlan {
  boxes: Boxes;
  /** What no mix of the usable sizes can make. Above 0, the load needs a flag. */
  looseScu: number;
  /** The sizes that both terminals and the ship take, ascending. */
  usableSizes: number[];
}

/** What one ship of a fleet carries of a load. */
export interface HullLoad extends Pick<HullHold, 'shipId' | 'name'> {
  scu: number;
  boxes: Boxes;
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
  likely: number;
  limitedBy: LoadLimit;
  buyQuote: PriceQuote;
  sellQuote: PriceQuote;
  stale: boolean;
  illegal: boolean;
  boxPlan: BoxPlan;
  /** The hulls that carry it. Empty for a single ship. */
  split: HullLoad[];
  /** An estimate for the ends that have a loading service. No profit includes it. */
  loadingFee: number;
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
  /** It starts in, ends in or crosses a lawless system. */
  lawless: boolean;
  /** Its cargo costs over 80% of the cash in hand. */
  highStake: boolean;
}

/** The flight with no cargo from the start to the first seller. */
export interface EmptyHop {
  fromId: string;
  toTerminalId: string;
  trip: Trip;
}

export interface TradeRoute {
  /** Equal for two routes that carry the same amounts of the same goods the same way. */
  key: string;
  /** The route's distance and time include it. */
  emptyHop: EmptyHop | null;
  hops: RouteHop[];
  /** Every hop's legs, in order. */
  legs: RouteLeg[];
  profit: number;
  /** What it earns on average, once its prices and stock have drifted. */
  likely: number;
  /** SCU moved over all legs. */
  scu: number;
  profitPerScu: number;
  /** The least starting cash that flies the route, with profit carried forward. */
  investment: number;
  stale: boolean;
  oldestObservedAt: number;
  illegal: boolean;
  lawless: boolean;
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
  /** False when the routes are not proven the best. */
  exact: boolean;
}
