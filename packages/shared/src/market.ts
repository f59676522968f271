/** Records that come from the market provider. Every time is in Unix milliseconds. */

import { staleBefore } from './format';

export interface Hull {
  id: string;
  name: string;
  maker: string;
  cargoScu: number;
  /** Here and below, null means that no source gives the figure. */
  crewMin: number | null;
  crewMax: number | null;
  hardpoints: number | null;
  /** Tank size in SCU. */
  quantumFuel: number | null;
  /** SCU of quantum fuel per gigametre with the stock drive. */
  fuelPerGm: number | null;
  /** The game version that the tank size and the fuel rate both come from. */
  fuelVersion: string | null;
  /** The largest box that the hold takes. */
  maxBoxScu: number | null;
  category: 'ship' | 'ground' | 'addon';
  concept: boolean;
  needsLoadingDock: boolean;
}

export type LocationKind = 'system' | 'planet' | 'moon' | 'station' | 'terminal';

export interface Location {
  /** Unique across kinds, such as `terminal:12` or `system:68`. */
  id: string;
  /** Stations, cities and outposts are all of kind `station`, and are called places on screen. */
  kind: LocationKind;
  name: string;
  parentId: string | null;
  systemId: string;
  /** The planet, Lagrange point or gateway that distances are measured from. */
  orbitId: string | null;
  /** Set on places only. */
  site?: 'space' | 'city' | 'outpost';
  /** Set on terminals only. */
  terminal?: TerminalFacts;
}

export interface TerminalFacts {
  /** A short label for tight rows. */
  shortName: string;
  service: 'commodity' | 'item' | 'fuel' | 'shipSale' | 'shipRental' | 'ore' | 'refinery';
  maxBoxScu: number | null;
  hasLoadingDock: boolean;
  /** Loads and unloads a ship for a fee. This and the next are absent where they are not known. */
  hasLoadingService?: boolean;
  hasFreightElevator?: boolean;
}

const LAWLESS_SYSTEMS = ['Pyro', 'Nyx'];

/** The provider has no flag for it. */
export const isLawless = (system: Pick<Location, 'name'> | undefined): boolean =>
  system !== undefined && LAWLESS_SYSTEMS.includes(system.name);

export interface Commodity {
  id: string;
  name: string;
  illegal: boolean;
}

/** Sides are named from the player's view: they pay `buy` and receive `sell`, per SCU. */
export interface PriceQuote {
  terminalId: string;
  commodityId: string;
  buy: number | null;
  sell: number | null;
  stockScu: number | null;
  /** Null means "not reported", which caps nothing. */
  demandScu: number | null;
  /** The demand is the provider's average rather than a current report. */
  demandEstimated: boolean;
  /** Box sizes in SCU, ascending; empty when unknown. */
  boxSizes: readonly number[];
  /** The older side's time, on the rare quote that has two. */
  observedAt: number;
  /** The provider's recent averages, where it has them. */
  buyAverage?: number;
  sellAverage?: number;
  /** The sides that the player's own sightings stand in for. */
  seen?: Partial<Record<MarketSide, SeenMark>>;
}

export type MarketSide = 'buy' | 'sell';

/** When a side's price and amount were observed. One that the player did not see is the provider's. */
export interface SeenMark {
  priceAt: number;
  scuAt: number;
}

/** One side of a quote: an offer that the player buys from, or a bid that they sell to. */
export interface QuoteSide {
  quote: PriceQuote;
  side: MarketSide;
  price: number;
  /** The stock, or the room left. Null is not reported, and caps nothing. */
  scu: number | null;
  /** The amount is an average rather than a report. */
  estimated: boolean;
  observedAt: number;
  /** Seen by the player. */
  seen: boolean;
}

/** Null where the terminal does not trade that way. */
export function sideOf(quote: PriceQuote, side: MarketSide): QuoteSide | null {
  const price = quote[side];
  if (price === null || !(price > 0)) return null;
  const mark = quote.seen?.[side];
  return {
    quote,
    side,
    price,
    scu: side === 'buy' ? quote.stockScu : quote.demandScu,
    estimated: side === 'sell' && quote.demandEstimated,
    observedAt: mark ? Math.max(mark.priceAt, mark.scuAt) : quote.observedAt,
    seen: mark !== undefined,
  };
}

/** Most real reports are stale, but only about one in five is older than a week. */
const VERY_OLD_HOURS = 7 * 24;

export type Freshness = 'fresh' | 'stale' | 'veryOld';

export function freshnessOf(observedAt: number, now: number, staleHours: number): Freshness {
  if (observedAt >= staleBefore(now, staleHours)) return 'fresh';
  return observedAt < staleBefore(now, VERY_OLD_HOURS) ? 'veryOld' : 'stale';
}

export interface PriceList {
  commodities: readonly Commodity[];
  quotes: readonly PriceQuote[];
}

export interface TravelTable {
  /** Gigametres between two orbits of one system. The provider's table has gaps. */
  distances: readonly { fromOrbitId: string; toOrbitId: string; gm: number }[];
  /** Pairs of gateway orbits that join two systems. Each can be flown both ways. */
  gateways: readonly { fromOrbitId: string; toOrbitId: string }[];
  /** Terminals that sell quantum fuel. */
  refuelTerminalIds: readonly string[];
}

export type ShopItemKind = 'component' | 'ship';

export interface ShopItem {
  /** Unique across both kinds. */
  id: string;
  kind: ShopItemKind;
  name: string;
  maker: string | null;
  category: string;
  size: number | null;
}

export interface ShopStock {
  itemId: string;
  itemKind: ShopItemKind;
  terminalId: string;
  price: number;
  observedAt: number;
}

export interface ShopList {
  items: readonly ShopItem[];
  stock: readonly ShopStock[];
}

/** Something that a terminal deals in, other than a commodity. */
export interface Ware {
  name: string;
  side: MarketSide | 'rent';
  /** For one piece, or for one SCU of fuel or ore. */
  price: number;
  observedAt: number;
  /** Set where Shop lists it. */
  itemId?: string;
}
