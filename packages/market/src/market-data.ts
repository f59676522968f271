import type {
  Hull,
  Location,
  PriceList,
  ShopList,
  TravelTable,
  Ware,
} from '@companion/shared/market';

export interface Fetched<List> {
  list: List;
  /** Rows that were malformed and left out. */
  skipped: number;
}

export interface CallOptions {
  signal?: AbortSignal;
  /** Lists that the caller holds or is fetching, which spares asking for them again. */
  locations?: readonly Location[] | Promise<readonly Location[]>;
  hulls?: readonly Hull[] | Promise<readonly Hull[]>;
}

/** Everything the app asks of a market. A call that fails rejects with a `MarketError`. */
export interface MarketData {
  /** Resolves only if the provider accepts the key, or answers without one that has to be withheld. */
  testKey(options?: CallOptions): Promise<void>;
  /** Whether calls go without the key, because the browser blocks those that carry it. */
  withholdsKey(): boolean;
  hulls(options?: CallOptions): Promise<Fetched<readonly Hull[]>>;
  /** Every parent comes before its children. */
  locations(options?: CallOptions): Promise<Fetched<readonly Location[]>>;
  /** At most one quote for each live terminal and commodity. */
  prices(options?: CallOptions): Promise<Fetched<PriceList>>;
  travel(options?: CallOptions): Promise<Fetched<TravelTable>>;
  shopStock(options?: CallOptions): Promise<Fetched<ShopList>>;
  /** In order of name. Empty for a commodity terminal or a refinery. */
  wares(terminal: Location, options?: CallOptions): Promise<Fetched<readonly Ware[]>>;
}

/** The lists that the app keeps whole. */
export type ListName = 'hulls' | 'locations' | 'prices' | 'travel' | 'shopStock';

export type ListOf<Name extends ListName> = Awaited<ReturnType<MarketData[Name]>>['list'];
