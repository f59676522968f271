/** Records that come from the market provider. Every time is in Unix milliseconds. */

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
}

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
  observedAt: number;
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
